/** Works out which line of a changed file is which known task. */
import { addToGroup, indexById } from '../../lib/collections';
import { type Sliced, eachInSlices, groupInSlices, runAtOnce } from '../../lib/slices';
import { readsAsRewording } from '../../todotxt/line/likeness';
import { copyChainFinder, seriesKey, tickImpliedBy } from '../../todotxt/line/nextCopies';
import { type TaskLine, parseLine, parseLines, rawsOf } from '../../todotxt/line/taskLine';
import { matchByGuess, matchSurely } from './matching';
import { UNMATCHED, chooseSurvivors, pairUnchanged, unmatched } from './pairing';

/** A known line that has no sure successor in the file. */
export interface Departure {
  was: TaskLine;
  /** Its line in done.txt. */
  archivedAs?: TaskLine;
  /** For a repeat whose next copy is in the file, the done line that must be on its way to done.txt. */
  impliedTick?: TaskLine;
  /** A guess: a line, in the file or in done.txt, that may be this task reworded. */
  lookalike?: TaskLine;
}

export interface Alignment {
  /** The file's lines. An unchanged line keeps its object, and a line that is surely an edit keeps its id. */
  lines: TaskLine[];
  /** Lines with a new id. */
  added: TaskLine[];
  /** `isStale` when the line is only one that the task has had before. */
  edited: Map<number, { was: TaskLine; now: TaskLine; isStale?: boolean }>;
  gone: Map<number, Departure>;
}

export interface AlignmentHints {
  /** Lines that have reached done.txt and are not yet accounted for. */
  archived?: readonly TaskLine[];
  /** Other lines that a task has had, which an out-of-date writer may have started from. */
  otherVersions?(id: number): readonly TaskLine[];
  /** Lines of tasks that have lately left the list, which such a writer may bring back. */
  departed?: readonly TaskLine[];
  /** False for a task that such a writer may never have seen. */
  wasShared?(id: number): boolean;
  /** Which of several identical lines to keep, when some are gone. */
  rank?(line: TaskLine): number;
}

export function* alignInSlices(
  known: readonly TaskLine[],
  raws: readonly string[],
  hints: AlignmentHints = {},
): Sliced<Alignment> {
  const {
    archived = [],
    departed = [],
    wasShared = () => true,
    otherVersions = () => [],
    rank = () => 0,
  } = hints;
  if (!known.length) {
    const lines = parseLines(raws);
    return { lines, added: lines, edited: new Map(), gone: new Map() };
  }
  const pairing = yield* pairUnchanged(known, raws);
  const parsed: TaskLine[] = [];
  const places = new Map<TaskLine, number>();
  yield* eachInSlices(unmatched(pairing.knownOf), (index) =>
    places.set((parsed[index] = parseLine(raws[index]!)), index),
  );
  const leftOver = unmatched(pairing.lineOf);
  const olds = leftOver.map((index) => known[index]!);
  const versions = olds.flatMap(({ id }) => otherVersions(id));

  // done.txt comes first, so that a finished task is never taken for a similar line that is still open.
  const fresh = [...archived, ...places.keys()];
  const bystanders = olds.length ? known.filter((_, index) => pairing.lineOf[index] !== UNMATCHED) : [];
  const copies = nextCopiesAmong(olds.length ? fresh : []);
  yield;
  const matches = new Map<number, TaskLine>();
  // A repeat's next copy has its words and names, and would otherwise compete with its done line.
  for (const candidates of copies.size ? [fresh.filter((line) => !copies.has(line)), fresh] : [fresh]) {
    yield* matchSurely(olds.concat(versions), candidates, { bystanders, departed, wasShared, matches });
  }

  const archivedByRaw = new Map<string, TaskLine[]>();
  yield* eachInSlices(leftOver, (index) => {
    const match = matches.get(known[index]!.id);
    const place = match && places.get(match);
    if (place !== undefined) pairing.join(index, place);
    else if (match) addToGroup(archivedByRaw, known[index]!.raw, match);
  });
  chooseSurvivors(known, pairing, rank);

  const versionRaws = new Set(rawsOf(versions));
  const alignment: Alignment = { lines: [], added: [], edited: new Map(), gone: new Map() };
  yield* eachInSlices(raws, (raw) => {
    const was = known[pairing.knownOf[alignment.lines.length]!];
    let now = was?.raw === raw ? was : parsed[alignment.lines.length]!;
    if (!was) alignment.added.push(now);
    else if (now !== was)
      alignment.edited.set(was.id, {
        was,
        now: (now = { ...now, id: was.id }),
        isStale: versionRaws.has(raw),
      });
    alignment.lines.push(now);
  });
  yield* eachInSlices(unmatched(pairing.lineOf), (index) => {
    const was = known[index]!;
    alignment.gone.set(was.id, { was, archivedAs: archivedByRaw.get(was.raw)?.shift() });
  });

  const matched = new Set(matches.values());
  yield* explainDepartures(
    [...alignment.gone.values()],
    fresh.filter((line) => !matched.has(line)),
    copies,
    versions,
  );
  return alignment;
}

function nextCopiesAmong(lines: readonly TaskLine[]): Set<TaskLine> {
  const ticks = lines.filter(({ rec, completed }) => rec && completed);
  const copies = new Set<TaskLine>();
  if (!ticks.length) return copies;
  const chainOf = copyChainFinder(lines, ticks);
  for (const tick of ticks)
    if (!copies.has(tick)) for (const copy of chainOf(tick).slice(1)) copies.add(copy);
  return copies;
}

function* explainDepartures(
  departures: readonly Departure[],
  fresh: readonly TaskLine[],
  nextCopies: ReadonlySet<TaskLine>,
  versions: readonly TaskLine[],
): Sliced<void> {
  const unexplained = departures.filter(({ archivedAs }) => !archivedAs);
  if (!unexplained.length || !fresh.length) return;
  const repeats = yield* groupInSlices(
    fresh.filter((line) => line.rec && !nextCopies.has(line)),
    seriesKey,
  );
  const implying = new Set<TaskLine>();
  yield* eachInSlices(
    unexplained.filter(({ was }) => was.rec),
    (departure) => {
      const copy = repeats
        .get(seriesKey(departure.was))
        ?.find((line) => !implying.has(line) && tickImpliedBy(departure.was, line));
      if (copy && implying.add(copy)) departure.impliedTick = tickImpliedBy(departure.was, copy)!;
    },
  );

  const doubtful = indexById(unexplained.flatMap(({ was, impliedTick }) => (impliedTick ? [] : was)));
  // Tasks that were changed here come first, since a guess matters most for those.
  const olds = new Set([
    ...versions.flatMap((version) => (doubtful.has(version.id) ? [doubtful.get(version.id)!, version] : [])),
    ...doubtful.values(),
  ]);
  const guesses = yield* matchByGuess(
    [...olds],
    fresh.filter((line) => !implying.has(line)),
  );
  for (const departure of unexplained) {
    const guess = guesses.get(departure.was.id);
    if (guess && (!nextCopies.has(guess) || readsAsRewording(departure.was, guess)))
      departure.lookalike = guess;
  }
}

export const align = (...args: Parameters<typeof alignInSlices>) => runAtOnce(alignInSlices(...args));
