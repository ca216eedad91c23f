import * as fc from 'fast-check';
import { changesBetween, replay } from '../../src/saving/merge/changes';
import { addition, applyEdits } from '../../src/todotxt/commands/edits';
import { undoEntry } from '../../src/todotxt/commands/undo';
import { merge } from '../../src/saving/merge/merge';
import { editsToReach } from '../../src/saving/merge/recovery';
import { parseLines, rawsOf } from '../../src/todotxt/line/taskLine';

/** `ours` maps a line's index to its new text or null, and `add` to new lines. `!` marks a conflict, and `?` a guess. */
function merged(baseRaws, { add = [], ...ours }, theirs, archived = []) {
  const base = parseLines(baseRaws);
  const edits = [
    ...Object.entries(ours).map(([index, raw]) => ({ id: base[index].id, raw })),
    ...add.map(addition),
  ];
  const { lines, disputes } = merge(base, applyEdits(base, edits).lines, theirs, parseLines(archived));
  return [
    ...rawsOf(lines),
    ...disputes.map((dispute) => `${dispute.lookalike ? '?' : '!'} ${dispute.theirs}`),
  ];
}

test.each([
  [
    'their edits and deletions hold',
    ['Rake', 'Weed'],
    { add: ['Prune'] },
    ['(A) Rake'],
    ['(A) Rake', 'Prune'],
  ],
  ['their order holds', ['a', 'b', 'c'], { 1: 'b2' }, ['c', 'new', 'b', 'a'], ['c', 'new', 'b2', 'a']],
  ['each changed another field', ['Rake'], { 0: 'Rake @yard' }, ['(A) Rake'], ['(A) Rake @yard']],
  ['each added a name', ['Rake'], { 0: 'Rake @yard' }, ['Rake +Home'], ['Rake @yard +Home']],
  [
    'both changed one field',
    ['Rake'],
    { 0: '(B) Rake' },
    ['(A) Rake k:v'],
    ['(B) Rake k:v', '! (A) Rake k:v'],
  ],
  [
    'a line with other names is only a guess',
    ['a', 'Send invoice +Acme'],
    { 1: 'x Send invoice +Acme' },
    ['a', 'Send invoice +Globex'],
    ['a', 'Send invoice +Globex', 'x Send invoice +Acme', '? Send invoice +Globex'],
  ],
  [
    'so is one with other words',
    ['Call Sam on Monday'],
    { 0: 'Call Sam on Friday' },
    ['Call Sam on Tuesday'],
    ['Call Sam on Tuesday', 'Call Sam on Friday', '? Call Sam on Tuesday'],
  ],
  [
    'a guess deletes nothing',
    ['Pay the rent January'],
    { 0: null },
    ['Pay the rent February'],
    ['Pay the rent February'],
  ],
  ['both reworded it alike', ['Call Sma'], { 0: 'Call Sam' }, ['(A) Call Sam'], ['(A) Call Sam']],
  [
    'a date tells lines apart when their project is renamed',
    ['Pay rent +Flat due:2030-01-01', 'Pay rent +Flat due:2030-02-01', 'Pay rent +Flat due:2030-03-01'],
    { 1: 'x 2030-01-14 Pay rent +Flat due:2030-02-01' },
    ['Pay rent +Home due:2030-02-01', 'Pay rent +Home due:2030-03-01'],
    ['x 2030-01-14 Pay rent +Home due:2030-02-01', 'Pay rent +Home due:2030-03-01'],
  ],
  [
    'twins that differ only by date are a guess',
    ['Pay due:2030-01-01', 'Pay due:2030-02-01'],
    { 0: 'x Pay due:2030-01-01' },
    ['Pay due:2030-02-01', 'Pay due:2030-03-01'],
    ['x Pay due:2030-01-01', 'Pay due:2030-02-01', 'Pay due:2030-03-01', '? Pay due:2030-03-01'],
  ],
  ['both made the same change', ['Rake'], { 0: '(A) Rake' }, ['(A) Rake'], ['(A) Rake']],
  [
    'unsure whether it is the same task',
    ['Buy milk'],
    { 0: '(A) Buy milk' },
    ['Buy bread'],
    ['Buy bread', '(A) Buy milk'],
  ],
  [
    'unsure which of two it is',
    ['Pay due:1', 'Pay due:2', 'z'],
    { 0: '(A) Pay due:1' },
    ['z', 'Pay due:3'],
    ['(A) Pay due:1', 'z', 'Pay due:3', '? Pay due:3'],
  ],
  ['we edited, they deleted', ['a', 'b', 'c'], { 1: 'b2' }, ['a', 'c'], ['a', 'b2', 'c']],
  ['we deleted, they edited', ['a', 'b'], { 1: null }, ['a', '(A) b'], ['a', '(A) b']],
  ['both deleted', ['a', 'b'], { 1: null }, ['a'], ['a']],
  ['both added the same line', [], { add: ['a'] }, ['a'], ['a', 'a']],
  ['each ticked another twin', ['a', 'a'], { 1: 'x a' }, ['x a', 'a', 'z'], ['x a', 'x a', 'z']],
  ['each deleted a twin', ['a', 'a'], { 0: null }, ['a'], ['a']],
  ['we edited a twin, they deleted one', ['a', 'a'], { 1: 'a2' }, ['a'], ['a2']],
  ['they added a twin', ['a', 'b'], { 0: null }, ['a', 'b', 'a'], ['b', 'a']],
  [
    'twins are told apart by their neighbours',
    ['a', 'b', 'a', 'c'],
    { 2: 'a2' },
    ['b', 'a', 'c', 'z'],
    ['b', 'a2', 'c', 'z'],
  ],
])('%s', (_, base, ours, theirs, result) => expect(merged(base, ours, theirs)).toEqual(result));

