export type ReminderPermission = 'granted' | 'denied' | 'unasked';

export interface ReminderScheduler {
  /** How many reminders the platform lets us keep pending. */
  readonly cap: number;
  schedule(id: string, fireAt: Date, title: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The ids of the reminders that the platform really holds. */
  pending(): Promise<string[]>;
  permission(): Promise<ReminderPermission>;
}
