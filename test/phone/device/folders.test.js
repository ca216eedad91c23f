import { phone } from '../../stand-ins/native';
import { toBytes } from '../../stand-ins/native/bridge';
import { device } from '../../../modules/plaindue-device';
import { folders } from '../../../src/device/folders';
import { FileError, MAX_FILE_BYTES } from '../../../src/saving/files/fileAccess';

const settle = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => phone.reset());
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
    expect(await folders.pick()).toBeNull();
  });

  test('a folder is recalled only once it is remembered', async () => {
    const folder = await folders.pick();
    expect(await folders.recall()).toBeNull();
    await folder.remember();
    phone.folder().put('todo.txt', 'Rake\n');
    expect(await (await folders.recall()).read('todo.txt')).toEqual(toBytes('Rake\n'));
  });

  test.each(['{', 'null', '{"version":1}', '{"version":2,"address":"a","label":"b"}'])(
    'the record %s recalls nothing',
    async (record) => {
      await (await folders.pick()).remember();
      const [key] = await phone.storage.getAllKeys();
      await phone.storage.setItem(key, record);
      expect(await folders.recall()).toBeNull();
    },
  );

  test('a folder out of reach is still recalled, and says why', async () => {
    await (await folders.pick()).remember();
    phone.folder().revoke();
    const folder = await folders.recall();
    expect(folder.label).toBe('Notes');
    await expect(folder.list()).rejects.toMatchObject({ problem: 'revoked' });
  });

  test('a renamed folder is remembered under its new name and address', async () => {
    await (await folders.pick()).remember();
    const notes = phone.folder();
    notes.rename('Lists');
    await folders.recall();
    await settle();
    notes.addresses = notes.addresses.slice(-1);
    const folder = await folders.recall();
    expect(folder.label).toBe('Lists');
    expect(await folder.list()).toEqual([]);
  });

  test('a slow renewal neither delays the recall nor undoes a later choice', async () => {
    await (await folders.pick()).remember();
    let answer;
    jest.spyOn(device, 'describe').mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    await folders.recall();
    phone.willPickFolder(phone.folder('Work'));
    await (await folders.pick()).remember();
    answer({ address: 'renewed', label: 'Notes' });
    await settle();
    expect((await folders.recall()).label).toBe('Work');
  });
});

describe('files', () => {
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
    expect(error).toBeInstanceOf(FileError);
    expect(error).toMatchObject({ problem, fileName: 'done.txt' });
  });

  test('any other error is a failure that keeps its cause', async () => {
    const folder = await folders.pick();
    phone.folder().failWrites();
    const error = await folder.write('done.txt', toBytes('x'), null).catch((thrown) => thrown);
    expect(error).toMatchObject({ problem: 'failed', fileName: 'done.txt' });
    expect(error.cause.code).toBe('ERR_UNEXPECTED');
  });
});

test('watching polls only while the app is in front, and until it is stopped', async () => {
  const folder = await folders.pick();
  jest.useFakeTimers();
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
