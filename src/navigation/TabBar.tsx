import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useIsSelecting } from '../data/selection';
import { Icon } from '../icons/Icon';
import { usePalette } from '../theme/usePalette';
import { Label } from '../ui/Label';
import { Tap } from '../ui/Tap';
import { tabsOf, usePreloadedTabs } from './tabs';

export function TabBar(props: BottomTabBarProps) {
  const { card, edge } = usePalette();
  usePreloadedTabs(props);
  // The selection's own bar takes its place.
  if (useIsSelecting()) return null;
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: card, borderColor: edge, paddingBottom: props.insets.bottom }]}
    >
      {tabsOf(props).map(({ name, icon, selected, control }) => (
        <Tap key={name} {...control} style={styles.tab}>
          <Icon glyph={icon} size={22} tone={selected ? 'accent' : 'quiet'} />
          <Label kind="tab" tone={selected ? 'accent' : 'quiet'}>
            {name}
          </Label>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
});
