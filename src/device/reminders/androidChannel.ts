import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

export const CHANNEL = 'reminders';

/** Safe to repeat: Android keeps the user's own choices for a channel that exists. */
export async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL, { name: 'Reminders', importance: AndroidImportance.HIGH });
}

export const isChannelBlocked = async () =>
  (await getNotificationChannelAsync(CHANNEL))?.importance === AndroidImportance.NONE;
