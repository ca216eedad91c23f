// One seeded life of a todo.txt and a second list: a user, an outside writer, bad writes and crashes, then an audit.
// Every task has a unique word (k7z). The user stamps each edit u:Nz and the outside writer o:Nz.
import { ListHistory } from '../../src/lists/history';
import { TaskFile } from '../../src/saving/files/taskFile';
import { ARCHIVE, addition } from '../../src/todotxt/commands/edits';
import { undoEntry } from '../../src/todotxt/commands/undo';
import { FileError, sameBytes } from '../../src/saving/files/fileAccess';
import { linesOf } from '../../src/saving/files/fileText';
import { listStore } from '../../src/saving/journal/listStore';
import { TodoWriter } from '../../src/saving/todoWriter';
import { complete, reopen, setPriority, setTag } from '../../src/todotxt/line/lineEdits';
import { ManualTiming } from '../stand-ins/manualTiming';
import { MemoryFolder } from '../stand-ins/memoryFolder';
import { MemoryStore } from '../stand-ins/memoryStore';
import { seeded } from './seeded.mjs';

const FILES = ['todo.txt', 'done.txt', 'other.txt'];

const never = () => new Promise(() => {});
const taskOf = (raw) => /k\d+z/.exec(raw)?.[0];
const stampOf = (raw, side) => new RegExp(`${side}:\\d+z`).exec(raw)?.[0];

class Life {
  folder = new MemoryFolder();
  store = new MemoryStore();
  timing = new ManualTiming();
  log = [];
  steps = 0;
  serial = 0;
  calm = false;
  /** By side, then by task: the stamp that must survive. */
  owed = { u: new Map(), o: new Map() };
  deleted = { u: new Set(), o: new Set() };
  /** Files whose last write was torn. */
  torn = new Set();
  scrambled = false;

  constructor(seed, crashAt) {
    Object.assign(this, seeded(seed), { crashAt });
    this.put(
      'todo.txt',
      Array.from({ length: this.below(6) }, () => this.stamp(this.newTask(), 'o')),
    );
    if (this.chance(0.5)) this.put('done.txt', [this.stamp(`x 2030-01-01 ${this.newTask()}`, 'o')]);
    this.put('other.txt', [this.stamp(this.newTask(), 'o')]);
  }

  lines = (name) => linesOf(this.folder.text(name) ?? '');
  put = (name, raws) => this.folder.put(name, raws.map((raw) => `${raw}\n`).join(''));
  newTask = () => `Prüfen k${++this.serial}z`;

  stamp(raw, side) {
    const stamped = setTag(raw, side, `${++this.serial}z`);
    if (side === 'o') this.owed.o.set(taskOf(raw), stampOf(stamped, 'o'));
    return stamped;
  }

  vary(raw) {
    if (raw.startsWith('x ')) return this.chance(0.5) ? reopen(raw) : raw;
    return this.pick([complete(raw, '2030-01-14'), setPriority(raw, this.pick([...'AB'])), raw]);
  }

  /** Whoever deletes a line gives up the stamps that they saw on it. */
  forget(raw) {
    for (const side of ['u', 'o']) {
      if (this.owed[side].get(taskOf(raw)) === stampOf(raw, side)) this.owed[side].delete(taskOf(raw));
    }
  }

  userActs() {
    const { writer, process } = this;
    if (!writer || !process.alive || !this.listShown) return;
    const line = this.pick(writer.state.lines);
    let edits = [addition(this.stamp(this.newTask(), 'u'))];
    if (this.lastEntry && this.chance(0.15)) {
      edits =
        undoEntry(this.lastEntry)({ lines: writer.state.lines, history: this.history.entries }).edits ?? [];
      edits = edits.map((edit) => ({ ...edit, raw: edit.raw && this.stamp(edit.raw, 'u') }));
    } else if (line && this.chance(0.7)) {
      edits = [{ id: line.id, raw: this.chance(0.25) ? null : this.stamp(this.vary(line.raw), 'u') }];
    }
    this.lastEntry = writer.apply({ edits, outcome: { kind: 'edited', count: 1, title: '' } });
    if (!process.alive) return;
    for (const change of this.lastEntry?.changes ?? []) {
      // Redoing a deletion reaches a line that has been archived since.
      const { after, returnsFrom } = change;
      const before = change.before ?? (after ? null : returnsFrom.raw);
      this.log.push(`user: ${before} -> ${after}`);
      if (before) this.forget(after?.includes(stampOf(before, 'o')) ? '' : before);
      if (after) this.owed.u.set(taskOf(after), stampOf(after, 'u'));
      else this.deleted.u.add(before);
      // Deleting a task also gives up whatever a torn write had cut from its line.
      for (const side of !after && this.scrambled ? 'uo' : '')
        if (!stampOf(before, side)) this.owed[side].delete(taskOf(before));
    }
  }

