import { type TabId, setFilters, toggleFilter, useSettings } from '../../data/settings';
import { useTaskList } from '../../data/taskList';
import { XIcon } from '../../icons/glyphs';
import { clip } from '../../todotxt/display/display';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { filterChoices } from '../../todotxt/views/matching';
import { Pill } from '../../ui/Pill';
import { PillStrip } from '../../ui/PillStrip';
import { useHasPainted } from '../../ui/afterPaint';

/** The `most` busiest projects and contexts, and every active filter. */
export function useFilterChoices(list: TabId, most: number) {
  const tasks = useTaskList((state) => (most ? state.arranged : null));
  const active = useSettings((settings) => settings.activeFilters[list]);
  return filterChoices(tasks ?? [], active, most);
}

export const filterProps = (list: TabId, name: string, active: boolean) => ({
  'aria-label': `Filter ${name}`,
  'aria-pressed': active,
  accessibilityState: { selected: active },
  onPress: () => toggleFilter(list, name),
});

export function FilterPill({ list, name, active }: { list: TabId; name: string; active: boolean }) {
  return <Pill mono label={clip(name, 30)} chosen={active} {...filterProps(list, name, active)} />;
}

const isOpenAndNamed = ({ completed, projects, contexts }: TaskLine) =>
  !completed && projects.length + contexts.length > 0;

/** Active filters come first, so that none is ever out of sight. */
export function FilterStrip({ list, most }: { list: TabId; most: number }) {
  // Counting every name can wait for the first rows. The strip keeps its room meanwhile.
  const choices = useFilterChoices(list, useHasPainted() ? most : 0);
  const hasNames = useTaskList(({ arranged }) => most > 0 && arranged.some(isOpenAndNamed));
  const chosen = choices.filter(({ active }) => active);
  if (!choices.length && !hasNames) return null;
  return (
    <PillStrip rewindOn={chosen.length}>
      {chosen.length > 0 && (
        <Pill label="Clear" aria-label="Clear filters" icon={XIcon} onPress={() => setFilters(list, [])} />
      )}
      {[...chosen, ...choices.filter(({ active }) => !active)].map(({ name, active }) => (
        <FilterPill key={name} list={list} name={name} active={active} />
      ))}
    </PillStrip>
  );
}
