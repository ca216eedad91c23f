import { copyLikelihoodOf } from '../../src/saving/copies/conflictCopyNames';
import { linesOfEntry, wayBack } from '../../src/saving/merge/historyLines';
import { restoreLines } from '../../src/saving/merge/recovery';
import { undoEntry } from '../../src/todotxt/commands/undo';
import { Desk } from '../support/desk';

const OTHERS = 'Rake\nWeed\nSow\n';
const WATER = 'Water due:2030-01-14 rec:+1w';
const [DONE, COPY] = [`x 2030-01-14 ${WATER}`, '2030-01-14 Water due:2030-01-21 rec:+1w'];

describe('what was done here and taken away elsewhere', () => {
  test.each([
    ['Send invoice +Acme', 'Send invoice +Globex\n', '', 1],
    ['Read chapter 2', 'Read chapter 3\n', '', 1],
    ['Call the plumer', 'Call the plumber\n', '', 0],
    ['Call Sam', 'Call Sam about the keys\n', '', 0],
    ['Call Sam', '', 'x 2030-01-14 Call Sam online\n', 0],
  ])('%s, then %j with done.txt %j, makes %i offers', async (added, theirs, done, offers) => {
    const desk = await Desk.with(OTHERS);
    desk.add(added);
    await desk.settle();
    await desk.elsewhere(OTHERS + theirs, done);
    expect(desk.notices.lostChanges).toHaveLength(offers);
  });

  test('is redone after a restart: ticks, edits, deletions, archives and one next copy', async () => {
    const stale = `${OTHERS}${WATER}\n`;
    const desk = await Desk.with(stale);
    desk.tick(2);
    await desk.archive();
    desk.set(0, '(A) Rake the leaves');
    desk.tick(2);
    desk.set(1, null);
    await desk.settle();
    desk.folder.put('todo.txt', `${stale.replace('Rake', 'Rake @yard')}Theirs\n`);
    await desk.restart();
    await desk.restart();
    desk.bringBack();
    expect(desk.shown()).toEqual(['(A) Rake the leaves @yard', DONE, 'Theirs', COPY]);
  });

  test.each([
    ['a restore', (desk) => desk.run(restoreLines(['Rake', 'Weed', 'Sow']))],
    ['the next sync', (desk) => desk.elsewhere(OTHERS)],
    ['done.txt arriving late', (desk) => desk.elsewhere(undefined, 'x 2030-01-14 Weed\nx 2030-01-14 Sow\n')],
  ])('is no longer offered after %s', async (_, happening) => {
    const desk = await Desk.with(OTHERS);
    await desk.elsewhere('Rake\n');
    expect(desk.notices.lostChanges).toHaveLength(2);
    await happening(desk);
    expect(desk.notices.lostChanges).toEqual([]);
  });

  test('includes a line that ends up in neither file', async () => {
    const desk = await Desk.with('x a\nb\n');
    await desk.archive();
    await desk.elsewhere(undefined, 'x 2030-01-14 theirs\n');
    desk.bringBack();
    expect(desk.shown()).toEqual(['b', 'x a']);
  });
});

test.each([
  ['a stale file', (desk) => desk.elsewhere('x a\nb\nx c\n')],
  ['a restore', (desk) => desk.run(restoreLines(['x a', 'b', 'x c']))],
])('done.txt does not get a line twice when %s brings it back', async (_, happening) => {
  const desk = await Desk.with('x a\nb\n');
  await desk.archive();
  await happening(desk);
  await desk.archive();
  expect([desk.folder.text(), desk.folder.text('done.txt')]).toEqual(['b\n', 'x a\nx c\n']);
});

test('Use theirs takes back the next copy that our tick made', async () => {
  const desk = await Desk.with(`${WATER}\n`);
  desk.set(0, `(B) ${WATER}`);
  desk.tick(0);
  await desk.elsewhere(`(A) ${WATER}\n`);
  desk.answer('theirs');
  expect(desk.shown()).toEqual([`(A) ${WATER}`]);
});

test.each([
  ['ours', ['x 2030-01-14 Call Sam about it']],
  ['theirs', ['Call Sam about it']],
  ['both', ['Call Sam about it', 'x 2030-01-14 Call Sam']],
])('a guess that is answered with "%s"', async (answer, result) => {
  const desk = await Desk.with('Call Sam\n');
  desk.tick(0);
  await desk.elsewhere('Call Sam about it\n');
  await desk.restart();
  desk.answer(answer);
  expect(desk.shown()).toEqual(result);
});

