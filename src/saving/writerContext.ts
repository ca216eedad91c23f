import { logged } from '../lib/errorLog';
import { ONE_DAY_MS, type Timing } from '../lib/timing';
import type { HistoryEntry } from '../todotxt/commands/historyEntry';
import type { LineMove } from './files/archiveFile';
import { FileError, type PrivateStore } from './files/fileAccess';
import type { FileKind } from './files/listNames';
import type { TaskFile } from './files/taskFile';
import type { Journal } from './journal/journal';
import { type WriterState, snapshotOf } from './writerState';

/** The list's history, as far as saving needs it. */
export interface ChangeLog {
  /** Oldest first. Holds the stored entries too once `load` has finished. */
  readonly entries: readonly HistoryEntry[];
  load(): Promise<void>;
  /** `textBefore` gives the list before the change, in case the change is too large to store line by line. */
  record(entry: Omit<HistoryEntry, 'time'>, textBefore: () => string): HistoryEntry;
}

export interface WriterDeps {
  /** This list's share of private storage. */
  store: PrivateStore;
  timing: Timing;
  history: ChangeLog;
  /** Has another list take or give up these lines, once for each token, and save. */
  sendToList(id: string, move: LineMove, token: string): Promise<void>;
  onChange?(state: WriterState): void;
}

export type WriterFiles = Record<FileKind, TaskFile>;

/** One writer's state and files. Every change of state goes to the journal before anyone hears of it. */
export class WriterContext {
  /** False while private storage refuses the journal, so that a kill would lose the unsaved edits. */
  isJournaled = true;
  /** Tells a leaving line from its twin. After a restart only the text is known, and either will do. */
  leavingIds: ReadonlySet<number> | null = null;

  constructor(
    public files: WriterFiles,
    readonly deps: WriterDeps,
    readonly journal: Journal,
    public state: WriterState,
  ) {
    files.todo.hadContent ||= !!state.base.text;
    files.done.hadContent ||= !!state.archive.tail?.text;
  }

  /** Answers whether the journal took it, which matters only before a write. */
  update(change: Partial<WriterState>): Promise<boolean> {
    this.state = { ...this.state, ...change };
    const kept = this.journal.keep(this.state).then(() => true, logged('keeping the journal'));
    this.deps.onChange?.(this.state);
    return kept.then((succeeded) => {
      const flipped = this.isJournaled !== !!succeeded;
      this.isJournaled = !!succeeded;
      if (flipped) this.deps.onChange?.(this.state);
      return this.isJournaled;
    });
  }

  /** A write that can be cut off must not begin until the journal could repair it. */
  async updateBeforeWriting(change: Partial<WriterState>, file: TaskFile): Promise<void> {
    if (await this.update(change)) return;
    if (!file.folder.atomic) throw new FileError('noJournal', file.name);
  }

  /** Call it before the update that it describes. */
  record(entry: Omit<HistoryEntry, 'time'>): HistoryEntry {
    const { lines, base } = this.state;
    return this.deps.history.record(entry, () => snapshotOf(lines, base.format).text);
  }

  lastDaysHistory(): HistoryEntry[] {
    const since = this.deps.timing.now().getTime() - ONE_DAY_MS;
    return this.deps.history.entries.filter(({ time }) => time > since);
  }
}
