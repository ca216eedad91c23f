import { indexById } from '../../lib/collections';
import { copyMadeBy, daysPostponedPast, nextCopy } from '../dates/recurrence';
import { shortTitle } from '../display/display';
import { changedFields } from '../line/fields';
import { complete, reopen } from '../line/lineEdits';
import { copyChainFinder } from '../line/nextCopies';
import { type TaskLine, parseLine } from '../line/taskLine';
import { type CommandContext, type CommandResult, onTasks, outcomeFor } from './command';
import { type Edit, type TaskRef, refOf } from './edits';
import { formerLines, stepsOf } from './historyEntry';

/** The copy that the task's last tick made, wherever it is now. Null if it made none, or that was deleted. */
function recordedCopy(id: number, { history, lines }: CommandContext): TaskRef | null {
  const copy = stepsOf(history, id).findLast(({ change }) => change.copy)?.change.copy;
  const last = copy && stepsOf(history, copy.id).at(-1)?.change;
  return copy && (last?.movedTo || lines.some((line) => line.id === copy.id)) ? copy : null;
}

/** Gives a function from a line to that line and the next copies that its ticks have left in the list. */
export function copyChainsIn(context: CommandContext) {
  let byId: Map<number, TaskLine> | undefined;
  let byText: ReturnType<typeof copyChainFinder> | undefined;
  return function chainOf(task: TaskLine): TaskLine[] {
    if (!task.completed || !task.rec) return [task];
    // The history knows a copy however much it was edited. Its text has to do for a tick made before that.
    const recorded = stepsOf(context.history, task.id).findLast(({ change }) => change.copy)?.change.copy;
    if (!recorded) return (byText ??= copyChainFinder(context.lines, context.lines))(task);
    const copy = (byId ??= indexById(context.lines)).get(recorded.id);
    byId.delete(recorded.id);
    return copy ? [task, ...chainOf(copy)] : [task];
  };
}

/** `tasks` may hold lines that are not saved yet, as when a tick is typed in an editor. */
export function completion(tasks: readonly TaskLine[], context: CommandContext): CommandResult {
  const { today } = context;
  const copies: TaskLine[] = [];
  const edits = tasks.map((task): Edit => {
    const standing = task.rec && recordedCopy(task.id, context);
    const next = standing ? null : nextCopy(task, today);
    if (next) copies.push(parseLine(next));
    const copy = next ? copies.at(-1) : standing;
    return { id: task.id, raw: complete(task.raw, today), copy: copy ? refOf(copy) : undefined };
  });

  const outcome = outcomeFor('completed', tasks);
  const [task] = tasks;
  if (task && tasks.length === 1) {
    outcome.day = copies[0]?.due ?? copies[0]?.start ?? undefined;
    outcome.wasLast = !!task.rec && !nextCopy(task, today);
    outcome.skippedDays = daysPostponedPast(task);
  }
  const overdue = copies.filter(({ due, start }) => (due ?? start ?? today) < today);
  if (overdue.length) outcome.followUp = { kind: 'skipMissed', ids: overdue.map(({ id }) => id) };
  return { edits: [...edits, ...copies.map(refOf)], outcome };
}

/** A next copy that nobody has touched goes. One that was edited or ticked stays, and is not made again. */
export function reopening(tasks: readonly TaskLine[], context: CommandContext): CommandResult {
  const chainOf = copyChainsIn(context);
  const edits = tasks.flatMap((task): Edit[] => {
    const [, copy] = chainOf(task);
    const reopened = { id: task.id, raw: reopen(task.raw) };
    // The done line may have been edited since its tick, so each line that it has had is tried.
    const isUntouched =
      copy &&
      [task, ...formerLines(stepsOf(context.history, task.id))]
        .flatMap((line) => copyMadeBy(line) ?? [])
        .some((given) => changedFields(given, copy.raw).every((field) => field === 'created'));
    return isUntouched
      ? [reopened, { id: copy.id, raw: null }]
      : [{ ...reopened, copy: copy && refOf(copy) }];
  });
  return { edits, outcome: outcomeFor('reopened', tasks) };
}

export const completeTasks = (ids: readonly number[]) =>
  onTasks(ids, (tasks, context) => {
    const open = tasks.filter(({ completed }) => !completed);
    return open.length
      ? completion(open, context)
      : { refusal: 'completedElsewhere', title: shortTitle(tasks[0]!.raw) };
  });

export const reopenTasks = (ids: readonly number[]) =>
  onTasks(ids, (tasks, context) =>
    reopening(
      tasks.filter(({ completed }) => completed),
      context,
    ),
  );
