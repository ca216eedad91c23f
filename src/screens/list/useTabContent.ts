import { useMemo } from 'react';
import { useCalendar } from '../../data/calendar';
import { useDraft } from '../../data/editing';
import { useFilters } from '../../data/stored/listPrefs';
import type { SavedView } from '../../data/stored/savedViews';
import {
  type Arrangement,
  type TabPlace,
  scopeOf,
  useArrangement,
  useSearch,
  useTabTasks,
} from '../../data/tabView';
import type { Day } from '../../todotxt/dates/days';
import { type TaskLine, parseLine } from '../../todotxt/line/taskLine';
import { type Query, findTasks } from '../../todotxt/views/query';
import type { TabId } from '../../todotxt/views/tabs';
import { useWhileInView } from '../../ui/inView';

/** The task that is being edited keeps its row, whatever becomes of it in the file meanwhile. */
function withPinned(
  tasks: readonly TaskLine[],
  id: number | undefined,
  raw: string | undefined,
): readonly TaskLine[] {
  const own = id ? tasks.findIndex((task) => task.id === id) : -1;
  if (!id || !raw || tasks[own]?.raw === raw) return tasks;
  // Ids rise in the order that lines were first seen, which is as good a place as any for one that is gone.
  const at = own >= 0 ? own : tasks.findLastIndex((task) => task.id < id) + 1;
  return [...tasks.slice(0, at), parseLine(raw, id), ...tasks.slice(own >= 0 ? at + 1 : at)];
}

export interface TabContent extends TabPlace, Query {
  /** Before the search and filters, and after them. */
  tasks: readonly TaskLine[];
  found: readonly TaskLine[];
  isNarrowed: boolean;
  arrangement: Arrangement;
  today: Day;
}

export function useTabContent(tab: TabId, view?: SavedView): TabContent {
  const today = useCalendar((calendar) => calendar.today);
  const editedId = useDraft(({ draft }) => (draft?.place === tab ? draft.taskId : undefined));
  const editedRaw = useDraft(({ draft }) => (draft?.place === tab ? draft.base : undefined));
  const tabTasks = useTabTasks({ tab, view });
  const query = useSearch((search) => search[tab]?.trim() ?? '');
  const filters = useFilters(scopeOf({ tab, view }));
  const arrangement = useWhileInView(useArrangement(view));
  const tasks = useMemo(() => withPinned(tabTasks, editedId, editedRaw), [tabTasks, editedId, editedRaw]);
  const found = useMemo(() => findTasks(tasks, { query, filters }, today), [tasks, query, filters, today]);
  return {
    tab,
    view,
    query,
    filters,
    tasks,
    found,
    isNarrowed: !!query || filters.length > 0,
    arrangement,
    today,
  };
}
