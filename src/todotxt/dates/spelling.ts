/** Reads the values of `due:`, `t:`, `rem:` and `rec:` as files and people spell them. */
import { type Clock, type Day, type Unit, makeClock, makeDay, nextWeekday, shiftDay } from './days';

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const MONTHS = 'january february march april may june july august september october november december';
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday';

const SURELY_A_DAY = /^[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])$/;
const YEAR_FIRST = /^(\d{4})(?:([-/.])(\d\d?)\2(\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?|[a-z]{3,9})\2(\d{4})$/i;

const placeIn = (names: string, start: string) =>
  start.length < 3 ? -1 : names.split(' ').findIndex((name) => name.startsWith(start.toLowerCase()));

function realDay(year: number, month: number, date: number): Day[] {
  const leapDay = month === 2 && year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const length = leapDay ? 29 : (MONTH_LENGTHS[month - 1] ?? 0);
  return year >= 1000 && date >= 1 && date <= length ? [makeDay(year, month, date)] : [];
}

/** Every day that the text could mean: two for 01/02/2030. */
export function possibleDays(text: string): Day[] {
  const first = YEAR_FIRST.exec(text);
  if (first) return realDay(Number(first[1]), Number(first[3] ?? first[5]), Number(first[4] ?? first[6]));

  const [, left, separator, middle, year] = YEAR_LAST.exec(text) ?? [];
  if (!middle) return [];
  const dayFirst = realDay(Number(year), Number(middle) || placeIn(MONTHS, middle) + 1, Number(left));
  // Those who write dots put the day first.
  if (separator === '.') return dayFirst;
  return [...new Set([...dayFirst, ...realDay(Number(year), Number(left), Number(middle))])];
}

export function readDay(text: string | undefined): Day | null {
  if (text === undefined) return null;
  if (SURELY_A_DAY.test(text)) return text;
  const [day, other] = possibleDays(text);
  return day && !other ? day : null;
}

export function readClock(text: string | undefined): Clock | null {
  const match = text && /^(\d\d?)(?:[:.]([0-5]\d)(?::00)?)?\s?([ap]m)?$/i.exec(text);
  if (!match || !(match[2] || match[3])) return null;
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  if (!match[3]) return hour < 24 ? makeClock(hour, minute) : null;
  return hour >= 1 && hour <= 12 ? makeClock((hour % 12) + (/p/i.test(match[3]) ? 12 : 0), minute) : null;
}

export const MAX_REPEAT_COUNT = 999;

export interface Recurrence {
  count: number;
  unit: Unit;
  /** Counted from the old due date instead of the completion day. */
  strict: boolean;
}

export function readRecurrence(text: string | undefined): Recurrence | null {
  const match = text && /^(\+?)(\d*)([dbwmy])$/.exec(text.toLowerCase());
  if (!match) return null;
  const count = Number(match[2] || 1);
  return count >= 1 && count <= MAX_REPEAT_COUNT
    ? { count, unit: match[3] as Unit, strict: !!match[1] }
    : null;
}

export const spellRecurrence = ({ count, unit, strict }: Recurrence) => `${strict ? '+' : ''}${count}${unit}`;

/** Shorthand that only means something at the moment it is typed: today, tomorrow, fri, 3d. */
export function readTypedDay(text: string, today: Day): Day | null {
  if (/^(tod|today|0d)$/i.test(text)) return today;
  if (/^tom(orrow)?$/i.test(text)) return shiftDay(today, 1);
  if (/^yesterday$/i.test(text)) return shiftDay(today, -1);
  const weekday = placeIn(WEEKDAYS, text);
  if (weekday >= 0) return nextWeekday(today, weekday);
  const step = /\d/.test(text) ? readRecurrence(text) : null;
  return step && shiftDay(today, step.count, step.unit);
}
