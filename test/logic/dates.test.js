/* global setTimeZone */
import * as fc from 'fast-check';
import { dayOf, daysBetween, instantOf, shiftDay } from '../../src/todotxt/dates/days';
import { clockLabel, gregorianLocale, relativeLabel } from '../../src/todotxt/display/labels';
import { complete } from '../../src/todotxt/line/lineEdits';
import {
  moveSeriesToDue,
  postpone,
  setDue,
  setRecurrence,
  setReminder,
} from '../../src/todotxt/dates/scheduleEdits';
import { readRecurrence } from '../../src/todotxt/dates/repeatRule';
import { comingDates, copyMadeBy, laterOccurrences, nextCopy } from '../../src/todotxt/dates/recurrence';
import { readClock } from '../../src/todotxt/dates/spelling';
import { parseLine } from '../../src/todotxt/line/taskLine';
import { editedLines, untouchedText, withText } from '../../src/todotxt/line/typing';

const TODAY = '2030-01-14';
// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
const ZONES = [
  'Pacific/Pago_Pago',
  'America/Santiago',
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

const nthDay = (number) => new Date(Date.UTC(2027, 0, 1 + number)).toISOString().slice(0, 10);
const dayNumber = fc.integer({ min: 0, max: 2500 });
const holds = (property) => fc.assert(property, { seed: 4, numRuns: 200 });

describe.each(ZONES)('in %s', (zone) => {
  beforeAll(() => setTimeZone(zone));
  afterAll(() => setTimeZone('UTC'));

  test('the zone is in force', () => expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone));

  test('each day of two years follows the last, through both clock changes and a leap day', () => {
    for (let number = 0; number < 731; number++) {
      const day = nthDay(number);
      expect([shiftDay(day, 1), dayOf(instantOf(day, '00:00')), dayOf(instantOf(day, '23:59'))]).toEqual([
        nthDay(number + 1),
        day,
        day,
      ]);
    }
  });

  test('a repeat moves forward, keeps the gap to its start, and can be recognised later', () =>
    holds(
      fc.property(
        dayNumber,
        fc.nat(40),
        fc.integer({ min: 1, max: 999 }),
        fc.constantFrom(...'dbwmy'),
        fc.boolean(),
        (due, gap, count, unit, strict) => {
          const raw = `(B) Do t:${nthDay(due - gap)} due:${nthDay(due)} rec:${strict ? '+' : ''}${count}${unit}`;
          const copy = parseLine(nextCopy(parseLine(raw), TODAY));
          expect(copy.due > (strict ? nthDay(due) : TODAY)).toBe(true);
          expect(daysBetween(copy.start, copy.due)).toBe(gap);
          expect(copyMadeBy(parseLine(complete(raw, TODAY)))).toBe(copy.raw);
        },
      ),
    ));

  test.each([
    ['due:2030-01-10 rec:1w', 'due:2030-01-21 rec:1w'],
    ['due:2030-01-10 rec:+1w', 'due:2030-01-17 rec:+1w'],
    ['due:2029-11-01 rec:+1w', 'due:2029-11-08 rec:+1w'],
    ['due:2030-01-31 rec:+1m', 'due:2030-02-28 rec:+1m on:31'],
    ['due:2030-02-28 rec:+1m on:31', 'due:2030-03-31 rec:+1m on:31'],
    ['due:2030-03-31 rec:+1m on:31', 'due:2030-04-30 rec:+1m on:31'],
    ['due:2030-01-30 rec:+1m', 'due:2030-02-28 rec:+1m on:30'],
    ['due:2032-02-29 rec:+1y', 'due:2033-02-28 rec:+1y on:29'],
    ['due:2035-02-28 rec:+1y on:29', 'due:2036-02-29 rec:+1y on:29'],
    ['due:2030-02-15 rec:+1m on:31', 'due:2030-03-15 rec:+1m on:31'],
    ['due:2030-01-28 rec:+1m on:31', 'due:2030-02-28 rec:+1m on:28'],
    ['due:2030-01-14 rec:+1w on:mon,thu', 'due:2030-01-17 rec:+1w on:mon,thu'],
    ['due:2030-01-17 rec:+2w on:mon,thu', 'due:2030-01-28 rec:+2w on:mon,thu'],
    ['due:2030-01-08 rec:+1m on:2tue', 'due:2030-02-12 rec:+1m on:2tue'],
    ['due:2030-01-25 rec:+1m on:lastfri', 'due:2030-02-22 rec:+1m on:lastfri'],
    ['due:2030-01-31 rec:+1m on:hold', 'due:2030-02-28 rec:+1m on:hold'],
    ['due:2030-01-15 rec:+1m was:2030-01-01', 'due:2030-02-01 rec:+1m'],
    ['due:2030-02-15 rec:+1m was:2030-01-01', 'due:2030-03-01 rec:+1m'],
    ['t:2029-12-29 due:2030-01-15 rec:+1m was:2030-01-01', 't:2030-01-29 due:2030-02-01 rec:+1m'],
    ['due:2030-01-14 rec:+1w until:2030-01-21 uuid:7', 'due:2030-01-21 rec:+1w until:2030-01-21'],
    ['due:2030-01-14T12:30 rec:+1w', 'due:2030-01-21T12:30 rec:+1w'],
    ['rec:1w', 'rec:1w due:2030-01-21'],
    ['rec:+1w', 'rec:+1w due:2030-01-21'],
    ['t:2030-01-07 due:2030-01-10 rec:1w', 't:2030-01-18 due:2030-01-21 rec:1w'],
    ['t:2030-01-07 rec:3d', 't:2030-01-17 rec:3d'],
    ['t:2030-01-07 rec:+3d', 't:2030-01-10 rec:+3d'],
    ['due:2030-01-11 rec:+1b', 'due:2030-01-14 rec:+1b'],
    ['Due:2030/1/10 rec:w pri:C', 'Due:2030-01-21 rec:w'],
    ['rec:1W', 'rec:1W due:2030-01-21'],
  ])('%s repeats as %s', (tags, next) => {
    expect(nextCopy(parseLine(`(A) 2029-01-01 Do ${tags}`), TODAY)).toBe(`(A) 2030-01-14 Do ${next}`);
  });

  test('labels are relative nearby, and dates further off', () => {
    const days = ['2030-01-11', '2030-01-13', TODAY, '2030-01-15', '2030-01-19', '2030-01-21', '2031-02-12'];
    expect(days.map((day) => relativeLabel(day, TODAY, { locale: 'en-GB' })).join()).toBe(
      '3 days ago,Yesterday,Today,Tomorrow,Sat,21 Jan,12 Feb 2031',
    );
  });

  test('the later occurrences of a repeat are those that ticking it again and again gives', () =>
    holds(
      fc.property(
        dayNumber,
        fc.constantFrom('+1d', '+3b', '2w', '+2w on:tue,sun', '+1m', '+2m on:lastfri', '+1m on:31', '+1y'),
        (number, rule) => {
          const task = parseLine(`Do due:${nthDay(1200 + number)} rec:${rule}`);
          const ticked = [task];
          while (ticked.length < 7) ticked.push(parseLine(nextCopy(ticked.at(-1), ticked.at(-1).due)));
          expect(laterOccurrences(task, TODAY, shiftDay(ticked[5].due, 1)).next().value).toBe(ticked[6].due);
        },
      ),
    ));
});

