import { type PropsWithChildren, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import type { Anchor } from '../../data/sheets';
import { CARD_RADIUS, GUTTER } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';

const WIDTH = 372;

const within = (wanted: number, size: number, room: number) =>
  Math.max(GUTTER, Math.min(wanted, room - size - GUTTER));

/** Below its anchor if it fits, else above, and always inside the window. Without one, in the middle. */
export function AnchoredPanel({ anchor: given, children }: PropsWithChildren<{ anchor: Anchor | null }>) {
  const { card, edge } = usePalette();
  const room = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const panel = useRef<View>(null);
  // Measured before it is first drawn, so that it never moves under a click.
  useLayoutEffect(() => setHeight(panel.current?.getBoundingClientRect().height ?? 0), []);

  const width = Math.min(WIDTH, room.width - 2 * GUTTER);
  const [left, top] = [(room.width - width) / 2, (room.height - height) / 2];
  const anchor = given ?? { left, right: left, top, bottom: top };
  const above = anchor.bottom + height + GUTTER > room.height && anchor.top > height + GUTTER;
  const place = {
    width,
    maxHeight: room.height - 2 * GUTTER,
    left: within(anchor.left < room.width / 2 ? anchor.left : anchor.right - width, width, room.width),
    top: within(above ? anchor.top - height : anchor.bottom, height, room.height),
  };
  return (
    <View
      ref={panel}
      style={[styles.panel, place, { backgroundColor: card, borderColor: edge }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', borderWidth: 1, borderRadius: CARD_RADIUS, overflow: 'hidden' },
  content: { paddingTop: 8, paddingBottom: 4 },
});
