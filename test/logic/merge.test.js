import * as fc from 'fast-check';
import { changesBetween, replay } from '../../src/saving/merge/changes';
import { addition, applyEdits, reversal } from '../../src/todotxt/commands/edits';
import { merge } from '../../src/saving/merge/merge';
import { editsToReach } from '../../src/saving/merge/restoring';
import { parseLines, rawsOf } from '../../src/todotxt/line/taskLine';

/** `ours` maps a line's index to its new text or null, and `add` to new lines. */
function merged(baseRaws, { add = [], ...ours }, theirs, archived = []) {
  const base = parseLines(baseRaws);
  const edits = [
    ...Object.entries(ours).map(([index, raw]) => ({ id: base[index].id, raw })),
    ...add.map(addition),
  ];
  const { lines, conflicts } = merge(base, applyEdits(base, edits).lines, theirs, parseLines(archived));
  return [...rawsOf(lines), ...conflicts.map((conflict) => `! ${conflict.theirs}`)];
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
  ['both changed a line', ['Rake'], { 0: 'Rake @yard' }, ['(A) Rake'], ['Rake @yard', '! (A) Rake']],
  [
    'both changed its tags',
    ['a', 'Rake +x'],
    { 1: 'x Rake +x' },
    ['Rake +y', 'a'],
    ['x Rake +x', 'a', '! Rake +y'],
  ],
  [
    'both changed its words',
    ['Call Sam'],
    { 0: 'Call Sam now' },
    ['Call Sam later'],
    ['Call Sam now', '! Call Sam later'],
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
    ['(A) Pay due:1', 'z', 'Pay due:3'],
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
    ['on different days', [theirDone, theirCopy], [], [ourDone, ourCopy]],
    ['with a tool that makes no copy', [theirDone], [], [ourDone, ourCopy]],
    ['and they archived it', [theirCopy], [theirDone], [theirCopy]],
    ['and they archived it without a copy', [], [theirDone], [ourCopy]],
    ['and they edited their copy', [theirDone, `${theirCopy} +Yard`], [], [theirDone, `${theirCopy} +Yard`]],
  ])('%s', (_, theirs, archived, result) =>
    expect(merged(base, { 0: ourDone, add: [ourCopy] }, theirs, archived)).toEqual(result),
  );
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

  test('every line that either side wrote is kept or reported, and no id is doubled', () =>
    holds((baseRaws, ourRaws, theirRaws) => {
      const base = parseLines(baseRaws);
      const { lines, conflicts } = merge(base, edited(base, ourRaws).lines, theirRaws);
      const isNew = (raw) => !baseRaws.includes(raw);
      expect(rawsOf(lines)).toEqual(expect.arrayContaining(ourRaws.filter(isNew)));
      expect([...rawsOf(lines), ...conflicts.map(({ theirs }) => theirs)]).toEqual(
        expect.arrayContaining(theirRaws.filter(isNew)),
      );
      expect(new Set(lines.map(({ id }) => id)).size).toBe(lines.length);
    }));

  test('edits can be undone, and replayed from their record', () =>
    holds((baseRaws, changed) => {
      const base = parseLines(baseRaws);
      const { lines, effects } = edited(base, changed);
      expect(rawsOf(applyEdits(lines, reversal(effects, lines, new Map()).edits).lines)).toEqual(baseRaws);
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
