import { groupBy, memoizeWeak } from '../../lib/collections';
import type { TaskLine } from '../line/taskLine';
import { fold } from './matching';

export const SORT_KEYS = ['priority', 'due', 'text', 'file'] as const;
export const SORT_DIRECTIONS = ['asc', 'desc'] as const;

export interface SortOrder {
  sortKey: (typeof SORT_KEYS)[number];
  sortDir: (typeof SORT_DIRECTIONS)[number];
}

const AFTER_ALL = '~';

const KEYS: Record<'priority' | 'due' | 'text', (task: TaskLine) => string> = {
  priority: (task) => task.priority ?? AFTER_ALL,
  due: (task) => task.due ?? AFTER_ALL,
  text: memoizeWeak((task) =>
    fold(task.text)
      .replace(/(^|\s)(due|t):\S+|[*_`[]/g, '')
      .trim(),
  ),
};

/** Ties keep their order in both directions. Only distinct keys are compared, and they are mostly few. */
export function sortTasks(tasks: readonly TaskLine[], { sortKey, sortDir }: SortOrder): readonly TaskLine[] {
  if (sortKey === 'file') return sortDir === 'asc' ? tasks : [...tasks].reverse();
  const groups = groupBy(tasks, KEYS[sortKey]);
  const keys = [...groups.keys()].sort();
  if (sortDir === 'desc') keys.reverse();
  const sorted: TaskLine[] = [];
  for (const key of keys) for (const task of groups.get(key) ?? []) sorted.push(task);
  return sorted;
}
