/** The difference between two lists, in a form that can be stored. */
import { groupBy } from '../../lib/collections';
import type { LineChange } from '../../todotxt/commands/edits';
import { type TaskLine, newTaskId, parseLine } from '../../todotxt/line/taskLine';

/** With no `was`, a line added before `index`. With no `raw`, a line deleted. The id only links changes. */
export type Change = [index: number, id: number, was: string | null, raw: string | null];

type Visit = (index: number, was: TaskLine | null, now: TaskLine | null) => void;

export function eachDifference(from: readonly TaskLine[], to: readonly TaskLine[], visit: Visit): void {
  if (from === to) return;
  let places: Map<number, number> | undefined;
  let index = 0;
  const placeOf = ({ id }: TaskLine) =>
    from[index + 1]?.id === id
      ? index + 1
      : (places ??= new Map(from.map((line, at) => [line.id, at]))).get(id);
  const deleteUpTo = (end = 0) => {
    for (; index < end; index++) visit(index, from[index] ?? null, null);
  };

  for (let at = 0; at < to.length; at++) {
    const line = to[at]!;
    if (line === from[index]) {
      index++;
      continue;
    }
    if (index < from.length && from[index]?.id !== line.id) deleteUpTo(placeOf(line));
    const old = from[index];
    if (old?.id !== line.id) visit(index, null, line);
    else if (old.raw !== line.raw) visit(index++, old, line);
    else index++;
  }
  deleteUpTo(from.length);
}

export function changesBetween(from: readonly TaskLine[], to: readonly TaskLine[]): Change[] {
  const changes: Change[] = [];
  eachDifference(from, to, (index, was, now) => {
    changes.push([index, was?.id ?? now?.id ?? 0, was?.raw ?? null, now?.raw ?? null]);
  });
  return changes;
}

/** `ids` maps recorded ids to present ones. Share it between replays that follow one another. */
export function replay(
  from: readonly TaskLine[],
  changes: readonly Change[],
  ids: Map<number, number | undefined>,
) {
  if (!changes.length) return from;
  for (const [index, id, was] of changes) if (was !== null) ids.set(id, from[index]?.id);
  const lines: TaskLine[] = [];
  let next = 0;
  for (const [index, id, was, raw] of changes) {
    for (const line of from.slice(next, index)) lines.push(line);
    next = was === null ? index : index + 1;
    if (raw === null) continue;
    const line = parseLine(raw, ids.get(id));
    ids.set(id, line.id);
    lines.push(line);
  }
  return lines.concat(from.slice(next));
}

/** Two lists of only the changed lines, so that the changes can be merged into any file. */
export function changedLinesOnly(changes: readonly Change[]): { from: TaskLine[]; to: TaskLine[] } {
  const from: TaskLine[] = [];
  const to: TaskLine[] = [];
  for (const history of groupBy(changes, ([, id]) => id).values()) {
    const id = newTaskId();
    const was = history[0]?.[2];
    const raw = history.at(-1)?.[3];
    if (was) from.push(parseLine(was, id));
    if (raw) to.push(parseLine(raw, id));
  }
  return { from, to: changes.length ? to : from };
}

/** The same difference as the history keeps it. A line that only moved is no change. */
export function lineChangesBetween(from: readonly TaskLine[], to: readonly TaskLine[]): LineChange[] {
  const changes = new Map<number, LineChange>();
  eachDifference(from, to, (at, was, now) => {
    const { id } = (was ?? now)!;
    const known = changes.get(id);
    changes.set(id, {
      id,
      at,
      before: was?.raw ?? known?.before ?? null,
      after: now?.raw ?? known?.after ?? null,
    });
  });
  return [...changes.values()].filter(({ before, after }) => before !== after);
}
