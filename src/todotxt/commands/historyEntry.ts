import { groupBy, memoizeWeak } from '../../lib/collections';
import { type TaskLine, parseLine } from '../line/taskLine';
import type { Outcome } from './command';
import type { LineChange } from './edits';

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
