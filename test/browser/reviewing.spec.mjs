// Working a long list: queries, saved views, selections and the keyboard.
import { DESKTOP } from '../support/browserApp.mjs';
import { expect, expectFile, expectTitles, numbered, test } from '../support/browserTest.mjs';

const LIST = '(A) Ring Kim +Job @phone\nWrite report +Job\nLearn Welsh @someday\nRing vet @phone\n';

test('a search can exclude, a chip filters, and no match leads to Archive', async ({ launch }) => {
  const app = await launch({
    'todo.txt': LIST,
    'done.txt': 'x 2030-01-02 2030-01-01 Old report +Job due:2030-01-02\n',
  });
  await app.search('');
  await app.pressAll('Insert not', 'Insert @', 'Insert @someday');
  await expect(app.text('3 of 4')).toBeVisible();
  await app.pressAll('Select tasks', 'Select all');
  await expect(app.text('3 selected')).toBeVisible();
  await app.press('Stop selecting');
  await expect(app.role('textbox', 'Search tasks')).not.toBeFocused();
  await app.press('Cancel');

  await app.text('@phone').last().click();
  await expectTitles(app).toEqual(['Ring Kim', 'Ring vet']);
  await expect(app.text('@phone')).toHaveCount(1);
  await app.button('Filter +Job').click({ button: 'right' });
  await app.press('Leave these out');
  await expectTitles(app).toEqual(['Ring vet']);

  await app.search('report');
  await expect(app.text('The filters hide 1 task')).toBeVisible();
  await app.press('Search without the filters');
  await app.search('old report');
  await app.pressAll('Show 1 in Archive', 'Add again');
  await expectFile(app.folder).toBe(`${LIST}2030-01-14 Old report +Job\n`);
  expect(app.folder.text('done.txt')).toContain('Old report');
});

test('Archive beside Completed takes those shown, and can be undone', async ({ launch }) => {
  const text = 'a +One\nx 2030-01-13 b +One too\nx 2030-01-13 c\n';
  const app = await launch(text);
  // The name in mid-sentence.
  await app.text('+One').last().click();
  await app.press('Archive');
  await expectFile(app.folder).toBe('a +One\nx 2030-01-13 c\n');
  await app.press('Undo');
  await expectFile(app.folder, 'done.txt').toBe('');
  expect(app.folder.text()).toBe(text);
});

test('views are saved, have an address, pass on their names, and can be reordered, renamed and deleted', async ({
  launch,
}) => {
  const app = await launch(LIST);
  for (const [name, query] of [
    ['Now', '-@someday'],
    ['Calls', '@phone'],
  ]) {
    await app.pressAll('Views and lists', 'All tasks');
    await app.search(query);
    await app.press('Save view');
    await app.enter('View name', name);
    await expect(app.role('heading', name)).toBeVisible();
  }
  await app.page.reload();
  // The other tabs are drawn out of view meanwhile.
  await app.page.getByText('Archive completed now').waitFor({ state: 'attached' });
  await app.add('Ring bank');
  await expectTitles(app).toEqual(['Ring Kim', 'Ring vet', 'Ring bank']);
  await expectFile(app.folder).toContain('Ring bank @phone\n');
  await app.pressAll('Views and lists', 'Now');
  await app.add('Sail @someday');
  await expect(app.text('Added Sail, but it is not in this view')).toBeVisible();
  await app.pressAll('Undo', 'Views and lists', 'Calls');

  await app.pressAll('Views and lists', 'Edit views', 'Move Calls up', 'Rename Now');
  await app.enter('View name', 'Soon');
  await app.press('Views and lists');
  await expect(app.button(/^(Calls|Soon)$/)).toHaveText([/^Calls.*3$/, /^Soon.*4$/]);
  await app.pressAll('Edit views', 'Delete Calls');
  await expectTitles(app).toHaveLength(5);
});

