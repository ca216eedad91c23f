/** The English words that dates are made of, as parts of regular expressions, and what each means. */
import type { Unit } from '../days';
import { LAST_WEEK } from '../repeatRule';
import { monthNamed, weekdayNamed } from '../spelling';

export const WEEKDAY =
  '(?:mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun|(?:mon|tues|wednes|thurs|fri|satur|sun)day)';
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen'.split(' ');
const NTH_WORDS = ['first', 'second', 'third', 'fourth'];

export const NUMBER = String.raw`(?:\d{1,4}|${NUMBER_WORDS.join('|')})`;
export const COUNT = `(?:${NUMBER}|a couple of|an?)`;
export const NTH = `(?:${NTH_WORDS.join('|')}|1st|2nd|3rd|4th|last)`;
export const ORDINAL = String.raw`\d\d?(?:st|nd|rd|th)`;
export const DATE = String.raw`\d\d?(?:st|nd|rd|th)?`;
export const UNIT = '(?:(?:business|working|work) ?day|weekday|day|week|wk|fortnight|month|quarter|year|yr)';

export function countOf(word: string): number {
  if (/^(a couple of|other|alternate)$/.test(word)) return 2;
  return /^an?$/.test(word)
    ? 1
    : parseInt(word, 10) || NUMBER_WORDS.indexOf(word) + 1 || NTH_WORDS.indexOf(word) + 1;
}

export const nthOf = (word: string) => (word === 'last' ? LAST_WEEK : countOf(word));

export const weekdayIn = (word: string) => weekdayNamed(word.slice(0, 3));

export const monthIn = (word: string) => monthNamed(word.slice(0, 3));

/** "2" and "fortnight" are four weeks. */
export function spanOf(count: number, word: string): { count: number; unit: Unit } {
  if (word.startsWith('fortnight')) return { count: count * 2, unit: 'w' };
  if (word.startsWith('quarter')) return { count: count * 3, unit: 'm' };
  return { count, unit: /.days?$/.test(word) ? 'b' : (word[0] as Unit) };
}