describe('a conflict copy', () => {
  const COPY_NAME = 'todo.sync-conflict-20300114-1-AB.txt';

  test.each([
    [
      'sure',
      [
        COPY_NAME,
        'Todo (Jo’s conflicted copy 2030-01-14).txt',
        'todo_conflict-2030.txt',
        'todo.txt.conflict1',
      ],
    ],
    ['maybe', ['todo 2.txt', 'todo (1).txt', 'todo-LAPTOP.txt']],
    [null, ['todo.txt', 'todos.txt', 'done.sync-conflict-1.txt', 'todo.txt.bak', 'todo/../../conflict.txt']],
  ])('is %s by the names %j', (likelihood, names) =>
    expect(names.map((name) => copyLikelihoodOf(name, 'todo.txt'))).toEqual(names.map(() => likelihood)),
  );

  test('brings only its own changes, with those of done.txt’s copy, in one undo', async () => {
    const desk = await Desk.with({
      'todo.txt': `Tick\nArchive\nEdit\nDelete\nHoe\nMow\nDig\n${WATER}\n`,
      'done.txt': 'x Old\n',
    });
    desk.tick(1);
    await desk.archive();
    desk.tick(0);
    desk.set(1, 'Edited here');
    desk.set(2, null);
    desk.tick(-1);
    await desk.restart();
    const before = [desk.folder.text(), desk.folder.text('done.txt')];
    desk.folder.put(
      COPY_NAME,
      `Tick\nArchive\nEdit\nDelete\nx 2030-01-14 Hoe\n(A) Mow\n${DONE}\nNew\n${COPY}\n`,
    );
    desk.folder.put('done.sync-conflict-1.txt', 'x Old\nx 2030-01-14 Dig\n');
    await desk.settle();
    await desk.mergeCopies();
    expect(desk.folder.text()).toBe(
      `x 2030-01-14 Tick\nEdited here\nx 2030-01-14 Hoe\n(A) Mow\n${DONE}\n${COPY}\nNew\n`,
    );
    expect(desk.folder.text('done.txt')).toBe('x Old\nx 2030-01-14 Archive\nx 2030-01-14 Dig\n');
    desk.undo();
    await desk.restart();
    expect([desk.folder.text(), desk.folder.text('done.txt'), desk.pendingCopies()]).toEqual([...before, []]);
  });

  test('that is our own file gives our changes back, and keeps theirs', async () => {
    const desk = await Desk.with(OTHERS);
    desk.tick(0);
    desk.add('Ours');
    await desk.settle();
    desk.folder.put(COPY_NAME, desk.folder.text());
    await desk.elsewhere('Rake\n(A) Weed\nSow\nTheirs\n');
    await desk.mergeCopies();
    expect([desk.shown(), desk.notices.lostChanges]).toEqual([
      ['x 2030-01-14 Rake', '(A) Weed', 'Sow', 'Theirs', 'Ours'],
      [],
    ]);
  });

  test('that was there before the list was first read removes and revives nothing', async () => {
    const desk = await Desk.with({
      'todo.txt': 'x 2030-01-13 a\nc\nd\n',
      'done.txt': 'x 2030-01-12 b\n',
      [COPY_NAME]: 'a\nb\nx 2030-01-13 c\ne\n',
    });
    await desk.mergeCopies();
    expect(desk.shown()).toEqual(['x 2030-01-13 a', 'x 2030-01-13 c', 'd', 'e']);
  });

  test('without "conflict" in its name must share most of its lines, and be no list', async () => {
    const desk = await Desk.with({
      'todo.txt': OTHERS,
      'todo 2.txt': `${OTHERS}New\n`,
      'todo-work.txt': 'a\nb\nRake\n',
      'todo-old.txt': `${OTHERS}Old\n`,
    });
    const { list } = desk;
    await desk.open(desk.folder, 'todo-old.txt');
    expect(list.copies.all.map(({ name }) => name)).toEqual(['todo 2.txt']);
  });

  test('is remembered by its content', async () => {
    const desk = await Desk.with({ 'todo.txt': 'a\n', [COPY_NAME]: 'b\n' });
    desk.list.copies.markHandled(desk.pendingCopies());
    desk.folder.put('todo (conflict).txt', 'b\n');
    desk.folder.put(COPY_NAME, 'c\n');
    await desk.restart();
    expect(desk.pendingCopies().map(({ news }) => news)).toEqual([['c']]);
  });
});

