import { app, describeOnAndroid, describeOnIos, phone } from '../support/phoneApp';

const tickNow = (title) => app.send(app.screen.getByRole('checkbox', { name: title }), 'press');

const LONG_ARCHIVE = 'x 2029-12-31 Water the Küche plants\n'.repeat(1000);

async function archive() {
  await app.press('Archive', 'tab');
  await app.press('Archive completed now');
}

test('acceptance 6 and 11: archive, and export done.txt', async () => {
  const folder = await app.openWith('x 2030-01-10 a\r\nb\r\nx 2030-01-11 c\r\n');
  await archive();
  expect(folder.text('todo.txt')).toBe('b\r\n');
  await app.press('Settings');
  await app.press('Export done.txt');
  expect(phone.shared()).toMatchObject([{ name: 'done.txt', text: 'x 2030-01-10 a\r\nx 2030-01-11 c\r\n' }]);
});

test('acceptance 9: leaving saves at once, and returning reads again', async () => {
  const folder = await app.openWith('a\nb\n');
  tickNow('a');
  await app.leave();
  expect(folder.text('todo.txt')).toBe('x 2030-01-14 a\nb\n');
  folder.put('todo.txt', 'x 2030-01-14 a\nb\nc\n');
  await app.open();
  await app.wait(500);
  expect(app.titles().sort()).toEqual(['a', 'b', 'c']);
});

test('an outside change shows while the app stays in front', async () => {
  const folder = await app.openWith('a\n');
  folder.put('todo.txt', 'a\nb\n');
  await app.wait(11_000);
  expect(app.titles()).toEqual(['a', 'b']);
});

test('an edit survives a kill before its save', async () => {
  const folder = await app.openWith('a\n');
  tickNow('a');
  await app.kill();
  expect(folder.text('todo.txt')).toBe('a\n');
  await app.launch();
  expect(folder.text('todo.txt')).toBe('x 2030-01-14 a\n');
});

test('revoked access blocks, counts the unsaved edits, and lands them after Locate file', async () => {
  const folder = await app.openWith('a\n');
  folder.revoke();
  await app.tick('a');
  expect([/revoked/, /1 unsaved edit /].map(app.shows)).toEqual([true, true]);
  expect(app.titles()).toEqual([]);
  await app.press('Locate file');
  expect(folder.text('todo.txt')).toBe('x 2030-01-14 a\n');
});

test('Import adds the tasks that are new', async () => {
  const folder = await app.openWith('a\n');
  phone.willImport('other.txt', 'a\r\nb');
  await app.press('Settings');
  await app.press(/Import/);
  expect(folder.text('todo.txt')).toBe('a\nb\n');
});

test('an evicted file leaves the list editable under an Offline banner, and the edits merge when it is back', async () => {
  const folder = await app.openWith('Rake\nWeed\n');
  folder.evict('todo.txt');
  await app.launch();
  await app.wait(3000);
  expect([app.shows(/^Offline/), app.titles()]).toEqual([true, ['Rake', 'Weed']]);
  await app.tick('Rake');
  await app.enter('Add a task', 'Prune');
  expect([app.shows(/^Offline. 2 edits waiting/), folder.writes]).toEqual([true, []]);

  folder.put('todo.txt', 'Rake\n(A) Weed\n');
  folder.download('todo.txt');
  await app.wait(11_000);
  expect(folder.text('todo.txt')).toBe('x 2030-01-14 Rake\n(A) Weed\n2030-01-14 Prune\n');
  expect(app.shows(/^Offline/)).toBe(false);
});

test('a provider that commits late gets each line once', async () => {
  const folder = await app.openWith({ 'todo.txt': 'x 2030-01-13 Dig\n', 'done.txt': LONG_ARCHIVE });
  for (const [title, delay] of Object.entries({ Rake: 100, Weed: 1000, Prune: 3000 })) {
    folder.commitDelay = delay;
    await app.enter('Add a task', title);
  }
  await archive();
  await app.wait(20_000);
  expect(folder.text('todo.txt')).toBe('2030-01-14 Rake\n2030-01-14 Weed\n2030-01-14 Prune\n');
  expect(folder.text('done.txt')).toBe(`${LONG_ARCHIVE}x 2030-01-13 Dig\n`);
  expect(folder.writes.filter(({ name }) => name === 'done.txt')).toMatchObject([{ length: 18 }]);
});

