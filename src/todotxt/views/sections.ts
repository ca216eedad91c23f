/** Arranges tasks into the sections of the Tasks and Today screens. */
import { groupBy } from '../../lib/collections';
import { type Day, shiftDay } from '../dates/days';
import { PRIORITIES, type TaskLine } from '../line/taskLine';
import { NAME_TYPES, groupByName, nameKey } from './matching';
import { type SortOrder, sortTasks } from './sorting';

export const GROUPINGS = ['none', 'priority', 'due', 'project', 'context'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export interface Section<Line = TaskLine> {
  key: string;
  /** Empty for the one section of an ungrouped list. */
  title: string;
  lines: readonly Line[];
}

export const OVERDUE = 'Overdue';
export const COMPLETED = 'Completed';
const STARTS_LATER = 'Starts later';
const HIDDEN = 'Hidden';

export const startsFolded = (key: string) => key === STARTS_LATER || key === HIDDEN;

function sectionsBy(
  tasks: readonly TaskLine[],
  titles: string[],
  titleOf: (task: TaskLine) => string | null,
) {
  const groups = groupBy(tasks, titleOf);
  return titles.map((title): Section => ({ key: title, title, lines: groups.get(title) ?? [] }));
}

function grouped(tasks: readonly TaskLine[], grouping: Grouping, today: Day): Section[] {
  if (grouping === 'none') return [{ key: '', title: '', lines: tasks }];

  if (grouping === 'priority') {
    const titleOf = (priority: string | null) => (priority ? `Priority ${priority}` : 'No priority');
    return sectionsBy(tasks, [...PRIORITIES, null].map(titleOf), (task) => titleOf(task.priority));
  }

  if (grouping === 'due') {
    const tomorrow = shiftDay(today, 1);
    const inAWeek = shiftDay(today, 7);
    return sectionsBy(tasks, [OVERDUE, 'Today', 'Tomorrow', 'Next 7 days', 'Later', 'No date'], ({ due }) => {
      if (!due) return 'No date';
      if (due <= today) return due < today ? OVERDUE : 'Today';
      if (due <= inAWeek) return due === tomorrow ? 'Tomorrow' : 'Next 7 days';
      return 'Later';
    });
  }

  const type = NAME_TYPES[grouping === 'project' ? 0 : 1];
  const rest = `No ${grouping}`;
  return [
    ...groupByName(tasks, type).map(({ name, tasks: lines }) => ({ key: nameKey(name), title: name, lines })),
    { key: rest, title: rest, lines: tasks.filter((task) => task[type.field].length === 0) },
  ];
}

/** The section at the end of Tasks that holds a task, or an empty string for a task of the main list. */
export function trailingSectionOf(task: TaskLine, today: Day): string {
  if (task.completed) return COMPLETED;
  if (task.hidden) return HIDDEN;
  return task.start && task.start > today ? STARTS_LATER : '';
}

export const countActive = (tasks: readonly TaskLine[], today: Day) =>
  tasks.reduce((count, task) => (trailingSectionOf(task, today) ? count : count + 1), 0);

export function taskSections(tasks: readonly TaskLine[], order: SortOrder, grouping: Grouping, today: Day) {
  return sectionsBy(sortTasks(tasks, order), ['', STARTS_LATER, HIDDEN, COMPLETED], (task) =>
    trailingSectionOf(task, today),
  )
    .flatMap((section) => (section.key ? [section] : grouped(section.lines, grouping, today)))
    .filter(({ lines }) => lines.length);
}

const SOONEST_FIRST: SortOrder = { sortKey: 'due', sortDir: 'asc' };

export const isForToday = ({ completed, due, priority }: TaskLine, today: Day) =>
  !completed && (due ? due <= today : priority === 'A');

export function todaySections(tasks: readonly TaskLine[], order: SortOrder, today: Day): Section[] {
  const chosen = tasks.filter((task) => isForToday(task, today));
  const oldestFirst = sortTasks(sortTasks(chosen, order), SOONEST_FIRST);
  return sectionsBy(oldestFirst, [OVERDUE, 'Due today', 'Priority A'], ({ due }) => {
    if (!due) return 'Priority A';
    return due < today ? OVERDUE : 'Due today';
  }).filter(({ lines }) => lines.length);
}

export function nextDue(tasks: readonly TaskLine[], today: Day): TaskLine | undefined {
  const coming = tasks.filter(({ completed, due }) => !completed && due && due > today);
  return sortTasks(coming, SOONEST_FIRST)[0];
}
