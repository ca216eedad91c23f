/* global setTimeZone */
import { lifelikeLines } from '../../dev/lifelike.mjs';
import { dayOf, instantOf } from '../../src/todotxt/dates/days';
import { displayOf } from '../../src/todotxt/display/display';
import { outlookOf } from '../../src/todotxt/views/outlook';
import { reconcileReminders } from '../../src/todotxt/views/reminderPlan';
import { todaySections } from '../../src/todotxt/views/sections';
import { taskWithKey } from '../../src/todotxt/line/taskKeys';
import { parseLines } from '../../src/todotxt/line/taskLine';
import { RecordingScheduler } from '../stand-ins/recordingScheduler';

const ORDER = { sortKey: 'priority', sortDir: 'asc' };
let scheduler;

async function sync(raws, now = instantOf('2030-01-14'), defaultTime = '09:00') {
  scheduler.calls = [];
  await reconcileReminders(parseLines(raws), now, defaultTime, scheduler);
  return scheduler.calls;
}
const instants = () => [...scheduler.held.values()].map(({ fireAt }) => fireAt.toISOString().slice(5, 16));

beforeEach(() => {
  setTimeZone('UTC');
  scheduler = new RecordingScheduler();
});

test('reminders come at rem: or the default time, nearest first, with plain titles', async () => {
  expect(await sync(['(A) Pay **rent** +Money due:2030-01-15', 'Ring due:2030-01-14 rem:18:00'])).toEqual([
    'schedule Ring',
    'schedule Pay rent',
  ]);
  expect(instants()).toEqual(['01-14T18:00', '01-15T09:00']);
});

test('nothing is scheduled for what has passed, is done or has no date', async () => {
  expect(
    await sync(['a due:2030-01-14', 'b due:2030-01-14 rem:12:00', 'x c due:2030-02-01', 'd rem:18:00']),
  ).toEqual([]);
});

test('nor for a hidden task, one with rem:off, or one with no time when the default is off', async () => {
  expect(await sync(['a due:2030-02-01 h:1', 'b due:2030-02-01 rem:off'])).toEqual([]);
  expect(await sync(['c due:2030-02-01', 'd due:2030-02-01T12:30'], undefined, null)).toEqual(['schedule d']);
});

test('a late or delivered reminder stays while its task does, and goes with it', async () => {
  const raws = ['late due:2030-01-15', 'shown due:2030-01-15'];
  const later = instantOf('2030-01-15', '09:30');
  await sync(raws);
  const [, shown] = scheduler.held.keys();
  scheduler.held.delete(shown);
  scheduler.shown.add(shown);
  expect([await sync(raws, later), scheduler.shown.size]).toEqual([[], 1]);
  expect([await sync([`x ${raws[0]}`], later), scheduler.shown.size]).toEqual([['cancel late'], 0]);
});

test('the cap keeps the nearest, and a freed place goes to the next', async () => {
  scheduler.cap = 2;
  expect(await sync(['c due:2030-03-01', 'a due:2030-01-20', 'b due:2030-02-01'])).toEqual([
    'schedule a',
    'schedule b',
  ]);
  expect(await sync(['c due:2030-03-01', 'x a due:2030-01-20', 'b due:2030-02-01'])).toEqual([
    'cancel a',
    'schedule c',
  ]);
});

test('a re-read touches nothing, and restores what the platform lost', async () => {
  await sync(['a due:2030-01-20']);
  expect(await sync(['new', 'a due:2030-01-20'])).toEqual([]);
  scheduler.held.clear();
  expect(await sync(['a due:2030-01-20'])).toEqual(['schedule a']);
});

test('identical lines each get a reminder that leads back to them', async () => {
  const raws = ['a due:2030-01-20', 'a due:2030-01-20'];
  await sync(raws);
  const tasks = parseLines(raws);
  expect([...scheduler.held.keys()].map((id) => taskWithKey(id, tasks).id)).toEqual(
    tasks.map(({ id }) => id),
  );
});

test('without permission nothing is scheduled', async () => {
  scheduler.status = 'denied';
  expect(await sync(['a due:2030-01-20'])).toEqual([]);
});

test('reminders keep their wall-clock time in a new zone and across a clock change', async () => {
  const raws = ['a due:2030-03-09', 'b due:2030-03-10'];
  await sync(raws);
  setTimeZone('America/New_York');
  await sync(raws);
  expect(instants()).toEqual(['03-09T14:00', '03-10T13:00']);
});

test('the outlook moves on by itself', () => {
  const tasks = parseLines(['(B) Ring due:2030-01-14 rem:14:00', 'Pay due:2030-01-15', '(A) Think']);
  const [today, tomorrow] = outlookOf(tasks, ORDER, '2030-01-14', { locale: 'en-GB' });
  expect(today).toMatchObject({
    count: 2,
    overdueCount: 0,
    tasks: [{ title: 'Ring', label: '14:00', priority: 'B' }, { label: '' }],
  });
  expect(tomorrow).toMatchObject({
    count: 3,
    overdueCount: 1,
    tasks: [{ label: 'Yesterday', overdue: true }, { label: 'Today' }, {}],
  });
});

test.each([1, 2, 3])('each day of the outlook agrees with Today on that day (seed %i)', (seed) => {
  const tasks = parseLines(lifelikeLines(80, seed));
  for (const { day, count, tasks: first } of outlookOf(tasks, ORDER, dayOf(new Date()), {
    locale: 'en-GB',
  })) {
    const listed = todaySections(tasks, ORDER, day).flatMap(({ lines }) => lines);
    expect(count).toBe(listed.length);
    expect(first.map(({ title }) => title)).toEqual(listed.slice(0, 5).map((task) => displayOf(task).title));
  }
});
