import * as fc from 'fast-check';
import { completeTasks } from '../../src/todotxt/commands/completion';
import {
  addAgain,
  deleteTasks,
  editTasks,
  renameEverywhere,
  skipOccurrences,
} from '../../src/todotxt/commands/editing';
import { postpone } from '../../src/todotxt/dates/scheduleEdits';
import { addName, complete, removeName, setPriority, setTag } from '../../src/todotxt/line/lineEdits';
import { mergeLine } from '../../src/todotxt/line/lineMerge';
import { Desk } from '../support/desk';

const WATER = 'Water due:2030-01-14 rec:+1w';
const [DONE, COPY] = [`x 2030-01-14 ${WATER}`, '2030-01-14 Water due:2030-01-21 rec:+1w'];

describe('the line merge', () => {
  test.each([
    [
      'Call vet due:2030-01-14',
      '(A) Call vet due:2030-01-14',
      'Call vet due:2030-01-20',
      '(A) Call vet due:2030-01-20',
      false,
    ],
    ['(B) Call', '(A) Ring', 'x 2030-01-13 Call pri:B', 'x 2030-01-13 Ring pri:A', false],
    ['Ask @sam now', '(A) Ask @sam now', 'Ask @jo now', '(A) Ask @jo now', false],
    ['Do p:1 p:2 k:1', 'Do p:1 p:2 k:2', 'Do p:3 k:1', 'Do p:3 k:2', false],
    [
      'Do due:2030-01-14',
      'Do due:2030-01-15',
      'Do due:2030-01-14 t:2030-01-10 @x',
      'Do due:2030-01-15 @x',
      true,
    ],
    ['Do', 'x 2030-01-14 Do', 'x 2030-01-13 Do', 'x 2030-01-14 Do', false],
  ])('of %s to %s and to %s', (base, ours, theirs, raw, conflict) =>
    expect(mergeLine(base, ours, theirs)).toEqual({ raw, conflict }),
  );

  test('of changes to different fields gives what making them one after another does', () => {
    const edits = [
      (raw) => setPriority(raw, 'A'),
      (raw) => raw.replace('Call', 'Ring up'),
      (raw) => addName(raw, '+New'),
      (raw) => removeName(raw, '@phone'),
      (raw) => setTag(raw, 'due', '2030-02-02'),
      (raw) => setTag(raw, 'k', null),
      (raw) => complete(raw, '2030-01-14'),
    ];
    const base = '(C) 2030-01-02 Call @phone the vet k:v due:2030-01-20';
    const sorted = (raw) => raw.split(' ').sort();
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom('ours', 'theirs', 'none'), { minLength: 7, maxLength: 7 }),
        (sides) => {
          const after = (...chosen) =>
            edits.reduce((raw, edit, index) => (chosen.includes(sides[index]) ? edit(raw) : raw), base);
          const { raw, conflict } = mergeLine(base, after('ours'), after('theirs'));
          expect([sorted(raw), conflict]).toEqual([sorted(after('ours', 'theirs')), false]);
        },
      ),
      { seed: 3, numRuns: 300 },
    );
  });
});

