/** The days on which a repeat falls. */
import { type Day, type Unit, daysBetween, shiftDay, startOfWeek, weekdayOf, withDate, yearOf } from './days';
import { LAST_DATE, LAST_WEEK, type Recurrence, type RepeatDays, placeInWeek } from './repeatRule';

const LONGEST_UNIT_DAYS: Record<Unit, number> = { d: 1, b: 3, w: 7, m: 31, y: 366 };

/** The day that `on` picks in the month of `day`. */
export function dayInMonth(on: Exclude<RepeatDays, { kind: 'weekdays' }>, day: Day): Day {
  if (on.kind === 'date') return withDate(day, on.date);
  return startOfWeek(withDate(day, on.nth === LAST_WEEK ? LAST_DATE : on.nth * 7), on.weekday);
}

export const fallsOn = (day: Day, on: RepeatDays) =>
  on.kind === 'weekdays' ? on.weekdays.includes(weekdayOf(day)) : dayInMonth(on, day) === day;

/** The first day, from `day` on, that the repeat could fall on. */
export function firstFittingDay({ unit, on }: Recurrence, day: Day): Day {
  if (unit === 'b') return shiftDay(shiftDay(day, -1), 1, 'b');
  while (on && !fallsOn(day, on)) day = shiftDay(day, 1);
  return day;
}

/** `day`, a whole number of the repeat's periods later. */
function afterPeriods({ count, unit, on }: Recurrence, day: Day, periods: number): Day {
  const shifted = shiftDay(day, count * periods, unit);
  return on && on.kind !== 'weekdays' ? dayInMonth(on, shifted) : shifted;
}

export function nextInSeries(rec: Recurrence, day: Day): Day {
  if (rec.on?.kind !== 'weekdays') return afterPeriods(rec, day, 1);
  const places = rec.on.weekdays.map(placeInWeek);
  const place = placeInWeek(weekdayOf(day));
  const next = places.find((each) => each > place) ?? rec.count * 7 + Math.min(...places);
  return shiftDay(day, next - place);
}

/** The first day of the series that comes after both `anchor` and `limit`. It leaps, so a far limit is cheap. */
export function firstInSeriesAfter(rec: Recurrence, anchor: Day, limit: Day): Day {
  let day = nextInSeries(rec, anchor);
  for (let left; (left = daysBetween(day, limit)) >= 0;) {
    const periods = Math.floor(left / (rec.count * LONGEST_UNIT_DAYS[rec.unit]));
    day = periods ? afterPeriods(rec, day, periods) : nextInSeries(rec, day);
  }
  return day;
}

/** False past `until:`, and past the year 9999, which no tool would read. */
export const isWithinSeries = ({ until }: Recurrence, day: Day) =>
  yearOf(day) <= 9999 && (!until || day <= until);
