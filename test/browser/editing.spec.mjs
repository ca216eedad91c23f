import { expect, expectFile, expectTitles, numbered, test } from '../support/browserTest.mjs';

test('Return adds and keeps the focus, and buttons spare the symbol keyboard', async ({ launch }) => {
  const app = await launch('Ring @phone\n');
  await app.role('textbox', 'Add a task').tap();
  await app.page.keyboard.type('One\nTwo');
  for (const button of ['Priority', 'Priority B', 'Context', 'Insert @phone']) await app.button(button).tap();
  await app.page.keyboard.type('\nThree\n');
  await expectFile(app.folder).toBe(
    'Ring @phone\n2030-01-14 One\n(B) 2030-01-14 Two @phone\n2030-01-14 Three\n',
  );
});

test('pasted lines are one task each and one undo', async ({ launch }) => {
  const app = await launch('a');
  await app.add('(b) One\n\n2030-01-01 Two');
  await expectFile(app.folder).toBe('a\n(B) 2030-01-14 One\n2030-01-01 Two\n');
  await app.button('Undo').tap();
  await expectFile(app.folder).toBe('a\n');
});

test('a half-typed task survives a reload', async ({ launch }) => {
  const app = await launch('');
  await app.role('textbox', 'Add a task').fill('Half a');
  await app.page.reload();
  await expect(app.role('textbox', 'Add a task')).toHaveValue('Half a');
});

test('an inline edit is cancelled by Escape, committed by leaving, and deletes when emptied', async ({
  launch,
}) => {
  const app = await launch('One\r\nTwo  \r\n');
  await app.tapRow('One');
  await app.page.keyboard.type(' no');
  await app.page.keyboard.press('Escape');
  await app.tapRow('One');
  await app.page.keyboard.type(' more');
  await app.box('Two').tap();
  await expectFile(app.folder).toBe('One more\r\nx 2030-01-14 Two  \r\n');
  await app.tapRow('One more');
  await app.enter('Edit task line', '');
  await expectFile(app.folder).toBe('x 2030-01-14 Two  \r\n');
  await app.press('Undo');
  await expectFile(app.folder).toBe('One more\r\nx 2030-01-14 Two  \r\n');
});

test('an action touches only the chosen one of two identical lines', async ({ launch }) => {
  const app = await launch('Twin\nOther\nTwin\n');
  await app.box('Twin').nth(1).click();
  await expectFile(app.folder).toBe('Twin\nOther\nx 2030-01-14 Twin\n');
});

test('swipes reveal Delete, Priority, Tomorrow and Date', async ({ launch }) => {
  const app = await launch('One\nTwo\nThree due:2030-01-10 rec:+1w\nFour\n');
  await expect(app.button('Delete')).toHaveCount(0);
  await app.swipe('One', 'left');
  await app.press('Delete');
  await app.swipe('Two', 'left');
  await app.press('Priority');
  await app.choose('Priority', 'Z');
  await app.swipe('Three', 'right');
  await app.press('Tomorrow');
  await expect(app.text('Moved Three to tomorrow')).toBeVisible();
  await expectFile(app.folder).toContain('Three due:2030-01-15 rec:+1w was:2030-01-10');
  await app.press('Move the later ones too');
  await app.swipe('Four', 'right');
  await app.press('Date');
  await app.press(/^This weekend/);
  await expectFile(app.folder).toBe('(Z) Two\nThree due:2030-01-15 rec:+1w\nFour due:2030-01-19\n');
});

test('a row that is dragged aside and back is closed, and takes the next tap', async ({ launch }) => {
  const app = await launch('One\n');
  const { x, y } = await app.spotOn('One');
  await app.touch('touchStart', { x, y });
  for (const across of [-20, -60, -100]) await app.touch('touchMove', { x: x + across, y });
  await app.button('Delete').waitFor();
  for (const across of [-60, -20, 20]) await app.touch('touchMove', { x: x + across, y });
  await app.touch('touchEnd');
  await expect(app.button('Delete')).toHaveCount(0);
  await app.box('One').click();
  await expectFile(app.folder).toBe('x 2030-01-14 One\n');
});

test('Escape, a search and selecting close a swipe; a drag on Delete is no press', async ({ launch }) => {
  const app = await launch('One\nTwo\n');
  await app.rowsReady();
  const leftEdge = async () => (await app.box('One').boundingBox()).x;
  const closed = await leftEdge();
  const dragDelete = async () => {
    await app.button('Delete').hover({ position: { x: 4, y: 20 } });
    const { x, y } = await app.button('Delete').boundingBox();
    await app.page.mouse.down();
    await app.page.mouse.move(x + 60, y + 20, { steps: 4 });
    await app.page.mouse.up();
    await app.page.clock.runFor(500);
    await app.keys('Escape');
  };
  for (const close of [
    dragDelete,
    () => app.keys('Escape'),
    () =>
      app
        .search('Two')
        .then(() => app.box('One').waitFor({ state: 'detached' }))
        .then(() => app.press('Cancel')),
    () => app.press('Select tasks'),
  ]) {
    await app.swipe('One', 'left');
    await app.page.clock.runFor(500);
    await close();
    await expect.poll(leftEdge).toBe(closed);
    await expect(app.button('Delete')).toHaveCount(0);
  }
  expect(app.folder.text()).toBe('One\nTwo\n');
});

test('a link opens only after a dialog that shows its whole address', async ({ launch }) => {
  const app = await launch('See [notes](https://example.org/a?b=c) [bad](javascript:alert(1)) <b>x</b>\n');
  await app.page.evaluate(() => (window.open = (address) => (window.opened = address)));
  await expect(app.page.getByRole('link')).toHaveText(['notes']);
  await expectTitles(app).toEqual(['See notes [bad](javascript:alert(1)) <b>x</b>']);
  await app.role('link', 'notes').click();
  await expect(app.page.getByRole('dialog')).toContainText('https://example.org/a?b=c');
  expect(await app.page.evaluate(() => window.opened)).toBeUndefined();
  await app.press('Open');
  expect(await app.page.evaluate(() => window.opened)).toBe('https://example.org/a?b=c');
});

test('Undo takes back a tick that was made while another row was being edited', async ({ launch }) => {
  const app = await launch('One\nTwo\n');
  await app.tapRow('One');
  await app.page.keyboard.type(' more');
  await app.box('Two').tap();
  await expectFile(app.folder).toBe('One more\nx 2030-01-14 Two\n');
  await app.press('Undo');
  await expectFile(app.folder).toBe('One more\nTwo\n');
});

test('lifting the finger after a long press clicks nothing', async ({ launch }) => {
  const app = await launch(numbered(8));
  await app.page.evaluate(() => addEventListener('click', () => (window.clicked = true), true));
  await app.holdRow('Task 4');
  await app.page.waitForTimeout(400);
  expect(await app.page.evaluate(() => window.clicked)).toBeUndefined();
});
