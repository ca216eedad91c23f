import { expect, expectFile, expectTitles, exported, test } from '../support/browserTest.mjs';

test('acceptance 1: empty start', async ({ launch }) => {
  const app = await launch({}, { open: false });
  await app.press('Create new todo.txt');
  await expect(app.text('No tasks yet')).toBeVisible();
  const size = async () =>
    (await (await (await navigator.storage.getDirectory()).getFileHandle('todo.txt')).getFile()).size;
  expect(await app.page.evaluate(size)).toBe(0);
  await app.page.reload();
  await app.press('Add your first task');
  await expect(app.role('textbox', 'Add a task')).toBeFocused();
});

test('acceptance 2: add with date', async ({ launch }) => {
  const app = await launch('');
  await app.add('(B) Call plumber +House @phone due:2030-05-01');
  await expectFile(app.folder).toBe('(B) 2030-01-14 Call plumber +House @phone due:2030-05-01\n');
  await expect(app.box('Call plumber').locator('..')).toHaveText('BCall plumber1 May+House@phone');
});

test('acceptance 3: suggestions', async ({ launch }) => {
  const app = await launch('Paint +House\n');
  await app.role('textbox', 'Add a task').pressSequentially('Sweep +Ho');
  await app.button('Insert +House').tap();
  await app.page.keyboard.type('now');
  await expect(app.role('textbox', 'Add a task')).toHaveValue('Sweep +House now');
});

test('acceptance 4: complete and restore', async ({ launch }) => {
  const app = await launch('(A) 2030-01-02 Call\n');
  await app.box('Call').click();
  await expectFile(app.folder).toBe('x 2030-01-14 2030-01-02 Call pri:A\n');
  await expect(app.button('Completed, 1')).toBeVisible();
  await app.box('Call').click();
  await expectFile(app.folder).toBe('(A) 2030-01-02 Call\n');
});

test('acceptance 5: recurrence', async ({ launch }) => {
  const app = await launch('Water due:2030-01-10 rec:+1w\nOther\n');
  await app.box('Water').click();
  await expectFile(app.folder).toBe(
    'x 2030-01-14 Water due:2030-01-10 rec:+1w\nOther\n2030-01-14 Water due:2030-01-17 rec:+1w\n',
  );
  await expect(app.text('Completed Water. Next one is due Thu 17 Jan')).toBeVisible();
});

test('acceptance 6: archive', async ({ launch }) => {
  const app = await launch({
    'todo.txt': 'x 2030-01-10 One\nOpen\nx 2030-01-13 Two\n',
    'done.txt': 'x 2030-01-01 Old',
  });
  await app.tab('Archive');
  await app.press('Archive completed now');
  await expectFile(app.folder).toBe('Open\n');
  expect(app.folder.text('done.txt')).toBe('x 2030-01-01 Old\nx 2030-01-10 One\nx 2030-01-13 Two\n');
  await expect(app.text(/^(One|Two|Old)$/)).toHaveText(['Two', 'One', 'Old']);
});

test('acceptance 7: Today view', async ({ launch }) => {
  const app = await launch('(A) Now due:2030-01-14\nSoon due:2030-01-21\nLate due:2030-01-13\n');
  await app.tab('Today');
  await expectTitles(app).toEqual(['Late', 'Now']);
});

test('acceptance 8: group and filter', async ({ launch }) => {
  const app = await launch('Boss +Work @phone\nPaint +House\nPlumber +House @phone\nMow +Yard\n');
  await app.press('View options');
  await app.choose('Group by', 'Project');
  await app.press('Done');
  await app.press('Filter @phone');
  await app.page.reload();
  await expectTitles(app).toEqual(['Plumber', 'Boss']);
  await expect(app.page.getByRole('button', { expanded: true })).toHaveText(['+House· 1', '+Work· 1']);
});

test('acceptance 9: external change', async ({ launch }) => {
  const app = await launch('Rake\nWeed\n');
  await app.box('Rake').waitFor();
  await app.refuseWrites(true);
  await app.add('Prune');
  app.folder.put('(A) Rake\nSow\n');
  await expectTitles(app).toEqual(['Rake', 'Sow', 'Prune']);
  await app.refuseWrites(false);
  await expectFile(app.folder).toBe('(A) Rake\nSow\n2030-01-14 Prune\n');
  await expect(app.text('Merged with changes made elsewhere')).toBeVisible();
});

test('acceptance 10: reminder permission', async ({ launch }) => {
  const app = await launch('Call\n', { permissions: [] });
  await app.holdRow('Call');
  await app.press(/^Reminder/);
  await app.choose('Hour', '18');
  await app.press('Set 18:00');
  await app.press('Save');
  await expectFile(app.folder).toBe('Call due:2030-01-14 rem:18:00\n');
  await app.press('Settings');
  await expect(app.text('Reminders are off')).toBeVisible();
});

test('acceptance 11: export', async ({ launch }) => {
  const done = '\uFEFFx 2030-01-01 Küche  \r\n\r\nx last';
  const app = await launch({ 'todo.txt': 'a\n\nb', 'done.txt': done });
  await app.press('Settings');
  expect(await exported(app, 'Export done.txt')).toEqual(['done.txt', done]);
  expect(await exported(app, 'Export todo.txt')).toEqual(['todo.txt', 'a\n\nb']);
});

test('acceptance 12: dark mode', async ({ launch }) => {
  const app = await launch('(A) Call\n');
  const expectDark = async (title) => {
    await expect(app.role('heading', title).first()).toHaveCSS('color', 'rgb(241, 241, 236)');
    await expect(app.page.getByRole('main').locator('..')).toHaveCSS('background-color', 'rgb(20, 20, 19)');
  };
  await app.press('Settings');
  await app.choose('Mode', 'Dark');
  await expectDark('Settings');
  await app.press('Back');
  for (const tab of ['Archive', 'Today', 'Tasks']) await app.tab(tab).then(() => expectDark(tab));
  await app.holdRow('Call');
  await expectDark('Task');

  await app.page.route('**/*.js', (route) => route.abort());
  await app.page.reload();
  await expect(app.page.locator('html')).toHaveCSS('background-color', 'rgb(20, 20, 19)');
});
