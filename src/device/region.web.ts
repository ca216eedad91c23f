import { type Region, gregorianLocale } from '../todotxt/display/labels';

type WithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

// expo-localization reads a week property that browsers have since replaced.
export function readRegion(): Region {
  // A Linux without a locale reports en-US@posix, which Intl refuses.
  const locale = navigator.language.replace(/@.*/, '');
  const firstDay =
    (new Intl.Locale(locale) as WithWeek).getWeekInfo?.().firstDay ?? (locale === 'en-US' ? 7 : 1);
  return { locale: gregorianLocale(locale), firstWeekday: firstDay % 7 };
}

/** A browser's clock follows the zone by itself. */
export function reloadIfZoneChanged(): void {}
