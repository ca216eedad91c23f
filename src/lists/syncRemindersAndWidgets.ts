/** Keeps what shows outside the app in step with the lists: reminders, the badge and the widgets. */
import pLimit from 'p-limit';
import { reminders } from '../device/reminders';
import { widgets } from '../device/widgets';
import { logged } from '../lib/errorLog';
import type { ColorMode, ThemeName } from '../theme/palette';
import { type Clock, dayOf } from '../todotxt/dates/days';
import type { Region } from '../todotxt/display/labels';
import type { TaskLine } from '../todotxt/line/taskLine';
import { outlookOf } from '../todotxt/views/outlook';
import { reconcileReminders } from '../todotxt/views/reminderPlan';
import type { SortOrder } from '../todotxt/views/sorting';
import type { ListRecord } from './listRecord';
import type { OpenLists } from './openLists';

export interface OutsideSettings extends SortOrder {
  theme: ThemeName;
  colorMode: ColorMode;
  badgeSource: 'today' | 'overdue' | 'off';
  /** Null when only tasks with a time remind. */
  defaultReminder: Clock | null;
  region: Region;
}

/** The tasks that Today covers. A list that is out of reach counts with the last text read, and keeps its reminders. */
export const tasksInToday = (lists: readonly { record: ListRecord; lines: readonly TaskLine[] }[]) =>
  joinLines(lists.filter(({ record }) => record.inToday));

export const joinLines = (lists: readonly { lines: readonly TaskLine[] }[]): readonly TaskLine[] =>
  lists.length === 1 ? lists[0]!.lines : ([] as TaskLine[]).concat(...lists.map(({ lines }) => lines));

let shownOnWidgets = '';

async function update({ lists }: OpenLists, settings: OutsideSettings) {
  const { theme, colorMode, badgeSource, defaultReminder, region } = settings;
  const now = new Date();
  const tasks = tasksInToday(lists);
  // A browser has no widgets, and cannot change its badge ahead of time.
  const daysWanted = widgets ? undefined : 1;
  // With no list yet, the widget asks to be opened, and does not call the day clear.
  const days = lists.length ? outlookOf(tasks, settings, dayOf(now), region, daysWanted) : [];

  async function updateWidgets() {
    const snapshot = { theme, colorMode, days };
    const signature = JSON.stringify([snapshot, now.getTimezoneOffset()]);
    if (signature !== shownOnWidgets) await widgets?.show(snapshot);
    shownOnWidgets = signature;
  }

  const badges = days.map(({ day, count, overdueCount }) => ({
    day,
    count: { today: count, overdue: overdueCount, off: 0 }[badgeSource],
  }));
  // Whichever fails is put right by the next update, which starts from what the platform really holds.
  await Promise.all([
    reconcileReminders(tasks, now, defaultReminder, reminders).catch(logged('scheduling reminders')),
    reminders.showBadge(badges).catch(logged('setting the badge')),
    updateWidgets().catch(logged('updating widgets')),
  ]);
}

const queue = pLimit(1);

export const syncRemindersAndWidgets = (lists: OpenLists, settings: () => OutsideSettings) =>
  queue(() => (lists.areAllOpen ? update(lists, settings()) : undefined));
