// The native half of expo-file-system, over the app's own storage in memory.
import { defineNativeModule, nativeError, step, toBytes } from './bridge';
import { checkOwner } from './claims';
import { androidPickers } from './folders';

export const CACHE = 'file:///app/cache/';
export const PRIVATE = 'file:///app/private/';

const files = new Map();
const directories = new Set();
let isFull;

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/') + 1);

export function putFile(uri, bytes) {
  if (!directories.has(parentOf(uri))) throw nativeError('ERR_UNABLE_TO_CREATE');
  files.set(uri, { bytes: toBytes(bytes), lastModified: Date.now() });
}

function existing(uri) {
  if (!files.has(uri)) throw nativeError('ERR_UNEXPECTED');
  return files.get(uri);
}

export const readFile = (uri) => toBytes(existing(uri).bytes);

class FileSystemFile {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.bytes.length ?? null;
  }
  get lastModified() {
    return files.get(this.uri)?.lastModified ?? null;
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw nativeError('ERR_UNABLE_TO_CREATE');
    step(() => putFile(this.uri, []));
  }
  write(bytes) {
    const writeHalf = () => putFile(this.uri, bytes.subarray(0, bytes.length >> 1));
    step(isFull ? writeHalf : () => putFile(this.uri, bytes), writeHalf);
  }
  bytesSync() {
    return readFile(this.uri);
  }
  async bytes() {
    return this.bytesSync();
  }
  delete() {
    existing(this.uri);
    step(() => files.delete(this.uri));
  }
  moveSync(target, { overwrite } = {}) {
    const file = existing(this.uri);
    if (target.exists && !overwrite) throw nativeError('ERR_DESTINATION_ALREADY_EXISTS');
    if (target.exists) target.delete();
    step(() => files.set(target.uri, file).delete(this.uri));
    this.uri = target.uri;
  }
}

class FileSystemDirectory {
  constructor(uri) {
    this.uri = uri.endsWith('/') ? uri : `${uri}/`;
  }
  validatePath() {}
  get exists() {
    return directories.has(this.uri);
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw nativeError('ERR_UNABLE_TO_CREATE');
    directories.add(this.uri);
  }
  listAsRecords() {
    if (!this.exists) throw nativeError('ERR_UNEXPECTED');
    const inside = [...files.keys()].filter((uri) => parentOf(uri) === this.uri);
    return inside.map((uri) => ({ uri, isDirectory: false }));
  }
}

defineNativeModule('FileSystem', (runtime) => ({
  FileSystemFile: class extends FileSystemFile {
    moveSync(target, options) {
      checkOwner(target.uri, runtime);
      super.moveSync(target, options);
    }
    delete() {
      checkOwner(this.uri, runtime);
      super.delete();
    }
  },
  FileSystemDirectory,
  cacheDirectory: CACHE,
  async: androidPickers,
}));

jest.unmock('expo-file-system/legacy');
defineNativeModule('ExponentFileSystem', () => ({
  async: {
    writeAsStringAsync(uri, text) {
      if (isFull) throw nativeError('ERR_UNEXPECTED');
      new FileSystemFile(uri).write(toBytes(text));
    },
  },
}));

const pathsUnder = (root) =>
  [...files.keys()].filter((uri) => uri.startsWith(root)).map((uri) => uri.slice(root.length));

export const disk = {
  privateFiles: () => pathsUnder(PRIVATE),
  cachedFiles: () => pathsUnder(CACHE),
  putPrivateFile: (name, text) => putFile(PRIVATE + name, text),
  /** Writes stop short without an error. */
  fill(full = true) {
    isFull = full;
  },
};

export function resetDisk() {
  files.clear();
  directories.clear();
  directories.add(CACHE).add(`${CACHE}DocumentPicker/`).add(PRIVATE);
  isFull = false;
}
