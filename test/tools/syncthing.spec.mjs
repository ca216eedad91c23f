// The built app on each of two folders, which Debian's syncthing keeps alike.
import { expect, expectFile, test } from '../support/browserTest.mjs';
import { syncWithSyncthing } from '../support/syncthing.mjs';

const sortedLines = (text) => text.trim().split('\n').sort();
const done = (raws) => raws.map((raw) => `x 2030-01-14 ${raw}`);
const WATER = 'Water due:2030-01-14 rec:+1w';

async function work(app, { add, tick, edit: [title, line] }) {
  await app.add(add);
  await app.tapRow(title);
  await app.enter('Edit task line', line);
  for (const each of [tick, 'Water']) await app.box(each).click();
  await app.button('Completed, 2').waitFor();
  await app.press('Archive');
  await expectFile(app.folder, 'done.txt').toContain(tick);
  await expectFile(app.folder).not.toContain(tick);
}

test('both devices add, tick, edit and archive while apart, and one Merge makes both right', async ({
  launch,
}) => {
  test.slow();
  const files = { 'todo.txt': `Rake\nWeed\nSow\nDig\n${WATER}\n`, 'done.txt': 'x 2030-01-01 Old\n' };
  const [phone, laptop] = [await launch(files), await launch({}, { open: false })];
  const syncthing = await syncWithSyncthing([phone.folder, laptop.folder]);
  const soon = expect.configure({ timeout: 60_000 });
  const textsOn = ({ folder }) => Object.keys(files).map(folder.text);
  try {
    await soon.poll(() => textsOn(laptop)).toEqual(Object.values(files));
    await laptop.pick(laptop.folder, 'Open existing folder');
    await syncthing.pause();
    await work(phone, { add: 'From the phone', tick: 'Rake', edit: ['Sow', '(A) Sow'] });
    await work(laptop, { add: 'Laptop errand', tick: 'Weed', edit: ['Dig', 'Dig +Yard'] });
    await syncthing.resume();

    for (const { folder } of [phone, laptop])
      await soon
        .poll(() => folder.names().filter((name) => /^\w+\.sync-conflict-.*txt$/.test(name)))
        .toHaveLength(2);
    await phone.press('View');
    await phone.role('heading', /^Conflict cop/).waitFor();
    await phone.press('Merge');

    const expected = [
      [
        '(A) Sow',
        '2030-01-14 From the phone',
        '2030-01-14 Laptop errand',
        '2030-01-14 Water due:2030-01-21 rec:+1w',
        'Dig +Yard',
      ],
      ['x 2030-01-01 Old', ...done(['Rake', WATER, 'Weed'])],
    ];
    for (const app of [phone, laptop]) {
      await soon.poll(() => textsOn(app).map(sortedLines)).toEqual(expected);
      await expect(app.page.getByRole('alert')).toBeHidden();
    }
    expect(textsOn(laptop)).toEqual(textsOn(phone));
  } finally {
    await syncthing.stop();
  }
});
