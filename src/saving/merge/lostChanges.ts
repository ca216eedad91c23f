/** Finds the changes made here that an outside change has taken away, as a stale file from another device does. */
import { groupBy, memoizeWeak, multisetMatcher, subtract } from '../../lib/collections';
import { runAtOnce } from '../../lib/slices';
import type { OutcomeKind } from '../../todotxt/commands/command';
import { ARCHIVE, type TaskRef, refOf } from '../../todotxt/commands/edits';
import {
  type HistoryEntry,
  type Step,
  archivedIn,
  formerLines,
  hasArrived,
  isExternal,
  stepsById,
  stepsOf,
} from '../../todotxt/commands/historyEntry';
import { type Field, changedFields, fieldsOf, takeFields } from '../../todotxt/line/fields';
import { keepsAllWords, lacksTick, readsAsRewording } from '../../todotxt/line/likeness';
import { OCCURRENCE_FIELDS, passEditsOn } from '../../todotxt/line/lineMerge';
import { copyChainFinder, seriesKey } from '../../todotxt/line/nextCopies';
import { type TaskLine, parseLine } from '../../todotxt/line/taskLine';
import type { Alignment } from './align';
import { matchSurely } from './matching';
import type { OurWork } from './merge';

/** One way to put a task back as it was here. */
export interface LostChange {
  /** The task as the outside change left it. Absent if it is gone. */
  task?: TaskRef;
  /** What it should read. Null if it had been deleted or archived. */
  raw: string | null;
  /** It had been archived, so it should go even if it is edited meanwhile. */
  wasArchived?: boolean;
  /** For a task that is gone, a line that may be it. */
  lookalike?: TaskRef;
  /** The line that the lookalike, or a task that came back, stems from. */
  base?: string;
}

// These remove a line only because another stands for the same task.
const JOINING: readonly OutcomeKind[] = ['merged', 'settled'];

const isOurs = ({ entry }: Step) => !isExternal(entry);

const stepsBySeries = memoizeWeak((recent: readonly HistoryEntry[]) => {
  const lastLineOf = ({ change: { id } }: Step) => {
    const { before, after } = stepsOf(recent, id).at(-1)!.change;
    return parseLine(after ?? before ?? '');
  };
  const steps = [...stepsById(recent).values()].flat().filter((step) => lastLineOf(step).rec);
  return groupBy(
    steps.sort((one, other) => one.entry.time - other.entry.time),
    (step) => seriesKey(lastLineOf(step)),
  );
});

/** The fields that we set, and that now hold a value from before we did. */
function revertedFields(was: TaskLine, now: TaskLine, recent: readonly HistoryEntry[]): Field[] {
  const ownSteps = stepsOf(recent, was.id);
  // A repeat's copies inherit what was typed into an earlier occurrence.
  const firstLine = parseLine(ownSteps[0]?.change.after ?? '');
  const inherited = firstLine.rec ? (stepsBySeries(recent).get(seriesKey(firstLine)) ?? []) : [];
  const seriesSteps = [...subtract(inherited, ownSteps), ...ownSteps];
  if (!seriesSteps.some(isOurs)) return [];
  const valueIn = (raw: string | null, field: Field) => (raw === null ? null : fieldsOf(raw).get(field));
  return changedFields(was.raw, now.raw).filter((field) => {
    const steps = OCCURRENCE_FIELDS.has(field) ? ownSteps : seriesSteps;
    const setAt = steps.findLastIndex(
      ({ change }) =>
        change.before !== null &&
        valueIn(change.after, field) === valueIn(was.raw, field) &&
        valueIn(change.before, field) !== valueIn(was.raw, field),
    );
    if (field === 'done' && setAt < 0)
      return was.completed && hasArrived(recent, was.id) && isOurs(steps[0]!);
    const earlier = steps.slice(0, setAt + 1);
    return (
      setAt >= 0 &&
      isOurs(steps[setAt]!) &&
      earlier.some(({ change }) => valueIn(change.before, field) === valueIn(now.raw, field))
    );
  });
}

