/** Words for a repeat. Longer forms come first. */
import { LAST_DATE, MAX_REPEAT_COUNT, type RepeatDays, onWeekdays } from '../repeatRule';
import { dateFrom } from './dayRules';
import { type Meaning, type PhraseContext, type PhraseRule, phraseRule } from './phraseRule';
import {
  DATE,
  MONTH,
  NTH,
  NUMBER,
  ORDINAL,
  UNIT,
  WEEKDAY,
  countOf,
  nthOf,
  spanOf,
  weekdayIn,
} from './vocabulary';

const EVERY = '(?:every|each)';
const HOW_MANY = `(?:(${NUMBER}|other|second|third|fourth|2nd|3rd|4th) )?`;
const BETWEEN_DAYS = '(?:,? and |,? & |, ?|/| )';
const WEEKDAY_LIST = `${WEEKDAY}s?(?:${BETWEEN_DAYS}${WEEKDAY}s?)*`;
const MONTHLY = `(?:${EVERY} ${HOW_MANY}months?|monthly)`;
const DAY_OF_MONTH = `(?:the )?(${NTH} ${WEEKDAY}|${ORDINAL}(?: day)?|first(?: day)?|last day|end)`;

const ADVERBS: Record<string, [count: number, unit: string]> = {
  daily: [1, 'day'],
  everyday: [1, 'day'],
  nightly: [1, 'day'],
  weekly: [1, 'week'],
  fortnightly: [2, 'week'],
  monthly: [1, 'month'],
  quarterly: [3, 'month'],
  yearly: [1, 'year'],
  annually: [1, 'year'],
};

function every(count: number, unit: string, on?: RepeatDays): Meaning | 'unclear' {
  const span = spanOf(count, unit);
  return span.count >= 1 && span.count <= MAX_REPEAT_COUNT
    ? { rec: { ...span, strict: true, on } }
    : 'unclear';
}

const onListedWeekdays = (list: string) =>
  onWeekdays((list.match(/\b(mon|tue|wed|thu|fri|sat|sun)/g) ?? []).map(weekdayIn));

function monthlyOn(count = '1', words = ''): Meaning | 'unclear' {
  const [first = '', second = 'day'] = words.split(' ');
  if (second !== 'day')
    return every(countOf(count), 'month', {
      kind: 'nthWeekday',
      nth: nthOf(first),
      weekday: weekdayIn(second),
    });
  const date = first === 'last' || first === 'end' ? LAST_DATE : countOf(first);
  return date >= 1 && date <= LAST_DATE ? every(countOf(count), 'month', { kind: 'date', date }) : 'unclear';
}

/** "stretch daily" is a repeat, where "the daily report" is not. */
const readsAsAdverb = ({ before, after }: PhraseContext) =>
  !/\b(the|a|an|my|our|your|his|her|their|this|that|to|from|is|guardian|entertainment) $/.test(before) &&
  new RegExp(
    String.raw`^[\s.,!?]*($|[\0\x01]|\d|(at|on|until|till|starting|from|after|in the|for \S+ ${UNIT}s?|${WEEKDAY})\b)`,
  ).test(after);

export const REPEAT_RULES: PhraseRule[] = [
  phraseRule(`${MONTHLY},? (?:on |at |by )?${DAY_OF_MONTH}(?: of the month)?`, ([count, day]) =>
    monthlyOn(count, day),
  ),
  phraseRule(`(?:on |at )?${DAY_OF_MONTH} (?:of |in )?${MONTHLY}`, ([day, count]) => monthlyOn(count, day)),
  phraseRule(`${EVERY} ${DAY_OF_MONTH} of (?:the|each|every) month`, ([day]) => monthlyOn('1', day)),
  // "Every second Tuesday" is fortnightly to some and monthly to others.
  phraseRule(`${EVERY} ((?:first|1st|last) ${WEEKDAY})|${EVERY} ${NTH} ${WEEKDAY}`, ([day]) =>
    day ? monthlyOn('1', day) : 'unclear',
  ),
  phraseRule(
    `(?:${EVERY} year|yearly|annually|${EVERY}),? (?:on )?(?:the )?(?:(${DATE})(?: of)? (${MONTH})|(${MONTH}) (${DATE}))`,
    ([date, month, monthFirst = '', dateSecond = ''], { today }) => {
      const day = dateFrom(today, month ?? monthFirst, date ?? dateSecond);
      return day ? { rec: { count: 1, unit: 'y', strict: true }, day } : 'unclear';
    },
  ),
  phraseRule(`${EVERY} mon(?:day)?(?: ?[-–] ?| to | through )fri(?:day)?|(?:on )?weekdays`, (_, context) =>
    readsAsAdverb(context) || !context.before.trim() ? every(1, 'weekday') : 'unclear',
  ),
  phraseRule(
    `(?:${EVERY} ${HOW_MANY}(week|fortnight)s?|(week|fortnight)ly),? (?:on )?(${WEEKDAY_LIST})`,
    ([count = '1', unit, adverb = '', list = '']) =>
      every(countOf(count), unit ?? adverb, onListedWeekdays(list)),
  ),
  phraseRule(
    `(?:${EVERY} (other )?|(?:on )?(alternate) )(${WEEKDAY_LIST})`,
    ([other, alternate, list = '']) => every(other || alternate ? 2 : 1, 'week', onListedWeekdays(list)),
  ),
  phraseRule(
    `${EVERY} ${HOW_MANY}(${UNIT})s?|once (?:a|per|every) (${UNIT})`,
    ([count = '1', unit, once = '']) => every(countOf(count), unit ?? once),
  ),
  phraseRule(`${EVERY} (${ORDINAL})`, ([day], context) =>
    readsAsAdverb(context) ? monthlyOn('1', day) : 'unclear',
  ),
  phraseRule(`${EVERY} (morning|afternoon|evening|night)`, ([part]) => ({
    rec: { count: 1, unit: 'd', strict: true },
    partOfDay: part as Meaning['partOfDay'],
  })),
  phraseRule(`(${Object.keys(ADVERBS).join('|')})`, ([word = ''], context) =>
    readsAsAdverb(context) ? every(...ADVERBS[word]!) : null,
  ),
  phraseRule(`(?:on )?(${WEEKDAY_LIST})`, ([list = ''], { before }) => {
    const days = list.match(/\b(mon|tue|wed|thu|fri|sat|sun)/g)?.length ?? 0;
    if (!/days\b/.test(list) && days < 2) return null;
    // Two days joined by "and" may be this week's only.
    const isDoubtful =
      /\b(the|for|of|hate|like|love) $/.test(before) ||
      (days === 2 && !/days\b/.test(list) && /day|and/.test(list));
    return isDoubtful ? 'unclear' : every(1, 'week', onListedWeekdays(list));
  }),
];

/** Follows a repeat, and has it counted from the day that the task is done. */
export const FROM_COMPLETION =
  /^,? (?:after|from) (?:(?:it['’]s |it is |last |being )?done|complet(?:ion|ed|ing)|finishing|(?:the )?last (?:time|one))\b/;
