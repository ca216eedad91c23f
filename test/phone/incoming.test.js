import { app, describeOnAndroid, describeOnIos, phone } from '../support/phoneApp';
import { androidWidgetTap, iosPropsAt } from '../stand-ins/widgets';

const PAGE = { title: 'How to prune', url: 'https://example.org/prune' };
const LINK = '[How to prune](https://example.org/prune)';

const addField = () => app.textIn('Add a task');

test('a titled link that starts the app joins the draft, and one tap saves both', async () => {
  const folder = await app.openWith('');
  await app.type('Add a task', 'Rake');
  await app.launch(() => phone.sendShare(PAGE));
  expect([addField(), phone.keyboard.field(), folder.writes]).toEqual([`Rake\n${LINK}`, 'Add a task', []]);
  await app.press('Add');
  expect(folder.text('todo.txt')).toBe(`2030-01-14 Rake\n2030-01-14 ${LINK}\n`);

  await app.leave();
  await app.open();
  expect(addField()).toBe('');
});

test('shared text reaches the add field from any screen, up to 10,000 characters', async () => {
  await app.openWith('');
  await app.press('Settings');
  await app.after(() => phone.sendShare({ text: 'a'.repeat(10_001) }));
  expect([addField(), app.shows(/up to 10,000 characters/)]).toEqual(['', true]);
  await app.press('Archive', 'tab');
  await app.after(() => phone.sendShare({ text: 'a'.repeat(10_000) }));
  expect(addField()).toHaveLength(10_000);
});

test('what is shared before there is a list waits for the first one', async () => {
  await app.launch(() => phone.sendShare({ text: 'Rake' }));
  await app.after(() => phone.sendShare(PAGE));
  await app.press('Create new todo.txt');
  expect(addField()).toBe(`Rake\n${LINK}`);
});

test('an address fills the add field on a slow cold start, changes no file, and is not repeated by a reload', async () => {
  const folder = await app.openWith('Rake\n');
  folder.slowness = 2000;
  await app.launch(() => phone.sendLink('plaindue://add?text=Sow%20peas%20%2BK%C3%BCche'));
  await app.wait(10_000);
  expect([addField(), phone.keyboard.field(), folder.writes]).toEqual(['Sow peas +Küche', 'Add a task', []]);

  await app.press('Add');
  folder.slowness = 0;
  await app.after(() => require('expo').reloadAppAsync());
  expect([addField(), folder.text('todo.txt')]).toEqual(['', 'Rake\n2030-01-14 Sow peas +Küche\n']);
});

test('a malformed or unknown address does no harm', async () => {
  const folder = await app.openWith('Rake\n');
  for (const path of ['nowhere', 'task/none', 'expo-sharing', 'add?text=100%'])
    await app.after(() => phone.sendLink(`plaindue://${path}`));
  expect([addField(), app.titles(), folder.writes]).toEqual(['100%', ['Rake'], []]);
});

test('each icon shortcut works from a cold start, and with the app running', async () => {
  const whereItLed = () => [['Tasks', 'Today', 'Upcoming'].find(app.isOnTab), phone.keyboard.field()];
  const SHORTCUTS = { upcoming: ['Upcoming', null], today: ['Today', null], add: ['Tasks', 'Add a task'] };
  await app.openWith('Rake\n');
  for (const start of [app.after, app.launch]) {
    for (const [id, place] of Object.entries(SHORTCUTS)) {
      await start(() => phone.sendShortcut(id));
      expect(whereItLed()).toEqual(place);
    }
  }
});

test('a row of the widget opens its task from a cold start', async () => {
  await app.openWith('Rake\nWeed due:2030-01-14\n');
  await app.wait(1000);
  const ios = iosPropsAt(new Date());
  const link = ios ? ios.links.task + ios.face.rows[0].key : androidWidgetTap('Weed, Today').link;
  await app.launch(() => phone.sendLink(link));
  expect(app.textIn('Task text')).toBe('Weed');
});

describeOnIos('on iOS', () => {
  test('a share that could not open the app is there when the user does', async () => {
    await app.openWith('');
    await app.leave();
    phone.sendShare(PAGE, { withAddress: false });
    await app.open();
    expect(addField()).toBe(LINK);
  });
});

describeOnAndroid('on Android', () => {
  test('a new activity in a living runtime follows what started it, and not what started the first', async () => {
    phone.notifications.setPermission('granted');
    await app.openWith('Call due:2030-01-14 rem:14:00\n');
    await app.launch(() => phone.sendShortcut('upcoming'));

    async function recreate(arrive) {
      await app.leave();
      app.closeScreens();
      arrive?.();
      await app.open();
    }
    await recreate();
    expect(app.isOnTab('Tasks')).toBe(true);
    await recreate(() => phone.sendShortcut('today'));
    expect(app.isOnTab('Today')).toBe(true);
    await app.type('Add a task', 'Rake');
    await recreate(() => phone.sendShortcut('upcoming'));
    expect(app.isOnTab('Upcoming')).toBe(true);
    await recreate(() => phone.sendShare(PAGE));
    expect([app.isOnTab('Tasks'), addField(), phone.keyboard.field()]).toEqual([
      true,
      `Rake\n${LINK}`,
      'Add a task',
    ]);

    jest.setSystemTime(new Date(2030, 0, 14, 14));
    await app.after(phone.notifications.deliverDue);
    await recreate(() => phone.notifications.tap('Call'));
    expect(app.textIn('Task text')).toBe('Call');
  });
});
