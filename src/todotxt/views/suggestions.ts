import { groupBy } from '../../lib/collections';
import { nameKey } from '../line/names';
import type { TaskLine } from '../line/taskLine';
import { wordEnd, wordStart } from '../line/tokens';
import { fold } from './fold';
import { namesIn } from './nameGroups';

const MOST_SHOWN = 8;
const LONGEST_NAME = 100;

/** When each name was last typed here, by its key. */
export type NameRecency = Readonly<Record<string, number>>;

/** The names that these tasks carry, most used first, then most recently used. */
export function rankedNames(sources: readonly (readonly TaskLine[])[], recency: NameRecency): string[] {
  const byKey = groupBy(
    sources.flatMap(namesIn).filter(({ name }) => name.length <= LONGEST_NAME),
    ({ name }) => nameKey(name),
  );
  return [...byKey]
    .map(([key, groups]) => ({
      name: groups.sort((one, other) => other.tasks.length - one.tasks.length)[0]!.name,
      uses: groups.reduce((sum, { tasks }) => sum + tasks.length, 0),
      lastUsed: recency[key] ?? 0,
    }))
    .sort((one, other) => other.uses - one.uses || other.lastUsed - one.lastUsed)
    .map(({ name }) => name);
}

const DAY_CHOICES = ['today', 'tomorrow', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun', '1w', '2w', '1m'];
const TAG_CHOICES = [
  ...DAY_CHOICES.flatMap((day) => [`due:${day}`, `t:${day}`]),
  ...['1d', '1b', '1w', '2w', '1m', '1y', '+1w', '+1m', '+1d', '+1y'].map((step) => `rec:${step}`),
];

/** Whole words that could finish the one at the caret. */
export function suggest(text: string, caret: number, names: readonly string[]): string[] {
  const typed = fold(wordBeforeCaret({ text, caret }));
  if (/^(due|t|rec):/.test(typed))
    return TAG_CHOICES.filter((tag) => tag.startsWith(typed)).slice(0, MOST_SHOWN);
  if (!/^[+@]/.test(typed)) return [];
  const found: string[] = [];
  for (const name of names) {
    if (fold(name).startsWith(typed) && found.push(name) === MOST_SHOWN) break;
  }
  return found;
}

export interface Typed {
  text: string;
  caret: number;
}

export const wordBeforeCaret = ({ text, caret }: Typed) => text.slice(wordStart(text, caret), caret);

/** Letters after the caret stay as a word of their own, unless they belong to a tag or to a name on offer. */
export function finishWord({ text, caret }: Typed, word: string, offered: string[]): Typed {
  const end = wordEnd(text, caret);
  const whole = fold(wordBeforeCaret({ text, caret: end }));
  const replacesWhole = !/^[+@]/.test(word) || offered.some((name) => fold(name).startsWith(whole));
  const before = `${text.slice(0, wordStart(text, caret))}${word} `;
  return { text: before + text.slice(replacesWhole ? end : caret).replace(/^ /, ''), caret: before.length };
}

/** Begins a new word with `sign` at the caret, or after the word that the caret is in. */
export function beginWord({ text, caret }: Typed, sign: string): Typed {
  const atStart = wordStart(text, caret) === caret;
  const at = atStart ? caret : wordEnd(text, caret);
  const before = text.slice(0, at) + (atStart ? '' : ' ') + sign;
  return { text: before + text.slice(at).replace(/^\S/, ' $&'), caret: before.length };
}

/** Puts a picker's result in place of the text, and leaves the caret where typing can go on without running into a tag. */
export function replaceText({ text, caret }: Typed, edited: string): Typed {
  if (text.trim() && edited.endsWith(text.slice(wordStart(text, caret)))) {
    return { text: edited, caret: Math.max(0, caret + edited.length - text.length) };
  }
  const spaced = edited.replace(/\S$/, '$& ');
  return { text: spaced, caret: spaced.length };
}
