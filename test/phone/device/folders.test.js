import { phone } from '../../stand-ins/native';
import { toBytes } from '../../stand-ins/native/bridge';
import { MAX_FILE_BYTES } from '../../../src/saving/files/fileAccess';

const settle = () => new Promise((resolve) => setTimeout(resolve));

let folders;

beforeEach(() => {
  phone.reset();
  phone.relaunch();
  ({ folders } = require('../../../src/device/folders'));
});
afterEach(() => jest.useRealTimers());

describe('choosing', () => {
  test('a picked folder has its own name, whatever characters are in it', async () => {
    const chosen = phone.folder('Küche 100% #1');
    chosen.put('todo.txt', '');
    phone.willPickFolder(chosen);
    const folder = await folders.pick();
    expect(folder.label).toBe('Küche 100% #1');
    expect(await folder.list()).toEqual(['todo.txt']);
  });

  test('cancelling gives no folder', async () => {
    phone.willPickFolder(null);
    expect([await folders.pick(), await folders.pickFile()]).toEqual([null, null]);
  });

  test('a folder is recalled only once it is remembered', async () => {
    const folder = await folders.pick();
    expect(await folders.recall('notes')).toBeNull();
    await folder.remember('notes');
    phone.folder().put('todo.txt', 'Rake\n');
    expect(await (await folders.recall('notes')).read('todo.txt')).toEqual(toBytes('Rake\n'));
  });

  test.each(['{', 'null', '{"version":1}', '{"version":2,"address":"a","label":"b"}'])(
    'the record %s recalls nothing',
    async (record) => {
      await (await folders.pick()).remember('notes');
      const [key] = await phone.storage.getAllKeys();
      await phone.storage.setItem(key, record);
      expect(await folders.recall('notes')).toBeNull();
    },
  );

  test('a folder out of reach is still recalled, and says why', async () => {
    await (await folders.pick()).remember('notes');
    phone.folder().revoke();
    const folder = await folders.recall('notes');
    expect(folder.label).toBe('Notes');
    await expect(folder.list()).rejects.toMatchObject({ problem: 'revoked' });
  });

  test('a renamed folder is remembered under its new name and address', async () => {
    await (await folders.pick()).remember('notes');
    const notes = phone.folder();
    notes.rename('Lists');
    await folders.recall('notes');
    await settle();
    notes.addresses = notes.addresses.slice(-1);
    const folder = await folders.recall('notes');
    expect(folder.label).toBe('Lists');
    expect(await folder.list()).toEqual([]);
  });

  test('a slow provider does not delay the recall', async () => {
    await (await folders.pick()).remember('notes');
    jest.useFakeTimers();
    phone.folder().slowness = 60_000;
    expect((await folders.recall('notes')).label).toBe('Notes');
  });

  test('a new file goes to Documents on iOS, with no path stored, and to a picked folder on Android', async () => {
    await (await folders.forNewFile()).remember('notes');
    const folder = await folders.recall('notes');
    expect(folder).toMatchObject(phone.isIos ? { label: 'Plaindue', address: null } : { label: 'Notes' });
    await folder.write('todo.txt', toBytes('Rake\n'), null);
    expect(phone.newFileFolder().text('todo.txt')).toBe('Rake\n');
  });

  test('a single file is known for the same one in its folder, and not for its namesake elsewhere', async () => {
    for (const label of ['Notes', 'Work']) phone.folder(label).put('todo.txt', '');
    phone.willPickSingleFile(phone.folder(), 'todo.txt');
    await (await folders.pickFile()).remember('file');
    const file = await folders.recall('file');
    expect(file.onlyFile).toBe('todo.txt');
    expect(await file.holdsSameFile(await folders.pick(), 'todo.txt')).toBe(true);
    phone.willPickFolder(phone.folder('Work'));
    expect(await file.holdsSameFile(await folders.pick(), 'todo.txt')).toBe(false);
  });
});

describe('files', () => {
  test('the end of a file is read and written by itself', async () => {
    const folder = await folders.pick();
    phone.folder().put('done.txt', 'x Rake\nx Weed\n');
    expect([await folder.size('done.txt'), await folder.size('todo.txt')]).toEqual([14, null]);
    expect(await folder.read('done.txt', 7)).toEqual(toBytes('x Weed\n'));
    expect(await folder.write('done.txt', toBytes('x Sow\n'), toBytes('x Weed\n'), 7)).toBe(true);
    expect(phone.folder().text('done.txt')).toBe('x Rake\nx Sow\n');
  });

  test('bytes pass both ways untouched, and absent differs from empty', async () => {
    const folder = await folders.pick();
    const bytes = Uint8Array.of(0xef, 0xbb, 0xbf, 0, 0xff, 13, 10);
    expect(await folder.read('todo.txt')).toBeNull();
    expect(await folder.write('todo.txt', toBytes(''), null)).toBe(true);
    expect(await folder.read('todo.txt')).toEqual(toBytes(''));
    expect(await folder.write('todo.txt', bytes, toBytes(''))).toBe(true);
    expect(await folder.read('todo.txt')).toEqual(bytes);
  });

  test('a write that expects other contents changes nothing', async () => {
    const folder = await folders.pick();
    phone.folder().put('todo.txt', 'Theirs\n');
    expect(await folder.write('todo.txt', toBytes('Ours\n'), toBytes('Old\n'))).toBe(false);
    expect(await folder.write('todo.txt', toBytes('Ours\n'), null)).toBe(false);
    expect(phone.folder().text('todo.txt')).toBe('Theirs\n');
  });

  test.each([
    ['revoked', (notes) => notes.revoke()],
    ['missing', (notes) => notes.delete()],
    ['notDownloaded', (notes) => notes.evict('done.txt')],
    ['tooLarge', (notes) => notes.put('done.txt', new Uint8Array(MAX_FILE_BYTES + 1))],
  ])('a read reports %s with the name of the file', async (problem, cause) => {
    const folder = await folders.pick();
    cause(phone.folder());
    const error = await folder.read('done.txt').catch((thrown) => thrown);
    expect(error).toMatchObject({ problem, fileName: 'done.txt' });
  });

  test('any other error is a failure that keeps its cause', async () => {
    const folder = await folders.pick();
    phone.folder().failsWrites = true;
    const error = await folder.write('done.txt', toBytes('x'), null).catch((thrown) => thrown);
    expect(error).toMatchObject({ problem: 'failed', fileName: 'done.txt' });
    expect(error.cause.code).toBe('ERR_UNEXPECTED');
  });
});

test('watching polls only while the app is in front, and until it is stopped', async () => {
  const folder = await folders.pick();
  jest.useFakeTimers();
  phone.setAppState('active');
  const onChange = jest.fn();
  const stop = folder.watch(onChange);
  jest.advanceTimersByTime(25_000);
  expect(onChange).toHaveBeenCalledTimes(2);

  phone.setAppState('background');
  jest.advanceTimersByTime(60_000);
  phone.setAppState('active');
  stop();
  jest.advanceTimersByTime(60_000);
  expect(onChange).toHaveBeenCalledTimes(2);
});
