import { expect, expectFile, expectTitles, test } from '../support/browserTest.mjs';

const addList = (app, name) => app.pressAll('Views and lists', 'Add a list', name);

test('a folder without todo.txt asks which file, creates nothing, and archives beside it', async ({
  launch,
}) => {
  const files = {
    'work.todo.txt': 'x 2030-01-13 a\nb\n',
    'shopping.txt': '',
    'done.txt': '',
    'report.txt': '',
    'work (conflicted copy).txt': '',
  };
  const app = await launch(files);
  await expect(app.page.getByRole('dialog').getByRole('button', { name: /txt/ })).toHaveText([
    'shopping.txt',
    'work.todo.txt',
    'Start a new todo.txt',
  ]);
  await app.pressAll('work.todo.txt', 'Archive');
  await expectFile(app.folder, 'work.todo.txt').toBe('b\n');
  expect(app.folder.names().sort()).toEqual([...Object.keys(files), 'work.done.txt'].sort());
});

test('Today covers every list that is switched on, and a missing one blocks only itself', async ({
  launch,
}) => {
  const app = await launch({
    'todo.txt': 'Rake due:2030-01-14\n',
    'shopping.txt': 'Milk due:2030-01-14\nEggs due:2030-01-14\n',
  });
  await addList(app, 'shopping.txt');
  await app.tab('Archive');
  await expect(app.text('completed tasks to shopping.done.txt')).toBeVisible();
  await app.tab('Today');
  await app.pressAll('Views and lists', 'todo.txt');
  await expectTitles(app).toEqual(['Rake']);
  await app.tab('Today');
  await expect(app.text('shopping.txt')).toHaveCount(2);
  await expect(app.role('textbox', 'Add a task')).toHaveAttribute('placeholder', 'Add to todo.txt for today');
  await app.box('Milk').click();
  await expectFile(app.folder, 'shopping.txt').toContain('x 2030-01-14 Milk');

  app.folder.remove('shopping.txt');
  await app.page.reload();
  await expect(app.text('shopping.txt needs a look')).toBeVisible();
  await expectTitles(app).toEqual(expect.arrayContaining(['Rake', 'Eggs']));
  await app.pressAll('Open', 'Open todo.txt', 'Settings', 'Lists');
  await app.role('switch', 'Show shopping.txt in Today').click();
  await app.pressAll('Back', 'Back');
  await app.tab('Today');
  await expectTitles(app).toEqual(['Rake']);
});

test('tasks move to a new list and back, and removing a list leaves its file', async ({ launch }) => {
  const app = await launch({ 'todo.txt': 'Milk\nRake\nEggs\n', 'notes.txt': 'Mine' });
  await addList(app, 'New list');
  for (const name of ['../escape', 'Notes']) {
    await app.enter('List name', name);
    await expect(app.button('Create list')).toBeVisible();
    await expect(app.role('textbox', 'List name')).toBeFocused();
  }
  await app.enter('List name', 'shopping');
  await app.role('heading', 'Shopping').waitFor();
  await app.pressAll('Views and lists', 'todo.txt');
  await app.select('Milk', 'Eggs');
  await app.pressAll('Move selected', 'shopping.txt');
  await expectFile(app.folder).toBe('Rake\n');
  expect(app.folder.text('shopping.txt')).toBe('Milk\nEggs\n');
  await app.press('Undo');
  await expectFile(app.folder, 'shopping.txt').toBe('');

  await app.holdRow('Eggs');
  await app.pressAll(/^Move to another list/, 'shopping.txt');
  await expectTitles(app).toEqual(['Milk', 'Rake']);
  await app.pressAll('Settings', 'Lists', 'Remove shopping.txt', 'Remove list');
  await expect(app.role('switch', /shopping/)).toBeHidden();
  expect(['shopping.txt', 'notes.txt'].map(app.folder.text)).toEqual(['Eggs\n', 'Mine']);
});

test('a single file opens across restarts, asks where its archive goes, and is one list however it is added', async ({
  launch,
}) => {
  const app = await launch({ 'jobs.txt': 'x 2030-01-13 a\nb\n' }, { open: false });
  const file = { path: `${app.folder.path}/jobs.txt` };
  await app.pick(file, 'Open a file');
  await app.box('b').waitFor();
  await app.page.reload();
  await app.pressAll('Archive', 'Cancel');
  expect(app.folder.names()).toEqual(['jobs.txt']);
  await app.press('Archive');
  await app.pick(app.folder, 'Choose a folder');
  await expectFile(app.folder, 'jobs.txt').toBe('b\n');
  expect(app.folder.text('jobs.done.txt')).toBe('x 2030-01-13 a\n');

  await app.pressAll('Views and lists', 'Add a list');
  await app.pick(file, 'Open a file');
  await expect(app.text('already one of your lists')).toBeVisible();
});
