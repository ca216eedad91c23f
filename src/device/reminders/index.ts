import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPresentedNotificationsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { CHANNEL } from './androidChannel';
import { androidReminders } from './androidReminders';
import { registerButtonTask } from './buttonTask';
import { isBadgeId } from './iosBadge';
import { iosReminders } from './iosReminders';
import { NOTE_ID, onResponse } from './taps';
import type { DeviceReminders } from './types';

// Without a handler, a notification that falls due while the app is in front is dropped.
setNotificationHandler({
  async handleNotification({ request }) {
    const isReminder = !isBadgeId(request.identifier);
    return {
      shouldShowBanner: isReminder,
      shouldShowList: isReminder,
      shouldPlaySound: isReminder,
      shouldSetBadge: !isReminder,
    };
  },
});

// Android also lists the summary that it puts over several reminders, whose id is an address. Withdrawing that
// would take them all away.
const isReminderId = (id: string) => id !== NOTE_ID && !id.includes(':');

export const reminders: DeviceReminders = {
  ...(Platform.OS === 'ios' ? iosReminders : androidReminders),
  cancel: cancelScheduledNotificationAsync,
  openPermissionPage: () => Linking.openSettings(),
  onResponse,
  register: registerButtonTask,
  withdraw: dismissNotificationAsync,
  async delivered() {
    const shown = await getPresentedNotificationsAsync();
    return shown.map(({ request }) => request.identifier).filter(isReminderId);
  },
  async showNote(body) {
    await scheduleNotificationAsync({
      identifier: NOTE_ID,
      content: { body, sound: false },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },
};
