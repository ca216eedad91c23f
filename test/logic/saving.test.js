import { createFile } from '../../src/saving/files/newFolder';

import { MemoryFolder } from '../stand-ins/memoryFolder';
import { Desk } from '../support/desk';

describe('bytes', () => {
  test.each([
    ['CRLF', 'a\r\nb\r\n', 'a\r\nb\r\nc\r\n'],
    ['CR', 'a\rb\r', 'a\rb\rc\r'],
    ['mixed line ends', 'a\r\nb\n', 'a\r\nb\r\nc\r\n'],
    ['mostly LF', 'a\r\nb\n\n', 'a\nb\nc\n'],
    ['a BOM', '\uFEFFa\nb\n', '\uFEFFa\nb\nc\n'],
    ['blank lines', '\na\n \t\n\nb\n\n', 'a\nb\nc\n'],
    ['no final line end', 'a\nb', 'a\nb\nc\n'],
  ])('a file with %s', async (_, before, after) => {
    const desk = await Desk.with(before);
    expect(desk.shown()).toEqual(['a', 'b']);
    expect(desk.folder.writes).toEqual([]);
    desk.add('c');
    await desk.writer.save();
    expect(desk.folder.text()).toBe(after);
  });

  test('no tasks is 0 bytes, and undo brings the very bytes back', async () => {
    const desk = await Desk.with('\uFEFFa  \r\n');
    const effects = desk.set(0, null);
    await desk.writer.save();
    expect(desk.folder.files.get('todo.txt')).toHaveLength(0);
    desk.undo(effects);
    await desk.writer.save();
    expect(desk.folder.text()).toBe('\uFEFFa  \r\n');
  });

  test('files in another letter case are used, and no second one is made', async () => {
    const desk = await Desk.with({ 'Todo.txt': 'x a\nb\n', 'DONE.TXT': 'x old' });
    await createFile(desk.folder, 'todo.txt');
    await desk.archive();
    expect([...desk.folder.files.keys()].map((name) => desk.folder.text(name))).toEqual([
      'b\n',
      'x old\nx a\n',
    ]);
  });

  test.each([
    ['notUtf8', Uint8Array.of(0x4b, 0xfc, 0x63)],
    ['notUtf8', Uint8Array.of(0x61, 0, 0x62, 0)],
    ['tooLarge', new Uint8Array(20_000_001)],
  ])('a file that is %s is never written', async (problem, bytes) => {
    const desk = await Desk.with('a\n');
    desk.folder.put('todo.txt', bytes);
    desk.add('b');
    await expect(desk.writer.save()).rejects.toMatchObject({ problem, fileName: 'todo.txt' });
    expect(desk.folder.writes).toEqual([]);
    expect(desk.shown()).toEqual(['a', 'b']);
  });
});

