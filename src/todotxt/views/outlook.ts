import { clip } from '../../lib/text';
import { type Day, shiftDay } from '../dates/days';
import { displayOf } from '../display/display';
import { type Region, clockLabel, relativeLabel } from '../display/labels';
import { keyOfTask } from '../line/taskKeys';
import type { TaskLine } from '../line/taskLine';
import { OVERDUE, isForToday, todaySections } from './sections';
import type { SortOrder } from './sorting';

const DAYS_COVERED = 14;
const TASKS_SHOWN = 5;

export interface OutlookTask {
  /** Finds the task again, for a tap or a tick. */
  key: string;
  title: string;
  /** A to Z, or empty. */
  priority: string;
  /** "3 days ago", "14:00" or "Today"; empty for an undated task. */
  label: string;
  overdue: boolean;
}

/** What Today will hold on one day, if nothing is changed. */
export interface DayOutlook {
  day: Day;
  count: number;
  overdueCount: number;
  /** The first five. */
  tasks: OutlookTask[];
}

function outlookTaskOf(task: TaskLine, key: string, day: Day, region: Region): OutlookTask {
  const { due, reminder } = task;
  const dueLabel = due ? relativeLabel(due, day, region) : '';
  return {
    key,
    title: clip(displayOf(task).title, 100),
    priority: task.priority ?? '',
    label: due === day && reminder ? clockLabel(reminder, region) : dueLabel,
    overdue: due !== null && due < day,
  };
}

/** Today and the days after it, for the widgets and the badge. */
export function outlookOf(
  tasks: readonly TaskLine[],
  order: SortOrder,
  today: Day,
  region: Region,
  days = DAYS_COVERED,
): DayOutlook[] {
  const lastDay = shiftDay(today, days - 1);
  const candidates = tasks.filter((task) => isForToday(task, lastDay));
  return Array.from({ length: days }, (_, ahead) => {
    const day = shiftDay(today, ahead);
    const sections = todaySections(candidates, order, day);
    const first = sections.flatMap(({ lines }) => lines.slice(0, TASKS_SHOWN)).slice(0, TASKS_SHOWN);
    return {
      day,
      count: sections.reduce((sum, { lines }) => sum + lines.length, 0),
      overdueCount: sections.find(({ key }) => key === OVERDUE)?.lines.length ?? 0,
      tasks: first.map((task) => outlookTaskOf(task, keyOfTask(task, first), day, region)),
    };
  });
}
