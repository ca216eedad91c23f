import { app, phone } from '../support/phoneApp';
import { androidWidget, iosPropsAt, widgetWords } from '../stand-ins/widgets';

const { notifications } = phone;
const LIST = '(B) Call **plumber** +House due:2030-01-14 rem:14:00\nPay rent due:2030-01-13\n';

async function openWithReminders() {
  notifications.setPermission('granted');
  await app.openWith(LIST);
  await app.wait(1000);
}

test('a dated file brings one offer, and no question until it is taken', async () => {
  notifications.willAnswer('granted');
  await app.openWith(LIST);
  await app.wait(1000);
  expect(notifications.permission()).not.toBe('granted');
  await app.press('Turn on');
  expect(notifications.reminders()).toMatchObject([
    { title: 'Call plumber', fireAt: new Date(2030, 0, 14, 14) },
  ]);
  expect(app.shows(/Get a reminder/)).toBe(false);
});

test('setting the first date asks for permission', async () => {
  notifications.willAnswer('granted');
  await app.openWith('');
  await app.enter('Add a task', 'Pay due:tomorrow');
  expect(notifications.reminders()).toMatchObject([{ title: 'Pay', fireAt: new Date(2030, 0, 15, 9) }]);
});

test('acceptance 10: reminder permission denied', async () => {
  notifications.setPermission('denied');
  const folder = await app.openWith('Call\n');
  await app.rowAction('Call', 'Details');
  await app.press(/Reminder/);
  await app.press(/^Set /);
  await app.press('Save');
  expect(folder.text('todo.txt')).toBe('Call due:2030-01-15 rem:09:00\n');
  expect(notifications.reminders()).toEqual([]);
  await app.press('Settings');
  expect(app.shows(/Reminders are off/)).toBe(true);
  await app.press('Turn on');
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
});

test('completing cancels the reminder, and the badge and the widget follow', async () => {
  await openWithReminders();
  expect(notifications.badge()).toBe(2);
  await app.tick('Call plumber');
  expect(notifications.reminders()).toEqual([]);
  expect(notifications.badge()).toBe(1);
  expect(widgetWords()).toMatch(/1 task.*1 overdue.*Pay rent/);
});

test.each([
  ['Overdue', 1],
  ['Off', 0],
])('the badge source %s', async (source, count) => {
  await openWithReminders();
  await app.press('Settings');
  await app.press(source, 'radio');
  expect(notifications.badge()).toBe(count);
});

test('a tap on a reminder opens its task from a cold start', async () => {
  await openWithReminders();
  await app.launch({ tappedReminder: notifications.reminders()[0].id });
  expect(app.screen.getByLabelText('Task text').props.value).toBe('Call **plumber** +House');
});

test('the widget’s + focuses the add field, and its link cannot add anything', async () => {
  const folder = await app.openWith('a\n');
  await app.launch({ url: 'plaindue://add?text=evil' });
  expect(require('react-native').TextInput.prototype.focus).toHaveBeenCalled();
  expect(app.screen.getByLabelText('Add a task').props.value).toBe('');
  expect(folder.text('todo.txt')).toBe('a\n');
});

test('acceptance 12: dark mode reaches the screens and the widget', async () => {
  await openWithReminders();
  await app.press('Settings');
  await app.press('Dark', 'radio');
  const { StyleSheet, Platform } = require('react-native');
  expect(StyleSheet.flatten(app.screen.getByText('Settings').props.style).color).toBe('#F1F1EC');
  if (Platform.OS === 'ios') expect(iosPropsAt(new Date()).colorMode).toBe('dark');
  else expect(JSON.stringify(androidWidget().light)).toMatch(/1F1F1D/i);
});
