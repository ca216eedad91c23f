/** What rows, Task detail, the selection bar and the keyboard ask of the dispatch. */
import type { GestureResponderEvent } from 'react-native';
import { plural } from '../../lib/text';
import { tasksWithIds } from '../../todotxt/commands/command';
import { completeTasks, reopenTasks } from '../../todotxt/commands/completion';
import { deleteTasks, editTasks, renameEverywhere, skipOccurrences } from '../../todotxt/commands/editing';
import { ARCHIVE } from '../../todotxt/commands/edits';
import { shiftDay } from '../../todotxt/dates/days';
import { postpone } from '../../todotxt/dates/scheduleEdits';
import { shortTitle } from '../../todotxt/display/display';
import type { LineEdit } from '../../todotxt/line/lineEdits';
import { isName } from '../../todotxt/line/names';
import { type TaskLine, isOpenRepeat, rawsOf } from '../../todotxt/line/taskLine';
import { showToast } from '../../ui/toast';
import { holdLayout } from '../../ui/underTheFinger';
import { currentDay } from '../calendar';
import { finishEditing } from '../editing';
import { currentList, listLabel } from '../listStates';
import { withErrorToast } from '../problems';
import { hasName } from '../renaming';
import { stopSelecting } from '../selection';
import { dispatcher, openLists } from '../services';
import { ask, askForText, openSheet } from '../sheets';
import { askWhereArchiveGoes } from './addingLists';

export function setCompleted(ids: readonly number[], completed: boolean): boolean {
  // A key or a screen reader ticks without a touch.
  holdLayout();
  return dispatcher.dispatchOnTasks(ids, completed ? completeTasks : reopenTasks);
}

export const changeTasks = (ids: readonly number[], edit: LineEdit) =>
  dispatcher.dispatchOnTasks(ids, (own) => editTasks(own, edit));

export const removeTasks = (ids: readonly number[], seenAt?: number) =>
  dispatcher.dispatchOnTasks(ids, (own) => deleteTasks(own, seenAt));

/** 0 is today. */
export const postponeTasks = (ids: readonly number[], daysAhead: number) =>
  changeTasks(ids, (raw) => postpone(raw, shiftDay(currentDay(), daysAhead)));

export const skipThisOne = (ids: readonly number[]) =>
  dispatcher.dispatchOnTasks(ids, (own) => skipOccurrences(own, 'one'));

export const idsOf = (tasks: readonly { id: number }[]) => tasks.map(({ id }) => id);

export const archiveTasks = withErrorToast(async (ids: readonly number[]): Promise<unknown> => {
  const homeless = openLists.lists.find(
    ({ record, lines }) => !record.done && tasksWithIds(lines, ids).length,
  );
  if (homeless) return askWhereArchiveGoes(homeless, () => archiveTasks(ids));
  return ids.length
    ? dispatcher.transfer(ids, ARCHIVE)
    : showToast({ message: 'No completed tasks to archive' });
});

export function archiveCompleted(): Promise<void> {
  finishEditing();
  return archiveTasks(idsOf(currentList().lines.filter(({ completed }) => completed)));
}

/** How a sheet names the tasks that it is for. */
const subjectOf = (tasks: readonly TaskLine[]) =>
  tasks.length === 1 ? shortTitle(tasks[0]!.raw) : plural(tasks.length, 'task');

/** An action on a selection ends it. */
const editingAll = (tasks: readonly TaskLine[]) => (edit: LineEdit) =>
  changeTasks(idsOf(tasks), edit) && stopSelecting();

/** Ticks the tasks, or unticks them if they are all done. */
export function toggleAll(tasks: readonly TaskLine[]): void {
  const isAnyOpen = tasks.some(({ completed }) => !completed);
  if (setCompleted(idsOf(tasks), isAnyOpen)) stopSelecting();
}

export const deleteAll = (tasks: readonly TaskLine[]) => removeTasks(idsOf(tasks)) && stopSelecting();

export function pickFieldFor(
  tasks: readonly TaskLine[],
  field: 'due' | 'priority',
  press?: GestureResponderEvent,
): void {
  const [first] = tasks;
  if (!first || !finishEditing()) return;
  // The picker shows a present value only if they all have it.
  const raw = tasks.every((task) => task[field] === first[field]) ? first.raw : '';
  const onSkip = tasks.every(isOpenRepeat) ? () => skipThisOne(idsOf(tasks)) && stopSelecting() : undefined;
  openSheet(
    {
      kind: 'field',
      field,
      raw,
      subject: subjectOf(tasks),
      postpones: true,
      onEdit: editingAll(tasks),
      onSkip,
    },
    press,
  );
}

export function pickNamesFor(tasks: readonly TaskLine[], press?: GestureResponderEvent): void {
  if (tasks.length)
    openSheet(
      { kind: 'names', raws: rawsOf(tasks), subject: subjectOf(tasks), onEdit: editingAll(tasks) },
      press,
    );
}

export function askWhereToMove(tasks: readonly TaskLine[], onMoved: () => void = stopSelecting): void {
  const ids = idsOf(tasks);
  const others = openLists.lists.filter(({ lines }) => tasksWithIds(lines, ids).length < ids.length);
  const answers = others.map((list) => ({
    label: listLabel(list),
    run: async () => (await dispatcher.transfer(ids, list.id)) && onMoved(),
  }));
  if (ids.length) ask({ title: `Move ${subjectOf(tasks)} to`, answers, decline: 'Cancel' });
}

export function askToRename(name: string): void {
  const withSign = (typed: string) => (/^[+@]/.test(typed.trim()) ? '' : name.charAt(0)) + typed.trim();
  // A name that was met in Today may belong to another list than the current one.
  const list = [currentList(), ...openLists.lists].find((each) => hasName(each, name)) ?? currentList();
  askForText({
    title: `Rename ${name}`,
    message: `Every task in ${list.name} that has it gets the new name. The archive stays as it is.`,
    label: 'New name',
    initial: name,
    submit: 'Rename',
    faultOf: (typed) => (isName(withSign(typed)) ? null : 'A name is one word, with no spaces'),
    onSubmit: (typed) => dispatcher.dispatch(list, renameEverywhere(name, withSign(typed))),
  });
}
