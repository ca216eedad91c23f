// Debian's todo-txt and topydo share a real folder with the app. They use the real clock, so the app does too.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { require as requireSource } from 'tsx/cjs/api';
import { DiskFolder } from '../support/browserApp.mjs';
import { expect, expectFile, expectTitles, test } from '../support/browserTest.mjs';
import { seeded } from '../support/seeded.mjs';

const { dayOf, shiftDay } = requireSource('../../src/todotxt/dates/days.ts', import.meta.url);
const { nextCopy } = requireSource('../../src/todotxt/dates/recurrence.ts', import.meta.url);
const { postpone } = requireSource('../../src/todotxt/dates/scheduleEdits.ts', import.meta.url);
const { parseLine, splitLines } = requireSource('../../src/todotxt/line/taskLine.ts', import.meta.url);

const REAL_TIME = { now: null, timezoneId: undefined };
const today = dayOf(new Date());

function todoTxt({ path }, ...words) {
  writeFileSync(
    `${path}.cfg`,
    `TODO_DIR='${path}'; TODO_FILE="$TODO_DIR/todo.txt"; DONE_FILE="$TODO_DIR/done.txt"; REPORT_FILE=/dev/null`,
  );
  return execFileSync('todo-txt', ['-d', `${path}.cfg`, '-f', '-p', ...words]).toString();
}

const topydo = ({ path }, ...words) =>
  execFileSync('topydo', ['-t', `${path}/todo.txt`, '-d', `${path}/done.txt`, ...words]).toString();

test('todo-txt lists what the app added, edited, ticked and deleted', async ({ launch }) => {
  const app = await launch('Edit me\n(B) Tick me\nDelete me', REAL_TIME);
  await app.swipe('Delete me', 'left');
  await app.press('Delete');
  await app.tapRow('Edit me');
  await app.enter('Edit task line', '(C) Edited +House');
  await app.box('Tick me').click();
  await app.add('(A) Added @phone');
  await expectFile(app.folder).toContain('Added');
  expect(todoTxt(app.folder, 'list')).toBe(
    `3 (A) ${today} Added @phone\n1 (C) Edited +House\n2 x ${today} Tick me pri:B\n--\nTODO: 3 of 3 tasks shown\n`,
  );
});

test('the three take turns, with the app’s edits saved and unsaved', async ({ launch }) => {
  const app = await launch('Rake\nWeed\nSow\nDig\n', REAL_TIME);
  await app.box('Rake').waitFor();
  todoTxt(app.folder, 'add', 'Mow');
  await app.box('Mow').click();
  await expectFile(app.folder).toContain(`x ${today} Mow`);

  await app.refuseWrites(true);
  await app.add('Prune');
  await expect(app.text('Not saved')).toBeVisible();
  todoTxt(app.folder, 'pri', '3', 'A');
  todoTxt(app.folder, 'del', '2');
  topydo(app.folder, 'add', 'Hoe');
  todoTxt(app.folder, 'do', '1');
  await app.refuseWrites(false);

  await expectFile(app.folder).toBe(`(A) Sow\nDig\n${today} Hoe\n${today} Prune\n`);
  expect(app.folder.text('done.txt')).toBe(`x ${today} Mow\nx ${today} Rake\n`);
  await expectTitles(app).toEqual(['Sow', 'Dig', 'Hoe', 'Prune']);
});

test('topydo and the app tick the same recurring task: one done line and one copy', async ({ launch }) => {
  const app = await launch('(A) Water due:2030-01-10 rec:+1w\n', REAL_TIME);
  await app.refuseWrites(true);
  await app.box('Water').click();
  await expect(app.text('Not saved')).toBeVisible();
  topydo(app.folder, 'do', '1');
  await app.refuseWrites(false);
  await expect(app.text('Not saved')).toBeHidden();
  expect(app.folder.text()).toBe(`(A) ${today} Water due:2030-01-17 rec:+1w\n`);
  expect(splitLines(app.folder.text('done.txt'))).toHaveLength(1);
});

test('300 generated repeats come out as in topydo', async ({}, { outputDir }) => {
  const { below, chance, pick } = seeded(11);
  const raws = Array.from({ length: 300 }, (_, number) => {
    const due = chance(0.4)
      ? pick(['2028-02-29', '2030-01-31', '2031-08-31', '2031-12-30'])
      : shiftDay('2026-01-01', below(2500));
    const start = chance(0.4) ? ` t:${shiftDay(due, 3 - below(40))}` : '';
    const rec = `${pick(['', '+'])}${1 + below(pick([3, 15, 999]))}${pick('dbwmy')}`;
    return `${pick(['', '(B) '])}2020-01-01 Case ${number}${start} due:${due} rec:${rec}`;
  });
  const folder = new DiskFolder(outputDir, { 'todo.txt': raws.join('\n'), 'done.txt': '' });
  topydo(folder, 'do', ...raws.map((_, index) => String(index + 1)));
  // Where a month is too short, the app also notes the day to return to.
  const copies = raws.map((raw) => nextCopy(parseLine(raw), today).replace(/ on:(29|30|31)$/, ''));
  expect(copies).toEqual(splitLines(folder.text()));
});

test('topydo repeats every line that the app writes with on:, was: and until:', async ({}, { outputDir }) => {
  const { below, pick } = seeded(12);
  const rules = [
    '+1w on:mon,wed,fri',
    '2w on:sat',
    '+1m on:31',
    '+1m on:2tue',
    '1m on:lastfri',
    '+1m',
    '+1y',
    '+3d until:2099-01-01',
  ];
  const raws = Array.from({ length: 200 }, (_, number) => {
    const due = pick(['2032-01-31', '2032-02-29', shiftDay('2031-01-01', below(900))]);
    const first = `Case ${number} ${pick(['', `t:${shiftDay(due, -3)} `])}due:${due} rec:${pick(rules)}`;
    return pick([first, nextCopy(parseLine(first), today), postpone(first, shiftDay(due, 2))]);
  });
  for (const tag of ['on:', 'was:', 'until:']) expect(raws.join()).toContain(tag);

  const folder = new DiskFolder(outputDir, { 'todo.txt': raws.join('\n'), 'done.txt': '' });
  topydo(folder, 'do', ...raws.map((_, index) => String(index + 1)));
  const lasting = (raw) => raw.match(/Case \d+|\b(rec|on|until):\S+|due:/g);
  expect(splitLines(folder.text()).map(lasting)).toEqual(raws.map(lasting));

  // The app in turn repeats what topydo wrote, and never goes back to a date that is done.
  for (const task of splitLines(folder.text())
    .map((raw) => parseLine(raw))
    .filter(({ rec }) => rec.strict))
    expect(parseLine(nextCopy(task, today)).due > task.due, task.raw).toBe(true);
});
