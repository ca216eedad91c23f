/** Finds the changes made here that an outside change has taken away, as a stale file from another device does. */
import { indexById } from '../../lib/collections';
import { runAtOnce } from '../../lib/slices';
import { ARCHIVE, type LineChange, type TaskRef, refOf } from '../../todotxt/commands/edits';
import {
  type HistoryEntry,
  type Step,
  formerLines,
  isExternal,
  stepsById,
  stepsOf,
} from '../../todotxt/commands/historyEntry';
import { type Field, changedFields, fieldsOf, takeFields } from '../../todotxt/line/fields';
import { keepsAllWords } from '../../todotxt/line/likeness';
import { mergeLine } from '../../todotxt/line/lineMerge';
import { type TaskLine, parseLines, rawsOf } from '../../todotxt/line/taskLine';
import { type Alignment, align } from './align';
import { matchSurely } from './matching';

/** One way to put a task back as it was here. */
export interface LostChange {
  /** The task as the outside change left it. Absent if it is gone. */
  task?: TaskRef;
  /** What it should read. Null if it had been deleted or archived. */
  raw: string | null;
  /** It had been archived, so it should go even if it is edited meanwhile. */
  wasArchived?: boolean;
  /** For a task that is gone: a line that may be it, and the line that both would stem from. */
  lookalike?: TaskRef;
  base?: string;
}

const isOurs = ({ entry }: Step) => !isExternal(entry);

/** The fields that we set, and that now hold a value from before we did. */
function revertedFields(was: TaskLine, now: TaskLine, steps: readonly Step[]): Field[] {
  const valueIn = (raw: string | null, field: Field) => (raw === null ? null : fieldsOf(raw).get(field));
  return changedFields(was.raw, now.raw).filter((field) => {
    const setAt = steps.findLastIndex(
      ({ change }) =>
        valueIn(change.after, field) === valueIn(was.raw, field) &&
        valueIn(change.before, field) !== valueIn(was.raw, field),
    );
    const earlier = steps.slice(0, setAt + 1);
    return (
      setAt >= 0 &&
      isOurs(steps[setAt]!) &&
      earlier.some(({ change }) => valueIn(change.before, field) === valueIn(now.raw, field))
    );
  });
}

/** Which of the `added` lines are tasks that left the list lately. */
function returnedTasks(added: readonly TaskLine[], recent: readonly HistoryEntry[]): LostChange[] {
  const left = [...stepsById(recent).values()].filter((steps) => {
    const last = steps.at(-1)!;
    return last.change.after === null && (isOurs(last) || (last.change.movedTo && steps.some(isOurs)));
  });
  const matches = runAtOnce(matchSurely(left.flatMap(formerLines), added));
  return left.flatMap((steps): LostChange[] => {
    const { id, movedTo } = steps.at(-1)!.change;
    const line = matches.get(id);
    if (!line) return [];
    const wasArchived = movedTo?.destination === ARCHIVE;
    // A deleted line that they edited stays. A done line is harmless, and is not archived a second time.
    const isSame = (old: TaskLine) =>
      wasArchived ? !line.completed && (!line.rec || old.due === line.due) : old.raw === line.raw;
    return formerLines(steps).some(isSame) ? [{ task: refOf(line), raw: null, wasArchived }] : [];
  });
}

interface Circumstances {
  /** The history of the last day. */
  recent: readonly HistoryEntry[];
  /** Whether the task has an unsaved edit, which the merge has kept already. */
  isUnsaved(id: number): boolean;
  /** Every removed line counts, and not only those changed here. */
  offerAll: boolean;
}

export function findLostChanges(
  { edited, gone, added }: Alignment,
  { recent, isUnsaved, offerAll }: Circumstances,
): LostChange[] {
  const lost = added.length ? returnedTasks(added, recent) : [];
  for (const { was, now } of edited.values()) {
    const steps = stepsOf(recent, was.id);
    const fields = steps.some(isOurs) ? revertedFields(was, now, steps) : [];
    if (fields.length) lost.push({ task: refOf(now), raw: takeFields(now.raw, was.raw, fields) });
  }
  for (const { was, archivedAs, impliedTick, lookalike } of gone.values()) {
    const steps = stepsOf(recent, was.id);
    if (archivedAs || impliedTick || isUnsaved(was.id) || !(offerAll || steps.some(isOurs))) continue;
    if (!lookalike) lost.push({ raw: was.raw });
    else if (!keepsAllWords(was, lookalike) || revertedFields(was, lookalike, steps).length) {
      lost.push({
        raw: was.raw,
        lookalike: refOf(lookalike),
        base: formerLines(steps).at(-1)?.raw ?? was.raw,
      });
    }
  }
  return lost;
}

/** The line that redoing gives, now that the task reads `current`. What has changed since then holds. */
export const redone = ({ task, raw }: LostChange, current: string) =>
  raw && mergeLine(task?.raw ?? current, current, raw).raw;

/** Without those whose task is among `lines`, which have just appeared in the list or in done.txt. */
export function withoutFound(lost: readonly LostChange[], lines: readonly TaskLine[]): readonly LostChange[] {
  const missing = lines.length ? lost.filter(({ task }) => !task) : [];
  if (!missing.length) return lost;
  const olds = parseLines(missing.map(({ raw }) => raw ?? ''));
  const { gone } = align(olds, rawsOf(lines));
  const isFound = (old: TaskLine) => {
    const { lookalike, impliedTick } = gone.get(old.id) ?? {};
    return !gone.has(old.id) || impliedTick || (lookalike && keepsAllWords(old, lookalike));
  };
  const found = new Set(missing.filter((_, index) => isFound(olds[index]!)));
  return found.size ? lost.filter((change) => !found.has(change)) : lost;
}

/** What is still worth offering after these changes to the list. */
export function stillLost(
  lost: readonly LostChange[],
  changes: readonly LineChange[],
  madeHere: boolean,
): readonly LostChange[] {
  if (!lost.length) return lost;
  const changesById = indexById(changes);
  const arrived = parseLines(changes.flatMap(({ before, after }) => (before === null && after ? after : [])));
  const left = withoutFound(lost, arrived).flatMap((item): LostChange[] => {
    const change = item.task && changesById.get(item.task.id);
    if (!change) return [item];
    if (change.after !== null)
      return (item.raw === null ? item.wasArchived : redone(item, change.after) !== change.after)
        ? [item]
        : [];
    // Whoever removed it elsewhere never saw our change.
    return madeHere || change.movedTo || !item.raw
      ? []
      : [{ raw: item.raw, lookalike: change.lookalike, base: item.task?.raw }];
  });
  return left.length === lost.length && left.every((item, index) => item === lost[index]) ? lost : left;
}
