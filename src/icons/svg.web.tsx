/** Stands for react-native-svg in a browser, which draws SVG by itself. See metro.config.js. */
import type { ComponentProps } from 'react';

export const Svg = ({ testID, ...props }: ComponentProps<'svg'> & { testID?: string }) => <svg {...props} />;

export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
