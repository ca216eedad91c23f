/** Finds a date, a time and a repeat written in English words. What it offers is wholly right, or it offers nothing. */
import { appendWord, setTag } from '../../line/lineEdits';
import { DATE_WIDTH, type TaskLine, isCompleted, parseLine, tagOf } from '../../line/taskLine';
import { type TextRange, tokensOf, withoutTokens } from '../../line/tokens';
import { type Clock, type Day, dayOf, nextDayAt } from '../days';
import { type Recurrence, repeatTags } from '../repeatRule';
import { firstFittingDay } from '../series';
import { readTypedDay } from '../spelling';
import { DAY_RULES } from './dayRules';
import type { Meaning } from './phraseRule';
import { FROM_COMPLETION, REPEAT_RULES } from './repeatRules';
import { OTHER_TIME_RULES, SURE_TIME_RULES, settledClock } from './timeRules';
import { COUNT, MONTH, NTH, UNIT } from './vocabulary';

const LONGEST_LINE = 500;

// In the text that rules see, these stand for words that a rule has taken, and for what is no plain word at all.
const TAKEN = '\0';
const OPAQUE = '\x01';

export interface DatePhrase {
  /** The words that it takes. */
  ranges: TextRange[];
  due: Day;
  start?: Day;
  clock?: Clock;
  rec?: Recurrence;
  /** The line with those words swapped for tags. */
  line: string;
}

interface Finding extends TextRange {
  meaning: Meaning;
  /** The word that led in to a day. */
  role?: 'until' | 'starting';
}

const blank = (text: string, { start, end }: TextRange, mark: string) =>
  text.slice(0, start) + mark.repeat(end - start) + text.slice(end);

/** The line's plain words in lower case, each where it stands in the line. */
function plainWords(raw: string, task: TaskLine, today: Day): string {
  // A creation date that is still to come was meant as the due date.
  const from =
    raw.length - task.text.length - (task.creationDate && task.creationDate > today ? DATE_WIDTH : 0);
  let text = raw
    .slice(Math.max(0, from))
    .replace(/[A-Z]/g, (letter) => letter.toLowerCase())
    .replace(/\s/g, ' ')
    .padStart(raw.length);
  const hide = (range: TextRange) => (text = blank(text, range, OPAQUE));
  tokensOf(raw, hide).forEach(hide);
  return text.replace(/\S+:\/\/\S+|"[^"]*"|“[^”]*”/g, (quoted) => OPAQUE.repeat(quoted.length));
}

