/** The one merge of two changes to a task. Editors, undo and the file merge all use it. */
import { copyMadeBy } from '../dates/recurrence';
import { type Field, changedFields, takeFields } from './fields';
import { priorityWhenOpen, setTag } from './lineEdits';
import { type TaskLine, isCompleted, parseLine, tagOf } from './taskLine';

export interface MergedLine {
  raw: string;
  /** Both sides changed one field to different values, and ours won. */
  conflict: boolean;
}

function changedBy(base: string, side: string): Set<Field> {
  const fields = new Set(changedFields(base, side));
  // Some tools drop the priority when they tick, which is no choice of the user's.
  if (fields.has('done') && isCompleted(side) && !priorityWhenOpen(side)) fields.delete('priority');
  return fields;
}

function compareSides(base: string, ours: string, theirs: string, counts = (_: Field) => true) {
  const [byUs, byThem] = [changedBy(base, ours), changedBy(base, theirs)];
  const differing = changedFields(ours, theirs).filter(counts);
  return {
    ourFields: differing.filter((field) => byUs.has(field)),
    theirFields: differing.filter((field) => byThem.has(field) && !byUs.has(field)),
    conflict: differing.some((field) => byUs.has(field) && byThem.has(field)),
  };
}

/** Changes to different fields both hold. Where both sides changed one field, ours wins. */
export function mergeLine(base: string, ours: string, theirs: string): MergedLine {
  if (ours === base || theirs === base) return { raw: ours === base ? theirs : ours, conflict: false };
  const { theirFields, conflict } = compareSides(base, ours, theirs);
  return { raw: takeFields(ours, theirs, theirFields), conflict };
}

// These say which occurrence of a repeat a line is, so they never pass from one occurrence to another.
export const OCCURRENCE_FIELDS = new Set(['done', 'created', 'schedule', 'uuid:']);

/** A later occurrence of a repeat, with the edit that was made to an earlier one. */
export const passEditsOn = (before: string, after: string, later: string) =>
  takeFields(
    later,
    after,
    changedFields(before, after).filter((field) => !OCCURRENCE_FIELDS.has(field)),
  );

/** Whether the line at `place` has other dates than it was given: by the tick before it, or in `base`. */
function wasRescheduled(base: string, chain: readonly TaskLine[], place: number): boolean {
  const given = place ? copyMadeBy(chain[place - 1]!) : base;
  return !!given && changedFields(given, chain[place]!.raw).includes('schedule');
}

/**
 * Each side is the task's line, followed by the next copies that its ticks made. The result has one line for
 * each occurrence, however many sides ticked it, and each side's edits reach the other side's later copies.
 */
export function mergeTask(
  base: string,
  ours: readonly TaskLine[],
  theirs: readonly TaskLine[],
): MergedLine[] {
  const length = Math.max(ours.length, theirs.length);
  if (length === 1) return [mergeLine(base, ours[0]!.raw, theirs[0]!.raw)];
  const baseRule = tagOf(parseLine(base), 'rec');

  return Array.from({ length }, (_, place) => {
    const [our, their] = [ours[place] ?? ours.at(-1)!, theirs[place] ?? theirs.at(-1)!];
    const bothOpen = !!ours[place] && !!theirs[place] && !our.completed && !their.completed;
    const weRescheduled = bothOpen && wasRescheduled(base, ours, place);
    const isOurs = !theirs[place] || weRescheduled || (!!ours[place] && our.completed && !their.completed);
    const { ourFields, theirFields, conflict } = compareSides(
      base,
      our.raw,
      their.raw,
      (field) => !OCCURRENCE_FIELDS.has(field),
    );

    const [owner, other] = isOurs ? [our, their] : [their, our];
    let raw = takeFields(owner.raw, other.raw, isOurs ? theirFields : ourFields);
    const isLast = place === length - 1;
    const otherRule = tagOf(other, 'rec');
    if (isLast && otherRule !== baseRule && tagOf(owner, 'rec') === baseRule) {
      raw = setTag(setTag(raw, 'rec', otherRule ?? null), 'on', tagOf(other, 'on') ?? null);
    }
    const datesClash = weRescheduled && wasRescheduled(base, theirs, place) && our.due !== their.due;
    return { raw, conflict: place === theirs.length - 1 && (conflict || datesClash) };
  });
}
