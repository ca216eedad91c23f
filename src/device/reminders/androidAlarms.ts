import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { androidDevice } from '../../../modules/plaindue-device';
import { CHANNEL, createChannel } from './androidChannel';
import { reminderContent } from './buttons';
import { scheduleAt } from './scheduleAt';

const setAlarm = async (id: string, fireAt: number, title: string | null) =>
  scheduleAt(id, new Date(fireAt), { ...(await reminderContent(title)), data: { fireAt } }, CHANNEL);

export async function schedule(id: string, fireAt: Date, title: string): Promise<void> {
  // Before Android 13 permission needs no question, so nothing else has made the channel.
  await createChannel();
  await setAlarm(id, fireAt.getTime(), title);
}

async function storedReminders() {
  return (await getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
    id: identifier,
    fireAt: Number(content.data?.fireAt),
    title: content.title,
  }));
}

let wereSetExact: boolean | undefined;

/**
 * The library lists its own records, which outlive the alarms when the app is force-stopped or loses the
 * right to exact ones. An inexact alarm also stays so once that right is given. So the alarms are set
 * again once a launch, and whenever the right changes. That also gives buttons to those that release 1.0 set.
 */
async function restoreAlarms() {
  const areExact = await androidDevice.exactAlarmsAllowed();
  if (areExact === wereSetExact) return;
  const coming = (await storedReminders()).filter(({ fireAt }) => fireAt > Date.now());
  for (const { id, fireAt, title } of coming) await setAlarm(id, fireAt, title);
  wereSetExact = areExact;
}

export async function pending(): Promise<string[]> {
  await restoreAlarms();
  return (await storedReminders()).map(({ id }) => id);
}
