import type { Day } from './days';

export interface OutlookTask {
  title: string;
  /** A to Z, or empty. */
  priority: string;
  /** "3 days ago", "14:00" or "Today"; empty for an undated task. */
  label: string;
  overdue: boolean;
}

/** What Today will hold on one day, if nothing is changed. */
export interface DayOutlook {
  day: Day;
  count: number;
  overdueCount: number;
  /** The first five. */
  tasks: OutlookTask[];
}
