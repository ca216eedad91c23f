import * as fc from 'fast-check';
import { setDue } from '../../src/todotxt/dates/scheduleEdits';
import { complete, reopen, setPriority, setTag } from '../../src/todotxt/line/lineEdits';
import { parseLine } from '../../src/todotxt/line/taskLine';
import { tokensOf } from '../../src/todotxt/line/tokens';
import {
  capturedLines,
  editEachLine,
  editedLines,
  untouchedText,
  withLineBreaks,
} from '../../src/todotxt/line/typing';
import { reworded, wordsToEdit } from '../../src/todotxt/line/words';

const TODAY = '2030-01-14';
const tagsOf = (raw) => Object.fromEntries(tokensOf(raw).map(({ key, value }) => [key, value]));

describe('parsing', () => {
  test('reads every part of a line', () => {
    expect(
      parseLine('(B) 2030-01-02 Call +House @phone due:2030-05-01 t:2030-04-01 rec:+2w rem:09:30'),
    ).toMatchObject({
      completed: false,
      priority: 'B',
      creationDate: '2030-01-02',
      projects: ['House'],
      contexts: ['phone'],
      due: '2030-05-01',
      start: '2030-04-01',
      rec: { count: 2, unit: 'w', strict: true },
      reminder: '09:30',
    });
  });

  test('no-break spaces read as spaces', () => {
    expect(parseLine('(B)\u00a02030-01-02\u00a0Call')).toMatchObject({
      priority: 'B',
      creationDate: '2030-01-02',
      text: 'Call',
    });
  });

  test('a sign inside a word starts nothing', () => {
    expect(parseLine('Mail desk+lost@example.org about C++ @pc + @')).toMatchObject({
      projects: [],
      contexts: ['pc'],
    });
  });

  test.each([
    'Ferry 10:30 or 9:15am',
    'Pack: socks',
    'https://example.org/a?t=1',
    'mailto:a@example.org',
    'std::map',
    '[me](tel:1)',
    'Run `make test:all`',
    '**To buy:**',
    'Read [post by @sam](https://example.org)',
    'Use `sort t:2` here',
    'Call garage +44 20 7946 0000 or +442079460000',
  ])('%s has no tags', (raw) => {
    expect(tagsOf(raw)).toEqual({});
  });

  test.each([
    ['**Call the bank @phone**', ['phone']],
    ['Pay +bills. Then @phone, quickly (see +tax)', ['bills', 'phone', 'tax']],
    ['+v1.2 +C++ @.now +2030 +f(x)', ['v1.2', 'C++', '.now', '2030', 'f(x)']],
  ])('closing marks and punctuation are no part of the names in %s', (raw, names) =>
    expect(tokensOf(raw).map(({ value }) => value)).toEqual(names),
  );

  test('sleek’s line break parts words, is edited as a line break, and is written back', () => {
    const raw = 'Pack +Trip due:2030-01-20\u0010passport\u0010charger';
    expect(parseLine(raw)).toMatchObject({ due: '2030-01-20', projects: ['Trip'] });
    expect(editedLines(untouchedText(`${withLineBreaks(raw)}\nhat`), raw, TODAY)).toEqual([
      `${raw}\u0010hat`,
    ]);
    expect(setDue(raw, null)).toBe('Pack +Trip\u0010passport\u0010charger');
  });

  test('tags split at the first colon', () => {
    expect(tagsOf('rem:09:30 ref:https://example.org/a größe:4')).toEqual({
      rem: '09:30',
      ref: 'https://example.org/a',
      größe: '4',
    });
  });

  test('names may be in any script, and any space ends them', () => {
    expect(parseLine('+Küche\t@庭\u3000+Café☕')).toMatchObject({
      projects: ['Küche', 'Café☕'],
      contexts: ['庭'],
    });
  });

  test.each(['(b) Call', 'X 2030-01-01 Call', 'xylophone'])('%s is open and has no priority', (raw) => {
    expect(parseLine(raw)).toMatchObject({ completed: false, priority: null, text: raw });
  });
});

describe('completing', () => {
  test('moves the priority into a tag', () => {
    expect(complete('(A) 2030-01-02 Call', TODAY)).toBe('x 2030-01-14 2030-01-02 Call pri:A');
  });

  test.each(['x (C) 2030-01-05 2030-01-02 Call', 'x 2030-01-05 (C) 2030-01-02 Call'])(
    '%s, as other tools write',
    (raw) => {
      expect(parseLine(raw)).toMatchObject({
        completed: true,
        completionDate: '2030-01-05',
        creationDate: '2030-01-02',
        text: 'Call',
      });
      expect(reopen(raw)).toBe('(C) 2030-01-02 Call');
    },
  );

  test('an open task never becomes done by losing what stood before an x', () => {
    const raws = [
      '(A) x Call',
      setPriority('(A) x Call', null),
      setTag('due:2030-01-01 x ray', 'due', null),
      reopen('x 2030-01-01 x ray'),
    ];
    expect(raws.map((raw) => parseLine(raw).completed)).toEqual([false, false, false, false]);
  });
});

