import { app, phone } from '../support/phoneApp';

const tickNow = (title) => app.send(app.screen.getByRole('checkbox', { name: title }), 'press');

test('acceptance 6 and 11: archive, and export done.txt', async () => {
  const folder = await app.openWith('x 2030-01-10 a\r\nb\r\nx 2030-01-11 c\r\n');
  await app.press('Archive', 'tab');
  await app.press('Archive completed now');
  expect(folder.text('todo.txt')).toBe('b\r\n');
  await app.press('Settings');
  await app.press('Export done.txt');
  expect(phone.shared()).toMatchObject([{ name: 'done.txt', text: 'x 2030-01-10 a\r\nx 2030-01-11 c\r\n' }]);
});

test('acceptance 9: leaving saves at once, and returning reads again', async () => {
  const folder = await app.openWith('a\nb\n');
  tickNow('a');
  await app.after(() => phone.setAppState('background'), 0);
  expect(folder.text('todo.txt')).toBe('x 2030-01-14 a\nb\n');
  folder.put('todo.txt', 'x 2030-01-14 a\nb\nc\n');
  await app.after(() => phone.setAppState('active'));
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
  app.quit();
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
  phone.willPickFile('other.txt', 'a\r\nb');
  await app.press('Settings');
  await app.press(/Import/);
  expect(folder.text('todo.txt')).toBe('a\nb\n');
});
