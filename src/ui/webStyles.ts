import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
type ResolveStyles = (styles: unknown[]) => [className: string, inline: CSSProperties | null];

/** An element's attributes for a React Native style. */
export function styled(base: string, style: unknown) {
  const [classes, inline] = (StyleSheet as unknown as ResolveStyles)([style]);
  return { className: `${base} ${classes}`, style: inline ?? undefined };
}
