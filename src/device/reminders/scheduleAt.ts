import {
  type NotificationContentInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';

export async function scheduleAt(
  identifier: string,
  date: Date,
  content: NotificationContentInput,
  channelId?: string,
): Promise<void> {
  const trigger = { type: SchedulableTriggerInputTypes.DATE, date, channelId } as const;
  await scheduleNotificationAsync({ identifier, content, trigger });
}
