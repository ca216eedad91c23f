import { setBadgeCountAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { androidDevice } from '../../../modules/plaindue-device';
import { pending, schedule } from './androidAlarms';
import { askPermission, permission } from './androidPermission';
import type { DeviceReminders } from './types';

const ANDROID_12 = 31;

const exactAlarms = {
  allowed: () => androidDevice.exactAlarmsAllowed(),
  openPage: () => androidDevice.openExactAlarmPage(),
};

export const androidReminders = {
  // Android throws at an app's 501st alarm, and libraries set some of their own.
  cap: 450,
  schedule,
  pending,
  permission,
  askPermission,
  exactAlarms: Number(Platform.Version) >= ANDROID_12 ? exactAlarms : undefined,
  async showBadge([today]) {
    // Given 0, the library dismisses every visible reminder and leaves the launcher's number as it was.
    await (today?.count ? setBadgeCountAsync(today.count) : androidDevice.clearBadge());
  },
} satisfies Partial<DeviceReminders>;
