import { QueryClient } from '@tanstack/query-core';
import { Dispatcher } from '../../src/lists/dispatch';
import { migrateFormat1 } from '../../src/lists/migrateFormat1';
import { OpenLists } from '../../src/lists/openLists';
import { redoLostChanges, settleDispute } from '../../src/saving/merge/recovery';
import { completeTasks, reopenTasks } from '../../src/todotxt/commands/completion';
import { addTasks, deleteTasks, editTasks } from '../../src/todotxt/commands/editing';
import { ARCHIVE } from '../../src/todotxt/commands/edits';
import { rawsOf } from '../../src/todotxt/line/taskLine';
import { untouchedText } from '../../src/todotxt/line/typing';
import { ManualTiming } from '../stand-ins/manualTiming';
import { MemoryFolder, memoryFolders } from '../stand-ins/memoryFolder';
import { MemoryStore } from '../stand-ins/memoryStore';

const QUERY_OPTIONS = { networkMode: 'always', retry: false, gcTime: Infinity };

export const folderWith = (files) =>
  new MemoryFolder(typeof files === 'string' ? { 'todo.txt': files } : files);

/** The lists and the dispatch over the stand-ins, with no screen. It can be killed and started again. */
export class Desk {
  store = new MemoryStore();
  timing = new ManualTiming();
  reports = [];
  /** Runs before each write to private storage, and may throw. */
  beforeStoring = () => {};

  static async with(files, settings) {
    const desk = Object.assign(new this(), settings);
    await desk.restart();
    await desk.open((desk.folder ??= folderWith(files)));
    return desk;
  }

  async start() {
    this.process?.kill();
    const store = (this.process = this.store.process((...write) => this.beforeStoring(...write)));
    const queryClient = new QueryClient({
      defaultOptions: { queries: QUERY_OPTIONS, mutations: QUERY_OPTIONS },
    });
    const deps = {
      store,
      keyValues: store.keyValues,
      timing: this.timing,
      folders: memoryFolders,
      queryClient,
    };
    await migrateFormat1(deps);
    this.lists = new OpenLists(deps);
    this.dispatcher = new Dispatcher({ lists: this.lists, timing: this.timing, autoArchive: () => true });
    this.dispatcher.onReport((report) => this.reports.push(report));
    await this.lists.start((firstRead) => firstRead);
    await this.lists.allRead;
  }

  async restart() {
    await this.start();
    await this.settle();
  }

  /** Does all that the timers would. */
  async settle() {
    for (const list of this.lists.lists) {
      await list.refresh();
      await list.save();
      await list.tidyUp();
    }
    await this.lists.sweep();
    await new Promise(setImmediate);
  }

  async open(folder, name = 'todo.txt', inPlaceOf = null) {
    const list = await this.lists.add({ folder, name }, name.replace(/(todo)?\.txt/, 'done.txt'), inPlaceOf);
    await this.settle();
    return list;
  }

  changeFolder = (folder) => this.open(folder, 'todo.txt', this.list);

  async secondTab() {
    const tab = Object.assign(new Desk(), { store: this.store, timing: this.timing, folder: this.folder });
    await tab.restart();
    return tab;
  }

  get list() {
    return this.lists.current;
  }

  get writer() {
    return this.list.writer;
  }

  get notices() {
    return this.writer.state.notices;
  }

  get refusal() {
    return this.reports.at(-1)?.refusal;
  }

  shown = () => rawsOf(this.list.lines);
  run = (command) => this.dispatcher.dispatch(this.list, command) && this.reports.at(-1)?.step;
  add = (...raws) => this.run(addTasks(raws));
  id = (index) => this.list.lines.at(index).id;
  set = (index, raw) =>
    this.run(raw === null ? deleteTasks([this.id(index)]) : editTasks([this.id(index)], () => raw));
  tick = (index) => this.run(completeTasks([this.id(index)]));
  untick = (index) => this.run(reopenTasks([this.id(index)]));
  undo = (step) => this.dispatcher.undo(step);
  archive = () =>
    this.dispatcher.transfer(
      this.list.lines.filter(({ completed }) => completed).map(({ id }) => id),
      ARCHIVE,
    );

  type(index, text, place = 'tasks') {
    this.list.draft.open(this.list.lines.at(index), place);
    this.list.draft.change({ typed: untouchedText(text) });
  }

  submit = () => this.dispatcher.commitDraft(this.list, true);

  /** Changes the files from outside, and lets the app see it. */
  async elsewhere(todo, done) {
    if (done !== undefined) this.folder.put('done.txt', done);
    if (todo !== undefined) this.folder.put('todo.txt', todo);
    await this.settle();
  }

  bringBack() {
    this.dispatcher.commitDrafts();
    this.run(redoLostChanges(this.notices.lostChanges));
    this.writer.changeNotices({ lostChanges: [] });
  }

  answer(answer, dispute = this.notices.disputes[0]) {
    this.run(settleDispute(dispute, answer));
    this.writer.changeNotices({ disputes: this.notices.disputes.filter((other) => other !== dispute) });
  }

  pendingCopies = () => this.list.copies.all.filter(({ isPending }) => isPending);

  async mergeCopies() {
    const copies = this.pendingCopies();
    this.run(await this.list.copies.mergeCommand(copies));
    this.list.copies.markHandled(copies);
    await this.settle();
  }

  /** Runs a job until it writes that file, leaves `leave(bytes)` in the file, and never returns from the write. */
  dieWriting(job, fileName, leave) {
    return new Promise((died) => {
      this.folder.beforeWrite = (name, bytes) => {
        if (name !== fileName) return;
        this.folder.beforeWrite = () => {};
        if (leave(bytes) === null) this.folder.files.delete(name);
        else this.folder.put(name, leave(bytes));
        return new Promise(() => died());
      };
      job();
    });
  }
}
