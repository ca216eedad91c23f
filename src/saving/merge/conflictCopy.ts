/** Merges what a sync tool set aside in a conflict copy. The history supplies the text that both sides began from. */
import { groupBy, indexById, multisetMatcher, subtract } from '../../lib/collections';
import { runAtOnce } from '../../lib/slices';
import {
  type Command,
  type CommandContext,
  type CommandResult,
  type Dispute,
  outcomeFor,
} from '../../todotxt/commands/command';
import { ARCHIVE, type Edit, applyEdits, refOf } from '../../todotxt/commands/edits';
import { type HistoryEntry, formerLines, isExternal, stepsById } from '../../todotxt/commands/historyEntry';
import { changedFields, takeFields } from '../../todotxt/line/fields';
import { keepsAllWords, keyIgnoringStatus, keyIgnoringTokens } from '../../todotxt/line/likeness';
import { type TaskLine, parseLine, parseLines, rawsOf } from '../../todotxt/line/taskLine';
import { align } from './align';
import { lineChangesBetween } from './changes';
import { matchSurely } from './matching';
import { type Merge, type OurWork, hintsFor, mergeAligned } from './merge';

export interface CopyToMerge {
  raws: readonly string[];
  /** When the copy was first seen in the folder. Null if it was there before the list was first read. */
  firstSeen: number | null;
}

/** How many lines two texts differ by, kept up to date as one of them changes. */
class Distance {
  private readonly surplus = new Map<string, number>();
  total = 0;

  count(raw: string | null, by: 1 | -1) {
    if (raw === null) return;
    const before = this.surplus.get(raw) ?? 0;
    this.surplus.set(raw, before + by);
    this.total += Math.abs(before + by) - Math.abs(before);
  }

  takeBack({ changes }: HistoryEntry) {
    for (const { before, after } of changes) {
      this.count(after, -1);
      this.count(before, 1);
    }
  }
}

/** Goes back from the text after `from` entries. Answers how many precede the nearest text, at most `latest`. */
function nearestText(
  history: readonly HistoryEntry[],
  distance: Distance,
  from: number,
  latest: number,
): number {
  let best = { at: 0, total: Infinity };
  for (let at = from; at >= 0; at--) {
    if (at <= latest && distance.total < best.total) best = { at, total: distance.total };
    if (at) distance.takeBack(history[at - 1]!);
  }
  return best.at;
}

/**
 * `forkAt` entries lead up to the text from which both the copy and the list stem, or it is null if we never saw
 * such a text. The list's own line of descent runs through the entries from `sharedFrom` on.
 */
function findFork(
  lines: readonly TaskLine[],
  history: readonly HistoryEntry[],
  { raws, firstSeen }: CopyToMerge,
) {
  if (firstSeen === null) return { forkAt: null, sharedFrom: 0 };
  // A text that came from outside along with the copy is its rival, and so cannot be its ancestor.
  const before = history.findLastIndex(({ time }) => time <= firstSeen) + 1;
  const latest = before && isExternal(history[before - 1]!) ? before - 1 : before;
  const distance = new Distance();
  for (const { raw } of lines) distance.count(raw, 1);
  for (const raw of raws) distance.count(raw, -1);
  const nearest = nearestText(history, distance, history.length, latest);

  // If the copy is our own file, the outside text that replaced it branched off at some earlier point.
  let fork = { forkAt: nearest, sharedFrom: nearest };
  const replacedAt = history.findIndex((entry, at) => at >= nearest && isExternal(entry));
  if (replacedAt >= 0) {
    const parent = nearestText(history, new Distance(), replacedAt + 1, replacedAt);
    fork = { forkAt: Math.min(nearest, parent), sharedFrom: parent < replacedAt ? replacedAt + 1 : nearest };
  }
  return fork;
}

/** The list before these entries, with its present ids. */
function rewound(lines: readonly TaskLine[], entries: readonly HistoryEntry[]): TaskLine[] {
  const edits = [...stepsById(entries).values()].map(([first]): Edit => ({
    id: first!.change.id,
    raw: first!.change.before,
  }));
  return applyEdits(lines, edits).lines;
}

