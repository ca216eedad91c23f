/** Matches lines that have changed to the tasks that they were. A match is either sure or a guess. */
import { groupBy, indexById } from '../../lib/collections';
import { type Sliced, eachInSlices, groupInSlices } from '../../lib/slices';
import {
  compareNames,
  createdApart,
  keyIgnoringStatus,
  keyIgnoringTokens,
  keyOfTick,
  lacksTick,
  readsAsRewording,
  resemblance,
} from '../../todotxt/line/likeness';
import { tickImpliedBy } from '../../todotxt/line/nextCopies';
import type { TaskLine } from '../../todotxt/line/taskLine';

// Past these, comparing every line with every other would take longer than the answer is worth.
const MOST_PAIRS_WEIGHED = 10_000;
export const MOST_PAIRS_GUESSED = 60_000;

const STRONGEST = 4;

/** Whether `line` is an earlier occurrence of the repeat whose next copy is `copy`. */
const cameBefore = (line: TaskLine, copy: TaskLine) =>
  !!copy.creationDate &&
  (line.due ?? '') < (copy.due ?? '') &&
  (!line.creationDate || (line.completionDate ?? '~') <= copy.creationDate);

/** For two lines with equal words: how much their names and due dates agree. */
function evidence(old: TaskLine, fresh: TaskLine): number {
  const isOtherOccurrence =
    old.rec &&
    ((old.creationDate !== fresh.creationDate && tickImpliedBy(old, fresh)) || cameBefore(fresh, old));
  if (isOtherOccurrence || (createdApart(old, fresh) && !(old.rec && fresh.rec))) return 0;
  return (
    { equal: 2, nested: 1, different: 0 }[compareNames(old, fresh)] +
    (old.due && old.due === fresh.due ? 2 : 0)
  );
}

interface MatchOptions {
  /** Tasks that did not change. One that fits a fresh line as well makes the match unsure. */
  bystanders?: readonly TaskLine[];
  /** Lines of tasks that left before, and may have come back. One that fits better makes the match unsure. */
  departed?: readonly TaskLine[];
  /** Whether both sides are known to have had the task. Only then can a line with other names be it. */
  wasShared?(id: number): boolean;
  /** Those found before, to which the new ones are added. */
  matches?: Map<number, TaskLine>;
}

interface Pair {
  old: TaskLine;
  line: TaskLine;
  strength: number;
}

const isRenamed = ({ old, line }: Pair) => compareNames(old, line) === 'different';

/** Groups by words on first use, since most changes never ask. */
function lookupByWords(lines: readonly TaskLine[]) {
  let groups: Map<string, TaskLine[]> | undefined;
  return (line: TaskLine) =>
    (groups ??= groupBy(lines, keyIgnoringTokens)).get(keyIgnoringTokens(line)) ?? [];
}

/** Gives a test of whether some other task has a claim to either line of a pair. */
function rivalFinder(olds: readonly TaskLine[], { bystanders = [], departed = [] }: MatchOptions) {
  const [oldsLike, bystandersLike, departedLike] = [
    lookupByWords(olds),
    lookupByWords(bystanders),
    lookupByWords(departed),
  ];
  return (pair: Pair) => {
    const { old, line, strength } = pair;
    const isOther = (other: TaskLine) => other.id !== old.id && other.raw !== old.raw;
    const fitsAsWell = (other: TaskLine) =>
      other.completed ? keyOfTick(other) === keyOfTick(line) : evidence(other, line) >= strength;
    const fitsBetter = (other: TaskLine) => evidence(other, line) > strength;
    // New names are a renaming, unless they are the very names that tell a twin apart.
    const ownsTheNames = (other: TaskLine) => compareNames(other, line) === 'equal';
    return (
      bystandersLike(line).filter(isOther).some(fitsAsWell) ||
      [...departedLike(line), ...oldsLike(line)].filter(isOther).some(fitsBetter) ||
      (isRenamed(pair) &&
        [oldsLike(line), bystandersLike(line), departedLike(line)].flat().filter(isOther).some(ownsTheNames))
    );
  };
}

