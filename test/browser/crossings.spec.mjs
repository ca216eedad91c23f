// Where two features meet: an editor and an outside change, Undo and another tool, a change of folder.
import { DESKTOP } from '../support/browserApp.mjs';
import { expect, expectFile, expectTitles, exported, test } from '../support/browserTest.mjs';

const refuseWritesIn = (app, name) =>
  app.page.evaluate((refused) => {
    window.refused = refused;
    const { getFileHandle } = (window.realFolders ??= {
      getFileHandle: FileSystemDirectoryHandle.prototype.getFileHandle,
    });
    FileSystemDirectoryHandle.prototype.getFileHandle = async function (...request) {
      const file = await getFileHandle.apply(this, request);
      if (this.name === window.refused)
        file.createWritable = () => Promise.reject(new DOMException('', 'QuotaExceededError'));
      return file;
    };
  }, name);

test('nothing crosses into another folder: unsaved edits, a pane, Undo, versions or a second tab', async ({
  launch,
}) => {
  const app = await launch('Buy milk\nRake\nSow\nDig\n', DESKTOP);
  const other = app.newFolder('Other', { 'todo.txt': 'Buy milk\nRake\nDig\n' });
  await app.box('Rake').waitFor();
  const second = await app.secondTab();
  for (const tab of [app, second]) await refuseWritesIn(tab, 'Notes');
  await second.box('Dig').click();
  await app.page.bringToFront();
  await app.add('New');
  await app.text('Not saved:').waitFor();
  await app.tapRow('Buy milk');
  await app.enter('Edit task line', '');
  await expect(app.text('Deleted Buy milk')).toBeVisible();
  await app.box('Rake').click();
  await app.tapRow('Sow', { button: 'right' });
  await app.role('textbox', 'Task text').fill('Sow peas');

  await app.press('Settings');
  await app.pick(other, 'Change folder');
  await app.pressAll('Not now', /^Earlier versions/, /First of the day/);
  await expect(app.text('The whole version')).toBeVisible();
  await expect(app.text('Only in')).toBeHidden();
  await app.pressAll('Back', 'Back', 'Back');
  await app.keys('Control+z', 'Control+z');
  await expect(app.role('textbox', 'Task text')).toBeHidden();
  await second.page.close();
  await app.page.reload();
  await expectFile(app.folder).toBe('x 2030-01-14 Rake\nSow peas\nx 2030-01-14 Dig\n2030-01-14 New\n');
  await expectTitles(app).toEqual(['Buy milk', 'Rake', 'Dig']);
  expect(other.text()).toBe('Buy milk\nRake\nDig\n');
});

test('an emptied line deletes only on Return, and never a line that has changed elsewhere', async ({
  launch,
}) => {
  const app = await launch('Call plumber\nRake\n');
  const editor = app.role('textbox', 'Edit task line');
  await app.tapRow('Call plumber');
  await editor.fill('');
  await app.box('Rake').tap();
  await expectFile(app.folder).toBe('Call plumber\nx 2030-01-14 Rake\n');

  await app.tapRow('Call plumber');
  await editor.fill('Never mind');
  await app.press('Cancel edit');
  await app.tapRow('Call plumber');
  await editor.fill('');
  app.folder.put('Call plumber 0161 496 0000\nNew\n');
  await app.box('New').waitFor();
  await editor.press('Enter');
  await expect(app.text('changed elsewhere')).toBeVisible();
  await expectTitles(app).toEqual(['Call plumber 0161 496 0000', 'New']);
});

test('a half-typed edit meets a change made while the app was closed', async ({ launch }) => {
  const app = await launch('Call plumber\n');
  await app.tapRow('Call plumber');
  await app.role('textbox', 'Edit task line').fill('Call plumber again');
  await app.page.goto('about:blank');
  app.folder.put('(A) Call plumber\n');
  await app.visit('/');
  await app.role('textbox', 'Edit task line').press('Enter');
  await expectFile(app.folder).toBe('(A) Call plumber again\n');
});