describe('both ticked one recurring task', () => {
  const base = ['(A) Water due:2030-01-10 rec:1w'];
  const [ourDone, ourCopy] = [
    'x 2030-01-14 Water due:2030-01-10 rec:1w pri:A',
    '(A) 2030-01-14 Water due:2030-01-21 rec:1w',
  ];
  const [theirDone, theirCopy] = [
    'x 2030-01-13 Water due:2030-01-10 rec:1w',
    '(A) 2030-01-13 Water due:2030-01-20 rec:1w',
  ];

  test.each([
    ['on the same day', [ourDone, ourCopy], [], [ourDone, ourCopy]],
    ['on different days', [theirDone, theirCopy], [], [theirDone, theirCopy]],
    ['with a tool that makes no copy', [theirDone], [], [theirDone, ourCopy]],
    ['and they postponed it first', [theirCopy], [theirDone.replace('01-10', '01-12')], [theirCopy]],
    ['and they archived it', [theirCopy], [theirDone], [theirCopy]],
    ['and they archived it without a copy', [], [theirDone], [ourCopy]],
    ['and they edited their copy', [theirDone, `${theirCopy} +Yard`], [], [theirDone, `${theirCopy} +Yard`]],
  ])('%s', (_, theirs, archived, result) =>
    expect(merged(base, { 0: ourDone, add: [ourCopy] }, theirs, archived)).toEqual(result),
  );
});