describe('a draft', () => {
  test('that was emptied deletes by Return only', async () => {
    const desk = await Desk.with('One\nTwo\n');
    desk.type(0, '');
    desk.tick(1);
    desk.type(0, ' ');
    await desk.restart();
    expect([desk.list.draft.current, desk.shown()[0]]).toEqual([null, 'One']);
    desk.type(0, '');
    desk.submit();
    expect(desk.shown()).toEqual(['x 2030-01-14 Two']);
  });

  test.each(['Call plumber 0161 496 0000', '(A) Call plumber'])(
    'that was emptied spares a line that became "%s" elsewhere',
    async (theirs) => {
      const desk = await Desk.with('Call plumber\n');
      desk.type(0, '');
      await desk.elsewhere(`${theirs}\n`);
      desk.submit();
      expect([desk.shown(), desk.refusal]).toEqual([[theirs], 'changedElsewhere']);
    },
  );

  test.each([
    ['(A) Call\nz\n', ['(A) Call mum', 'z']],
    ['z\n', ['z', 'Call mum']],
  ])(
    'is resumed after a restart and merged with %j, whether that came before the restart or after',
    async (theirs, result) => {
      for (const isSeenFirst of [true, false]) {
        const desk = await Desk.with('Call\nz\n');
        desk.type(0, 'Call mum', 'today');
        desk.folder.put('todo.txt', theirs);
        if (isSeenFirst) await desk.settle();
        await desk.restart();
        expect(desk.list.draft.current.place).toBe('today');
        desk.submit();
        expect(desk.shown()).toEqual(result);
      }
    },
  );

  test('is resumed on the same twin', async () => {
    const desk = await Desk.with('Twin\nOther\nTwin\n');
    desk.type(2, 'Twin two');
    await desk.restart();
    desk.submit();
    expect(desk.shown()).toEqual(['Twin', 'Other', 'Twin two']);
  });

  test('is saved before any other action, and neither is called a change from elsewhere', async () => {
    const desk = await Desk.with('Pay due:2030-01-01\n');
    desk.type(0, '(A) Pay due:2030-01-01');
    desk.run(editTasks([desk.id(0)], (raw) => postpone(raw, '2030-01-14')));
    expect([desk.shown(), desk.notices.disputes]).toEqual([['(A) Pay due:2030-01-14'], []]);
  });

  test.each([
    [`${DONE}\n${COPY}\n`, ''],
    [`${COPY}\n`, `${DONE}\n`],
  ])('of a repeat that was ticked elsewhere lands on its next copy (%#)', async (todo, done) => {
    const desk = await Desk.with(`${WATER}\n`);
    const id = desk.id(0);
    desk.type(0, `(A) ${WATER} +Yard`, 'detail');
    await desk.elsewhere(todo, done);
    desk.run(completeTasks([id]));
    expect(desk.refusal).toBe('completedElsewhere');
    expect(desk.shown().filter((raw) => !raw.startsWith('x '))).toEqual([`(A) ${COPY} +Yard`]);
  });

  test('with an x typed before it is a tick, and without it an untick', async () => {
    const desk = await Desk.with(`(A) ${WATER}\n`);
    desk.type(0, `x (A) ${WATER}`);
    desk.submit();
    expect(desk.shown()).toEqual([`${DONE} pri:A`, `(A) ${COPY}`]);
    desk.type(0, `${DONE} pri:A`.slice(2));
    desk.submit();
    expect(desk.shown()).toEqual([`(A) ${WATER}`]);
  });

  test('stays when it would take the file past 20 MB', async () => {
    const desk = await Desk.with(`a\n${'b'.repeat(19_999_990)}\n`);
    desk.type(0, 'a much longer line');
    expect([desk.submit(), desk.refusal, desk.list.draft.current.typed.text, desk.shown()[0]]).toEqual([
      false,
      'tooLarge',
      'a much longer line',
      'a',
    ]);
  });
});

test('Delete in Task detail never takes a similar line, or one that changed elsewhere', async () => {
  const desk = await Desk.with('Pay the rent January\nPay the rent February\nPay the rent March\n');
  const [january, march, seenAt] = [desk.id(0), desk.id(2), desk.timing.time];
  await desk.elsewhere(
    'Pay the rent February online\n(A) Pay the rent March\n',
    'x 2030-01-14 Pay the rent January\n',
  );
  desk.run(deleteTasks([january], seenAt));
  desk.run(deleteTasks([march], seenAt));
  expect(desk.reports.map(({ refusal }) => refusal)).toEqual(['completedElsewhere', 'changedElsewhere']);
  expect(desk.shown()).toHaveLength(2);
});

