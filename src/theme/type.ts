import { PixelRatio, Platform, StyleSheet, type TextStyle } from 'react-native';
import type { Face } from './fonts';

const onWeb = Platform.OS === 'web';

export function family(face: Face) {
  return { fontFamily: onWeb ? `${face}, ${face.includes('Mono') ? 'monospace' : 'sans-serif'}` : face };
}

// Phones scale text by themselves. A browser's text size setting reaches only sizes given in rem.
const scalable = (size: number) => (onWeb ? (`${size / 16}rem` as unknown as number) : size);

/** A width that grows with the user's text size. */
export const textWidth = (size: number) => scalable(size * (onWeb ? 1 : PixelRatio.getFontScale()));

/** How much larger than usual the user has made text. */
export const textScale = () =>
  onWeb ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : PixelRatio.getFontScale();

const MOST_GROWTH = 1.3;

const capped = (size: number) =>
  onWeb ? (`min(${scalable(size)}, ${size * MOST_GROWTH}px)` as unknown as number) : size;

const style = (face: Face, size: number, lineHeight: number, scaled = scalable): TextStyle => ({
  ...family(face),
  fontSize: scaled(size),
  lineHeight: scaled(lineHeight),
});

/** Bars and the calendar share one screen's width and cannot scroll, so their text grows only so far. */
const CAPPED_TYPE = {
  title: style('PlexSansBold', 22, 28, capped),
  titleNote: style('PlexMono', 13, 16, capped),
  tab: style('PlexSansSemiBold', 11, 14, capped),
  day: style('PlexSansSemiBold', 15, 20, capped),
  pastDay: style('PlexSans', 15, 20, capped),
  weekday: style('PlexMono', 11, 16, capped),
};

export const growthLimitOf = (kind: TextKind) => (kind in CAPPED_TYPE ? MOST_GROWTH : undefined);

export const TYPE = StyleSheet.create({
  ...CAPPED_TYPE,
  hero: style('PlexSansBold', 28, 36),
  lead: style('PlexSansSemiBold', 18, 24),
  heading: style('PlexSansSemiBold', 16, 22),
  field: style('PlexSans', 16, 22),
  task: style('PlexSansMedium', 15, 20),
  body: style('PlexSans', 15, 21),
  button: style('PlexSansSemiBold', 15, 20),
  small: style('PlexSans', 13, 18),
  choice: style('PlexSansMedium', 13, 18),
  action: style('PlexSansSemiBold', 13, 18),
  rawField: style('PlexMono', 16, 22),
  data: style('PlexMono', 13, 19),
  due: style('PlexMono', 12, 20),
  chip: style('PlexMono', 11.5, 17),
  section: { ...style('PlexMono', 11, 16), letterSpacing: 1, textTransform: 'uppercase' },
  badge: style('PlexMonoSemiBold', 11, 16),
});

export type TextKind = keyof typeof TYPE;
