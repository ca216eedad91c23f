import { useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { textWidth } from './type';

/** The least that anything tappable measures. */
export const TOUCH = 44;
/** From a card to the screen's side. */
export const GUTTER = 12;
export const CARD_RADIUS = 12;
export const CONTROL_RADIUS = 10;
/** Where a row's words and its divider start. */
export const ROW_INSET = 46;

// A large phone on its side is wide enough for the rail, and far too low.
const RAIL_FROM = { width: 900, height: 500 };

function onResize(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

export function isWide(): boolean {
  const { width, height } = Dimensions.get('window');
  return width >= RAIL_FROM.width && height >= RAIL_FROM.height;
}

export const useIsWide = () => useSyncExternalStore(onResize, isWide);

export const useWindowWidth = () => useSyncExternalStore(onResize, () => Dimensions.get('window').width);

export const LAYOUT = StyleSheet.create({
  // Unlike a View, a browser's Box is not positioned by itself.
  anchor: { position: 'relative' },
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  // In a line that wraps, whatever would squeeze these words drops below them.
  wraps: { flexWrap: 'wrap' },
  mainWords: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(120), minWidth: 0 },
  chips: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: 4 },
  // A pill's touch target reaches 3 past what is drawn.
  pills: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginHorizontal: -3 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  centredText: { textAlign: 'center' },
  untouchable: { pointerEvents: 'none' },
});
