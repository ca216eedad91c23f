import { phone } from '../../stand-ins/native';

const { notifications } = phone;
const NINE = new Date(2030, 0, 15, 9);

let reminders;

function launch() {
  phone.relaunch();
  ({ reminders } = require('../../../src/device/reminders'));
}

async function fallDue() {
  phone.setAppState('active');
  jest.setSystemTime(NINE);
  notifications.deliverDue();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2030, 0, 14, 12) });
  phone.reset();
  launch();
});

test('a reminder is held for its instant until it is cancelled', async () => {
  await reminders.schedule('rake-1', NINE, 'Rake');
  expect(notifications.scheduled()).toMatchObject([
    { id: 'rake-1', title: 'Rake', fireAt: NINE, sound: true },
  ]);
  expect(await reminders.pending()).toEqual(['rake-1']);
  await reminders.cancel('rake-1');
  expect(await reminders.pending()).toEqual([]);
});

test('a reminder shows while the app is in front', async () => {
  await reminders.schedule('rake-1', NINE, 'Rake');
  await fallDue();
  expect(notifications.shown()).toEqual(['Rake']);
});

test.each([[[{ day: '2030-01-14', count: 0 }]], [[]]])(
  'the days %j clear the badge and leave a visible reminder alone',
  async (days) => {
    notifications.setPermission('granted');
    await reminders.schedule('rake-1', NINE, 'Rake');
    await fallDue();
    await reminders.showBadge([{ day: '2030-01-14', count: 3 }]);
    expect(notifications.badge()).toBe(3);
    await reminders.showBadge(days);
    expect(notifications.badge()).toBe(0);
    expect(notifications.shown()).toEqual(['Rake']);
  },
);

describe('permission', () => {
  test('looking does not ask', async () => {
    expect(await reminders.permission()).toBe('unasked');
    expect(notifications.permission()).toBe('unasked');
  });

  test.each(['granted', 'denied'])('the answer %s holds after a restart', async (answer) => {
    notifications.willAnswer(answer);
    expect(await reminders.askPermission()).toBe(answer);
    launch();
    expect(await reminders.permission()).toBe(answer);
  });

  test.each(['granted', 'denied'])('%s in the system settings is seen', async (permission) => {
    notifications.setPermission(permission);
    expect(await reminders.permission()).toBe(permission);
  });

  test('the system page can be opened', async () => {
    await reminders.openPermissionPage();
    expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

test('each tap is reported once, the one that started the app included, until the listener stops', async () => {
  for (const title of ['Rake', 'Weed', 'Prune']) await reminders.schedule(`${title}-1`, NINE, title);
  await fallDue();
  const listener = jest.fn();
  notifications.tap('Rake');
  const stop = reminders.onResponse(listener);
  notifications.tap('Weed', 'Tomorrow');
  stop();
  reminders.onResponse(listener)();
  notifications.tap('Prune');
  expect(listener.mock.calls.flat()).toEqual([
    { action: 'open', taskKey: 'Rake-1' },
    { action: 'tomorrow', taskKey: 'Weed-1', title: 'Weed', source: 'reminder', token: 'Weed-1' },
  ]);
});
