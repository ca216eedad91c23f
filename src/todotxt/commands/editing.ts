import { shiftDay } from '../dates/days';
import { expectedDoneDay, nextOccurrence } from '../dates/recurrence';
import { setDue, setRecurrence } from '../dates/scheduleEdits';
import { shortTitle } from '../display/display';
import { changedFields } from '../line/fields';
import {
  type LineEdit,
  priorityWhenOpen,
  renameName,
  reopen,
  setCreationDate,
  setTag,
} from '../line/lineEdits';
import { sameName } from '../line/names';
import { seriesKey } from '../line/nextCopies';
import { type TaskLine, isCompleted, isOpenRepeat, namesOf, parseLine } from '../line/taskLine';
import { hasWords } from '../line/words';
import { type Command, type CommandResult, type Outcome, onTasks, outcomeFor } from './command';
import { addition, refOf } from './edits';
import { type HistoryEntry, isExternal } from './historyEntry';

export const addTasks =
  (raws: readonly string[]): Command =>
  () => {
    const edits = raws.map(addition);
    return { edits, outcome: outcomeFor('added', edits) };
  };

/** For typed lines, of which a date alone is a slip. */
export const captureTasks = (raws: readonly string[]): Command =>
  raws.length && !raws.some(hasWords) ? () => ({ refusal: 'noWords', title: '' }) : addTasks(raws);

/** An archived line as a new task. Its old dates would only make it overdue, and its repeat goes on without it. */
export const addAgain =
  (archived: string, addCreationDate: boolean): Command =>
  (context) => {
    const { today, lines } = context;
    const task = parseLine(isCompleted(archived) ? reopen(archived) : archived);
    let raw = setTag(task.raw, 'uuid', null);
    if (task.due && task.due < today) raw = setTag(setDue(raw, null), 't', null);
    const stillRepeats =
      task.rec && lines.some((line) => isOpenRepeat(line) && seriesKey(line) === seriesKey(task));
    if (stillRepeats) raw = setRecurrence(raw, null, today);
    return addTasks([setCreationDate(raw, addCreationDate ? today : null)])(context);
  };

/** `seenAt` is when an editor opened. What has changed elsewhere since then is not the line that the user means. */
export const deleteTasks = (ids: readonly number[], seenAt = Infinity) =>
  onTasks(ids, (tasks, { history }) => {
    const outcome = outcomeFor('deleted', tasks);
    const isUnseen = (entry: HistoryEntry) =>
      entry.time > seenAt && isExternal(entry) && entry.changes.some(({ id }) => ids.includes(id));
    if (history.some(isUnseen)) return { refusal: 'changedElsewhere', title: outcome.title };
    return { edits: tasks.map(({ id }) => ({ id, raw: null })), outcome };
  });

/** Describes edited lines by what changed in all of them. */
export function outcomeOfEdits(pairs: readonly { before: TaskLine; after: TaskLine }[]): Outcome {
  const afters = pairs.map(({ after }) => after);
  const [first] = pairs;
  const changed = first ? changedFields(first.before.raw, first.after.raw) : [];
  if (!first || changed.includes('words')) return outcomeFor('edited', afters);
  if (first.before.due !== first.after.due) {
    const postponed = afters.filter(({ was }) => was).map(({ id }) => id);
    const followUp = postponed.length ? ({ kind: 'moveSeries', ids: postponed } as const) : undefined;
    return { ...outcomeFor('dated', afters), day: first.after.due ?? undefined, followUp };
  }
  if (changed.join() === 'priority')
    return { ...outcomeFor('prioritised', afters), value: priorityWhenOpen(first.after.raw) ?? undefined };
  return outcomeFor(
    changed.length && changed.every((field) => /^[+@]/.test(field)) ? 'named' : 'edited',
    afters,
  );
}

function applyToEach(tasks: readonly TaskLine[], edit: LineEdit): CommandResult {
  const pairs = tasks.flatMap((before) => {
    const raw = edit(before.raw);
    // An edit that would leave nothing of a line is no way to delete it.
    return raw === before.raw || !raw.trim() ? [] : { before, after: parseLine(raw, before.id) };
  });
  return { edits: pairs.map(({ after }) => refOf(after)), outcome: outcomeOfEdits(pairs) };
}

export const editTasks = (ids: readonly number[], edit: LineEdit) =>
  onTasks(ids, (tasks) => applyToEach(tasks, edit));

export const renameEverywhere =
  (from: string, to: string): Command =>
  ({ lines }) => {
    const named = lines.filter((task) => namesOf(task).some((name) => sameName(name, from)));
    const { edits } = applyToEach(named, (raw) => renameName(raw, from, to));
    return { edits, outcome: { kind: 'renamed', count: edits.length, title: from, value: to } };
  };

/** Moves repeats on without a tick: by one occurrence, or past all that were missed. */
export const skipOccurrences = (ids: readonly number[], which: 'one' | 'missed') =>
  onTasks(ids, (tasks, { today }) => {
    const limit = which === 'missed' ? shiftDay(today, -1) : undefined;
    const skipped = tasks.flatMap((task) => {
      const raw = task.completed ? null : nextOccurrence(task, expectedDoneDay(task, today), limit);
      return raw ? parseLine(raw, task.id) : [];
    });
    const [first] = skipped;
    if (!first) return { refusal: 'lastOccurrence', title: shortTitle(tasks[0]!.raw) };
    return {
      edits: skipped.map(refOf),
      outcome: { ...outcomeFor('skipped', skipped), day: first.due ?? first.start ?? undefined },
    };
  });