const LEAD_IN =
  /(?<![^\s(])(?:(until|till|til|through|ending(?: on)?)|(starting(?: on| from)?|beginning(?: on)?|from)|due (?:on|by)|on|by|due) $/;

function findAll(words: string, now: Date): { findings: Finding[]; rest: string } | null {
  const findings: Finding[] = [];
  let rest = words;
  for (const { pattern, read } of [...SURE_TIME_RULES, ...REPEAT_RULES, ...DAY_RULES, ...OTHER_TIME_RULES]) {
    for (const match of rest.matchAll(pattern)) {
      const range = { start: match.index, end: match.index + match[0].length };
      const [before, after] = [rest.slice(0, range.start), rest.slice(range.end)];
      const meaning = read(match.slice(1), { now, today: dayOf(now), before, after });
      if (meaning === 'unclear') return null;
      if (!meaning) continue;

      const finding: Finding = { ...range, meaning };
      const [leadIn = '', until, starting] = (meaning.day && !meaning.rec && LEAD_IN.exec(before)) || [];
      // In "turn the heating on tomorrow", that word belongs to the task.
      if (
        leadIn !== 'on ' ||
        !/^(to|tm|this (m|a|e|week)|next (week|month|year)|in |at |end)/.test(match[0]) ||
        /^this mon/.test(match[0])
      )
        finding.start -= leadIn.length;
      finding.role = until ? 'until' : starting ? 'starting' : undefined;
      const fromCompletion = meaning.rec && FROM_COMPLETION.exec(after)?.[0];
      if (meaning.rec && fromCompletion)
        [meaning.rec.strict, finding.end] = [false, finding.end + fromCompletion.length];
      findings.push(finding);
      rest = blank(rest, finding, TAKEN);
    }
  }
  return { findings: findings.sort((one, other) => one.start - other.start), rest };
}

/** Words that would change the meaning of what was found, had a rule understood them. */
const LEFT_OVER = new RegExp(
  [
    String.raw`\b(every|each) (\S+ )?(other|few|couple|hours?|minutes?|mins?|weekends?|${UNIT}s?|${MONTH}|spring|summer|autumn|fall|winter)\b`,
    String.raw`\b(twice|thrice|times|\dx) (a|per|\0)|\b(bi-?(weekly|monthly)|hourly|weekends)\b|\b(fifth|5th|(due|t|rem|rec|until):) \0`,
    String.raw`\b(last|past|since|before|after|not|of|or|except|excluding|but|every|each|next|other|between|early|late|mid|about|was|until|till|${NTH}) \0`,
    String.raw`\0,? (or|ago|last|except|excluding|but not|unless|after next|before last|next|(in|of) ${MONTH}|${MONTH}|of the|[pmce][sd]?t|gmt|utc|bst|ces?t|ist)\b`,
    String.raw`\0,? ((and|to|-|–) )?((on )?the )?\d+(st|nd|rd|th)?[\s.]*($|\0)|\0 (and|to|-|–) \0|(st|nd|rd|th) and \0|\d\d?/\d\d?\S* \0|\0 \d\d?/\d`,
  ].join('|'),
);
const LEFT_OVER_IN_REPEAT = new RegExp(
  String.raw`\b(for (the next )?${COUNT} ${UNIT}s?|until|till|starting|times|except|in ${MONTH})\b|\0,? (on the|on ${NTH}|after|from)\b`,
);

/** Null if the findings contradict each other. */
function combine(findings: readonly Finding[]): (Meaning & { until?: Day }) | null {
  const whole: Meaning & { until?: Day } = {};
  const repeats = findings.some(({ meaning }) => meaning.rec);
  for (const { meaning, role } of findings) {
    // "Notes from monday" is about the past, and "away until friday" has no due date.
    if (role && !repeats) return null;
    const part = role === 'until' ? { until: meaning.day } : meaning;
    if (Object.keys(part).some((key) => key in whole)) return null;
    Object.assign(whole, part);
  }
  return whole;
}

/** A day of the week or month that the due date shows by itself needs no `on:`. */
function withoutNeedlessDays(rec: Recurrence): Recurrence {
  const { on, strict } = rec;
  const isNeedless =
    strict &&
    ((on?.kind === 'weekdays' && on.weekdays.length === 1) || (on?.kind === 'date' && on.date <= 28));
  return isNeedless ? { ...rec, on: undefined } : rec;
}

export function findDatePhrase(raw: string, now: Date): DatePhrase | null {
  if (raw.length > LONGEST_LINE || /[\r\n\0\x01]/.test(raw)) return null;
  const today = dayOf(now);
  const task = parseLine(raw);
  const words = plainWords(raw, task, today);
  const found = task.completed ? null : findAll(words, now);
  const meaning = found && combine(found.findings);
  if (!meaning || !(meaning.day ?? meaning.clock ?? meaning.rec)) return null;
  if (LEFT_OVER.test(found.rest) || (meaning.rec && LEFT_OVER_IN_REPEAT.test(found.rest))) return null;

  // Tags that are there already stay as they are.
  const { rec, start, until, isWeekdayOnly } = meaning;
  const clock = settledClock(meaning, words);
  const dueTag = tagOf(task, 'due');
  const clashes = [
    dueTag && meaning.day,
    clock && (tagOf(task, 'rem') ?? task.reminder),
    rec && tagOf(task, 'rec'),
    start && (rec ?? tagOf(task, 't')),
  ];
  let due = dueTag
    ? (task.due ?? readTypedDay(dueTag, today))
    : (meaning.day ?? (clock && clock !== 'unclear' ? nextDayAt(clock, now) : today));
  if (
    clock === 'unclear' ||
    !due ||
    clashes.some(Boolean) ||
    (rec?.on && tagOf(task, 'on')) ||
    (until && tagOf(task, 'until'))
  )
    return null;
  if (rec && firstFittingDay(rec, due) !== due) {
    if (dueTag) return null;
    due = firstFittingDay(rec, due);
  }
  const isStartOfRepeat = found.findings.some(({ role }) => role === 'starting');
  if (
    (until && until < due) ||
    (task.start && task.start > due) ||
    (rec && isWeekdayOnly && rec.unit !== 'w' && !isStartOfRepeat)
  )
    return null;

  // "Morning" says something that no tag would keep, unless it settled the hour.
  const ranges = found.findings
    .filter((finding) => clock || Object.keys(finding.meaning).join() !== 'partOfDay')
    .map(({ start: from, end }) => ({ start: from, end }));
  let line = withoutTokens(raw, ranges);
  if (isCompleted(line)) return null;
  if (start) line = setTag(line, 't', start);
  if (due !== task.due) line = setTag(line, 'due', due);
  if (clock) line = setTag(line, 'rem', clock);
  const repeat = rec && withoutNeedlessDays({ ...rec, until });
  if (repeat)
    line = setTag(appendWord(line, repeatTags(repeat)), 'until', until ?? tagOf(task, 'until') ?? null);
  return parseLine(line).due === due ? { ranges, due, start, clock, rec: repeat, line } : null;
}
