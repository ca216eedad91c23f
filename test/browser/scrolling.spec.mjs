// A long list draws only the rows in view, and these must stay where the user sees them.
import { DESKTOP, PHONE, textSize } from '../support/browserApp.mjs';
import { expect, expectFile, numbered, test } from '../support/browserTest.mjs';

const ofUnevenHeight = (index) => ' and a few words more'.repeat(index % 5) + (index % 3 ? '' : ' +House');
const dueInTurn = (index) =>
  `${ofUnevenHeight(index)} due:${new Date(Date.UTC(2030, 0, 15 + (index >> 2))).toISOString().slice(0, 10)}`;

/** The rows that are wholly in view, with how far down the list's frame each is. */
const rowsInView = (app) =>
  app.page.getByRole('main').evaluate(async (main) => {
    let list = main.querySelector('[role=checkbox]');
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame);
    const frame = list.getBoundingClientRect();
    return [...list.querySelectorAll('[role=checkbox]')]
      .map((box) => ({ title: box.ariaLabel, place: box.getBoundingClientRect() }))
      .filter(({ place }) => place.top >= frame.top && place.bottom <= frame.bottom)
      .map(({ title, place }) => ({ title, top: Math.round(place.top - frame.top) }));
  });

/** Every row that stays in view moves as far as the wheel turns. */
async function expectSteadyScrolling(app, distance, steps) {
  await app.page.mouse.move(300, 450);
  for (let step = 0; step < steps; step++) {
    const rows = await rowsInView(app);
    const { title, top } = distance < 0 ? rows[0] : rows.at(-1);
    await app.page.mouse.wheel(0, distance);
    await expect
      .poll(() => rowsInView(app), { intervals: [0] })
      .toContainEqual({ title, top: top - distance });
  }
}

test('a long list draws few rows, scrolls to a new task, and back over rows that it has never drawn', async ({
  launch,
}) => {
  const app = await launch(numbered(10_000, ofUnevenHeight), textSize(130));
  await app.rowsReady();
  await app.add('Newest');
  await expect(app.box('Newest')).toBeInViewport();
  await expectSteadyScrolling(app, -200, 10);

  const [top] = await rowsInView(app);
  await app.pressAll('Settings', 'Back');
  await app.tab('Today');
  await app.tab('Tasks');
  expect(await rowsInView(app)).toContainEqual(top);
  expect(await app.page.locator('[role=checkbox]').count()).toBeLessThan(80);

  await app.add('(A) Urgent');
  await expect(app.box('Urgent')).toBeInViewport();
});

test('Upcoming jumps to a far day, and holds still while repeats fill in above', async ({ launch }) => {
  const app = await launch(`Stretch due:2030-01-15 rec:+1d\n${numbered(400, dueInTurn)}`);
  await app.tab('Upcoming');
  await app.pressAll('Dismiss', 'Show month', 'Next month', 'Next month', 'Wed 20 Mar', 'Show week');
  await expect.poll(async () => (await rowsInView(app))[0].title).toMatch(/^Task 256\b/);
  await app.page.clock.runFor(1000);
  await expectSteadyScrolling(app, -200, 12);
  await expect(app.page.getByRole('button', { pressed: true })).toHaveAccessibleName(/1[2-4] Mar/);
});

test('a scrolled list keeps its place through an outside change and a wider window', async ({ launch }) => {
  const app = await launch(numbered(300));
  await app.rowsReady();
  await expectSteadyScrolling(app, 500, 4);
  const rows = await rowsInView(app);
  const [{ title: first }, { title: second }] = rows;
  app.folder.put(numbered(300).replace(`${second}\n`, `${second} renamed\n`));
  await expect.poll(() => rowsInView(app)).toEqual(rows.with(1, { ...rows[1], title: `${second} renamed` }));

  for (const { viewport } of [DESKTOP, PHONE]) {
    await app.page.setViewportSize(viewport);
    await expect.poll(async () => (await rowsInView(app))[0].title).toBe(first);
  }
  app.folder.put(numbered(3));
  await expect(app.box('Task 0')).toBeInViewport();
});

test('Tab and j reach rows that were not drawn', async ({ launch }) => {
  const app = await launch(numbered(300), DESKTOP);
  await app.rowsReady();
  await app.keys('j', ...Array(60).fill('Tab'));
  await expect(app.box('Task 30')).toBeFocused();
  await app.keys(...'j'.repeat(40));
  await expect(app.box('Task 70')).toBeFocused();
  await expect(app.box('Task 70')).toBeInViewport();
});

