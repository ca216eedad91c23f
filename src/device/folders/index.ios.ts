import { iosDevice } from '../../../modules/plaindue-device';
import { throwFileError } from './nativeErrors';
import { folderAt, recallFolder } from './phoneFolder';
import type { Folders } from './types';

export const folders: Folders = {
  canPick: true,
  recall: recallFolder,
  // Files shows an app's Documents under the app's name.
  forNewFile: async () => folderAt({ address: null, label: 'Plaindue' }),
  async pick() {
    const place = await iosDevice.pickFolder().catch(throwFileError);
    return place && folderAt(place);
  },
};
