// What has to fit, and stay put, where room is short.
import { DESKTOP, textSize } from '../support/browserApp.mjs';
import { expect, expectFile, test } from '../support/browserTest.mjs';

const overflows = (locator) => locator.evaluate(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth);

test('with large text on a small phone, bars and the month fit, and Add again adds once', async ({
  launch,
}) => {
  const app = await launch(
    { 'todo.txt': '', 'done.txt': 'x 2030-01-02 Sweep the yard\n' },
    { viewport: { width: 320, height: 568 }, ...textSize(200) },
  );
  for (const tab of ['Today', 'Upcoming']) {
    await app.tab(tab);
    for (const role of ['tab', 'heading']) expect(await overflows(app.role(role, tab))).toBe(false);
  }
  await app.pressAll('Show month', 'Thu 31 Jan', 'Show week');
  await app.tab('Archive');
  expect((await app.text('Sweep the yard').boundingBox()).width).toBeGreaterThan(180);
  await app.doubleTap(app.button('Add again'));
  await expectFile(app.folder).toBe('2030-01-14 Sweep the yard\n');
});

test('months of any length keep their arrows in place, and a pane leaves titles whole', async ({
  launch,
}) => {
  const title = 'Call the plumber about the boiler';
  const app = await launch(`${title} +House @phone due:2030-09-02\n`, {
    ...DESKTOP,
    now: '2030-08-05T12:00:00Z',
  });
  await app.tab('Upcoming');
  const place = await app.button('Next month').boundingBox();
  await app.pressAll('Next month', 'Mon 2 Sept');
  expect(await app.button('Next month').boundingBox()).toEqual(place);

  await app.page.setViewportSize({ width: 920, height: 700 });
  await app.tapRow(title, { button: 'right' });
  await app.role('textbox', 'Task text').waitFor();
  expect(await overflows(app.page.getByRole('main').getByText(title).locator('..'))).toBe(false);
});
