import { addition } from '../../src/todotxt/commands/edits';
import { TodoWriter } from '../../src/saving/todoWriter';
import { rawsOf } from '../../src/todotxt/line/taskLine';
import { ManualTiming } from '../stand-ins/manualTiming';
import { MemoryFolder } from '../stand-ins/memoryFolder';
import { MemoryStore } from '../stand-ins/memoryStore';

/** A writer over the stand-ins, that can be killed and started again. */
export class Desk {
  store = new MemoryStore();
  timing = new ManualTiming();

  static async with(files) {
    const desk = new Desk();
    desk.folder = new MemoryFolder(typeof files === 'string' ? { 'todo.txt': files } : files);
    await desk.restart();
    return desk;
  }

  async restart() {
    this.process?.kill();
    this.process = this.store.process();
    this.writer = await TodoWriter.open(this.folder, { store: this.process, timing: this.timing });
    await this.writer.refresh();
    await this.writer.save();
  }

  async secondTab() {
    const tab = Object.assign(new Desk(), this, { process: null });
    await tab.restart();
    return tab;
  }

  shown() {
    return rawsOf(this.writer.state.lines);
  }

  add(raw) {
    return this.writer.edit([addition(raw)]);
  }

  set(index, raw) {
    return this.writer.edit([{ id: this.writer.state.lines[index].id, raw }]);
  }

  undo(effects) {
    return this.writer.edit(this.writer.reversalOf(effects).edits);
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
      this.writer[job]();
    });
  }
}
