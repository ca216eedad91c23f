/** What `rec:`, `on:` and `until:` say, and how they are spelled. */
import type { Day, Unit } from './days';
import { readDay, weekdayName, weekdayNamed } from './spelling';

export const MAX_REPEAT_COUNT = 999;
export const LAST_DATE = 31;
export const LAST_WEEK = -1;

/** Which days of its week or month a repeat falls on. Sunday is 0. */
export type RepeatDays =
  | { kind: 'weekdays'; weekdays: readonly number[] }
  | { kind: 'date'; date: number }
  /** `nth` is 1 to 4, or `LAST_WEEK`. */
  | { kind: 'nthWeekday'; nth: number; weekday: number };

export interface Recurrence {
  count: number;
  unit: Unit;
  /** Counted from the old due date instead of the completion day. */
  strict: boolean;
  on?: RepeatDays;
  until?: Day;
}

/** Monday is 0, because a repeat's weeks start on Monday in every region. */
export const placeInWeek = (weekday: number) => (weekday + 6) % 7;

export const onWeekdays = (weekdays: readonly number[]): RepeatDays => ({
  kind: 'weekdays',
  weekdays: [...new Set(weekdays)].sort((one, other) => placeInWeek(one) - placeInWeek(other)),
});

/** Undefined where the value means nothing for that unit, which leaves it an ordinary tag. */
function readRepeatDays(text: string, unit: Unit): RepeatDays | undefined {
  if (unit === 'w') {
    const weekdays = text.split(',').map(weekdayNamed);
    return weekdays.includes(-1) ? undefined : onWeekdays(weekdays);
  }
  if (unit !== 'm' && unit !== 'y') return undefined;
  if (/^([1-9]|[12]\d|3[01])$/.test(text)) return { kind: 'date', date: Number(text) };
  const [, nth, name = ''] = /^([1-4]|last)([a-z]+)$/i.exec(text) ?? [];
  const weekday = weekdayNamed(name);
  return weekday < 0 ? undefined : { kind: 'nthWeekday', nth: Number(nth) || LAST_WEEK, weekday };
}

export function readRecurrence(text: string | undefined, on?: string, until?: string): Recurrence | null {
  const match = text && /^(\+?)(\d*)([dbwmy])$/.exec(text.toLowerCase());
  if (!match) return null;
  const count = Number(match[2] || 1);
  if (count < 1 || count > MAX_REPEAT_COUNT) return null;
  const unit = match[3] as Unit;
  return {
    count,
    unit,
    strict: !!match[1],
    on: on ? readRepeatDays(on, unit) : undefined,
    until: readDay(until) ?? undefined,
  };
}

export const spellRecurrence = ({ count, unit, strict }: Recurrence) => `${strict ? '+' : ''}${count}${unit}`;

export function spellRepeatDays(on: RepeatDays): string {
  const short = (weekday: number) => weekdayName(weekday).slice(0, 3);
  if (on.kind === 'weekdays') return on.weekdays.map(short).join();
  return on.kind === 'date'
    ? String(on.date)
    : `${on.nth === LAST_WEEK ? 'last' : on.nth}${short(on.weekday)}`;
}

const REPEAT_WORDS = new Map(
  Object.entries({
    daily: '+1d',
    weekdays: '+1b',
    weekly: '+1w',
    fortnightly: '+2w',
    monthly: '+1m',
    quarterly: '+3m',
    yearly: '+1y',
    annually: '+1y',
  }),
);

/** Spellings that people type and other tools do not read: `weekly`, `mon,thu`. */
export function readTypedRecurrence(text: string): Recurrence | null {
  const on = readRepeatDays(text, 'w');
  return on
    ? { count: 1, unit: 'w', strict: true, on }
    : readRecurrence(REPEAT_WORDS.get(text.toLowerCase()));
}

/** `rec:+1w on:mon,thu`. */
export const repeatTags = (rec: Recurrence) =>
  `rec:${spellRecurrence(rec)}${rec.on ? ` on:${spellRepeatDays(rec.on)}` : ''}`;