/** Two lines that were added on both sides have no common past, so only what they agree on counts as such. */
function commonPart(ours: TaskLine, theirs: TaskLine): TaskLine {
  const differing = changedFields(ours.raw, theirs.raw).filter((field) => field !== 'words');
  return parseLine(takeFields(ours.raw, 'no fields', differing), ours.id);
}

/**
 * The copy's new tasks, ticks and edits. It never unticks, and a line that it lacks goes only if it is in
 * `archived`, because a wrong choice of ancestor must not cost a line. What was deleted or archived here stays so.
 */
export function mergeConflictCopy(
  copy: CopyToMerge,
  archivedByOthers: readonly string[],
  archiveEnd: readonly string[],
  { lines, history }: Pick<CommandContext, 'lines' | 'history'>,
): Merge {
  const { forkAt, sharedFrom } = findFork(lines, history, copy);
  const inList = indexById(lines);
  const base = indexById(forkAt === null ? [] : rewound(lines, history.slice(forkAt)));

  // A task that left and came back has had two ids.
  const returned = runAtOnce(
    matchSurely(
      [...base.values()].filter(({ id }) => !inList.has(id)),
      lines.filter(({ id }) => !base.has(id)),
    ),
  );
  for (const [oldId, { id }] of returned) base.set(id, { ...base.get(oldId)!, id }).delete(oldId);

  // A line that the list has had since the fork is nothing new, whatever has become of it.
  const isUnexplained = multisetMatcher(subtract(copy.raws, rawsOf([...base.values()])));
  const inCopy = new Set(copy.raws);
  for (const [id, steps] of stepsById(history.slice(sharedFrom))) {
    const had = inCopy.has(base.get(id)?.raw ?? '')
      ? null
      : formerLines(steps).find(({ raw }) => isUnexplained(raw));
    if (had) base.set(id, had);
  }

  // Archived tasks take part as done lines, so that their ticks and next copies are weighed like any others.
  const archivedSince = [...stepsById(history.slice(sharedFrom))].flatMap(([id, steps]) => {
    const { movedTo } = steps.at(-1)!.change;
    return movedTo?.destination === ARCHIVE && !returned.has(id) ? parseLine(movedTo.raw, id) : [];
  });
  // Without a history, any line in done.txt may have been archived here since the fork.
  const archivedEarlier = parseLines(
    forkAt === null ? subtract(archiveEnd, rawsOf(archivedSince)) : archivedByOthers,
  );
  const archivedInCopy = history
    .slice(forkAt ?? 0, sharedFrom)
    .flatMap(({ changes }) =>
      changes.flatMap(({ movedTo }) => (movedTo?.destination === ARCHIVE ? movedTo.raw : [])),
    );
  const archived = parseLines([...archivedInCopy, ...archivedByOthers]);
  const offList = indexById([...archivedSince, ...archivedEarlier]);
  const ours = [...lines, ...offList.values()];

  const alignTo = (known: TaskLine[]) =>
    align(known, copy.raws, hintsFor(workBetween(base, ours), archived, history));
  const first = alignTo([...base.values()]);
  const ourNew = ours.filter(({ id, rec }) => !base.has(id) && !(rec && forkAt !== null));
  const isKnownSeries = new Set([...base.values()].filter(({ rec }) => rec).map(keyIgnoringTokens));
  const ourNewRepeats = ours.filter(
    (line) =>
      !base.has(line.id) && line.rec && forkAt !== null && !isKnownSeries.has(keyIgnoringTokens(line)),
  );
  const candidates = indexById([...ourNew, ...ourNewRepeats]);
  for (const [id, their] of runAtOnce(matchSurely([...candidates.values()], first.added)))
    base.set(id, commonPart(candidates.get(id)!, their));

  const theirs = alignTo([...base.values()]);
  const work = workBetween(base, ours);
  const overruled: string[] = [];
  const dropped = new Set(offList.keys());
  const keepAsItWas = (was: TaskLine) => {
    theirs.gone.delete(was.id);
    theirs.lines.push(was);
  };
  for (const { was, now } of theirs.edited.values()) {
    if (work.changed.get(was.id)?.now === null && dropped.add(was.id)) overruled.push(now.raw);
  }
  const disputes: Dispute[] = [];
  for (const { was, archivedAs, impliedTick, lookalike } of theirs.gone.values()) {
    const isUntouched = !work.changed.has(was.id);
    if (archivedAs || impliedTick) continue;
    if (!inList.has(was.id)) {
      if (lookalike && keepsAllWords(was, lookalike) && dropped.add(lookalike.id))
        overruled.push(lookalike.raw);
    } else if (isUntouched && !(lookalike && keepsAllWords(was, lookalike))) {
      keepAsItWas(was);
      if (lookalike)
        disputes.push({
          base: was.raw,
          ours: refOf(was),
          theirs: lookalike.raw,
          lookalike: refOf(lookalike),
        });
    }
  }

  const merged = mergeAligned(work, ours, theirs, archived);
  const stayingDone = (line: TaskLine) => {
    const own = inList.get(line.id);
    return own?.completed && !line.completed
      ? parseLine(takeFields(line.raw, own.raw, ['done']), line.id)
      : line;
  };
  return {
    lines: merged.lines.filter(({ id }) => !dropped.has(id)).map(stayingDone),
    disputes: [...disputes, ...merged.disputes.filter(({ ours: { id } }) => !dropped.has(id))],
    overruled: [...overruled, ...merged.overruled],
  };
}

