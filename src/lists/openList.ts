import { MutationObserver, type QueryClient, QueryObserver } from '@tanstack/query-core';
import pLimit from 'p-limit';
import { type StoreApi, createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DeviceFolder } from '../device/folders/types';
import { logError, logged } from '../lib/errorLog';
import type { Timing } from '../lib/timing';
import type { Tail } from '../saving/files/archiveFile';
import { FileError, type Folder, type PrivateStore, asFileError } from '../saving/files/fileAccess';
import { archiveNameFor } from '../saving/files/listNames';
import { TaskFile } from '../saving/files/taskFile';
import { listStore } from '../saving/journal/listStore';
import { TodoWriter } from '../saving/todoWriter';
import type { WriterDeps, WriterFiles } from '../saving/writerContext';
import { type Notices, hasUnsavedWork } from '../saving/writerState';
import type { HistoryEntry } from '../todotxt/commands/historyEntry';
import type { TaskLine } from '../todotxt/line/taskLine';
import { ConflictCopies, type ConflictCopy } from './conflictCopies';
import type { UndoStep } from './dispatch';
import { DraftKeeper, type StoredDraft } from './draft';
import { ListHistory } from './history';
import type { KeyValueStore, ListRecord } from './listRecord';

const AFTER_EDIT_MS = 120;
const AFTER_FAILURE_MS = 2000;
const SECOND_READ_MS = 700;
// Whatever the first rows do not need waits this long.
const AFTER_FIRST_READ_MS = 500;

export type ListStatus =
  /** The file has not answered yet. */
  | { kind: 'loading' }
  | { kind: 'ready'; savedAt: Date | null }
  /** The last text read can be worked on. */
  | { kind: 'offline' }
  | { kind: 'notSaved' | 'unreadable'; error: FileError };

export interface ListState {
  record: ListRecord;
  status: ListStatus;
  /** The last text read, with the unsaved edits. */
  lines: readonly TaskLine[];
  savedLines: readonly TaskLine[];
  /** False if a kill would lose the unsaved edits. */
  isJournaled: boolean;
  notices: Notices;
  copies: readonly ConflictCopy[];
  archiveTail: Tail | null;
  history: readonly HistoryEntry[];
}

export type ListFolders = { todo: DeviceFolder; done: DeviceFolder | null };

export interface ListDeps {
  store: PrivateStore;
  keyValues: KeyValueStore;
  timing: Timing;
  queryClient: QueryClient;
  sendToList: WriterDeps['sendToList'];
  listFileNames(): string[];
}

/** Stands in for the archive of a single file until the user has given it a place. */
const NO_FOLDER: Folder = {
  atomic: true,
  list: async () => [],
  size: async () => null,
  read: async () => null,
  write: (name) => Promise.reject(new FileError('missing', name)),
};

const filesOf = ({ todo, done }: ListRecord, folders: ListFolders, timing: Timing): WriterFiles => ({
  todo: new TaskFile(folders.todo, todo.name, timing),
  done: new TaskFile(folders.done ?? NO_FOLDER, done?.name ?? archiveNameFor(todo.name), timing),
});

/** One list: its files, its share of private storage, and when they are read and written. It needs no screen. */
export class OpenList {
  readonly id: string;
  readonly state: StoreApi<ListState>;
  readonly draft: DraftKeeper;
  readonly copies: ConflictCopies;
  readonly undoStack: UndoStep[] = [];
  readonly redoStack: UndoStep[] = [];
  isClosed = false;

  private readonly reader: QueryObserver<null, Error, null, null, string[]>;
  private readonly saver: MutationObserver<void>;
  private readonly chores = pLimit(1);
  private hasAnswered = false;
  private failedReads = 0;
  private readError: FileError | null = null;
  private saveError: FileError | null = null;
  private savedAt: Date | null = null;
  private nextSave: { cancel(): void; wait: number } | undefined;
  private nextRead: Promise<void> | undefined;
  private stopWatching = () => {};
  private releaseDraft: (() => void) | null = null;
  private unplacedDraft: StoredDraft | null = null;

