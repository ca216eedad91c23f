/** Views and text with no layout events or gestures. A browser has far lighter ones than its View and Text. */
export { View as Box, Text as Words } from 'react-native';
