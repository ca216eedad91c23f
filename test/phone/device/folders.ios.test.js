import { phone } from '../../stand-ins/native';
import { toBytes } from '../../stand-ins/native/bridge';
import { folders } from '../../../src/device/folders';

test('a new file goes to Documents with no question, and no path is stored', async () => {
  phone.willPickFolder(null);
  await (await folders.forNewFile()).remember();
  const [key] = await phone.storage.getAllKeys();
  expect(JSON.parse(await phone.storage.getItem(key))).toEqual({
    version: 1,
    address: null,
    label: 'Plaindue',
  });

  await (await folders.recall()).write('todo.txt', toBytes('Rake\n'), null);
  expect(phone.folder('Documents').text('todo.txt')).toBe('Rake\n');
});
