import { FileError, MAX_FILE_BYTES, sameBytes } from '../../src/saving/files/fileAccess';

const remembered = new Map();

export const memoryFolders = {
  recall: async (key) => remembered.get(key) ?? null,
  forget: async (key) => void remembered.delete(key),
  clear: () => remembered.clear(),
};

/** A folder in memory, with switches to fail, slow or tear a write and to change a file from outside. */
export class MemoryFolder {
  files = new Map();
  writes = [];
  label = 'Notes';
  atomic = true;
  /** How many bytes have been read and written, by file. */
  traffic = {};
  /** If set, an accepted write is handed to this, to be committed later. */
  commitLater = null;
  /** A `FileProblem` that every call rejects with. */
  problem = null;
  /** Names of the files whose writes fail. */
  refusing = new Set();
  /** Runs before each write, which waits for it. */
  beforeWrite = () => {};

  constructor(files = {}) {
    for (const [name, content] of Object.entries(files)) this.put(name, content);
  }

  put(name, content) {
    this.files.set(name, typeof content === 'string' ? new TextEncoder().encode(content) : content);
  }

  text(name = 'todo.txt') {
    return this.files.has(name) ? Buffer.from(this.files.get(name)).toString() : null;
  }

  async list() {
    if (this.problem) throw new FileError(this.problem);
    return [...this.files.keys()];
  }

  async size(name) {
    if (this.problem) throw new FileError(this.problem, name);
    return this.files.get(name)?.length ?? null;
  }

  async read(name, from = 0) {
    if ((await this.size(name)) > MAX_FILE_BYTES) throw new FileError('tooLarge', name);
    const bytes = this.files.get(name)?.slice(from) ?? null;
    this.traffic[name] = (this.traffic[name] ?? 0) + (bytes?.length ?? 0);
    return bytes;
  }

  async write(name, bytes, expected, from = 0) {
    const whole = Buffer.concat([this.files.get(name)?.subarray(0, from) ?? new Uint8Array(), bytes]);
    await this.beforeWrite(name, new Uint8Array(whole), from);
    if (this.problem || this.refusing.has(name)) throw new FileError(this.problem ?? 'failed', name);
    if (!sameBytes(this.files.get(name)?.subarray(from) ?? null, expected)) return false;
    this.writes.push(name);
    this.traffic[name] = (this.traffic[name] ?? 0) + bytes.length;
    (this.commitLater ?? ((commit) => commit()))(() => this.put(name, new Uint8Array(whole)));
    return true;
  }

  async remember(key) {
    remembered.set(key, this);
  }

  async holdsSameFile(other) {
    return other === this;
  }

  watch() {
    return () => {};
  }
}
