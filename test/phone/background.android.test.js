// What Android does with no screen: the widget's task, and the buttons on a reminder.
import { app, phone } from '../support/phoneApp';
import { androidWidgetTap, wakeAndroidWidget, widgetWords } from '../stand-ins/widgets';

const { notifications } = phone;

const WATER = 'Water due:2030-01-14 rec:1d rem:14:00\n';
const WATERED = ['2030-01-14 Water due:2030-01-15 rec:1d rem:14:00', `x 2030-01-14 ${WATER.trim()}`];

const linesIn = (folder) => folder.text('todo.txt').trim().split('\n').sort();
const refreshWidget = () => app.runInBackground(wakeAndroidWidget);
const tapRing = (title) => androidWidgetTap(`Complete ${title}`).send;

async function closedWith(list) {
  notifications.setPermission('granted');
  const folder = await app.openWith(list);
  await app.wait(2000);
  await app.kill();
  return folder;
}

function fallDue() {
  jest.setSystemTime(new Date(2030, 0, 14, 14));
  notifications.deliverDue();
}

test('a ring on the widget ticks its task with the app closed, once, and shows in Recent changes', async () => {
  const folder = await closedWith(`${WATER}Weed due:2030-01-14\n`);
  const tap = tapRing('Water');
  await app.runInBackground(tap);
  expect([widgetWords(), notifications.badge()]).toEqual(['Today: 1 task. None overdue. Weed, Today', 1]);

  // The second half of a double tap, on the old picture or on the new one.
  await app.runInBackground(tapRing('Weed'));
  await app.runInBackground(tap);
  expect(linesIn(folder)).toEqual([...WATERED, 'Weed due:2030-01-14'].sort());

  await app.open();
  await app.press('Settings');
  await app.press('Recent changes');
  expect(app.screen.getAllByText(/from a widget/)).toHaveLength(1);
  await app.press('Undo');
  await app.wait(1000);
  await app.leave();
  expect(linesIn(folder)).toEqual([WATER.trim(), 'Weed due:2030-01-14']);
  await app.runInBackground(tapRing('Water'));
  expect(linesIn(folder)).toEqual([...WATERED, 'Weed due:2030-01-14'].sort());
});

test('a tick reaches a list that is not the current one, and is archived before the task ends', async () => {
  const folder = await app.openWith({ 'todo.txt': 'Weed due:2030-01-14\n', 'work.txt': '' });
  await app.press('Settings');
  await app.press(/Archive on completion/, 'switch');
  await app.press('Add a list');
  await app.press('work.txt');
  await app.kill();
  await app.runInBackground(tapRing('Weed'));
  expect([folder.text('todo.txt'), folder.text('done.txt')]).toEqual([
    '',
    'x 2030-01-14 Weed due:2030-01-14\n',
  ]);
});

test('the widget’s refresh follows the file while the app is closed, and the app then opens on what is new', async () => {
  const folder = await closedWith(WATER);
  folder.put('todo.txt', 'Call due:2030-01-14 rem:15:00\nWeed due:2030-01-13\n');
  await refreshWidget();
  expect(widgetWords()).toMatch(/^Today: 2 tasks. 1 overdue. Weed.*Call/);
  expect([notifications.reminders(), notifications.badge()]).toMatchObject([[{ title: 'Call' }], 2]);

  folder.put('todo.txt', 'Sow due:2030-01-15\n');
  await refreshWidget();
  expect([notifications.reminders(), notifications.badge()]).toMatchObject([[{ title: 'Sow' }], 0]);

  folder.put('todo.txt', 'Prune\n');
  await app.open();
  expect([app.titles(), folder.writes]).toEqual([['Prune'], []]);
  expect(phone.journals.held()).toHaveLength(1);
});

test('a refresh claims no clear day before there is a list, or when the list is out of reach', async () => {
  await refreshWidget();
  expect(widgetWords()).toBe('Today: Open Plaindue');
  (await closedWith(WATER)).revoke();
  await refreshWidget();
  expect([widgetWords(), notifications.reminders().length]).toEqual([
    'Today: 1 task. None overdue. Water, 14:00',
    1,
  ]);
});