describe('undo', () => {
  test('is a stack, with redo', async () => {
    const desk = await Desk.with(`${WATER}\nb\n`);
    desk.tick(0);
    desk.set(1, null);
    await desk.archive();
    for (const act of ['undo', 'undo', 'undo']) desk.dispatcher[act]();
    await desk.settle();
    expect([desk.folder.text(), desk.folder.text('done.txt')]).toEqual([`${WATER}\nb\n`, '']);
    for (const act of ['redo', 'redo', 'redo']) desk.dispatcher[act]();
    await desk.settle();
    expect([desk.folder.text(), desk.folder.text('done.txt')]).toEqual([`${COPY}\n`, `${DONE}\n`]);
  });

  test('reverses the change that it names, even if a draft was saved since', async () => {
    const desk = await Desk.with('Call\n');
    const step = desk.set(0, '(A) Call');
    desk.type(0, '(A) Call mum');
    desk.undo(step);
    expect(desk.shown()).toEqual(['Call mum']);
  });

  test('is all or nothing', async () => {
    const desk = await Desk.with('a\nb\n');
    const step = desk.run(editTasks([desk.id(0), desk.id(1)], (raw) => `(A) ${raw}`));
    await desk.settle();
    await desk.elsewhere('(A) a\n(A) b +theirs\n');
    desk.undo(step);
    expect([desk.shown(), desk.refusal]).toEqual([['(A) a', '(A) b +theirs'], 'changedElsewhere']);
  });

  test.each([
    ['x 2030-01-14 a\n', 'archivedElsewhere'],
    ['', 'removedElsewhere'],
  ])('of a tick whose line has gone elsewhere is refused (%#)', async (done, reason) => {
    const desk = await Desk.with('a\nb\n');
    const step = desk.tick(0);
    await desk.settle();
    await desk.elsewhere('b\n', done);
    desk.undo(step);
    expect([desk.shown(), desk.refusal]).toEqual([['b'], reason]);
  });

  test('of a tick whose next copy is being edited is refused', async () => {
    const desk = await Desk.with(`${WATER}\n`);
    const step = desk.tick(0);
    desk.type(1, `${COPY} well`, 'detail');
    desk.undo(step);
    expect([desk.shown(), desk.refusal]).toEqual([[DONE, `${COPY} well`], 'copyEdited']);
  });
});

test.each([
  ['untouched', () => {}, [COPY]],
  [
    'reworded',
    (desk) => desk.set(1, 'Soak the ferns rec:+2w due:2030-02-01'),
    ['Soak the ferns rec:+2w due:2030-02-01'],
  ],
  ['ticked', (desk) => desk.tick(1), [`x 2030-01-14 ${COPY}`, COPY.replace('21', '28')]],
  ['deleted', (desk) => desk.set(1, null), [COPY]],
])('tick, untick, tick leaves one copy when that was %s, across restarts', async (_, meanwhile, copies) => {
  const desk = await Desk.with(`${WATER}\n`);
  for (const act of [() => desk.tick(0), () => meanwhile(desk), () => desk.untick(0), () => desk.tick(0)]) {
    act();
    await desk.restart();
  }
  expect(desk.shown()).toEqual([DONE, ...copies]);
});

test('a repeat that is still overdue after its tick can skip what was missed', async () => {
  const desk = await Desk.with('Bins due:2029-11-01 rec:+1w\n');
  desk.tick(0);
  desk.run(skipOccurrences(desk.reports.at(-1).outcome.followUp.ids, 'missed'));
  expect(desk.shown()).toEqual([
    'x 2030-01-14 Bins due:2029-11-01 rec:+1w',
    '2030-01-14 Bins due:2030-01-17 rec:+1w',
  ]);
});

test('a tick says which dates a postponement skipped, and when it was the last', async () => {
  const desk = await Desk.with(
    'Rent due:2030-02-15 rec:+1m was:2030-01-01\nPill due:2030-01-14 rec:+1w until:2030-01-20\n',
  );
  desk.tick(0);
  desk.tick(1);
  expect(desk.reports.map(({ outcome }) => outcome)).toMatchObject([
    { skippedDays: ['2030-02-01'], day: '2030-03-01' },
    { wasLast: true },
  ]);
});

test('a name is renamed where it stands, in any case, and never doubled', async () => {
  const desk = await Desk.with('Ask about +home keys\nb +Home +House\nc +Homework\n');
  desk.run(renameEverywhere('+Home', '+House'));
  expect(desk.shown()).toEqual(['Ask about +House keys', 'b +House', 'c +Homework']);
});

test('an archived task is added again without its past dates', async () => {
  const desk = await Desk.with('');
  desk.run(addAgain('x 2029-05-02 2029-05-01 Descale +Home due:2029-05-02 rem:09:00 pri:B', true));
  expect(desk.shown()).toEqual(['(B) 2030-01-14 Descale +Home']);
});
