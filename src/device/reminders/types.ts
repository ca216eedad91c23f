import type { Day } from '../../todotxt/dates/days';
import type { ReminderPermission, ReminderScheduler } from '../../todotxt/views/reminderScheduler';

export interface BadgeDay {
  day: Day;
  count: number;
}

export interface DeviceReminders extends ReminderScheduler {
  /** Shows the system's question, if it may still be asked. */
  askPermission(): Promise<ReminderPermission>;
  /** The system page where notifications are allowed. A browser has none to open. */
  openPermissionPage?(): Promise<void>;
  /** Android 12 and later: without this permission, reminders can be late. */
  exactAlarms?: { allowed(): Promise<boolean>; openPage(): Promise<void> };
  /** Reports the id of each tapped reminder once, including one that started the app. */
  onTap(listener: (id: string) => void): () => void;
  /** Today's count first, then each coming day's, for platforms that can change it at midnight. */
  showBadge(days: readonly BadgeDay[]): Promise<void>;
}
