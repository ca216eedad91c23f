import { type NotificationContentInput, setNotificationCategoryAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { REMINDER_BUTTONS } from './types';

export const REMINDER_CATEGORY = 'reminder';

let isCategorySet = false;

/** A reminder with its Done and Tomorrow buttons, which the system looks up by category. */
export async function reminderContent(title: string | null): Promise<NotificationContentInput> {
  if (!isCategorySet) {
    // iOS starts no JavaScript for a closed app, so there a button has to open it.
    const options = { opensAppToForeground: Platform.OS === 'ios' };
    const buttons = Object.entries(REMINDER_BUTTONS).map(([identifier, buttonTitle]) => ({
      identifier,
      buttonTitle,
      options,
    }));
    await setNotificationCategoryAsync(REMINDER_CATEGORY, buttons);
    isCategorySet = true;
  }
  return { title, sound: true, categoryIdentifier: REMINDER_CATEGORY };
}
