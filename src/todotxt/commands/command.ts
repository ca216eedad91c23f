/** A command is a pure function from a list to its edits and an outcome. It knows nothing of files or screens. */
import type { Day } from '../dates/days';
import { shortTitle } from '../display/display';
import type { TaskLine } from '../line/taskLine';
import type { Destination, Edit, TaskRef } from './edits';
import { type HistoryEntry, isExternal, stepsOf } from './historyEntry';

export const OUTCOME_KINDS = [
  'added',
  'completed',
  'reopened',
  'deleted',
  'edited',
  'dated',
  'prioritised',
  'named',
  'renamed',
  'skipped',
  'archived',
  'moved',
  'received',
  'restored',
  'broughtBack',
  'merged',
  'settled',
  'undone',
  'redone',
  'external',
] as const;

export type OutcomeKind = (typeof OUTCOME_KINDS)[number];

export interface Outcome {
  kind: OutcomeKind;
  /** How many tasks it is about, and the title of the first. */
  count: number;
  title: string;
  /** The date that was set, or the next copy's. */
  day?: Day;
  /** What was set, as it is spelled: a priority, names or a list's file. */
  value?: string;
  /** The repeat has reached its `until:`. */
  wasLast?: boolean;
  /** Dates of the series that a postponed repeat passed over. */
  skippedDays?: Day[];
  /** A next step that the user may want, and the tasks that it is for. */
  followUp?: { kind: 'skipMissed' | 'moveSeries'; ids: number[] };
}

export type RefusalReason =
  | 'changedElsewhere'
  | 'removedElsewhere'
  | 'completedElsewhere'
  | 'archivedElsewhere'
  | 'changedSince'
  | 'copyEdited'
  | 'noWords'
  | 'lastOccurrence'
  | 'alreadyThere'
  | 'tooLarge';

export interface Refusal {
  refusal: RefusalReason;
  title: string;
}

/** Two lines that only the user can choose between. */
export interface Dispute {
  /** The line that both began as. */
  base: string;
  ours: TaskRef;
  theirs: string;
  /**
   * Set when it is only a guess that the two are one task, so that their line stands too. Otherwise both sides
   * changed one field, and ours won.
   */
  lookalike?: TaskRef;
}

export interface CommandResult {
  edits: Edit[];
  outcome: Outcome;
  disputes?: Dispute[];
  /** Lines that lost to ours and are in no file, to be kept in the history. */
  overruled?: string[];
  /** Tasks that leave for another file once the edits are made. */
  transfer?: { ids: number[]; destination: Destination };
}

export interface CommandContext {
  lines: readonly TaskLine[];
  today: Day;
  /** Oldest first. */
  history: readonly HistoryEntry[];
}

export type Command = (context: CommandContext) => CommandResult | Refusal;

export function tasksWithIds(lines: readonly TaskLine[], ids: readonly number[]): TaskLine[] {
  const wanted = new Set(ids);
  return lines.filter(({ id }) => wanted.has(id));
}

export const outcomeFor = (kind: OutcomeKind, tasks: readonly { raw: string }[]): Outcome => ({
  kind,
  count: tasks.length,
  title: shortTitle(tasks[0]?.raw ?? ''),
});

/** Says what became of a task that is no longer in the list. */
export function refusalForMissing({ history }: CommandContext, id: number | undefined): Refusal {
  const last = stepsOf(history, id).at(-1);
  const title = shortTitle(last?.change.before ?? '');
  if (last && !isExternal(last.entry)) return { refusal: 'changedSince', title };
  if (last?.change.movedTo) return { refusal: 'completedElsewhere', title };
  return { refusal: last?.change.lookalike ? 'changedElsewhere' : 'removedElsewhere', title };
}

/** A command on the tasks with these ids. It is refused when none of them is left. */
export const onTasks =
  (
    ids: readonly number[],
    run: (tasks: TaskLine[], context: CommandContext) => ReturnType<Command>,
  ): Command =>
  (context) => {
    const tasks = tasksWithIds(context.lines, ids);
    return tasks.length ? run(tasks, context) : refusalForMissing(context, ids[0]);
  };
