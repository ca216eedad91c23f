/** Reads days and times as files and people spell them. */
import {
  type Clock,
  type Day,
  type Unit,
  makeClock,
  makeDay,
  monthLength,
  nextWeekday,
  shiftDay,
} from './days';

const MONTHS = 'january february march april may june july august september october november december';
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday';

const SURELY_A_DAY = /^[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])$/;
const YEAR_FIRST = /^(\d{4})(?:([-/.])(\d\d?)\2(\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?|[a-z]{3,9})\2(\d{4})$/i;

const placeIn = (names: string, start: string) =>
  start.length < 3 ? -1 : names.split(' ').findIndex((name) => name.startsWith(start.toLowerCase()));

/** January is 1, and 0 means that the word is no month. Three letters are enough. */
export const monthNamed = (word: string) => placeIn(MONTHS, word) + 1;

/** Sunday is 0, and -1 means that the word is no weekday. Three letters are enough. */
export const weekdayNamed = (word: string) => placeIn(WEEKDAYS, word);

export const weekdayName = (weekday: number) => WEEKDAYS.split(' ')[weekday] ?? '';

/** That day, if the calendar has it. */
export function realDay(year: number, month: number, date: number): Day[] {
  return year >= 1000 && year <= 9999 && date >= 1 && date <= monthLength(year, month)
    ? [makeDay(year, month, date)]
    : [];
}

const TIME_SUFFIX = /T(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d)?$/i;

/** The `T12:30` that some tools put after a date, or an empty string. */
export const timeSuffixOf = (text = '') => (text.length > 10 && TIME_SUFFIX.exec(text)?.[0]) || '';

/** Every day that the text could mean: two for 01/02/2030. */
export function possibleDays(text: string): Day[] {
  const first = YEAR_FIRST.exec(text);
  if (first) return realDay(Number(first[1]), Number(first[3] ?? first[5]), Number(first[4] ?? first[6]));

  const [, left, separator, middle, year] = YEAR_LAST.exec(text) ?? [];
  if (!middle) return [];
  const dayFirst = realDay(Number(year), Number(middle) || monthNamed(middle), Number(left));
  // Those who write dots put the day first.
  if (separator === '.') return dayFirst;
  return [...new Set([...dayFirst, ...realDay(Number(year), Number(left), Number(middle))])];
}

export function readDay(text: string | undefined): Day | null {
  if (text === undefined) return null;
  if (SURELY_A_DAY.test(text)) return text;
  const [day, other] = possibleDays(text.replace(TIME_SUFFIX, ''));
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

/** Shorthand that only means something at the moment it is typed: today, tomorrow, fri, 3d. */
export function readTypedDay(text: string, today: Day): Day | null {
  if (/^(tod|today|0d)$/i.test(text)) return today;
  if (/^(tom|tomorrow|tmrw?)$/i.test(text)) return shiftDay(today, 1);
  if (/^yesterday$/i.test(text)) return shiftDay(today, -1);
  const weekday = weekdayNamed(text);
  if (weekday >= 0) return nextWeekday(today, weekday);
  const step = /^\+?(\d{1,3})([dbwmy])$/.exec(text.toLowerCase());
  return step && shiftDay(today, Number(step[1]), step[2] as Unit);
}
