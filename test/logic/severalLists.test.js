import { listVersions } from '../../src/saving/journal/versions';
import { archiveNameFor, fileNameFault, listCandidates } from '../../src/saving/files/listNames';
import { completeTasks } from '../../src/todotxt/commands/completion';
import { Desk, folderWith } from '../support/desk';

describe('a change of folder', () => {
  test('leaves unsaved edits, undo, drafts and versions with the old list, across a restart', async () => {
    const desk = await Desk.with('Buy milk\nRake\n');
    const other = folderWith('Buy milk\n');
    desk.folder.refusing.add('todo.txt');
    desk.add('New');
    desk.tick(1);
    const step = desk.set(0, null);
    desk.type(1, 'New and half');
    await desk.changeFolder(other);
    desk.undo(step);
    desk.undo();
    await desk.restart();
    expect([other.writes, desk.shown(), desk.list.draft.current]).toEqual([[], ['Buy milk'], null]);
    expect((await listVersions(desk.list.store)).map(({ taskCount }) => taskCount)).toEqual([1]);

    desk.folder.refusing.clear();
    await desk.settle();
    expect(desk.folder.text()).toBe('x 2030-01-14 Rake\nNew\n');
    await desk.changeFolder(desk.folder);
    expect(desk.list.draft.current.typed.text).toBe('New and half');
  });

  test('leaves a closed tab’s edits with the old list', async () => {
    const desk = await Desk.with('a\n');
    const tab = await desk.secondTab();
    const other = folderWith('a\n');
    await desk.changeFolder(other);
    tab.tick(0);
    tab.process.kill();
    await desk.settle();
    expect([desk.folder.text(), other.text()]).toEqual(['x 2030-01-14 a\n', 'a\n']);
  });

  test('leaves an archive that is under way with the old list', async () => {
    const desk = await Desk.with('x a\nb\n');
    const other = folderWith('x a\n');
    desk.folder.refusing.add('todo.txt');
    await desk.archive();
    await desk.changeFolder(other);
    desk.folder.refusing.clear();
    await desk.settle();
    expect([desk.folder.text(), desk.folder.text('done.txt'), other.writes]).toEqual(['b\n', 'x a\n', []]);
  });

  test('keeps none of the old list’s text after 30 days', async () => {
    const desk = await Desk.with('Secret\n');
    await desk.changeFolder(folderWith('a\n'));
    desk.timing.time += 31 * 86_400_000;
    await desk.restart();
    expect([...desk.store.texts.values()].join()).not.toContain('Secret');
  });
});

async function twoLists() {
  const desk = await Desk.with({ 'todo.txt': 'a\nMilk\n', 'shop.txt': 'Milk\n' });
  const todo = desk.list;
  const shop = await desk.open(desk.folder, 'shop.txt');
  desk.lists.select(todo);
  return {
    desk,
    shop,
    move: () => desk.dispatcher.transfer([desk.id(1)], shop.id),
    files: () => [desk.folder.text(), desk.folder.text('shop.txt')],
  };
}

test('the same file added twice is one list', async () => {
  const { desk, shop } = await twoLists();
  expect([await desk.open(desk.folder, 'SHOP.txt'), desk.lists.lists.length]).toEqual([shop, 2]);
});

test('one command reaches two lists, and one undo takes it back', async () => {
  const { desk, shop, files } = await twoLists();
  desk.dispatcher.dispatchOnTasks([desk.id(0), shop.lines[0].id], completeTasks);
  await desk.settle();
  expect(files()).toEqual(['x 2030-01-14 a\nMilk\n', 'x 2030-01-14 Milk\n']);
  desk.undo();
  await desk.settle();
  expect(files()).toEqual(['a\nMilk\n', 'Milk\n']);
});

describe('a move', () => {
  test('reaches the new file first, and its undo the old one', async () => {
    const { desk, move, files } = await twoLists();
    await move();
    expect(files()).toEqual(['a\n', 'Milk\nMilk\n']);
    desk.undo();
    await desk.settle();
    expect([files(), desk.folder.writes]).toEqual([
      ['a\nMilk\n', 'Milk\n'],
      ['shop.txt', 'todo.txt', 'todo.txt', 'shop.txt'],
    ]);
  });

  test('is not undone once its line has changed in the other list', async () => {
    const { desk, move } = await twoLists();
    await move();
    desk.folder.put('shop.txt', '(A) Milk\n(A) Milk\n');
    await desk.settle();
    desk.undo();
    expect([desk.refusal, desk.shown()]).toEqual(['changedSince', ['a']]);
  });

  test('to a list that is missing changes nothing', async () => {
    const { desk, move } = await twoLists();
    desk.folder.files.delete('shop.txt');
    await move();
    expect([desk.reports.at(-1).error.problem, desk.folder.writes]).toEqual(['missing', []]);
  });

  describe.each(['shop.txt', 'todo.txt'])('that is killed while writing %s', (name) => {
    test.each([
      ['absent', () => null],
      ['cut off', (bytes) => bytes.slice(0, 1)],
      ['whole', (bytes) => bytes],
    ])('and leaves it %s ends up there once', async (_, leave) => {
      const { desk, move, files } = await twoLists();
      await desk.dieWriting(move, name, leave);
      await desk.restart();
      expect(files()).toEqual(['a\n', 'Milk\nMilk\n']);
    });
  });
});

test('archives are named after their lists', () =>
  expect(['Todo.txt', 'work.todo.txt', 'shopping.txt'].map(archiveNameFor)).toEqual([
    'done.txt',
    'work.done.txt',
    'shopping.done.txt',
  ]));

test('archives, reports and conflict copies are not offered as lists', () =>
  expect(
    listCandidates([
      'b.txt',
      'DONE.txt',
      'a.done.txt',
      'report.txt',
      'a (conflict).txt',
      'todo.txt',
      'undone.txt',
      'a.md',
    ]),
  ).toEqual(['todo.txt', 'b.txt', 'undone.txt']));

test.each(['', '../a', 'a/b', 'a\\b', '.a', 'SHOP', 'done', 'a'.repeat(100)])(
  '%j is no name for a new list',
  (name) => expect(fileNameFault(name, 'todo', ['shop.txt'])).toEqual(expect.any(String)),
);
