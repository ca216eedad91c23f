import { type Day, shiftDay } from '../dates/days';
import { clip, displayOf } from '../display/display';
import { type Region, clockLabel, relativeLabel } from '../display/labels';
import type { TaskLine } from '../line/taskLine';
import { todaySections } from './sections';
import type { SortOrder } from './sorting';

const DAYS_COVERED = 14;
const TASKS_SHOWN = 5;

export interface OutlookTask {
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

function outlookTaskOf(task: TaskLine, day: Day, region: Region): OutlookTask {
  const { due, reminder } = task;
  const dueLabel = due ? relativeLabel(due, day, region) : '';
  return {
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
): DayOutlook[] {
  // The last day's list holds every earlier day's, in the same order.
  const ordered = todaySections(tasks, order, shiftDay(today, DAYS_COVERED - 1)).flatMap(
    ({ lines }) => lines,
  );
  const undated = ordered.filter(({ due }) => !due);
  let dated = 0;
  const countDueBefore = (day: Day) => {
    while ((ordered[dated]?.due ?? day) < day) dated++;
    return dated;
  };
  return Array.from({ length: DAYS_COVERED }, (_, ahead) => {
    const day = shiftDay(today, ahead);
    const overdueCount = countDueBefore(day);
    const listed = ordered.slice(0, countDueBefore(shiftDay(day, 1))).concat(undated);
    return {
      day,
      count: listed.length,
      overdueCount,
      tasks: listed.slice(0, TASKS_SHOWN).map((task) => outlookTaskOf(task, day, region)),
    };
  });
}
