import { type Tone, priorityTones } from '../../theme/palette';
import type { Day } from '../../todotxt/dates/days';
import type { OutlookTask } from '../../todotxt/views/outlook';
import type { WidgetSnapshot } from './types';

export interface FaceRow {
  /** Empty in what release 1.0 stored. Such a row is drawn, and takes no tap of its own. */
  key: string;
  title: string;
  label: string;
  ringTone: Tone;
  labelTone: Tone;
  /** For screen readers, with words for what is otherwise only a colour. */
  spoken: string;
}

/** What a widget says on one day. iOS keeps it in a property list, so nothing may be null or undefined. */
export interface Face {
  state: 'tasks' | 'clear' | 'unknown';
  /** Empty unless there are tasks. */
  count: string;
  caption: string;
  overdue: boolean;
  spoken: string;
  rows: FaceRow[];
}

export const NO_SNAPSHOT: WidgetSnapshot = { theme: 'cobalt', colorMode: 'system', days: [] };

const notice = (state: Face['state'], caption: string): Face => ({
  state,
  count: '',
  caption,
  overdue: false,
  spoken: `Today: ${caption}`,
  rows: [],
});

const rowOf = ({ key = '', title, priority, label, overdue }: OutlookTask): FaceRow => ({
  key,
  title,
  label,
  ringTone: priorityTones(priority).ring,
  labelTone: overdue ? 'danger' : 'accent',
  spoken: [title, priority && `priority ${priority}`, overdue && 'overdue', label].filter(Boolean).join(', '),
});

export function faceOn(day: Day, { days }: WidgetSnapshot): Face {
  const outlook = days.find((candidate) => candidate.day === day);
  if (!outlook) return notice('unknown', days.length === 0 ? 'Open Plaindue' : 'Open to update');

  const { count, overdueCount, tasks } = outlook;
  if (count === 0) return notice('clear', 'All clear');

  const caption = `${overdueCount || 'None'} overdue`;
  return {
    state: 'tasks',
    count: String(count),
    caption,
    overdue: overdueCount > 0,
    spoken: `Today: ${count} ${count === 1 ? 'task' : 'tasks'}. ${caption}`,
    rows: tasks.map(rowOf),
  };
}
