/** The one task that is being edited, in its row or in Task detail. Leaving either saves it. */
import { create } from 'zustand';
import { privateStore } from '../device/privateStore';
import { type Edit, addition } from '../todotxt/commands/edits';
import { type LineEdit, reopen } from '../todotxt/line/lineEdits';
import { taskWithKey } from '../todotxt/line/taskKeys';
import { type TaskLine, parseLine } from '../todotxt/line/taskLine';
import { editedLines } from '../todotxt/line/typing';
import { hasWords } from '../todotxt/line/words';
import { showToast } from '../ui/toast';
import { currentDay } from './calendar';
import type { TabId } from './settings';
import { closeSheet } from './sheets';
import { isShaped, isText, storedState } from './storedState';
import { changeTasks, completion, deleteTask, editMessage, removalOfCopy, toggleTask } from './taskActions';
import { findTask, useTaskList } from './taskList';
import { todoWriter } from './writer';

export interface Editing {
  place: TabId | 'detail';
  /** The task as it was when the editor opened. */
  task: TaskLine;
  /** Tells apart the rows of a task that stands in two groups. */
  section?: string;
}

export const useEditing = create<{ editing: Editing | null; draft: string }>(() => ({
  editing: null,
  draft: '',
}));

interface KeptDraft {
  was: string;
  draft: string;
}

export const useKeptDraft = storedState<{ kept: KeptDraft | null }>(
  'draft',
  { kept: null },
  { kept: isShaped({ was: isText, draft: isText }) },
);

export function typeInDraft(draft: string): void {
  const { editing } = useEditing.getState();
  if (!editing) return;
  useEditing.setState({ draft });
  useKeptDraft.setState({ kept: { was: editing.task.raw, draft } });
}

export const editDraft = (edit: LineEdit) => typeInDraft(edit(useEditing.getState().draft));

export function cancelEditing(): void {
  // A tapped reminder or a link can end an edit under its picker, which would then change another task.
  closeSheet();
  useEditing.setState({ editing: null });
  if (useKeptDraft.getState().kept) useKeptDraft.setState({ kept: null });
}

/** Puts lines in place of the edited task. If it changed elsewhere meanwhile, that is a conflict like any other. */
function land(task: TaskLine, [raw, ...others]: string[], message: string, alongside: Edit[] = []) {
  const theirs = findTask(task.id)?.raw ?? task.raw;
  changeTasks([{ id: task.id, raw: raw ?? null }, ...others.map(addition), ...alongside], message);
  if (!raw || theirs === task.raw || theirs === raw) return;
  todoWriter().changeNotices({
    conflicts: [...useTaskList.getState().notices.conflicts, { ours: raw, theirs }],
  });
}

export function finishEditing(then?: 'toggle' | 'delete'): void {
  const { editing, draft } = useEditing.getState();
  if (!editing) return;
  cancelEditing();
  const { task } = editing;
  if (then === 'delete') return deleteTask(task.id);
  if (draft === task.raw && (!then || findTask(task.id))) return then && toggleTask(task.id);

  // Suggestions leave a space to type after. One that the line came with stays.
  const typed = /\s$/.test(task.raw) ? draft : draft.trimEnd();
  const [raw, ...others] = editedLines(typed, currentDay());
  if (!raw || (!others.length && !hasWords(raw) && hasWords(task.raw))) return deleteTask(task.id);
  const edited = parseLine(raw);
  if (!then) return land(task, [raw, ...others], editMessage(task, raw));
  if (edited.completed) return land(task, [reopen(raw), ...others], 'Reopened', removalOfCopy(task));
  const { done, copies, message } = completion(edited);
  land(task, [done, ...others, ...copies], message);
}

/** Any other action in a list ends an inline edit first, and so does one on the task whose detail is open. */
export function finishEditingFirst(actingOn?: number): void {
  const { editing } = useEditing.getState();
  if (editing?.place !== 'detail' || editing.task.id === actingOn) finishEditing();
}

export function startEditing(id: number, place: Editing['place'], section?: string): void {
  const { editing } = useEditing.getState();
  if (editing?.task.id === id) return useEditing.setState({ editing: { ...editing, place, section } });
  finishEditing();
  const task = findTask(id);
  if (task) useEditing.setState({ editing: { place, task, section }, draft: task.raw });
}

export const useIsDetailOpen = () => useEditing(({ editing }) => editing?.place === 'detail');

/** For an address or a tapped reminder. False if the task is no longer as it was. */
export function showTaskWithKey(key: string): boolean {
  closeSheet();
  const task = taskWithKey(key, useTaskList.getState().tasks);
  if (task) startEditing(task.id, 'detail');
  else showToast({ message: 'That task has since been changed or removed.', failure: true });
  return !!task;
}

/** An editor in which nothing has been typed yet follows its task. */
export function followEditedTask(): void {
  const { editing, draft } = useEditing.getState();
  const task = editing && draft === editing.task.raw && findTask(editing.task.id);
  if (task && task !== editing.task) useEditing.setState({ editing: { ...editing, task }, draft: task.raw });
}

/** Reopens an edit that a restart cut short, unless it is another browser tab's and still under way. */
export async function resumeEditing(): Promise<void> {
  const isFirstTab = await privateStore.claim('draft');
  const { kept } = useKeptDraft.getState();
  if (!kept || !isFirstTab) return;
  const task = useTaskList.getState().tasks.find(({ raw }) => raw === kept.was) ?? parseLine(kept.was);
  useEditing.setState({ editing: { place: 'detail', task }, draft: kept.draft });
}
