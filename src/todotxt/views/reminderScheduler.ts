export type ReminderPermission = 'granted' | 'denied' | 'unasked';

export interface ReminderScheduler {
  /** How many reminders the platform lets us keep pending. */
  readonly cap: number;
  schedule(id: string, fireAt: Date, title: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The ids of the reminders that the platform really holds. */
  pending(): Promise<string[]>;
  /** The ids of those that have been shown and not dismissed. */
  delivered(): Promise<string[]>;
  withdraw(id: string): Promise<void>;
  /** For a platform that shows nothing by itself. It is called once the pending reminders have been checked. */
  showDue?(now: Date): Promise<void>;
  permission(): Promise<ReminderPermission>;
}
