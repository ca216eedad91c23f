import {
  type NotificationResponse,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications';
import { type ReminderResponse, responseTo } from './types';

export const NOTE_ID = 'note';

export const responseOf = ({ actionIdentifier, notification: { request } }: NotificationResponse) =>
  responseTo(request.identifier, request.content.title ?? '', actionIdentifier);

export function onResponse(listener: (response: ReminderResponse) => void): () => void {
  let lastTap: string | undefined;

  function report(response: NotificationResponse) {
    const { request, date } = response.notification;
    clearLastNotificationResponse();
    // A tap during start-up can arrive both as the last response and as an event.
    const tap = `${request.identifier} ${date}`;
    if (tap === lastTap || request.identifier === NOTE_ID) return;
    lastTap = tap;
    listener(responseOf(response));
  }

  const subscription = addNotificationResponseReceivedListener(report);
  const earlier = getLastNotificationResponse();
  if (earlier) report(earlier);
  return () => subscription.remove();
}
