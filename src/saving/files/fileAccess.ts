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

export type Bytes = Uint8Array<ArrayBuffer>;

/** The user's folder. Every method rejects with a `FileError`. */
export interface Folder {
  /** The names of the files in it, as the user sees them, downloaded or not. */
  list(): Promise<string[]>;
  /** Null only when the file is known to be absent. Refuses a file over `MAX_FILE_BYTES` unread. */
  read(name: string): Promise<Bytes | null>;
  /**
   * Replaces or creates the file, as atomically as the platform allows, provided that it still holds
   * `expected` (null: it is still absent). Otherwise writes nothing and answers false.
   */
  write(name: string, bytes: Bytes, expected: Bytes | null): Promise<boolean>;
}

/** The app's own storage for the journal and earlier versions. Names are made of `[A-Za-z0-9._-]`. */
export interface PrivateStore {
  list(): Promise<string[]>;
  read(name: string): Promise<string | null>;
  /** All or nothing. Writes and removals start at once and take effect in the order of the calls. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Takes a name until the answer is called or this process ends. Null if someone alive holds it. */
  claim(name: string): Promise<(() => void) | null>;
  /** Runs `job` while no other process that shares the store (another browser tab) runs one. */
  exclusively<T>(job: () => Promise<T>): Promise<T>;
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
