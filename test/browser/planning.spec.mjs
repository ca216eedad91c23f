// Upcoming, and repeats that keep their day.
import { expect, expectFile, expectTitles, test } from '../support/browserTest.mjs';

test('Upcoming shows next week in two taps, adds to the chosen day, and opens the real task of a faded row', async ({
  launch,
}) => {
  const app = await launch(
    'Bins due:2030-01-15 rec:+1w\nTrip t:2030-01-23 due:2030-01-25\nSecret due:2030-01-16 h:1\n',
  );
  await app.tab('Upcoming');
  await app.press('Next week');
  await expect(app.button('Mon 21 Jan')).toHaveAttribute('aria-pressed', 'true');
  for (const row of [app.button('Bins, repeats').first(), app.button('Trip, starts'), app.box('Trip')])
    await expect(row).toBeInViewport();
  await expect(app.box('Secret')).toBeHidden();

  await app.press('Thu 24 Jan');
  await app.add('Ring due:today');
  await expect(app.text('Added Ring to Today')).toBeVisible();
  await app.role('textbox', 'Add a task').fill('Taxi 3pm');
  await app.pressAll('Set due Thu 24 Jan, 15:00', 'Add');
  await app.add('Pack');
  await expectFile(app.folder).toContain('Taxi due:2030-01-24 rem:15:00\n2030-01-14 Pack due:2030-01-24\n');
  await expect(app.box('Pack')).toBeInViewport();
  await app.button('Bins, repeats').first().click();
  await app.press('Skip this one');
  await expectFile(app.folder).toMatch(/^Bins due:2030-01-22 rec:\+1w\nTrip/);
});

test('the strip follows the agenda as far ahead as there are tasks', async ({ launch }) => {
  const lines = Array.from({ length: 30 }, (_, ahead) => `Task ${ahead} due:${2031 + ahead}-03-05\n`);
  const app = await launch(lines.join(''));
  await app.tab('Upcoming');
  await app.box('Task 0').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 1500);
    await expect(app.text(/Mar\w* 2060/).first()).toBeVisible({ timeout: 500 });
    await expect(app.page.getByRole('button', { pressed: true })).toHaveAccessibleName(/5 Mar 20(59|60)/, {
      timeout: 500,
    });
  }).toPass();
});

for (const [choices, tags] of [
  [['Weekly', 'Tuesday', 'Thursday'], 'due:2030-01-15 rec:+1w on:tue,thu'],
  [['Monthly', 'Last day'], 'due:2030-01-31 rec:+1m on:31'],
  [['Monthly', 'Second Monday'], 'due:2030-01-14 rec:+1m on:2mon'],
]) {
  test(`the Repeat sheet dates an undated task: ${choices.join(', ')}`, async ({ launch }) => {
    const app = await launch('Swim\n');
    await app.holdRow('Swim');
    await app.press(/^Repeat/);
    for (const name of choices) await app.role('radio', name).or(app.box(name)).click();
    await app.pressAll(/^Ends/, 'Next month');
    await app.page.getByTestId('react-native-paper-dates-day-2030-1-20').click();
    await expect(app.text(/strict/i)).toBeHidden();
    await app.press('Set repeat');
    await expectFile(app.folder).toBe(`Swim ${tags} until:2030-02-20\n`);
  });
}

test('a late daily repeat takes one tick and Skip missed', async ({ launch }) => {
  const app = await launch('Stretch due:2030-01-08 rec:+1d\n');
  await app.box('Stretch').click();
  await app.press('Skip missed');
  await expectFile(app.folder).toBe(
    'x 2030-01-14 Stretch due:2030-01-08 rec:+1d\n2030-01-14 Stretch due:2030-01-14 rec:+1d\n',
  );
});

test('postponing a bill moves only this one, and the toast offers the later ones', async ({ launch }) => {
  const app = await launch('Rent due:2030-01-01 rec:+1m\n');
  await app.swipe('Rent', 'right');
  await app.press('Tomorrow');
  await expectFile(app.folder).toBe('Rent due:2030-01-15 rec:+1m was:2030-01-01\n');
  await app.press('Move the later ones too');
  await expectFile(app.folder).toBe('Rent due:2030-01-15 rec:+1m\n');
});

test('times come in order; at midnight a folded Overdue opens, and Upcoming moves on', async ({ launch }) => {
  const app = await launch(
    'Old due:2030-01-10\nLate due:2030-01-14 rem:18:00\nEarly due:2030-01-14 rem:13:00\n',
  );
  await app.tab('Upcoming');
  await app.button('Next week').waitFor();
  await app.tab('Today');
  await app.press('Overdue, 1');
  await expectTitles(app).toEqual(['Early', 'Late']);
  await app.page.clock.fastForward('12:01:00');
  await expect(app.button('Overdue, 3')).toHaveAttribute('aria-expanded', 'true');
  await app.tab('Upcoming');
  await expect(app.button('Wed 16 Jan')).toHaveAttribute('aria-pressed', 'true');
});

test('under fa-IR the month and its days are of one calendar', async ({ launch }) => {
  const app = await launch('a due:2030-01-20\n', { locale: 'fa-IR' });
  await app.tab('Upcoming');
  await expect(app.text('ژانویه').first()).toBeVisible();
  await app.role('textbox', 'Add a task').click();
  await app.press('Due date');
  await app.button('Next month').waitFor();
  await expect(app.page.getByRole('dialog')).toContainText(/ژانویه\S* 2030/);
  await expect(app.text(/بهمن|۱۴۰۸/)).toHaveCount(0);
});
