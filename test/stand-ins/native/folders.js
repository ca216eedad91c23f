// The user's folders, and the folder calls of modules/plaindue-device.
import { isIos, nativeError, toBytes, toText } from './bridge';

const TREE = 'content://com.android.externalstorage.documents/tree/primary%3A';

const addressOf = (label) => (isIos ? 'bookmark:' : TREE) + encodeURIComponent(label);

class UserFolder {
  files = new Map();
  evicted = new Set();
  /** The names that the app has written, in order. */
  writes = [];
  refusal = null;
  failsWrites = false;

  constructor(label, address) {
    this.label = label;
    /** The newest comes last. A stale bookmark still finds its folder. */
    this.addresses = [address];
  }
  put(name, content) {
    this.files.set(name, toBytes(content));
  }
  bytes(name) {
    return this.files.has(name) ? toBytes(this.files.get(name)) : null;
  }
  text(name) {
    return this.files.has(name) ? toText(this.files.get(name)) : null;
  }
  names() {
    return [...this.files.keys()];
  }
  remove(name) {
    this.files.delete(name);
  }
  evict(name) {
    this.evicted.add(name);
  }
  download(name) {
    this.evicted.delete(name);
  }
  /** Until the folder is picked again. */
  revoke() {
    this.refusal = 'ERR_REVOKED';
  }
  delete() {
    this.files.clear();
    this.refusal = 'ERR_MISSING';
  }
  failWrites(fail = true) {
    this.failsWrites = fail;
  }
  rename(label) {
    this.label = label;
    if (isIos) this.addresses.push(addressOf(label));
  }
}

let all;
let nextPick;

function reach(address) {
  // Android's URI parser ignores the slash that expo-file-system adds.
  const folder = all.find(({ addresses }) =>
    addresses.includes(isIos ? address : address.replace(/\/$/, '')),
  );
  if (!folder || folder.refusal) throw nativeError(folder?.refusal ?? 'ERR_REVOKED');
  return folder;
}

function contents(folder, name) {
  if (folder.evicted.has(name)) throw nativeError('ERR_NOT_DOWNLOADED');
  return folder.bytes(name);
}

const placeOf = ({ addresses, label }) => ({ address: addresses.at(-1), label });

async function pickFolder() {
  if (!nextPick) return null;
  nextPick.refusal = null;
  return placeOf(nextPick);
}

export async function pickDirectoryAsync() {
  const place = await pickFolder();
  if (!place) throw nativeError('ERR_PICKER_CANCELLED', 'The picker was cancelled');
  return { uri: `${place.address}/` };
}

export const folderCalls = {
  ...(isIos && { pickFolder }),
  describe: async (address) => placeOf(reach(address)),
  list: async (address) => reach(address).names(),
  async read(address, name, maxBytes) {
    const bytes = contents(reach(address), name);
    if (bytes?.length > maxBytes) throw nativeError('ERR_TOO_LARGE');
    return bytes;
  },
  async write(address, name, bytes, expected) {
    const folder = reach(address);
    const held = contents(folder, name);
    if (held && expected ? Buffer.compare(held, expected) !== 0 : held !== expected) return false;
    if (folder.failsWrites) throw nativeError('ERR_UNEXPECTED');
    folder.put(name, bytes);
    folder.writes.push(name);
    return true;
  },
};

export const folderControls = {
  /** The folder of that name, made if need be. The picker gives Notes until told otherwise. */
  folder(label = 'Notes') {
    const known = all.find((folder) => folder.label === label);
    if (!known) all.push(new UserFolder(label, addressOf(label)));
    return known ?? all.at(-1);
  },
  /** Where "Create new todo.txt" lands: Documents on iOS, and what the picker gives on Android. */
  newFileFolder: () => (isIos ? all[0] : nextPick),
  /** Null has the user cancel. */
  willPickFolder(folder) {
    nextPick = folder;
  },
};

export function resetFolders() {
  all = isIos ? [new UserFolder('Documents', null)] : [];
  nextPick = folderControls.folder();
}