describe('an edit reaches the file once', () => {
  test('when more edits and a re-read arrive during a slow write', async () => {
    const desk = await Desk.with('a\n');
    desk.folder.beforeWrite = () => {
      desk.folder.beforeWrite = () => {};
      desk.add('c');
      desk.writer.refresh();
      desk.folder.put('todo.txt', 'a\ntheirs\n');
    };
    desk.add('b');
    await desk.writer.save();
    expect(desk.folder.text()).toBe('a\ntheirs\nb\nc\n');
  });

  test('when the app is killed before saving', async () => {
    const desk = await Desk.with('a\n');
    desk.add('a');
    await desk.restart();
    await desk.restart();
    expect(desk.folder.text()).toBe('a\na\n');
  });

  test.each([
    ['absent', () => null, 'Küche\nb\n'],
    ['cut off inside a letter', (bytes) => bytes.slice(0, 2), 'Küche\nb\n'],
    ['whole', (bytes) => bytes, 'Küche\nb\n'],
    ['whole, and then changed outside', () => 'Küche\n(A) b\nc\n', 'Küche\n(A) b\nc\n'],
    ['untouched, and then changed outside', () => 'Küche\nc\n', 'Küche\nc\nb\n'],
  ])('when a kill in mid-write leaves the file %s', async (_, leave, result) => {
    const desk = await Desk.with('Küche\n');
    desk.add('b');
    await desk.dieWriting(() => desk.list.save(), 'todo.txt', leave);
    await desk.restart();
    expect(desk.folder.text()).toBe(result);
  });

  test('when the folder was out of reach and is located again', async () => {
    const desk = await Desk.with('a\n');
    desk.folder.problem = 'revoked';
    desk.add('b');
    await desk.restart();
    expect(desk.list.state.getState().status).toMatchObject({
      kind: 'unreadable',
      error: { problem: 'revoked' },
    });
    const found = new MemoryFolder({ 'todo.txt': '(A) a\n' });
    await desk.lists.relocate(desk.list, { todo: { folder: found, name: 'todo.txt' } });
    await desk.writer.save();
    expect(found.text()).toBe('(A) a\nb\n');
  });

  test('when it is another tab’s, and only after that tab is gone', async () => {
    const first = await Desk.with('a\n');
    first.add('b');
    const second = await first.secondTab();
    expect(first.folder.text()).toBe('a\n');
    first.process.kill();
    await second.writer.save();
    await second.restart();
    expect(first.folder.text()).toBe('a\nb\n');
  });

  test('when the journal’s copy of the file is lost', async () => {
    const desk = await Desk.with('a\nb\nc\n');
    desk.set(1, 'b2');
    desk.add('d');
    for (const name of desk.store.texts.keys())
      if (name.includes('.checkpoint')) desk.store.texts.delete(name);
    await desk.restart();
    expect(desk.folder.text()).toBe('a\nb2\nc\nd\n');
  });

  test.each([100, 1000, 8000])('when the provider commits it %i ms after accepting it', async (delay) => {
    const desk = await Desk.with('x a\n');
    const commits = [];
    desk.folder.commitLater = (commit) => commits.push({ at: desk.timing.time + delay, commit });
    desk.timing.onWait = () => commits[0]?.at <= desk.timing.time && commits.shift().commit();
    desk.add('b');
    await desk.archive();
    for (const { commit } of commits) commit();
    expect([desk.folder.text(), desk.folder.text('done.txt')]).toEqual(['b\n', 'x a\n']);
  });
});

describe('outside changes', () => {
  async function afterOutside(desk, text) {
    desk.folder.put('todo.txt', text);
    await desk.restart();
    return desk.notices.lostChanges.map(({ raw }) => raw);
  }

  test.each([
    ['gone', (folder) => folder.files.delete('todo.txt')],
    ['empty', (folder) => folder.put('todo.txt', '')],
  ])('a file that is %s for a moment is waited for', async (_, disturb) => {
    const desk = await Desk.with('a\n');
    disturb(desk.folder);
    const backAt = desk.timing.time + 1500;
    desk.timing.onWait = () => desk.timing.time > backAt && desk.folder.put('todo.txt', 'a\nb\n');
    await desk.writer.refresh();
    expect(desk.shown()).toEqual(['a', 'b']);
  });

  test('a read that never ends times out', async () => {
    const desk = await Desk.with('a\n');
    desk.folder.read = () => new Promise(() => desk.timing.runOut());
    await expect(desk.writer.refresh()).rejects.toMatchObject({ problem: 'timedOut' });
  });

  test('most tasks removed are offered back, but not a few, nor archived ones', async () => {
    expect(await afterOutside(await Desk.with('a\nb\nc\n'), 'c\n')).toEqual(['a', 'b']);
    expect(await afterOutside(await Desk.with('a\nb\nc\n'), 'b\nc\n')).toEqual([]);
    expect(
      await afterOutside(
        await Desk.with({ 'todo.txt': '(A) a\nb\nc\n', 'done.txt': 'x 2030-01-14 a\nx b\n' }),
        'c\n',
      ),
    ).toEqual([]);
  });

  test.each([
    [23, ['(A) new']],
    [25, []],
  ])('a task added here %i hours ago and removed outside', async (hours, offered) => {
    const desk = await Desk.with('a\nb\n');
    desk.add('new');
    desk.set(2, '(A) new');
    await desk.writer.save();
    desk.timing.time += hours * 3_600_000;
    expect(await afterOutside(desk, 'a\nb\n')).toEqual(offered);
  });
});
