/** Earlier versions of todo.txt. Each is one private file whose name says all there is to list. */
import { dayOf, shiftDay } from '../../todotxt/dates/days';
import type { PrivateStore } from '../files/fileAccess';
import { encode, linesOf } from '../files/fileText';

export const DAYS_KEPT = 30;
const MOST_BYTES = 50_000_000;
const NAME = /^version1-(\d+)-(daily|merge|restore|outside)-(\d+)-(\d+)$/;

/** Why it was kept: the first of a day, or the text before a merge, a restore or an outside change. */
export type VersionReason = 'daily' | 'merge' | 'restore' | 'outside';

export interface Version {
  name: string;
  keptAt: Date;
  reason: VersionReason;
  taskCount: number;
  size: number;
}

export function versionNamed(name: string): Version | null {
  const [, time, reason, taskCount, size] = NAME.exec(name) ?? [];
  if (!time) return null;
  const keptAt = new Date(Number(time));
  return { name, keptAt, reason: reason as VersionReason, taskCount: Number(taskCount), size: Number(size) };
}

/** Newest first. */
export async function listVersions(store: PrivateStore): Promise<Version[]> {
  const versions = (await store.list()).flatMap((name) => versionNamed(name) ?? []);
  return versions.sort((one, other) => other.keptAt.getTime() - one.keptAt.getTime());
}

/** Those too old, then as many as it takes to fit: oldest first, the daily ones last, the newest never. */
export function versionsToDrop(newestFirst: readonly Version[], now: Date): Version[] {
  const firstDay = shiftDay(dayOf(now), -DAYS_KEPT);
  const worth = ({ keptAt, reason }: Version) => (dayOf(keptAt) < firstDay ? 0 : reason === 'daily' ? 2 : 1);
  let total = newestFirst.reduce((sum, { size }) => sum + size, 0);
  return newestFirst
    .slice(1)
    .reverse()
    .sort((one, other) => worth(one) - worth(other))
    .filter((version) => {
      const drop = worth(version) === 0 || total > MOST_BYTES;
      if (drop) total -= version.size;
      return drop;
    });
}

export async function keepVersion(store: PrivateStore, text: string, reason: VersionReason, now: Date) {
  const name = `version1-${now.getTime()}-${reason}-${linesOf(text).length}-${encode(text).length}`;
  await store.write(name, text);
  for (const old of versionsToDrop(await listVersions(store), now)) await store.remove(old.name);
  return name;
}

export async function keepDailyVersion(store: PrivateStore, text: string, now: Date): Promise<void> {
  const isTodays = ({ reason, keptAt }: Version) => reason === 'daily' && dayOf(keptAt) === dayOf(now);
  if (!(await listVersions(store)).some(isTodays)) await keepVersion(store, text, 'daily', now);
}
