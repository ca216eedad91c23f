import { phone } from '../../stand-ins/native';
import { toBytes } from '../../stand-ins/native/bridge';
import { MAX_FILE_BYTES } from '../../../src/saving/files/fileAccess';

let sharing;

beforeEach(() => {
  phone.reset();
  phone.relaunch();
  ({ sharing } = require('../../../src/device/sharing'));
});
afterEach(() => jest.useRealTimers());

test('an export hands over exactly its bytes under its name, an empty file too', async () => {
  const bytes = toBytes('\uFEFFx Rake\r\n');
  await sharing.exportFile('done.txt', bytes);
  await sharing.exportFile('done.txt', toBytes(''));
  expect(phone.shared()).toEqual([
    { name: 'done.txt', mimeType: 'text/plain', bytes, text: '\uFEFFx Rake\r\n' },
    { name: 'done.txt', mimeType: 'text/plain', bytes: toBytes(''), text: '' },
  ]);
});

test('an export clears old copies, but not one that another app may still be reading', async () => {
  jest.useFakeTimers();
  await sharing.exportFile('todo.txt', toBytes('Rake\n'));
  await sharing.exportFile('done.txt', toBytes('x Weed\n'));
  expect(phone.disk.cachedFiles()).toEqual(['exports/todo.txt', 'exports/done.txt']);

  jest.advanceTimersByTime(2 * 60 * 60 * 1000);
  await sharing.exportFile('done.txt', toBytes('x Weed\n'));
  expect(phone.disk.cachedFiles()).toEqual(['exports/done.txt']);
});

test('a picked file can be read, and leaves no copy', async () => {
  phone.willImport('Todo.txt', 'Rake\n');
  const file = await sharing.pickFile();
  expect(phone.disk.cachedFiles()).toEqual([]);
  expect(file).toMatchObject({ name: 'Todo.txt', size: 5 });
  expect(await file.read()).toEqual(toBytes('Rake\n'));
});

test('a picked file over the limit gives its size and is not read', async () => {
  phone.willImport('huge.txt', new Uint8Array(MAX_FILE_BYTES + 1));
  const file = await sharing.pickFile();
  expect(file.size).toBe(MAX_FILE_BYTES + 1);
  await expect(file.read()).rejects.toMatchObject({ problem: 'tooLarge', fileName: 'huge.txt' });
  expect(phone.disk.cachedFiles()).toEqual([]);
});

test('cancelling gives no file', async () => {
  expect(await sharing.pickFile()).toBeNull();
});
