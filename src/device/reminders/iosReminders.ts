import {
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { BADGE_SLOTS, isBadgeId, showBadge } from './iosBadge';
import { scheduleAt } from './scheduleAt';
import type { DeviceReminders } from './types';

const SYSTEM_CAP = 64;

const PERMISSIONS = { granted: 'granted', denied: 'denied', undetermined: 'unasked' } as const;

export const iosReminders = {
  cap: SYSTEM_CAP - BADGE_SLOTS,
  schedule: (id, fireAt, title) => scheduleAt(id, fireAt, { title, sound: true }),
  async pending() {
    const held = await getAllScheduledNotificationsAsync();
    return held.map(({ identifier }) => identifier).filter((id) => !isBadgeId(id));
  },
  permission: async () => PERMISSIONS[(await getPermissionsAsync()).status],
  askPermission: async () => PERMISSIONS[(await requestPermissionsAsync()).status],
  showBadge,
} satisfies Partial<DeviceReminders>;
