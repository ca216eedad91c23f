import { Directory } from 'expo-file-system';
import { device } from '../../../modules/plaindue-device';
import { throwFileError } from './nativeErrors';
import { folderAt, recallFolder } from './phoneFolder';
import type { DeviceFolder, Folders } from './types';

async function pick(): Promise<DeviceFolder | null> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    return folderAt(await device.describe(uri));
  } catch (error) {
    // The error's code is made from a class name, which a minified build changes. Its message stays.
    return String(error).includes('cancelled') ? null : throwFileError(error);
  }
}

export const folders: Folders = {
  canPick: true,
  recall: recallFolder,
  // The app's own files are deleted with it, so a new todo.txt needs a folder of the user's too.
  forNewFile: pick,
  pick,
};
