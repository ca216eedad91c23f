import { expect, expectFile, expectTitles, test } from '../support/browserTest.mjs';

const calendarDay = (app, date) => app.page.getByTestId(`react-native-paper-dates-day-2030-0-${date}`);

for (const [timezoneId, today] of [
  ['Pacific/Pago_Pago', '14'],
  ['Pacific/Kiritimati', '15'],
]) {
  test(`a date takes two taps from the add field in ${timezoneId}`, async ({ launch }) => {
    const app = await launch('', { timezoneId });
    await app.role('textbox', 'Add a task').pressSequentially('Pay');
    await app.press('Due date');
    await calendarDay(app, 31).click();
    await expect(app.role('textbox', 'Add a task')).toBeFocused();
    await app.page.keyboard.type('rent\n');
    await expectFile(app.folder).toBe(`2030-01-${today} Pay due:2030-01-31 rent\n`);
  });
}

test('the inline editor stays open through its pickers', async ({ launch }) => {
  const app = await launch('Water\n');
  await app.tapRow('Water');
  await app.press('Due date');
  await app.press(/^Tomorrow/);
  await app.press('Repeat');
  await app.choose('Presets', 'Monthly');
  await app.role('textbox', 'Number').fill('6');
  await expect(app.text('Next: 15 Jul · 15 Jan 2031 · 15 Jul 2031')).toBeVisible();
  await app.press('Set repeat');
  await app.press('Done');
  await expectFile(app.folder).toBe('Water due:2030-01-15 rec:+6m\n');
});

test('typed dates expand by every route', async ({ launch }) => {
  const app = await launch('One\nTwo\n');
  await app.tapRow('One');
  await app.enter('Edit task line', 'One due:fri');
  await app.holdRow('Two');
  await app.role('textbox', 'Task text').press('End');
  await app.page.keyboard.type(' due:tomorrow\n');
  await app.add('Three t:3d');
  await expectFile(app.folder).toBe(
    'One due:2030-01-18\nTwo due:2030-01-15\n2030-01-14 Three t:2030-01-17\n',
  );
  await expect(app.text('Added Three under Starts later')).toBeVisible();
});

test('a phrase changes the text only when its chip is tapped', async ({ launch }) => {
  const app = await launch('');
  await app.add('Ask friday 6pm');
  await app.role('textbox', 'Add a task').fill('Pay rent friday 6pm');
  await app.press('Set due Fri 18 Jan, 18:00');
  await app.page.keyboard.press('Enter');
  await expectFile(app.folder).toBe(
    '2030-01-14 Ask friday 6pm\n2030-01-14 Pay rent due:2030-01-18 rem:18:00\n',
  );
});

test('undo and unticking both take the next copy back', async ({ launch }) => {
  const original = '(B) Water due:2030-01-10 rec:1w\n';
  const app = await launch(original);
  for (const takeBack of [app.button('Undo'), app.page.getByRole('checkbox', { checked: true })]) {
    await expectTitles(app).toEqual(['Water']);
    await app.box('Water').click();
    await expectTitles(app).toEqual(['Water', 'Water']);
    await takeBack.click();
    await expectFile(app.folder).toBe(original);
  }
});

test('Today dates a new task, and moves overdue ones without their later repeats', async ({ launch }) => {
  const app = await launch('Late due:2030-01-01\nRent due:2030-01-02 rec:+1m\n');
  await app.tab('Today');
  await app.press('Move to today');
  await expect(app.text('Moved 2 tasks to today')).toBeVisible();
  await expect(app.button('Move to today')).toBeHidden();
  await app.add('New');
  await expectFile(app.folder).toBe(
    'Late due:2030-01-14\nRent due:2030-01-14 rec:+1m was:2030-01-02\n2030-01-14 New due:2030-01-14\n',
  );
});

test('an empty Today names the next task, and the day turns over at midnight', async ({ launch }) => {
  const app = await launch('Dentist due:2030-01-15\n', { now: '2030-01-14T23:50:00Z' });
  await app.tab('Today');
  await expect(app.text('Next up is “Dentist”, due tomorrow')).toBeVisible();
  await app.page.clock.fastForward('10:00');
  await expectTitles(app).toEqual(['Dentist']);
});

test('the day turns over when the zone changes', async ({ launch }) => {
  const app = await launch('Dentist due:2030-01-15\n', {
    timezoneId: undefined,
    env: { ...process.env, TZ: 'UTC' },
  });
  await expect(app.text('Tomorrow')).toBeVisible();
  await app.devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Kiritimati' });
  await app.page.clock.fastForward(20_000);
  await expect(app.role('note', 'Due: Today')).toBeVisible();
});

test('Task detail has an address, keeps its draft through a reload, and saves on leaving', async ({
  launch,
}) => {
  const app = await launch('Call due:2030-01-14 +House\n');
  await app.holdRow('Call');
  await expect(app.text('This time has passed')).toBeVisible();
  await app.page.reload();
  await app.choose('Priority', 'A');
  await app.role('textbox', 'Task text').fill('Ring +House');
  await app.page.reload();
  await expect(app.text('(A) Ring due:2030-01-14 +House')).toBeVisible();
  await app.page.goBack();
  await expectFile(app.folder).toBe('(A) Ring due:2030-01-14 +House\n');
  await expectTitles(app).toEqual(['Ring']);
});

test('Complete and Delete in Task detail keep its changes and return to the list', async ({ launch }) => {
  const app = await launch('Water rec:1d\nOld\n');
  await app.holdRow('Old');
  await app.press('Delete');
  await app.holdRow('Water');
  await app.choose('Priority', 'C');
  await app.press('Complete');
  await expectFile(app.folder).toBe(
    'x 2030-01-14 Water rec:1d pri:C\n(C) 2030-01-14 Water rec:1d due:2030-01-15\n',
  );
  await expectTitles(app).toEqual(['Water', 'Water']);
});

test('reopening with changes takes the untouched copy back too', async ({ launch }) => {
  const app = await launch('x 2030-01-14 Water t:2030-01-14 rec:1w\n2030-01-14 Water t:2030-01-21 rec:1w\n');
  await app.holdRow('Water');
  await app.choose('Priority', 'B');
  await app.press('Reopen');
  await expectFile(app.folder).toBe('(B) Water t:2030-01-14 rec:1w\n');
});
