/** Arranges tasks into the sections of the Tasks and Today screens. */
import { groupBy } from '../../lib/collections';
import { type Day, shiftDay } from '../dates/days';
import { NAME_TYPES, nameKey } from '../line/names';
import { PRIORITIES, type TaskLine } from '../line/taskLine';
import { groupByName } from './nameGroups';
import { type SortOrder, sortTasks, sortWithinDay } from './sorting';

export const GROUPINGS = ['none', 'priority', 'due', 'project', 'context'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export interface Section<Line = TaskLine> {
  /** Stored for folded sections, so it never depends on the title's wording. */
  key: string;
  /** Empty for the one section of an ungrouped list. */
  title: string;
  lines: readonly Line[];
}

export const OVERDUE = 'overdue';
export const COMPLETED = 'completed';

const DUE_TITLES = {
  [OVERDUE]: 'Overdue',
  today: 'Today',
  tomorrow: 'Tomorrow',
  week: 'Next 7 days',
  later: 'Later',
  undated: 'No date',
};
const TODAY_TITLES = { [OVERDUE]: 'Overdue', dueToday: 'Due today', priorityA: 'Priority A' };
const PRIORITY_TITLES = {
  ...Object.fromEntries(PRIORITIES.map((letter) => [`priority${letter}`, `Priority ${letter}`])),
  priority: 'No priority',
};
const UNNAMED_TITLES = { noProject: 'No project', noContext: 'No context' };
export const TRAILING_TITLES = { startsLater: 'Starts later', hidden: 'Hidden', [COMPLETED]: 'Completed' };

export const SECTION_TITLES = {
  ...DUE_TITLES,
  ...TODAY_TITLES,
  ...PRIORITY_TITLES,
  ...UNNAMED_TITLES,
  ...TRAILING_TITLES,
};

export const startsFolded = (key: string) => key === 'startsLater' || key === 'hidden';

function sectionsBy(
  tasks: readonly TaskLine[],
  titles: Record<string, string>,
  keyOf: (task: TaskLine) => string,
) {
  const groups = groupBy(tasks, keyOf);
  return Object.entries(titles).map(([key, title]): Section => ({
    key,
    title,
    lines: groups.get(key) ?? [],
  }));
}

function grouped(tasks: readonly TaskLine[], grouping: Grouping, today: Day): Section[] {
  if (grouping === 'none') return [{ key: '', title: '', lines: tasks }];
  if (grouping === 'priority')
    return sectionsBy(tasks, PRIORITY_TITLES, ({ priority }) => `priority${priority ?? ''}`);

  if (grouping === 'due') {
    const tomorrow = shiftDay(today, 1);
    const inAWeek = shiftDay(today, 7);
    return sectionsBy(tasks, DUE_TITLES, ({ due }): keyof typeof DUE_TITLES => {
      if (!due) return 'undated';
      if (due <= today) return due < today ? OVERDUE : 'today';
      if (due <= inAWeek) return due === tomorrow ? 'tomorrow' : 'week';
      return 'later';
    });
  }

  const [type, rest] =
    grouping === 'project'
      ? ([NAME_TYPES[0], 'noProject'] as const)
      : ([NAME_TYPES[1], 'noContext'] as const);
  return [
    ...groupByName(tasks, type).map(({ name, tasks: lines }) => ({ key: nameKey(name), title: name, lines })),
    { key: rest, title: UNNAMED_TITLES[rest], lines: tasks.filter((task) => task[type.field].length === 0) },
  ];
}

/** The section at the end of Tasks that holds a task, or an empty string for a task of the main list. */
export function trailingSectionOf(task: TaskLine, today: Day): keyof typeof TRAILING_TITLES | '' {
  if (task.completed) return COMPLETED;
  if (task.hidden) return 'hidden';
  return task.start && task.start > today ? 'startsLater' : '';
}

export const countActive = (tasks: readonly TaskLine[], today: Day) =>
  tasks.reduce((count, task) => (trailingSectionOf(task, today) ? count : count + 1), 0);

export function taskSections(tasks: readonly TaskLine[], order: SortOrder, grouping: Grouping, today: Day) {
  return sectionsBy(sortTasks(tasks, order), { '': '', ...TRAILING_TITLES }, (task) =>
    trailingSectionOf(task, today),
  )
    .flatMap((section) => (section.key ? [section] : grouped(section.lines, grouping, today)))
    .filter(({ lines }) => lines.length);
}

const SOONEST_FIRST: SortOrder = { sortKey: 'due', sortDir: 'asc' };

export const isForToday = ({ completed, hidden, due, start, priority }: TaskLine, today: Day) =>
  !completed && !hidden && (due ? due <= today : priority === 'A' && (!start || start <= today));

export function todaySections(tasks: readonly TaskLine[], order: SortOrder, today: Day): Section[] {
  const keyOf = ({ due }: TaskLine): keyof typeof TODAY_TITLES =>
    !due ? 'priorityA' : due < today ? OVERDUE : 'dueToday';
  return sectionsBy(
    tasks.filter((task) => isForToday(task, today)),
    TODAY_TITLES,
    keyOf,
  )
    .filter(({ lines }) => lines.length)
    .map(({ lines, ...section }) => ({
      ...section,
      lines:
        section.key === OVERDUE
          ? sortTasks(order.sortKey === 'file' ? lines : sortTasks(lines, SOONEST_FIRST), order)
          : sortWithinDay(lines, order),
    }));
}

export function nextDue(tasks: readonly TaskLine[], today: Day): TaskLine | undefined {
  const coming = tasks.filter(({ completed, hidden, due }) => !completed && !hidden && due && due > today);
  return sortTasks(coming, SOONEST_FIRST)[0];
}
