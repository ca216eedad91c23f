// The user's folders, and the file calls of modules/plaindue-device.
import { isIos, nativeError, step, toBytes, toText } from './bridge';

const PROVIDER = 'content://com.android.externalstorage.documents';

const addressOf = (path, kind = 'tree') =>
  (isIos ? 'bookmark:' : `${PROVIDER}/${kind}/primary%3A`) + encodeURIComponent(path);

class UserFolder {
  files = new Map();
  evicted = new Set();
  /** iCloud's conflict losers, as `{ id, name, bytes }`. */
  hiddenVersions = [];
  /** What the app has written, in order, as `{ name, from, length }`. */
  writes = [];
  refusal = null;
  failsWrites = false;
  /** Android: false for a provider that can only stream. */
  canSeek = true;
  /** How long each call takes. */
  slowness = 0;
  /** How long after a write has returned its bytes show. */
  commitDelay = 0;
  uncommitted = [];

  constructor(label, address) {
    this.label = label;
    /** The newest comes last. A stale bookmark still finds its folder. */
    this.addresses = [address];
  }
  put(name, content) {
    this.files.set(name, toBytes(content));
  }
  bytes(name) {
    // By the clock and not by a timer, because a provider outlives the app's process.
    while (this.uncommitted[0]?.at <= Date.now()) this.put(...this.uncommitted.shift().file);
    return this.files.has(name) ? toBytes(this.files.get(name)) : null;
  }
  text(name) {
    const bytes = this.bytes(name);
    return bytes && toText(bytes);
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
  hideVersion(name, content) {
    this.hiddenVersions.push({ id: `version-${++versionCount}`, name, bytes: toBytes(content) });
  }
  /** Until the folder is picked again. */
  revoke() {
    this.refusal = 'ERR_REVOKED';
  }
  delete() {
    this.files.clear();
    this.refusal = 'ERR_MISSING';
  }
  rename(label) {
    this.label = label;
    if (isIos) this.addresses.push(addressOf(label));
  }
}

let all;
let singleFiles;
let nextFolder;
let nextFile;
let versionCount = 0;

/** The folder, and for a single file its own name, whatever name was asked for. */
async function reach(address, name) {
  const single = singleFiles.get(address);
  // Android's URI parser ignores the slash that expo-file-system adds.
  const folder =
    single?.folder ??
    all.find(({ addresses }) => addresses.includes(isIos ? address : address.replace(/\/$/, '')));
  if (folder?.slowness) await new Promise((resolve) => setTimeout(resolve, folder.slowness));
  if (!folder || folder.refusal) throw nativeError(folder?.refusal ?? 'ERR_REVOKED');
  if (single && !folder.files.has(single.name)) throw nativeError('ERR_MISSING');
  return single ?? { folder, name };
}

function contents({ folder, name }) {
  if (folder.evicted.has(name)) throw nativeError('ERR_NOT_DOWNLOADED');
  return folder.bytes(name);
}

async function describe(address) {
  const { folder, name } = await reach(address);
  return name
    ? { address, label: name, isFile: true }
    : { address: folder.addresses.at(-1), label: folder.label, isFile: false };
}

/** The address of what the user picks, which gives back any access that was revoked. */
function pick(singleFile) {
  const folder = singleFile ? nextFile?.folder : nextFolder;
  if (!folder) return null;
  folder.refusal = null;
  if (!singleFile) return folder.addresses.at(-1);
  const address = addressOf(`${folder.label}/${nextFile.name}`, 'document');
  singleFiles.set(address, nextFile);
  return address;
}

function pickOrThrow(singleFile) {
  const address = pick(singleFile);
  if (!address) throw nativeError('ERR_PICKER_CANCELLED', 'The picker was cancelled');
  return address;
}

export const androidPickers = {
  pickDirectoryAsync: () => ({ uri: `${pickOrThrow(false)}/` }),
  pickFileAsync: () => ({ uri: pickOrThrow(true) }),
};

async function hiddenVersionsOf(address, asked) {
  const { folder, name } = await reach(address, asked);
  return folder.hiddenVersions.filter((version) => version.name === name);
}

const iosCalls = {
  pick(singleFile) {
    const address = pick(singleFile);
    return address && describe(address);
  },
  conflictVersions: async (address, name) => (await hiddenVersionsOf(address, name)).map(({ id }) => id),
  readConflictVersion: async (address, name, version) =>
    toBytes((await hiddenVersionsOf(address, name)).find(({ id }) => id === version).bytes),
  async resolveConflictVersion(address, _name, version) {
    const { folder } = await reach(address);
    step(() => (folder.hiddenVersions = folder.hiddenVersions.filter(({ id }) => id !== version)));
  },
};

export const folderCalls = {
  ...(isIos && iosCalls),
  describe,
  async list(address) {
    const { folder, name } = await reach(address);
    return name ? [name] : folder.names();
  },
  async identify(address, asked) {
    const { folder, name } = await reach(address, asked);
    return `${folder.label}/${name}`;
  },
  async size(address, name) {
    const file = await reach(address, name);
    // Android asks the provider's listing, which knows the size of an evicted file too.
    return (isIos ? contents(file) : file.folder.bytes(file.name))?.length ?? null;
  },
  async read(address, name, from, maxBytes) {
    const bytes = contents(await reach(address, name));
    if (bytes?.length > maxBytes) throw nativeError('ERR_TOO_LARGE');
    return bytes && bytes.slice(from);
  },
  async write(address, asked, from, bytes, expected) {
    const { folder, name } = await reach(address, asked);
    const held = contents({ folder, name });
    if (held && expected ? Buffer.compare(held.subarray(from), expected) !== 0 : held !== expected)
      return false;
    if (from && !folder.canSeek) throw nativeError('ERR_WHOLE_FILES_ONLY');
    if (folder.failsWrites) throw nativeError('ERR_UNEXPECTED');

    const commit = (end) => {
      const whole = Buffer.concat([held?.subarray(0, from) ?? toBytes(''), end]);
      folder.uncommitted.push({ at: Date.now() + folder.commitDelay, file: [name, whole] });
      folder.bytes(name);
    };
    const isAtomic = isIos && !(from && toText(bytes).startsWith(toText(expected)));
    step(
      () => commit(bytes),
      () => isAtomic || commit(bytes.subarray(0, bytes.length >> 1)),
    );
    folder.writes.push({ name, from, length: bytes.length });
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
  newFileFolder: () => (isIos ? all[0] : nextFolder),
  /** Null has the user cancel. */
  willPickFolder(folder) {
    nextFolder = folder;
  },
  /** For "Open a file". Until this is called, the user cancels. */
  willPickSingleFile(folder, name) {
    nextFile = { folder, name };
  },
};

export function resetFolders() {
  all = isIos ? [new UserFolder('Documents', null)] : [];
  singleFiles = new Map();
  nextFolder = folderControls.folder();
  nextFile = null;
}
