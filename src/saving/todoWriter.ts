import pLimit from 'p-limit';
import { multisetMatcher } from '../lib/collections';
import { logged } from '../lib/errorLog';
import { type CommandResult, outcomeFor } from '../todotxt/commands/command';
import { type Destination, addition } from '../todotxt/commands/edits';
import type { ChangeSource, HistoryEntry } from '../todotxt/commands/historyEntry';
import { type Day, dayOf } from '../todotxt/dates/days';
import type { TaskLine } from '../todotxt/line/taskLine';
import { watchArchive } from './archiveWatch';
import type { LineMove } from './files/archiveFile';
import { type Bytes, FileError } from './files/fileAccess';
import { isText } from './files/fileText';
import type { FileKind } from './files/listNames';
import { Journal } from './journal/journal';
import { withTaskIds } from './journal/journalSchema';
import { keepDailyVersion, keepDamagedVersion } from './journal/versions';
import { applyOwnChange } from './ownChange';
import { readTodo } from './reading';
import { saveAll, transferLines } from './transfer';
import { type ChangeLog, WriterContext, type WriterDeps, type WriterFiles } from './writerContext';
import {
  FRESH_STATE,
  type Notices,
  type WriterState,
  hasUnsavedWork,
  joinNotices,
  snapshotOf,
} from './writerState';

/**
 * The one way to a list's files. Edits apply at once, in memory and in the journal. Reads and writes wait their
 * turn in one queue, and reject with a `FileError`.
 */
export class TodoWriter {
  private readonly queue = pLimit(1);
  private dailyVersionOn: Day | null = null;

  private constructor(private readonly context: WriterContext) {}

  /** Carries on from where a writer that is gone left off, if there is one. */
  static async open(files: WriterFiles, deps: WriterDeps): Promise<TodoWriter> {
    const left = await Journal.adopt(deps.store);
    const journal = left?.journal ?? (await Journal.begin(deps.store));
    return new TodoWriter(new WriterContext(files, deps, journal, left?.state ?? FRESH_STATE));
  }

  get state(): WriterState {
    return this.context.state;
  }

  get isJournaled(): boolean {
    return this.context.isJournaled;
  }

  /** No two live writers share one, and it lasts across restarts. */
  get journalId(): string {
    return this.context.journal.id;
  }

  apply(result: CommandResult, source?: ChangeSource, token?: string): HistoryEntry | null {
    return applyOwnChange(this.context, result, source, token);
  }

  /** This list's half of a move between lists. A repeat with the same token changes nothing. */
  async receive({ add, remove }: LineMove, token: string): Promise<void> {
    await this.save();
    if (!this.state.tokens.includes(token)) {
      const isRemoved = multisetMatcher(remove);
      const removed = [...this.state.lines].reverse().filter(({ raw }) => isRemoved(raw));
      const added = add.map(addition);
      const edits = [...removed.map(({ id }) => ({ id, raw: null })), ...added];

      this.apply({ edits, outcome: outcomeFor('received', [...added, ...removed]) }, undefined, token);
    }
    await this.save();
  }

  changeNotices(change: Partial<Notices>): void {
    this.context.update({ notices: { ...this.state.notices, ...change } });
  }

  /** Reads todo.txt and takes in what changed. Writes nothing to the folder. */
  async refresh(): Promise<void> {
    await this.enqueue(readTodo);
  }

  /** Likewise for the end of done.txt. */
  async refreshArchive(): Promise<void> {
    await this.enqueue(watchArchive);
  }

  /** Writes whatever is owed, by writers that are gone too. With nothing owed, the folder is left alone. */
  save(): Promise<void> {
    return this.withFileLock(async (context) => {
      const { store, timing } = context.deps;
      const { text } = context.state.base;
      if (text && this.dailyVersionOn !== dayOf(timing.now())) {
        this.dailyVersionOn = await keepDailyVersion(store, text, timing.now()).catch(
          logged('keeping a version'),
        );
      }
      if (!context.isJournaled) await context.update({});
      if (hasUnsavedWork(context.state)) await saveAll(context);
      await saveOrphans(context);
    });
  }

  /** Moves lines to the archive or another list. Their removal from todo.txt is then an unsaved edit. */
  transfer(destination: Destination, isChosen: (line: TaskLine) => boolean): Promise<HistoryEntry | null> {
    return this.withFileLock((context) => transferLines(context, destination, isChosen));
  }

  /** A file's name and exact bytes. */
  read(kind: FileKind): Promise<{ name: string; bytes: Bytes | null }> {
    return this.enqueue(async ({ files }) => ({
      bytes: await files[kind].read(0, () => true),
      name: files[kind].name,
    }));
  }

  /** For the same list, found in another place. Its unsaved edits come along. */
  relocate(files: WriterFiles): Promise<void> {
    return this.enqueue(async (context) => void (context.files = files));
  }

  /** Writes the list as it is shown over a file that cannot be read as text, after keeping that file's bytes. */
  replaceDamagedFile(): Promise<void> {
    return this.withFileLock(async (context) => {
      const { todo } = context.files;
      const found = await todo.read();
      if (!found || isText(found)) return;
      await keepDamagedVersion(context.deps.store, found, context.deps.timing.now()).catch(
        (error: unknown) => {
          throw new FileError('noJournal', todo.name, error);
        },
      );
      const unconfirmedWrite = snapshotOf(context.state.lines, context.state.base.format);
      await context.updateBeforeWriting({ unconfirmedWrite }, todo);
      await todo.write(todo.bytesOf(unconfirmedWrite.text), found);
    });
  }

  /** Leaves the journal to the next writer, once the queue is empty. */
  close(): Promise<void> {
    return this.enqueue(async ({ journal }) => journal.release());
  }

  private enqueue<T>(job: (context: WriterContext) => Promise<T>): Promise<T> {
    return this.queue(job, this.context);
  }

  private withFileLock<T>(job: (context: WriterContext) => Promise<T>): Promise<T> {
    return this.enqueue((context) => context.deps.store.exclusively('files', () => job(context)));
  }
}

/** Saves the journals that closed tabs have left, and takes over what they had yet to tell the user. */
async function saveOrphans(context: WriterContext) {
  // Their changes are in the stored history already, and this writer records them as it reads them.
  const history: ChangeLog = {
    entries: [],
    load: async () => {},
    record: (entry) => ({ ...entry, time: 0 }),
  };
  for (let left; (left = await Journal.adopt(context.deps.store));) {
    try {
      const orphan = new WriterContext(
        context.files,
        { ...context.deps, history, onChange: undefined },
        left.journal,
        left.state,
      );
      if (hasUnsavedWork(orphan.state)) {
        await saveAll(orphan);
        await readTodo(context);
      }
      const { lines, notices, tokens } = context.state;
      const theirs = withTaskIds(
        orphan.state.notices,
        ({ raw }) => lines.find((line) => line.raw === raw)?.id,
      );
      await context.update({
        notices: joinNotices(notices, theirs),
        tokens: tokens.concat(orphan.state.tokens),
      });
      await left.journal.erase();
    } finally {
      left.journal.release();
    }
  }
}
