import pLimit from 'p-limit';
import { type StoreApi, createStore } from 'zustand/vanilla';
import type { DeviceFolder, Folders } from '../device/folders/types';
import { logged } from '../lib/errorLog';
import { uniqueId } from '../lib/text';
import { ONE_DAY_MS } from '../lib/timing';
import { FileError } from '../saving/files/fileAccess';
import { type FileKind, archiveNameFor, sameFileName } from '../saving/files/listNames';
import { Journal } from '../saving/journal/journal';
import { listStore } from '../saving/journal/listStore';
import { DAYS_KEPT } from '../saving/journal/versions';
import { hasUnsavedWork } from '../saving/writerState';
import { stepsOf } from '../todotxt/commands/historyEntry';
import { draftKey } from './draft';
import { type FilePlace, type ListRecord, changeListRecords, readListRecords } from './listRecord';
import { type ListDeps, type ListFolders, OpenList } from './openList';

export const MOST_LISTS = 20;

const SWEEP_EVERY_MS = 3000;

/** A file that the user has chosen. */
export interface FileChoice {
  folder: DeviceFolder;
  name: string;
}

export interface ListsDeps extends Pick<ListDeps, 'store' | 'keyValues' | 'timing' | 'queryClient'> {
  folders: Pick<Folders, 'recall' | 'forget'>;
}

export interface ListsState {
  /** In the order in which they were added. */
  lists: readonly OpenList[];
  current: OpenList | null;
}

/** The user's lists. One that the user has left stays known for a while, and open for as long as it has edits to save. */
export class OpenLists {
  readonly state = createStore<ListsState>(() => ({ lists: [], current: null }));
  /** Settles once every list has been opened, and each file has answered or failed. */
  allRead: Promise<unknown> = Promise.resolve();
  /** Until then, some lists' tasks are not known at all. */
  areAllOpen = false;
  private records: ListRecord[] = [];
  private readonly opened = new Map<string, Promise<OpenList | null>>();
  private readonly folderKeys = new WeakMap<DeviceFolder, string>();
  private readonly queue = pLimit(1);
  private cancelSweep = () => {};

  constructor(private readonly deps: ListsDeps) {}

  get lists(): readonly OpenList[] {
    return this.state.getState().lists;
  }

  get current(): OpenList | null {
    return this.state.getState().current;
  }

  /** Opens the current list and begins to read it. The others follow once `beforeOthers` has settled. */
  async start(beforeOthers: (firstRead: Promise<void>) => Promise<unknown>): Promise<void> {
    const stored = await readListRecords(this.deps.keyValues);
    this.records = stored?.lists ?? [];
    const active = this.records.filter(({ leftAt }) => !leftAt);
    const first = active.find(({ id }) => id === stored?.current) ?? active[0];
    const current = first ? await this.open(first) : null;
    if (current) this.state.setState({ lists: [current], current });

    const firstRead = current?.refresh() ?? Promise.resolve();
    const wait = beforeOthers(firstRead);
    const opening = this.queue(async () => {
      await wait;
      const lists = (await Promise.all(active.map((record) => this.open(record)))).filter(
        (list) => list !== null,
      );
      this.areAllOpen = true;
      this.state.setState({ lists, current: this.current ?? lists[0] ?? null });
      this.sweepSoon(0);
      return lists;
    });
    this.allRead = opening.then((lists) =>
      Promise.all(lists.map((list) => (list === current ? firstRead : list.refresh()))),
    );
  }

  /** Calls back whenever the lists change, or this store of any of them does. */
  subscribeToEach(
    storeOf: (list: OpenList) => Pick<StoreApi<unknown>, 'subscribe'>,
    listener: () => void,
  ): void {
    let stops: (() => void)[] = [];
    this.state.subscribe(({ lists }) => {
      stops.forEach((stop) => stop());
      stops = lists.map((list) => storeOf(list).subscribe(listener));
      listener();
    });
  }

  /** The list that holds this task, or last held it. */
  listOf(taskId: number): OpenList | null {
    const { lists, current } = this.state.getState();
    if (lists.length === 1) return current;
    return (
      lists.find(({ lines }) => lines.some(({ id }) => id === taskId)) ??
      lists.find(({ history }) => stepsOf(history.entries, taskId).length) ??
      current
    );
  }

  /** The list, left or not, that has this file as its todo or its done file. */
  async recordWith(kind: FileKind, { folder, name }: FileChoice): Promise<ListRecord | undefined> {
    for (const record of this.records) {
      const place = record[kind];
      const own = place && sameFileName(place.name, name) && (await this.deps.folders.recall(place.folder));
      if (own && (await own.holdsSameFile(folder, name).catch(logged('comparing files')))) return record;
    }
    return undefined;
  }

  select(list: OpenList): void {
    this.state.setState({ current: list });
    changeListRecords(this.deps.keyValues, { current: list.id }).catch(
      logged('remembering the current list'),
    );
  }

  /** Makes this file the current list. A file that is or was a list is that list again, with all that it had. */
  add(todo: FileChoice, doneName: string | null, inPlaceOf?: OpenList | null): Promise<OpenList> {
    return this.queue(async () => {
      const known = await this.recordWith('todo', todo);
      const place = await this.remember(todo);
      // An archive beside the file is reached in the same way as the file, unless that way leads to one file only.
      const besideIt = known?.done?.folder === known?.todo.folder && !todo.folder.onlyFile;
      const done =
        known?.done && !besideIt ? known.done : doneName && { ...place, name: known?.done?.name ?? doneName };
      const record = {
        id: known?.id ?? uniqueId(),
        inToday: known?.inToday ?? true,
        todo: place,
        done: done || null,
      };

      const wasOpen = await this.opened.get(record.id);
      const folders = await this.foldersOf(record, todo.folder);
      await this.put(record);
      const list = wasOpen ?? (await this.open(record, folders));
      if (!list) throw new FileError('noJournal', todo.name);
      await (wasOpen ? list.update(record, folders) : list.refresh());

      const leaving = inPlaceOf === list ? null : inPlaceOf;
      if (leaving) await this.leave(leaving);
      const lists = [...new Set([...this.lists, list])].filter((each) => each !== leaving);
      const placeOf = ({ id }: OpenList) => this.records.findIndex((each) => each.id === id);
      this.state.setState({
        lists: lists.sort((one, other) => placeOf(one) - placeOf(other)),
        current: list,
      });
      this.select(list);
      return list;
    });
  }

