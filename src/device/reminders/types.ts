import type { Day } from '../../todotxt/dates/days';
import type { ReminderPermission, ReminderScheduler } from '../../todotxt/views/reminderScheduler';
import type { BackgroundHandlers, OutsideAction } from '../outsideAction';

export interface BadgeDay {
  day: Day;
  count: number;
}

export const REMINDER_BUTTONS = { done: 'Done', tomorrow: 'Tomorrow' };

export type ReminderResponse = OutsideAction | { action: 'open'; taskKey: string };

/** A reminder's id finds its task, and it can be answered only once. */
export function responseTo(id: string, title: string, button: string | undefined): ReminderResponse {
  return button === 'done' || button === 'tomorrow'
    ? { action: button, taskKey: id, title, source: 'reminder', token: id }
    : { action: 'open', taskKey: id };
}

export interface DeviceReminders extends ReminderScheduler {
  /** Shows the system's question, if it may still be asked. */
  askPermission(): Promise<ReminderPermission>;
  /** The system page where notifications are allowed. A browser has none to open. */
  openPermissionPage?(): Promise<void>;
  /** Android 12 and later: without this permission, reminders can be late. */
  exactAlarms?: { allowed(): Promise<boolean>; openPage(): Promise<void> };
  /** Reports each tap on a reminder or its buttons, including one that started the app. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
  /** Android only: has the buttons work while the app has no screen. Called from the entry file. */
  register?(handlers: BackgroundHandlers): void;
  /** Browsers only: calls back when a reminder falls due, so that it is checked against the list before it shows. */
  onDue?(listener: () => void): void;
  /** Tells the user something while the app has no screen. */
  showNote(text: string): Promise<void>;
  /** Today's count first, then each coming day's, for platforms that can change it at midnight. */
  showBadge(days: readonly BadgeDay[]): Promise<void>;
}
