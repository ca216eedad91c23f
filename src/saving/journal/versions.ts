/** Earlier versions of todo.txt. Each is one private file whose name says all there is to list. */
import { type Day, dayOf, shiftDay } from '../../todotxt/dates/days';
import type { Bytes, PrivateStore } from '../files/fileAccess';
import { encode, linesOf } from '../files/fileText';

export const DAYS_KEPT = 30;
const MOST_BYTES = 50_000_000;
const NAME = /^version1-(\d+)-(daily|merge|restore|outside|change|damaged)-(\d+)-(\d+)$/;

/**
 * Why it was kept: the first of a day; the text before a merge, a restore, an outside change or a large change
 * made here; or a file that could not be read.
 */
export type VersionReason = 'daily' | 'merge' | 'restore' | 'outside' | 'change' | 'damaged';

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
export function versionsToDrop(newestFirst: readonly Version[], now: Date, room = MOST_BYTES): Version[] {
  const firstDay = shiftDay(dayOf(now), -DAYS_KEPT);
  const worth = ({ keptAt, reason }: Version) => (dayOf(keptAt) < firstDay ? 0 : reason === 'daily' ? 2 : 1);
  let total = newestFirst.reduce((sum, { size }) => sum + size, 0);
  return newestFirst
    .slice(1)
    .reverse()
    .sort((one, other) => worth(one) - worth(other))
    .filter((version) => {
      const drop = worth(version) === 0 || total > room;
      if (drop) total -= version.size;
      return drop;
    });
}

export const versionNameFor = (text: string, reason: VersionReason, now: Date) =>
  `version1-${now.getTime()}-${reason}-${linesOf(text).length}-${encode(text).length}`;

export async function keepVersion(
  store: PrivateStore,
  text: string,
  reason: VersionReason,
  now: Date,
  name = versionNameFor(text, reason, now),
) {
  await store.writeInBackground(name, text);
  for (const old of versionsToDrop(await listVersions(store), now)) await store.remove(old.name);
  return name;
}

/** Answers the day that now has its version. */
export async function keepDailyVersion(store: PrivateStore, text: string, now: Date): Promise<Day> {
  const isTodays = ({ reason, keptAt }: Version) => reason === 'daily' && dayOf(keptAt) === dayOf(now);
  if (!(await listVersions(store)).some(isTodays)) await keepVersion(store, text, 'daily', now);
  return dayOf(now);
}

// The store holds text, so each byte of a damaged file is kept as one character.
export const keepDamagedVersion = (store: PrivateStore, bytes: Bytes, now: Date) =>
  keepVersion(store, Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''), 'damaged', now);

export const bytesOfDamagedVersion = (text: string): Bytes =>
  Uint8Array.from(text, (character) => character.charCodeAt(0));
