/** Works out from the history what text a conflict copy and the list both stem from. */
import { indexById } from '../../lib/collections';
import { ONE_DAY_MS } from '../../lib/timing';
import type { CommandContext } from '../../todotxt/commands/command';
import { type Edit, applyEdits } from '../../todotxt/commands/edits';
import {
  type HistoryEntry,
  formerLines,
  isExternal,
  stepsById,
  stepsOf,
} from '../../todotxt/commands/historyEntry';
import { changedFields, takeFields, wordsOf } from '../../todotxt/line/fields';
import { type TaskLine, isCompleted, parseLine } from '../../todotxt/line/taskLine';

export interface CopyToMerge {
  raws: readonly string[];
  /** When the copy was first seen in the folder. Null if it was there before the list was first read. */
  firstSeen: number | null;
}

// A sync tool sets the copy aside a moment before it puts the rival text in place.
const RIVAL_WITHIN_MS = 5000;

export interface Ancestor {
  /** By task id. */
  lines: Map<number, TaskLine>;
  /** What has happened to the list since. */
  since: readonly HistoryEntry[];
  /** Whether the change may be the arrival of the text that displaced the copy. */
  mayBeRival(entry: HistoryEntry): boolean;
  /** The lines that a task has had here since, apart from any that the copy's rival took away. */
  versionsOf(id: number): TaskLine[];
}

/** The last point at which both sides are known to have agreed: the last change made here that both still show. */
export function ancestorOf(
  { raws, firstSeen }: CopyToMerge,
  { lines, history }: Pick<CommandContext, 'lines' | 'history'>,
): Ancestor {
  const mayBeRival = (entry: HistoryEntry) =>
    isExternal(entry) && entry.time <= (firstSeen ?? 0) + RIVAL_WITHIN_MS;
  const inCopy = new Set(raws);
  const rivalAt = history.findLastIndex(mayBeRival);
  const seen = new Set<string | null>();
  let forkAt = 0;
  let ownForkAt = 0;
  history.forEach((entry, at) => {
    for (const { id, before, after } of entry.changes) {
      // Two devices can come by the same tick, next copy or former line without a sync.
      const isTelling =
        after !== null &&
        inCopy.has(after) &&
        !seen.has(after) &&
        !isCompleted(after) &&
        (before !== null || !parseLine(after).rec);
      const wasTakenAway = () =>
        stepsOf(history, id).findLast((step) => step.entry === entry || mayBeRival(step.entry))?.entry !==
        entry;
      if (isTelling && at !== rivalAt && entry.time <= (firstSeen ?? 0) && !wasTakenAway()) forkAt = at + 1;
      seen.add(before).add(after);
    }
    if (forkAt > at && !isExternal(entry)) ownForkAt = forkAt;
  });
  // That both have a change from elsewhere does not mean that the copy has ours from shortly before it.
  const dayBefore = (history[forkAt - 1]?.time ?? 0) - ONE_DAY_MS;
  const unproven = history.findIndex(
    (entry, at) => at >= ownForkAt && entry.time > dayBefore && !isExternal(entry),
  );
  if (unproven >= 0) forkAt = Math.min(forkAt, unproven);

  const [before, since] = [history.slice(0, forkAt), history.slice(forkAt)];
  const rewind = [...stepsById(since)].map(([id, [first]]): Edit => ({ id, raw: first!.change.before }));
  return {
    since,
    mayBeRival,
    lines: indexById(firstSeen === null ? [] : applyEdits(lines, rewind).lines),
    versionsOf(id) {
      const steps = stepsOf(since, id);
      const lastRivalAt = steps.findLastIndex(({ entry }) => mayBeRival(entry));
      // The rival knew of a change from elsewhere, unless it went back to a line from before that change.
      const wasKnownToRival = (at: number) =>
        isExternal(steps[at]!.entry) &&
        !steps.slice(0, at + 1).some(({ change }) => change.before === steps[lastRivalAt]?.change.after);
      const standing = steps.filter((_, at) => at >= lastRivalAt || wasKnownToRival(at));
      const own = [
        firstSeen === null ? steps[0]?.change.before : null,
        ...standing.map(({ change }) => change.after),
      ];
      // The copy may be older than the fork that was worked out for it.
      const earlier = formerLines(stepsOf(before, id)).filter(({ completed }) => !completed);
      return [...own.flatMap((raw) => (raw ? parseLine(raw, id) : [])), ...earlier];
    },
  };
}

/**
 * The line against which `theirs` shows only what is news. A value that the task has had here is none, since the
 * list has seen it and moved on. Without an ancestor, whatever else the two disagree on counts as set by both.
 */
export function baseFor(
  theirs: TaskLine,
  ancestor: TaskLine | undefined,
  versions: readonly TaskLine[],
): string {
  const known = ancestor ? [ancestor, ...versions] : versions;
  const differences = known.map(({ raw }) => changedFields(raw, theirs.raw));
  const news = differences[0]?.filter((field) => differences.every((fields) => fields.includes(field))) ?? [];
  return takeFields(theirs.raw, ancestor?.raw ?? wordsOf(known[0]!), news);
}
