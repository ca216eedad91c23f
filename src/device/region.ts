import { Weekday, getCalendars, getLocales } from 'expo-localization';
import type { Region } from '../todotxt/labels';

export function readRegion(): Region {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    locale: getLocales()[0].languageTag,
    hour12: uses24hourClock === null ? undefined : !uses24hourClock,
    weekStartsOnMonday: firstWeekday === Weekday.MONDAY,
  };
}
