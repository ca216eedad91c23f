import { phone } from '../../stand-ins/native';
import { folders } from '../../../src/device/folders';

test('a new file needs a folder that the user picks', async () => {
  expect((await folders.forNewFile()).label).toBe('Notes');
  phone.willPickFolder(null);
  expect(await folders.forNewFile()).toBeNull();
});
