import { indexById } from '../../lib/collections';
import { runAtOnce } from '../../lib/slices';
import { type Command, type CommandResult, outcomeFor } from '../../todotxt/commands/command';
import { ARCHIVE, applyEdits, refOf } from '../../todotxt/commands/edits';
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
    const done = parseLines(doneLines);
    const wasReopenedElsewhere = (step: Step) => !isOurs(step) && isCompleted(step.change.before ?? '');
    const mayBeArchived = ({ id, completed }: TaskLine) =>
      completed || hasArrived(context.history, id) || stepsOf(context.history, id).some(wasReopenedElsewhere);
    const listed = runAtOnce(matchSurely(done, done.length ? lines.filter(mayBeArchived) : []));
    const toArchive = done.map((line) => {
      const own = listed.get(line.id);
      return own?.due === line.due ? { id: own.id, raw: own.completed ? own.raw : line.raw } : refOf(line);
    });
    const named = [...changes.map(({ before, after }) => ({ raw: after ?? before ?? '' })), ...toArchive];
    return {
      ...result,
      edits: [...changes.map(({ id, after }) => ({ id, raw: after })), ...toArchive],
      transfer: toArchive.length ? { ids: toArchive.map(({ id }) => id), destination: ARCHIVE } : undefined,
      outcome: outcomeFor('merged', named),
    };
  };
