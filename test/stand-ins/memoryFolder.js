import { FileError, MAX_FILE_BYTES, sameBytes } from '../../src/saving/files/fileAccess';

/** A folder in memory, with switches to fail, slow or tear a write and to change a file from outside. */
export class MemoryFolder {
  files = new Map();
  writes = [];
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

  async read(name) {
    if (this.problem) throw new FileError(this.problem, name);
    if (this.files.get(name)?.length > MAX_FILE_BYTES) throw new FileError('tooLarge', name);
    return this.files.get(name)?.slice() ?? null;
  }

  async write(name, bytes, expected) {
    await this.beforeWrite(name, bytes);
    if (this.problem || this.refusing.has(name)) throw new FileError(this.problem ?? 'failed', name);
    if (!sameBytes(this.files.get(name) ?? null, expected)) return false;
    this.writes.push(name);
    this.put(name, bytes.slice());
    return true;
  }
}
