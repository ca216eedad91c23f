import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  setBadgeCountAsync,
} from 'expo-notifications';
import pLimit from 'p-limit';
import { instantOf } from '../../todotxt/dates/days';
import { scheduleAt } from './scheduleAt';
import type { BadgeDay } from './types';

/** How many of the pending notifications are set aside for changing the badge at midnight. */
export const BADGE_SLOTS = 13;

/** No reminder's id has a colon. */
const PREFIX = 'badge:';

export const isBadgeId = (id: string) => id.startsWith(PREFIX);

/** An id holds the instant and the count, so it changes with either, and so with the time zone. */
function midnightChanges(days: readonly BadgeDay[]) {
  return days
    .filter(({ count }, index) => index > 0 && count !== days[index - 1]?.count)
    .map(({ day, count }) => {
      const at = instantOf(day, '00:00');
      return { id: `${PREFIX}${at.getTime()}:${count}`, at, count };
    })
    .filter(({ at }) => at.getTime() > Date.now())
    .slice(0, BADGE_SLOTS);
}

async function updateBadge(days: readonly BadgeDay[]) {
  const isAllowed = await setBadgeCountAsync(days[0]?.count ?? 0);
  const held = (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  const wanted = isAllowed ? midnightChanges(days) : [];

  // Cancelling comes first: past its cap, iOS drops notifications without a word.
  for (const id of held.filter(isBadgeId)) {
    if (!wanted.some((change) => change.id === id)) await cancelScheduledNotificationAsync(id);
  }
  for (const { id, at, count } of wanted) {
    // Unless told otherwise, the library gives a notification the default sound.
    if (!held.includes(id)) await scheduleAt(id, at, { badge: count, sound: false });
  }
}

const queue = pLimit(1);

/** Updates take turns, since two at once would each leave its own count for the same midnight. */
export const showBadge = (days: readonly BadgeDay[]) => queue(updateBadge, days);
