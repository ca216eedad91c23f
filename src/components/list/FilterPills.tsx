import type { AccessibilityActionEvent } from 'react-native';
import { askToRename } from '../../data/actions/taskActions';
import { useCalendar } from '../../data/calendar';
import { ask } from '../../data/sheets';
import {
  clearFilters,
  filterOn,
  setFilter,
  toggleFilter,
  useCurrentPrefs,
  useFilters,
} from '../../data/stored/listPrefs';
import { type TabPlace, countedIn, scopeOf, useTabTasks } from '../../data/tabView';
import { XIcon } from '../../icons/glyphs';
import { clip } from '../../lib/text';
import { sameName } from '../../todotxt/line/names';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { busiestNames } from '../../todotxt/views/nameGroups';
import { isExclusion, nameOfFilter } from '../../todotxt/views/query';
import { Pill } from '../../ui/Pill';
import { PillStrip } from '../../ui/PillStrip';
import { useHasPainted } from '../../ui/afterPaint';
import { useSteady } from '../../ui/underTheFinger';

/** The `most` busiest names among the tasks that the tab can show. A filter stays, even when its last task is gone. */
export function useFilterNames(place: TabPlace, most: number): { name: string; count: number }[] {
  const today = useCalendar((calendar) => calendar.today);
  const filters = useFilters(scopeOf(place));
  const tasks = useTabTasks(place);
  const busiest = most ? busiestNames(countedIn(place.tab, tasks, today), most) : [];
  const others = filters
    .map(nameOfFilter)
    .filter((name) => !busiest.some((group) => sameName(group.name, name)));
  return [
    ...busiest.map((group) => ({ name: group.name, count: group.tasks.length })),
    ...others.map((name) => ({ name, count: 0 })),
  ];
}

const NAME_ACTIONS: Record<string, (scope: string, name: string) => void> = {
  'Show only these': setFilter,
  'Leave these out': (scope, name) => setFilter(scope, `-${name}`),
  Rename: (_, name) => askToRename(name),
};

/** What makes a control the filter for a name, be it a pill or a row of the rail. */
export function useFilterControl(scope: string, name: string) {
  const filter = useCurrentPrefs(({ filters }) => filterOn(filters[scope] ?? [], name));
  const isExcluded = !!filter && isExclusion(filter);
  const answers = Object.entries(NAME_ACTIONS).map(([label, run]) => ({
    label,
    run: () => run(scope, name),
  }));
  const props = {
    'aria-label': `Filter ${name}`,
    'aria-pressed': isExcluded ? 'mixed' : !!filter,
    accessibilityState: { selected: !!filter },
    accessibilityHint: isExcluded ? 'Left out' : undefined,
    accessibilityActions: answers.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      NAME_ACTIONS[nativeEvent.actionName]?.(scope, name),
    onHold: () => ask({ title: name, answers, decline: 'Cancel' }),
  };
  return {
    props,
    label: (isExcluded ? '−' : '') + clip(name, 30),
    isIncluded: !!filter && !isExcluded,
    isExcluded,
  };
}

const EXCLUDED = { text: 'danger', tint: 'dangerTint' } as const;

export function FilterPill({ scope, name, excludes }: { scope: string; name: string; excludes?: boolean }) {
  const { props, label, isIncluded, isExcluded } = useFilterControl(scope, name);
  const onPress = () => (excludes && !isExcluded ? setFilter(scope, `-${name}`) : toggleFilter(scope, name));
  return (
    <Pill
      mono
      {...props}
      label={label}
      chosen={isIncluded}
      tones={isExcluded ? EXCLUDED : undefined}
      onPress={onPress}
    />
  );
}

const isNamed = ({ projects, contexts }: TaskLine) => projects.length + contexts.length > 0;

/** Active filters move to the front once the user pauses, so that none is ever out of sight. */
export function FilterStrip({ most, ...place }: TabPlace & { most: number }) {
  const scope = scopeOf(place);
  const today = useCalendar((calendar) => calendar.today);
  const filters = useFilters(scope);
  const steadyFilters = useSteady(filters);
  const tasks = useTabTasks(place);
  // Counting every name can wait for the first rows. The strip keeps its room meanwhile.
  const names = useFilterNames(place, useHasPainted() ? most : 0).map(({ name }) => name);
  const leading = steadyFilters.map(nameOfFilter);
  const hasNames = most > 0 && countedIn(place.tab, tasks, today).some(isNamed);
  if (!leading.length && !hasNames) return null;
  return (
    <PillStrip rewindOn={leading.length}>
      {leading.length > 0 && (
        <Pill label="Clear" aria-label="Clear filters" icon={XIcon} onPress={() => clearFilters(scope)} />
      )}
      {[...leading, ...names.filter((name) => !filterOn(leading, name))].map((name) => (
        <FilterPill key={name} scope={scope} name={name} />
      ))}
    </PillStrip>
  );
}
