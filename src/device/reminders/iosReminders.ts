import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { REMINDER_CATEGORY, reminderContent } from './buttons';
import { BADGE_SLOTS, isBadgeId, showBadge } from './iosBadge';
import { scheduleAt } from './scheduleAt';
import type { DeviceReminders } from './types';

const SYSTEM_CAP = 64;

const PERMISSIONS = { granted: 'granted', denied: 'denied', undetermined: 'unasked' } as const;

async function pending(): Promise<string[]> {
  const ids: string[] = [];
  for (const { identifier, content } of await getAllScheduledNotificationsAsync()) {
    if (content.categoryIdentifier === REMINDER_CATEGORY) ids.push(identifier);
    // One that release 1.0 set has no buttons. Without it here, it is scheduled anew.
    else if (!isBadgeId(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
  return ids;
}

export const iosReminders = {
  cap: SYSTEM_CAP - BADGE_SLOTS,
  schedule: async (id, fireAt, title) => scheduleAt(id, fireAt, await reminderContent(title)),
  pending,
  permission: async () => PERMISSIONS[(await getPermissionsAsync()).status],
  askPermission: async () => PERMISSIONS[(await requestPermissionsAsync()).status],
  showBadge,
} satisfies Partial<DeviceReminders>;
