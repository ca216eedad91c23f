/** When reminders, the badge and the widgets are brought into step. */
import { AppState } from 'react-native';
import { reminders } from '../device/reminders';
import type { ListState } from '../lists/openList';
import { syncRemindersAndWidgets } from '../lists/syncRemindersAndWidgets';
import { useCalendar } from './calendar';
import { useListStates } from './listStates';
import { useReminderPermission } from './reminderPermission';
import { openLists } from './services';
import { useSettings } from './stored/settings';

// Long enough for a tick to be drawn and saved first.
const QUIET_MS = 700;

let timer: ReturnType<typeof setTimeout> | undefined;

export function syncOutsideNow(): Promise<void> {
  clearTimeout(timer);
  timer = undefined;
  return syncRemindersAndWidgets(openLists, () => ({
    ...useSettings.getState(),
    region: useCalendar.getState().region,
  }));
}

function syncSoon() {
  clearTimeout(timer);
  // Timers do not run once a phone has put the app to sleep.
  if (AppState.currentState === 'background') void syncOutsideNow();
  else timer = setTimeout(syncOutsideNow, QUIET_MS);
}

export function keepOutsideInStep(): void {
  useListStates.subscribe(({ all }, before) => {
    const isSame = ({ lines, record }: ListState, index: number) =>
      lines === before.all[index]?.lines && record === before.all[index].record;
    if (all.length !== before.all.length || !all.every(isSame)) syncSoon();
  });
  // The permission is looked up at each return to the front, so that brings an update too.
  for (const store of [useSettings, useCalendar, useReminderPermission, openLists.state])
    store.subscribe(syncSoon);
  AppState.addEventListener('change', (state) => state !== 'active' && timer && void syncOutsideNow());
  reminders.onDue?.(syncOutsideNow);
}
