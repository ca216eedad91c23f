import { app, phone } from '../support/phoneApp';
import { androidWidget, iosPropsAt, widgetWords } from '../stand-ins/widgets';

const { notifications } = phone;
const LIST = '(B) Call **plumber** +House due:2030-01-14 rem:14:00\nPay rent due:2030-01-13\n';
const JUST_AFTER_TWO = new Date(2030, 0, 14, 14, 5);

const dueAtTwo = (...titles) => titles.map((title) => `${title} due:2030-01-14 rem:14:00\n`).join('');

async function openWithReminders(list = LIST) {
  notifications.setPermission('granted');
  const folder = await app.openWith(list);
  await app.wait(1000);
  return folder;
}

async function fallDueWhileClosed() {
  await app.kill();
  jest.setSystemTime(JUST_AFTER_TWO);
  notifications.deliverDue();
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

test('the badge follows its setting', async () => {
  await openWithReminders();
  await app.press('Settings');
  for (const [source, count] of Object.entries({ Overdue: 1, Off: 0 })) {
    await app.press(source, 'radio');
    expect(notifications.badge()).toBe(count);
  }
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

test('a tap on a reminder opens its task from a cold start', async () => {
  await openWithReminders();
  await fallDueWhileClosed();
  await app.tapReminder('Call plumber');
  expect(app.textIn('Task text')).toBe('Call **plumber** +House');
});

test('Done and Tomorrow work from a cold start, once each, and show in Recent changes', async () => {
  const folder = await openWithReminders(dueAtTwo('Water rec:1d', 'Call'));
  await fallDueWhileClosed();
  expect(notifications.buttonsOn('Water')).toEqual(['Done', 'Tomorrow']);
  await app.tapReminder('Water', 'Done');
  expect([!!app.screen, notifications.shown()]).toEqual([phone.isIos, ['Call']]);
  await app.kill();
  await app.tapReminder('Call', 'Tomorrow');

  const saved = folder.text('todo.txt');
  expect(saved.split('\n').sort()).toEqual([
    '',
    '2030-01-14 Water rec:1d due:2030-01-15 rem:14:00',
    'Call due:2030-01-15 rem:14:00',
    'x 2030-01-14 Water rec:1d due:2030-01-14 rem:14:00',
  ]);
  const fireAt = new Date(2030, 0, 15, 14);
  expect(notifications.reminders()).toMatchObject([{ fireAt }, { fireAt }]);
  expect([notifications.shown(), notifications.badge(), widgetWords()]).toEqual([[], 0, 'Today: All clear']);

  await app.open();
  await app.press('Settings');
  await app.press('Recent changes');
  expect(app.screen.getAllByText(/from a reminder/)).toHaveLength(2);
  expect(folder.text('todo.txt')).toBe(saved);
});

test('a button does nothing to a task that has since changed, and says so once', async () => {
  const folder = await openWithReminders(dueAtTwo('Call'));
  await fallDueWhileClosed();
  folder.put('todo.txt', dueAtTwo('Call the vet'));
  await app.tapReminder('Call', 'Done');
  await app.open();
  const message = 'Call has since changed, so nothing was done.';
  expect([app.shows(message), notifications.shown()]).toEqual(phone.isIos ? [true, []] : [false, [message]]);
  expect(folder.writes).toEqual([]);
});

test('with the file out of reach, Done waits in the journal, across a kill', async () => {
  const folder = await openWithReminders(dueAtTwo('Call'));
  await fallDueWhileClosed();
  folder.evict('todo.txt');
  await app.tapReminder('Call', 'Done');
  await app.wait(3000);
  expect([notifications.shown(), folder.writes]).toEqual([[], []]);
  await app.launch(() => folder.download('todo.txt'));
  expect(folder.text('todo.txt')).toBe(dueAtTwo('x 2030-01-14 Call'));
});

test('with the app in front, a button leaves a draft alone, and reminders go with their tasks', async () => {
  const folder = await openWithReminders(dueAtTwo('Call', 'Dig', 'Prune', 'Rake', 'Weed'));
  jest.setSystemTime(JUST_AFTER_TWO);
  await app.after(notifications.deliverDue);
  await app.tick('Dig');
  await app.rowAction('Prune', 'Delete');
  await app.rowAction('Rake', 'Tomorrow');
  expect(notifications.shown()).toEqual(['Call', 'Weed']);

  await app.rowAction('Weed', 'Edit');
  await app.type('Edit task line', 'Weed the');
  await app.tapReminder('Call', 'Done');
  expect(folder.text('todo.txt')).toMatch(/^x 2030-01-14 Call [^]*\nWeed due/);
  expect([notifications.shown(), app.textIn('Edit task line')]).toEqual([['Weed'], 'Weed the']);
});

test('reminders that release 1.0 scheduled get their buttons at the first launch', async () => {
  await openWithReminders();
  await app.launch(notifications.dropButtons);
  await fallDueWhileClosed();
  expect(notifications.shown()).toEqual(['Call plumber']);
  expect(notifications.buttonsOn('Call plumber')).toEqual(['Done', 'Tomorrow']);
});

test('after a change of time zone, the day and the reminders are local again, and nothing typed is lost', async () => {
  await openWithReminders('Call due:2030-01-15 rem:14:00\n');
  await app.type('Add a task', 'Prune the');
  expect(widgetWords()).toBe('Today: All clear');
  await app.leave();
  phone.travelTo('Pacific/Auckland');
  await app.open();
  expect(notifications.reminders()).toMatchObject([{ fireAt: new Date('2030-01-15T14:00+13:00') }]);
  expect([notifications.badge(), app.textIn('Add a task')]).toEqual([1, 'Prune the']);
  expect(widgetWords()).toMatch(/1 task.*Call, 14:00/);
});