test('Open a file lasts across a restart, and its first archive changes nothing until it has a place', async () => {
  const [cloud, notes] = [phone.folder('Cloud'), phone.folder()];
  cloud.put('shopping.txt', 'Milk\nEggs\n');
  phone.willPickSingleFile(cloud, 'shopping.txt');
  await app.open();
  await app.press('Open a file');
  await app.launch();
  await app.tick('Milk');

  phone.willPickFolder(null);
  await archive();
  await app.press('Choose a folder');
  expect([cloud.text('shopping.txt'), notes.names()]).toEqual(['x 2030-01-14 Milk\nEggs\n', []]);

  phone.willPickFolder(notes);
  await archive();
  await app.press('Choose a folder');
  expect([cloud.names(), cloud.text('shopping.txt')]).toEqual([['shopping.txt'], 'Eggs\n']);
  expect(notes.text('shopping.done.txt')).toBe('x 2030-01-14 Milk\n');
});

test('all that release 1.0 stored opens whole', async () => {
  const { storage, privateFiles, files } = require(`../format1/${phone.isIos ? 'ios' : 'android'}.json`);
  const folder = phone.folder();
  await phone.storage.multiSet(Object.entries(storage));
  for (const file of Object.entries(privateFiles)) phone.disk.putPrivateFile(...file);
  for (const file of Object.entries(files)) folder.put(...file);
  await app.open();
  expect(folder.text('todo.txt')).toBe('Rake\nx 2030-01-14 Weed\nSow\n2030-01-14 Prune\n');
  expect(phone.disk.privateFiles().filter((name) => name in privateFiles)).toEqual([]);

  await app.launch();
  expect(app.textIn('Task text')).toBe('Sow peas');
  await app.press('Save');
  expect(app.textIn('Add a task')).toBe('Half a');
  expect(folder.text('todo.txt')).toBe('Rake\nx 2030-01-14 Weed\nSow peas\n2030-01-14 Prune\n');
  expect(folder.text('done.txt')).toBe(files['done.txt']);

  await app.press('Settings');
  expect(app.screen.queryByRole('radio', { name: /Plum/, checked: true })).not.toBeNull();
  await app.press(/Earlier versions/);
  expect(app.screen.getAllByText('First of the day')).toHaveLength(1);
});

describeOnIos('on iOS', () => {
  test('a version that iCloud set aside is kept before it is resolved, and merges in one tap', async () => {
    const folder = await app.openWith('Rake\nWeed\n');
    await app.enter('Add a task', 'Prune');
    folder.hideVersion('todo.txt', 'x 2030-01-14 Rake\nWeed\nSow\n');
    phone.disk.fill();
    await app.wait(11_000);
    expect(folder.hiddenVersions).toHaveLength(1);
    phone.disk.fill(false);
    await app.wait(11_000);
    expect(folder.hiddenVersions).toEqual([]);

    await app.launch();
    expect(app.shows(/conflict copy of todo.txt/)).toBe(true);
    await app.press('View');
    await app.press('Merge');
    expect(folder.text('todo.txt').split('\n').sort()).toEqual([
      '',
      '2030-01-14 Prune',
      'Sow',
      'Weed',
      'x 2030-01-14 Rake',
    ]);
  });
});

describeOnAndroid('on Android', () => {
  test('a provider that cannot seek has its archive written whole', async () => {
    const folder = await app.openWith({ 'todo.txt': 'x 2030-01-13 Dig\n', 'done.txt': LONG_ARCHIVE });
    folder.canSeek = false;
    await archive();
    expect([folder.text('todo.txt'), folder.text('done.txt')]).toEqual([
      '',
      `${LONG_ARCHIVE}x 2030-01-13 Dig\n`,
    ]);
  });
});
