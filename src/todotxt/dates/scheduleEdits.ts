/** Edits to a line's dates, reminder and repeat, which keep those tags consistent with each other. */
import { setTag } from '../line/lineEdits';
import { parseLine, tagOf } from '../line/taskLine';
import { type Clock, type Day, daysBetween, nextDayAt, shiftDay } from './days';
import { type Recurrence, spellRecurrence, spellRepeatDays } from './repeatRule';
import { fallsOn, firstFittingDay } from './series';
import { timeSuffixOf } from './spelling';

/** A time after the date stays. */
export const setDayTag = (raw: string, key: string, day: Day) =>
  setTag(raw, key, day + timeSuffixOf(tagOf(parseLine(raw), key)));

/** A repeat's whole series moves with it. No date takes the reminder away too. */
export function setDue(raw: string, day: Day | null): string {
  const { start, rec, was } = parseLine(raw);
  if (was) raw = setTag(raw, 'was', null);
  if (!day) return setTag(setTag(raw, 'due', null), 'rem', null);
  if (rec?.on && !fallsOn(day, rec.on)) raw = setTag(raw, 'on', null);
  return setDayTag(start && start > day ? setDayTag(raw, 't', day) : raw, 'due', day);
}

/** Like `setDue`, but of a repeat that counts from its due date only this occurrence moves. */
export function postpone(raw: string, day: Day | null): string {
  const task = parseLine(raw);
  const was = task.was ?? task.due ?? task.start;
  const hasOtherWas = !task.was && tagOf(task, 'was');
  if (!day || !was || !task.rec?.strict || hasOtherWas) return setDue(raw, day);
  return setTag(setDayTag(raw, 'due', day), 'was', was === day ? null : was);
}

/** Has the later occurrences of a postponed repeat follow it. */
export function moveSeriesToDue(raw: string): string {
  const { was, due, start } = parseLine(raw);
  if (!was || !due) return raw;
  return setDue(
    start && start <= was ? setDayTag(raw, 't', shiftDay(start, daysBetween(was, due))) : raw,
    due,
  );
}

/** An undated task becomes due on the repeat's first day. */
export function setRecurrence(raw: string, rec: Recurrence | null, today: Day): string {
  const task = parseLine(raw);
  // An `on:` or `until:` that is no part of the old repeat is the user's own tag, and is not removed.
  const refine = (key: string, value: string | undefined, had: unknown) => {
    if (value || had) raw = setTag(raw, key, value ?? null);
  };
  const hasNewDays = rec?.on && spellRepeatDays(rec.on) !== (task.rec?.on && spellRepeatDays(task.rec.on));
  if (rec && !tagOf(task, 'due') && !task.start) raw = setDayTag(raw, 'due', firstFittingDay(rec, today));
  else if (hasNewDays && task.due) raw = setDue(raw, firstFittingDay(rec, task.due));
  if (!rec || !task.rec || spellRecurrence(rec) !== spellRecurrence(task.rec))
    raw = setTag(raw, 'rec', rec && spellRecurrence(rec));
  refine('on', rec?.on && spellRepeatDays(rec.on), task.rec?.on);
  refine('until', rec?.until, task.rec?.until);
  return task.was && !rec?.strict ? setTag(raw, 'was', null) : raw;
}

/** Null means the default time. A reminder needs a day, so an undated task becomes due when that time next comes. */
export function setReminder(raw: string, clock: Clock | 'off' | null, now: Date): string {
  const due = tagOf(parseLine(raw), 'due');
  if (!due && clock && clock !== 'off') raw = setDue(raw, nextDayAt(clock, now));
  if (due && !clock && timeSuffixOf(due)) raw = setTag(raw, 'due', due.slice(0, -timeSuffixOf(due).length));
  return setTag(raw, 'rem', clock);
}
