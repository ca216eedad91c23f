import { reopen, setCreationDate, setTag } from '../line/lineEdits';
import { type TaskLine, parseLine } from '../line/taskLine';
import { type Day, daysBetween, shiftDay } from './days';

/** The line that follows an open task completed on `today`, or null if it does not recur. */
export function nextCopy({ raw, rec, due, start }: TaskLine, today: Day): string | null {
  if (!rec) return null;
  const next = shiftDay(rec.strict ? (due ?? start ?? today) : today, rec.count, rec.unit);
  const copy = setCreationDate(setTag(raw, 'pri', null), today);
  if (!start) return setTag(copy, 'due', next);
  if (!due) return setTag(copy, 't', next);
  const gap = Math.max(0, daysBetween(start, due));
  return setTag(setTag(copy, 'due', next), 't', shiftDay(next, -gap));
}

/** The copy that completing this done task made, as it read before anyone touched it. */
export function copyMadeBy({ raw, rec, completionDate }: TaskLine): string | null {
  return rec && completionDate ? nextCopy(parseLine(reopen(raw)), completionDate) : null;
}

/** The next three dates of a recurring task, if each is completed on its day, or today if that is past. */
export function comingDates(task: TaskLine, today: Day): Day[] {
  const dates: Day[] = [];
  let current = task.completed ? parseLine(reopen(task.raw)) : task;
  while (dates.length < 3) {
    const date = current.due ?? current.start ?? today;
    const copy = nextCopy(current, date > today ? date : today);
    if (!copy) break;
    current = parseLine(copy);
    const next = current.due ?? current.start;
    if (!next) break;
    dates.push(next);
  }
  return dates;
}
