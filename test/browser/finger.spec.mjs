// Nothing moves or appears where the next tap will land.
import { expect, expectFile, expectTitles, test } from '../support/browserTest.mjs';

test('three ticks in a row, at any pace, tick the first three rows', async ({ launch }) => {
  const app = await launch('a\nb\nc\nd\ne\nf\n');
  await app.rowsReady();
  const spots = await Promise.all([...'abc'].map((title) => app.box(title).boundingBox()));
  for (const { x, y } of spots) {
    await app.page.touchscreen.tap(x + 20, y + 20);
    await app.page.waitForTimeout(650);
  }
  await expectFile(app.folder).toBe('x 2030-01-14 a\nx 2030-01-14 b\nx 2030-01-14 c\nd\ne\nf\n');
});

test('a double tap in Task detail or its sheets does one thing', async ({ launch }) => {
  const app = await launch('Other\nRake due:2030-01-15 rem:10:00 rec:1w\n');
  await app.holdRow('Rake');
  for (const [row, button, tags] of [
    [/^Repeat/, 'No repeat', ' rem:10:00'],
    [/^Reminder/, 'Use default', ''],
    [/^Reminder/, 'Set 09:00', ' rem:09:00'],
  ]) {
    await app.press(row);
    await app.doubleTap(app.button(button));
    await expectFile(app.folder).toBe(`Other\nRake due:2030-01-15${tags}\n`);
  }
  await app.doubleTap(app.box('Rake'));
  await expectFile(app.folder).toBe('Other\nx 2030-01-14 Rake due:2030-01-15 rem:09:00\n');
});

test('a banner waits for a pause, so a double tap on a repeat stays on it', async ({ launch }) => {
  const text = 'First\nSecond\nWater due:2030-01-10 rec:1w\n';
  const app = await launch(text);
  await app.rowsReady();
  await app.doubleTap(app.box('Water'));
  await expectFile(app.folder).toBe(text);
});

test('a double tap on a pill, or on Clear, spares its neighbour', async ({ launch }) => {
  const app = await launch('a +One\nb +Two\nc +Two\n');
  const pressed = app.page.getByRole('button', { pressed: true });
  await app.doubleTap(app.button('Filter +One'));
  await expect(pressed).toHaveCount(0);
  await app.press('Filter +One');
  await app.doubleTap(app.button('Clear filters'));
  await expect(pressed).toHaveCount(0);
});

test('a double tap on Use theirs answers one card', async ({ launch }) => {
  const app = await launch('Rake\nSow\n');
  await app.select('Rake', 'Sow');
  await app.refuseWrites(true);
  await app.press('Priority for selected');
  await app.choose('Priority', 'B');
  await expect(app.text('Not saved')).toBeVisible();
  app.folder.put('(A) Rake\n(A) Sow\n');
  await app.refuseWrites(false);
  await app.press('View');
  await app.doubleTap(app.button('Use theirs').first());
  await expectFile(app.folder).toBe('(A) Rake\n(B) Sow\n');
});

test('a row left swiped open does not swallow a tick in another tab', async ({ launch }) => {
  const app = await launch('Rake\nSow due:2030-01-13\n');
  await app.swipe('Rake', 'left');
  await expect(app.text('Rake')).toBeInViewport();
  await app.tab('Today');
  await app.box('Sow').tap();
  await expectFile(app.folder).toContain('x 2030-01-14 Sow');
  await app.tab('Tasks');
  await app.swipe('Rake', 'right');
  await app.press('Today');
  await app.tab('Today');
  await expectTitles(app).toContain('Rake');
});