test.each(['due:2030-01-14 rec:+1w until:2030-01-20', 'due:9999-06-01 rec:+1y'])(
  '%s has no next copy',
  (tags) => expect(nextCopy(parseLine(`Do ${tags}`), TODAY)).toBeNull(),
);

test('postponing moves one occurrence, and picking a date moves the series', () => {
  const once = postpone('Rent t:2029-12-30 due:2030-01-01 rec:+1m', '2030-01-15');
  expect(once).toBe('Rent t:2029-12-30 due:2030-01-15 rec:+1m was:2030-01-01');
  expect(postpone(once, '2030-01-16')).toBe('Rent t:2029-12-30 due:2030-01-16 rec:+1m was:2030-01-01');
  expect(moveSeriesToDue(once)).toBe('Rent t:2030-01-13 due:2030-01-15 rec:+1m');
  expect(setDue('Gym due:2030-01-15 rec:+1w on:mon,thu was:2030-01-14', '2030-01-17')).toBe(
    'Gym due:2030-01-17 rec:+1w on:mon,thu',
  );
  expect(setDue('Gym due:2030-01-14 rec:+1w on:mon,thu', '2030-01-16')).toBe('Gym due:2030-01-16 rec:+1w');
});

test('a new date keeps its time and punctuation, and no date takes the reminder too', () => {
  expect(setDue('Pay due:2030-01-20T12:30, then go', '2030-02-01')).toBe('Pay due:2030-02-01T12:30, then go');
  expect(setDue('Pay due:2030-01-20 rem:09:00 now', null)).toBe('Pay now');
});

