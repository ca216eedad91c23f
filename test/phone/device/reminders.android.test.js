import { phone } from '../../stand-ins/native';

const { notifications } = phone;
const NINE = new Date(2030, 0, 15, 9);

const load = () => require('../../../src/device/reminders').reminders;

let reminders;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2030, 0, 14, 12) });
  phone.reset();
  phone.relaunch();
  reminders = load();
  await reminders.pending();
  await reminders.schedule('rake-1', NINE, 'Rake');
});

test('a reminder goes to a channel that exists, though permission was never asked for', () => {
  expect(notifications.channels()).toEqual([notifications.scheduled()[0].channelId]);
});

test('a channel that the user turned off counts as denied', async () => {
  notifications.setPermission('granted');
  notifications.blockChannels();
  expect(await reminders.permission()).toBe('denied');
});

test('alarms lost to a force stop are set again, once', async () => {
  notifications.loseAlarms();
  phone.relaunch();
  expect(await load().pending()).toEqual(['rake-1']);
  const [restored] = notifications.scheduled();
  expect(restored).toMatchObject({ title: 'Rake', fireAt: NINE, alarm: 'inexact' });
  await load().pending();
  expect(notifications.scheduled()[0]).toBe(restored);
});

test('allowing exact alarms makes the waiting ones exact', async () => {
  expect(await reminders.exactAlarms.allowed()).toBe(false);
  await reminders.exactAlarms.openPage();
  expect(notifications.exactAlarmPageOpened()).toBe(true);
  notifications.allowExactAlarms();
  expect(await reminders.exactAlarms.allowed()).toBe(true);
  await reminders.pending();
  expect(notifications.scheduled()).toMatchObject([{ id: 'rake-1', alarm: 'exact' }]);
});

test('before Android 12 there is no exact-alarm permission to manage', () => {
  phone.relaunch();
  jest.spyOn(require('react-native').Platform, 'Version', 'get').mockReturnValue(30);
  expect(load().exactAlarms).toBeUndefined();
});
