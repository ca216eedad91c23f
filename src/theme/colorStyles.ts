import { StyleSheet } from 'react-native';

type ColorProperty = 'color' | 'backgroundColor' | 'borderColor';

/** One style object for each colour. In a browser that is a class, where a new object would be parsed at every render. */
function stylesFor(property: ColorProperty) {
  const styles: Record<string, object> = {};
  return (color: string) => (styles[color] ??= StyleSheet.create({ only: { [property]: color } }).only);
}

export const inkOf = stylesFor('color');
export const fillOf = stylesFor('backgroundColor');
export const borderOf = stylesFor('borderColor');
