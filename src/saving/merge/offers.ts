/** Keeps the offers to redo lost changes true while the list goes on changing. */
import { groupBy, indexById, multisetMatcher } from '../../lib/collections';
import { type Sliced, eachInSlices, flatMapInSlices } from '../../lib/slices';
import type { Dispute } from '../../todotxt/commands/command';
import { type LineChange, arrivalsIn, refOf } from '../../todotxt/commands/edits';
import { takeFields } from '../../todotxt/line/fields';
import { hasTwinAmong, keepsAllWords, lacksTick } from '../../todotxt/line/likeness';
import { reopen } from '../../todotxt/line/lineEdits';
import { mergeLine, passEditsOn } from '../../todotxt/line/lineMerge';
import { copyChainFinder } from '../../todotxt/line/nextCopies';
import { type TaskLine, isCompleted, parseLine, rawsOf } from '../../todotxt/line/taskLine';
import { alignInSlices } from './align';
import type { LostChange } from './lostChanges';

/** The line that redoing gives, now that the task reads `current`. What has changed since then holds. */
export const redone = ({ task, raw }: LostChange, current: string) =>
  raw && mergeLine(task?.raw ?? current, current, raw).raw;

/** One offer for each task. One that has lost its line in done.txt is to be ticked again, and no longer removed. */
export function joinLostChanges(
  earlier: readonly LostChange[],
  later: readonly LostChange[],
): readonly LostChange[] {
  if (!later.length) return earlier;
  const joined = (one: LostChange, other: LostChange): LostChange => {
    if (other.raw === null) return other.wasArchived && one.raw && isCompleted(one.raw) ? one : other;
    return { ...other, raw: redone(one, other.raw) ?? other.raw };
  };
  return [...groupBy(earlier.concat(later), (change) => change.task?.id ?? change).values()].map((changes) =>
    changes.reduce(joined),
  );
}

// Aligning more lines than this takes long enough to notice.
const BULK_FROM = 5000;

/** For a bulk change, equal lines are struck off first. Answers the other offers, and the other arrivals. */
function* withoutEqualLines(lost: readonly LostChange[], changes: readonly LineChange[]) {
  const isArrival = ({ before }: LineChange) => before === null;
  const hasArrived = multisetMatcher(changes.filter(isArrival).map(({ after }) => after));
  yield;
  const found: (string | null)[] = [];
  const offers = lost.filter(({ task, raw }) => task || !(hasArrived(raw) && found.push(raw)));
  yield;
  const wasFound = multisetMatcher(found);
  return { offers, arrivals: changes.filter((change) => isArrival(change) && !wasFound(change.after)) };
}

/**
 * Without those whose task is among `lines`, which have just appeared in the list or in done.txt. Where only our
 * tick is still lacking, that alone is offered.
 */
export function* withoutFound(
  lost: readonly LostChange[],
  lines: readonly TaskLine[],
): Sliced<readonly LostChange[]> {
  const missing = lines.length ? lost.filter(({ task }) => !task) : [];
  if (!missing.length) return lost;
  const olds = new Map<LostChange, TaskLine>();
  yield* eachInSlices(missing, (change) => olds.set(change, parseLine(change.raw ?? '')));
  const { gone, edited } = yield* alignInSlices([...olds.values()], rawsOf(lines), {
    wasShared: () => false,
  });
  const refTo = ({ raw }: TaskLine) => refOf(lines.find((line) => line.raw === raw)!);
  return yield* flatMapInSlices(lost, (change): LostChange[] => {
    const old = olds.get(change);
    if (!old) return [change];
    const { lookalike, impliedTick } = gone.get(old.id) ?? {};
    const now = edited.get(old.id)?.now;
    if (now && (old.due ? old.due !== now.due : change.lookalike && old.raw !== now.raw)) return [change];
    if (now && lacksTick(old, now) && hasTwinAmong(lines, now)) return [change];
    if (now && lacksTick(old, now))
      return [{ task: refTo(now), raw: takeFields(now.raw, old.raw, ['done']) }];
    if (!lookalike || !keepsAllWords(old, lookalike) || old.due !== lookalike.due)
      return gone.has(old.id) && !impliedTick ? [change] : [];
    return lacksTick(old, lookalike)
      ? [{ raw: old.raw, lookalike: refTo(lookalike), base: reopen(old.raw) }]
      : [];
  });
}

/** An edit that waits on a repeat passes to the next copy when the repeat is ticked. */
function passedOn({ task, raw }: LostChange, tick: string, arrived: readonly TaskLine[]): LostChange[] {
  const copy = copyChainFinder(arrived)(parseLine(tick)).at(-1)!;
  const edited = task && raw && !copy.completed ? passEditsOn(task.raw, raw, copy.raw) : copy.raw;
  return edited === copy.raw ? [] : [{ task: refOf(copy), raw: edited }];
}

/** What is still worth offering after these changes to the list. */
export function* stillLost(
  lost: readonly LostChange[],
  changes: readonly LineChange[],
  madeHere: boolean,
): Sliced<readonly LostChange[]> {
  if (!lost.length) return lost;
  const { offers, arrivals } =
    lost.length + changes.length > BULK_FROM
      ? yield* withoutEqualLines(lost, changes)
      : { offers: lost, arrivals: changes };
  const arrived = yield* flatMapInSlices(arrivals, (change) => arrivalsIn([change]));
  const offered = new Set(lost.map(({ task }) => task?.id));
  const changesById = indexById(changes.filter(({ id }) => offered.has(id)));
  const isRedone = multisetMatcher<string | null>(
    changes.flatMap(({ id, after }) => (offered.has(id) ? [] : (after ?? []))),
  );
  yield;
  const left = yield* flatMapInSlices(yield* withoutFound(offers, arrived), (item): LostChange[] => {
    const change = item.task && changesById.get(item.task.id);
    // The change may have been redone on the task's identical twin.
    if (!change) return item.task && isRedone(item.raw) ? [] : [item];
    const { before, after, movedTo, lookalike } = change;
    const result = after ?? movedTo?.raw ?? '';
    if (item.raw && isCompleted(result) && parseLine(result).rec) return passedOn(item, result, arrived);
    if (after !== null)
      return (item.raw === null ? item.wasArchived : redone(item, after) !== after) ? [item] : [];
    // Whoever removed it elsewhere never saw our change.
    return madeHere || movedTo || !item.raw
      ? []
      : [{ raw: redone(item, before ?? ''), lookalike, base: item.task?.raw }];
  });
  return left.length === lost.length && left.every((item, index) => item === lost[index]) ? lost : left;
}

/** A line on offer that has a lookalike needs a card once it is back, whichever way it came. */
export function cardsForOffersTaken(lost: readonly LostChange[], changes: readonly LineChange[]): Dispute[] {
  const arrivals = groupBy(lost.length ? arrivalsIn(changes) : [], ({ raw }): string | null => raw);
  return lost.flatMap(({ task, raw, lookalike, base }) => {
    const ours = !task && lookalike && arrivals.get(raw)?.pop();
    return ours ? { base: base ?? ours.raw, ours: refOf(ours), theirs: lookalike.raw, lookalike } : [];
  });
}