test('a repeat has one next copy, whatever happens beside its detail', async ({ launch }) => {
  const app = await launch('Water due:2030-01-14 rec:+1w\n');
  await app.holdRow('Water');
  app.folder.put('x 2030-01-14 Water due:2030-01-14 rec:+1w\n', 'done.txt');
  app.folder.put('2030-01-14 Water due:2030-01-21 rec:+1w\n');
  await expect(app.text('completed and archived elsewhere')).toBeVisible();
  await app.press('Complete');
  await expectTitles(app).toEqual(['Water']);

  await app.box('Water').click();
  await expect(app.text('Completed').first()).toBeVisible();
  await app.button('Completed, 1').waitFor();
  await app.holdRow('Water');
  await app.role('textbox', 'Task text').fill('Water ferns');
  await app.press('Undo');
  await app.press('Save');
  await expect
    .poll(() => app.folder.text().match(/^2030.*/gm))
    .toEqual([expect.stringContaining('Water ferns')]);
});

test('the pane’s changes and Move to today both hold', async ({ launch }) => {
  const app = await launch('Rake due:2030-01-10\n', DESKTOP);
  await app.tab('Today');
  await app.tapRow('Rake', { button: 'right' });
  await app.choose('Priority', 'A');
  await app.role('textbox', 'Task text').fill('Rake leaves');
  await app.pressAll('Move to today', 'Save');
  await expectFile(app.folder).toBe('(A) Rake leaves due:2030-01-14\n');
  await expect(app.text('elsewhere')).toBeHidden();
});

test('a reminder picked in Task detail is in the file at once', async ({ launch }) => {
  const app = await launch('Rake due:2030-01-15\n');
  await app.holdRow('Rake');
  await app.press(/^Reminder/);
  await app.choose('Hour', '14');
  await app.press('Set 14:00');
  await expectFile(app.folder).toBe('Rake due:2030-01-15 rem:14:00\n');
  await app.pressAll(/^Reminder/, 'No reminder');
  await expectFile(app.folder).toBe('Rake due:2030-01-15 rem:off\n');
});

test('Undo is refused, with the reason, once another tool has archived the line', async ({ launch }) => {
  const app = await launch('Rake\nSow\n');
  await app.box('Rake').click();
  await expectFile(app.folder).toContain('x ');
  app.folder.put('x 2030-01-14 Rake\n', 'done.txt');
  app.folder.put('Sow\nNew\n');
  await app.box('New').waitFor();
  await app.press('Undo');
  await expect(app.text(/Rake .*archived elsewhere/)).toBeVisible();
  await expectTitles(app).toEqual(['Sow', 'New']);
});

test('text half typed in Today is still for today after a restart', async ({ launch }) => {
  const app = await launch('a\n');
  await app.tab('Today');
  await app.role('textbox', 'Add a task').fill('Rake');
  await app.visit('/');
  await expect(app.role('heading', 'Today')).toBeVisible();
  await app.role('textbox', 'Add a task').press('Enter');
  await expectFile(app.folder).toBe('a\n2030-01-14 Rake due:2030-01-14\n');
});

test('a screen that throws offers a way out, and the error log holds no task text', async ({ launch }) => {
  const app = await launch('Secret errand\n');
  const field = app.role('textbox', 'Add a task');
  for (const text of [
    'Concert 12 June 2030 BC',
    'Vault in 9000 years',
    'a due:0000-00-00 t:9999-12-31 rec:999y',
  ]) {
    await field.fill(text);
    await expect(app.button('Add')).toBeEnabled();
  }
  await app.page.evaluate(() => {
    const { matchAll } = String.prototype;
    // eslint-disable-next-line no-extend-native -- No real input makes a screen throw.
    String.prototype.matchAll = function (pattern) {
      if (this.includes('poison')) throw new Error(`Cannot read ${this}`);
      return matchAll.call(this, pattern);
    };
  });
  await field.fill('secret poison');
  await expect(app.text('Something went wrong')).toBeVisible();
  expect(await exported(app, 'Export todo.txt')).toEqual(['todo.txt', 'Secret errand\n']);
  const [, log] = await exported(app, 'Share the error log');
  expect([log.includes('drawing a screen'), /secret/i.test(log)]).toEqual([true, false]);
  await app.press('Discard drafts');
  await expect(field).toHaveValue('');
});
