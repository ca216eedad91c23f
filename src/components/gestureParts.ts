// All that uses the gesture and animation libraries is one download. As two, what they share would load at launch.
export { Swipe } from './list/Swipe';
export { OpenSheet } from './pickers/OpenSheet';