  private constructor(
    public record: ListRecord,
    public folders: ListFolders,
    private files: WriterFiles,
    readonly store: PrivateStore,
    readonly history: ListHistory,
    readonly writer: TodoWriter,
    private readonly deps: ListDeps,
  ) {
    const { keyValues, timing, queryClient, listFileNames } = deps;
    this.id = record.id;
    this.draft = new DraftKeeper(record.id, keyValues, timing);
    this.copies = new ConflictCopies({
      store,
      timing,
      writer,
      history,
      listFileNames,
      files: () => filesOf(this.record, this.folders, timing),
    });
    this.state = createStore(() => this.snapshot());
    this.reader = new QueryObserver(queryClient, {
      queryKey: [record.id, 'todo'],
      queryFn: () => this.read(),
      initialData: null,
      refetchOnMount: false,
    });
    this.saver = new MutationObserver(queryClient, {
      mutationKey: [record.id, 'save'],
      mutationFn: () => this.write(),
    });
  }

  /** Opens its private storage only. `refresh` makes the first read. */
  static async open(record: ListRecord, folders: ListFolders, deps: ListDeps): Promise<OpenList> {
    const { timing, sendToList } = deps;
    const store = listStore(deps.store, record.id, timing);
    const history = new ListHistory(store, timing);
    const files = filesOf(record, folders, timing);
    const writer = await TodoWriter.open(files, {
      store,
      timing,
      history,
      sendToList,
      onChange: () => list.publish(),
    });
    const list = new OpenList(record, folders, files, store, history, writer, deps);
    history.startFrom(writer.state.lines);
    list.draft.follow(writer.state.lines);
    await Promise.all(
      [history.open(writer.journalId), list.resumeDraft()].map((step) =>
        step.catch(logged('opening a list')),
      ),
    );
    return list;
  }

  get lines(): readonly TaskLine[] {
    return this.writer.state.lines;
  }

  get name(): string {
    return this.files.todo.name;
  }

  /** Reads the file. A read that is under way may have missed a change, so one more follows it. Never rejects. */
  refresh(): Promise<void> {
    const read = async () => void (await this.reader.refetch({ cancelRefetch: false }));
    if (this.deps.queryClient.getQueryState([this.id, 'todo'])?.fetchStatus !== 'fetching') return read();
    return (this.nextRead ??= read().then(() => {
      this.nextRead = undefined;
      return read();
    }));
  }

  /** Never rejects: a failure shows in the status, and is retried. */
  async save(): Promise<void> {
    this.nextSave?.cancel();
    this.nextSave = undefined;
    if (!this.isClosed) await this.saver.mutate().catch(logged('saving'));
  }

  saveSoon(wait = AFTER_EDIT_MS): void {
    if (this.isClosed || (this.nextSave && this.nextSave.wait <= wait)) return;
    this.nextSave?.cancel();
    this.nextSave = { cancel: this.deps.timing.after(wait, () => void this.save()), wait };
  }

  /** All that follows a read: the history, the day's version, closed tabs' edits, done.txt and conflict copies. */
  async tidyUp(): Promise<void> {
    if (this.chores.pendingCount) return;
    await this.chores(async () => {
      if (this.isClosed) return;
      await this.history.load();
      await this.writer.refreshArchive().catch(logged('reading the archive'));
      await this.copies.scan().catch(logged('looking for conflict copies'));
      this.publish();
      if (!this.saveError && !this.nextSave) await this.save();
    });
  }

  /** For a changed setting, or the same list found in another place. */
  async update(record: ListRecord, folders = this.folders): Promise<void> {
    const hasMoved = folders !== this.folders;
    Object.assign(this, { record, folders });
    if (hasMoved) {
      await this.writer.relocate((this.files = filesOf(record, folders, this.deps.timing)));
      this.watch();
      await this.refresh();
    }
    this.publish();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.stopWatching();
    this.nextSave?.cancel();
    this.releaseDraft?.();
    await this.writer.close();
    this.deps.queryClient.removeQueries({ queryKey: [this.id] });
  }

