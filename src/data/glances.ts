/** Keeps what shows outside the app in step with the list: reminders, the badge and the widgets. */
import { AppState } from 'react-native';
import { reminders } from '../device/reminders';
import { widgets } from '../device/widgets';
import { outlookOf } from '../todotxt/views/outlook';
import { planReminders, reconcileReminders } from '../todotxt/views/reminderPlan';
import { useCalendar } from './calendar';
import { useReminderPermission } from './reminderPermission';
import { useSettings } from './settings';
import { useTaskList } from './taskList';

// Long enough for a tick to be drawn, saved and settled first.
const QUIET_MS = 900;

let shownOnWidgets = '';

async function update() {
  const { tasks, loaded } = useTaskList.getState();
  if (!loaded) return;
  const settings = useSettings.getState();
  const { theme, colorMode, badgeSource, defaultReminder } = settings;
  const { today, region, zoneOffset } = useCalendar.getState();
  const days = outlookOf(tasks, settings, today, region);

  async function updateWidgets() {
    const snapshot = { theme, colorMode, days };
    const signature = JSON.stringify([snapshot, zoneOffset]);
    if (signature !== shownOnWidgets) await widgets?.show(snapshot);
    shownOnWidgets = signature;
  }

  // Whichever fails is put right by the next update, which starts from what the platform really holds.
  await Promise.allSettled([
    reconcileReminders(planReminders(tasks, new Date(), defaultReminder, reminders.cap), reminders),
    reminders.showBadge(
      days.map(({ day, count, overdueCount }) => ({
        day,
        count: { today: count, overdue: overdueCount, off: 0 }[badgeSource],
      })),
    ),
    updateWidgets(),
  ]);
}

let timer: ReturnType<typeof setTimeout> | undefined;
let updating = Promise.resolve();

function updateNow() {
  clearTimeout(timer);
  timer = undefined;
  updating = updating.then(update, update);
}

function updateSoon() {
  clearTimeout(timer);
  // Timers do not run once a phone has put the app to sleep.
  if (AppState.currentState === 'background') updateNow();
  else timer = setTimeout(updateNow, QUIET_MS);
}

export function keepGlancesCurrent(): void {
  useTaskList.subscribe(
    (now, before) => (now.tasks !== before.tasks || now.loaded !== before.loaded) && updateSoon(),
  );
  // The permission is looked up at each return to the front, so that brings an update too.
  for (const store of [useSettings, useCalendar, useReminderPermission]) store.subscribe(updateSoon);
  AppState.addEventListener('change', (state) => state !== 'active' && timer && updateNow());
}
