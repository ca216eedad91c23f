import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** A calendar day as YYYY-MM-DD. Days compare as strings. */
export type Day = string;
/** A wall-clock time as HH:MM. */
export type Clock = string;
/** Days, weekdays (business days), weeks, months, years. */
export type Unit = 'd' | 'b' | 'w' | 'm' | 'y';

const pad = (value: number, width = 2) => String(value).padStart(width, '0');

export const makeDay = (year: number, month: number, date: number): Day =>
  `${pad(year, 4)}-${pad(month)}-${pad(date)}`;

export const makeClock = (hour: number, minute: number): Clock => `${pad(hour)}:${pad(minute)}`;

export const dayOf = (date: Date): Day => makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());

export const clockOf = (date: Date): Clock => makeClock(date.getHours(), date.getMinutes());

/** That day and time in the device's zone. Noon is the default because no clock change skips it. */
export function instantOf(day: Day, clock: Clock = '12:00'): Date {
  const date = new Date(2000, 0, 1, 12);
  date.setFullYear(yearOf(day), monthOf(day) - 1, dateOf(day));
  date.setHours(Number(clock.slice(0, 2)), Number(clock.slice(3)));
  return date;
}

const STEPS: Record<Unit, (date: Date, count: number) => Date> = {
  d: (date, count) => addDays(date, count),
  b: (date, count) => addBusinessDays(date, count),
  w: (date, count) => addDays(date, count * 7),
  m: (date, count) => addMonths(date, count),
  y: (date, count) => addMonths(date, count * 12),
};

export const shiftDay = (day: Day, count: number, unit: Unit = 'd'): Day =>
  dayOf(STEPS[unit](instantOf(day), count));

export const daysBetween = (from: Day, to: Day) => differenceInCalendarDays(instantOf(to), instantOf(from));

/** Sunday is 0. */
export const weekdayOf = (day: Day) => instantOf(day).getDay();

/** The first such weekday after `day`. */
export const nextWeekday = (day: Day, weekday: number): Day =>
  shiftDay(day, ((weekday - weekdayOf(day) + 6) % 7) + 1);

/** The day on which the clock next shows that time. */
export const nextDayAt = (clock: Clock, now: Date): Day => shiftDay(dayOf(now), clock > clockOf(now) ? 0 : 1);

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** 0 for a month that does not exist. */
export function monthLength(year: number, month: number): number {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return month === 2 && isLeapYear ? 29 : (MONTH_LENGTHS[month - 1] ?? 0);
}

export const yearOf = (day: Day) => Number(day.slice(0, -6));
export const monthOf = (day: Day) => Number(day.slice(-5, -3));
export const dateOf = (day: Day) => Number(day.slice(-2));

/** That date in the month of `day`, or the month's last day if it is shorter. */
export const withDate = (day: Day, date: number): Day =>
  makeDay(yearOf(day), monthOf(day), Math.min(date, monthLength(yearOf(day), monthOf(day))));

/** The last day, up to `day`, that falls on `firstWeekday`. */
export const startOfWeek = (day: Day, firstWeekday: number): Day =>
  shiftDay(day, -((weekdayOf(day) - firstWeekday + 7) % 7));

export const MONDAY = 1;
export const SATURDAY = 6;