  outsiderActs() {
    const text = this.folder.text();
    if (text === null || text.includes('\uFFFD') || (this.torn.has('todo.txt') && this.chance(0.8))) return;
    this.scrambled ||= this.torn.has('todo.txt');
    const raws = this.lines('todo.txt');
    const at = this.below(raws.length);
    const act = raws.length ? this.pick(['add', 'edit', 'edit', 'delete', 'move']) : 'add';
    if (act === 'add') raws.push(this.stamp(this.newTask(), 'o'));
    if (act === 'edit') raws[at] = this.stamp(this.vary(raws[at]), 'o');
    if (act === 'move') raws.unshift(...raws.splice(at, 1));
    if (act === 'delete') {
      const [raw] = raws.splice(at, 1);
      this.forget(raw);
      // Until a write is confirmed, a deletion cannot be told from that write failing, so the line stays.
      if (!this.writeInDoubt()) this.deleted.o.add(raw);
    }
    this.log.push(`outside ${act}: ${raws.join(' | ')}`);
    this.put('todo.txt', raws);
  }

  writeInDoubt() {
    return [...this.store.texts].some(
      ([name, text]) => /^journal-\w+$/.test(name) && text.includes('"isWriting":true'),
    );
  }

  /** A file that is the start of a failed write is written again, even if a deletion made it so. */
  excuseCutOff() {
    if (!this.deleted.o.size || !this.meant || !this.writeInDoubt()) return;
    const meant = Buffer.from(this.meant).toString();
    if (meant.startsWith(this.folder.text() ?? ''))
      for (const raw of linesOf(meant)) this.deleted.o.delete(raw);
  }

  mayCrash(process, where) {
    const crashes = this.crashAt === undefined ? this.chance(0.015) : this.steps === this.crashAt;
    this.steps++;
    if (this.calm || !crashes) return;
    this.log.push(`crash ${where}`);
    process.kill();
    this.onCrash();
  }

  /** Anything can happen between two calls to the folder. */
  async meanwhile(process, where) {
    if (process.alive && !this.calm) {
      if (this.chance(0.1)) this.userActs();
      if (this.chance(0.06)) this.outsiderActs();
      if (process.alive) this.mayCrash(process, where);
    }
    if (!process.alive) await never();
  }

  async write(process, name, bytes, expected) {
    if (name === 'todo.txt') this.meant = bytes;
    await this.meanwhile(process, 'before a write');
    const fault =
      !this.calm && this.chance(0.2) && this.pick(['refused', 'slow', 'torn', 'gone', 'unconfirmed']);
    if (fault === 'slow') {
      this.timing.runOut();
      for (let turn = this.below(60); turn > 0; turn--) await null;
    }
    if (!process.alive) await never();
    if (fault === 'refused') throw new FileError('failed', name);
    if (!sameBytes(this.folder.files.get(name) ?? null, expected)) return false;

    this.folder.put(name, bytes.slice(0, fault === 'torn' ? this.below(bytes.length) : undefined));
    if (fault === 'gone') this.folder.files.delete(name);
    this.torn[fault === 'torn' || fault === 'gone' ? 'add' : 'delete'](name);
    this.log.push(`write ${name} ${fault || ''}: ${this.lines(name).join(' | ')}`);
    await this.meanwhile(process, 'after a write');
    if (fault && fault !== 'slow') throw new FileError('failed', name);
    return true;
  }

