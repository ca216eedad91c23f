/** What the saving code needs from a device. Adapters move bytes; every policy lives in this folder. */

export const MAX_FILE_BYTES = 20_000_000;

export type FileProblem =
  /** The file, or the folder itself, is not there. */
  | 'missing'
  | 'revoked'
  /** A browser will give access back after one tap. */
  | 'needsPermission'
  /** The file is in the cloud, or its provider is still loading. */
  | 'notDownloaded'
  | 'timedOut'
  | 'tooLarge'
  | 'notUtf8'
  /** Private storage refuses the journal, without which a write that is not atomic must not begin. */
  | 'noJournal'
  /** The provider can only replace a file whole. */
  | 'wholeFilesOnly'
  | 'failed';

export class FileError extends Error {
  constructor(
    readonly problem: FileProblem,
    readonly fileName = 'todo.txt',
    cause?: unknown,
  ) {
    super(`${fileName}: ${problem}`, { cause });
  }
}

export const asFileError = (error: unknown) =>
  error instanceof FileError ? error : new FileError('failed', undefined, error);

export const hasProblem = (error: unknown, problem: FileProblem) =>
  error instanceof FileError && error.problem === problem;

export type Bytes = Uint8Array<ArrayBuffer>;

/** The user's folder. Every method rejects with a `FileError`. */
export interface Folder {
  /** Whether replacing a whole file is all or nothing. */
  readonly atomic: boolean;
  /** The names of the files in it, as the user sees them, downloaded or not. */
  list(): Promise<string[]>;
  /** Null when the file is absent. Some providers give a stale size, or 0. */
  size(name: string): Promise<number | null>;
  /**
   * The bytes from the offset `from` on. Null only when the file is known to be absent. Refuses a file over
   * `MAX_FILE_BYTES` unread.
   */
  read(name: string, from?: number): Promise<Bytes | null>;
  /**
   * Replaces the bytes from the offset `from` on, provided that they are still `expected` (null: the file is
   * still absent). Otherwise writes nothing and answers false.
   */
  write(name: string, bytes: Bytes, expected: Bytes | null, from?: number): Promise<boolean>;
  /** iCloud keeps the losers of a conflict as hidden versions. Each is marked resolved once `keep` has stored it. */
  takeHiddenVersions?(name: string, keep: (bytes: Bytes) => Promise<void>): Promise<void>;
}

/** The app's own storage for the journal and earlier versions. Names are made of `[A-Za-z0-9._-]`. */
export interface PrivateStore {
  list(): Promise<string[]>;
  read(name: string): Promise<string | null>;
  /** All or nothing. Writes and removals start at once and take effect in the order of the calls. */
  write(name: string, text: string): Promise<void>;
  /** For a large text under a new name. It is all or nothing too, but keeps no order and spares the interface thread. */
  writeInBackground(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Takes a name until the answer is called or this process ends. Null if someone alive holds it. */
  claim(name: string): Promise<(() => void) | null>;
  /** Runs `job` while no other process that shares the store (another browser tab) runs one under this name. */
  exclusively<T>(name: string, job: () => Promise<T>): Promise<T>;
}

const viewOf = (bytes: Bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export function startsWithBytes(whole: Bytes, start: Bytes): boolean {
  if (start.length > whole.length) return false;
  // Four at a time, since each save compares the whole file three times.
  const [one, other] = [viewOf(whole), viewOf(start)];
  const wordsEnd = start.length - (start.length % 4);
  for (let index = 0; index < wordsEnd; index += 4)
    if (one.getInt32(index) !== other.getInt32(index)) return false;
  for (let index = wordsEnd; index < start.length; index++) if (whole[index] !== start[index]) return false;
  return true;
}

export function sameBytes(one: Bytes | null, other: Bytes | null): boolean {
  return one === other || (!!one && one.length === other?.length && startsWithBytes(one, other));
}
