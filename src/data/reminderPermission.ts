import { create } from 'zustand';
import { reminders } from '../device/reminders';
import { logError } from '../lib/errorLog';
import type { LineChange } from '../todotxt/commands/edits';
import { parseLine } from '../todotxt/line/taskLine';
import type { ReminderPermission } from '../todotxt/views/reminderScheduler';
import { dismiss, useSettings } from './stored/settings';

interface Permissions {
  /** Null until it has been looked up. */
  permission: ReminderPermission | null;
  exactAlarms: boolean;
}

export const useReminderPermission = create<Permissions>(() => ({ permission: null, exactAlarms: true }));

export async function lookUpPermission(): Promise<void> {
  try {
    const exactAlarms = (await reminders.exactAlarms?.allowed()) ?? true;
    useReminderPermission.setState({ permission: await reminders.permission(), exactAlarms });
  } catch (error) {
    logError('looking up the notification permission', error);
  }
}

export async function turnRemindersOn(): Promise<void> {
  if (useReminderPermission.getState().permission === 'denied') await reminders.openPermissionPage?.();
  else useReminderPermission.setState({ permission: await reminders.askPermission() });
}

/** The first date or time that the user sets is the moment when the question makes sense. */
export async function askIfFirstDate(changes: readonly LineChange[]): Promise<void> {
  const setsDate = (change: LineChange) => {
    const [before, after] = [parseLine(change.before ?? ''), parseLine(change.after ?? '')];
    return after.due && (after.due !== before.due || after.reminder !== before.reminder);
  };
  if (useSettings.getState().dismissed.includes('reminderPrompt') || !changes.some(setsDate)) return;
  dismiss('reminderPrompt', 'reminderBanner');
  if ((await reminders.permission()) === 'unasked') await turnRemindersOn();
}
