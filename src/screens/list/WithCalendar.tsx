import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../theme/layout';
import { useTabRoom } from '../../ui/tabRoom';

/** Puts a calendar above a list, or beside it where there is room. */
export function WithCalendar({ calendar, children }: PropsWithChildren<{ calendar: ReactNode }>) {
  const isBeside = useTabRoom() === 'twoColumns';
  return (
    <View style={[LAYOUT.fill, isBeside && styles.columns]}>
      {!!calendar && <View style={isBeside ? styles.beside : styles.above}>{calendar}</View>}
      <View style={LAYOUT.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row-reverse' },
  // Level with the first card, which has a heading above it.
  beside: { width: 346, paddingTop: 48, marginLeft: -8 },
  above: { flexShrink: 1, width: '100%', maxWidth: 680, alignSelf: 'center' },
});
