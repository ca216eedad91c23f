import { logError, onLoggedError } from '../../src/lib/errorLog';
import { FileError } from '../../src/saving/files/fileAccess';
import { bytesOfDamagedVersion, listVersions } from '../../src/saving/journal/versions';
import killedWhileArchiving from '../format1/killedWhileArchiving.json';
import { Desk, folderWith } from '../support/desk';

const recordName = ({ store }) => [...store.texts.keys()].find((name) => /journal-\w+$/.test(name));
const changeRecord = (desk, change) =>
  desk.store.texts.set(recordName(desk), change(desk.store.texts.get(recordName(desk))));
const turn = () => new Promise(setImmediate);
const refuse = () => {
  throw new Error('full');
};

test('a write does not begin before the journal knows of it', async () => {
  const desk = await Desk.with('a\n');
  const { write } = desk.process;
  desk.process.write = (...args) => turn().then(() => write(...args));
  let knew;
  desk.folder.beforeWrite = () => (knew = desk.store.texts.get(recordName(desk)).includes('"writing"'));
  desk.add('b');
  await desk.settle();
  expect(knew).toBe(true);
});

test('two tabs never write at the same time', async () => {
  const first = await Desk.with('a\n');
  const second = await first.secondTab();
  const events = [];
  first.folder.beforeWrite = async () => {
    events.push('begin');
    await turn();
    events.push('end');
  };
  first.add('b');
  second.add('c');
  await Promise.all([first.list.save(), second.list.save()]);
  expect([events, first.folder.text()]).toEqual([['begin', 'end', 'begin', 'end'], 'a\nb\nc\n']);
});

test('half of someone else’s write is not taken for the file', async () => {
  const desk = await Desk.with('a\nb\n');
  const read = desk.folder.read.bind(desk.folder);
  desk.folder.put('todo.txt', 'new\na');
  desk.folder.read = (...args) => read(...args).finally(() => desk.folder.put('todo.txt', 'new\na\nb\n'));
  await desk.writer.refresh();
  expect(desk.shown()).toEqual(['new', 'a', 'b']);
});

test('a journal from a later release is neither used nor changed', async () => {
  const desk = await Desk.with('a\n');
  desk.add('b');
  changeRecord(desk, (text) => text.replace('"version":2', '"version":3'));
  const [name, text] = [recordName(desk), desk.store.texts.get(recordName(desk))];
  await desk.restart();
  expect([desk.folder.text(), desk.store.texts.get(name)]).toEqual(['a\n', text]);
});

test.each([
  ['its last line', (text) => text.slice(0, -4), 'x 2030-01-14 a\nb\n'],
  ['its header', (text) => `???${text.slice(3)}`, 'x 2030-01-14 a\nb\nc\n'],
])('damage to %s costs a journal no other edit, and is reported', async (_, damage, result) => {
  const desk = await Desk.with('a\n');
  desk.tick(0);
  desk.add('b', 'c');
  changeRecord(desk, damage);
  await desk.restart();
  expect([desk.folder.text(), desk.notices.unreadableEdits]).toEqual([result, 1]);
});

describe('when private storage is full', () => {
  test('old versions make room', async () => {
    const desk = await Desk.with('a\nb\nc\n');
    for (const text of ['a\nb\n', 'a\n']) await desk.elsewhere(text);
    const count = () => [...desk.store.texts.keys()].filter((name) => name.includes('version')).length;
    desk.beforeStoring = () => count() > 2 && refuse();
    desk.add('d');
    await turn();
    await desk.restart();
    expect([desk.folder.text(), count() > 0]).toEqual(['a\nd\n', true]);
  });

  test('an atomic write goes ahead, once, and the edits are not called safe', async () => {
    const desk = await Desk.with('a\n');
    desk.add('b');
    desk.beforeStoring = refuse;
    desk.add('c');
    await desk.settle();
    expect([desk.folder.text(), desk.list.state.getState().isJournaled]).toEqual(['a\nb\nc\n', false]);
    await desk.restart();
    expect(desk.folder.text()).toBe('a\nb\nc\n');
  });

  test('any other write waits, and todo.txt is not blamed', async () => {
    const desk = await Desk.with('a\n');
    desk.folder.atomic = false;
    desk.beforeStoring = refuse;
    desk.add('b');
    await desk.settle();
    expect([desk.folder.writes, desk.list.state.getState().status.error.problem]).toEqual([[], 'noJournal']);
  });
});

