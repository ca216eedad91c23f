/** The three-way merge: the list as last read, ours, and theirs. */
import type { Dispute } from '../../todotxt/commands/command';
import { refOf } from '../../todotxt/commands/edits';
import {
  type HistoryEntry,
  formerLines,
  hasArrived,
  stepsById,
  stepsOf,
} from '../../todotxt/commands/historyEntry';
import { mergeEdits } from '../../todotxt/commands/mergeEdits';
import { copyChainFinder } from '../../todotxt/line/nextCopies';
import { type TaskLine, parseLine } from '../../todotxt/line/taskLine';
import { type Alignment, type AlignmentHints, align } from './align';
import { eachDifference } from './changes';
import { withLastingIds } from './lastingIds';

export interface Merge {
  lines: readonly TaskLine[];
  disputes: Dispute[];
  /** Lines of either side that lost, and are in no file now. */
  overruled: string[];
  /** By the id of a next copy of ours, their copy that has taken its place. */
  standIns?: Map<number, TaskLine>;
}

export interface OurWork {
  /** By id. A deleted line is now null. */
  changed: Map<number, { was: TaskLine; now: TaskLine | null }>;
  added: Set<TaskLine>;
}

export function ourWork(base: readonly TaskLine[], ours: readonly TaskLine[]): OurWork {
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

/** Of identical lines, one that we edited is the last to count as gone, and one that we deleted the first. */
export function hintsFor(
  { changed }: OurWork,
  archived: readonly TaskLine[],
  history: readonly HistoryEntry[] = [],
): AlignmentHints {
  return {
    archived,
    departed: [...stepsById(withLastingIds(history)).values()].flatMap((steps) =>
      steps.at(-1)?.change.after === null ? formerLines(steps) : [],
    ),
    wasShared: (id) => !hasArrived(history, id),
    rank: ({ id }) => (changed.has(id) ? (changed.get(id)?.now ? 1 : -1) : 0),
    otherVersions: (id) => [changed.get(id)?.now ?? [], formerLines(stepsOf(history, id))].flat(),
  };
}

/** Their order holds. Each line that only we have goes before the line that follows it here. */
function interleave(
  theirs: readonly TaskLine[],
  ours: readonly TaskLine[],
  isOnlyOurs: (line: TaskLine) => boolean,
  results: Map<number, TaskLine | null>,
) {
  const before = new Map<number, TaskLine[]>();
  let waiting: TaskLine[] = [];
  for (const line of ours) {
    if (isOnlyOurs(line)) {
      const result = results.get(line.id);
      if (result) waiting.push(result);
    } else if (waiting.length) {
      before.set(line.id, waiting);
      waiting = [];
    }
  }
  // Sized at once, since growing a very long array costs more than the rest of this.
  const lines = new Array<TaskLine>(theirs.length + results.size);
  let length = 0;
  const put = (line: TaskLine) => (lines[length++] = line);
  for (const line of theirs) {
    if (before.size) before.get(line.id)?.forEach(put);
    const result = results.get(line.id);
    if (result !== null) put(result ?? line);
  }
  waiting.forEach(put);
  lines.length = length;
  return lines;
}

export function mergeAligned(
  work: OurWork,
  ours: readonly TaskLine[],
  theirs: Alignment,
  archived: readonly TaskLine[],
): Merge {
  const { changed, added } = work;
  const merged: Merge = { lines: theirs.lines, disputes: [], overruled: [] };
  if (!changed.size && !added.size) return merged;

  /** What becomes of each line that we touched; null for nothing. */
  const results = new Map<number, TaskLine | null>([...added].map((line) => [line.id, line]));
  const ourEdits = [...changed.values()].flatMap(({ now }) => now ?? []);
  const theirEdits = [...theirs.edited.values()].map(({ now }) => now);
  const theirNew = [...archived, ...theirs.added];
  const ourChainOf = copyChainFinder([...added], [...ourEdits, ...added]);
  const theirChainOf = copyChainFinder(theirNew, [...theirEdits, ...theirNew]);
  const inArchive = new Set(archived);

  for (const { was, now } of changed.values()) {
    const { archivedAs, impliedTick, lookalike } = theirs.gone.get(was.id) ?? {};
    const their = theirs.edited.get(was.id)?.now ?? archivedAs ?? impliedTick;
    if (!now) {
      // A line that they edited stays.
      if (!their || theirs.edited.get(was.id)?.isStale) results.set(was.id, null);
    } else if (!their || (was.completed && !now.completed && archivedAs)) {
      results.set(now.id, now);
      if (lookalike)
        merged.disputes.push({
          base: was.raw,
          ours: refOf(now),
          theirs: lookalike.raw,
          lookalike: refOf(lookalike),
        });
    } else {
      const chainOf = (side: typeof ourChainOf, line: TaskLine) => (was.completed ? [line] : side(line));
      const isArchived = (line: TaskLine) => line === impliedTick || inArchive.has(line);
      const [ourChain, theirChain] = [chainOf(ourChainOf, now), chainOf(theirChainOf, their)];
      const { edits, disputes, overruled } = mergeEdits(was.raw, ourChain, theirChain, isArchived);
      for (const { id, raw } of edits) results.set(id, raw === null ? null : parseLine(raw, id));
      ourChain.forEach(({ id }, place) => {
        const standIn = place && results.get(theirChain[place]?.id ?? 0);
        if (standIn) (merged.standIns ??= new Map()).set(id, standIn);
      });
      // Their done line has not been seen, so ours is the only record of the tick.
      if (impliedTick && now.completed) results.set(now.id, now);
      merged.disputes.push(...disputes);
      merged.overruled.push(...overruled);
    }
  }
  merged.lines = interleave(
    theirs.lines,
    ours,
    (line) => added.has(line) || theirs.gone.has(line.id),
    results,
  );
  return merged;
}

/** `archived` holds what has reached done.txt since `base`. */
export function merge(
  base: readonly TaskLine[],
  ours: readonly TaskLine[],
  theirRaws: readonly string[],
  archived: readonly TaskLine[] = [],
): Merge {
  const work = ourWork(base, ours);
  return mergeAligned(work, ours, align(base, theirRaws, hintsFor(work, archived)), archived);
}
