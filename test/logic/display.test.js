import { displayOf } from '../../src/todotxt/display/display';
import { readMarkdown } from '../../src/todotxt/display/markdown';
import { parseLine } from '../../src/todotxt/line/taskLine';

const display = (raw) => displayOf(parseLine(raw));

describe('markdown', () => {
  test.each([
    ['**a**', [{ text: 'a', bold: true }]],
    ['*a* _b_', [{ text: 'a', italic: true }, { text: ' ' }, { text: 'b', italic: true }]],
    ['***a***', [{ text: 'a', bold: true, italic: true }]],
    [
      '**a *b* c**',
      [
        { text: 'a ', bold: true },
        { text: 'b', bold: true, italic: true },
        { text: ' c', bold: true },
      ],
    ],
    ['`*a*`', [{ text: '*a*', code: true }]],
    ['[a](https://example.org/b_(c))', [{ text: 'a', href: 'https://example.org/b_(c)' }]],
    ['+44 (0)20 7946 0000', [{ text: '+44 (0)20 7946 0000', href: 'tel:+442079460000' }]],
    ['desk+a@example.org', [{ text: 'desk+a@example.org', href: 'mailto:desk+a@example.org' }]],
    ['www.example.org/a', [{ text: 'www.example.org/a', href: 'https://www.example.org/a' }]],
    [
      `https://example.org/guides/${'x'.repeat(50)}`,
      [{ text: 'example.org/guides/xxxxxxxxx…', href: `https://example.org/guides/${'x'.repeat(50)}` }],
    ],
    ['[by @sam](https://example.org)', [{ text: 'by @sam', href: 'https://example.org' }]],
    [
      '**To @bank**',
      [
        { text: 'To ', bold: true },
        { text: '@bank', bold: true, type: 'context' },
      ],
    ],
    ['[a](tel:123)', [{ text: 'a', href: 'tel:123' }]],
    [
      'http://example.org/_a_.',
      [{ text: 'http://example.org/_a_', href: 'http://example.org/_a_' }, { text: '.' }],
    ],
    ['[http://a.example](http://b.example)', [{ text: 'http://a.example', href: 'http://b.example' }]],
  ])('%s', (text, spans) => expect(readMarkdown(text)).toEqual(spans));

  test.each([
    'snake_case_name',
    '2 * 3 * 4',
    '2*3*4',
    '<b>x</b>',
    '**open',
    '[x](javascript:alert(1))',
    '[x](file:///a)',
    '[x](intent://a)',
    '[x](data:text/html,a)',
  ])('%s stays as typed', (text) => {
    expect(readMarkdown(text)).toEqual([{ text }]);
  });
});

describe('a row', () => {
  test('turns the names at the end into chips, and leaves the sentence whole', () => {
    const { title, chips } = display(
      '(A) 2030-01-01 Ask @sam due:2030-01-20 about +House keys +Home ref:4 @desk rec:1w',
    );
    expect(title).toBe('Ask @sam about +House keys');
    expect(chips.map(({ text }) => text)).toEqual(['+Home', 'ref:4', '@desk']);
  });

  test.each([
    ['Run `make test:all`', 'Run make test:all'],
    ['**To buy:**', 'To buy:'],
    ['Pay due:2030-01-20, +Bills', 'Pay'],
    ['Pack due:2030-01-20\u0010passport', 'Pack passport'],
  ])('shows %j whole', (raw, title) => expect(display(raw).title).toBe(title));

  test('always has a title', () => {
    expect(['+House @home', 'due:2030-01-20', '2030-01-01'].map((raw) => display(raw).title)).toEqual([
      '+House @home',
      'due:2030-01-20',
      '2030-01-01',
    ]);
  });

  test.each([
    '*',
    '[',
    ':',
    '*a ',
    'a:b ',
    '[a](http://(',
    '_a ',
    'due:1 ',
    '`',
    '+1 ',
    '@a.',
    '[a]',
    'a@',
    '+a)',
  ])('clips a huge line of %j', (piece) => {
    const { title, chips } = display(piece.repeat(100_000 / piece.length));
    expect(title.length).toBeLessThan(700);
    expect(chips.length).toBeLessThan(20);
  });

  test.each([
    ['due:01/02/2030', 'day or month first'],
    ['due:2030-02-30', 'not a date in the calendar'],
    ['due:soon', 'due:soon is not a date'],
    ['t:later', 't:later is not a date'],
    ['rec:weekly', 'Try rec:+1w'],
    ['rec:mon,thu', 'Try rec:+1w on:mon,thu'],
    ['due:2030-01-20 due:450', 'due:450 is not a date'],
    ['t:2030-02-01 due:2030-01-20', 'Starts after its due date'],
    ['rem:25:00', 'not a time'],
    ['rem:09:00', 'needs a due date'],
    ['due:2030-01-01 due:2030-01-02', 'More than one due:'],
    ...['0d', '-1d', '1000d', '2x', 'friday'].map((value) => [`rec:${value}`, 'not a repeat']),
  ])('warns of %s', (tag, cause) => {
    expect(display(`Call ${tag}`).warnings).toEqual([expect.stringContaining(cause)]);
  });
});
