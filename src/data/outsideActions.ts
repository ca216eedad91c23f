/** Buttons outside the app: on a reminder, or on the widget. They need no screen. */
import { AppState } from 'react-native';
import type { OutsideAction } from '../device/outsideAction';
import { reminders } from '../device/reminders';
import { logged } from '../lib/errorLog';
import type { Command } from '../todotxt/commands/command';
import { completeTasks } from '../todotxt/commands/completion';
import { editTasks } from '../todotxt/commands/editing';
import { shiftDay } from '../todotxt/dates/days';
import { postpone } from '../todotxt/dates/scheduleEdits';
import { taskWithKey } from '../todotxt/line/taskKeys';
import { showToast } from '../ui/toast';
import { currentDay } from './calendar';
import { finishEditing } from './editing';
import { keyedTasks, showTaskWithKey } from './navigation';
import { syncOutsideNow } from './outsideSync';
import { dispatcher, openLists } from './services';
import { startCore, useHasStarted } from './startup';

const COMMANDS: Record<OutsideAction['action'], (ids: number[]) => Command> = {
  done: completeTasks,
  tomorrow: (ids) => editTasks(ids, (raw) => postpone(raw, shiftDay(currentDay(), 1))),
};

/** Reads every list, and brings the widget, the badge and reminders into step. */
export async function refreshInBackground(): Promise<void> {
  await readEveryList();
  await saveAndSync();
}

async function readEveryList() {
  const wasRunning = openLists.areAllOpen;
  await startCore();
  await openLists.allRead;
  if (wasRunning) await Promise.all(openLists.lists.map((list) => list.refresh()));
}

// A background task may end at any moment after it answers, so nothing is left to a timer.
async function saveAndSync() {
  await Promise.all([syncOutsideNow(), ...openLists.lists.map((list) => list.save())]);
}

export async function handleOutsideAction({
  action,
  taskKey,
  title,
  source,
  token,
}: OutsideAction): Promise<void> {
  await readEveryList();
  if (dispatcher.hasHandled(token)) return saveAndSync();
  const task = taskWithKey(taskKey, keyedTasks());
  const list = task && openLists.listOf(task.id);
  await list?.history.load();
  if (list) dispatcher.dispatch(list, COMMANDS[action]([task.id]), { source, token });
  else {
    const message = `${title || 'That task'} has since changed, so nothing was done.`;
    if (useHasStarted.getState() && AppState.currentState !== 'background')
      showToast({ message, failure: true });
    else await reminders.showNote(message).catch(logged('showing a note'));
  }
  await saveAndSync();
  if (list && action === 'done') await dispatcher.archiveQuietly(list);
}

let stopFollowing: (() => void) | undefined;

/** Once screens can be shown. */
export function followReminderTaps(): void {
  stopFollowing ??= reminders.onResponse((response) => {
    if (response.action !== 'open') handleOutsideAction(response).catch(logged('a reminder’s button'));
    else if (openLists.current && finishEditing()) showTaskWithKey(response.taskKey);
  });
}
