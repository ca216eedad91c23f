// One seeded day of two devices that share a list. After each clash, and at the end, every offer is
// accepted on both. Then the oracle audits the files.
import { onLoggedError } from '../../../src/lib/errorLog';
import { memoryFolders } from '../../stand-ins/memoryFolder';
import { Desk, folderWith } from '../desk';
import { seeded } from '../seeded.mjs';
import { Oracle, lineOf } from './oracle';
import { SyncTool } from './syncTool';

const STEPS = 16;
const MOST_CLOSING_ROUNDS = 4;

const linesIn = (folder, name) => (folder.text(name) ?? '').split('\n').filter(Boolean);
const asFile = (raws) => raws.map((raw) => `${raw}\n`).join('');
const isDone = (raw) => raw.startsWith('x ');

class Life {
  oracle = new Oracle();
  log = [];
  serial = 0;
  round = 0;
  taken = new Set();

  async begin(seed) {
    Object.assign(this, seeded(seed));
    memoryFolders.clear();
    // A line that differs from another by its date alone is never added later: nobody could tell it from a postponement.
    const first = this.oracle.tasks.filter(
      ({ mark }, index) => index < 8 || mark?.startsWith('due:') || this.chance(0.7),
    );
    for (const task of first) this.oracle.noteAdded(task);
    const text = asFile(first.flatMap((task) => Array(task.twins).fill(lineOf(task))));
    // Most of the day goes to a few tasks, so that the devices meet.
    const start = this.below(this.oracle.tasks.length - 4);
    this.busy = this.oracle.tasks.slice(start, start + 5);

    this.devices = [];
    for (const name of 'ab') {
      const desk = await Desk.with({ 'todo.txt': text, 'done.txt': '' }, { name });
      desk.main = desk.list;
      desk.other = await desk.open(folderWith({ 'other.txt': '' }), 'other.txt');
      desk.lists.select(desk.main);
      await desk.settle();
      this.devices.push(desk);
    }
    this.tool = new SyncTool(
      this.devices.map(({ folder }) => folder),
      this.chance(0.5),
      this,
    );
  }

  say(desk, what) {
    this.log.push(`${desk.name} ${what}`);
  }

  /** Identical lines have no hidden id to follow, so only one device counts them down, and only while all is settled. */
  chooseLine(desk, canTakeTwin) {
    const isSettled = desk.name === 'a' && !desk.notices.lostChanges.length && !desk.pendingCopies().length;
    const open = desk
      .shown()
      .map((raw, index) => ({ raw, index, task: this.oracle.taskOf(raw) }))
      .filter(
        ({ raw, task }) =>
          !isDone(raw) &&
          (task.twins === 1 ||
            (canTakeTwin && isSettled && !(this.tool.leavesCopies && task.touchedBy.size))),
      );
    return (
      (this.chance(0.8) && this.pick(open.filter(({ task }) => this.busy.includes(task)))) || this.pick(open)
    );
  }

  stamped(desk, { raw, task }) {
    const stamp = this.chance(0.3) ? `w${++this.serial}` : `${desk.name}:${++this.serial}`;
    this.oracle.noteStamped(raw, stamp, desk.name);
    const edited =
      stamp[0] === 'w'
        ? raw.replace(task.words, `$& ${stamp}`)
        : `${raw.replace(new RegExp(` ${desk.name}:\\d+`), '')} ${stamp}`;
    this.say(desk, `  ${edited}`);
    return edited;
  }

  ACTS = {
    add: (desk) => {
      const task = this.pick(this.oracle.tasks.filter(({ exists, twins }) => !exists && twins === 1));
      if (!task) return;
      this.oracle.noteAdded(task, desk.name);
      this.say(desk, `  ${lineOf(task)}`);
      desk.add(`2030-01-14 ${lineOf(task)}`);
    },
    tick: (desk) => {
      const { raw, index } = this.chooseLine(desk, true);
      this.oracle.noteTicked(raw, desk.name);
      this.say(desk, `  ${raw}`);
      desk.tick(index);
    },
    edit: (desk) => {
      const line = this.chooseLine(desk);
      desk.set(line.index, this.stamped(desk, line));
    },
    draft: (desk) => {
      const line = this.chooseLine(desk);
      desk.type(line.index, this.stamped(desk, line));
    },
    delete: (desk) => {
      const { raw, index, task } = this.chooseLine(desk, true);
      if (task.repeats) return;
      this.oracle.noteDeleted(raw, desk.name);
      this.say(desk, `  ${raw}`);
      desk.set(index, null);
    },
    archive: (desk) => desk.archive(),
    'move to a second list and back': async (desk) => {
      const { index, task } = this.chooseLine(desk);
      if (task.deletions) return;
      if (await desk.dispatcher.transfer([desk.id(index)], desk.other.id)) desk.undo();
      await desk.settle();
    },
  };

  HAPPENINGS = {
    settle: (desk) => desk.settle(),
    restart: (desk) => desk.restart(),
    accept: (desk) => this.acceptEverything(desk),
    'outside archiver': ({ folder }) => {
      const raws = linesIn(folder);
      folder.put(
        'done.txt',
        folder.text('done.txt') +
          asFile(subtractOnce(raws.filter(isDone), linesIn(folder, 'done.txt'), this.oracle)),
      );
      folder.put('todo.txt', asFile(raws.filter((raw) => !isDone(raw))));
    },
    'late commit': async (desk) => {
      const commits = [];
      desk.folder.commitLater = (commit) => commits.push(commit);
      desk.timing.onWait = () => this.chance(0.3) && commits.shift()?.();
      await desk.settle();
      desk.folder.commitLater = null;
      for (const commit of commits.splice(0)) commit();
    },
    'failing journal': async (desk) => {
      desk.beforeStoring = () => {
        throw new Error('full');
      };
      await this.act(desk, 'tick');
      await desk.settle();
      desk.beforeStoring = () => {};
      await desk.settle();
    },
    'change of folder': async (desk) => {
      const elsewhere = folderWith(desk.folder.text());
      desk.dispatcher.commitDrafts();
      desk.folder.refusing.add('todo.txt');
      await desk.changeFolder(elsewhere);
      desk.folder.refusing.clear();
      await desk.changeFolder(desk.folder);
      if (elsewhere.writes.length) throw new Error('an edit crossed into another folder');
    },
  };

