import { create } from 'zustand';
import { reloadIfZoneChanged, readRegion } from '../device/region';
import { type Clock, type Day, dayOf, instantOf, shiftDay } from '../todotxt/dates/days';
import type { Region } from '../todotxt/display/labels';

// Nothing announces a change of zone or of the clock, so it is looked for this often.
const LOOK_EVERY_MS = 15_000;

interface Calendar {
  today: Day;
  /** Changes with the zone, which moves every reminder's instant. */
  zoneOffset: number;
  region: Region;
}

const readClock = (now = new Date()) => ({ today: dayOf(now), zoneOffset: now.getTimezoneOffset() });

export const useCalendar = create<Calendar>(() => ({ ...readClock(), region: readRegion() }));

/** Today by the clock this instant. Every label follows if the day has turned. */
export function currentDay(): Day {
  const clock = readClock();
  const { today, zoneOffset } = useCalendar.getState();
  if (clock.today !== today || clock.zoneOffset !== zoneOffset) useCalendar.setState(clock);
  return clock.today;
}

export const hasPassed = (day: Day, clock: Clock) => instantOf(day, clock).getTime() <= Date.now();

export function refreshRegion(): void {
  reloadIfZoneChanged();
  const region = readRegion();
  if (JSON.stringify(region) !== JSON.stringify(useCalendar.getState().region))
    useCalendar.setState({ region });
}

export function followTheClock(): void {
  reloadIfZoneChanged();
  const untilMidnight = instantOf(shiftDay(currentDay(), 1), '00:00').getTime() - Date.now();
  setTimeout(followTheClock, Math.max(100, Math.min(untilMidnight, LOOK_EVERY_MS)));
}
