/** The three-way merge: the list as last read, ours, and theirs. */
import { groupBy } from '../../lib/collections';
import { copyMadeBy } from '../../todotxt/dates/recurrence';
import { type TaskLine, parseLine } from '../../todotxt/line/taskLine';
import { type Alignment, align } from './align';
import { eachDifference } from './changes';
import { keyIgnoringStatus, wordsOf } from './sameTask';

/** A line that both sides changed. Ours is in the file. */
export interface Conflict {
  ours: string;
  theirs: string;
}

export interface Merge {
  lines: readonly TaskLine[];
  theirs: Alignment;
  conflicts: Conflict[];
}

interface OurWork {
  /** By id. A deleted line is now null. */
  changed: Map<number, { was: TaskLine; now: TaskLine | null }>;
  added: Set<TaskLine>;
}

function ourWork(base: readonly TaskLine[], ours: readonly TaskLine[]): OurWork {
  const changed: OurWork['changed'] = new Map();
  const added = new Set<TaskLine>();
  eachDifference(base, ours, (_, was, now) => {
    if (was) changed.set(was.id, { was, now });
    else if (now) added.add(now);
  });
  // A line that was deleted and brought back in another place is still the same line.
  for (const now of added) {
    const was = changed.get(now.id)?.was;
    if (!was) continue;
    added.delete(now);
    if (was.raw === now.raw) changed.delete(now.id);
    else changed.set(now.id, { was, now });
  }
  return { changed, added };
}

const nextCopiesIn = (lines: TaskLine[]) =>
  groupBy(
    lines.filter(({ rec, completed }) => rec && !completed),
    wordsOf,
  );

const isUntouchedCopy = (copy: TaskLine | undefined, done: TaskLine) =>
  !copy || copy.text === parseLine(copyMadeBy(done) ?? '').text;

/** Their order holds. Each line that only we have goes before the line that follows it here. */
function weave(theirs: readonly TaskLine[], ours: readonly TaskLine[], verdicts: Verdicts) {
  const before = new Map<number, TaskLine[]>();
  let waiting: TaskLine[] = [];
  for (const line of ours) {
    if (verdicts.absent.has(line.id)) {
      if (verdicts.joining.has(line)) waiting.push(line);
    } else if (waiting.length) {
      before.set(line.id, waiting);
      waiting = [];
    }
  }
  // Sized at once, since growing a very long array costs more than the rest of this.
  const lines = new Array<TaskLine>(theirs.length + verdicts.joining.size);
  let length = 0;
  const put = (line: TaskLine) => (lines[length++] = line);
  for (const line of theirs) {
    if (before.size) before.get(line.id)?.forEach(put);
    const replacement = verdicts.replacing.get(line.id);
    if (replacement !== null) put(replacement ?? line);
  }
  waiting.forEach(put);
  lines.length = length;
  return lines;
}

interface Verdicts {
  /** What takes the place of their line with this id; null for nothing. */
  replacing: Map<number, TaskLine | null>;
  /** Our lines that have no place in their file yet. */
  joining: Set<TaskLine>;
  /** The ids of all our lines that their file lacks. */
  absent: Set<number>;
}

/** `archived` is the end of done.txt, where a task that they ticked may already be. */
export function merge(
  base: readonly TaskLine[],
  ours: readonly TaskLine[],
  theirRaws: readonly string[],
  archived: readonly TaskLine[] = [],
): Merge {
  const { changed, added } = ourWork(base, ours);
  const theirs = align(base, theirRaws, ({ id }) => (changed.has(id) ? (changed.get(id)?.now ? 1 : -1) : 0));
  const conflicts: Conflict[] = [];
  if (!changed.size && !added.size) return { lines: theirs.lines, theirs, conflicts };

  const absent = new Set([...theirs.gone, ...added].map(({ id }) => id));
  const verdicts: Verdicts = { replacing: new Map(), joining: added, absent };
  const theirEdits = new Map(theirs.fresh.map((line) => [line.id, line]));
  const archivedAs = new Map(archived.map((line) => [keyIgnoringStatus(line), line]));
  const ourCopies = nextCopiesIn([...added]);
  const theirCopies = nextCopiesIn(
    theirs.fresh.filter(({ id }) => !theirs.edited.has(id) || changed.has(id)),
  );

  const oursStands = (line: TaskLine) =>
    absent.has(line.id) ? verdicts.joining.add(line) : verdicts.replacing.set(line.id, line);

  function theirTick(was: TaskLine, ourTick: TaskLine): TaskLine | undefined {
    const edit = theirEdits.get(was.id);
    if (edit?.completed) return keyIgnoringStatus(edit) === keyIgnoringStatus(was) ? edit : undefined;
    const done = edit || absent.has(was.id) ? archivedAs.get(keyIgnoringStatus(was)) : undefined;
    return was.rec || done?.completionDate === ourTick.completionDate ? done : undefined;
  }

  /** One done line and one next copy remain, from the side that did more with them. */
  function settleTicks(was: TaskLine, ourDone: TaskLine, theirDone: TaskLine) {
    const ourCopy = ourCopies.get(wordsOf(was))?.shift();
    const theirCopy = theirCopies.get(wordsOf(was))?.shift();
    const weOnlyTicked =
      keyIgnoringStatus(ourDone) === keyIgnoringStatus(was) &&
      (!ourCopy || ourCopy.raw === copyMadeBy(ourDone));
    const theyDidMore = theirDone.id !== was.id || !isUntouchedCopy(theirCopy, theirDone);
    if (theyDidMore && weOnlyTicked) {
      if (ourCopy && theirCopy) verdicts.joining.delete(ourCopy);
      return;
    }
    if (ourCopy && theirCopy) {
      verdicts.replacing.set(theirCopy.id, null);
      if (theyDidMore) conflicts.push({ ours: ourCopy.raw, theirs: theirCopy.raw });
    }
    oursStands(ourDone);
  }

  for (const { was, now } of changed.values()) {
    const theirEdit = theirEdits.get(was.id);
    const theirDone = now?.completed && !was.completed && theirTick(was, now);
    if (theirDone) settleTicks(was, now, theirDone);
    else if (now) {
      oursStands(now);
      if (theirEdit && theirEdit.raw !== now.raw) conflicts.push({ ours: now.raw, theirs: theirEdit.raw });
    } else if (!theirEdit) verdicts.replacing.set(was.id, null);
  }
  return { lines: weave(theirs.lines, ours, verdicts), theirs, conflicts };
}
