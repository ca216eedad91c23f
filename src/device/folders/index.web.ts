import { get, set } from 'idb-keyval';
import { database } from '../browserDatabase';
import { browserFolder } from './browserFolder';
import type { DeviceFolder, Folders } from './types';

const KEY = 'folder';

interface Remembered {
  version: 1;
  /** Null for the origin's private file system. */
  handle: FileSystemDirectoryHandle | null;
}

async function folderAt(handle: Remembered['handle']): Promise<DeviceFolder> {
  return {
    ...browserFolder(handle ?? (await navigator.storage.getDirectory())),
    label: handle?.name ?? 'This browser',
    async remember() {
      await set(KEY, { version: 1, handle } satisfies Remembered, database);
      // Some browsers ask the user, and the app works whatever the answer.
      void navigator.storage.persist();
    },
  };
}

export const folders: Folders = {
  canPick: !!window.showDirectoryPicker,

  async recall() {
    const remembered = await get<Remembered>(KEY, database);
    return remembered ? folderAt(remembered.handle) : null;
  },

  forNewFile: () => folderAt(null),

  async pick() {
    try {
      const handle = await window.showDirectoryPicker?.({ id: 'plaindue', mode: 'readwrite' });
      return handle ? await folderAt(handle) : null;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return null;
      throw error;
    }
  },
};
