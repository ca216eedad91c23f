/* global setTimeZone */
import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { findDatePhrase } from '../../src/todotxt/dates/phrases/findDatePhrase';

const rows = readFileSync('test/logic/phrases.txt', 'utf8')
  .split('\n')
  .filter((row) => row && !row.startsWith('#'));

const wordsIn = (text) => text.split(/\s+/).filter(Boolean);
const isTag = (word) => /^(due|t|rem|rec|on|until):/.test(word);
const inAnyTagOrder = (line) =>
  [...wordsIn(line).filter((word) => !isTag(word)), ...wordsIn(line).filter(isTag).sort()].join(' ');
const offerFor = (text, now = '2030-01-14T12:00') => {
  const phrase = findDatePhrase(text, new Date(now));
  return phrase && inAnyTagOrder(phrase.line);
};

beforeAll(() => setTimeZone('America/New_York'));

test.each(rows)('%s', (row) => {
  const [text, tags] = row.split(' | ');
  const expected = tags && `${text.replace(/\[.*?]/g, '')} ${tags.replace(/:(\d\d-\d\d)/g, ':2030-$1')}`;
  expect(offerFor(text.replace(/[[\]]/g, ''))).toBe(tags ? inAnyTagOrder(expected) : null);
});

test.each([
  ['2030-12-31T23:50', 'a tomorrow', 'a due:2031-01-01'],
  ['2030-12-31T23:50', 'a in 20 minutes', 'a due:2031-01-01 rem:00:10'],
  ['2030-01-20T09:00', 'a next week', 'a due:2030-01-21'],
  ['2030-01-19T09:00', 'a every weekday', 'a due:2030-01-21 rec:+1b'],
  ['2030-01-31T09:00', 'a next month', 'a due:2030-02-28'],
  ['2030-02-01T09:00', 'a on the 30th', 'a due:2030-03-30'],
  ['2030-03-10T01:30', 'a in an hour', 'a due:2030-03-10 rem:03:30'],
])('at %s, "%s"', (now, text, line) => expect(offerFor(text, now)).toBe(line));

test('for any text: a real day or nothing, and every unmarked word is kept', () => {
  const known = fc.constantFrom(
    ...new Set(rows.flatMap((row) => wordsIn(row.split(' | ')[0].replace(/[[\]]/g, '')))),
  );
  const word = fc.oneof(
    { weight: 12, arbitrary: known },
    fc.nat(99_999).map(String),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  const now = fc.date({ min: new Date(2020, 0), max: new Date(2090, 0), noInvalidDate: true });
  let offers = 0;
  fc.assert(
    fc.property(fc.array(word, { maxLength: 8 }), now, (words, time) => {
      const text = words.join(' ');
      const phrase = findDatePhrase(text, time);
      if (!phrase) return;
      offers++;
      expect(new Date(`${phrase.due}T00:00Z`).toISOString().slice(0, 10)).toBe(phrase.due);
      const unmarked = phrase.ranges.reduceRight(
        (left, { start, end }) => `${left.slice(0, start)} ${left.slice(end)}`,
        text,
      );
      for (const kept of wordsIn(unmarked).filter((each) => !isTag(each)))
        expect(phrase.line).toContain(kept);
    }),
    { seed: 13, numRuns: 10_000 },
  );
  expect(offers).toBeGreaterThan(1000);
});
