/** Mends todo.txt syntax that a phone's keyboard has mangled. */
import { readRecurrence, readTypedRecurrence } from '../dates/repeatRule';
import { readClock, readDay, readTypedDay } from '../dates/spelling';

type Repair = [pattern: RegExp, mend: (...groups: string[]) => string | null];

// Any day will do: this only asks whether the value is shorthand for one.
const isDayValue = (value: string) => !!(readDay(value) ?? readTypedDay(value, '2000-01-01'));

function isValueFor(key: string, value: string): boolean {
  if (/^rem$/i.test(key)) return !!readClock(value);
  return /^rec$/i.test(key) ? !!(readRecurrence(value) ?? readTypedRecurrence(value)) : isDayValue(value);
}

const REPAIRS: Repair[] = [
  [/^([©®])\uFE0F?\s/g, (sign) => (sign === '©' ? '(C) ' : '(R) ')],
  [/^[(（]([a-z])[)）]\s/gi, (letter) => `(${letter.toUpperCase()}) `],
  [/(?<!\S)([＋＠])(\S+)/g, (sign, name) => (sign === '＋' ? '+' : '@') + name],
  [
    /(?<!\S)(due|t|rec|rem)[:：] ?(\d[\d:.]* ?[ap]m\b|[\w+][\w:./,-]*(?<![.,]))/gi,
    (key, value) => (isValueFor(key, value) ? `${key}:${value.replace(' ', '')}` : null),
  ],
  [/\u3000((?:[+@]|(?:due|t|rec|rem):)\S+)/gi, (token) => ` ${token}`],
];

/** What the line held before this edit, in `original`, is left as it is. */
export function repairTyping(line: string, original: string): string {
  return REPAIRS.reduce((text, [pattern, mend]) => {
    const alreadyThere = new Set<string>(original.match(pattern));
    return text.replace(pattern, (whole, ...groups: string[]) =>
      alreadyThere.has(whole) ? whole : (mend(...groups) ?? whole),
    );
  }, line);
}
