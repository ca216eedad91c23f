import { memoizeWeak } from '../../lib/collections';
import type { TaskLine } from '../line/taskLine';

// `normalize` crosses into Java on Android, so plain lines skip it and the others are cached.
const BEYOND_ASCII = /[^ -~]/;

/** Text without case or accents. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!BEYOND_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ς', 'σ')
    .replaceAll('ß', 'ss')
    .normalize();
}

const nameKeys = new Map<string, string>();

/** `+House` and `+house` are one project. */
export function nameKey(name: string): string {
  let key = nameKeys.get(name);
  if (key === undefined) nameKeys.set(name, (key = name.toLowerCase().normalize()));
  return key;
}

export const sameName = (one: string, other: string) => nameKey(one) === nameKey(other);

const foldedRaw = memoizeWeak((line: { raw: string }) => fold(line.raw));

/** The lines that hold every word of the query. */
export function search<T extends { raw: string }>(lines: readonly T[], query: string): readonly T[] {
  const words = fold(query).match(/\S+/g) ?? [];
  return [...words].reduce((found, word) => found.filter((line) => foldedRaw(line).includes(word)), lines);
}

export const NAME_TYPES = [
  { sign: '+', field: 'projects' },
  { sign: '@', field: 'contexts' },
] as const;

/** OR within projects and within contexts, AND between them. */
export function filterByNames(tasks: readonly TaskLine[], filters: readonly string[]): readonly TaskLine[] {
  return NAME_TYPES.reduce((found, { sign, field }) => {
    const keys = new Set(filters.filter((name) => name[0] === sign).map((name) => nameKey(name.slice(1))));
    const wanted = (name: string) => keys.has(nameKey(name));
    return keys.size ? found.filter((task) => task[field].some(wanted)) : found;
  }, tasks);
}

/** The filters that a new task must carry to stay in view: those that are alone of their type. */
export const soleFilters = (filters: readonly string[]) =>
  filters.filter((name) => filters.every((other) => other === name || other[0] !== name[0]));

export interface NameGroup {
  /** With its sign, in the spelling that comes first. */
  name: string;
  tasks: TaskLine[];
}

export function groupByName(tasks: readonly TaskLine[], { sign, field }: (typeof NAME_TYPES)[number]) {
  const groups = new Map<string, NameGroup & { order: string }>();
  for (const task of tasks) {
    for (const name of task[field]) {
      const group = groups.get(nameKey(name));
      if (!group) groups.set(nameKey(name), { name: sign + name, order: fold(name), tasks: [task] });
      else if (group.tasks[group.tasks.length - 1] !== task) group.tasks.push(task);
    }
  }
  return [...groups.values()].sort((one, other) => (one.order < other.order ? -1 : 1));
}

/** Every project, then every context, with the tasks that carry it. */
export const namesIn = memoizeWeak((tasks: readonly TaskLine[]): NameGroup[] =>
  NAME_TYPES.flatMap((type) => groupByName(tasks, type)),
);

const openTasks = memoizeWeak((tasks: readonly TaskLine[]) => tasks.filter(({ completed }) => !completed));

/** The `most` busiest names among the open tasks. An active filter stays, even when its last task is gone. */
export function filterChoices(tasks: readonly TaskLine[], filters: readonly string[], most: number) {
  const used = namesIn(openTasks(tasks)).map(({ name, tasks: { length } }) => ({
    name,
    count: length,
    active: filters.some((filter) => sameName(filter, name)),
  }));
  const busiest = new Set([...used].sort((one, other) => other.count - one.count).slice(0, most));
  const unused = filters.filter((filter) => !used.some(({ name }) => sameName(filter, name)));
  return [
    ...used.filter((choice) => choice.active || busiest.has(choice)),
    ...unused.map((name) => ({ name, count: 0, active: true })),
  ];
}