/** Which of the added lines are tasks that we deleted, or that were archived after a change of ours. */
function returnedTasks({ added, gone }: Alignment, recent: readonly HistoryEntry[]) {
  const left = [...stepsById(recent)].flatMap(([id, steps]) => {
    const last = steps.at(-1)!;
    const { was, archivedAs } = gone.get(id) ?? {};
    const wasArchived = !!archivedAs || last.change.movedTo?.destination === ARCHIVE;
    const counts = wasArchived
      ? steps.some(isOurs)
      : last.change.after === null && isOurs(last) && !JOINING.includes(last.entry.outcome.kind);
    return counts ? { id, wasArchived, versions: [was ?? [], formerLines(steps)].flat() } : [];
  });
  const matches = runAtOnce(
    matchSurely(
      left.flatMap(({ versions }) => versions),
      added,
    ),
  );
  return left.flatMap(({ id, wasArchived, versions }) => {
    const line = matches.get(id);
    if (!line) return [];
    // A deleted line that they edited stays. A done line is harmless, and is not archived a second time.
    const distance = ({ raw }: TaskLine) => changedFields(raw, line.raw).length;
    const isSame = (old: TaskLine) =>
      wasArchived ? !line.completed && old.due === line.due : old.raw === line.raw;
    return {
      line,
      wasArchived,
      stemsFrom: versions.filter(isSame).sort((one, other) => distance(one) - distance(other))[0],
    };
  });
}

interface Circumstances {
  /** The history of the last day. */
  recent: readonly HistoryEntry[];
  /** The merge has kept these already. */
  unsaved: OurWork['changed'];
  /** Whether the task has an offer already, which follows it. */
  isOffered(id: number): boolean;
  /** Every removed line counts, and not only those changed here. */
  offerAll: boolean;
}

export function findLostChanges(
  alignment: Alignment,
  { recent, unsaved, isOffered, offerAll }: Circumstances,
): LostChange[] {
  const { edited, gone, added } = alignment;
  const returned = added.length ? returnedTasks(alignment, recent) : [];
  const lost = returned.flatMap(({ line, wasArchived, stemsFrom }): LostChange[] =>
    stemsFrom ? [{ task: refOf(line), raw: null, wasArchived, base: stemsFrom.raw }] : [],
  );
  const ticks = [...edited.values()]
    .map(({ now }) => now)
    .concat([...gone.values()].flatMap(({ archivedAs, impliedTick }) => archivedAs ?? impliedTick ?? []));
  const chainOf = copyChainFinder(added, ticks);
  // An edit comes too late for an archived task, but not for its next copy.
  const offerFields = (was: TaskLine, now: TaskLine) => {
    const restored = takeFields(now.raw, was.raw, revertedFields(was, now, recent));
    if (restored === now.raw) return;
    const copy = chainOf(now).at(-1)!;
    const passedOn = copy === now || copy.completed ? copy.raw : passEditsOn(now.raw, restored, copy.raw);
    if (passedOn !== copy.raw) lost.push({ task: refOf(copy), raw: passedOn });
    else if (edited.has(was.id)) lost.push({ task: refOf(now), raw: restored });
  };
  for (const { was, now } of edited.values()) if (unsaved.get(was.id)?.now !== null) offerFields(was, now);

  // An open line that stood beside its own archived tick is no loss, unless it was typed in anew.
  const archived = archivedIn(recent);
  const wasFinished = (was: TaskLine) =>
    !offerAll &&
    !was.completed &&
    stepsOf(recent, was.id)[0]?.entry.outcome.kind !== 'added' &&
    archived.some((line) => readsAsRewording(line, was));
  const isReturned = multisetMatcher(returned.map(({ line }) => line.raw));
  for (const { was, archivedAs, impliedTick, lookalike } of gone.values()) {
    const steps = stepsOf(recent, was.id);
    const tick = archivedAs ?? impliedTick;
    const wasChangedHere =
      steps.some(isOurs) && steps.find(isOurs)?.change.before !== steps.findLast(isOurs)?.change.after;
    if (
      unsaved.has(was.id) ||
      isOffered(was.id) ||
      !(offerAll || wasChangedHere) ||
      (!tick && wasFinished(was))
    )
      continue;
    if (tick) offerFields(was, tick);
    else if (!lookalike || isReturned(lookalike.raw)) lost.push({ raw: was.raw });
    else if (
      !keepsAllWords(was, lookalike) ||
      lacksTick(was, lookalike) ||
      (was.rec && was.due !== lookalike.due) ||
      revertedFields(was, lookalike, recent).length
    ) {
      lost.push({
        raw: was.raw,
        lookalike: refOf(lookalike),
        base: formerLines(steps).at(-1)?.raw ?? was.raw,
      });
    }
  }
  return lost;
}
