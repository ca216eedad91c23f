/** Matches lines that have changed to the tasks that they were. A match is either sure or a guess. */
import { groupBy } from '../../lib/collections';
import { type Sliced, eachInSlices, groupInSlices } from '../../lib/slices';
import {
  compareNames,
  createdApart,
  keyIgnoringStatus,
  keyIgnoringTokens,
  resemblance,
} from '../../todotxt/line/likeness';
import { tickImpliedBy } from '../../todotxt/line/nextCopies';
import type { TaskLine } from '../../todotxt/line/taskLine';

// Past these, comparing every line with every other would take longer than the answer is worth.
const MOST_PAIRS_WEIGHED = 10_000;
const MOST_PAIRS_GUESSED = 60_000;

const STRONGEST = 4;

/** For two lines with equal words: how much their names and due dates agree. */
function evidence(old: TaskLine, fresh: TaskLine): number {
  const isOtherOccurrence =
    old.rec && (tickImpliedBy(old, fresh) || (old.completed && old.due !== fresh.due));
  if (isOtherOccurrence || (createdApart(old, fresh) && !(old.rec && fresh.rec))) return 0;
  return (
    { equal: 2, nested: 1, different: 0 }[compareNames(old, fresh)] +
    (old.due && old.due === fresh.due ? 2 : 0)
  );
}

/**
 * Adds the sure matches to `matches`, by the old line's id. `olds` may hold several versions of one task.
 * `bystanders` are lines that did not change: one that fits a fresh line as well makes the match unsure.
 */
export function* matchSurely(
  olds: readonly TaskLine[],
  fresh: readonly TaskLine[],
  bystanders: readonly TaskLine[] = [],
  matches = new Map<number, TaskLine>(),
): Sliced<Map<number, TaskLine>> {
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
  let bystanderGroups: Map<string, TaskLine[]> | undefined;
  const bystandersWith = (words: string) =>
    (bystanderGroups ??= groupBy(
      bystanders.filter(({ completed }) => !completed),
      keyIgnoringTokens,
    )).get(words) ?? [];

  yield* eachInSlices([...freshGroups], ([words, lines]) => {
    const group = oldGroups.get(words);
    if (!group || group.length * lines.length > MOST_PAIRS_WEIGHED) return;
    const pairs = group.flatMap((old) => lines.map((line) => ({ old, line, strength: evidence(old, line) })));
    const isOpen = ({ old, line }: (typeof pairs)[number]) => !matches.has(old.id) && !taken.has(line);
    for (const pair of pairs.sort((one, other) => other.strength - one.strength)) {
      const { old, line, strength } = pair;
      if (!strength || !isOpen(pair)) continue;
      // Identical lines are interchangeable, so they never compete.
      const competes = (other: typeof pair) =>
        other.strength >= strength &&
        isOpen(other) &&
        (other.old.id === old.id
          ? other.line.raw !== line.raw
          : other.line === line && other.old.raw !== old.raw);
      const fitsAsWell = (other: TaskLine) => other.raw !== old.raw && evidence(other, line) >= strength;
      if (!pairs.some(competes) && (strength === STRONGEST || !bystandersWith(words).some(fitsAsWell)))
        join(old, line);
    }
  });
  return matches;
}

/** For each old line, the fresh one that is most like it, if any is. The first `olds` are served first. */
export function matchByGuess(olds: readonly TaskLine[], fresh: readonly TaskLine[]): Map<number, TaskLine> {
  const pairs = olds
    .slice(0, Math.floor(MOST_PAIRS_GUESSED / fresh.length))
    .flatMap((old) =>
      fresh.map((line) => ({ old, line, score: resemblance(old, line) })).filter(({ score }) => score),
    );
  const guesses = new Map<number, TaskLine>();
  const taken = new Set<TaskLine>();
  for (const { old, line } of pairs.sort((one, other) => other.score - one.score)) {
    if (!guesses.has(old.id) && !taken.has(line) && taken.add(line)) guesses.set(old.id, line);
  }
  return guesses;
}
