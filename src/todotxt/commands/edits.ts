import { indexById } from '../../lib/collections';
import { type TaskLine, newTaskId, parseLine } from '../line/taskLine';

/** A task, with its line at the time. The line finds the task again after a restart, which the id cannot. */
export interface TaskRef {
  id: number;
  raw: string;
}

/** Where lines go when they leave a list: `ARCHIVE`, or another list's id. */
export type Destination = string;
export const ARCHIVE: Destination = 'archive';

interface Links {
  /** The next copy that a tick made, or that an untick left standing. */
  copy?: TaskRef;
  /** The task comes back from there, where this line has to be removed. */
  returnsFrom?: { destination: Destination; raw: string };
}

/** Gives the task with this id a new line, or deletes it. A task that is not in the list joins it. */
export interface Edit extends Links {
  id: number;
  raw: string | null;
  /** Where a joining task goes; the end by default. */
  at?: number;
}

/** What happened to one line, which is enough to take it back. */
export interface LineChange extends Links {
  id: number;
  before: string | null;
  after: string | null;
  at: number;
  /** The line was not deleted: it went there, as `raw`. */
  movedTo?: { destination: Destination; raw: string };
  /** For a line removed elsewhere, a new line that may be the same task. */
  lookalike?: TaskRef;
}

export const refOf = ({ id, raw }: TaskRef): TaskRef => ({ id, raw });

export const addition = (raw: string) => ({ id: newTaskId(), raw });

// A zero byte would make the file unreadable.
const parseEdit = (raw: string, id: number) => parseLine(raw.replaceAll('\0', '\uFFFD'), id);

export function applyEdits(current: readonly TaskLine[], edits: readonly Edit[]) {
  const waiting = indexById(edits);
  const changes: LineChange[] = [];
  const note = (
    { id, copy, returnsFrom }: Edit,
    before: TaskLine | null,
    after: TaskLine | null,
    at: number,
  ) => changes.push({ id, before: before?.raw ?? null, after: after?.raw ?? null, at, copy, returnsFrom });

  let kept = current.slice();
  for (let at = 0; at < current.length && waiting.size; at++) {
    const before = current[at]!;
    const edit = waiting.get(before.id);
    if (!edit || !waiting.delete(edit.id) || edit.raw === before.raw) continue;
    const after = edit.raw === null ? null : parseEdit(edit.raw, edit.id);
    if (after) kept[at] = after;
    note(edit, before, after, at);
  }
  const deleted = new Set(changes.filter(({ after }) => after === null).map(({ at }) => at));
  if (deleted.size) kept = kept.filter((_, at) => !deleted.has(at));
  if (!waiting.size) return { lines: kept, changes };

  const lines: TaskLine[] = [];
  const placeOf = (edit: Edit) => edit.at ?? Number.MAX_SAFE_INTEGER;
  let next = 0;
  for (const edit of [...waiting.values()].sort((one, other) => placeOf(one) - placeOf(other))) {
    if (edit.raw === null) {
      if (edit.returnsFrom) note(edit, null, null, kept.length);
      continue;
    }
    for (let line; lines.length < placeOf(edit) && (line = kept[next]); next++) lines.push(line);
    const after = parseEdit(edit.raw, edit.id);
    note(edit, null, after, lines.push(after) - 1);
  }
  return { lines: lines.concat(kept.slice(next)), changes };
}

export const arrivalsIn = (changes: readonly LineChange[]): TaskLine[] =>
  changes.flatMap(({ id, before, after }) => (before === null && after !== null ? parseLine(after, id) : []));
