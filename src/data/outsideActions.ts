/** Buttons outside the app: on a reminder, or on the widget. They need no screen. */
import { AppState } from 'react-native';
import type { OutsideAction } from '../device/outsideAction';
import { reminders } from '../device/reminders';
import { logged } from '../lib/errorLog';
import { realTiming } from '../lib/timing';
import type { Command } from '../todotxt/commands/command';
import { completeTasks } from '../todotxt/commands/completion';
import { editTasks } from '../todotxt/commands/editing';
import { shiftDay } from '../todotxt/dates/days';
import { postpone } from '../todotxt/dates/scheduleEdits';
import { taskWithKey } from '../todotxt/line/taskKeys';
import { showToast } from '../ui/toast';
import { currentDay } from './calendar';
import { finishEditing } from './editing';
import { keyedTasks, navigationRef, showTaskWithKey } from './navigation';
import { syncOutsideNow } from './outsideSync';
import { dispatcher, openLists } from './services';
import { startCore, useHasStarted } from './startup';

// Android may freeze a process with no screen after ten seconds, and the edit has to be in the journal by then.
const LONGEST_READ_MS = 4000;

const COMMANDS: Record<OutsideAction['action'], (ids: number[]) => Command> = {
  done: completeTasks,
  tomorrow: (ids) => editTasks(ids, (raw) => postpone(raw, shiftDay(currentDay(), 1))),
};

/** A list whose file does not answer in time counts with the last text read. */
async function readEveryList() {
  const wereOpen = openLists.areAllOpen;
  await startCore();
  const reads = wereOpen ? Promise.all(openLists.lists.map((list) => list.refresh())) : openLists.allRead;
  await Promise.race([reads, realTiming.sleep(LONGEST_READ_MS)]);
  if (!openLists.areAllOpen) await openLists.allRead;
}

// A background task may end at any moment after it answers, so nothing is left to a timer.
async function saveAndSync() {
  await Promise.all([syncOutsideNow(), ...openLists.lists.map((list) => list.save())]);
}

/** Reads every list, and brings the widget, the badge and reminders into step. Never rejects. */
export async function refreshInBackground(): Promise<void> {
  await readEveryList().then(saveAndSync).catch(logged('refreshing in the background'));
}

async function sayTaskHasChanged(title: string) {
  const message = `${title || 'That task'} has since changed, so nothing was done.`;
  if (useHasStarted.getState() && AppState.currentState !== 'background')
    showToast({ message, failure: true });
  else await reminders.showNote(message).catch(logged('showing a note'));
}

async function perform({ action, taskKey, title, source, token }: OutsideAction) {
  await readEveryList();
  // A tick asks the history whether a repeat has had its next copy already.
  await Promise.all(openLists.lists.map(({ history }) => history.load()));
  const task = taskWithKey(taskKey, keyedTasks());
  const list = task && openLists.listOf(task.id);
  if (list) dispatcher.dispatch(list, COMMANDS[action]([task.id]), { source, token });
  else if (!dispatcher.hasHandled(token)) await sayTaskHasChanged(title);

  // Android leaves a reminder up after its button. Syncing would too, while an identical task is still open.
  if (source === 'reminder') await reminders.withdraw(taskKey).catch(logged('withdrawing a reminder'));
  await saveAndSync();
  if (list && action === 'done') await dispatcher.archiveQuietly(list);
}

/** Android reports one press to the background task and to the app's listener. The journal covers restarts. */
const actionsByToken = new Map<string, Promise<unknown>>();

/** Never rejects. */
export async function handleOutsideAction(action: OutsideAction): Promise<void> {
  if (!actionsByToken.has(action.token))
    actionsByToken.set(action.token, perform(action).catch(logged('a button outside the app')));
  await actionsByToken.get(action.token);
}

let stopFollowing: (() => void) | undefined;
let tappedTaskKey: string | null = null;

/** On Android a tap can find the runtime alive and its screens gone. It then waits for the new ones. */
function showTappedTask() {
  if (!tappedTaskKey || !navigationRef.isReady()) return;
  if (openLists.current && finishEditing()) showTaskWithKey(tappedTaskKey);
  tappedTaskKey = null;
}

/** Each time that screens can be shown. */
export function followReminderTaps(): void {
  stopFollowing ??= reminders.onResponse((response) => {
    if (response.action !== 'open') return void handleOutsideAction(response);
    tappedTaskKey = response.taskKey;
    showTappedTask();
  });
  showTappedTask();
}
