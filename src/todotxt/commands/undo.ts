import { indexById } from '../../lib/collections';
import { shortTitle } from '../display/display';
import { mergeLine } from '../line/lineMerge';
import type { TaskLine } from '../line/taskLine';
import { type Command, type RefusalReason, tasksWithIds } from './command';
import { ARCHIVE, type Edit, type LineChange } from './edits';
import { type HistoryEntry, isExternal, stepsOf } from './historyEntry';

/** The edit that takes one change back, or why that cannot be done. */
function reverse(
  change: LineChange,
  entry: HistoryEntry,
  current: TaskLine | undefined,
  history: readonly HistoryEntry[],
  exact: boolean,
): Edit | RefusalReason {
  const { id, before, after, at, movedTo, returnsFrom } = change;
  const restored = { id, raw: before ?? returnsFrom?.raw ?? null, at };
  if (current && current.raw === after) return restored;

  const steps = stepsOf(history, id);
  const later = steps.slice(steps.findIndex((step) => step.change === change) + 1);
  const last = later.at(-1);
  const wasElsewhere = later.some((step) => isExternal(step.entry));
  if (!current) {
    const whereNow = last ? last.change.movedTo : movedTo;
    if (after === null)
      return whereNow?.raw === movedTo?.raw ? { ...restored, returnsFrom: movedTo } : 'changedSince';
    if (wasElsewhere && whereNow) return 'archivedElsewhere';
    if (wasElsewhere) return last?.change.lookalike ? 'changedElsewhere' : 'removedElsewhere';
    // Archived here since, as happens by itself after a tick.
    return whereNow?.destination === ARCHIVE && whereNow.raw === after
      ? { ...restored, returnsFrom: whereNow }
      : 'changedSince';
  }

  if (wasElsewhere) return 'changedElsewhere';
  if (entry.changes.some(({ copy }) => copy?.id === id)) return 'copyEdited';
  if (exact || after === null) return 'changedSince';
  if (restored.raw === null) return restored;
  const { raw, conflict } = mergeLine(after, restored.raw, current.raw);
  return conflict ? 'changedSince' : { id, raw };
}

interface UndoOptions {
  /** Only these of the entry's changes. */
  changes?: readonly LineChange[];
  /** Refuse if a line is not as the change left it, even where the user's later edits could be kept. */
  exact?: boolean;
  kind?: 'undone' | 'redone';
}

/** All or nothing: half an undo could take a next copy away and leave its task done. */
export const undoEntry =
  (
    entry: HistoryEntry,
    { changes = entry.changes, exact = false, kind = 'undone' }: UndoOptions = {},
  ): Command =>
  ({ lines, history }) => {
    const current = indexById(
      tasksWithIds(
        lines,
        changes.map(({ id }) => id),
      ),
    );
    const isWhole = changes === entry.changes;
    const title = isWhole ? entry.outcome.title : shortTitle(changes[0]?.before ?? changes[0]?.after ?? '');
    const edits: Edit[] = [];
    for (const change of changes) {
      const edit = reverse(change, entry, current.get(change.id), history, exact);
      if (typeof edit === 'string') return { refusal: edit, title };
      edits.push(edit);
    }
    // Lines that the change had fetched from another file go back there.
    const fetched = changes.filter(({ returnsFrom }) => returnsFrom);
    const destination = fetched[0]?.returnsFrom?.destination;
    return {
      edits,
      outcome: { kind, count: isWhole ? entry.outcome.count : 1, title },
      transfer: destination ? { destination, ids: fetched.map(({ id }) => id) } : undefined,
    };
  };
