import { useCalendar } from '../../data/calendar';
import type { Version, VersionReason } from '../../saving/journal/versions';
import { clockOf, dayOf } from '../../todotxt/dates/days';
import { clockLabel, dayHeading } from '../../todotxt/display/labels';

export const REASONS: Record<VersionReason, string> = {
  daily: 'First of the day',
  merge: 'Before a merge',
  restore: 'Before a restore',
  outside: 'Before an outside change',
  change: 'Before a large change',
  damaged: 'Damaged file',
};

export function useMomentOf() {
  const { today, region } = useCalendar();
  return ({ keptAt }: Version) =>
    `${dayHeading(dayOf(keptAt), today, region)}, ${clockLabel(clockOf(keptAt), region)}`;
}
