import {
  type NotificationResponse,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications';

export function onTap(listener: (id: string) => void): () => void {
  let lastTap: string | undefined;

  function report({ notification: { request, date } }: NotificationResponse) {
    clearLastNotificationResponse();
    // A tap during start-up can arrive both as the last response and as an event.
    const tap = `${request.identifier} ${date}`;
    if (tap === lastTap) return;
    lastTap = tap;
    listener(request.identifier);
  }

  const subscription = addNotificationResponseReceivedListener(report);
  const earlier = getLastNotificationResponse();
  if (earlier) report(earlier);
  return () => subscription.remove();
}
