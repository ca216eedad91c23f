import { indexById } from '../../lib/collections';
import { shortTitle } from '../display/display';
import { complete, reopen } from '../line/lineEdits';
import { type TaskLine, parseLine } from '../line/taskLine';
import { type Command, type CommandContext, type CommandResult, tasksWithIds } from './command';
import { completion, copyChainsIn, reopening } from './completion';
import { deleteTasks, outcomeOfEdits } from './editing';
import { ARCHIVE, addition, refOf } from './edits';
import { isExternal, stepsOf } from './historyEntry';
import { mergeEdits } from './mergeEdits';

/** An `x ` typed before a line, or removed from it, does all that the ring does. */
function asCommandResult(before: TaskLine, typed: TaskLine, context: CommandContext): CommandResult {
  if (typed.completed && !before.completed) {
    return completion([parseLine(reopen(typed.raw), typed.id)], {
      ...context,
      today: typed.completionDate ?? context.today,
    });
  }
  if (typed.completed || !before.completed)
    return { edits: [refOf(typed)], outcome: outcomeOfEdits([{ before, after: typed }]) };

  const { edits, outcome } = reopening([before], context);
  // With only the x removed, the completion date would pass for a creation date.
  const leftDate = !!before.completionDate && typed.raw.trimStart().startsWith(before.completionDate);
  const keptBothDates =
    leftDate && (!before.creationDate || !!parseLine(`x ${typed.raw.trimStart()}`).creationDate);
  const raw = reopen(keptBothDates ? `x ${typed.raw.trimStart()}` : complete(typed.raw, context.today));
  return { edits: edits.map((edit) => (edit.id === typed.id ? { ...edit, raw } : edit)), outcome };
}

/** Fits an editor's result to what has become of its task since the editor opened on `base`. */
function reconciled(id: number, base: string, own: CommandResult, context: CommandContext): CommandResult {
  const [current] = tasksWithIds(context.lines, [id]);
  if (current?.raw === base) return own;
  const ours = own.edits.flatMap((edit) => (edit.raw === null ? [] : parseLine(edit.raw, edit.id)));
  const last = stepsOf(context.history, id).at(-1);
  const archived =
    !current && last?.change.movedTo?.destination === ARCHIVE && parseLine(last.change.movedTo.raw, id);
  const theirs = current || archived;

  if (!theirs) {
    // Deleted, or replaced by a line that only may be the same task. Either way the edited line stays.
    const lookalike = last?.change.lookalike;
    return {
      ...own,
      disputes: lookalike && [{ base, ours: refOf(ours[0]!), theirs: lookalike.raw, lookalike }],
    };
  }
  const { edits, disputes, overruled } = mergeEdits(
    base,
    ours,
    copyChainsIn(context)(theirs),
    (line) => line === archived,
  );
  const merged = indexById(edits);
  return {
    outcome: own.outcome,
    edits: [...own.edits.filter((edit) => !merged.has(edit.id)), ...edits],
    // The user's own action on the task is not a change from elsewhere.
    disputes: last && !isExternal(last.entry) ? [] : disputes,
    overruled,
  };
}

/** Saves an editor's lines in place of the task that read `base` when it opened. With none, deletes the task. */
export const saveDraft =
  (id: number, base: string, raws: readonly string[]): Command =>
  (context) => {
    const [raw, ...others] = raws;
    if (raw === undefined) {
      const [current] = tasksWithIds(context.lines, [id]);
      return current && current.raw !== base
        ? { refusal: 'changedElsewhere', title: shortTitle(base) }
        : deleteTasks([id])(context);
    }
    const result = reconciled(
      id,
      base,
      asCommandResult(parseLine(base, id), parseLine(raw, id), context),
      context,
    );
    return { ...result, edits: [...result.edits, ...others.map(addition)] };
  };
