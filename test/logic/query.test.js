import * as fc from 'fast-check';
import { parseLines } from '../../src/todotxt/line/taskLine';
import { findTasks, queryText, soleNames } from '../../src/todotxt/views/query';

const TASKS = parseLines([
  '(A) a call Sam +Ku\u0308che @home due:2030-01-10',
  '(C) b Ann’s Łódź -5 @errands due:2030-01-14',
  '(D) c Sam call Ørsted +House @someday due:2030-01-15',
  'd KÜCHE +Household due:2030-01-18',
  'e @home due:2030-03-01',
  'f',
]);

const find = (query, filters = []) =>
  findTasks(TASKS, { query, filters }, '2030-01-14')
    .map(({ text }) => text[0])
    .join('');

test.each(
  Object.entries({
    'sam CALL': 'ac',
    küche: 'ad',
    "ann's": 'b',
    lodz: 'b',
    orsted: 'c',
    '(c)': 'b',
    '.*': '',
    'due:2030-03': 'e',
    '-@someday': 'abdef',
    '-sam': 'bdef',
    '-due:none': 'abcde',
    '"call sam"': 'a',
    '“call sam”': 'a',
    '"-5"': 'b',
    '-"call sam" sam': 'c',
    '@home or @errands': 'abe',
    '@home or @errands pri:A-C': 'ab',
    '+House': 'c',
    '+Hou': 'cd',
    'pri:A': 'a',
    'pri:a-c': 'ab',
    'pri:none': 'def',
    'due:today': 'b',
    'due:tomorrow': 'c',
    'due:fri': 'd',
    'due:overdue': 'a',
    'due:none': 'f',
    'due:7d': 'abcd',
    'no:project': 'bef',
    'no:context': 'df',
  }),
)('%s finds "%s"', (query, found) => expect(find(query)).toBe(found));

test.each(['-', '"', 'pri:', 'due:', 'due:ov', 'due:7', 'no:pro'])(
  'the half-typed %s takes nothing away',
  (term) => {
    expect(find(`sam ${term}`)).toBe('ac');
    expect(find(`sam or ${term}`)).toBe('ac');
  },
);

test('no text raises an error', () => {
  const piece = fc.constantFrom(
    '-',
    '"',
    ' ',
    'or',
    'pri:',
    'due:',
    'no:',
    '+',
    '@',
    'a',
    '7d',
    '\\',
    '(',
    '*',
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) =>
      expect('abcdef').toMatch(new RegExp([...find(pieces.join(''))].join('.*'))),
    ),
    { seed: 2 },
  );
});

test.each([
  [['@home', '@Errands'], 'abe'],
  [['@home', '+küche'], 'a'],
  [['-@home', '-@someday'], 'bdf'],
  [['+Hou'], ''],
])('the pills %j find "%s"', (filters, found) => expect(find('', filters)).toBe(found));

test('pills can be said as search text', () =>
  expect(find(queryText({ filters: ['@home', '@errands', '-+Küche'], query: 'due:7d' }))).toBe('b'));

test('only names that every hit has pass to a new task', () =>
  expect(soleNames({ filters: ['+x', '+y', '@p', '-@q'], query: '+z @a or @b "+c" word' })).toEqual([
    '@p',
    '+z',
  ]));