describe('recent changes', () => {
  const entries = (desk) => desk.list.history.entries;
  const waysBack = (desk, entry) =>
    linesOfEntry(entry).map((line) => wayBack(entry, line, desk.dispatcher.contextOf(desk.list)));

  test('can each be undone after a restart, while the line is as they left it', async () => {
    const desk = await Desk.with(OTHERS);
    desk.set(0, null);
    desk.tick(0);
    await desk.archive();
    desk.set(0, '(A) Sow');
    desk.set(0, '(A) Sow peas');
    await desk.restart();
    for (const index of [3, 1, 0]) desk.run(undoEntry(entries(desk)[index], { exact: true }));
    await desk.settle();
    expect([desk.folder.text(), desk.folder.text('done.txt')]).toEqual(['Rake\nWeed\n(A) Sow peas\n', '']);
  });

  test('keep what was removed or replaced elsewhere, and a line that lost a conflict', async () => {
    const desk = await Desk.with('Rake\nWeed\nCall Sam on Monday\n');
    desk.set(0, '(B) Rake');
    await desk.elsewhere('(A) Rake\nCall Sam on Tuesday\n');
    await desk.restart();
    for (const { command } of waysBack(desk, entries(desk).at(-1))) desk.run(command);
    expect(desk.shown()).toEqual(['(B) Rake', 'Weed', 'Call Sam on Monday', '(A) Rake']);
  });

  test('keep a huge change as one entry that points to a version', async () => {
    const desk = await Desk.with(OTHERS);
    desk.add(...Array.from({ length: 2000 }, (_, number) => `Task ${number}`));
    await desk.restart();
    expect([entries(desk)[0].changes, await desk.list.store.read(entries(desk)[0].version)]).toEqual([
      [],
      OTHERS,
    ]);
  });

  test('are kept for 30 days, and up to 1,000', async () => {
    const desk = await Desk.with('a\n');
    for (let number = 1; number <= 1100; number++) desk.set(0, `a ${number}`);
    await desk.restart();
    expect([entries(desk).length, entries(desk)[0].changes[0].after]).toEqual([1000, 'a 101']);
    desk.timing.time += 31 * 86_400_000;
    await desk.restart();
    expect([entries(desk), [...desk.store.texts.keys()].filter((name) => name.includes('history'))]).toEqual([
      [],
      [],
    ]);
  });
});

test('an errand that was run again elsewhere is archived again', async () => {
  const desk = await Desk.with({ 'todo.txt': 'Rake\n', 'done.txt': 'x 2030-01-07 Buy milk\n' });
  await desk.elsewhere('Rake\nx 2030-01-14 Buy milk\n');
  await desk.archive();
  expect(desk.folder.text('done.txt')).toBe('x 2030-01-07 Buy milk\nx 2030-01-14 Buy milk\n');
});

test('a twin that was added elsewhere for the same day does not hide the one added here', async () => {
  const desk = await Desk.with(OTHERS);
  desk.add('Water @cabin due:2030-01-20');
  await desk.settle();
  await desk.elsewhere(`${OTHERS}Water @office due:2030-01-20\n`);
  desk.bringBack();
  expect(desk.shown().slice(-2)).toEqual(['Water @office due:2030-01-20', 'Water @cabin due:2030-01-20']);
});

