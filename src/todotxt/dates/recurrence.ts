/** How a recurring task moves from one occurrence to the next. */
import { reopen, setCreationDate, setTag } from '../line/lineEdits';
import { type TaskLine, parseLine, tagOf } from '../line/taskLine';
import { type Day, dateOf, daysBetween, shiftDay } from './days';
import { spellRepeatDays } from './repeatRule';
import { setDayTag } from './scheduleEdits';
import { fallsOn, firstInSeriesAfter, isWithinSeries, nextInSeries } from './series';

/**
 * The rule that a task really follows, and the day that it counts from. A day number in `on:` counts only
 * while the task stands on that day. Without one, a monthly or yearly repeat keeps to its present date.
 */
function seriesOf({ rec, was, due, start }: TaskLine, doneOn: Day) {
  if (!rec) return null;
  const standsOn = was ?? due ?? start ?? doneOn;
  let on = rec.on?.kind === 'date' && !fallsOn(standsOn, rec.on) ? undefined : rec.on;
  if (rec.strict && (rec.unit === 'm' || rec.unit === 'y')) on ??= { kind: 'date', date: dateOf(standsOn) };
  return { rule: { ...rec, on }, anchor: rec.strict ? standsOn : doneOn };
}

/** The line moved to its next occurrence, and past `limit`. Null if it has none. */
export function nextOccurrence(task: TaskLine, doneOn: Day, limit?: Day): string | null {
  const series = seriesOf(task, doneOn);
  if (!series) return null;
  const { rule, anchor } = series;
  const { rec, was, due, start } = task;
  const passed = was && due ? due : anchor;
  const next = firstInSeriesAfter(rule, anchor, limit && limit > passed ? limit : passed);
  if (!isWithinSeries(rule, next)) return null;

  let raw = was ? setTag(task.raw, 'was', null) : task.raw;
  // The day number is written down when a short month hides it, or an outdated one would take over.
  if (rule.on?.kind === 'date' && (dateOf(next) !== rule.on.date || (rec?.on && fallsOn(next, rec.on)))) {
    if (rec?.on || !tagOf(task, 'on')) raw = setTag(raw, 'on', spellRepeatDays(rule.on));
  }
  if (!start || !due) return setDayTag(raw, start ? 't' : 'due', next);
  const gap = Math.max(0, daysBetween(start, was && was >= start ? was : due));
  return setDayTag(setDayTag(raw, 'due', next), 't', shiftDay(next, -gap));
}

/** The line that follows an open task completed on `today`, or null if it does not recur. */
export function nextCopy(task: TaskLine, today: Day): string | null {
  const next = nextOccurrence(task, today);
  return next && setCreationDate(setTag(setTag(next, 'pri', null), 'uuid', null), today);
}

/** The copy that completing this done task made, as it read before anyone touched it. */
export function copyMadeBy({ raw, rec, completionDate }: TaskLine): string | null {
  return rec && completionDate ? nextCopy(parseLine(reopen(raw)), completionDate) : null;
}

/** The day on which a task is taken to be done: its own, or today if that has passed. */
export function expectedDoneDay({ due, start }: TaskLine, today: Day): Day {
  const day = due ?? start ?? today;
  return day > today ? day : today;
}

/** The days of the occurrences that follow this one, from `from` on, if each is completed on its day. */
export function* laterOccurrences(task: TaskLine, today: Day, from?: Day): Generator<Day> {
  const series = seriesOf(task, expectedDoneDay(task, today));
  if (!series) return;
  const { rule, anchor } = series;
  const passed = task.due ?? anchor;
  let day = firstInSeriesAfter(rule, anchor, from && from > passed ? shiftDay(from, -1) : passed);
  for (; isWithinSeries(rule, day); day = nextInSeries(rule, day)) yield day;
}

export function comingDates(task: TaskLine, today: Day): Day[] {
  const dates: Day[] = [];
  for (const day of laterOccurrences(task, today)) if (dates.push(day) === 3) break;
  return dates;
}

const MOST_SKIPPED_LISTED = 100;

/** The days of its series that a repeat was postponed past. */
export function daysPostponedPast(task: TaskLine): Day[] {
  const { was, due } = task;
  const days: Day[] = [];
  if (!was || !due) return days;
  for (const day of laterOccurrences({ ...task, due: was }, was)) {
    if (day > due || days.push(day) === MOST_SKIPPED_LISTED) break;
  }
  return days;
}
