import type { Timing } from '../lib/timing';
import type { Folder, PrivateStore } from './files/fileAccess';
import { TaskFile } from './files/taskFile';
import type { Journal } from './journal/journal';
import type { WriterState } from './writerState';

export interface WriterDeps {
  store: PrivateStore;
  timing: Timing;
  onChange?(state: WriterState): void;
}

/** One writer's state and files. Every change of state goes to the journal before anyone hears of it. */
export class Ledger {
  readonly todo: TaskFile;
  readonly done: TaskFile;
  /** The lines that were archived since the app started, by id, in case one is brought back. */
  readonly archivedHere = new Map<number, string>();

  constructor(
    readonly folder: Folder,
    readonly around: WriterDeps,
    readonly journal: Journal,
    public state: WriterState,
  ) {
    this.todo = new TaskFile(folder, 'todo', around.timing);
    this.done = new TaskFile(folder, 'done', around.timing);
  }

  /** The answer matters only before a write, which must not begin until the journal knows of it. */
  update(change: Partial<WriterState>): Promise<void> {
    this.state = { ...this.state, ...change };
    const kept = this.journal.keep(this.state);
    kept.catch(() => {});
    this.around.onChange?.(this.state);
    return kept;
  }
}
