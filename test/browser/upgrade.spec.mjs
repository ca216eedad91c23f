import { readFileSync } from 'node:fs';
import { expect, expectFile, test } from '../support/browserTest.mjs';

const stored = JSON.parse(readFileSync('test/format1/browser.json', 'utf8'));

test('all that release 1.0 stored in a browser opens whole', async ({ launch }) => {
  const app = await launch(stored.files, { open: false });
  await app.drop(app.folder);
  await app.page.evaluate(async ({ database, localStorage: values }) => {
    database.folder.handle = await window.dropped;
    localStorage.clear();
    Object.assign(localStorage, values);
    const opening = indexedDB.open('plaindue');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const store = opening.result.transaction('private', 'readwrite').objectStore('private');
    for (const [key, value] of Object.entries(database)) store.put(value, key);
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
  }, stored);
  await app.page.reload();

  await expect(app.role('textbox', 'Task text')).toHaveValue('Sow peas +Yard');
  await app.press('Save');
  const lines =
    '(A) Rake +Yard\nx 2030-01-14 Weed +Yard\nSow peas +Yard\nLater +Yard t:2030-03-01\nx 2030-01-10 Dig +Yard\nPrune +Yard\n';
  await expectFile(app.folder).toBe(lines);
  await app.page.reload();
  await expect(app.page.locator('html')).toHaveAttribute('data-mode', 'dark');
  await expect(app.role('textbox', 'Add a task')).toHaveValue('Half a');
  await expect(app.button('Filter +Yard')).toHaveAttribute('aria-pressed', 'true');
  await expect(app.box('Later')).toBeVisible();

  await app.pressAll('Bring back', 'View', 'Use theirs', 'Done');
  await expectFile(app.folder).toBe(`${lines.replace('(A)', '(C)')}Mow +Yard\n`);
  await app.visit('/versions');
  for (const reason of ['First of the day', 'Before a merge', 'Before an outside change'])
    await expect(app.text(reason).first()).toBeVisible();
});
