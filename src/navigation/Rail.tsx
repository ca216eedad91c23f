import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment } from 'react';
import { type GestureResponderEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useFilterControl, useFilterNames } from '../components/list/FilterPills';
import { listIcon } from '../components/listIcon';
import { useArranged } from '../data/arrangedTasks';
import { useCalendar } from '../data/calendar';
import { listLabel, listWithId, useCurrentListId, useListStates } from '../data/listStates';
import { TAB_ROUTES, type TabRoutes } from '../data/navigation';
import { useSaveStatus } from '../data/saveStatus';
import { changeFilters, filterOn, toggleFilter } from '../data/stored/listPrefs';
import type { SavedView } from '../data/stored/savedViews';
import {
  type TabPlace,
  countedIn,
  scopeOf,
  showList,
  showView,
  tasksUnderView,
  useSavedView,
  useViewsOnOffer,
} from '../data/tabView';
import { input } from '../device/input';
import { Icon } from '../icons/Icon';
import { Mark } from '../icons/Mark';
import { FunnelIcon, type Glyph, SettingsIcon } from '../icons/glyphs';
import { CONTROL_RADIUS, LAYOUT, TOUCH } from '../theme/layout';
import type { Tone } from '../theme/palette';
import type { TextKind } from '../theme/type';
import { usePalette } from '../theme/usePalette';
import { NAME_TYPES } from '../todotxt/line/names';
import { fold } from '../todotxt/views/fold';
import { findTasks } from '../todotxt/views/query';
import { countActive } from '../todotxt/views/sections';
import { TAB_IDS } from '../todotxt/views/tabs';
import { Label } from '../ui/Label';
import { SectionTitle } from '../ui/SectionTitle';
import { Tap, type TapProps } from '../ui/Tap';
import { useHasPainted } from '../ui/afterPaint';
import { tabsOf, usePreloadedTabs } from './tabs';

export const RAIL_WIDTH = 250;
const MOST_NAMES = 100;

interface ItemProps extends TapProps {
  label: string;
  icon?: Glyph;
  count?: number;
  chosen?: boolean;
  tone?: Tone;
  kind?: TextKind;
}

function Item({
  label,
  icon,
  count,
  chosen,
  tone = chosen ? 'accent' : 'text',
  kind = icon ? 'task' : 'data',
  ...tap
}: ItemProps) {
  const { railTint } = usePalette();
  return (
    <Tap {...tap} filled={chosen} style={[styles.item, chosen && { backgroundColor: railTint }]}>
      {icon && <Icon glyph={icon} tone={tone} size={18} />}
      <Label kind={kind} tone={tone} numberOfLines={1} style={styles.itemLabel}>
        {label}
      </Label>
      <Label kind="chip" tone="second">
        {count}
      </Label>
    </Tap>
  );
}

/** A click switches to the name, and a Ctrl-click adds it to the filter. */
function NameItem({
  scope,
  name,
  count,
  onShow,
}: {
  scope: string;
  name: string;
  count: number;
  onShow(): void;
}) {
  const { props, label, isIncluded, isExcluded } = useFilterControl(scope, name);
  const onPress = (press: GestureResponderEvent) => {
    if (input.modifierOf(press)) toggleFilter(scope, name);
    else changeFilters(scope, (filters) => (filters.length === 1 && filterOn(filters, name) ? [] : [name]));
    onShow();
  };
  return (
    <Item
      {...props}
      label={label}
      count={count}
      chosen={isIncluded}
      tone={isExcluded ? 'danger' : undefined}
      onPress={onPress}
    />
  );
}

function Names({ onShow, ...place }: TabPlace & { onShow(): void }) {
  const names = [...useFilterNames(place, useHasPainted() ? MOST_NAMES : 0)].sort((one, other) =>
    fold(one.name) < fold(other.name) ? -1 : 1,
  );
  return NAME_TYPES.map(({ sign, field }) => {
    const own = names.filter(({ name }) => name.startsWith(sign));
    return (
      <Fragment key={field}>
        {own.length > 0 && <SectionTitle title={field} />}
        {own.map((choice) => (
          <NameItem key={choice.name} {...choice} scope={scopeOf(place)} onShow={onShow} />
        ))}
      </Fragment>
    );
  });
}

function ViewsAndListItems({ chosenView }: { chosenView?: SavedView }) {
  const today = useCalendar((calendar) => calendar.today);
  const lists = useArranged((arranged) => arranged.lists);
  const icons = useListStates(useShallow(({ all }) => all.map(listIcon)));
  const currentId = useCurrentListId();
  const views = useViewsOnOffer();
  return (
    <>
      {views.length > 0 && <SectionTitle title="Views" />}
      {views.map((view) => (
        <Item
          key={view.id}
          icon={FunnelIcon}
          label={view.name}
          aria-label={view.name}
          count={countActive(findTasks(tasksUnderView(lists, view), view, today), today)}
          chosen={view === chosenView}
          onPress={() => showView(view)}
        />
      ))}
      {lists.length > 1 && <SectionTitle title="Lists" />}
      {lists.map(({ record: { id }, lines }, index) => {
        const list = lists.length > 1 && listWithId(id);
        return (
          list && (
            <Item
              key={id}
              icon={icons[index]}
              label={listLabel(list)}
              aria-label={listLabel(list)}
              aria-current={id === currentId}
              kind={id === currentId ? 'button' : 'body'}
              count={countActive(lines, today)}
              onPress={() => showList(list)}
            />
          )
        );
      })}
    </>
  );
}

/** The tab bar of a wide window. The tabs stay put while views, lists and names scroll. */
export function Rail(props: BottomTabBarProps) {
  const { state, navigation, insets } = props;
  const palette = usePalette();
  const status = useSaveStatus();
  usePreloadedTabs(props);
  const today = useCalendar((calendar) => calendar.today);
  const current = useArranged((arranged) => arranged.current);
  const inToday = useArranged((arranged) => arranged.inToday);
  const route = state.routes[state.index];
  const tab = TAB_IDS.find((id) => TAB_ROUTES[id] === route?.name);
  const view = useSavedView((route?.params as TabRoutes['Tasks'])?.view);
  const counts = {
    Tasks: countActive(current, today),
    Today: countedIn('today', inToday, today).length,
    Upcoming: countedIn('upcoming', inToday, today).length,
    Archive: undefined,
  };
  const safe = {
    width: RAIL_WIDTH + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="navigation" style={[safe, { backgroundColor: palette.rail }]}>
      <View style={[LAYOUT.row, styles.brand]}>
        <Mark size={26} />
        <Label kind="lead">Plaindue</Label>
      </View>
      <View role="tablist" aria-orientation="vertical">
        {tabsOf(props).map(({ name, icon, selected, control }) => (
          <Item
            key={name}
            {...control}
            label={name}
            icon={icon}
            count={counts[name]}
            chosen={selected && !view}
            onPress={() => navigation.navigate(name, {})}
          />
        ))}
      </View>
      <ScrollView>
        <ViewsAndListItems chosenView={view} />
        <Names tab={tab ?? 'tasks'} view={view} onShow={() => tab ?? navigation.navigate('Tasks', {})} />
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
