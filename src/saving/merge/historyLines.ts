/** An entry of the history line by line, with the way to take each back by itself. */
import { indexById } from '../../lib/collections';
import type { Command, CommandContext } from '../../todotxt/commands/command';
import { reopenTasks } from '../../todotxt/commands/completion';
import type { LineChange } from '../../todotxt/commands/edits';
import type { HistoryEntry } from '../../todotxt/commands/historyEntry';
import { undoEntry } from '../../todotxt/commands/undo';
import { isCompleted, isOpenRepeat, parseLine } from '../../todotxt/line/taskLine';
import { bringBackLine } from './recovery';

export interface HistoryLine extends Pick<LineChange, 'before' | 'after'> {
  /** Empty for a line that lost a conflict. */
  changes: LineChange[];
}

/** A removed line and the new one that looks like it show as one edit. */
export function linesOfEntry({ changes, overruled = [] }: HistoryEntry): HistoryLine[] {
  const byId = indexById(changes);
  const lookalikes = new Set(changes.map(({ lookalike }) => lookalike?.id));
  const lines = changes
    .filter(({ id, before }) => before !== null || !lookalikes.has(id))
    .map((change): HistoryLine => {
      const successor = byId.get(change.lookalike?.id ?? 0);
      const before = change.before ?? (change.after === null ? (change.returnsFrom?.raw ?? null) : null);
      return {
        before,
        after: (successor ?? change).after,
        changes: successor ? [change, successor] : [change],
      };
    });
  return [...lines, ...overruled.map((raw) => ({ before: raw, after: null, changes: [] }))];
}

/** Undo while the line is as the change left it. Otherwise the old line can still come back beside what is there. */
export function wayBack(
  entry: HistoryEntry,
  { before, after, changes }: HistoryLine,
  context: CommandContext,
): { label: string; command: Command } | null {
  const undo = undoEntry(entry, { changes: [...changes], exact: true });
  const old = before === null ? null : parseLine(before);
  const wasOpenRepeat = !!old && isOpenRepeat(old);
  if (
    changes[0] &&
    entry.outcome.kind !== 'received' &&
    !(wasOpenRepeat && after === null) &&
    !('refusal' in undo(context))
  ) {
    // Unticking a repeat takes its next copy back too.
    const command =
      wasOpenRepeat && isCompleted(after ?? '') && changes.length === 1 ? reopenTasks([changes[0].id]) : undo;
    return { label: after === null ? 'Bring back' : 'Undo', command };
  }
  return before !== null && !context.lines.some(({ raw }) => raw === before)
    ? { label: 'Bring back', command: bringBackLine(before) }
    : null;
}