test('an editor on the last row stays in view as the keyboard rises', async ({ launch }) => {
  const app = await launch(numbered(300, ofUnevenHeight));
  await app.add('Newest');
  await app.tapRow('Newest');
  await app.page.setViewportSize({ width: 390, height: 480 });
  await app.page.keyboard.type(' of all, with enough words in it to fill a second line and a third +H');
  for (const control of [app.role('textbox', 'Edit task line'), app.button('Done')])
    await expect(control).toBeInViewport({ ratio: 0.95 });
});

test('an editor that was scrolled away is saved when the add field is used', async ({ launch }) => {
  const app = await launch(numbered(80));
  await app.tapRow('Task 2');
  await app.page.keyboard.type(' half');
  await app.rowsReady();
  await app.box('Task 5').hover();
  await app.page.mouse.wheel(0, 2500);
  await expect(app.role('textbox', 'Edit task line')).not.toBeInViewport();
  await app.role('textbox', 'Add a task').tap();
  await app.page.keyboard.type('Fresh\n', { delay: 60 });
  await expectFile(app.folder).toBe(`${numbered(80).replace('Task 2', 'Task 2 half')}2030-01-14 Fresh\n`);
});

test('typing goes on in an editor that was scrolled away, and runs no shortcut', async ({ launch }) => {
  const app = await launch(numbered(300), DESKTOP);
  await app.rowsReady();
  await app.keys('j', 'j', 'j', 'Enter', ...' typo');
  await expectSteadyScrolling(app, 400, 4);
  await app.keys(...Array(4).fill('Backspace'), ...'box 2', 'Enter');
  await expectFile(app.folder).toBe(numbered(300).replace('Task 2', 'Task 2 box 2'));
});

test('the paging keys reach both ends, and a cursor left behind does not pull the list back', async ({
  launch,
}) => {
  const tasks = numbered(300, (index) => (index % 4 ? '' : ' rec:often'));
  const app = await launch(tasks, { ...DESKTOP, ...textSize(200) });
  await app.rowsReady();
  await app.keys('j');
  await expect(async () => {
    await app.page.evaluate(() => {
      window.scrolled = new Promise((resolve) => addEventListener('scrollend', () => resolve(), true));
    });
    await app.keys('PageDown');
    await app.page.evaluate(() => window.scrolled);
    expect(Number((await rowsInView(app))[0].title.slice(5))).toBeGreaterThan(40);
  }).toPass({ intervals: [0], timeout: 30_000 });
  for (const [key, title] of [
    ['Home', 'Task 0'],
    ['End', 'Task 299'],
  ]) {
    await app.keys(key);
    await expect(app.box(title)).toBeInViewport();
  }

  app.folder.put(`Above\n${tasks}`);
  await app.text('301').first().waitFor();
  await app.tapRow('Task 297');
  await app.enter('Edit task line', 'Edited');
  await app.role('textbox', 'Add a task').click();
  await expectFile(app.folder).toContain('Edited');
  await expect(app.box('Edited')).toBeInViewport();
  await app.keys('Escape', 'j');
  await expect(app.box('Task 1')).toBeInViewport();
});

test('a restart returns to a half-edited row, and to the day that a task was being typed for', async ({
  launch,
}) => {
  const app = await launch(numbered(300, dueInTurn));
  await app.press('Dismiss');
  await app.rowsReady();
  await expectSteadyScrolling(app, 300, 5);
  await app.tapRow((await rowsInView(app))[1].title);
  await app.page.keyboard.type(' half');
  await app.page.reload();
  const editor = app.role('textbox', 'Edit task line');
  await expect(editor).toBeFocused();
  await expect(editor).toBeInViewport();
  await app.press('Cancel edit');

  await app.tab('Upcoming');
  await app.pressAll('Show month', 'Thu 31 Jan');
  await app.role('textbox', 'Add a task').fill('Half');
  await app.page.reload();
  await app.box(/^Task 64\b/).waitFor();
  await expect.poll(async () => (await rowsInView(app))[0].title).toMatch(/^Task 64\b/);
});

test('another order starts from the top, and leaves no cursor out of sight', async ({ launch }) => {
  const app = await launch(numbered(300), DESKTOP);
  await app.rowsReady();
  await app.keys('j', 'j');
  await app.press('View options');
  for (const choice of ['File order', 'Descending']) await app.role('radio', choice).click();
  await app.press('Done');
  await expect(app.box('Task 299')).toBeInViewport();
  await app.rowsReady();
  await expectSteadyScrolling(app, 300, 2);
  await app.keys('Delete', 'j', 'Delete');
  await expectFile(app.folder).toBe(numbered(299));
});
