/** The one query behind search, filter pills and saved views. */
import { groupBy, memoizeWeak } from '../../lib/collections';
import type { Day } from '../dates/days';
import { readDay, readTypedDay } from '../dates/spelling';
import { priorityWhenOpen } from '../line/lineEdits';
import { NAME_TYPES, isName, nameKey } from '../line/names';
import type { TaskLine } from '../line/taskLine';
import { fold } from './fold';

export interface Query {
  /** As typed in the search field. */
  query: string;
  /** Names from pills. `-@name` excludes. */
  filters: readonly string[];
}

interface Term {
  text: string;
  negated: boolean;
  /** How the text is meant, where it does not say so itself. */
  as?: 'text' | 'name';
}

/** A line must match one term of every clause. */
type Clause = Term[];

// An open quote runs to the end, since it is still being typed.
const TERM = /([-−–]?)(?:["“„]([^"“”]*)["“”]?|(\S+))/g;

function clausesOfText(query: string): Clause[] {
  const clauses: Clause[] = [];
  const matches = [...query.matchAll(TERM)];
  let joins = false;
  for (const [whole, minus, quoted, word = ''] of matches) {
    if (/^or$/i.test(whole) && clauses.length && !joins) joins = true;
    else if (quoted !== '' && !/^[-−–]$/.test(whole)) {
      const term: Term = { text: quoted ?? word, negated: !!minus, as: quoted ? 'text' : undefined };
      if (joins) clauses.at(-1)?.push(term);
      else clauses.push([term]);
      joins = false;
    }
  }
  return clauses;
}

export const isExclusion = (filter: string) => filter.startsWith('-');

export const nameOfFilter = (filter: string) => filter.replace(/^-/, '');

/** OR within projects and within contexts, AND between them, and none of the excluded names. */
function clausesOfFilters(filters: readonly string[]): Clause[] {
  const terms = filters.map((filter): Term => ({
    text: nameOfFilter(filter),
    negated: isExclusion(filter),
    as: 'name',
  }));
  return [...groupBy(terms, (term) => (term.negated ? term : term.text[0])).values()];
}

const clausesOf = ({ query, filters }: Query) => [...clausesOfFilters(filters), ...clausesOfText(query)];

type TaskTest = (task: TaskLine) => boolean;

function priorityTest(value: string): TaskTest | null {
  const priorityOf = (task: TaskLine) => (task.completed ? priorityWhenOpen(task.raw) : task.priority);
  if (value === 'none') return (task) => !priorityOf(task);
  const [, from, to = from] = /^([a-z])(?:-([a-z])?)?$/.exec(value) ?? [];
  const [first = '', last = ''] = [from, to].map((letter) => letter?.toUpperCase()).sort();
  return from ? (task) => (priorityOf(task) ?? '') >= first && (priorityOf(task) ?? '') <= last : null;
}

function dueTest(value: string, today: Day): TaskTest | null {
  if (value === 'none') return ({ due }) => !due;
  if (value === 'overdue') return ({ due, completed }) => !!due && due < today && !completed;
  const day = readDay(value) ?? readTypedDay(value, today);
  if (!day) return null;
  return /^\+?\d+[a-z]$/.test(value) ? ({ due }) => !!due && due <= day : ({ due }) => due === day;
}

function nameTest(name: string): TaskTest {
  const { field } = NAME_TYPES[name.startsWith('+') ? 0 : 1];
  const key = nameKey(name.slice(1));
  const isWanted = (each: string) => nameKey(each) === key;
  return (task) => task[field].some(isWanted);
}

/** What the strip above the keyboard offers. */
export const QUERY_TERMS = [
  'due:today',
  'due:overdue',
  'due:tomorrow',
  'due:7d',
  'due:30d',
  'due:none',
  'pri:A',
  'pri:B',
  'pri:A-C',
  'pri:none',
  'no:project',
  'no:context',
];

const BEGINNINGS = /^(due:(\d{1,3}|[mtwfs][ouehra]?)?|pri:|no:)$/;

/** Null for plain text. `unfinished` for the start of a term, which should not empty the list while it is typed. */
function testOf({ text, as }: Term, today: Day): TaskTest | 'unfinished' | null {
  if (as) return as === 'name' ? nameTest(text) : null;
  const lower = text.toLowerCase();
  const [, key, value = ''] = /^(pri|due|no):(.*)/.exec(lower) ?? [];
  let test = key === 'pri' ? priorityTest(value) : key === 'due' ? dueTest(value, today) : null;
  if (key === 'no' && /^(project|context)s?$/.test(value))
    test = (task) => !task[value.startsWith('p') ? 'projects' : 'contexts'].length;
  const isUnfinished = key && (BEGINNINGS.test(lower) || QUERY_TERMS.some((term) => term.startsWith(lower)));
  return test ?? (isUnfinished ? 'unfinished' : null);
}

const foldedRaw = memoizeWeak((line: { raw: string }) => fold(line.raw));

/** While a query is typed only its last clause changes, so what each of the others found is kept. */
const lastNarrowingOf = memoizeWeak((_: readonly object[]) => ({ key: '', found: [] as readonly object[] }));

/** `taskOf` parses a line. It is called only for terms that need more than the line's text. */
export function findLines<Line extends { raw: string }>(
  lines: readonly Line[],
  query: Query,
  today: Day,
  taskOf: (line: Line) => TaskLine,
): readonly Line[] {
  function matcherOf(term: Term): ((line: Line) => boolean)[] {
    const folded = fold(term.text);
    const holdsText = (line: Line) => foldedRaw(line).includes(folded);
    let test = testOf(term, today);
    if (test === 'unfinished') return [];
    // `+Home` means that project and not `+Homework`, unless it is only the start of one.
    if (!test && !term.as && isName(term.text)) {
      const hasName = nameTest(term.text);
      if (term.negated || lines.some((line) => holdsText(line) && hasName(taskOf(line)))) test = hasName;
    }
    return [(line) => (test ? test(taskOf(line)) : holdsText(line)) !== term.negated];
  }

  function narrowed(found: readonly Line[], clause: Clause) {
    const matchers = clause.flatMap(matcherOf);
    const [only] = matchers;
    return only
      ? found.filter(matchers.length > 1 ? (line) => matchers.some((matches) => matches(line)) : only)
      : found;
  }

  return clausesOf(query).reduce((found, clause) => {
    const last = lastNarrowingOf(found);
    const key = JSON.stringify([clause, today, lines.length]);
    if (last.key !== key) Object.assign(last, { key, found: narrowed(found, clause) });
    return last.found as readonly Line[];
  }, lines);
}

export const findTasks = (tasks: readonly TaskLine[], query: Query | undefined, today: Day) =>
  query ? findLines(tasks, query, today, (task) => task) : tasks;

/** The names that every task found by these queries carries. */
export const soleNames = (...queries: (Query | undefined)[]) =>
  queries
    .flatMap((query) => (query ? clausesOf(query) : []))
    .flatMap(([term, ...others]) =>
      term && !others.length && !term.negated && term.as !== 'text' && isName(term.text) ? term.text : [],
    );

/** One line of search text that finds what the query does. */
export const queryText = ({ query, filters }: Query) =>
  [
    ...clausesOfFilters(filters).map((clause) =>
      clause.map(({ text, negated }) => (negated ? `-${text}` : text)).join(' or '),
    ),
    query,
  ]
    .join(' ')
    .trim();
