/** Each edit changes one token of a raw line and leaves every other byte alone. */
import { type Clock, type Day, nextDayAt } from '../dates/days';
import { type Recurrence, spellRecurrence } from '../dates/spelling';
import { DATE_WIDTH, PRIORITY_WIDTH, isCompleted, parseLine, priorityAt } from './taskLine';
import { tokensOf, withoutTokens } from './tokens';

export type LineEdit = (raw: string) => string;

const tagsCalled = (raw: string, key: string) => tokensOf(raw).filter((token) => token.key === key);

/** Open words such as "x ray" would read as done once nothing stands before them. */
const keptOpen = (raw: string) => (isCompleted(raw) ? ` ${raw}` : raw);

export function appendWord(raw: string, word: string): string {
  const end = raw.trimEnd().length;
  return `${raw.slice(0, end)}${end ? ' ' : ''}${word}${raw.slice(end)}`;
}

export function setTag(raw: string, key: string, value: string | null): string {
  const tags = tagsCalled(raw, key);
  if (value === null) return keepingState(raw, withoutTokens(raw, tags));
  const [tag] = tags;
  if (!tag) return appendWord(raw, `${key}:${value}`);
  return raw.slice(0, tag.end - tag.value.length) + value + raw.slice(tag.end);
}

const keepingState = (before: string, after: string) => (isCompleted(before) ? after : keptOpen(after));

export function setText(raw: string, text: string): string {
  const head = raw.slice(0, raw.length - parseLine(raw).text.length);
  return keepingState(raw, head.replace(/\S$/, '$& ') + text);
}

export function setPriority(raw: string, priority: string | null): string {
  const { completed, completionDate } = parseLine(raw);
  if (completed) return complete(setPriority(reopen(raw), priority), completionDate);
  const rest = priorityAt(raw, 0) ? raw.slice(PRIORITY_WIDTH) : raw;
  return priority ? `(${priority}) ${rest}` : keptOpen(rest);
}

/** For open lines. */
export function setCreationDate(raw: string, day: Day): string {
  const { priority, text } = parseLine(raw);
  return `${raw.slice(0, priority ? PRIORITY_WIDTH : 0)}${day} ${text}`;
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

export function setDue(raw: string, day: Day | null): string {
  const { start } = parseLine(raw);
  const dated = setTag(raw, 'due', day);
  return day && start && start > day ? setTag(dated, 't', day) : dated;
}

export const setRecurrence = (raw: string, rec: Recurrence | null) =>
  setTag(raw, 'rec', rec && spellRecurrence(rec));

/** A reminder needs a day, so an undated task becomes due when that time next comes. */
export function setReminder(raw: string, clock: Clock | null, now: Date): string {
  const dated = clock && !tagsCalled(raw, 'due').length ? setDue(raw, nextDayAt(clock, now)) : raw;
  return setTag(dated, 'rem', clock);
}