/** A task that has gained words competes too, or its twin for another date or name would be taken for it. */
function hasRewordedRival(
  { old, line, strength }: Pair,
  olds: readonly TaskLine[],
  fresh: readonly TaskLine[],
) {
  const fitsBetter = (one: TaskLine, other: TaskLine) =>
    evidence(one, other) > strength && readsAsRewording(one, other);
  return (
    fresh.some((other) => fitsBetter(old, other)) ||
    olds.some((other) => other.id !== old.id && fitsBetter(other, line))
  );
}

/** The sure matches, by the old line's id. `olds` may hold several versions of one task. */
export function* matchSurely(
  olds: readonly TaskLine[],
  fresh: readonly TaskLine[],
  options: MatchOptions = {},
): Sliced<Map<number, TaskLine>> {
  const { wasShared = () => false, matches = new Map<number, TaskLine>() } = options;
  const taken = new Set(matches.values());
  const oldsLeft = () => olds.filter(({ id }) => !matches.has(id));
  const freshLeft = () => fresh.filter((line) => !taken.has(line));
  const join = (old: TaskLine, line: TaskLine) => matches.set(old.id, line) && taken.add(line);
  if (!oldsLeft().length || !freshLeft().length) return matches;

  const byText = yield* groupInSlices(freshLeft().reverse(), keyIgnoringStatus);
  yield* eachInSlices(oldsLeft(), (old) => {
    const line = matches.has(old.id) ? null : byText.get(keyIgnoringStatus(old))?.pop();
    if (line) join(old, line);
  });
  if (!oldsLeft().length || !freshLeft().length) return matches;

  const oldGroups = yield* groupInSlices(oldsLeft(), keyIgnoringTokens);
  const freshGroups = yield* groupInSlices(freshLeft(), keyIgnoringTokens);
  const hasRival = rivalFinder(olds, options);
  const canWeighAll = olds.length * fresh.length <= MOST_PAIRS_WEIGHED;
  const isInDoubt = (pair: Pair) =>
    hasRival(pair) || (canWeighAll && hasRewordedRival(pair, oldsLeft(), freshLeft()));
  const isOpen = ({ old, line }: Pair) => !matches.has(old.id) && !taken.has(line);

  // Once an occurrence is ticked here, a line with another date can only be it if it was postponed and ticked there.
  const tickedRepeats = indexById(olds.filter(({ rec, completed }) => rec && completed));
  const mayMatch = (pair: Pair) => {
    const { old, line, strength } = pair;
    if (tickedRepeats.has(old.id) && old.due !== line.due && !lacksTick(line, old)) return false;
    return (
      strength > 0 && (!isRenamed(pair) || (wasShared(old.id) && old.creationDate === line.creationDate))
    );
  };

  yield* eachInSlices([...freshGroups], ([words, lines]) => {
    const group = oldGroups.get(words);
    if (!group || group.length * lines.length > MOST_PAIRS_WEIGHED) return;
    const pairs = group
      .flatMap((old) => lines.map((line): Pair => ({ old, line, strength: evidence(old, line) })))
      .filter(mayMatch);
    for (const pair of pairs.sort((one, other) => other.strength - one.strength)) {
      const { old, line, strength } = pair;
      // Identical lines are interchangeable, so they never compete.
      const competes = (other: Pair) =>
        other.strength >= strength &&
        isOpen(other) &&
        (other.old.id === old.id
          ? other.line.raw !== line.raw
          : other.line === line && other.old.raw !== old.raw);
      if (isOpen(pair) && !pairs.some(competes) && (strength === STRONGEST || !isInDoubt(pair)))
        join(old, line);
    }
  });
  return matches;
}

/** For each old line, the fresh one that is most like it, if any is. The first `olds` are served first. */
export function* matchByGuess(
  olds: readonly TaskLine[],
  fresh: readonly TaskLine[],
): Sliced<Map<number, TaskLine>> {
  const pairs: Pair[] = [];
  for (const old of olds.slice(0, Math.floor(MOST_PAIRS_GUESSED / fresh.length))) {
    yield* eachInSlices(fresh, (line) => {
      const strength = resemblance(old, line);
      if (strength) pairs.push({ old, line, strength });
    });
    yield;
  }
  const guesses = new Map<number, TaskLine>();
  const taken = new Set<TaskLine>();
  for (const { old, line } of pairs.sort((one, other) => other.strength - one.strength)) {
    if (!guesses.has(old.id) && !taken.has(line) && taken.add(line)) guesses.set(old.id, line);
  }
  return guesses;
}
