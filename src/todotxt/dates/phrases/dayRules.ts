/** Words for one day, or a range of days. Longer forms come first. */
import {
  type Day,
  MONDAY,
  SATURDAY,
  dateOf,
  daysBetween,
  makeDay,
  nextWeekday,
  shiftDay,
  startOfWeek,
  weekdayOf,
  withDate,
  yearOf,
} from '../days';
import { LAST_DATE, placeInWeek } from '../repeatRule';
import { dayInMonth } from '../series';
import { readDay, readTypedDay, realDay } from '../spelling';
import { type Meaning, type PhraseContext, type PhraseRule, phraseRule } from './phraseRule';
import {
  COUNT,
  DATE,
  MONTH,
  NTH,
  ORDINAL,
  UNIT,
  WEEKDAY,
  countOf,
  monthIn,
  nthOf,
  spanOf,
  weekdayIn,
} from './vocabulary';

const MOST_YEARS_AHEAD = 100;
const FRIDAY = 5;

const YEAR = String.raw`(?:,? ((?:19|2\d)\d\d))?`;
const TO = '(?: ?[-–] ?| to | until | till | through )';
const ON_WEEKDAY = `(?:(${WEEKDAY}),? )?`;

/** The next such date from `from` on, unless the year is given. */
export function dateFrom(from: Day, month: string, date: string, year?: string): Day | undefined {
  // Eight years reach the next 29 February.
  const years = year ? [Number(year)] : Array.from({ length: 9 }, (_, ahead) => yearOf(from) + ahead);
  return years
    .flatMap((each) => realDay(each, monthIn(month), parseInt(date, 10)))
    .find((day) => day >= from);
}

const nextDateOfMonth = (from: Day, date: number) =>
  [0, 1, 2]
    .map((ahead) => withDate(shiftDay(from, ahead, 'm'), date))
    .find((day) => dateOf(day) === date && day >= from);

/** A weekday beside a date has to agree with it. */
const onDay = (day: Day | undefined, weekday?: string): Meaning | 'unclear' =>
  day && (!weekday || weekdayOf(day) === weekdayIn(weekday)) ? { day } : 'unclear';

const rangeOf = (start: Day | undefined, end: (start: Day) => Day | undefined): Meaning | 'unclear' => {
  const day = start && end(start);
  return start && day && daysBetween(start, day) < 300 ? { start, day } : 'unclear';
};

function later(from: Day, count: string, unit: string): Meaning | 'unclear' {
  const span = spanOf(countOf(count), unit);
  const day = shiftDay(from, span.count, span.unit);
  return yearOf(day) - yearOf(from) <= MOST_YEARS_AHEAD ? { day } : 'unclear';
}

const inWeekOf = (day: Day, weekday: number) => shiftDay(startOfWeek(day, MONDAY), placeInWeek(weekday));

const dayNamed = (word: string, today: Day) =>
  readTypedDay(word, today) ?? nextWeekday(today, weekdayIn(word));

/** "sat", "sun", "wed" and "mon" are also ordinary words, so they count only where no noun could stand. */
function readsAsWeekday(word: string, { before, after }: PhraseContext): boolean {
  if (
    /\b(the|a|an|my|our|your|his|her|their|black|good|cyber|palm|easter|ash|shrove|casual|happy) $/.test(
      before,
    )
  )
    return false;
  if (!/^(sat|sun|wed|weds|mon)$/.test(word))
    return !/^ (times|telegraph|school|roast|papers?|morning pages|night football)\b/.test(after);
  if (
    /\b(some|of|in|to|get|be|was|has|had|have|he|she|we|they|i|who|cat|dog|more|no|full|morning|midday|newly|for) $/.test(
      before,
    )
  )
    return false;
  return (
    /\b(on|by|due|until|till|starting|from) $/.test(before) ||
    /^[\s.,!?]*($|\0|at |\d|(morning|afternoon|evening|night|re|about)\b)/.test(after)
  );
}

/** "chapter 12 may" and "2 march tickets" have a number beside a word that is also a month. */
const readsAsDate = (month: string, whole: string, { before, after }: PhraseContext) =>
  !/\b(chapter|page|room|no|number|part|step|level|version|platform|gate|route|bus|size) $/.test(before) &&
  (!/^(may|march|mar)$/.test(month) ||
    /\d(st|nd|rd|th)|\d{4}/.test(whole) ||
    /(^|\b(on|by|due|until|till|from|starting|for) )$/.test(before) ||
    /^[\s.,!?]*($|\0|at |\d)/.test(after));