test('a selection follows an outside change, and each action on it is one undo', async ({ launch }) => {
  const app = await launch('a +Old\nb +Old due:2030-01-10 rec:+1m\nc +Old\n');
  await app.select('a', 'b');
  const outside = 'New\nc +Old\nb +Old due:2030-01-10 rec:+1m\n(C) a +Old\n';
  app.folder.put(outside);
  await app.box('New').waitFor();
  await app.pressAll('Date for selected', /^Tomorrow/);
  await expectFile(app.folder).toBe(
    'New\nc +Old\nb +Old due:2030-01-15 rec:+1m was:2030-01-10\n(C) a +Old due:2030-01-15\n',
  );
  await app.press('Undo');
  await expectFile(app.folder).toBe(outside);

  await app.select('a');
  await app.tapRow('c', { delay: 600 });
  await app.press('Names for selected');
  await app.box('+Old').click();
  await app.enter('Find or add a name', '@town');
  await expect(app.page.getByRole('dialog').getByRole('checkbox').first()).toHaveText('@town');
  await app.pressAll('Set names', 'Filter +Old');
  await app.button('Filter +Old').click({ button: 'right' });
  await app.press('Rename');
  await app.enter('New name', 'Bills');
  await app.press('Undo');
  await expect(app.button('Filter +Old')).toHaveAttribute('aria-pressed', 'true');
  await app.keys('Control+Shift+z');
  await app.pressAll('Filter +Bills', 'Select tasks', 'Select all', 'Complete selected');
  await expectFile(app.folder).toBe(
    'x 2030-01-14 New\nx 2030-01-14 c @town\nx 2030-01-14 b +Bills due:2030-01-10 rec:+1m\nx 2030-01-14 a @town pri:C\n2030-01-14 b +Bills due:2030-02-10 rec:+1m\n',
  );
  await app.select('New');
  await app.button('Reopen selected').waitFor();
  app.folder.put(app.folder.text().replace(/.*\n/, ''));
  await expect(app.button('Delete selected')).toBeDisabled();
});

test('at a desk, keys do it all', async ({ launch }) => {
  const app = await launch('a\nb\nc\nd\n', DESKTOP);
  await app.rowsReady();
  await app.keys('j');
  await expect(app.box('a')).toBeFocused();
  await app.keys('t', 'ArrowDown', 'x', 'j', 'x', 'm', 'j');
  // The second is the first repeating, as it does while a key is held.
  await app.page.keyboard.down('Delete');
  await app.keys('Delete');
  await expectFile(app.folder).toBe('a due:2030-01-14\nb due:2030-01-15\nc due:2030-01-15\n');
  await app.keys('Control+z', 'Control+z', 'Control+z', 'Control+Shift+z');
  await expectFile(app.folder).toBe('a due:2030-01-14\nb\nc\nd\n');

  await app.keys('2');
  await expectTitles(app).toEqual(['a']);
  await app.keys('k', 'p');
  await app.choose('Priority', 'B');
  await app.keys('e');
  await app.page.keyboard.type(' +One');
  await app.keys('Enter', 'Space');
  await expectFile(app.folder).toMatch(/^x 2030-01-14 a due:2030-01-14 \+One pri:B\n/);
  await app.keys('?');
  await expect(app.text('Due tomorrow')).toBeVisible();
});

test('keys act on the marked task, wherever Tab or the wheel has been', async ({ launch }) => {
  const app = await launch(numbered(99), DESKTOP);
  await app.rowsReady();
  await app.keys('j', 'j', 'Shift+Tab');
  await app.box('Task 5').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 150);
    await expect(app.box('Task 30')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await app.keys('Space');
  await expectFile(app.folder).toMatch(/^x 2030-01-14 Task 0\n[^x]*$/);
});

test('with a mouse: Shift and Ctrl select, the rail switches names, and actions show on hover', async ({
  launch,
}) => {
  const app = await launch(LIST, DESKTOP);
  await app.tapRow('Ring Kim', { modifiers: ['Control'] });
  await app.tapRow('Learn Welsh', { modifiers: ['Shift'] });
  await expect(app.text('3 selected')).toBeVisible();
  await app.keys('Escape');

  await app.pressAll('Filter +Job', 'Filter @phone');
  await expectTitles(app).toEqual(['Ring Kim', 'Ring vet']);
  await app.button('Filter +Job').click({ modifiers: ['Control'] });
  await expectTitles(app).toEqual(['Ring Kim']);
  await app.box('Ring Kim').hover();
  await app.press('Tomorrow');
  await expectFile(app.folder).toContain('@phone due:2030-01-15\n');
});
