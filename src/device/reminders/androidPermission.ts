import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import type { ReminderPermission } from '../../todotxt/views/reminderScheduler';
import { createChannel, isChannelBlocked } from './androidChannel';

/** From Android 13 on, the library answers alike before the first question and after one refusal. */
const ASKED_KEY = 'plaindue.askedForNotifications';

export async function permission(): Promise<ReminderPermission> {
  const { status, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  const wasAsked = await AsyncStorage.getItem(ASKED_KEY).catch(() => null);
  return canAskAgain && !wasAsked ? 'unasked' : 'denied';
}

export async function askPermission(): Promise<ReminderPermission> {
  // The system does not ask on behalf of an app that has no channel.
  await createChannel();
  await requestPermissionsAsync();
  // Losing this mark costs no more than a second question.
  await AsyncStorage.setItem(ASKED_KEY, 'true').catch(() => {});
  return permission();
}
