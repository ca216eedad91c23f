import { iosDevice } from '../../../modules/plaindue-device';
import { throwFileError } from './nativeErrors';
import { folderAt, rememberedFolders } from './phoneFolder';
import type { Folders } from './types';

async function pick(singleFile: boolean) {
  const place = await iosDevice.pick(singleFile).catch(throwFileError);
  return place && folderAt(place);
}

export const folders: Folders = {
  ...rememberedFolders,
  // Files shows an app's Documents under the app's name.
  forNewFile: async () => folderAt({ address: null, label: 'Plaindue' }),
  pick: () => pick(false),
  pickFile: () => pick(true),
};
