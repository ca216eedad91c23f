import { groupBy, memoizeWeak, subtract } from '../../lib/collections';
import {
  type HistoryEntry,
  type Step,
  hasArrived,
  isOurs,
  stepsById,
  stepsOf,
} from '../../todotxt/commands/historyEntry';
import { type Field, changedFields, fieldsOf } from '../../todotxt/line/fields';
import { OCCURRENCE_FIELDS } from '../../todotxt/line/lineMerge';
import { seriesKey } from '../../todotxt/line/nextCopies';
import { type TaskLine, parseLine } from '../../todotxt/line/taskLine';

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
export function revertedFields(was: TaskLine, now: TaskLine, recent: readonly HistoryEntry[]): Field[] {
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