  /** Its files stay as they are, and its unsaved edits still go to them. */
  remove(list: OpenList): Promise<void> {
    return this.queue(async () => {
      await this.leave(list);
      const lists = this.lists.filter((each) => each !== list);
      this.state.setState({ lists, current: this.current === list ? (lists[0] ?? null) : this.current });
    });
  }

  /** For the same list in another place, or a place for its archive. */
  async relocate(list: OpenList, change: Partial<Record<FileKind, FileChoice>>): Promise<void> {
    const record = { ...list.record };
    const folders = { ...list.folders };
    for (const kind of ['todo', 'done'] as const) {
      const choice = change[kind];
      if (choice) [record[kind], folders[kind]] = [await this.remember(choice), choice.folder];
    }
    await this.put(record);
    await list.update(record, folders);
  }

  async setInToday(list: OpenList, inToday: boolean): Promise<void> {
    await list.update({ ...list.record, inToday });
    await this.put(list.record);
  }

  /** Saves what lists that were left still owe, from this tab or a closed one, and forgets them after a while. */
  sweep(): Promise<void> {
    return this.queue(async () => {
      const { store, timing } = this.deps;
      for (const record of this.records.filter(({ leftAt }) => leftAt)) {
        const list = await this.opened.get(record.id);
        if (
          (list && hasUnsavedWork(list.writer.state)) ||
          (await Journal.anyHasUnsavedWork(listStore(store, record.id, timing)))
        ) {
          // Not awaited, so that a folder that hangs holds up no other.
          void (list ?? (await this.open(record)))?.save();
        } else if (list) {
          this.opened.delete(record.id);
          await list.close();
        } else if (timing.now().getTime() - (record.leftAt ?? 0) > DAYS_KEPT * ONE_DAY_MS)
          await this.forget(record);
      }
    });
  }

  private sweepSoon(wait = SWEEP_EVERY_MS) {
    this.cancelSweep();
    if (!this.records.some(({ leftAt }) => leftAt)) return;
    const sweep = () =>
      this.sweep()
        .catch(logged('saving a list that was left'))
        .then(() => this.sweepSoon());
    this.cancelSweep = this.deps.timing.after(wait, sweep);
  }

  private async leave(list: OpenList) {
    await list.update({ ...list.record, leftAt: this.deps.timing.now().getTime() });
    await this.put(list.record);
    this.sweepSoon();
  }

  private async forget({ id, todo, done }: ListRecord) {
    const { store, timing, keyValues, folders } = this.deps;
    const own = listStore(store, id, timing);
    for (const name of await own.list()) await own.remove(name);
    await keyValues.removeItem(draftKey(id));
    this.records = this.records.filter((record) => record.id !== id);
    await changeListRecords(keyValues, { forget: id });
    const inUse = this.records.flatMap((record) => [record.todo.folder, record.done?.folder]);
    for (const key of [todo.folder, done?.folder]) if (key && !inUse.includes(key)) await folders.forget(key);
  }

  /** Every list that is still known, left or not. */
  knownIds(): string[] {
    return this.records.map(({ id }) => id);
  }

  private async put(record: ListRecord) {
    await changeListRecords(this.deps.keyValues, { put: [record] });
    this.records = [...new Map([...this.records, record].map((each) => [each.id, each])).values()];
  }

  private async remember({ folder, name }: FileChoice): Promise<FilePlace> {
    const key = this.folderKeys.get(folder) ?? `folder-${uniqueId()}`;
    if (!this.folderKeys.has(folder)) await folder.remember(key);
    this.folderKeys.set(folder, key);
    return { folder: key, name };
  }

  private async foldersOf(record: ListRecord, known?: DeviceFolder): Promise<ListFolders> {
    const recall = async ({ folder: key, name }: FilePlace) => {
      const folder = await this.deps.folders.recall(key);
      if (!folder) throw new FileError('revoked', name);
      this.folderKeys.set(folder, key);
      return folder;
    };
    const todo = known ?? (await recall(record.todo));
    return {
      todo,
      done: record.done && (record.done.folder === record.todo.folder ? todo : await recall(record.done)),
    };
  }

  /** Null if its folder has been forgotten, or private storage cannot be read. */
  private open(record: ListRecord, folders?: ListFolders): Promise<OpenList | null> {
    const deps: ListDeps = {
      ...this.deps,
      listFileNames: () =>
        this.records.flatMap(({ todo, done }) => [todo.name, done?.name ?? archiveNameFor(todo.name)]),
      sendToList: async (id, move, token) => {
        const target = this.records.find((each) => each.id === id);
        const list = target && (await this.open(target));
        if (!list) throw new FileError('missing', target?.todo.name);
        await list.writer.receive(move, token);
      },
    };
    const open = async () => OpenList.open(record, folders ?? (await this.foldersOf(record)), deps);
    if (!this.opened.has(record.id)) this.opened.set(record.id, open().catch(logged('opening a list')));
    return this.opened.get(record.id)!;
  }
}
