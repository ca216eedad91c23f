/** Turns what was typed into what is saved. */
import type { Day } from '../dates/days';
import { readTypedRecurrence, repeatTags } from '../dates/repeatRule';
import { setDue } from '../dates/scheduleEdits';
import { readClock, readTypedDay } from '../dates/spelling';
import {
  type LineEdit,
  addName,
  complete,
  reopen,
  replaceTokens,
  setCreationDate,
  setTag,
} from './lineEdits';
import { repairTyping } from './repairs';
import { parseLine, splitLines, tagOf } from './taskLine';
import { LINE_BREAK, tokensOf } from './tokens';

/** Text fields slow to a halt on much more, so a longer line is not opened in one. */
export const LONGEST_EDITED_LINE = 10_000;
/** The add field takes many lines at once. */
export const LONGEST_TYPED_TEXT = 100_000;

export interface TypedText {
  text: string;
  /** The day on which each shorthand such as `tomorrow` was typed, since it may be saved on a later one. */
  typedOn: Record<string, Day>;
  /** The user has turned the repairs down. */
  asTyped: boolean;
}

export const untouchedText = (text: string): TypedText => ({ text, typedOn: {}, asTyped: false });

const DAY_KEYS = ['due', 't', 'until'];
const SHORTHAND = /(?<=\b(?:due|t|until)[:：] ?)\+?\w+/gi;

export function withText(typed: TypedText, text: string, today: Day): TypedText {
  const shorthands = (text.toLowerCase().match(SHORTHAND) ?? []).filter((word) => readTypedDay(word, today));
  const typedOn = Object.fromEntries(shorthands.map((word) => [word, typed.typedOn[word] ?? today]));
  return { text, typedOn, asTyped: typed.asTyped && text !== '' };
}

/** Spells out the shorthand that was typed in this edit, in the form that other tools read. */
function expandShorthand(raw: string, original: string, { typedOn }: TypedText, today: Day): string {
  const alreadyThere = new Set(tokensOf(original).map(({ key, value }) => `${key}:${value}`));
  const all = tokensOf(raw);
  const repeats = all.some(({ key }) => key === 'rec');
  const tokens = all.filter(
    ({ key, value }) => !alreadyThere.has(`${key}:${value}`) && (key !== 'until' || repeats),
  );
  const words = tokens.map(({ key, value, start, end }) => {
    const day =
      DAY_KEYS.includes(key) &&
      readTypedDay(value, today) &&
      readTypedDay(value, typedOn[value.toLowerCase()] ?? today);
    const spelled = day || (key === 'rem' && readClock(value));
    const rec = key === 'rec' && readTypedRecurrence(value);
    if (rec) return repeatTags(rec);
    return spelled ? `${key}:${spelled}` : raw.slice(start, end);
  });
  return replaceTokens(raw, tokens, words);
}

const savedForm = (line: string, original: string, typed: TypedText, today: Day) =>
  expandShorthand(typed.asTyped ? line : repairTyping(line, original), original, typed, today);

export const needsRepair = (text: string, original = '') =>
  splitLines(text).some((line) => repairTyping(line, original) !== line);

const LIST_MARK = /^\s*(?:[-*•◦–]|\d{1,3}[.)])\s+(?:\[([ xX])\]\s+)?/;

/** Pasted lines lose their bullets, numbers and boxes. A ticked box becomes a tick. */
const withoutListMark = (line: string) =>
  line.replace(LIST_MARK, (_, box?: string) => (box?.trim() ? 'x ' : ''));

/** What the screen gives to a task that is added on it. */
export interface Inherited {
  due?: Day;
  names?: readonly string[];
}

export function capturedLines(
  typed: TypedText,
  today: Day,
  addCreationDate: boolean,
  inherited: Inherited = {},
) {
  return splitLines(typed.text).flatMap((line) => {
    // The Project and Context buttons leave a lone sign when no name follows.
    const bare = withoutListMark(line)
      .trim()
      .replace(/(^|\s)[+@](\s[+@])?$/, '');
    let raw = savedForm(bare, '', typed, today);
    const task = parseLine(raw);
    if (/^(\([a-z]\))?$/i.test(raw)) return [];
    if (task.completionDate) return raw;
    raw = (inherited.names ?? []).reduce(addName, task.completed ? reopen(raw) : raw);
    if (inherited.due && !tagOf(task, 'due')) raw = setTag(raw, 'due', inherited.due);
    if (addCreationDate && !task.creationDate) raw = setCreationDate(raw, today);
    return task.completed ? complete(raw, today) : raw;
  });
}

/** A line as an editor shows it. */
export const withLineBreaks = (raw: string) => raw.replaceAll(LINE_BREAK, '\n');

/** Line breaks stay inside a task that came with some. In any other, each line is a task. */
export function editedLines(typed: TypedText, original: string, today: Day): string[] {
  // Suggestions leave a space to type after. One that the line came with stays.
  const text = /[\s\x10]$/.test(original) ? typed.text : typed.text.trimEnd();
  const lines = splitLines(
    original.includes(LINE_BREAK) && text.trim() ? text.replace(/\r?\n/g, LINE_BREAK) : text,
  );
  const before = parseLine(original);
  return lines.map((line) => {
    const raw = savedForm(line, original, typed, today);
    const { due, rec, was } = parseLine(raw);
    const movesSeries = rec && due && before.due && due !== before.due && was === before.was;
    return movesSeries ? setDue(raw, due) : raw;
  });
}

/** The text with a picker's edit made to each of its tasks. `original` is the line being edited, if any. */
export function editEachLine(typed: TypedText, original: string, today: Day, edit: LineEdit): string {
  const isOneTask = original.includes(LINE_BREAK) || !typed.text.trim();
  const lines = isOneTask ? [typed.text.replace(/\r?\n/g, LINE_BREAK)] : splitLines(typed.text);
  // The edit has to see the line as it will be saved, or it would miss a priority typed as `(a)`.
  return lines
    .map((line) =>
      withLineBreaks(edit(savedForm(original ? line : withoutListMark(line), original, typed, today))),
    )
    .join('\n');
}
