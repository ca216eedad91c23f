import { cancelScheduledNotificationAsync, setNotificationHandler } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { androidReminders } from './androidReminders';
import { isBadgeId } from './iosBadge';
import { iosReminders } from './iosReminders';
import { onTap } from './taps';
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

export const reminders: DeviceReminders = {
  ...(Platform.OS === 'ios' ? iosReminders : androidReminders),
  cancel: cancelScheduledNotificationAsync,
  openPermissionPage: () => Linking.openSettings(),
  onTap,
};
