/** Finds a date written in English words. This brings in a large parser, so it is loaded late. */
import { casual } from 'chrono-node/en';
import { setDue, setTag } from '../line/lineEdits';
import { parseLine } from '../line/taskLine';
import { tokensOf, withoutTokens } from '../line/tokens';
import { type Clock, type Day, dayOf, makeClock, nextDayAt, nextWeekday } from './days';

const LONGEST_LINE = 500;
// The parser is slow to start, and most lines can do without it.
const PROMISING =
  /\d|day|tom|ton|week|month|year|noon|night|hour|minute|morning|evening|\b(mon|tue|wed|thu|fri|sat|sun)/i;
// Addresses, code, "today's" and "every monday".
const NOT_A_DUE_DATE = /\S+:\/\/\S+|`[^`]*`|\w+['’]s\b|\b(every|each) \w+/gi;
// The parser also takes these for dates, but in a task they are mostly just words.
const DOUBTFUL =
  /^(now|may|march|sat|sun|wed|(the |this )?(second|day|week|month|year|morning|afternoon|evening|night)|for .*)$|\d\/\d/i;

export interface DatePhrase {
  day: Day;
  clock: Clock | null;
  /** The line with the phrase swapped for tags. */
  line: string;
}

export function findDatePhrase(raw: string, now: Date): DatePhrase | null {
  if (raw.length > LONGEST_LINE || /[\r\n]/.test(raw)) return null;
  const task = parseLine(raw);
  if (task.completed) return null;

  const mask = (text: string) => '#'.repeat(text.length);
  let words = task.text.padStart(raw.length).replace(NOT_A_DUE_DATE, mask);
  for (const { start, end } of tokensOf(raw)) {
    words = words.slice(0, start) + mask(words.slice(start, end)) + words.slice(end);
  }
  if (!PROMISING.test(words)) return null;
  const found = casual.parse(words, now, { forwardDate: true }).findLast(({ text }) => !DOUBTFUL.test(text));
  if (!found) return null;

  const { start, index, text } = found;
  const date = start.date();
  // "At 3" means the afternoon, where "03:00" does not.
  const afternoon =
    !start.isCertain('meridiem') && date.getHours() >= 1 && date.getHours() <= 6 && !/\b0\d:/.test(text);
  const clock = start.isCertain('hour')
    ? makeClock(date.getHours() + (afternoon ? 12 : 0), date.getMinutes())
    : null;
  const namesDay = start.isCertain('day') || start.isCertain('weekday');
  let day = clock && !namesDay ? nextDayAt(clock, now) : dayOf(date);
  // As with due:fri, a weekday never means today.
  if (day === dayOf(now) && start.isCertain('weekday') && !start.isCertain('day')) {
    day = nextWeekday(day, now.getDay());
  }
  const leadIn = /\b(on|by|due) $/i.exec(raw.slice(0, index))?.[0].length ?? 0;
  const dated = setDue(withoutTokens(raw, [{ start: index - leadIn, end: index + text.length }]), day);
  return { day, clock, line: clock ? setTag(dated, 'rem', clock) : dated };
}
