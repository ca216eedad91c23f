/** Follows what others do to done.txt, which explains lines that leave todo.txt and can cost lines of our own. */
import { multisetMatcher, subtract } from '../lib/collections';
import { runAtOnce } from '../lib/slices';
import { ONE_DAY_MS } from '../lib/timing';
import { tasksWithIds } from '../todotxt/commands/command';
import { ARCHIVE, refOf } from '../todotxt/commands/edits';
import {
  archivedIn,
  formerLines,
  hasArrived,
  isExternal,
  stepsById,
  stepsOf,
} from '../todotxt/commands/historyEntry';
import { dayOf } from '../todotxt/dates/days';
import { takeFields } from '../todotxt/line/fields';
import { hasTwinAmong, keyOfTick } from '../todotxt/line/likeness';
import { type TaskLine, completionDateOf, parseLine, parseLines, rawsOf } from '../todotxt/line/taskLine';
import { type LineMove, type Tail, readTail, shortened } from './files/archiveFile';
import { encode, linesOf } from './files/fileText';
import type { TaskFile } from './files/taskFile';
import type { Alignment } from './merge/align';
import { latestIdFinder } from './merge/lastingIds';
import type { LostChange } from './merge/lostChanges';
import { matchSurely } from './merge/matching';
import { joinLostChanges, withoutFound } from './merge/offers';
import type { WriterContext } from './writerContext';
import type { ArchiveMemory } from './writerState';

const MOST_REMEMBERED = 2000;

export const withReturned = (archive: ArchiveMemory, raws: readonly string[]): ArchiveMemory =>
  raws.length ? { ...archive, returned: archive.returned.concat(raws).slice(-MOST_REMEMBERED) } : archive;

/** The memory of done.txt, once these tasks have left the list and these lines have come into it. */
export function archiveAfter(earlier: ArchiveMemory, { gone, added }: Alignment): ArchiveMemory {
  const archive = withReturned(earlier, rawsOf(added.filter(({ completed }) => completed)));
  if (!gone.size || !(archive.returned.length || archive.unexplained.length)) return archive;
  const departures = [...gone.values()];
  const isExplained = multisetMatcher(departures.flatMap(({ archivedAs }) => archivedAs?.raw ?? []));
  return {
    ...archive,
    returned: subtract(
      archive.returned,
      departures.flatMap(({ was }) => (was.completed ? was.raw : [])),
    ),
    unexplained: archive.unexplained.filter(({ raw }) => !isExplained(raw)),
  };
}

/** These done lines, less those whose tick is among `others`. */
export function withoutTasksIn(lines: readonly TaskLine[], others: readonly TaskLine[]): TaskLine[] {
  const isAmongOthers = multisetMatcher(lines.length ? others.map(keyOfTick) : []);
  return lines.filter((line) => !isAmongOthers(keyOfTick(line)));
}

/** Those of `lines` that done.txt lacks. All of it is read only if its end does not settle that. */
async function notInArchive(file: TaskFile, tail: Tail, lines: readonly TaskLine[]): Promise<TaskLine[]> {
  const lackingIn = (text: string) => withoutTasksIn(lines, lines.length ? parseLines(linesOf(text)) : []);
  const lacking = lackingIn(tail.text);
  return lacking.length && tail.from ? lackingIn(await file.readText()) : lacking;
}

/** Which of these done lines done.txt has already, and the memory of it with those accounted for. */
export async function findAlreadyArchived(context: WriterContext, tail: Tail, lines: readonly TaskLine[]) {
  const { archive } = context.state;
  const others = withoutTasksIn(
    lines,
    parseLines(archive.unexplained.flatMap(({ raw, mayBeOld }) => (mayBeOld ? [] : raw))),
  );
  const hasReturned = multisetMatcher(archive.returned);
  const returned = others.filter(({ raw }) => hasReturned(raw));
  const lacking = await notInArchive(context.files.done, tail, returned);
  const archivedByOthers = subtract(lines, others);
  const isExplained = multisetMatcher(archivedByOthers.map(keyOfTick));
  return {
    alreadyThere: new Set([...archivedByOthers, ...subtract(returned, lacking)]),
    archive:
      archivedByOthers.length || returned.length
        ? {
            ...archive,
            returned: subtract(archive.returned, rawsOf(returned)),
            unexplained: archive.unexplained.filter(({ raw }) => !isExplained(keyOfTick(parseLine(raw)))),
          }
        : archive,
  };
}

