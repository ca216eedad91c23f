import { memoizeWeak } from '../../lib/collections';
import { NAME_TYPES, nameKey } from '../line/names';
import type { TaskLine } from '../line/taskLine';
import { fold } from './fold';

export interface NameGroup {
  /** With its sign, in its commonest spelling. */
  name: string;
  tasks: TaskLine[];
}

export function groupByName(tasks: readonly TaskLine[], { sign, field }: (typeof NAME_TYPES)[number]) {
  const groups = new Map<string, NameGroup & { order: string; uses: number }>();
  const spellings = new Map<string, number>();
  for (const task of tasks) {
    for (const name of task[field]) {
      let group = groups.get(nameKey(name));
      if (!group) groups.set(nameKey(name), (group = { name, order: fold(name), uses: 0, tasks: [] }));
      if (group.tasks[group.tasks.length - 1] !== task) group.tasks.push(task);
      const uses = (spellings.get(name) ?? 0) + 1;
      spellings.set(name, uses);
      if (uses > group.uses) [group.name, group.uses] = [name, uses];
    }
  }
  return [...groups.values()]
    .sort((one, other) => (one.order < other.order ? -1 : 1))
    .map((group): NameGroup => ({ name: sign + group.name, tasks: group.tasks }));
}

/** Every project, then every context, with the tasks that carry it. */
export const namesIn = memoizeWeak((tasks: readonly TaskLine[]): NameGroup[] =>
  NAME_TYPES.flatMap((type) => groupByName(tasks, type)),
);

/** The `most` busiest names among the tasks, projects and contexts alike. */
export const busiestNames = (tasks: readonly TaskLine[], most: number) =>
  [...namesIn(tasks)].sort((one, other) => other.tasks.length - one.tasks.length).slice(0, most);