  async start() {
    const process = this.store.process((name) =>
      this.mayCrash(process, `before keeping ${name.split('.')[1]}`),
    );
    const folder = {
      list: () => this.folder.list(),
      size: (name) => this.folder.size(name),
      write: (...args) => this.write(process, ...args),
      read: async (name) => {
        await this.meanwhile(process, 'before a read');
        this.excuseCutOff();
        if (!this.calm && this.chance(0.02)) throw new FileError('notDownloaded', name);
        return this.folder.read(name);
      },
    };
    Object.assign(this, { process, writer: null, listShown: false, lastEntry: null });
    const { timing } = this;
    const open = async (store, [todo, done], sendToList) => {
      const files = { todo: new TaskFile(folder, todo, timing), done: new TaskFile(folder, done, timing) };
      const history = new ListHistory(store, timing);
      const writer = await TodoWriter.open(files, { store, timing, history, sendToList });
      history.startFrom(writer.state.lines);
      await history.open(writer.journalId);
      return { writer, history };
    };
    const other = await open(listStore(process, 'other', timing), ['other.txt', 'other.done.txt']);
    Object.assign(
      this,
      await open(process, ['todo.txt', 'done.txt'], (_, move, token) => other.writer.receive(move, token)),
    );
  }

  async attempt(job) {
    if (!this.process?.alive) await this.start();
    this.log.push(job);
    const { writer } = this;
    const crashed = new Promise((resolve) => (this.onCrash = resolve));
    const destination = { archive: ARCHIVE, move: 'other' }[job];
    const isLeaving = ({ raw, completed }) => (job === 'archive' ? completed : /k\d*[137]z/.test(raw));
    const finished = (
      destination ? writer.transfer(destination, isLeaving).then(() => writer.save()) : writer[job]()
    ).then(
      () => (this.listShown ||= writer === this.writer),
      (error) => {
        if (!(error instanceof FileError) || this.calm) throw error;
      },
    );
    await Promise.race([finished, crashed]);
  }

  audit() {
    const { lines, notices } = this.writer.state;
    const saved = FILES.flatMap(this.lines);
    const offered = [...saved, ...notices.lostChanges.map(({ raw }) => raw)].join('\n');
    const faults = [];
    const holding = {
      u: this.scrambled ? offered : saved.join('\n'),
      o: offered + JSON.stringify(notices.disputes),
    };
    for (const side of ['u', 'o']) {
      for (const stamp of this.owed[side].values())
        if (!holding[side].includes(stamp)) faults.push(`lost ${stamp}`);
    }
    if (lines.map(({ raw }) => raw).join() !== this.lines('todo.txt').join())
      faults.push('list and file differ');
    // An outside edit to a torn file leaves fragments of lines, which the two checks below cannot judge.
    if (this.scrambled) return faults;
    if (new Set(saved.map(taskOf)).size < saved.length) faults.push('doubled');
    // A line deleted outside while it was on its way out rightly ends in the other file.
    const back = [
      ...saved.filter((raw) => this.deleted.u.has(raw)),
      ...this.lines('todo.txt').filter((raw) => this.deleted.o.has(raw)),
    ];
    if (back.length) faults.push(`came back: ${back}`);
    return faults;
  }
}

/** With `crashAt`, the app dies at exactly that step; without, at random. Answers the number of steps. */
export async function liveOneLife(seed, crashAt) {
  const life = new Life(seed, crashAt);
  await life.attempt('refresh');
  for (let round = 0; round < 8; round++) {
    for (let acts = life.below(3); acts > 0; acts--) life.userActs();
    if (life.chance(0.4)) life.outsiderActs();
    await life.attempt(life.pick(['save', 'save', 'refresh', 'archive', 'move']));
  }
  const { steps } = life;
  life.calm = true;
  await life.attempt('refresh');
  await life.attempt('save');

  const faults = life.audit();
  if (faults.length) {
    const files = FILES.map((name) => `${name}: ${life.lines(name).join(' | ')}`);
    throw new Error(
      [`seed ${seed}, crash at ${crashAt}: ${faults.join(', ')}`, ...life.log, ...files].join('\n'),
    );
  }
  return steps;
}
