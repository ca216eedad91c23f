import { subtract, multisetMatcher } from '../lib/collections';
import { type Edit, type Effect, applyEdits, reversal } from '../todotxt/commands/edits';
import { archiveCompleted, saveBoth } from './archiving';
import { noteAdded } from './externalChange';
import type { Bytes, Folder } from './files/fileAccess';
import type { FileKind } from './files/taskFile';
import { Journal } from './journal/journal';
import { keepDailyVersion } from './journal/versions';
import { Ledger, type WriterDeps } from './ledger';
import { changesBetween, onTheirOwn } from './merge/changes';
import { readTodo } from './reading';
import { FRESH_STATE, type Notices, type WriterState, hasUnsavedWork, joinNotices } from './writerState';

/**
 * The one way to the files. Edits apply at once, in memory and in the journal. Reads and writes wait their
 * turn in one queue, and reject with a `FileError`.
 */
export class TodoWriter {
  private queue: Promise<unknown> = Promise.resolve();

  private constructor(private ledger: Ledger) {}

  /** Carries on from where a writer that is gone left off, if there is one. */
  static async open(folder: Folder, around: WriterDeps): Promise<TodoWriter> {
    const left = await Journal.adopt(around.store);
    const journal = left?.journal ?? (await Journal.begin(around.store));
    const ledger = new Ledger(folder, around, journal, left?.state ?? FRESH_STATE);
    ledger.todo.hadContent = !!ledger.state.base.text;
    return new TodoWriter(ledger);
  }

  get state(): WriterState {
    return this.ledger.state;
  }

  edit(edits: readonly Edit[]): Effect[] {
    const { archivedHere, around, state } = this.ledger;
    const { lines, effects } = applyEdits(state.lines, edits);
    if (!effects.length) return effects;
    const isOnItsWay = multisetMatcher(
      state.doneMove ? subtract(state.archiving, state.pendingUnarchive) : [],
    );
    const returning = effects.flatMap(({ id, before }) => {
      const archivedAs = before ? isOnItsWay(before.raw) && before.raw : archivedHere.get(id);
      archivedHere.delete(id);
      return archivedAs || [];
    });
    this.ledger.update({
      lines,
      pendingUnarchive: state.pendingUnarchive.concat(returning),
      addedAt: noteAdded(state.addedAt, effects, around.timing.now()),
    });
    return effects;
  }

  reversalOf(effects: readonly Effect[]) {
    return reversal(effects, this.state.lines, this.ledger.archivedHere);
  }

  changeNotices(change: Partial<Notices>): void {
    this.ledger.update({ notices: { ...this.state.notices, ...change } });
  }

  /** Reads todo.txt and takes in what changed. Writes nothing to the folder. */
  async refresh(): Promise<void> {
    await this.enqueue(readTodo);
  }

  /** Writes whatever is owed, by writers that are gone too. With nothing owed, the folder is left alone. */
  save(): Promise<void> {
    return this.alone(async (ledger) => {
      const { text } = ledger.state.base;
      if (text) await keepDailyVersion(ledger.around.store, text, ledger.around.timing.now()).catch(() => {});
      if (hasUnsavedWork(ledger.state)) await saveBoth(ledger);
      await saveOrphans(ledger);
    });
  }

  /** Moves every completed line to done.txt, and answers how many. */
  archive(): Promise<number> {
    return this.alone(archiveCompleted);
  }

  /** A file's name and exact bytes. */
  read(kind: FileKind): Promise<{ name: string; bytes: Bytes | null }> {
    return this.enqueue(async (ledger) => ({ bytes: await ledger[kind].read(), name: ledger[kind].name }));
  }

  /** Unsaved edits come along. Another list is not held against ours, so nothing counts as removed. */
  moveTo(folder: Folder, list: 'same' | 'another'): Promise<void> {
    return this.enqueue(async ({ around, journal, state }) => {
      this.ledger = new Ledger(folder, around, journal, state);
      if (list === 'same') return;
      const { from, to } = onTheirOwn(changesBetween(state.base.lines, state.lines));
      const base = { ...FRESH_STATE.base, lines: from };
      await this.ledger.update({ ...FRESH_STATE, base, lines: to, doneMove: state.doneMove });
    });
  }

  private enqueue<T>(job: (ledger: Ledger) => Promise<T>): Promise<T> {
    const turn = this.queue.then(() => job(this.ledger));
    this.queue = turn.catch(() => {});
    return turn;
  }

  private alone<T>(job: (ledger: Ledger) => Promise<T>): Promise<T> {
    return this.enqueue((ledger) => ledger.around.store.exclusively(() => job(ledger)));
  }
}

async function saveOrphans(ledger: Ledger) {
  const { store, timing } = ledger.around;
  for (let left; (left = await Journal.adopt(store));) {
    try {
      const orphan = new Ledger(ledger.folder, { store, timing }, left.journal, left.state);
      if (hasUnsavedWork(orphan.state)) {
        await saveBoth(orphan);
        await readTodo(ledger);
      }
      await ledger.update({ notices: joinNotices(ledger.state.notices, orphan.state.notices) });
      await left.journal.erase();
    } finally {
      left.journal.release();
    }
  }
}
