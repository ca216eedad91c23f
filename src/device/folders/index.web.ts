import { del, get, set } from 'idb-keyval';
import { logged } from '../../lib/errorLog';
import { database } from '../browserDatabase';
import { type BrowserHandle, browserFolder } from './browserFolder';
import { type DeviceFolder, type Folders, SINGLE_FILE_LABEL } from './types';

interface Remembered {
  version: 1;
  /** Null for the origin's private file system. */
  handle: BrowserHandle | null;
}

async function folderAt(handle: Remembered['handle']): Promise<DeviceFolder> {
  return {
    ...browserFolder(handle ?? (await navigator.storage.getDirectory())),
    label: handle?.kind === 'file' ? SINGLE_FILE_LABEL : (handle?.name ?? 'This browser'),
    async remember(key) {
      await set(key, { version: 1, handle } satisfies Remembered, database);
      // Some browsers ask the user, and the app works whatever the answer.
      void navigator.storage.persist();
    },
  };
}

async function picked(
  pick: () => Promise<BrowserHandle | undefined> | undefined,
): Promise<DeviceFolder | null> {
  try {
    const handle = await pick();
    return handle ? await folderAt(handle) : null;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return null;
    throw error;
  }
}

export const folders: Folders = {
  canPick: !!window.showDirectoryPicker,

  async recall(key) {
    const remembered = await get<Remembered>(key, database);
    return remembered ? folderAt(remembered.handle) : null;
  },

  forget: (key) => del(key, database),
  forNewFile: () => folderAt(null),
  pick: () => picked(() => window.showDirectoryPicker?.({ id: 'plaindue', mode: 'readwrite' })),

  pickFile: () =>
    picked(async () => {
      const [file] =
        (await window.showOpenFilePicker?.({
          id: 'plaindue',
          types: [{ accept: { 'text/plain': ['.txt'] } }],
        })) ?? [];
      // This picker grants reading only. If writing is refused now, Reconnect asks again.
      await file?.requestPermission?.({ mode: 'readwrite' }).catch(logged('asking to write a file'));
      return file;
    }),
};
