import { expect, expectFile, expectTitles, test } from '../support/browserTest.mjs';

for (const [choice, result] of [
  ['Use theirs', '(A) Rake\n'],
  ['Keep both', '(B) Rake\n(A) Rake\n'],
]) {
  test(`a line changed on both sides: ours wins, then ${choice}`, async ({ launch }) => {
    const app = await launch('Rake\n');
    await app.tapRow('Rake');
    await app.refuseWrites(true);
    await app.enter('Edit task line', '(B) Rake');
    await expect(app.text('Not saved')).toBeVisible();
    app.folder.put('(A) Rake\n');
    await app.refuseWrites(false);
    await expectFile(app.folder).toBe('(B) Rake\n');
    await expect(app.text('Not saved')).toBeHidden();
    await app.page.reload();
    await app.press('View');
    await app.press(choice);
    await expectFile(app.folder).toBe(result);
  });
}

for (const [open, field] of [
  ['tapRow', 'Edit task line'],
  ['holdRow', 'Task text'],
]) {
  for (const [change, outside, result] of [
    ['moved', 'New\nTwo\nOne\n', 'New\nTwo b\nOne\n'],
    ['deleted', 'One\nNew\n', 'One\nNew\nTwo b\n'],
  ]) {
    test(`a draft in "${field}" lands when its task is ${change} under it`, async ({ launch }) => {
      const app = await launch('One\nTwo\n');
      await app[open]('Two');
      await app.role('textbox', field).fill('Two b');
      app.folder.put(outside);
      await app.page
        .locator('[aria-label=New]')
        .waitFor({ state: 'attached', timeout: 1500 })
        .catch(() => {});
      await app.page.keyboard.press('Enter');
      await expectFile(app.folder).toBe(result);
    });
  }
}

test('an edit survives a reload in the same instant, once', async ({ launch }) => {
  const app = await launch('Water rec:1d\n');
  await app.box('Water').evaluate((box) => {
    box.click();
    location.reload();
  });
  await expectFile(app.folder).toBe('x 2030-01-14 Water rec:1d\n2030-01-14 Water rec:1d due:2030-01-15\n');
  await app.page.reload();
  await expectTitles(app).toEqual(['Water', 'Water']);
});

test('a second tab leaves a live tab’s unsaved edits alone, and saves them once it has closed', async ({
  launch,
}) => {
  const first = await launch('a\n');
  await first.box('a').waitFor();
  await first.refuseWrites(true);
  await first.add('first');
  const second = await first.secondTab();
  await second.add('second');
  await expectFile(first.folder).toBe('a\n2030-01-14 second\n');
  await first.page.close();
  await expectFile(first.folder).toBe('a\n2030-01-14 second\n2030-01-14 first\n');
});

test('a missing file blocks, and unsaved edits land after Locate file', async ({ launch }) => {
  const app = await launch('a\n');
  await app.role('textbox', 'Add a task').fill('b');
  await app.box('a').waitFor();
  app.folder.remove();
  await app.page.keyboard.press('Enter');
  await expect(app.text('todo.txt is missing')).toBeVisible();
  await expect(app.text('1 unsaved edit')).toBeVisible();
  const moved = app.newFolder('Moved', { 'Todo.txt': 'a\n' });
  await app.pick(moved, 'Locate file');
  await expectFile(moved, 'Todo.txt').toBe('a\n2030-01-14 b\n');
  expect([app.folder.names(), moved.names()]).toEqual([[], ['Todo.txt']]);
});

test('Create new starts a file in the same folder, and offers the lost tasks back', async ({ launch }) => {
  const app = await launch('a\nb\n');
  await app.box('a').waitFor();
  app.folder.remove();
  await app.press('Create new');
  await app.press('Bring back');
  await expectFile(app.folder).toBe('a\nb\n');
});

