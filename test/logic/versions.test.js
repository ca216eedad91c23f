import { listVersions, versionsToDrop } from '../../src/saving/journal/versions';
import { Desk } from '../support/desk';

const DAY = 86_400_000;
const kept = async ({ list: { store } }) =>
  Promise.all(
    (await listVersions(store)).map(async ({ reason, name }) => `${reason}: ${await store.read(name)}`),
  );

test('one is kept a day, for 30 days', async () => {
  const desk = await Desk.with('0\n');
  for (let day = 1; day <= 40; day++) {
    desk.timing.time += DAY;
    for (const raw of ['soon replaced', String(day)]) {
      desk.set(0, raw);
      await desk.writer.save();
    }
  }
  expect(await kept(desk)).toEqual(Array.from({ length: 31 }, (_, age) => `daily: ${39 - age}\n`));
});

test('one is kept before an outside change that removed lines, and the external text of a merge', async () => {
  const desk = await Desk.with('a\nb\n');
  desk.folder.put('todo.txt', 'a\nb\nc\n');
  await desk.writer.refresh();
  desk.add('ours');
  desk.folder.put('todo.txt', 'a\nc\n');
  await desk.writer.save();
  expect((await kept(desk)).sort()).toEqual(['daily: a\nb\n', 'merge: a\nc\n', 'outside: a\nb\nc\n']);
  expect(await desk.list.store.read(desk.notices.external)).toBe('a\nc\n');
});

test('past 50 MB, the oldest go first and the daily ones last', () => {
  const now = new Date(2030, 0, 14);
  const dropped = (size) =>
    versionsToDrop(
      ['merge', 'outside', 'daily', 'merge', 'daily'].map((reason, age) => ({
        age,
        reason,
        size,
        keptAt: new Date(now - age * DAY),
      })),
      now,
    ).map(({ age }) => age);
  expect([10e6, 12e6, 20e6].map(dropped)).toEqual([[], [3], [3, 1, 4]]);
});
