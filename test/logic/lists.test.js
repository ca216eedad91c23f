import { archiveSections, archivedLines } from '../../src/todotxt/views/archiveDays';

import { taskSections, todaySections } from '../../src/todotxt/views/sections';
import { sortTasks } from '../../src/todotxt/views/sorting';
import { beginWord, finishWord, rankedNames, suggest } from '../../src/todotxt/views/suggestions';
import { parseLines } from '../../src/todotxt/line/taskLine';

const TODAY = '2030-01-14';
const BY_PRIORITY = { sortKey: 'priority', sortDir: 'asc' };
const firstWords = (tasks) => tasks.map(({ text }) => text.split(' ')[0]).join(' ');
const outline = (sections) => sections.map(({ title, lines }) => `${title}: ${firstWords(lines)}`);

describe('sorting', () => {
  const tasks = parseLines([
    'pear',
    '(Z) 2030-01-01 Éclair due:2030-03-01',
    '(A) fig',
    '(A) Apple due:2030-02-01',
    'date',
  ]);
  test.each([
    ['priority', 'asc', 'fig Apple Éclair pear date'],
    ['priority', 'desc', 'pear date Éclair fig Apple'],
    ['text', 'asc', 'Apple date Éclair fig pear'],
    ['text', 'desc', 'pear fig Éclair date Apple'],
    ['due', 'asc', 'Apple Éclair pear fig date'],
    ['due', 'desc', 'Éclair Apple pear fig date'],
    ['file', 'desc', 'date Apple fig Éclair pear'],
  ])('by %s, %s', (sortKey, sortDir, order) =>
    expect(firstWords(sortTasks(tasks, { sortKey, sortDir }))).toBe(order),
  );
});

test('text sorts numbers by their value, and letters with a stroke under their own', () =>
  expect(
    sortTasks(parseLines(['Mow', 'Chapter 10', 'Łódź', 'chapter 2']), {
      sortKey: 'text',
      sortDir: 'asc',
    }).map(({ raw }) => raw),
  ).toEqual(['chapter 2', 'Chapter 10', 'Łódź', 'Mow']));

describe('grouping', () => {
  const grouped = (grouping, raws) => outline(taskSections(parseLines(raws), BY_PRIORITY, grouping, TODAY));

  test('by project puts a task under each of its projects, whatever their case', () => {
    expect(grouped('project', ['a +Work +House +House', 'b +house', 'c'])).toEqual([
      '+House: a b',
      '+Work: a',
      'No project: c',
    ]);
  });

  test('by context and by priority', () => {
    expect(grouped('context', ['a', '(B) b @x'])).toEqual(['@x: b', 'No context: a']);
    expect(grouped('priority', ['a', '(B) b @x'])).toEqual(['Priority B: b', 'No priority: a']);
  });

  test('by due date', () => {
    const raws = [...[22, 21, 16, 15, 14, 13].map((date) => `${date} due:2030-01-${date}`), 'none'];
    expect(grouped('due', raws)).toEqual([
      'Overdue: 13',
      'Today: 14',
      'Tomorrow: 15',
      'Next 7 days: 21 16',
      'Later: 22',
      'No date: none',
    ]);
  });

  test('later, hidden and completed tasks stand at the end', () => {
    expect(grouped('none', ['x d', 'c h:1', 'b t:2030-01-15', 'a t:2030-01-14'])).toEqual([
      ': a',
      'Starts later: b',
      'Hidden: c',
      'Completed: d',
    ]);
  });
});

test('Today holds what is due by today and undated priority A, by the sort, then by age or time', () => {
  const tasks = parseLines([
    '(A) top',
    '(A) later due:2030-01-21',
    'now due:2030-01-14 t:2030-02-01',
    '(A) recent due:2030-01-13',
    'old due:2029-01-01',
    'x done due:2030-01-14',
    '(B) other',
    'older due:2028-01-01',
    'six due:2030-01-14 rem:18:00',
    'noon due:2030-01-14T12:00',
    '(A) waiting t:2030-01-21 rec:1w',
    '(A) hidden due:2030-01-14 h:1',
  ]);
  expect(outline(todaySections(tasks, BY_PRIORITY, TODAY))).toEqual([
    'Overdue: recent older old',
    'Due today: noon six now',
    'Priority A: top',
  ]);
});

test('the archive is newest first by completion day', () => {
  const sections = archiveSections(
    archivedLines(['x 2030-01-02 a', 'odd', 'x (A) 2030-01-05 b', 'x 2030-01-02 c']),
  );
  expect(sections.map(({ title, lines }) => `${title}: ${lines.map(({ id }) => id)}`)).toEqual([
    '2030-01-05: 2',
    '2030-01-02: 3,0',
    'No date: 1',
  ]);
});

describe('suggestions', () => {
  const tasks = parseLines(['a +Home +house', 'b +House @hall', 'c +House', 'd +Hôtel']);
  const index = rankedNames([tasks], {});

  test('rank by use, then by recency, and ignore case and accents', () => {
    expect(suggest('Fix +ho now', 7, index)).toEqual(['+House', '+Home', '+Hôtel']);
    expect(suggest('+', 1, rankedNames([tasks], { '+hôtel': 5 }))).toEqual(['+House', '+Hôtel', '+Home']);
  });

  test('are at most eight, and only for a word that begins with a sign or a key', () => {
    expect(
      suggest(
        '@',
        1,
        [...'abcdefghij'].map((name) => `@${name}`),
      ),
    ).toHaveLength(8);
    expect(suggest('me@h', 4, index)).toEqual([]);
    expect(suggest('due:to', 6, index)).toEqual(['due:today', 'due:tomorrow']);
  });

  test('finish or begin the word at the caret', () => {
    const offered = ['+House', '+Home'];
    expect(finishWord({ text: 'Fix +door', caret: 5 }, '+House', offered).text).toBe('Fix +House door');
    expect(finishWord({ text: 'Fix +Home now', caret: 7 }, '+House', offered)).toEqual({
      text: 'Fix +House now',
      caret: 11,
    });
    expect(beginWord({ text: 'Fix now', caret: 2 }, '@')).toEqual({ text: 'Fix @ now', caret: 5 });
  });
});
