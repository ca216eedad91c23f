import { create } from 'zustand';
import { reminders } from '../device/reminders';
import type { Effect } from '../todotxt/commands/edits';
import type { ReminderPermission } from '../todotxt/views/reminderScheduler';
import { dismiss, useSettings } from './settings';

export const REMINDER_OFFER = 'reminder offer';
const ASKED_ONCE = 'reminder question';

interface Permissions {
  /** Null until it has been looked up. */
  permission: ReminderPermission | null;
  exactAlarms: boolean;
}

export const useReminderPermission = create<Permissions>(() => ({ permission: null, exactAlarms: true }));

export async function lookUpPermission(): Promise<void> {
  const exactAlarms = (await reminders.exactAlarms?.allowed()) ?? true;
  useReminderPermission.setState({ permission: await reminders.permission(), exactAlarms });
}

export async function turnRemindersOn(): Promise<void> {
  if (useReminderPermission.getState().permission === 'denied') await reminders.openPermissionPage?.();
  else useReminderPermission.setState({ permission: await reminders.askPermission() });
}

/** The first date or time that the user sets is the moment when the question makes sense. */
export async function askIfFirstDate(effects: readonly Effect[]): Promise<void> {
  const dated = effects.some(
    ({ before, after }) => after?.due && (after.due !== before?.due || after.reminder !== before.reminder),
  );
  if (!dated || useSettings.getState().dismissed.includes(ASKED_ONCE)) return;
  dismiss(ASKED_ONCE);
  dismiss(REMINDER_OFFER);
  if ((await reminders.permission()) === 'unasked') await turnRemindersOn();
}
