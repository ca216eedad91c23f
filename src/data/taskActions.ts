import { completionHaptic } from '../device/feedback';
import { type Edit, type Effect, addition } from '../todotxt/commands/edits';
import type { Day } from '../todotxt/dates/days';
import { copyMadeBy, nextCopy } from '../todotxt/dates/recurrence';
import { dayInSentence, plural } from '../todotxt/display/labels';
import { type LineEdit, complete, reopen, setDue } from '../todotxt/line/lineEdits';
import { type TaskLine, parseLine } from '../todotxt/line/taskLine';
import { showToast } from '../ui/toast';
import { currentDay, useCalendar } from './calendar';
import { withErrorToast } from './problems';
import { readAgain } from './queryClient';
import { askIfFirstDate } from './reminderPermission';
import { useSettings } from './settings';
import { learnTypedNames } from './suggestionIndex';
import { findTask, holdRow, releaseRows, useTaskList } from './taskList';
import { saveNow } from './todoFile';
import { change } from './undoable';
import { todoWriter } from './writer';

const AUTO_ARCHIVE_AFTER_MS = 500;

export const spokenDay = (day: Day) => dayInSentence(day, currentDay(), useCalendar.getState().region);

async function archive(): Promise<number> {
  try {
    return await todoWriter().archive();
  } finally {
    // Whatever a failure left undone is retried, and shown, like any other save.
    void saveNow().then(readAgain);
  }
}

export const archiveNow = withErrorToast(async () => {
  const count = await archive();
  showToast({ message: count ? `Archived ${plural(count, 'task')}` : 'No completed tasks to archive' });
});

/** A change to tasks in the user's own words, with all that follows from one. */
export function changeTasks(edits: readonly Edit[], message: string): Effect[] {
  releaseRows();
  const effects = change(edits, message);
  learnTypedNames(effects);
  askIfFirstDate(effects).catch(() => {});
  archiveIfWanted(effects);
  return effects;
}

function archiveIfWanted(effects: readonly Effect[]) {
  const completed = effects.some(({ before, after }) => after?.completed && !before?.completed);
  if (completed && useSettings.getState().autoArchive)
    setTimeout(withErrorToast(archive), AUTO_ARCHIVE_AFTER_MS);
}

/** The lines that stand for an open task once it is completed, and what to say about it. */
export function completion(task: TaskLine) {
  const today = currentDay();
  const copy = nextCopy(task, today);
  const { due, start } = parseLine(copy ?? '');
  const next = due ? `is due ${spokenDay(due)}` : start && `starts ${spokenDay(start)}`;
  completionHaptic();
  return {
    done: complete(task.raw, today),
    copies: copy ? [copy] : [],
    message: next ? `Done. Next one ${next}` : 'Done',
  };
}

/** Reopening a task takes back the copy that completing it made, if nobody has touched that. */
export function removalOfCopy(done: TaskLine): Edit[] {
  const untouched = copyMadeBy(done);
  const copy = useTaskList.getState().tasks.findLast(({ raw }) => raw === untouched);
  return copy ? [{ id: copy.id, raw: null }] : [];
}

export function toggleTask(id: number): void {
  const task = findTask(id);
  if (!task) return;
  holdRow(id);
  if (task.completed) {
    change([{ id, raw: reopen(task.raw) }, ...removalOfCopy(task)], 'Reopened');
  } else {
    const { done, copies, message } = completion(task);
    archiveIfWanted(change([{ id, raw: done }, ...copies.map(addition)], message));
  }
}

export const deleteTask = (id: number) => void changeTasks([{ id, raw: null }], 'Deleted');

export function editMessage(before: TaskLine, raw: string): string {
  const { due, rec } = parseLine(raw);
  if (!due || due === before.due) return 'Saved';
  const moved = `Due ${spokenDay(due)}`;
  return rec?.strict && before.due ? `${moved}. Later repeats move too` : moved;
}

export function editTask(id: number, edit: LineEdit): void {
  const task = findTask(id);
  if (!task) return showToast({ message: 'That task was removed elsewhere.', failure: true });
  const raw = edit(task.raw);
  changeTasks([{ id, raw }], editMessage(task, raw));
}

/** A strict repeat stays, because moving it would shift every later one. */
export function moveToToday(overdue: readonly TaskLine[]): void {
  const today = currentDay();
  const chosen = new Set(overdue);
  const tasks = useTaskList.getState().tasks.filter((task) => chosen.has(task));
  const edits = tasks
    .filter(({ rec }) => !rec?.strict)
    .map(({ id, raw }) => ({ id, raw: setDue(raw, today) }));
  const strict = tasks.length - edits.length;
  const message = [
    edits.length && `Moved ${plural(edits.length, 'task')} to today`,
    strict && `Left ${plural(strict, 'strict repeat')} alone`,
  ]
    .filter(Boolean)
    .join('. ');
  if (edits.length) changeTasks(edits, message);
  else if (strict) showToast({ message });
}