describe('where both devices have worked on one task', () => {
  const DONE_COPY = 'done.sync-conflict-1.txt';

  test('an edit reaches the open copy of a repeat that was ticked twice more, and archived', async () => {
    const desk = await Desk.with(`${OTHERS}${WATER}\n`);
    desk.tick(3);
    desk.set(4, `${COPY} can:2`);
    await desk.settle();
    const last = COPY.replace('01-21', '02-04');
    const ticks = [DONE, `x 2030-01-14 ${COPY}`, `x 2030-01-14 ${COPY.replace('01-21', '01-28')}`];
    await desk.elsewhere(`${OTHERS}${last}\n`, `${ticks.join('\n')}\n`);
    desk.bringBack();
    expect(desk.shown().slice(3)).toEqual([`${last} can:2`]);
  });

  test('a draft on our next copy meets theirs in a card', async () => {
    const desk = await Desk.with(`${WATER}\n`);
    desk.tick(0);
    desk.type(1, `${COPY} can:2`);
    await desk.elsewhere(`${DONE}\n${COPY} @yard\n`);
    desk.submit();
    desk.answer('ours');
    expect(desk.shown()).toEqual([DONE, expect.stringMatching(/^(?=.* @yard)(?=.* can:2)/)]);
  });

  test('a tick that survives only in a copy of done.txt finishes the reopened task', async () => {
    const desk = await Desk.with({ 'todo.txt': OTHERS, 'done.txt': '' });
    desk.tick(0);
    await desk.settle();
    desk.folder.put(DONE_COPY, 'x 2030-01-14 Rake\n');
    await desk.elsewhere(OTHERS);
    await desk.mergeCopies();
    expect([desk.folder.text(), desk.folder.text('done.txt')]).toEqual([
      'Weed\nSow\n',
      'x 2030-01-14 Rake\n',
    ]);
  });

  test('a line that a merge brings back is asked about, as it would be after Bring back', async () => {
    const desk = await Desk.with({ 'todo.txt': `${OTHERS}Order paint\n`, 'done.txt': '' });
    desk.set(3, 'Order paint today');
    desk.tick(3);
    await desk.settle();
    desk.folder.put(DONE_COPY, 'x 2030-01-14 Order paint today\n');
    await desk.elsewhere(`${OTHERS}Order paint online\n`);
    await desk.mergeCopies();
    expect(desk.notices.disputes).toMatchObject([{ theirs: 'Order paint online' }]);
    desk.answer('ours');
    expect(desk.shown()).toEqual(['Rake', 'Weed', 'Sow']);
  });

  test('one of two identical done lines, lost by a sync and brought back, is archived again', async () => {
    const pill = 'x 2030-01-14 Take pill\n';
    const desk = await Desk.with(pill + pill + OTHERS);
    await desk.archive();
    await desk.elsewhere(undefined, pill);
    desk.bringBack();
    await desk.archive();
    expect(desk.folder.text('done.txt')).toBe(pill + pill);
  });
});

test('thousands of removed lines are no longer offered once they are back, edited or not', async () => {
  const text = Array.from({ length: 6000 }, (_, number) => `Task ${number}\n`).join('');
  const desk = await Desk.with(text);
  await desk.elsewhere('Rake\n');
  expect(desk.notices.lostChanges).toHaveLength(6000);
  await desk.elsewhere(text.replace('Task 7\n', '(A) Task 7\n').replace('Task 9\n', 'Rake\n'));
  expect(desk.notices.lostChanges).toEqual([{ raw: 'Task 9' }]);
});

test('thousands of removed lines are no longer offered when all come back edited', async () => {
  const text = Array.from({ length: 6000 }, (_, number) => `Task ${number}\n`).join('');
  const desk = await Desk.with(text);
  await desk.elsewhere('Rake\n');
  await desk.elsewhere(`Rake\n${text.replaceAll('Task', '(A) Task')}`);
  expect(desk.notices.lostChanges.length).toBe(0);
});

test('a huge rewrite pauses while it weighs the offers, and tasks added in its pauses are all saved', async () => {
  const linesLike = (word) => Array.from({ length: 6000 }, (_, number) => `${word} ${number}\n`).join('');
  const rewrite = async (earlier, addAtPauses = []) => {
    const desk = await Desk.with(earlier);
    await desk.elsewhere('Rake\n');
    let pauses = 0;
    // Each look at the clock finds the work's time used up.
    desk.timing.now = () => new Date((desk.timing.time += 100));
    desk.timing.onWait = () => addAtPauses.includes(++pauses) && desk.add(`Added in pause ${pauses}`);
    await desk.elsewhere(`Rake\n${linesLike('Chore')}`);
    return { desk, pauses };
  };
  const { pauses } = await rewrite(linesLike('Task'));
  expect(pauses).toBeGreaterThan((await rewrite('Rake\n')).pauses + 10);

  const { desk } = await rewrite(linesLike('Task'), [1, pauses - 5, pauses]);
  expect(desk.folder.text('todo.txt').split('\n').slice(-5)).toEqual([
    'Chore 5999',
    ...[1, pauses - 5, pauses].map((pause) => `Added in pause ${pause}`),
    '',
  ]);
  expect(desk.notices.lostChanges).toHaveLength(6000);
});