/** Lines that were archived in the last day, and that a sync has since taken out of done.txt. */
async function findLostArchives(
  context: WriterContext,
  tail: Tail,
  removed: readonly string[],
): Promise<LostChange[]> {
  const archived = rawsOf(archivedIn(context.lastDaysHistory()));
  // Of a large archive only the end was known, so lines further up may be gone as well.
  const wasSeen = multisetMatcher(linesOf(context.state.archive.tail?.text ?? ''));
  const wasRemoved = multisetMatcher(removed);
  const [known, unknown] = [
    archived.filter(wasRemoved),
    context.state.archive.tail?.from ? archived.filter((raw) => !wasSeen(raw)) : [],
  ];
  const lacking =
    tail.from || unknown.length
      ? await notInArchive(context.files.done, tail, parseLines([...unknown, ...known]))
      : parseLines(known);

  const arrivals = [...stepsById(context.lastDaysHistory()).keys()].filter((id) =>
    hasArrived(context.deps.history.entries, id),
  );
  const arrived = tasksWithIds(context.state.lines, arrivals);
  const backInList = runAtOnce(matchSurely(lacking, arrived));
  return lacking.flatMap((line): LostChange[] => {
    const back = backInList.get(line.id);
    if (back?.due !== line.due || (!back.completed && hasTwinAmong(arrived, back)))
      return [{ raw: line.raw }];
    return back.completed ? [] : [{ task: refOf(back), raw: takeFields(back.raw, line.raw, ['done']) }];
  });
}

/** done.txt can arrive after todo.txt. Marks the removals that its new lines explain, and answers the other lines. */
function explainEarlierRemovals(context: WriterContext, arrived: readonly TaskLine[]): TaskLine[] {
  const recent = context.lastDaysHistory();
  const hasReturned = (id: number) => latestIdFinder(recent)(id) !== id;
  const removals = [...stepsById(recent).values()]
    .map((steps) => steps.at(-1)!)
    .filter(
      ({ entry, change }) =>
        isExternal(entry) && change.after === null && !change.movedTo && !hasReturned(change.id),
    );
  const matches = runAtOnce(
    matchSurely(
      removals.flatMap(({ change }) => formerLines(stepsOf(recent, change.id))),
      arrived,
      { bystanders: context.state.lines },
    ),
  );
  for (const { change } of removals) {
    const line = matches.get(change.id);
    if (line) change.movedTo = { destination: ARCHIVE, raw: line.raw };
  }
  const matched = new Set(matches.values());
  return arrived.filter((line) => !matched.has(line));
}

/** Reads the end of done.txt and takes note of what changed there, apart from `ours`. */
export async function readArchive(
  context: WriterContext,
  ours: LineMove = { add: [], remove: [] },
): Promise<Tail> {
  const known = context.state.archive.tail;
  const tail = await readTail(context.files.done, known?.from);
  const overlap = known && known.from >= tail.from ? decodedFrom(tail, known.from) : tail.text;
  if (overlap === known?.text) return tail;

  const now = context.deps.timing.now();
  const expected = subtract(linesOf(known?.text ?? ''), ours.remove).concat(ours.add);
  const [wholeLines, newLines] = [
    linesOf(tail.text),
    linesOf(overlap.startsWith(known?.text ?? '') ? overlap : tail.text),
  ];
  // At first sight nothing says which lines are new, so today's are taken to be.
  const added = parseLines(
    known
      ? subtract(newLines, expected)
      : wholeLines.filter((raw) => (completionDateOf(raw) ?? '~') >= dayOf(now)),
  );
  const gone = parseLines(subtract(expected, wholeLines));
  // A line that another device archived too, with its own date, has only been swapped for that one.
  const [arrived, removed] = [withoutTasksIn(added, gone), rawsOf(withoutTasksIn(gone, added))];
  if (known && (arrived.length || removed.length)) await context.deps.history.load();
  const lost = removed.length ? await findLostArchives(context, tail, removed) : [];

  const { archive, notices } = context.state;
  const unexplained = explainEarlierRemovals(context, arrived);
  const offers = joinLostChanges(runAtOnce(withoutFound(notices.lostChanges, arrived)), lost);
  const hasNewOffers = lost.length || offers.length !== notices.lostChanges.length;
  context.update({
    archive: {
      ...archive,
      tail: shortened(tail),
      unexplained: archive.unexplained
        .filter(({ raw, time }) => now.getTime() - time < ONE_DAY_MS && !removed.includes(raw))
        .concat(unexplained.map(({ raw }) => ({ raw, time: now.getTime(), mayBeOld: !known })))
        .slice(-MOST_REMEMBERED),
    },
    notices: hasNewOffers ? { ...notices, lostChanges: offers } : notices,
  });
  return tail;
}

/** While a step of our own is unfinished, its lines could not be told from anyone else's. */
export async function watchArchive(context: WriterContext): Promise<void> {
  if (!context.state.transfer?.step) await readArchive(context);
}

const decodedFrom = ({ from, text }: Tail, offset: number) =>
  offset === from ? text : new TextDecoder().decode(encode(text).subarray(offset - from));
