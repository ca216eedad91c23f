import { DESKTOP } from '../support/browserApp.mjs';
import { expect, expectFile, test } from '../support/browserTest.mjs';

const addField = (app) => app.role('textbox', 'Add a task');

test('typing goes on where it was after a picker, and a dismissed picker changes nothing', async ({
  launch,
}) => {
  const app = await launch('');
  await addField(app).pressSequentially('Water');
  await app.press('Repeat');
  await app.choose('Presets', 'Daily');
  await app.role('textbox', 'Number').fill('1000');
  await expect(app.button('Set repeat')).toBeDisabled();
  await app.keys('Escape');
  await expect(addField(app)).toHaveValue('Water');
  await app.pressAll('Due date', 'No date');
  await expect(addField(app)).toBeFocused();
  await app.page.keyboard.type(' the');
  await app.press('Repeat');
  await app.choose('Presets', 'Daily');
  await app.press('Set repeat');
  await expect(addField(app)).toBeFocused();
  await app.page.keyboard.type('plants');
  await app.keys('Enter');
  await expect(app.box('Water the plants')).toBeVisible();
  await expectFile(app.folder).toContain(' due:2030-01-14 rec:1d');
});

test('pickers apply to every pasted line, and replace a lower-case priority', async ({ launch }) => {
  const app = await launch('');
  await addField(app).fill('(a) Call\nRake\nSow');
  await app.pressAll('Due date', /^Tomorrow/, 'Priority', 'Priority B', 'Add');
  await expectFile(app.folder).toBe(
    ['Call', 'Rake', 'Sow'].map((words) => `(B) 2030-01-14 ${words} due:2030-01-15\n`).join(''),
  );
});

test('a bad date typed among the words leaves the good one, and warns', async ({ launch }) => {
  const app = await launch('Pay due:2030-01-20\n');
  await app.holdRow('Pay');
  await app.role('textbox', 'Task text').fill('Pay due:450');
  await app.press('Save');
  await expect(app.text(/due:450 is not/)).toBeVisible();
  await expect(app.page.getByRole('note', { name: 'Due: Sun' })).toBeVisible();
});

test('only names in use are suggested, Tab takes one, and a bare sign is no task', async ({ launch }) => {
  const app = await launch('a +House\nb +House\nc +house\n', DESKTOP);
  await app.add('d +Hosue');
  await app.press('Undo');
  await addField(app).click();
  await app.pressAll('Project', 'Add');
  await addField(app).fill('');
  await addField(app).pressSequentially('Paint +Ho');
  await expect(app.button(/^Insert/)).toHaveText(['+House']);
  await app.keys('Tab');
  await app.page.keyboard.type('every friday 4pm');
  await expect(app.page.getByTestId('marked-words')).toHaveText(['every friday', '4pm']);
  await app.keys('Tab', 'Enter');
  await expectFile(app.folder).toBe(
    'a +House\nb +House\nc +house\n2030-01-14 Paint +House due:2030-01-18 rem:16:00 rec:+1w\n',
  );
});

test('the toast says where a task went, and offers an untaken date once more', async ({ launch }) => {
  const app = await launch('');
  await app.add('2030-02-01 dentist');
  await app.press('Set due Fri 1 Feb');
  await expectFile(app.folder).toBe('2030-01-14 dentist due:2030-02-01\n');
  await app.tab('Today');
  await app.add('Bad due:soon');
  await expect(app.text(/Added Bad to Tasks: due:soon/)).toBeVisible();
});

test('on a small phone with its keyboard up, all else makes way for the editor', async ({ launch }) => {
  const app = await launch(
    'a +House due:2030-01-20\nb\nPaint the hall, the landing and the back bedroom before the carpets come\n',
  );
  await app.box('b').click();
  await app.tapRow(/^Paint/);
  await app.page.setViewportSize({ width: 360, height: 380 });
  await app.page.keyboard.type(' +H');
  for (const name of ['Insert +House', 'Done'])
    await expect(app.button(name)).toBeInViewport({ ratio: 0.95 });
  await expect(app.role('textbox', 'Edit task line')).toBeInViewport({ ratio: 0.95 });
  expect(await app.button('Undo').count()).toBe(0);
  await app.press('Cancel edit');
  await app.text('Get a reminder').waitFor();
  await app.role('textbox', 'Add a task').fill('Sand');
  await expect(app.text('Get a reminder')).toBeHidden();
});

test('a line of 1 MB is shown, can be ticked, and says why it cannot be edited', async ({ launch }) => {
  const line = 'word '.repeat(200_000).trim();
  const app = await launch(`${line}\n`);
  await app.tapRow(/^word/);
  await expect(app.text('The limit is 10,000 characters')).toBeVisible();
  await app.box(/^word/).click();
  await expect.poll(() => app.folder.text() === `x 2030-01-14 ${line}\n`).toBe(true);
});

test('Return that ends a composition does not add', async ({ launch }) => {
  const app = await launch('');
  await addField(app).click();
  await app.devtools.send('Input.imeSetComposition', {
    text: 'かいもの',
    selectionStart: 4,
    selectionEnd: 4,
  });
  await app.devtools.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await app.devtools.send('Input.insertText', { text: '買い物' });
  await expect(addField(app)).toHaveValue('買い物');
  await app.keys('Enter');
  await expectFile(app.folder).toBe('2030-01-14 買い物\n');
});
