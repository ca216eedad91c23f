/** Each edit changes one token of a raw line and leaves every other byte alone. */
import type { Day } from '../dates/days';
import { sameName } from './names';
import { DATE_WIDTH, PRIORITY_WIDTH, isCompleted, parseLine, priorityAt } from './taskLine';
import { type Token, tokensOf, withoutTokens } from './tokens';

export type LineEdit = (raw: string) => string;

const tagsCalled = (raw: string, key: string) => tokensOf(raw).filter((token) => token.key === key);

/** Open words such as "x ray" would read as done once nothing stands before them. */
const keptOpen = (raw: string) => (isCompleted(raw) ? ` ${raw}` : raw);

export function appendWord(raw: string, word: string): string {
  const end = raw.trimEnd().length;
  return `${raw.slice(0, end)}${end ? ' ' : ''}${word}${raw.slice(end)}`;
}

/** Sets the first tag with this key, or removes them all. */
export function setTag(raw: string, key: string, value: string | null): string {
  const tags = tagsCalled(raw, key);
  if (value === null) return replaceTokens(raw, tags, []);
  const [tag] = tags;
  if (!tag) return appendWord(raw, `${key}:${value}`);
  return raw.slice(0, tag.end - tag.value.length) + value + raw.slice(tag.end);
}

/** Puts each word where the token of the same rank stands. Spare tokens go, and spare words are appended. */
export function replaceTokens(raw: string, tokens: readonly Token[], words: readonly string[]): string {
  const shortened = withoutTokens(raw, tokens.slice(words.length));
  let edited = '';
  let from = 0;
  tokens.slice(0, words.length).forEach(({ start, end }, rank) => {
    edited += shortened.slice(from, start) + words[rank];
    from = end;
  });
  return keepingState(raw, words.slice(tokens.length).reduce(appendWord, edited + shortened.slice(from)));
}

const keepingState = (before: string, after: string) => (isCompleted(before) ? after : keptOpen(after));

/** The marks and dates that stand before a line's text, with a space after them. */
const headOf = (raw: string, text: string) => raw.slice(0, raw.length - text.length).replace(/\S$/, '$& ');

export const setText = (raw: string, text: string) =>
  keepingState(raw, headOf(raw, parseLine(raw).text) + text);

export function setPriority(raw: string, priority: string | null): string {
  const { completed, completionDate } = parseLine(raw);
  if (completed) return complete(setPriority(reopen(raw), priority), completionDate);
  const rest = priorityAt(raw, 0) ? raw.slice(PRIORITY_WIDTH) : raw;
  return priority ? `(${priority}) ${rest}` : keptOpen(rest);
}

export function setCreationDate(raw: string, day: Day | null): string {
  const { creationDate, text } = parseLine(raw);
  const head = headOf(raw, text);
  return keepingState(
    raw,
    `${creationDate ? head.slice(0, -DATE_WIDTH) : head}${day ? `${day} ` : ''}${text}`,
  );
}

export function complete(raw: string, day: Day | null): string {
  const priority = priorityAt(raw, 0);
  const rest = priority ? appendWord(raw.slice(PRIORITY_WIDTH), `pri:${priority}`) : raw;
  return day ? `x ${day} ${rest}` : `x ${rest}`;
}

export function reopen(raw: string): string {
  const leading = priorityAt(raw, 2);
  const rest = raw.slice(
    2 + (leading ? PRIORITY_WIDTH : 0) + (parseLine(raw).completionDate ? DATE_WIDTH : 0),
  );
  const tag = tagsCalled(rest, 'pri').findLast(({ value }) => /^[a-z]$/i.test(value));
  const priority = tag?.value.toUpperCase() ?? leading;
  const open = tag ? withoutTokens(rest, [tag]) : rest;
  return priority && priorityAt(open, 0) !== priority ? `(${priority}) ${open}` : keptOpen(open);
}

/** The priority that a line has, or will have again when it is unticked. */
export const priorityWhenOpen = (raw: string) => priorityAt(isCompleted(raw) ? reopen(raw) : raw, 0);

/** `name` has its sign, and matches in any letter case. */
const tokensNamed = (raw: string, name: string) =>
  tokensOf(raw).filter(({ type, start, end }) => type !== 'tag' && sameName(raw.slice(start, end), name));

export const addName = (raw: string, name: string) =>
  tokensNamed(raw, name).length ? raw : appendWord(raw, name);

export const removeName = (raw: string, name: string) => replaceTokens(raw, tokensNamed(raw, name), []);

export function renameName(raw: string, from: string, to: string): string {
  const tokens = tokensNamed(raw, from);
  const hasBoth = !sameName(from, to) && tokensNamed(raw, to).length > 0;
  return tokens.length ? replaceTokens(raw, tokens, hasBoth ? [] : [to]) : raw;
}
