import { groupBy, memoizeWeak } from '../../lib/collections';
import { type TaskLine, parseLine } from '../line/taskLine';
import type { Outcome } from './command';
import { ARCHIVE, type LineChange } from './edits';

export const CHANGE_SOURCES = ['app', 'reminder', 'widget'] as const;
export type ChangeSource = (typeof CHANGE_SOURCES)[number];

/** One change to a list, made here or elsewhere. */
export interface HistoryEntry {
  time: number;
  outcome: Outcome;
  source?: ChangeSource;
  changes: readonly LineChange[];
  /** Lines that lost a conflict. */
  overruled?: readonly string[];
  /** For a change too large to store line by line, the earlier version that holds the list before it. */
  version?: string;
}

export interface Step {
  entry: HistoryEntry;
  change: LineChange;
}

export const isExternal = ({ outcome }: HistoryEntry) => outcome.kind === 'external';

export const isOurs = ({ entry }: Step) => !isExternal(entry);

/** A change made here that puts old lines, or another device's, into the list. */
export const isRecovery = ({ outcome }: HistoryEntry) =>
  ['restored', 'broughtBack', 'merged'].includes(outcome.kind);

/** What happened to each task, oldest first. */
export const stepsById = memoizeWeak((history: readonly HistoryEntry[]) =>
  groupBy(
    history.flatMap((entry) => entry.changes.map((change): Step => ({ entry, change }))),
    ({ change }) => change.id,
  ),
);

export const stepsOf = (history: readonly HistoryEntry[], id = 0): readonly Step[] =>
  stepsById(history).get(id) ?? [];

/** Every line that the task has had, newest first. */
export const formerLines = (steps: readonly Step[]): TaskLine[] =>
  steps.flatMap(({ change: { id, before } }) => (before === null ? [] : parseLine(before, id))).reverse();

/** The tasks whose last step took them to done.txt, as they stand there. */
export const archivedIn = (history: readonly HistoryEntry[]): TaskLine[] =>
  [...stepsById(history)].flatMap(([id, steps]) => {
    const { movedTo } = steps.at(-1)!.change;
    return movedTo?.destination === ARCHIVE ? parseLine(movedTo.raw, id) : [];
  });

/** Whether the task joined the list within this history. */
export const hasArrived = (history: readonly HistoryEntry[], id: number) =>
  stepsOf(history, id)[0]?.change.before === null;
