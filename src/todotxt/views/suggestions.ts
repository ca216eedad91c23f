import type { TaskLine } from '../line/taskLine';
import { wordEnd, wordStart } from '../line/tokens';
import { fold, nameKey, namesIn } from './matching';

const MOST_SHOWN = 8;
const MOST_KEPT = 2000;
const LONGEST_NAME = 100;

export interface IndexEntry {
  /** With its sign, which gives its type. */
  token: string;
  useCount: number;
  lastUsed: number;
}

/** Ranked by use, then by recency. */
export type SuggestionIndex = readonly IndexEntry[];

type Update = (known: IndexEntry, uses: number) => IndexEntry;

function updated(index: SuggestionIndex, uses: [token: string, count: number][], update: Update) {
  const entries = new Map(index.map((entry) => [nameKey(entry.token), entry]));
  let changed = false;
  for (const [token, count] of uses) {
    if (token.length > LONGEST_NAME) continue;
    const known = entries.get(nameKey(token)) ?? { token, useCount: 0, lastUsed: 0 };
    const entry = update(known, count);
    changed ||= entry !== known;
    entries.set(nameKey(token), entry);
  }
  if (!changed) return index;
  return [...entries.values()]
    .sort((one, other) => other.useCount - one.useCount || other.lastUsed - one.lastUsed)
    .slice(0, MOST_KEPT);
}

/** A name was used at least as often as the file holds it, so reading the file again adds nothing. */
export function learnFromFile(index: SuggestionIndex, tasks: readonly TaskLine[]): SuggestionIndex {
  return updated(
    index,
    namesIn(tasks).map((group) => [group.name, group.tasks.length]),
    (known, useCount) => (useCount > known.useCount ? { ...known, useCount } : known),
  );
}

export function learnFromTyping(
  index: SuggestionIndex,
  names: readonly string[],
  now: number,
): SuggestionIndex {
  return updated(
    index,
    names.map((name) => [name, 1]),
    (known, uses) => ({ ...known, useCount: known.useCount + uses, lastUsed: now }),
  );
}

const DAY_CHOICES = ['today', 'tomorrow', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun', '1w', '2w', '1m'];
const TAG_CHOICES = [
  ...DAY_CHOICES.flatMap((day) => [`due:${day}`, `t:${day}`]),
  ...['1d', '1b', '1w', '2w', '1m', '1y', '+1w', '+1m', '+1d', '+1y'].map((step) => `rec:${step}`),
];

/** Whole words that could finish the one at the caret. */
export function suggest(text: string, caret: number, index: SuggestionIndex): string[] {
  const typed = fold(wordBeforeCaret({ text, caret }));
  if (/^(due|t|rec):/.test(typed))
    return TAG_CHOICES.filter((tag) => tag.startsWith(typed)).slice(0, MOST_SHOWN);
  if (!/^[+@]/.test(typed)) return [];
  const found: string[] = [];
  for (const { token } of index) {
    if (fold(token).startsWith(typed) && found.push(token) === MOST_SHOWN) break;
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

/** Applies a picker's edit, and leaves the caret where typing can go on without running into a tag. */
export function editTyped({ text, caret }: Typed, edit: (raw: string) => string): Typed {
  const edited = edit(text);
  if (text.trim() && edited.endsWith(text.slice(wordStart(text, caret)))) {
    return { text: edited, caret: Math.max(0, caret + edited.length - text.length) };
  }
  const spaced = edited.replace(/\S$/, '$& ');
  return { text: spaced, caret: spaced.length };
}