/** Like `ourWork`, for a base that is in no particular order. */
function workBetween(base: ReadonlyMap<number, TaskLine>, ours: readonly TaskLine[]): OurWork {
  const byId = indexById(ours);
  const changed = [...base.values()].filter(({ id, raw }) => byId.get(id)?.raw !== raw);
  return {
    changed: new Map(changed.map((was) => [was.id, { was, now: byId.get(was.id) ?? null }])),
    added: new Set(ours.filter(({ id }) => !base.has(id))),
  };
}

export interface CopiesToMerge {
  todoCopies: readonly CopyToMerge[];
  /** Lines that only copies of done.txt have. */
  doneLines: readonly string[];
  /** Lines that others have put in done.txt, which a copy's missing tasks may have become. */
  archived: readonly string[];
  /** The last lines of done.txt, whoever put them there. */
  archiveEnd: readonly string[];
}

export const mergeConflictCopies =
  ({ todoCopies, doneLines, archived, archiveEnd }: CopiesToMerge): Command =>
  (context) => {
    const result: Required<Pick<CommandResult, 'disputes' | 'overruled'>> = { disputes: [], overruled: [] };
    let { lines, history } = context;
    for (const copy of todoCopies) {
      const merged = mergeConflictCopy(copy, [...archived, ...doneLines], archiveEnd, { lines, history });
      const { changed, added } = workBetween(indexById(lines), merged.lines);
      const step = applyEdits(lines, [
        ...[...changed].map(([id, { now }]) => ({ id, raw: now?.raw ?? null })),
        ...[...added].map(refOf),
      ]);
      lines = step.lines;
      history = [...history, { time: Infinity, outcome: outcomeFor('merged', []), changes: step.changes }];
      result.disputes.push(...merged.disputes);
      result.overruled.push(...merged.overruled);
    }
    const changes = lineChangesBetween(context.lines, lines);

    // Lines for done.txt pass through the list, so that they take the same safe way as any archive, and one undo.
    const listed = groupBy(
      doneLines.length ? lines.filter(({ completed }) => completed) : [],
      keyIgnoringStatus,
    );
    const toArchive = parseLines(doneLines).map((line) =>
      refOf(listed.get(keyIgnoringStatus(line))?.pop() ?? line),
    );
    const named = [...changes.map(({ before, after }) => ({ raw: after ?? before ?? '' })), ...toArchive];
    return {
      ...result,
      edits: [...changes.map(({ id, after }) => ({ id, raw: after })), ...toArchive],
      transfer: toArchive.length ? { ids: toArchive.map(({ id }) => id), destination: ARCHIVE } : undefined,
      outcome: outcomeFor('merged', named),
    };
  };
