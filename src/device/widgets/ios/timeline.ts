import type { WidgetTimelineEntry } from 'expo-widgets';
import { type ColorMode, type Palette, type Scheme, paletteOf } from '../../../theme/palette';
import { dayOf, instantOf, shiftDay } from '../../../todotxt/dates/days';
import { type Face, faceOn } from '../face';
import { SNAPSHOT_VERSION } from '../identity';
import { type WidgetLinks, widgetLinks } from '../links';
import type { WidgetSnapshot } from '../types';

export interface EntryProps {
  version: number;
  face: Face;
  colorMode: ColorMode;
  palettes: Record<Scheme, Palette>;
  links: WidgetLinks;
}

/** An entry for now and one for the end of each day. The last says that the days have run out. */
export function timelineOf(snapshot: WidgetSnapshot, now: Date): WidgetTimelineEntry<EntryProps>[] {
  const { theme, colorMode, days } = snapshot;
  const palettes = { light: paletteOf(theme, 'light'), dark: paletteOf(theme, 'dark') };
  const links = widgetLinks();
  const midnights = days.map(({ day }) => instantOf(shiftDay(day, 1), '00:00'));

  return [now, ...midnights.filter((midnight) => midnight > now)].map((date) => ({
    date,
    props: { version: SNAPSHOT_VERSION, face: faceOn(dayOf(date), snapshot), colorMode, palettes, links },
  }));
}