describe('repeats', () => {
  const open = (name, date, created = '') => `${created}Water plants ${name} due:2030-01-${date} rec:+1d`;
  const copy = (name, date) => open(name, date, '2030-01-14 ');
  const done = (raw) => `x 2030-01-14 ${raw}`;
  const [home, office, cabin] = ['@home', '@office', '@cabin'].map((name) => open(name, 14));

  test('that differ only by a name keep one next copy each', () =>
    expect(
      merged(
        [home, office, cabin],
        { 0: done(home), 1: done(office), add: [copy('@home', 15), copy('@office', 15)] },
        [home, done(office), done(cabin), copy('@cabin', 15), copy('@office', 15)],
      ),
    ).toEqual([
      done(home),
      done(office),
      done(cabin),
      copy('@cabin', 15),
      copy('@office', 15),
      copy('@home', 15),
    ]));

  const once = [done(home), copy('@home', 15)];
  const twice = [done(home), done(copy('@home', 15)), copy('@home', 16)];
  test.each([
    [twice, twice],
    [once, twice],
    [twice, once],
  ])('ticked twice have one done line for each tick (%#)', ([first, ...add], theirs) =>
    expect(merged([home], { 0: first, add }, theirs)).toEqual(twice),
  );

  test.each([
    [once, []],
    [[once[1]], [once[0]]],
  ])('edited here and ticked elsewhere pass our words, names and priority on (%#)', (theirs, archived) =>
    expect(
      merged(
        [home],
        { 0: '(A) Water the ferns @home +Yard due:2030-01-20 rec:+1d' },
        theirs,
        archived,
      ).filter((raw) => !raw.startsWith('x ')),
    ).toEqual(['(A) 2030-01-14 Water the ferns @home +Yard due:2030-01-15 rec:+1d']),
  );

  test('are known by their next copy while done.txt is still on its way', () =>
    expect(merged([home], { 0: once[0], add: [once[1]] }, [once[1]])).toEqual([once[1], once[0]]));
});

describe('for any lists, duplicates included', () => {
  const list = fc.array(fc.constantFrom('a', 'a', 'b', 'c', '(A) a', 'x b', 'a b', 'd +e'), {
    maxLength: 30,
    size: 'medium',
  });
  const holds = (check) => fc.assert(fc.property(list, list, list, check), { seed: 9, numRuns: 500 });
  const edited = (base, raws) => applyEdits(base, editsToReach(base, raws));

  test('a side that alone changed wins whole', () =>
    holds((baseRaws, changed) => {
      const base = parseLines(baseRaws);
      expect(rawsOf(merge(base, base, changed).lines)).toEqual(changed);
      expect(rawsOf(merge(base, edited(base, changed).lines, baseRaws).lines)).toEqual(changed);
    }));

  test('every word that either side wrote is kept or reported, and no id is doubled', () =>
    holds((baseRaws, ourRaws, theirRaws) => {
      const base = parseLines(baseRaws);
      const { lines, disputes } = merge(base, edited(base, ourRaws).lines, theirRaws);
      const wordsIn = (raws) => raws.flatMap((raw) => raw.split(' '));
      const written = wordsIn([...ourRaws, ...theirRaws]).filter((word) => !wordsIn(baseRaws).includes(word));
      expect(wordsIn([...rawsOf(lines), ...disputes.map(({ theirs }) => theirs)])).toEqual(
        expect.arrayContaining(written),
      );
      expect(new Set(lines.map(({ id }) => id)).size).toBe(lines.length);
    }));

  test('edits can be undone, and replayed from their record', () =>
    holds((baseRaws, changed) => {
      const base = parseLines(baseRaws);
      const { lines, changes } = edited(base, changed);
      const entry = { changes, outcome: {} };
      expect(rawsOf(applyEdits(lines, undoEntry(entry)({ lines, history: [entry] }).edits).lines)).toEqual(
        baseRaws,
      );
      expect(rawsOf(replay(parseLines(baseRaws), changesBetween(base, lines), new Map()))).toEqual(changed);
    }));
});

test('an edit, here or outside, parses one line and keeps every other object', () => {
  const base = parseLines(['a', 'b', 'c']);
  for (const { lines } of [
    applyEdits(base, [{ id: base[1].id, raw: '(A) b' }]),
    merge(base, base, ['a', '(A) b', 'c']),
  ]) {
    expect(lines.map((line, index) => line === base[index])).toEqual([true, false, true]);
    expect(lines[1].id).toBe(base[1].id);
  }
});
