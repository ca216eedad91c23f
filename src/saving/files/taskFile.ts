import type { Timing } from '../../lib/timing';
import {
  type Bytes,
  FileError,
  type Folder,
  MAX_FILE_BYTES,
  hasProblem,
  sameBytes,
  startsWithBytes,
} from './fileAccess';
import { decode, encode } from './fileText';
import { nameAmong } from './listNames';

const TIME_LIMIT_MS = 15_000;
const RETRY_MS = 200;
const RETRIES = 10;
/** The waits for a provider that commits a write some time after accepting it. */
const COMMIT_WAITS_MS = [50, 100, 200, 400, 600, 800, 1000, 1000, 1000];

/** What a write that was killed leaves behind: nothing, or the start of what it meant to write. */
export const isCutOff = (found: Bytes | null, meant: Bytes) =>
  !found || (found.length < meant.length && startsWithBytes(meant, found));

/** One of a list's files, in whatever letter case the folder has it, with a time limit on each call. */
export class TaskFile {
  /** Whether the file had content when it was last seen. */
  hadContent = false;
  private seen: Bytes | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();
  /** What an accepted write replaced, until a read has shown something else. */
  private replaced: { bytes: Bytes | null; from: number } | null = null;
  /** Spares decoding and encoding while the file stays as it is. */
  private last: { text: string; bytes: Bytes } | null = null;

  constructor(
    readonly folder: Folder,
    public name: string,
    private readonly timing: Timing,
  ) {}

  /** A read that crosses someone's write can give part of it, so new content is read until two reads agree. */
  async read(from = 0, isExpected?: (bytes: Bytes) => boolean): Promise<Bytes | null> {
    let bytes = await this.readCommitted(from);
    for (let reads = 0; reads < RETRIES; reads++) {
      if (sameBytes(bytes, this.seen)) return this.seen;
      this.seen = bytes;
      if (bytes && isExpected?.(bytes)) return bytes;
      bytes = await this.readPatiently(from);
    }
    throw new FileError('failed', this.name);
  }

  private async readCommitted(from: number): Promise<Bytes | null> {
    const { replaced } = this;
    let bytes = await this.readPatiently(from);
    const isStillOld = () =>
      !!replaced &&
      replaced.from >= from &&
      sameBytes(bytes && bytes.subarray(replaced.from - from), replaced.bytes);
    for (const wait of COMMIT_WAITS_MS) {
      if (!isStillOld()) break;
      await this.timing.sleep(wait);
      bytes = await this.readPatiently(from);
    }
    this.replaced = null;
    return bytes;
  }

  /** Sync tools leave a file gone, empty or still loading for a moment, so that is only believed after a while. */
  private async readPatiently(from: number): Promise<Bytes | null> {
    const read = () => this.underAnyCase((name) => this.folder.read(name, from));
    const bytes = await retryWhileLoading(read, this.timing, (found) => !!found?.length || !this.hadContent);
    this.hadContent = !!bytes?.length;
    return bytes;
  }

  async readText(): Promise<string> {
    const bytes = await this.read();
    return bytes ? decode(bytes, this.name) : '';
  }

  size(): Promise<number | null> {
    return retryWhileLoading(() => this.underAnyCase((name) => this.folder.size(name)), this.timing);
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

  /** False if the file no longer holds `expected` from the offset `from` on. */
  async write(bytes: Bytes, expected: Bytes | null, from = 0): Promise<boolean> {
    if (from + bytes.length > MAX_FILE_BYTES) throw new FileError('tooLarge', this.name);
    const writing = this.folder.write(this.name, bytes, expected, from);
    this.lastWrite = Promise.allSettled([writing]);
    if (!(await this.inTime(writing))) return false;
    this.seen = bytes;
    this.replaced = { bytes: expected, from };
    this.hadContent &&= bytes.length > 0;
    return true;
  }

  private underAnyCase<T>(call: (name: string) => Promise<T | null>): Promise<T | null> {
    const find = async () => {
      const found = await call(this.name);
      const name = found === null && nameAmong(await this.folder.list(), this.name);
      return name ? call((this.name = name)) : found;
    };
    // A write that ran out of time may still land, and until it ends no read can tell whether it did.
    return this.inTime(this.lastWrite.then(find));
  }

  private inTime<T>(work: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const cancel = this.timing.after(TIME_LIMIT_MS, () => reject(new FileError('timedOut', this.name)));
      work.then(resolve, reject).finally(cancel);
    });
  }
}

/** Calls again, for about two seconds, while the provider is loading or its answer is not believed. */
export async function retryWhileLoading<T>(
  call: () => Promise<T>,
  timing: Timing,
  isBelieved = (_: T) => true,
): Promise<T> {
  for (let retries = RETRIES; ; retries--) {
    try {
      const answer = await call();
      if (!retries || isBelieved(answer)) return answer;
    } catch (error) {
      if (!retries || !hasProblem(error, 'notDownloaded')) throw error;
    }
    await timing.sleep(RETRY_MS);
  }
}
