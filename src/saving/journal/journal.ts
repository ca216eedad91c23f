/**
 * Keeps a writer's state in private storage, so that it survives a kill. An edit or a save rewrites one small
 * record. The whole text is stored only now and then, as a checkpoint that the record's changes lead on from.
 */
import { memoizeWeak, subtract } from '../../lib/collections';
import { logged } from '../../lib/errorLog';
import { readJson } from '../../lib/json';
import { uniqueId } from '../../lib/text';
import type { TaskLine } from '../../todotxt/line/taskLine';
import type { PrivateStore } from '../files/fileAccess';
import { type Change, changesBetween } from '../merge/changes';
import { FRESH_STATE, type Notices, type WriterState, hasUnsavedWork } from '../writerState';
import { HEADER_SCHEMA, PARTS, type Part, recordText, withTaskIds } from './journalSchema';
import { type Checkpoint, readJournal } from './readJournal';

const RECORD_NAME = /^journal-[a-z0-9]+$/;
const MOST_CHANGES_SINCE_CHECKPOINT = 40;

interface StoredFile {
  name: string;
  written: Promise<void>;
}

export class Journal {
  private readonly parts = new Map<Part, StoredFile & { value: unknown }>();
  private checkpoint: (StoredFile & Checkpoint) | null = null;
  /** The changes from the checkpoint to this base. */
  private saved: { lines: readonly TaskLine[]; changes: Change[] } | null = null;
  /** Every file of this journal that may exist, apart from the record. */
  private readonly files = new Set<string>();

  private constructor(
    private readonly store: PrivateStore,
    readonly id: string,
    readonly release: () => void,
  ) {}

  static async begin(store: PrivateStore): Promise<Journal> {
    const id = `journal-${uniqueId()}`;
    const release = await store.claim(id);
    return release ? new Journal(store, id, release) : Journal.begin(store);
  }

  /** Takes over a journal whose writer is gone. A live writer's is never touched, nor one from a later release. */
  static async adopt(store: PrivateStore): Promise<{ journal: Journal; state: WriterState } | null> {
    const names = await store.list();
    for (const id of names.filter((name) => RECORD_NAME.test(name))) {
      const release = await store.claim(id);
      if (!release) continue;
      const stored = await readJournal(store, id).catch(logged('reading a journal'));
      if (!stored) {
        release();
        continue;
      }
      const journal = new Journal(store, id, release);
      const written = Promise.resolve();
      journal.checkpoint = stored.checkpoint && { ...stored.checkpoint, written };
      for (const [part, file] of stored.parts) journal.parts.set(part, { ...file, written });
      for (const name of names) if (name.startsWith(`${id}.`)) journal.files.add(name);
      return { journal, state: stored.state };
    }
    return null;
  }

  /** Whether any journal in the store, of a live writer or not, holds something that the files lack. */
  static async anyHasUnsavedWork(store: PrivateStore): Promise<boolean> {
    const records = await Promise.all(
      (await store.list()).filter((name) => RECORD_NAME.test(name)).map(store.read),
    );
    return records.some((record) => readJson(HEADER_SCHEMA, record?.split('\n', 1)[0])?.hasUnsavedWork);
  }

  async keep(state: WriterState): Promise<void> {
    const { base, unconfirmedWrite, overtakenWrite, lines, notices } = state;
    const earlier = [...this.files];
    const saved = this.keepBase(base);
    for (const part of PARTS) this.keepPart(part, state[part]);

    const mentioned = idsIn(notices);
    const text = recordText(
      {
        format: base.format,
        checkpoint: this.checkpoint?.name ?? null,
        parts: Object.fromEntries([...this.parts].map(([part, { name }]) => [part, name])),
        isWriting: !!unconfirmedWrite,
        hasUnsavedWork: hasUnsavedWork(state),
        overtakenWrite,
        pendingRemovals: [...state.pendingRemovals],
        tokens: [...state.tokens],
        places: mentioned.size
          ? lines.flatMap(({ id }, index): [number, number][] => (mentioned.has(id) ? [[id, index]] : []))
          : [],
      },
      {
        saved,
        writing: unconfirmedWrite ? changesBetween(base.lines, unconfirmedWrite.lines) : [],
        unsaved: changesBetween((unconfirmedWrite ?? base).lines, lines),
      },
    );
    const inUse = [...this.parts.values(), ...(this.checkpoint ? [this.checkpoint] : [])];
    await Promise.all([...inUse.map(({ written }) => written), this.store.write(this.id, text)]);
    this.removeFiles(
      subtract(
        earlier,
        inUse.map(({ name }) => name),
      ),
    );
  }

  async erase(): Promise<void> {
    this.checkpoint = null;
    this.parts.clear();
    const removal = this.store.remove(this.id);
    this.removeFiles([...this.files]);
    await removal;
  }

  private keepBase({ text, lines }: WriterState['base']): Change[] {
    if (text === null) return [];
    if (this.checkpoint && this.saved?.lines !== lines)
      this.saved = { lines, changes: changesBetween(this.checkpoint.lines, lines) };
    if (this.checkpoint && this.saved && this.saved.changes.length <= MOST_CHANGES_SINCE_CHECKPOINT)
      return this.saved.changes;

    const checkpoint = { ...this.writeFile('checkpoint', text), lines };
    checkpoint.written.catch(() => this.checkpoint === checkpoint && (this.checkpoint = null));
    this.checkpoint = checkpoint;
    this.saved = { lines, changes: [] };
    return [];
  }

  private keepPart(part: Part, value: unknown) {
    if (value === FRESH_STATE[part]) return void this.parts.delete(part);
    if (this.parts.get(part)?.value === value) return;
    const file = { ...this.writeFile(part, JSON.stringify(value)), value };
    this.parts.set(part, file);
    file.written.catch(() => (file.value = undefined));
  }

  private writeFile(kind: Part | 'checkpoint', text: string): StoredFile {
    const name = `${this.id}.${kind}-${uniqueId()}`;
    this.files.add(name);
    return { name, written: this.store[kind === 'checkpoint' ? 'writeInBackground' : 'write'](name, text) };
  }

  // One that is left behind only takes room, and goes after the next start.
  private removeFiles(names: readonly string[]) {
    for (const name of names)
      if (this.files.delete(name)) this.store.remove(name).catch(logged('tidying the journal'));
  }
}

const idsIn = memoizeWeak((notices: Notices) => {
  const ids = new Set<number>();
  withTaskIds(notices, ({ id }) => ids.add(id) && id);
  return ids;
});
