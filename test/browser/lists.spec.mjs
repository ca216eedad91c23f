import { DESKTOP } from '../support/browserApp.mjs';
import { expect, expectFile, expectTitles, test } from '../support/browserTest.mjs';

test('search finds folded tasks, and says when nothing matches', async ({ launch }) => {
  const app = await launch('Open\nFile TAXES t:2030-03-01\nSecret h:1\n');
  await expectTitles(app).toEqual(['Open']);
  await app.press('Search');
  await app.role('textbox', 'Search tasks').fill('taxes');
  await expectTitles(app).toEqual(['File TAXES']);
  await app.role('textbox', 'Search tasks').fill('zebra');
  await expect(app.text('No matches')).toBeVisible();
  await app.press('Cancel');
  await app.press('Hidden, 1');
  await expectTitles(app).toEqual(['Open', 'Secret']);
});

test('the reading order follows the sort', async ({ launch }) => {
  const app = await launch('b\n(A) a\nc\n');
  await app.press('View options');
  await app.choose('Sort by', 'Text');
  await app.choose('Direction', 'Descending');
  await app.press('Done');
  await expectTitles(app).toEqual(['c', 'b', 'a']);
});

test('a filter passes to a new task, outlives its last task, and clears in one tap', async ({ launch }) => {
  const app = await launch('Paint +House\nOther\n');
  await app.press('Filter +House');
  await app.add('Sweep');
  await expectFile(app.folder).toBe('Paint +House\nOther\n2030-01-14 Sweep +House\n');
  await app.press('Undo');
  await app.tapRow('Paint');
  await app.enter('Edit task line', '');
  await expect(app.text('No matches')).toBeVisible();
  await app.press('Filter +House');
  await expectTitles(app).toEqual(['Other']);
});

test('an archive of 100,000 lines can be searched', async ({ launch }) => {
  const done = Array.from(
    { length: 100_000 },
    (_, number) => `x 2029-06-0${1 + (number % 9)} Job ${number}.\n`,
  ).join('');
  const app = await launch({ 'todo.txt': '', 'done.txt': done });
  await app.tab('Archive');
  await app.press('Search');
  await app.role('textbox', 'Search tasks').fill('54321');
  await expect(app.text(/^Job/)).toHaveText(['Job 54321.']);
});

test('settings take effect and last, and unreadable ones give the defaults', async ({ launch }) => {
  const app = await launch('');
  await app.press('Settings');
  await app.choose('Theme', 'Moss');
  await app.role('switch', 'Add creation date').click();
  await app.visit('/');
  await app.add('a');
  await expect(app.role('tab', 'Tasks').getByText('Tasks')).toHaveCSS('color', 'rgb(27, 112, 55)');
  await expectFile(app.folder).toBe('a\n');

  for (const stored of [
    '{broken',
    '{"version":1,"state":{"theme":"neon","sortKey":4,"activeFilters":null}}',
  ]) {
    await app.page.evaluate((text) => localStorage.setItem('plaindue.settings', text), stored);
    await app.page.reload();
    await expect(app.role('tab', 'Tasks').getByText('Tasks')).toHaveCSS('color', 'rgb(46, 82, 224)');
    await expectTitles(app).toEqual(['a']);
  }
});

test('each screen has an address, and Back retraces them', async ({ launch }) => {
  const app = await launch('');
  await app.tab('Today');
  await app.tab('Archive');
  await app.press('Settings');
  for (const path of ['/settings', '/archive', '/today']) {
    await expect(app.page).toHaveURL(app.server.origin + path);
    await app.page.goBack();
  }
  await app.visit('/add');
  await expect(app.role('textbox', 'Add a task')).toBeFocused();
  await app.visit('/task/unknown-0');
  await expect(app.text('No tasks yet')).toBeVisible();
});

test('a page gives the focus back, and Back after a reload names the tab', async ({ launch }) => {
  const app = await launch('One\nTwo\n', DESKTOP);
  await app.rowsReady();
  await app.keys('j', 'j', '?');
  await app.role('heading', 'Help').waitFor();
  await app.keys('Escape');
  await expect(app.box('Two')).toBeFocused();

  await app.tab('Today');
  await app.tab('Archive');
  await expect(app.page).toHaveURL(/archive/);
  await app.page.reload();
  await expect(app.page).toHaveTitle('Archive · Plaindue');
  await app.page.goBack();
  await expect(app.page).toHaveTitle('Today · Plaindue');
});

test('a wide window has a rail and a detail pane', async ({ launch }) => {
  const app = await launch('Paint +House\nOther\n', DESKTOP);
  await app.page.getByRole('navigation').getByRole('button', { name: 'Filter +House' }).click();
  await expectTitles(app).toEqual(['Paint']);
  await app.tapRow('Paint', { button: 'right' });
  await app.press(/^Due/);
  await app.press(/^Tomorrow/);
  await expect(app.text('Paint +House due:2030-01-15')).toBeVisible();
  await expect(app.role('textbox', 'Add a task')).toBeVisible();
  await app.page.setViewportSize({ width: 500, height: 800 });
  await expect(app.role('textbox', 'Add a task')).toBeHidden();
  await app.page.keyboard.press('Escape');
  await expectFile(app.folder).toBe('Paint +House due:2030-01-15\nOther\n');
});

test('a keyboard alone can add, search, tick and edit', async ({ launch }) => {
  const app = await launch('One\n', DESKTOP);
  const { keyboard } = app.page;
  await app.rowsReady();
  await keyboard.press('n');
  await keyboard.type('Two\n');
  await keyboard.press('Escape');
  await keyboard.press('/');
  await keyboard.type('two');
  await expectTitles(app).toEqual(['Two']);
  await keyboard.press('Escape');
  await app.box('One').focus();
  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await keyboard.type(' more\n');
  await app.box('Two').press('Space');
  await expectFile(app.folder).toBe('One more\nx 2030-01-14 2030-01-14 Two\n');
});

test('a mouse can swipe without opening the editor', async ({ launch }) => {
  const app = await launch('One\n', DESKTOP);
  await app.rowsReady();
  const { x, y } = await app.spotOn('One');
  await app.page.mouse.move(x + 200, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x, y, { steps: 8 });
  await app.page.mouse.up();
  await app.press('Delete');
  await expectFile(app.folder).toBe('');
});

test('ticking the row whose detail is open keeps both the changes and the tick', async ({ launch }) => {
  const app = await launch('Paint\n', DESKTOP);
  await app.tapRow('Paint', { button: 'right' });
  await app.choose('Priority', 'B');
  await app.box('Paint').first().click();
  await expectFile(app.folder).toBe('x 2030-01-14 Paint pri:B\n');
});
