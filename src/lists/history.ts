import { logError, logged } from '../lib/errorLog';
import { ONE_DAY_MS, type Timing } from '../lib/timing';
import type { PrivateStore } from '../saving/files/fileAccess';
import { DAYS_KEPT, keepVersion, versionNameFor } from '../saving/journal/versions';
import type { ChangeLog } from '../saving/writerContext';
import { type HistoryEntry, isExternal } from '../todotxt/commands/historyEntry';
import type { TaskLine } from '../todotxt/line/taskLine';
import { entryText, readEntries, withIds, withoutEchoes } from './storedHistory';

const MOST_ENTRIES = 1000;

const MOST_LINES_IN_ENTRY = 300;
const LONGEST_ENTRY = 60_000;
// Each change rewrites one file, so a new one is begun before that gets slow.
const LONGEST_FILE = 12_000;

const FILE_NAME = /^history2-/;

const isHuge = (entry: HistoryEntry) =>
  entry.changes.length > MOST_LINES_IN_ENTRY || entryText(entry).length > LONGEST_ENTRY;

/** Every change to one list, made here or elsewhere. */
export class ListHistory implements ChangeLog {
  entries: readonly HistoryEntry[] = [];
  private loading: Promise<void> | undefined;
  private file = { name: '', text: '' };
  /** What was stored before this run: the files' names, the one that is carried on, and the list as it stood. */
  private earlier = { names: [] as string[], file: this.file, lines: [] as readonly TaskLine[] };
  private readonly unwritten = new Set<typeof this.file>();
  private prefix = '';

  constructor(
    private readonly store: PrivateStore,
    private readonly timing: Timing,
  ) {}

  /** Each writer adds to files of its own, so that two browser tabs never write the same one. */
  async open(writerId: string): Promise<void> {
    this.prefix = `history2-${writerId}-`;
    this.earlier.names = (await this.store.list()).filter((name) => FILE_NAME.test(name)).sort();
    const name = this.earlier.names.findLast((each) => each.startsWith(this.prefix));
    // A file goes only when all of its entries are too old, so none is carried on for more than a day.
    const isRecent =
      name && this.timing.now().getTime() - Number(name.slice(this.prefix.length)) < ONE_DAY_MS;
    if (isRecent) this.file = { name, text: (await this.store.read(name)) ?? '' };
    this.earlier.file = { ...this.file };
  }

  /** Says what the list held when the stored entries ended. */
  startFrom(lines: readonly TaskLine[]): void {
    this.earlier.lines = lines;
  }

  load(): Promise<void> {
    return (this.loading ??= this.readStored().catch((error: unknown) =>
      logError('reading the history', error),
    ));
  }

  record(change: Omit<HistoryEntry, 'time'>, textBefore: () => string): HistoryEntry {
    const now = this.timing.now();
    // Times order the stored entries, so they must rise even if the clock does not.
    const time = Math.max(now.getTime(), (this.entries.at(-1)?.time ?? 0) + 1);
    const entry: HistoryEntry = { ...change, time, version: undefined };
    let stored = entry;
    if (isHuge(entry)) {
      entry.version = change.version ?? this.keepVersion(textBefore(), now);
      stored = { ...entry, changes: [], overruled: undefined };
    }
    // A large change made here stays whole in memory, for Undo.
    this.entries = [...this.entries, isExternal(entry) ? stored : entry].slice(-MOST_ENTRIES);

    if (!this.file.name || this.file.text.length > LONGEST_FILE)
      this.file = { name: this.prefix + time, text: '' };
    this.file.text += entryText(stored);
    this.unwritten.add(this.file);
    this.flush();
    return entry;
  }

  /** Also tries again whatever private storage refused before. */
  flush(): void {
    for (const file of [...this.unwritten]) {
      this.unwritten.delete(file);
      this.store.write(file.name, file.text).catch((error: unknown) => {
        this.unwritten.add(file);
        logError('keeping the history', error);
      });
    }
  }

  private keepVersion(text: string, now: Date): string {
    const name = versionNameFor(text, 'change', now);
    keepVersion(this.store, text, 'change', now, name).catch(logged('keeping a version'));
    return name;
  }

  private async readStored() {
    const { names, file, lines } = this.earlier;
    const read = async (name: string) =>
      readEntries(name === file.name ? file.text : ((await this.store.read(name)) ?? ''));
    const files = await Promise.all(names.map(read));
    const oldest = this.timing.now().getTime() - DAYS_KEPT * ONE_DAY_MS;
    const kept = withoutEchoes(
      files
        .flat()
        .filter(({ time }) => time > oldest)
        .sort((one, other) => one.time - other.time),
    ).slice(-MOST_ENTRIES);
    this.entries = withIds(kept, lines).concat(this.entries).slice(-MOST_ENTRIES);
    this.earlier.lines = [];

    const isKept = new Set(kept);
    const outdated = names.filter(
      (name, index) => name !== this.file.name && !files[index]?.some((entry) => isKept.has(entry)),
    );
    for (const name of outdated) await this.store.remove(name);
  }
}
