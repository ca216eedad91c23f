import { indexById } from '../../lib/collections';
import { runAtOnce } from '../../lib/slices';
import {
  type Command,
  type CommandContext,
  type CommandResult,
  outcomeFor,
  tasksWithIds,
} from '../../todotxt/commands/command';
import { ARCHIVE, type TaskRef, applyEdits, refOf } from '../../todotxt/commands/edits';
import { type Step, hasArrived, isOurs, stepsOf } from '../../todotxt/commands/historyEntry';
import { type TaskLine, isCompleted, parseLines } from '../../todotxt/line/taskLine';
import { lineChangesBetween } from '../merge/changes';
import { matchSurely } from '../merge/matching';
import type { CopyToMerge } from './copyAncestor';
import { mergeConflictCopy, workBetween } from './mergeCopy';

/** The command behind Merge: every waiting conflict copy of both files, as one change. */
export interface CopiesToMerge {
  todoCopies: readonly CopyToMerge[];
  /** Lines that only copies of done.txt have. */
  doneLines: readonly string[];
  /** Lines that others have put in done.txt, which a copy's missing tasks may have become. */
  archived: readonly string[];
  /** The last lines of done.txt, whoever put them there. */
  archiveEnd: readonly string[];
}

/** Each done line takes the place of its task in the list, unless the merge has `removed` that task already. */
function asListedTasks(
  done: readonly TaskLine[],
  removed: readonly TaskLine[],
  { lines, history }: CommandContext,
): TaskRef[] {
  const wasReopenedElsewhere = (step: Step) => !isOurs(step) && isCompleted(step.change.before ?? '');
  const mayBeArchived = ({ id, completed }: TaskLine) =>
    completed || hasArrived(history, id) || stepsOf(history, id).some(wasReopenedElsewhere);
  const candidates = done.length ? lines.filter(mayBeArchived) : [];
  const listed = runAtOnce(
    matchSurely(done, [
      ...candidates.filter(({ completed }) => completed),
      ...removed,
      ...candidates.filter(({ completed }) => !completed),
    ]),
  );
  const isRemoved = new Set(removed);
  return done.map((line) => {
    const own = listed.get(line.id);
    return own?.due === line.due && !isRemoved.has(own)
      ? { id: own.id, raw: own.completed ? own.raw : line.raw }
      : refOf(line);
  });
}

export const mergeConflictCopies =
  ({ todoCopies, doneLines, archived, archiveEnd }: CopiesToMerge): Command =>
  (context) => {
    const result: Required<Pick<CommandResult, 'disputes' | 'overruled'>> = { disputes: [], overruled: [] };
    let { lines, history } = context;
    for (const copy of todoCopies) {
      const merged = mergeConflictCopy(copy, [...archived, ...doneLines], archiveEnd, { lines, history });
      const { changed, added } = workBetween(indexById(lines), merged.lines);
      const step = applyEdits(lines, [
        ...[...changed].map(([id, { now }]) => ({ id, raw: now?.raw ?? null })),
        ...[...added].map(refOf),
      ]);
      lines = step.lines;
      history = [...history, { time: Infinity, outcome: outcomeFor('merged', []), changes: step.changes }];
      result.disputes.push(...merged.disputes);
      result.overruled.push(...merged.overruled);
    }
    const changes = lineChangesBetween(context.lines, lines);

    // Lines for done.txt pass through the list, so that they take the same safe way as any archive, and one undo.
    const removed = changes.flatMap(({ id, after }) => (after === null ? id : []));
    const toArchive = asListedTasks(parseLines(doneLines), tasksWithIds(context.lines, removed), {
      ...context,
      lines,
    });
    const named = [...changes.map(({ before, after }) => ({ raw: after ?? before ?? '' })), ...toArchive];
    return {
      ...result,
      edits: [...changes.map(({ id, after }) => ({ id, raw: after })), ...toArchive],
      transfer: toArchive.length ? { ids: toArchive.map(({ id }) => id), destination: ARCHIVE } : undefined,
      outcome: outcomeFor('merged', named),
    };
  };
