/** Dates and times in words, in the device's formats. */
import { memoizeWeak } from '../../lib/collections';
import { type Clock, type Day, dateOf, daysBetween, monthOf, yearOf } from '../dates/days';

export interface Region {
  locale: string;
  /** Undefined leaves it to the locale. */
  hour12?: boolean;
  /** Sunday is 0. */
  firstWeekday: number;
}

/**
 * The file's dates are Gregorian, in Western digits, and so are the days that the calendars draw. A locale's
 * own calendar would put another month's name over them.
 */
export const gregorianLocale = (tag: string) => `${tag.replace(/-[ux]-.*/, '')}-u-ca-gregory-nu-latn`;

const DATE = { day: 'numeric', month: 'short' } as const;
const SHAPES = {
  weekday: { weekday: 'short' },
  initial: { weekday: 'narrow' },
  month: { month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  date: DATE,
  dateYear: { ...DATE, year: 'numeric' },
  full: { ...DATE, weekday: 'short' },
  fullYear: { ...DATE, weekday: 'short', year: 'numeric' },
  hour: { hour: 'numeric' },
  clock: { timeStyle: 'short' },
  // With a time style, Hermes on iOS ignores the choice of 12 or 24 hours.
  clock12: { hour: 'numeric', minute: '2-digit' },
  clock24: { hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formattersOf = memoizeWeak((_: Region) => new Map<string, Intl.DateTimeFormat>());

// Formatters are slow to make and keep the zone that they were made in, so they all work in UTC.
function format(region: Region, shape: keyof typeof SHAPES, day: Day, clock: Clock = '12:00'): string {
  const formatters = formattersOf(region);
  let formatter = formatters.get(shape);
  if (!formatter) {
    const hourCycle = region.hour12 === undefined ? undefined : region.hour12 ? 'h12' : 'h23';
    formatter = new Intl.DateTimeFormat(region.locale, { ...SHAPES[shape], hourCycle, timeZone: 'UTC' });
    formatters.set(shape, formatter);
  }
  return formatter.format(
    Date.UTC(yearOf(day), monthOf(day) - 1, dateOf(day), Number(clock.slice(0, 2)), Number(clock.slice(3))),
  );
}

const sameYear = (day: Day, today: Day) => yearOf(day) === yearOf(today);

/** Yesterday, Today or Tomorrow. */
export const nearWord = (day: Day, today: Day) =>
  ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, day) + 1];

/** 12 Feb, with the year when it differs. */
export const dateLabel = (day: Day, today: Day, region: Region) =>
  format(region, sameYear(day, today) ? 'date' : 'dateYear', day);

/** Fri 18 Jan, with the year when it differs. */
export const fullDateLabel = (day: Day, today: Day, region: Region) =>
  format(region, sameYear(day, today) ? 'full' : 'fullYear', day);

export const dayHeading = (day: Day, today: Day, region: Region) =>
  nearWord(day, today) ?? fullDateLabel(day, today, region);

export const dayInSentence = (day: Day, today: Day, region: Region) =>
  nearWord(day, today)?.toLowerCase() ?? fullDateLabel(day, today, region);

export function clockLabel(clock: Clock, region: Region): string {
  const chosen = region.hour12 ? 'clock12' : 'clock24';
  return format(region, region.hour12 === undefined ? 'clock' : chosen, '2000-01-01', clock);
}

export const hourLabel = (clock: Clock, region: Region) => format(region, 'hour', '2000-01-01', clock);

export function relativeLabel(day: Day, today: Day, region: Region): string {
  const ahead = daysBetween(today, day);
  if (ahead < -13 || ahead > 6) return dateLabel(day, today, region);
  return nearWord(day, today) ?? (ahead < 0 ? `${-ahead} days ago` : weekdayLabel(day, region));
}

/** Jan, with the year when it differs. */
export const monthLabel = (day: Day, today: Day, region: Region) =>
  format(region, sameYear(day, today) ? 'month' : 'monthYear', day);

const weekdayLabel = (day: Day, region: Region) => format(region, 'weekday', day);

export const weekdayInitial = (day: Day, region: Region) => format(region, 'initial', day);

/** "Tomorrow · Tue 15 Jan". */
export const dayWithDate = (day: Day, today: Day, region: Region) =>
  [nearWord(day, today), fullDateLabel(day, today, region)].filter(Boolean).join(' · ');
