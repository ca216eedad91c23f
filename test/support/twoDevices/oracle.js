// Knows each task by a hidden id, and what the users meant to do to it. It reads nothing but the files' text.
const FAMILIES = [
  ...[
    'Rake the lawn',
    'Book a dentist',
    'Renew passport',
    'Descale kettle',
    'Fix gate latch',
    'Order paint',
    'Sell bike',
    'Post parcel',
    'Oil hinges',
    'Sort photos',
  ].map((words) => ({ words })),
  ...['January', 'February', 'March'].map((month) => ({ words: `Pay the rent ${month}` })),
  ...['+Acme', '+Globex', '+Initech'].map((mark) => ({ words: 'Send invoice', mark })),
  ...['01', '02', '03'].map((month) => ({ words: 'Read gas meter', mark: `due:2030-${month}-20` })),
  ...['@home', '@office', '@cabin'].map((mark) => ({ words: 'Water plants', mark, repeats: true })),
  { words: 'Stretch', repeats: true },
  { words: 'Take pill', twins: 3 },
];

const FIRST_DATE = 14;

export const lineOf = ({ words, mark, repeats }) =>
  [words, mark, repeats && `due:2030-01-${FIRST_DATE} rec:+1d`].filter(Boolean).join(' ');

const isDone = (raw) => raw.startsWith('x ');
const occurrenceOf = (raw) => Number(/due:2030-01-(\d\d)/.exec(raw)[1]) - FIRST_DATE;
/** Each edit leaves a stamp that no other has: a tag such as `a:17`, or a word such as `w18`. */
const stampsIn = (raw) => raw.match(/\b([ab]:|w)\d+\b/g) ?? [];

export class Oracle {
  tasks = FAMILIES.map((family) => ({
    twins: 1,
    ...family,
    exists: false,
    ticks: 0,
    deletions: 0,
    stamps: new Set(),
    owed: new Map(),
    touchedBy: new Set(),
    rewordedBy: new Set(),
  }));

  taskOf(raw) {
    return this.tasks.find(({ words, mark = '' }) => raw.includes(words) && raw.includes(mark));
  }

  isSameLine(one, other) {
    const task = this.taskOf(one);
    return task === this.taskOf(other) && (!task.repeats || occurrenceOf(one) === occurrenceOf(other));
  }

  noteAdded(task, device) {
    task.exists = true;
    task.isNew = !!device;
    if (device) task.touchedBy.add(device);
  }

  noteTicked(raw, device) {
    const task = this.taskOf(raw);
    task.ticks = task.repeats
      ? Math.max(task.ticks, occurrenceOf(raw) + 1)
      : task.twins > 1
        ? task.ticks + 1
        : 1;
    task.touchedBy.add(device);
    task.isContested ||= task.twins === 1 && task.deletions > 0;
  }

  noteStamped(raw, stamp, device) {
    const task = this.taskOf(raw);
    task.stamps.add(stamp);
    task.owed.set(stamp[0], stamp);
    task.touchedBy.add(device);
    task.isContested ||= task.deletions > 0;
    if (stamp[0] === 'w') task.rewordedBy.add(device);
  }

  noteDeleted(raw, device) {
    const task = this.taskOf(raw);
    task.deletions++;

    task.touchedBy.add(device);
  }

  /** A device that merges the other's change has made that change itself, and cannot know that a deletion came later. */
  noteMergedOn(device) {
    for (const task of this.tasks)
      task.isContested ||=
        task.twins === 1 &&
        task.touchedBy.size > 0 &&
        !task.touchedBy.has(device) &&
        (task.stamps.size > 0 || task.ticks > 0 || task.isNew);
  }

  /** Where a card shows two values for one tag, the user gives up the other. */
  noteChosen(chosen, other) {
    const { owed } = this.taskOf(chosen);
    for (const stamp of stampsIn(other)) {
      const rival = stampsIn(chosen).find((own) => own.includes(':') && own[0] === stamp[0] && own !== stamp);
      if (rival && owed.get(stamp[0]) === stamp) owed.delete(stamp[0]);
    }
  }

  /** `raws` are the lines of every file, conflict copies apart. */
  faultsIn(raws) {
    return this.tasks.flatMap((task) =>
      this.faultsOf(
        task,
        raws.filter((raw) => this.taskOf(raw) === task),
      ).map((fault) => `${fault}: ${lineOf(task)}`),
    );
  }

  /** A task that both devices finished, with different text, may keep both done lines. Neither holds all of the other. */
  withOneDoneLineEach({ twins, touchedBy }, raws) {
    const isVariant = (raw, other) =>
      isDone(raw) &&
      isDone(other) &&
      this.isSameLine(raw, other) &&
      `${stampsIn(raw)}` !== `${stampsIn(other)}`;
    if (twins > 1 || touchedBy.size < 2) return raws;
    return raws.filter((raw, index) => !raws.slice(0, index).some((other) => isVariant(raw, other)));
  }

  faultsOf(task, raws) {
    const { exists, twins, repeats, ticks, deletions, stamps, owed, touchedBy, rewordedBy } = task;
    const lines = this.withOneDoneLineEach(task, raws);
    const faults = [];
    const done = lines.filter(isDone);
    if (raws.flatMap(stampsIn).some((stamp) => !stamps.has(stamp)) || done.length > ticks)
      faults.push('applied to another task, or twice');

    const expected = exists ? (repeats ? ticks + 1 : Math.max(0, twins - deletions)) : 0;
    // A line that one device deleted and the other changed stays, or is offered back. Either end is right.
    const isContested = deletions > 0 && (touchedBy.size > 1 || task.isContested);
    if (lines.length < expected) faults.push('lost');
    if (lines.length > (isContested ? 1 : expected)) faults.push(deletions ? 'revived' : 'doubled');
    if (repeats && new Set(lines.map(occurrenceOf)).size < lines.length) faults.push('an occurrence doubled');
    if (!deletions && done.length < ticks) faults.push('a tick lost');

    // An edit can come too late for a task that was finished elsewhere, and of two rewordings only one can stand.
    const wanted = [...owed.values()].filter((stamp) => stamp[0] !== 'w' || rewordedBy.size === 1);
    const present = raws.flatMap(stampsIn);
    if (!deletions && (repeats || !ticks) && wanted.some((stamp) => !present.includes(stamp)))
      faults.push('an edit lost');
    return faults;
  }
}
