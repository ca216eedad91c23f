import { phone } from '../../stand-ins/native';
import { shiftDay } from '../../../src/todotxt/dates/days';

const { notifications } = phone;

const days = (...counts) => counts.map((count, index) => ({ day: shiftDay('2030-01-14', index), count }));
const midnights = () => notifications.scheduled().map(({ fireAt, badge }) => [fireAt, badge]);

let reminders;

beforeEach(() => {
  phone.reset();
  phone.relaunch();
  jest.useFakeTimers({ now: new Date(2030, 0, 14, 12) });
  ({ reminders } = require('../../../src/device/reminders'));
  notifications.setPermission('granted');
});

test('each midnight that changes the count gets a notification, which is no reminder', async () => {
  await reminders.showBadge(days(1, 1, 3, 3, 4));
  expect(notifications.badge()).toBe(1);
  expect(midnights()).toEqual([
    [new Date(2030, 0, 16), 3],
    [new Date(2030, 0, 18), 4],
  ]);
  expect(await reminders.pending()).toEqual([]);
});

test('midnight changes the badge with no sound and no banner', async () => {
  await reminders.showBadge(days(1, 2));
  const [{ fireAt, sound }] = notifications.scheduled();
  expect(sound).toBe(false);
  phone.setAppState('active');
  jest.setSystemTime(fireAt);
  notifications.deliverDue();
  await jest.advanceTimersByTimeAsync(0);
  expect(notifications.badge()).toBe(2);
  expect(notifications.shown()).toEqual([]);
});

test('only the midnights that changed are touched', async () => {
  await reminders.showBadge(days(1, 2, 3));
  const [first] = notifications.scheduled();
  await reminders.showBadge(days(1, 2, 5));
  expect(notifications.scheduled()[0]).toBe(first);
  expect(notifications.scheduled().map(({ badge }) => badge)).toEqual([2, 5]);
});

test('a midnight moves with the time zone', async () => {
  await reminders.showBadge(days(1, 2));
  globalThis.setTimeZone('America/New_York');
  await reminders.showBadge(days(1, 2));
  expect(midnights()).toEqual([[new Date('2030-01-15T00:00-05:00'), 2]]);
});

test('a midnight that has just passed is skipped', async () => {
  jest.setSystemTime(new Date(2030, 0, 15, 0, 0, 1));
  await reminders.showBadge(days(1, 2, 3));
  expect(midnights()).toEqual([[new Date(2030, 0, 16), 3]]);
});

test('of two updates at once, the later one stands', async () => {
  await Promise.all([reminders.showBadge(days(1, 2)), reminders.showBadge(days(1, 7))]);
  expect(midnights()).toEqual([[new Date(2030, 0, 15), 7]]);
});

test('nothing is scheduled for a badge that is not allowed', async () => {
  notifications.setPermission('denied');
  await reminders.showBadge(days(1, 2));
  expect(notifications.scheduled()).toEqual([]);
});

test('a full set of reminders and midnights stays within 64, while it changes too', async () => {
  for (let index = 0; index < reminders.cap; index++) {
    await reminders.schedule(`task-${index}`, new Date(2030, 1, 1), 'Rake');
  }
  const rising = (from) => days(...Array.from({ length: 14 }, (_, index) => from + index));
  await reminders.showBadge(rising(0));
  await reminders.showBadge(rising(20));
  expect(notifications.scheduled()).toHaveLength(64);
  expect(await reminders.pending()).toHaveLength(reminders.cap);
});

test('there is no exact-alarm permission to manage', () => {
  expect(reminders.exactAlarms).toBeUndefined();
});
