import { reloadAppAsync } from 'expo';
import { Weekday, getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { type Region, gregorianLocale } from '../todotxt/display/labels';

export function readRegion(): Region {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    locale: gregorianLocale(getLocales()[0].languageTag),
    hour12: uses24hourClock === null ? undefined : !uses24hourClock,
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}

const zoneAtStart = getCalendars()[0].timeZone;

/** Hermes keeps the zone that it started in. Edits and drafts are stored as they are made, so none is lost. */
export function reloadIfZoneChanged(): void {
  // In the background a reload would cut off the task that woke the app.
  if (AppState.currentState === 'background') return;
  if (getCalendars()[0].timeZone !== zoneAtStart) void reloadAppAsync('The time zone changed');
}