  act(desk, name) {
    desk.dispatcher.commitDrafts();
    this.say(desk, name);
    return this.ACTS[name](desk);
  }

  async step() {
    const desk = this.pick(this.devices);
    desk.timing.time += 60_000;
    if (this.chance(0.55)) {
      await this.act(desk, this.pick([...Object.keys(this.ACTS), 'tick', 'tick', 'edit']));
      if (this.chance(0.6)) await desk.settle().then(() => this.say(desk, 'settle'));
    } else if (this.chance(0.5)) {
      this.log.push(
        `sync ${this.tool.sync(this.chance(0.7) ? undefined : [this.pick(['todo.txt', 'done.txt'])]).join('; ')}`,
      );
    } else {
      const name = this.pick(Object.keys(this.HAPPENINGS));
      this.say(desk, name);
      await this.HAPPENINGS[name](desk);
    }
  }

  /** A card is answered as its user would, who knows which task is which. */
  async acceptEverything(desk) {
    const answerCards = () => {
      for (let card; (card = desk.notices.disputes[0]);) {
        const answer =
          !card.lookalike || this.oracle.isSameLine(card.ours.raw, card.theirs) ? 'ours' : 'both';
        this.say(desk, `  answers ${answer}: ${card.ours.raw} | ${card.theirs}`);
        if (answer === 'ours') this.oracle.noteChosen(card.ours.raw, card.theirs);
        desk.answer(answer);
      }
    };
    desk.timing.time += 60_000;
    desk.dispatcher.commitDrafts();
    await desk.settle();
    const logged = this.log.length;
    if (desk.pendingCopies().length) {
      this.say(desk, `  merges ${JSON.stringify(desk.pendingCopies().map(({ news }) => news))}`);
      this.oracle.noteMergedOn(desk.name);
      await desk.mergeCopies();
    }
    // Two devices can each offer to undo the other's choice. A user takes such an offer once.
    const isNew = ({ task, raw }) => !this.taken.has(`${desk.name} ${task?.raw} ${raw}`);
    desk.writer.changeNotices({ lostChanges: desk.notices.lostChanges.filter(isNew) });
    if (desk.notices.lostChanges.length) {
      if (this.round > 0)
        for (const { task, raw } of desk.notices.lostChanges)
          this.taken.add(`${desk.name} ${task?.raw} ${raw}`);
      this.say(
        desk,
        `  brings back ${desk.notices.lostChanges.map(({ task, raw }) => `${task?.raw} -> ${raw}`).join(' | ')}`,
      );
      desk.bringBack();
    }
    answerCards();
    await desk.settle();
    return this.log.length > logged;
  }

  async reconcile() {
    for (let isBusy = true; isBusy && this.round < MOST_CLOSING_ROUNDS; this.round++) {
      isBusy = false;
      for (const desk of this.devices) {
        const accepted = await this.acceptEverything(desk);
        const synced = this.tool.sync();
        if (synced.length) this.log.push(`closing sync ${synced.join('; ')}`);
        isBusy ||= accepted || synced.length > 0;
      }
    }
    this.round = 0;
    this.taken.clear();
  }

  async end() {
    await this.reconcile();
    // A done line may stand in both files until the next archive, which must not double it.
    const [desk] = this.devices;
    await desk.settle();
    await desk.archive();
    const others = this.devices.flatMap(({ other }) => linesIn(other.folders.todo, 'other.txt'));
    return [...linesIn(desk.folder), ...linesIn(desk.folder, 'done.txt'), ...others];
  }
}

/** The archiver is not Plaindue's to answer for, so it is one that does not double a line by itself. */
const subtractOnce = (raws, archived, oracle) =>
  raws.filter((raw, index) => {
    const { twins, ticks } = oracle.taskOf(raw);
    const before = archived.concat(twins > 1 ? raws.slice(0, index) : []);
    return before.filter((other) => oracle.isSameLine(raw, other)).length < (twins > 1 ? ticks : 1);
  });

/** Answers how many lines were audited. */
export async function liveOnTwoDevices(seed) {
  const life = new Life();
  const bugs = [];
  onLoggedError(
    ({ kind, during }) => /TypeError|RangeError/.test(kind) && bugs.push(`${kind} while ${during}`),
  );
  await life.begin(seed);
  for (let step = 0; step < STEPS; step++) {
    const { clashes } = life.tool;
    await life.step();
    const hasToAnswer =
      life.tool.clashes > clashes || life.devices.some(({ notices }) => notices.disputes.length);
    if (hasToAnswer) await life.reconcile();
  }
  const raws = await life.end();
  const faults = life.oracle.faultsIn(raws).concat(bugs);
  if (!faults.length) return raws.length;
  const concerned = raws.filter((raw) =>
    faults.some((fault) => fault.includes(life.oracle.taskOf(raw).words)),
  );
  throw new Error(
    [`seed ${seed}: ${faults.join('; ')}`, ...life.log, `at the end: ${concerned.join(' | ')}`].join('\n'),
  );
}
