import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { filterProps, useFilterChoices } from '../components/list/FilterPills';
import { useCalendar } from '../data/calendar';
import { useSaveStatus } from '../data/saveStatus';
import { toggleFilter } from '../data/settings';
import { useTaskList } from '../data/taskList';
import { Icon } from '../icons/Icon';
import { Mark } from '../icons/Mark';
import { type Glyph, SettingsIcon } from '../icons/glyphs';
import { CONTROL_RADIUS, LAYOUT, TOUCH } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { NAME_TYPES } from '../todotxt/views/matching';
import { countActive, isForToday } from '../todotxt/views/sections';
import { Label } from '../ui/Label';
import { SectionTitle } from '../ui/SectionTitle';
import { Tap, type TapProps } from '../ui/Tap';
import { tabsOf } from './tabs';

const WIDTH = 250;
const MOST_NAMES = 100;

interface ItemProps extends TapProps {
  label: string;
  icon?: Glyph;
  count?: number;
  chosen?: boolean;
}

function Item({ label, icon, count, chosen, ...tap }: ItemProps) {
  const { accentTint } = usePalette();
  const tone = chosen ? 'accent' : 'text';
  return (
    <Tap {...tap} filled={chosen} style={[styles.item, chosen && { backgroundColor: accentTint }]}>
      {icon && <Icon glyph={icon} tone={tone} size={18} />}
      <Label kind={icon ? 'task' : 'data'} tone={tone} numberOfLines={1} style={styles.itemLabel}>
        {label}
      </Label>
      <Label kind="chip" tone="second">
        {count}
      </Label>
    </Tap>
  );
}

/** The tab bar of a wide window. */
export function Rail(props: BottomTabBarProps) {
  const { navigation, insets } = props;
  const palette = usePalette();
  const status = useSaveStatus();
  const today = useCalendar((calendar) => calendar.today);
  const tasks = useTaskList((state) => state.arranged);
  const names = useFilterChoices('tasks', MOST_NAMES);
  const counts = {
    Tasks: countActive(tasks, today),
    Today: tasks.filter((task) => isForToday(task, today)).length,
    Archive: undefined,
  };
  const safe = {
    width: WIDTH + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };

  const filterBy = (name: string) => {
    toggleFilter('tasks', name);
    navigation.navigate('Tasks');
  };

  return (
    <View role="navigation" style={[safe, { backgroundColor: palette.rail }]}>
      <View style={[LAYOUT.row, styles.brand]}>
        <Mark size={26} />
        <Label kind="lead">Plaindue</Label>
      </View>
      <ScrollView>
        <View role="tablist" aria-orientation="vertical">
          {tabsOf(props).map(({ name, icon, selected, control }) => (
            <Item key={name} {...control} label={name} icon={icon} count={counts[name]} chosen={selected} />
          ))}
        </View>
        {NAME_TYPES.map(({ sign, field }) => {
          const own = names.filter(({ name }) => name.startsWith(sign));
          return (
            <Fragment key={field}>
              {own.length > 0 && <SectionTitle title={field} />}
              {own.map(({ name, count, active }) => (
                <Item
                  key={name}
                  {...filterProps('tasks', name, active)}
                  label={name}
                  count={count}
                  chosen={active}
                  onPress={() => filterBy(name)}
                />
              ))}
            </Fragment>
          );
        })}
      </ScrollView>
      <Item label="Settings" icon={SettingsIcon} onPress={() => navigation.navigate('Settings')} />
      <View style={[LAYOUT.row, styles.status]}>
        <View style={[styles.dot, { backgroundColor: status.failing ? palette.danger : palette.done }]} />
        <Label kind="chip" tone="second" style={LAYOUT.shrink}>
          {status.text}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { gap: 10, paddingHorizontal: 18, paddingTop: 20, paddingBottom: 16 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH,
    marginHorizontal: 8,
    paddingHorizontal: 12,
    borderRadius: CONTROL_RADIUS,
  },
  itemLabel: { flex: 1, textAlign: 'left' },
  status: { gap: 8, paddingHorizontal: 22, paddingTop: 4, paddingBottom: 18 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