test('choosing a repeat dates the task on its first day', () => {
  expect(setRecurrence('Gym', readRecurrence('+1w', 'thu,sat', '2030-03-01'), TODAY)).toBe(
    'Gym due:2030-01-17 rec:+1w on:thu,sat until:2030-03-01',
  );
  expect(setRecurrence('Rent due:2030-01-20 rec:1w on:mon', readRecurrence('+1m', '31'), TODAY)).toBe(
    'Rent due:2030-01-31 rec:+1m on:31',
  );
  expect(setRecurrence('Job rec:+1m on:hold until:2031-01-01', null, TODAY)).toBe('Job on:hold');
});

test('tomorrow is the day after it was typed, whenever it is saved', () => {
  const typed = withText(
    withText(untouchedText(''), 'Do due:tomorrow', TODAY),
    'Do due:tomorrow t:today',
    '2030-01-15',
  );
  expect(editedLines(typed, '', '2030-01-16')).toEqual(['Do due:2030-01-15 t:2030-01-15']);
});

test('a locale with a calendar of its own names Gregorian months', () =>
  expect(relativeLabel('2030-02-12', TODAY, { locale: gregorianLocale('fa-IR') })).toBe('12 فوریه'));

test('formats follow the region', () => {
  expect(relativeLabel('2030-02-12', TODAY, { locale: 'en-US' })).toBe('Feb 12');
  expect(clockLabel('18:00', { locale: 'en-US' })).toMatch(/^6:00\sPM$/);
  expect(clockLabel('18:00', { locale: 'en-US', hour12: false })).toBe('18:00');
});

test.each([
  'Due:2030-01-20',
  'due:2030/01/20',
  'due:2030-1-20',
  'due:20.01.2030',
  'due:20/01/2030',
  'due:1/20/2030',
  'due:20-Jan-2030',
  'due:20300120',
  'due:2030-01-20,',
  'due:2030-01-20T12:30',
  'due:2030-01-20T12:30:15',
])('%s is 20 January', (tag) => {
  expect(parseLine(`Do ${tag}`).due).toBe('2030-01-20');
});

test.each(['01/02/2030', '2030-02-30', '2030-02-29', '2030-13-01', 'soon', 'fri'])(
  'due:%s in a file is no date',
  (value) => {
    expect(parseLine(`Do due:${value}`).due).toBeNull();
  },
);

test('times are read in either clock', () => {
  expect(['9:05', '6pm', '12am', '12:30PM', '24:00', '9', '13pm'].map(readClock)).toEqual([
    '09:05',
    '18:00',
    '00:00',
    '12:30',
    null,
    null,
    null,
  ]);
});

test.each([
  ['today', '01-14'],
  ['Tomorrow', '01-15'],
  ['fri', '01-18'],
  ['monday', '01-21'],
  ['3d', '01-17'],
  ['2w', '01-28'],
])('typed %s is written as a date', (typed, day) => {
  expect(editedLines(untouchedText(`Do t:${typed} due:${typed} x`), '', TODAY)[0]).toBe(
    `Do t:2030-${day} due:2030-${day} x`,
  );
});

test('a start never ends up after a new due date', () => {
  expect(setDue('Do t:2030-02-01 due:2030-02-05', '2030-01-15')).toBe('Do t:2030-01-15 due:2030-01-15');
  expect(setDue('Do t:2030-01-01', '2030-01-15')).toBe('Do t:2030-01-01 due:2030-01-15');
});

test('a reminder dates an undated task at its next occurrence', () => {
  expect(['18:00', '09:00'].map((clock) => setReminder('Do', clock, instantOf(TODAY)))).toEqual([
    'Do due:2030-01-14 rem:18:00',
    'Do due:2030-01-15 rem:09:00',
  ]);
});

test('the next three dates are those that ticking would give', () => {
  expect(comingDates(parseLine('Do due:2030-01-31 rec:+1m'), TODAY)).toEqual([
    '2030-02-28',
    '2030-03-31',
    '2030-04-30',
  ]);
  expect(comingDates(parseLine('Do due:2030-01-01 rec:1w'), TODAY)).toEqual([
    '2030-01-21',
    '2030-01-28',
    '2030-02-04',
  ]);
});