test('a tick stops an inexact alarm that is running late, and only that one', async () => {
  await closedWith('Call due:2030-01-14 rem:14:00\nWeed due:2030-01-14 rem:14:00\n');
  jest.setSystemTime(new Date(2030, 0, 14, 14, 10));
  await app.open();
  await app.after(() => app.send(app.screen.getByRole('checkbox', { name: 'Call' }), 'press'), 0);
  await app.leave();
  notifications.deliverDue();
  expect(notifications.shown()).toEqual(['Weed']);
});

test('Done is journalled within ten seconds even if the provider hangs', async () => {
  const folder = await closedWith(WATER);
  fallDue();
  folder.slowness = 60_000;
  app.startInBackground(() => notifications.tap('Water', 'Done'));
  await app.wait(9000);
  await app.launch(() => (folder.slowness = 0));
  expect(linesIn(folder)).toEqual(WATERED);
});

test('a button pressed with the app behind another reaches its task and its listener, and acts once', async () => {
  const folder = await closedWith('Call due:2030-01-14 rem:14:00\n'.repeat(2));
  await app.open();
  await app.type('Add a task', 'Prune the');
  await app.leave();
  fallDue();
  await app.tapReminder('Call', 'Done');
  await app.open();
  expect(linesIn(folder).map((line) => line.startsWith('x '))).toEqual([false, true]);
  expect([notifications.shown(), app.textIn('Add a task')]).toEqual([[], 'Prune the']);
});

test('a change of time zone does not reload the app under a background task', async () => {
  const folder = await app.openWith(WATER);
  await app.wait(2000);
  await app.leave();
  phone.travelTo('Europe/Warsaw');
  const reload = jest.spyOn(globalThis.expo, 'reloadAppAsync');
  await app.runInBackground(tapRing('Water'));
  await app.wait(120_000);
  expect([linesIn(folder), reload.mock.calls]).toEqual([WATERED, []]);
  await app.open();
  expect(reload).toHaveBeenCalled();
});

test('a tap that Android runs again after a kill at any step ticks one task', async () => {
  // Twins, so that a tap that acted twice would find a second task to tick.
  const TWINS = 60;
  const folder = await closedWith('Weed due:2030-01-14\n'.repeat(TWINS));
  let wasKilled = true;
  let steps = 0;
  for (; wasKilled; steps++) {
    await app.wait(1000);
    const tap = tapRing('Weed');
    phone.killAfter(steps);
    await app.runInBackground(tap);
    wasKilled = !phone.isRunning();
    await app.kill();
    await app.runInBackground(tap);

    const lines = linesIn(folder);
    expect([lines.length, lines.filter((line) => line.startsWith('x ')).length]).toEqual([TWINS, steps + 1]);
    expect(notifications.shown()).toEqual([]);
  }
  expect(steps).toBeGreaterThan(10);
});

test.each([7, 16, 27, Infinity])(
  'a button and the app, in two runtimes that are killed after %d steps, share no journal and double nothing',
  async (steps) => {
    const folder = await closedWith(WATER);
    fallDue();
    folder.failsWrites = true;
    await app.tapReminder('Water', 'Done');
    await app.openInSecondRuntime();
    await app.enter('Add a task', 'Prune');
    expect(phone.journals.held()).toHaveLength(2);

    Object.assign(folder, { failsWrites: false, slowness: 100 });
    phone.killAfter(steps);
    await app.wait(10_000);
    expect(phone.isRunning()).toBe(steps === Infinity);
    await app.kill();
    await refreshWidget();
    expect(linesIn(folder)).toEqual(['2030-01-14 Prune', ...WATERED]);
    expect(
      phone.disk.privateFiles().filter((name) => /journal-\w+$/.test(name) && !/history/.test(name)),
    ).toHaveLength(1);
  },
);