test('offline, the last text read can be edited across a restart, and merges when the file is back', async () => {
  const desk = await Desk.with('a\n');
  desk.folder.problem = 'notDownloaded';
  await desk.restart();
  desk.tick(0);
  await desk.restart();
  expect([desk.list.state.getState().status.kind, desk.shown()]).toEqual(['offline', ['x 2030-01-14 a']]);
  desk.folder.problem = null;
  await desk.elsewhere('a\nb\n');
  expect([desk.list.state.getState().status.kind, desk.folder.text()]).toEqual([
    'ready',
    'x 2030-01-14 a\nb\n',
  ]);
});

test('one failed read is not believed, and two are', async () => {
  const desk = await Desk.with('a\n');
  desk.folder.problem = 'failed';
  const kinds = [];
  while (kinds.length < 2)
    kinds.push(await desk.list.refresh().then(() => desk.list.state.getState().status.kind));
  expect(kinds).toEqual(['ready', 'unreadable']);
});

test('a damaged file is kept byte for byte before it is replaced', async () => {
  const desk = await Desk.with('a\n');
  const damaged = Uint8Array.of(0, 0, 0xff, 0);
  await desk.elsewhere(damaged);
  await desk.writer.replaceDamagedFile();
  await desk.restart();
  const { name } = (await listVersions(desk.list.store)).find(({ reason }) => reason === 'damaged');
  expect([desk.folder.text(), bytesOfDamagedVersion(await desk.list.store.read(name))]).toEqual([
    'a\n',
    damaged,
  ]);
});

describe('with a 16 MB done.txt and 10,000 tasks', () => {
  const done = 'x 2029-01-01 Küche putzen, gründlich\n'.repeat(410_000);
  const todo = Array.from({ length: 10_000 }, (_, number) => `Task number ${number}\n`).join('');

  test('a tick, its archive and its undo touch only the end of done.txt, and store neither file', async () => {
    const desk = await Desk.with({ 'todo.txt': todo, 'done.txt': done });
    let stored = 0;
    desk.beforeStoring = (_, text) => (stored += text.length);
    const step = desk.tick(0);
    await desk.dispatcher.archiveQuietly(desk.list);
    expect(desk.folder.text('done.txt') === `${done}x 2030-01-14 Task number 0\n`).toBe(true);
    desk.undo(step);
    await desk.settle();
    expect(desk.folder.text('done.txt') === done).toBe(true);
    expect(desk.folder.traffic['done.txt']).toBeLessThan(400_000);
    expect(stored).toBeLessThan(todo.length / 2);
  });

  test('a provider that can only replace files whole still gets its line', async () => {
    const desk = await Desk.with({ 'todo.txt': 'x a\n', 'done.txt': done.slice(0, 74_000) });
    desk.folder.beforeWrite = (name, _, from) =>
      from && Promise.reject(new FileError('wholeFilesOnly', name));
    await desk.archive();
    expect(desk.folder.text('done.txt') === `${done.slice(0, 74_000)}x a\n`).toBe(true);
  });

  test('an append that is cut off is finished at the next start', async () => {
    const desk = await Desk.with({ 'todo.txt': 'x ää\n', 'done.txt': done.slice(0, 74_000) });
    await desk.dieWriting(desk.archive, 'done.txt', (bytes) => bytes.slice(0, -2));
    await desk.restart();
    expect([desk.folder.text(), desk.folder.text('done.txt').slice(73_999)]).toEqual(['', '\nx ää\n']);
  });
});

test.each(Object.entries(killedWhileArchiving))(
  'an archive that 1.0 left with %s cut off is finished',
  async (_, { files, privateFiles }) => {
    const desk = new Desk();
    await (desk.folder = folderWith(files)).remember('folder');
    desk.store.texts = new Map(Object.entries(privateFiles));
    await desk.restart();
    expect([desk.folder.text(), desk.folder.text('done.txt')]).toEqual(['Rake\n', 'x Plan\nx Dig\nx Hoe\n']);
    expect([...desk.store.texts.keys()].filter((name) => !name.startsWith('list-'))).toEqual([]);
  },
);

test('the error log holds no message, which could quote a task or name a file', () => {
  const entries = [];
  onLoggedError((entry) => entries.push(entry));
  logError('saving', new FileError('failed', 'secret.txt', new RangeError('secret 10:30:15')));
  logError('saving', 'secret');
  expect(entries.map(({ kind }) => kind)).toEqual(['Error failed < RangeError', 'string']);
  expect(JSON.stringify(entries)).not.toContain('secret');
});
