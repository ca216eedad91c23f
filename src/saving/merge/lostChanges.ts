/** Finds the changes made here that an outside change has taken away, as a stale file from another device does. */
import { multisetMatcher } from '../../lib/collections';
import { runAtOnce } from '../../lib/slices';
import type { OutcomeKind } from '../../todotxt/commands/command';
import { ARCHIVE, type TaskRef, refOf } from '../../todotxt/commands/edits';
import {
  type HistoryEntry,
  archivedIn,
  formerLines,
  isOurs,
  isRecovery,
  stepsById,
  stepsOf,
} from '../../todotxt/commands/historyEntry';
import { changedFields, takeFields } from '../../todotxt/line/fields';
import { keepsAllWords, lacksTick, readsAsRewording } from '../../todotxt/line/likeness';
import { passEditsOn } from '../../todotxt/line/lineMerge';
import { copyChainFinder } from '../../todotxt/line/nextCopies';
import { type TaskLine, parseLine, rawsOf } from '../../todotxt/line/taskLine';
import type { Alignment } from './align';
import { withLastingIds } from './lastingIds';
import { matchSurely } from './matching';
import type { OurWork } from './merge';
import { revertedFields } from './revertedFields';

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

const ADDING: readonly OutcomeKind[] = ['added', 'received'];
// These remove a line only because another stands for the same task.
const JOINING: readonly OutcomeKind[] = ['merged', 'settled'];

/** Which of the added lines are tasks that we deleted, or that were archived after a change of ours. */
function returnedTasks({ added, gone }: Alignment, recent: readonly HistoryEntry[]) {
  const left = [...stepsById(withLastingIds(recent))].flatMap(([id, steps]) => {
    const last = steps.at(-1)!;
    const { was, archivedAs } = gone.get(id) ?? {};
    const departure = steps.findLast(({ entry, change }) => change.after === null && !isRecovery(entry));
    const wasArchived =
      !!archivedAs || (last.change.after === null && departure?.change.movedTo?.destination === ARCHIVE);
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
  /** What others have put in done.txt meanwhile. */
  archived: readonly TaskLine[];
  /** The merge has kept these already. */
  unsaved: OurWork['changed'];
  /** Whether the task has an offer already, which follows it. */
  isOffered(id: number): boolean;
  /** Every removed line counts, and not only those changed here. */
  offerAll: boolean;
}

/** Our edits that a task has lost. They come too late for an archived task, but not for its next copy. */
function lostEdits(
  { edited, gone, added }: Alignment,
  { recent, archived, unsaved, isOffered }: Circumstances,
): LostChange[] {
  const finished = [...gone.values()].flatMap(({ was, archivedAs, impliedTick }) => {
    const now = archivedAs ?? impliedTick;
    return now && !isOffered(was.id) ? { was, now } : [];
  });
  const changed = [...edited.values(), ...finished];
  const chainOf = copyChainFinder(
    added.concat(archived),
    changed.map(({ now }) => now),
  );

  // Several occurrences of one repeat end in the same copy, which `chainOf` gives out only once.
  const lastCopies = new Map<TaskLine, TaskLine>();
  const lastCopyOf = (line: TaskLine) => {
    if (!lastCopies.has(line)) chainOf(line).forEach((link, _, chain) => lastCopies.set(link, chain.at(-1)!));
    return lastCopies.get(line)!;
  };

  return changed.flatMap(({ was, now }): LostChange[] => {
    if (!stepsOf(recent, was.id).length || unsaved.get(was.id)?.now === null) return [];
    const copy = lastCopyOf(now);
    // A tick that is only implied had whatever its next copy has.
    const theirs = gone.get(was.id)?.impliedTick ? passEditsOn(was.raw, copy.raw, now.raw) : now.raw;
    const restored = takeFields(theirs, was.raw, revertedFields(was, parseLine(theirs), recent));
    const passedOn = copy === now || copy.completed ? copy.raw : passEditsOn(theirs, restored, copy.raw);
    if (passedOn !== copy.raw) return [{ task: refOf(copy), raw: passedOn }];
    return edited.has(was.id) && restored !== theirs ? [{ task: refOf(now), raw: restored }] : [];
  });
}

/** The tasks changed here that are gone, or that only a lookalike stands for. */
function lostTasks(
  { gone }: Alignment,
  returned: readonly TaskLine[],
  { recent, unsaved, isOffered, offerAll }: Circumstances,
): LostChange[] {
  const archived = archivedIn(recent);
  const isReturned = multisetMatcher(rawsOf(returned));

  return [...gone.values()].flatMap(({ was, archivedAs, impliedTick, lookalike }): LostChange[] => {
    if (archivedAs || impliedTick || unsaved.has(was.id) || isOffered(was.id)) return [];
    const steps = stepsOf(recent, was.id);
    const ours = steps.filter(isOurs);
    const isUndone = !!lookalike && revertedFields(was, lookalike, recent).length > 0;
    const wasChangedHere = isUndone || ours[0]?.change.before !== ours.at(-1)?.change.after;
    // An open line that stood beside its own archived tick is no loss, unless it is a new task.
    const wasFinished = () =>
      !was.completed &&
      !ADDING.some((kind) => kind === steps[0]?.entry.outcome.kind) &&
      archived.some((line) => readsAsRewording(line, was));
    if (!offerAll && (!wasChangedHere || wasFinished())) return [];

    if (!lookalike || isReturned(lookalike.raw)) return [{ raw: was.raw }];
    const isMended =
      keepsAllWords(was, lookalike) &&
      !isUndone &&
      !lacksTick(was, lookalike) &&
      (!was.rec || was.due === lookalike.due);
    return isMended
      ? []
      : [{ raw: was.raw, lookalike: refOf(lookalike), base: formerLines(steps).at(-1)?.raw ?? was.raw }];
  });
}

export function findLostChanges(alignment: Alignment, circumstances: Circumstances): LostChange[] {
  const returned = alignment.added.length ? returnedTasks(alignment, circumstances.recent) : [];
  return returned
    .flatMap(({ line, wasArchived, stemsFrom }): LostChange[] =>
      stemsFrom ? [{ task: refOf(line), raw: null, wasArchived, base: stemsFrom.raw }] : [],
    )
    .concat(
      lostEdits(alignment, circumstances),
      lostTasks(
        alignment,
        returned.map(({ line }) => line),
        circumstances,
      ),
    );
}
