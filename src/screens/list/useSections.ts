import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCalendar } from '../../data/calendar';
import { useEditing } from '../../data/editing';
import { type TabId, useSettings } from '../../data/settings';
import { useTaskList } from '../../data/taskList';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { filterByNames, search } from '../../todotxt/views/matching';
import { taskSections, todaySections } from '../../todotxt/views/sections';
import { useInView } from '../../ui/Screen';
import { useAfterPaint } from '../../ui/afterPaint';

/** A tab that is out of view keeps what it last showed, and costs nothing. */
function useWhileInView<T>(value: T): T {
  const [shown, setShown] = useState(value);
  const inView = useInView();
  if (inView && shown !== value) setShown(value);
  return inView ? value : shown;
}

/** The task that is being edited keeps its row, whatever becomes of it in the file meanwhile. */
function pinning(tasks: readonly TaskLine[], pinned: TaskLine | null): readonly TaskLine[] {
  if (!pinned || tasks.includes(pinned)) return tasks;
  // Ids rise in the order that lines were first seen, which is as good a place as any for one that is gone.
  const own = tasks.findIndex(({ id }) => id === pinned.id);
  const at = own >= 0 ? own : tasks.findLastIndex(({ id }) => id < pinned.id) + 1;
  return [...tasks.slice(0, at), pinned, ...tasks.slice(own >= 0 ? at + 1 : at)];
}

export function useSections(list: TabId, query: string) {
  const today = useCalendar((calendar) => calendar.today);
  const pinned = useEditing(({ editing }) => (editing?.place === list ? editing.task : null));
  const newestId = useTaskList((state) => state.newest);
  const arranged = useWhileInView(useTaskList((state) => state.arranged));
  // After an add, the field is ready for the next task first, and the list follows.
  const trailing = useAfterPaint(arranged);
  const tasks = pinning(newestId === null ? arranged : trailing, pinned);
  const options = useSettings(
    useShallow(({ sortKey, sortDir, groupBy, activeFilters }) => ({
      sortKey,
      sortDir,
      groupBy,
      filters: activeFilters[list],
    })),
  );
  const view = useAfterPaint(useWhileInView(options));

  const found = search(filterByNames(tasks, view.filters), query);
  return {
    sections:
      list === 'today' ? todaySections(found, view, today) : taskSections(found, view, view.groupBy, today),
    arrangement: JSON.stringify([view, query]),
    filtered: view.filters.length > 0,
    newest: newestId === null ? undefined : tasks.findLast(({ id }) => id === newestId),
  };
}
