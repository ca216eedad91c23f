import { capitalised, plural } from '../../lib/text';
import type { Day, Unit } from '../dates/days';
import type { DatePhrase } from '../dates/phrases/findDatePhrase';
import { LAST_DATE, type Recurrence, type RepeatDays } from '../dates/repeatRule';
import { weekdayName } from '../dates/spelling';
import { type Region, clockLabel, dateLabel, fullDateLabel } from './labels';

export const UNIT_NOUNS: Record<Unit, string> = { d: 'day', b: 'weekday', w: 'week', m: 'month', y: 'year' };

const ORDINALS = ['first', 'second', 'third', 'fourth'];

const ordinalSuffix = (date: number) =>
  date > 3 && date < 21 ? 'th' : (['th', 'st', 'nd', 'rd'][date % 10] ?? 'th');

/** "Mon, Thu", "last day", "the 30th" or "second Tuesday". */
export function repeatDaysLabel(on: RepeatDays): string {
  if (on.kind === 'weekdays')
    return on.weekdays.map((weekday) => capitalised(weekdayName(weekday).slice(0, 3))).join(', ');
  if (on.kind === 'date')
    return on.date === LAST_DATE ? 'last day' : `the ${on.date}${ordinalSuffix(on.date)}`;
  return `${ORDINALS[on.nth - 1] ?? 'last'} ${capitalised(weekdayName(on.weekday))}`;
}

const withDays = (words: string, { on }: Recurrence) => (on ? `${words}, ${repeatDaysLabel(on)}` : words);

export const intervalLabel = (rec: Recurrence) =>
  withDays(`Every ${rec.count === 1 ? UNIT_NOUNS[rec.unit] : plural(rec.count, UNIT_NOUNS[rec.unit])}`, rec);

export const repeatLabel = (rec: Recurrence) =>
  rec.strict
    ? intervalLabel(rec)
    : withDays(`${plural(rec.count, UNIT_NOUNS[rec.unit])} after completion`, rec);

const ADVERBS: Record<Unit, string> = { d: 'daily', b: 'weekdays', w: 'weekly', m: 'monthly', y: 'yearly' };

/** "Set due Thu 31 Jan, 18:00 · monthly, last day". */
export function phraseLabel({ due, start, clock, rec }: DatePhrase, today: Day, region: Region): string {
  const repeat =
    rec &&
    (rec.strict && rec.count === 1
      ? withDays(ADVERBS[rec.unit], rec)
      : repeatLabel(rec).replace('Every', 'every'));
  return [
    `Set due ${fullDateLabel(due, today, region)}${clock ? `, ${clockLabel(clock, region)}` : ''}`,
    start && `starts ${dateLabel(start, today, region)}`,
    repeat,
    rec?.until && `until ${dateLabel(rec.until, today, region)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
