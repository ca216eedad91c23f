import type { Clock, Day } from '../dates/days';
import { type Recurrence, readRecurrence } from '../dates/repeatRule';
import { readClock, readDay, timeSuffixOf } from '../dates/spelling';
import { tokensOf } from './tokens';

/** One line of a file. Only `raw` is ever written; the rest is read from it. */
export interface TaskLine {
  /** Follows the task through edits for as long as the app runs. */
  readonly id: number;
  readonly raw: string;
  readonly completed: boolean;
  readonly priority: string | null;
  readonly completionDate: Day | null;
  readonly creationDate: Day | null;
  /** The end of `raw`, after the marks and dates that open it. */
  readonly text: string;
  readonly projects: readonly string[];
  readonly contexts: readonly string[];
  readonly due: Day | null;
  readonly start: Day | null;
  readonly rec: Recurrence | null;
  /** The date that a postponed repeat had, from which its series goes on. */
  readonly was: Day | null;
  /** From `rem:`, or else from a time in `due:`. */
  readonly reminder: Clock | null;
  readonly reminderOff: boolean;
  readonly hidden: boolean;
}

export const PRIORITIES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const NO_NAMES: readonly string[] = [];
// Any space ends a mark, since pasted text often has no-break ones.
const COMPLETED = /^x\s/;
const PRIORITY = /\([A-Z]\)\s/y;
const DATE = /\d{4}-\d\d-\d\d(?:\s|$)/y;
export const PRIORITY_WIDTH = '(A) '.length;
export const DATE_WIDTH = 'YYYY-MM-DD '.length;

export const isCompleted = (raw: string) => raw[0] === 'x' && COMPLETED.test(raw);

export function priorityAt(raw: string, index: number): string | null {
  PRIORITY.lastIndex = index;
  return raw[index] === '(' && PRIORITY.test(raw) ? raw.charAt(index + 1) : null;
}

function dateAt(raw: string, index: number): Day | null {
  DATE.lastIndex = index;
  return DATE.test(raw) ? readDay(raw.slice(index, index + 10)) : null;
}

const pastPriority = (raw: string, index: number) =>
  priorityAt(raw, index) ? index + PRIORITY_WIDTH : index;

export const completionDateOf = (raw: string) =>
  isCompleted(raw) ? dateAt(raw, pastPriority(raw, 2)) : null;

let lastId = 0;
export const newTaskId = () => ++lastId;

export function parseLine(raw: string, id = newTaskId()): TaskLine {
  const completed = isCompleted(raw);
  const priority = priorityAt(raw, 0);
  const completionDate = completionDateOf(raw);
  // Some tools leave the priority in a done line, before or after the completion date.
  let index = pastPriority(raw, completed ? 2 : 0);
  if (completionDate) index = pastPriority(raw, index + DATE_WIDTH);
  const creationDate = dateAt(raw, index);
  const text = raw.slice(creationDate ? index + DATE_WIDTH : index);

  let projects: string[] | undefined;
  let contexts: string[] | undefined;
  let due, start, rec, on, was, until, reminder, hidden;
  const tokens = tokensOf(text);
  for (let nth = 0; nth < tokens.length; nth++) {
    const { type, key, value } = tokens[nth]!;
    if (type === 'project') projects = withName(projects, value);
    else if (type === 'context') contexts = withName(contexts, value);
    else if (key === 'due') due ??= value;
    else if (key === 't') start ??= value;
    else if (key === 'rec') rec ??= value;
    else if (key === 'rem') reminder ??= value;
    else if (key === 'h') hidden ??= value;
    else if (key === 'on') on ??= value;
    else if (key === 'was') was ??= value;
    else if (key === 'until') until ??= value;
  }
  const dueTime = timeSuffixOf(due);
  const recurrence = readRecurrence(rec, on, until);

  return {
    id,
    raw,
    completed,
    priority,
    completionDate,
    creationDate,
    text,
    projects: projects ?? NO_NAMES,
    contexts: contexts ?? NO_NAMES,
    due: readDay(due),
    start: readDay(start),
    rec: recurrence,
    was: recurrence?.strict ? readDay(was) : null,
    reminder: readClock(reminder ?? dueTime.slice(1, 6)),
    reminderOff: reminder?.toLowerCase() === 'off',
    hidden: hidden === '1',
  };
}

// Most lines have one name of a type, and a literal takes a fraction of the memory of a grown array.
function withName(names: string[] | undefined, name: string): string[] {
  if (!names) return [name];
  names.push(name);
  return names;
}

/** The first value of a tag as it is spelled, readable or not. The key is in lower case. */
export const tagOf = ({ text }: TaskLine, key: string) =>
  tokensOf(text).find((token) => token.key === key)?.value;

export const parseLines = (raws: readonly string[]) => raws.map((raw) => parseLine(raw));

export const rawsOf = (tasks: readonly TaskLine[]) => tasks.map((task) => task.raw);

/** The non-blank lines of a text, whatever ends them. */
export function splitLines(text: string): string[] {
  return text.split(text.includes('\r') ? /[\r\n]/ : '\n').filter((line) => line.trim() !== '');
}

/** Its projects and contexts with their signs: `+House`, `@phone`. */
export const namesOf = (task: TaskLine) => [
  ...task.projects.map((name) => `+${name}`),
  ...task.contexts.map((name) => `@${name}`),
];

export const isOpenRepeat = ({ rec, completed }: TaskLine) => !!rec && !completed;
