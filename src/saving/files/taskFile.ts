import type { Timing } from '../../lib/timing';
import { type Bytes, FileError, type Folder, MAX_FILE_BYTES, sameBytes, startsWithBytes } from './fileAccess';
import { decode, encode } from './fileText';

const TIME_LIMIT_MS = 15_000;
const RETRY_MS = 200;
const RETRIES = 10;

export type FileKind = 'todo' | 'done';

/** What a write that was killed leaves behind: nothing, or the start of what it meant to write. */
export const isCutOff = (found: Bytes | null, meant: Bytes) =>
  !found || (found.length < meant.length && startsWithBytes(meant, found));

export const nameAmong = (names: string[], kind: FileKind) =>
  names.find((name) => name.toLowerCase() === `${kind}.txt`);

export const isConflictCopy = (name: string) =>
  /^todo\b[^/]*conflict[^/]*\.txt$/i.test(name.replace('_', ' '));

/** todo.txt or done.txt, in whatever letter case the folder has it, with a time limit on each call. */
export class TaskFile {
  name: string;
  /** Whether the file had content when it was last seen. */
  hadContent = false;
  private seen: Bytes | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();
  /** Spares decoding and encoding while the file stays as it is. */
  private last: { text: string; bytes: Bytes } | null = null;

  constructor(
    private readonly folder: Folder,
    private readonly kind: FileKind,
    private readonly timing: Timing,
  ) {
    this.name = `${kind}.txt`;
  }

  /** A read that crosses someone's write can give part of it, so new content is read until two reads agree. */
  async read(isExpected?: (bytes: Bytes) => boolean): Promise<Bytes | null> {
    for (let reads = 0; reads < RETRIES; reads++) {
      const bytes = await this.readPatiently();
      if (sameBytes(bytes, this.seen)) return this.seen;
      this.seen = bytes;
      if (bytes && isExpected?.(bytes)) return bytes;
    }
    throw new FileError('failed', this.name);
  }

  /** Sync tools leave a file gone, empty or still loading for a moment, so that is only believed after a while. */
  private async readPatiently(): Promise<Bytes | null> {
    for (let retries = RETRIES; ; retries--) {
      try {
        const bytes = await this.readNow();
        if (bytes?.length || !this.hadContent || !retries) {
          this.hadContent = !!bytes?.length;
          return bytes;
        }
      } catch (error) {
        if (!retries || !(error instanceof FileError) || error.problem !== 'notDownloaded') throw error;
      }
      await new Promise<void>((resolve) => this.timing.after(RETRY_MS, resolve));
    }
  }

  async readText(): Promise<string> {
    const bytes = await this.read();
    return bytes ? decode(bytes, this.name) : '';
  }

  bytesOf(text: string): Bytes {
    if (this.last?.text !== text) this.last = { text, bytes: encode(text) };
    return this.last.bytes;
  }

  textOf(bytes: Bytes): string {
    if (!this.last || !sameBytes(this.last.bytes, bytes))
      this.last = { text: decode(bytes, this.name), bytes };
    return this.last.text;
  }

  holds(bytes: Bytes, text: string | null): boolean {
    try {
      return this.textOf(bytes) === text;
    } catch {
      return false;
    }
  }

  /** False if the file no longer holds `expected`. */
  async write(bytes: Bytes, expected: Bytes | null): Promise<boolean> {
    if (bytes.length > MAX_FILE_BYTES) throw new FileError('tooLarge', this.name);
    const writing = this.folder.write(this.name, bytes, expected);
    this.lastWrite = writing.catch(() => {});
    const written = await this.inTime(writing);
    if (!written) return false;
    this.seen = bytes;
    this.hadContent = bytes.length > 0;
    return true;
  }

  private readNow(): Promise<Bytes | null> {
    // A write that ran out of time may still land, and until it ends no read can tell whether it did.
    return this.inTime(this.lastWrite.then(() => this.find()));
  }

  private async find(): Promise<Bytes | null> {
    const bytes = await this.folder.read(this.name);
    if (bytes) return bytes;
    const name = nameAmong(await this.folder.list(), this.kind);
    return name ? this.folder.read((this.name = name)) : null;
  }

  private inTime<T>(work: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const cancel = this.timing.after(TIME_LIMIT_MS, () => reject(new FileError('timedOut', this.name)));
      work.then(resolve, reject).finally(cancel);
    });
  }
}