export const DAY_RULES: PhraseRule[] = [
  phraseRule(
    `(?:from )?(${MONTH}) (${DATE})${TO}(?:(${MONTH}) )?(${DATE})${YEAR}`,
    ([month = '', from = '', endMonth, to = '', year], { today }) =>
      rangeOf(dateFrom(today, month, from, year), (start) => dateFrom(start, endMonth ?? month, to)),
  ),
  phraseRule(
    `(?:from )?(${DATE})(?: (${MONTH}))?${TO}(${DATE}) (${MONTH})${YEAR}`,
    ([from = '', month, to = '', endMonth = '', year], { today }) =>
      rangeOf(dateFrom(today, month ?? endMonth, from, year), (start) => dateFrom(start, endMonth, to)),
  ),
  phraseRule(`(?:from )?(${WEEKDAY})${TO}(${WEEKDAY})`, ([from = '', to = ''], { today, before }) =>
    /\b(move|moved|shift|change|swap|reschedule|postpone)\b/.test(before)
      ? 'unclear'
      : rangeOf(dayNamed(from, today), (start) => nextWeekday(start, weekdayIn(to))),
  ),
  phraseRule(
    `(?:the )?(${NTH}) (${WEEKDAY}) (?:of|in) (${MONTH}|next month|this month)`,
    ([nth = '', weekday = '', month = ''], { today }) => {
      const on = { kind: 'nthWeekday', nth: nthOf(nth), weekday: weekdayIn(weekday) } as const;
      const within = month.endsWith(' month')
        ? shiftDay(today, Number(month.startsWith('next')), 'm')
        : dateFrom(withDate(today, 1), month, '1');
      return within && dayInMonth(on, within) >= today ? { day: dayInMonth(on, within) } : 'unclear';
    },
  ),
  phraseRule(
    String.raw`${ON_WEEKDAY}(?:the )?((${DATE})(?: of)? (${MONTH})${YEAR})(?! ${DATE}(?![\w:.]| ?[ap]m))`,
    ([weekday, whole = '', date = '', month = '', year], context) =>
      readsAsDate(month, whole, context)
        ? onDay(dateFrom(context.today, month, date, year), weekday)
        : 'unclear',
  ),
  phraseRule(
    String.raw`${ON_WEEKDAY}((${MONTH})\.? (?:the )?(${DATE})${YEAR})`,
    ([weekday, whole = '', month = '', date = '', year], context) =>
      readsAsDate(month, whole, { ...context, before: context.before.replace(/\d+ $/, '') })
        ? onDay(dateFrom(context.today, month, date, year), weekday)
        : 'unclear',
  ),
  phraseRule(
    String.raw`${ON_WEEKDAY}(\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.]\d{4})`,
    ([weekday, text], { today }) => {
      const day = readDay(text);
      return onDay(day && day >= today ? day : undefined, weekday);
    },
  ),
  phraseRule(
    `(?:the )?(${ORDINAL}|first|last day) of (next|this|the) month`,
    ([date = '', which], { today }) => {
      const number = date === 'last day' ? LAST_DATE : countOf(date);
      const day = withDate(shiftDay(today, Number(which === 'next'), 'm'), number);
      return onDay(day >= today ? day : which === 'the' ? nextDateOfMonth(today, number) : undefined);
    },
  ),
  phraseRule(
    `(?:(${WEEKDAY}),? (?:the )?|the |(?<=\\b(?:on|by) ))(${ORDINAL}|(?<=the )first)`,
    ([weekday, date = ''], { today, before, after }) => {
      // "the 3rd floor" and "Henry the 8th" are no dates.
      const endsThere = /^[\s.,!?]*($|\0|(at|to|for|with|and|about)\b|\d)/.test(after);
      const isLedIn = /(^|\b(on|by|due|until|till|from|starting) )$/.test(before);
      return weekday || (endsThere && isLedIn) ? onDay(nextDateOfMonth(today, countOf(date)), weekday) : null;
    },
  ),
  phraseRule(
    `(?:in )?(${COUNT}) (${UNIT})s? (?:from|after|on) (now|today|tomorrow|${WEEKDAY})`,
    ([count = '', unit = '', from = ''], { today }) =>
      later(from === 'now' ? today : dayNamed(from, today), count, unit),
  ),
  phraseRule(`a week (today|tomorrow)|(tomorrow|${WEEKDAY}) week`, ([first, second = ''], { today }) =>
    later(dayNamed(first ?? second, today), '1', 'week'),
  ),
  phraseRule(
    `(?:in|within) (${COUNT}) (${UNIT})s?(?:['’]s?)?(?: time)?`,
    ([count = '', unit = ''], { today }) => later(today, count, unit),
  ),
  phraseRule(String.raw`in (\d{1,3})([dw])`, ([count = '', unit = ''], { today, before }) =>
    count + unit === '3d' && /\b(print|model|draw|render|watch|see|film|movie)/.test(before)
      ? null
      : later(today, count, unit),
  ),
  // Without a word that leads in, "1/16" is a fraction. With one, it has to be a date in only one order.
  phraseRule(String.raw`(?<=\b(?:on|by|due) )(\d\d?)/(\d\d?)`, (numbers, { today }) => {
    const [month = 0, date = 0] = numbers.map(Number).sort((one, other) => one - other);
    const days = [0, 1].flatMap((ahead) => realDay(yearOf(today) + ahead, month, date));
    return onDay(date > 12 || date === month ? days.find((day) => day >= today) : undefined);
  }),
  phraseRule('(?:the )?day after (?:tomorrow|tmrw?)', (_, { today }) => ({ day: shiftDay(today, 2) })),
  phraseRule(
    `(${WEEKDAY}) (?:of )?(next|this) week|(next|this) week,? (?:on )?(${WEEKDAY})`,
    ([first, which, whichFirst, second = ''], { today }) => {
      const day = inWeekOf(
        shiftDay(today, (which ?? whichFirst) === 'next' ? 7 : 0),
        weekdayIn(first ?? second),
      );
      return onDay(day >= today ? day : undefined);
    },
  ),
  phraseRule(
    `(?:at )?(?:the )?end of (?:the |this |(next) )?(day|week|month|year|${MONTH})|eo([dwmy])`,
    ([next, word = '', letter], { today }) => {
      const ahead = Number(!!next);
      const ends: Record<string, Day | undefined> = {
        d: shiftDay(today, ahead),
        w: inWeekOf(shiftDay(today, ahead, 'w'), FRIDAY),
        m: withDate(shiftDay(today, ahead, 'm'), LAST_DATE),
        y: makeDay(yearOf(today) + ahead, 12, 31),
      };
      const first = /^(day|week|month|year|)$/.test(word)
        ? undefined
        : dateFrom(withDate(today, 1), word, '1');
      const day = first ? withDate(first, LAST_DATE) : ends[letter ?? word.charAt(0)];
      return onDay(day && day >= today ? day : undefined);
    },
  ),
  phraseRule('(?:at )?(?:the )?(?:start|beginning) of next (week|month)', ([unit], { today }) => ({
    day: unit === 'week' ? nextWeekday(today, MONDAY) : withDate(shiftDay(today, 1, 'm'), 1),
  })),
  phraseRule('(?:this|(?:at|on|over) the) weekend', (_, { today }) => ({
    day: weekdayOf(today) % SATURDAY ? nextWeekday(today, SATURDAY) : today,
  })),
  phraseRule('next (week|month|year)', ([unit = ''], { today }) =>
    unit === 'week' ? { day: nextWeekday(today, MONDAY) } : later(today, '1', unit),
  ),
  phraseRule(`(this coming|this|next|coming) (${WEEKDAY})`, ([which, word = ''], { today }) => {
    if (which === 'next') return { day: inWeekOf(shiftDay(today, 7), weekdayIn(word)) };
    return { day: nextWeekday(shiftDay(today, which === 'this' ? -1 : 0), weekdayIn(word)) };
  }),
  phraseRule('today', (_, { today, before }) =>
    /\b(usa|psychology) $/.test(before) ? null : { day: today },
  ),
  phraseRule('tomorrow|tomorow|tommorr?ow|tomoz|tmrw?|tmw', (_, { today }) => ({ day: shiftDay(today, 1) })),
  phraseRule('tonight|tonite|this (morning|afternoon|evening)', ([part], { today }) => ({
    day: today,
    partOfDay: (part ?? 'night') as Meaning['partOfDay'],
  })),
  phraseRule(`(${WEEKDAY})`, ([word = ''], context) =>
    readsAsWeekday(word, context)
      ? { day: nextWeekday(context.today, weekdayIn(word)), isWeekdayOnly: true }
      : null,
  ),
];