for (const [message, bytes] of [
  ['todo.txt is not UTF-8', Buffer.from('Küche', 'latin1')],
  ['over the 20 MB limit', Buffer.alloc(20_000_001, 'a')],
]) {
  test(`"${message}", and Create new leaves the file alone`, async ({ launch }) => {
    const app = await launch({ 'todo.txt': bytes });
    await expect(app.text(message)).toBeVisible();
    await app.press('Create new');
    await expect(app.page.getByRole('dialog')).toContainText(/in Notes.*in This browser/);
    await app.press('Continue in This browser');
    await app.text('No tasks yet').waitFor();
    await app.add('New');
    await expectTitles(app).toEqual(['New']);
    expect(app.folder.bytes().equals(bytes)).toBe(true);
  });
}

test('a browser that needs permission again offers one tap, and keeps the edits meanwhile', async ({
  launch,
}) => {
  const app = await launch('a\n');
  await app.refuseWrites(true);
  await app.box('a').click();
  await expect(app.text('Not saved')).toBeVisible();
  await app.context.close();
  await app.start({ folderAccess: false });
  await expect(app.button('Reconnect')).toBeVisible();
  await expect(app.text('1 unsaved edit')).toBeVisible();
  await app.context.close();
  await app.start();
  await expectFile(app.folder).toBe('x 2030-01-14 a\n');
});

test('a conflict copy offers its own lines, stays quiet once merged, and is never deleted', async ({
  launch,
}) => {
  const copy = 'todo (Laptop conflicted copy 2030-01-13).txt';
  const app = await launch({ 'todo.txt': 'a\n', [copy]: 'a\nb\n' });
  await app.press('View');
  await app.press('Merge');
  await expectFile(app.folder).toBe('a\nb\n');
  await app.page.reload();
  await expectTitles(app).toEqual(['a', 'b']);
  await app.rowsReady();
  await expect(app.text('conflict copy')).toBeHidden();
  expect(app.folder.text(copy)).toBe('a\nb\n');
});

test('an earlier version can be previewed and restored, and that undone', async ({ launch }) => {
  const app = await launch('a\nb\n');
  await app.box('a').click();
  await expectFile(app.folder).toBe('x 2030-01-14 a\nb\n');
  for (const button of ['Settings', /^Earlier versions/, /First of the day 2 tasks/, 'Restore this version'])
    await app.press(button);
  await expectFile(app.folder).toBe('a\nb\n');
  await app.press('Undo');
  await expectFile(app.folder).toBe('x 2030-01-14 a\nb\n');
});

test('undo still works with auto-archive', async ({ launch }) => {
  const app = await launch('(A) a\nb\n');
  await app.press('Settings');
  await app.role('switch', 'Archive on completion').click();
  await app.press('Back');
  await app.box('a').click();
  await expectFile(app.folder).toBe('b\n');
  expect(app.folder.text('done.txt')).toBe('x 2030-01-14 a pri:A\n');
  await app.press('Undo');
  await expectFile(app.folder, 'done.txt').toBe('');
  expect(app.folder.text()).toBe('(A) a\nb\n');
});

test('Change folder brings both files to an empty folder, and offers the tasks to a full one', async ({
  launch,
}) => {
  const app = await launch({ 'todo.txt': 'a\r\nb\r\n', 'done.txt': 'x old' });
  const [empty, full] = [app.newFolder('Empty'), app.newFolder('Full', { 'todo.txt': 'c\nb\n' })];
  await app.press('Settings');
  await app.pick(empty, 'Change folder');
  await app.press('Bring both files');
  await expect(app.text('Empty · saved')).toBeVisible();
  await app.pick(full, 'Change folder');
  await app.press('Add 1 task');
  await expectFile(full).toBe('c\nb\na\n');
  for (const folder of [app.folder, empty])
    expect([folder.text(), folder.text('done.txt')]).toEqual(['a\r\nb\r\n', 'x old']);
});

test('a browser without a folder picker imports a file instead', async ({ launch }) => {
  const app = await launch('\uFEFFa\r\n\r\nb', {
    open: false,
    beforeLoad: () => (window.showDirectoryPicker = undefined),
  });
  app.page.once('filechooser', (chooser) => chooser.setFiles(`${app.folder.path}/todo.txt`));
  await app.press('Import a file');
  await expectTitles(app).toEqual(['a', 'b']);
  await app.page.reload();
  await expectTitles(app).toEqual(['a', 'b']);
});
