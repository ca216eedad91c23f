import { expect, expectFile, expectTitles, exported, test } from '../support/browserTest.mjs';

test('Recent changes outlives a restart, undoes singly, and brings back a line removed elsewhere', async ({
  launch,
}) => {
  const app = await launch('Rake\nSow\nDig\nHoe\n');
  await app.box('Rake').click();
  await app.add('Mow');
  await expectFile(app.folder).toContain('Mow');
  app.folder.put(app.folder.text().replace('Sow\n', ''));
  await app.box('Sow').waitFor({ state: 'detached' });
  await app.visit('/changes');
  await app.pressAll(/^Changed elsewhere/, 'Bring back');
  await app
    .button(/^Completed Rake/)
    .locator('..')
    .getByRole('button', { name: 'Undo' })
    .click();
  await expect
    .poll(() => app.folder.text().split('\n').sort())
    .toEqual(['', '2030-01-14 Mow', 'Dig', 'Hoe', 'Rake', 'Sow']);
});

test('a stale file is shown, with a banner that names what it undid and redoes it', async ({ launch }) => {
  const app = await launch('Rake\nSow\n');
  await app.box('Rake').click();
  await app.add('Send invoice +Acme');
  await expectFile(app.folder).toContain('Acme');
  await app.saveEnded();
  app.folder.put('Rake\nSow\n2030-01-14 Send invoice +Globex\n');
  await expect(app.text('undid what you did to “Rake” and “Send invoice”')).toBeVisible();
  await app.pressAll('Bring back', 'View', 'Keep both');
  await expectFile(app.folder).toBe(
    'x 2030-01-14 Rake\nSow\n2030-01-14 Send invoice +Globex\n2030-01-14 Send invoice +Acme\n',
  );
});

test('a file of zero bytes is restored from the blocking screen, and kept', async ({ launch }) => {
  const app = await launch('Rake\n');
  await app.add('Sow');
  await expectFile(app.folder).toContain('Sow');
  app.folder.put(Buffer.alloc(40));
  await app.pressAll('Earlier versions', /First of the day/, 'Restore this version');
  await expectFile(app.folder).toBe('Rake\n');
  await app.pressAll('Settings', /^Earlier versions/, /Damaged file/);
  expect(await exported(app, 'Export this file')).toEqual(['damaged-todo.txt', '\0'.repeat(40)]);
});

test('Keep working shows the list as last read, across a restart, and its edits merge later', async ({
  launch,
}) => {
  const app = await launch('Rake\n');
  await app.box('Rake').waitFor();
  app.folder.remove();
  await app.page.reload();
  await app.press('Keep working');
  await app.add('Sow');
  await expect(app.text('1 edit waiting')).toBeVisible();
  await expectTitles(app).toEqual(['Rake', 'Sow']);
  app.folder.put('(A) Rake\n');
  await expectFile(app.folder).toBe('(A) Rake\n2030-01-14 Sow\n');
});

test('with its own storage full it still saves, and never calls unsaved edits safe', async ({ launch }) => {
  const app = await launch('Rake\n');
  await app.box('Rake').waitFor();
  await app.fillStorage(true);
  await app.add('Sow');
  await expectFile(app.folder).toBe('Rake\n2030-01-14 Sow\n');
  await app.refuseWrites(true);
  await app.add('Dig');
  await expect(app.text('will be lost if the app closes')).toBeVisible();
});

test('a long address in a comparison wraps, and a double tap adds one line', async ({ launch }) => {
  const address = `https://example.com/${'a'.repeat(200)}`;
  const app = await launch(`${address}\nSow\nRake\nDig\nHoe\n`, { viewport: { width: 320, height: 640 } });
  await app.box('Rake').waitFor();
  app.folder.put('Rake\nDig\nHoe\n');
  await app.box('Sow').waitFor({ state: 'detached' });
  await app.visit('/versions');
  await app.press(/Before an outside change/);
  await expect(app.button(`Add ${address}`)).toBeInViewport({ ratio: 1 });
  await app.doubleTap(app.button(`Add ${address}`));
  await expectFile(app.folder).toBe(`Rake\nDig\nHoe\n${address}\n`);
});