  publish(): void {
    const snapshot = this.snapshot();
    if (!shallow(snapshot, this.state.getState())) this.state.setState(snapshot);
    this.draft.follow(this.lines);
  }

  private snapshot(): ListState {
    const { lines, base, notices, archive } = this.writer.state;
    const [status, earlier] = [this.status(), this.state?.getState().status];
    return {
      record: this.record,
      status: earlier && shallow(status, earlier) ? earlier : status,
      lines,
      savedLines: base.lines,
      isJournaled: this.writer.isJournaled,
      notices,
      copies: this.copies.all,
      archiveTail: archive.tail,
      history: this.history.entries,
    };
  }

  private status(): ListStatus {
    const { readError, saveError, savedAt } = this;
    if (!this.hasAnswered) return { kind: 'loading' };
    if (readError?.problem === 'notDownloaded' && this.writer.state.base.text !== null)
      return { kind: 'offline' };
    if (readError) return { kind: 'unreadable', error: readError };
    return saveError ? { kind: 'notSaved', error: saveError } : { kind: 'ready', savedAt };
  }

  /** A draft in another browser tab is still being typed, so only the first tab takes up a stored one. */
  private async resumeDraft() {
    const [release, stored] = await Promise.all([this.store.claim('draft'), this.draft.readStored()]);
    this.releaseDraft = release;
    if (release && stored && !this.draft.resume(stored)) this.unplacedDraft = stored;
  }

  private async read(): Promise<null> {
    const { timing } = this.deps;
    const isFirstAnswer = !this.hasAnswered;
    if (this.isClosed) return null;
    try {
      const hadNoText = this.writer.state.base.text === null;
      await this.writer.refresh();
      if (hadNoText) this.history.startFrom(this.writer.state.base.lines);
      if (this.unplacedDraft && !this.draft.resume(this.unplacedDraft)) {
        await this.history.load();
        this.draft.resumeFrom(this.history.entries, this.unplacedDraft);
      }
      if (hasUnsavedWork(this.writer.state) && (this.readError || !this.saveError)) this.saveSoon();
      Object.assign(this, { hasAnswered: true, failedReads: 0, readError: null, unplacedDraft: null });
      timing.after(isFirstAnswer && !hadNoText ? AFTER_FIRST_READ_MS : 0, () => void this.tidyUp());
      return null;
    } catch (thrown) {
      const error = asFileError(thrown);
      // One failure can be a sync tool at work. At launch there is nothing to show meanwhile, though.
      const isBelieved =
        ++this.failedReads > 1 ||
        error.problem === 'notDownloaded' ||
        (isFirstAnswer && error.problem !== 'failed');
      if (!isBelieved) timing.after(SECOND_READ_MS, () => void this.refresh());
      else if (error.problem !== this.readError?.problem)
        Object.assign(this, { hasAnswered: true, readError: error });
      logError('reading', error);
      throw error;
    } finally {
      if (isFirstAnswer && this.hasAnswered) this.watch();
      this.publish();
    }
  }

  private async write(): Promise<void> {
    this.history.flush();
    const wasOwed = hasUnsavedWork(this.writer.state);
    try {
      await this.writer.save();
      this.saveError = null;
      if (wasOwed) this.savedAt = this.deps.timing.now();
    } catch (error) {
      this.saveError = asFileError(error);
      // While the file cannot be read, the next good read is the moment to try again.
      if (!this.readError) {
        this.saveSoon(AFTER_FAILURE_MS);
        this.deps.timing.after(0, () => void this.refresh());
      }
      throw error;
    } finally {
      this.publish();
    }
  }

  /** The subscription has react-query read again whenever the app returns to the front. */
  private watch() {
    this.stopWatching();
    if (this.isClosed) return;
    const stops = [this.folders.todo.watch(() => void this.refresh()), this.reader.subscribe(() => {})];
    this.stopWatching = () => stops.forEach((stop) => stop());
  }
}
