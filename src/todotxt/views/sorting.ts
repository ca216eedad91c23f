import { groupBy, memoizeWeak } from '../../lib/collections';
import type { TaskLine } from '../line/taskLine';
import { fold } from './fold';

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
      // With its length before it, a number sorts by its value.
      .replace(/0*(\d+)/g, (_, digits: string) => `0${String.fromCharCode(48 + digits.length)}${digits}`)
      .trim(),
  ),
};

/** Ties keep their order in both directions, and undated tasks come last. */
export function sortTasks(tasks: readonly TaskLine[], { sortKey, sortDir }: SortOrder): readonly TaskLine[] {
  if (sortKey === 'file') return sortDir === 'asc' ? tasks : [...tasks].reverse();
  const groups = groupBy(tasks, KEYS[sortKey]);
  const keys = [...groups.keys()].sort();
  const last = sortKey === 'due' && groups.has(AFTER_ALL) ? keys.splice(-1) : [];
  return inOrderOf(groups, (sortDir === 'desc' ? keys.reverse() : keys).concat(last));
}

/** Tasks with a time come first, by time. */
export function sortWithinDay(tasks: readonly TaskLine[], order: SortOrder): readonly TaskLine[] {
  const groups = groupBy(sortTasks(tasks, order), ({ reminder }) => reminder ?? AFTER_ALL);
  return inOrderOf(groups, [...groups.keys()].sort());
}

// Only distinct keys are ever compared, and they are mostly few.
function inOrderOf(groups: Map<string, TaskLine[]>, keys: readonly string[]) {
  const sorted: TaskLine[] = [];
  for (const key of keys) for (const task of groups.get(key) ?? []) sorted.push(task);
  return sorted;
}
