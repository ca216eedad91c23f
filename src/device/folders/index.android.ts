import { Directory, File } from 'expo-file-system';
import { device } from '../../../modules/plaindue-device';
import { throwFileError } from './nativeErrors';
import { folderAt, rememberedFolders } from './phoneFolder';
import type { DeviceFolder, Folders } from './types';

async function picked(pick: () => Promise<{ uri: string } | null>): Promise<DeviceFolder | null> {
  try {
    const chosen = await pick();
    return chosen && folderAt(await device.describe(chosen.uri));
  } catch (error) {
    // The error's code is made from a class name, which a minified build changes. Its message stays.
    return String(error).includes('cancelled') ? null : throwFileError(error);
  }
}

const pick = () => picked(() => Directory.pickDirectoryAsync());

export const folders: Folders = {
  ...rememberedFolders,
  // The app's own files are deleted with it, so a new todo.txt needs a folder of the user's too.
  forNewFile: pick,
  pick,
  // Some cloud providers give every file the second type.
  pickFile: () =>
    picked(
      async () => (await File.pickFileAsync({ mimeTypes: ['text/*', 'application/octet-stream'] })).result,
    ),
};