describe('any line', () => {
  const word = fc.constantFrom(
    'Call',
    '(B)',
    'x',
    '+a',
    '@b',
    'k:v',
    'Due:2030/1/2',
    'rec:w',
    '10:30',
    '庭',
    '**',
    '\u2028é',
    '',
  );
  const line = fc
    .tuple(fc.constantFrom('', '(A) '), fc.constantFrom('', '2030-01-02 '), fc.array(word, { maxLength: 8 }))
    .map(([priority, date, words]) => `${priority}${date}${['Do', ...words].join(' ')}`);
  const holds = (check) => fc.assert(fc.property(line, check), { seed: 1, numRuns: 500 });

  test('comes back exactly when unticked', () =>
    holds((raw) => expect(reopen(complete(raw, TODAY))).toBe(raw)));

  test('comes back exactly when a tag is set and removed', () =>
    holds((raw) => expect(setTag(setTag(raw, 't', TODAY), 't', null)).toBe(raw)));

  test('keeps all but its due date when that is set', () =>
    holds((raw) => {
      expect(parseLine(setDue(raw, TODAY)).due).toBe(TODAY);
      expect(setDue(setDue(raw, TODAY), null)).toBe(setDue(raw, null));
    }));

  test('keeps its dates and repeat through new words', () =>
    holds((raw) => {
      const { priority, creationDate, due, rec } = parseLine(raw);
      const words = `${wordsToEdit(parseLine(raw))} now`;
      const after = parseLine(reworded(parseLine(raw), words, TODAY));
      expect(after).toMatchObject({ priority, creationDate, due, rec });
      expect(wordsToEdit(after)).toBe(words);
    }));
});

test.each([
  ['Ring Sam @phone', 'Ring Sam due:2030-01-20 @phone'],
  ['Call Sam @desk', 'Call Sam due:2030-01-20 @desk'],
  ['Call Sam @phone due:450', 'Call Sam due:2030-01-20 @phone due:450'],
  ['due:450 Pay', 'due:2030-01-20 due:450 Pay'],
  ['Something else', 'Something else due:2030-01-20'],
  ['Call Sam @phone due:fri', 'Call Sam @phone due:fri'],
])('rewording to "%s" leaves the tag in its place', (words, raw) => {
  expect(reworded(parseLine('Call Sam due:2030-01-20 @phone'), words, TODAY)).toBe(raw);
});

describe('capturing', () => {
  test.each([
    ['(b) Call', ['(B) 2030-01-14 Call']],
    ['2030-01-01 Call', ['2030-01-01 Call']],
    [' One\r\n\r\n(A) Two  \n', ['2030-01-14 One', '(A) 2030-01-14 Two']],
    ['x 2030-01-03 Done before', ['x 2030-01-03 Done before']],
    ['  ', []],
    ['(A) ', []],
    ['+', []],
    ['Paint @', ['2030-01-14 Paint']],
    [
      '- a\n• b\n1. c\n- [ ] d\n- [x] e',
      [...[...'abcd'].map((word) => `2030-01-14 ${word}`), 'x 2030-01-14 2030-01-14 e'],
    ],
    ['© Call', ['(C) 2030-01-14 Call']],
    ['Pay due: tomorrow rem:6:30 pm', ['2030-01-14 Pay due:2030-01-15 rem:18:30']],
    ['買う ＋家 ＠店 due：fri', ['2030-01-14 買う +家 @店 due:2030-01-18']],
    ['Amount due: 450', ['2030-01-14 Amount due: 450']],
    [
      'a rec:weekly\nb rec:daily\nc rec:mon,thu',
      ['2030-01-14 a rec:+1w', '2030-01-14 b rec:+1d', '2030-01-14 c rec:+1w on:mon,thu'],
    ],
  ])('%j', (typed, raws) => expect(capturedLines(untouchedText(typed), TODAY, true)).toEqual(raws));

  test('mends nothing that is kept as typed, or that the line came with', () => {
    expect(capturedLines({ ...untouchedText('© Acme due: fri'), asTyped: true }, TODAY, false)).toEqual([
      '© Acme due: fri',
    ]);
    expect(editedLines(untouchedText('(b) Call due:fri ＠shop'), '(b) Call due:fri', TODAY)).toEqual([
      '(b) Call due:fri @shop',
    ]);
  });

  test('has a picker set every line, as it will be saved', () =>
    expect(editEachLine(untouchedText('(a) Call\n- Pay'), '', TODAY, (raw) => setPriority(raw, 'B'))).toBe(
      '(B) Call\n(B) Pay',
    ));

  test('takes what the screen gives, unless the line has its own', () => {
    const inherited = { due: TODAY, names: ['+House'] };
    expect(capturedLines(untouchedText('Sweep\nMop +house due:tomorrow'), TODAY, false, inherited)).toEqual([
      'Sweep +House due:2030-01-14',
      'Mop +house due:2030-01-15',
    ]);
  });
});
