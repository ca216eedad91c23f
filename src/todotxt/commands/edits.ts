import { type TaskLine, newTaskId, parseLine } from '../line/taskLine';

/** Gives the task with this id a new line, or deletes it. A task that is not in the list joins it. */
export interface Edit {
  id: number;
  raw: string | null;
  /** Where a joining task goes; the end by default. */
  at?: number;
}

/** What an edit did, which is enough to take it back. */
export interface Effect {
  id: number;
  before: TaskLine | null;
  after: TaskLine | null;
  at: number;
}

export const addition = (raw: string): Edit => ({ id: newTaskId(), raw });

// A zero byte would make the file unreadable.
const parseEdit = (raw: string, id: number) => parseLine(raw.replaceAll('\0', '\uFFFD'), id);

export function applyEdits(current: readonly TaskLine[], edits: readonly Edit[]) {
  const waiting = new Map(edits.map((edit) => [edit.id, edit]));
  const effects: Effect[] = [];
  let kept = current.slice();
  for (let at = 0; at < current.length && waiting.size; at++) {
    const before = current[at]!;
    const edit = waiting.get(before.id);
    if (!edit || !waiting.delete(edit.id) || edit.raw === before.raw) continue;
    const after = edit.raw === null ? null : parseEdit(edit.raw, edit.id);
    if (after) kept[at] = after;
    effects.push({ id: edit.id, before, after, at });
  }
  const deleted = new Set(effects.filter(({ after }) => !after).map(({ at }) => at));
  if (deleted.size) kept = kept.filter((_, at) => !deleted.has(at));
  if (!waiting.size) return { lines: kept, effects };

  const lines: TaskLine[] = [];
  const placeOf = (edit: Edit) => edit.at ?? Number.MAX_SAFE_INTEGER;
  let next = 0;
  for (const edit of [...waiting.values()].sort((one, other) => placeOf(one) - placeOf(other))) {
    if (edit.raw === null) continue;
    for (let line; lines.length < placeOf(edit) && (line = kept[next]); next++) lines.push(line);
    const after = parseEdit(edit.raw, edit.id);
    effects.push({ id: edit.id, before: null, after, at: lines.push(after) - 1 });
  }
  return { lines: lines.concat(kept.slice(next)), effects };
}

/** The edits that reverse `effects`. A line that has changed since is left alone, and counted. */
export function reversal(
  effects: readonly Effect[],
  current: readonly TaskLine[],
  archived: ReadonlyMap<number, string>,
) {
  const now = new Map(archived);
  for (const { id, raw } of current) now.set(id, raw);
  const edits = effects
    .filter(({ id, after }) => !now.has(id) || now.get(id) === after?.raw)
    .map(({ id, before, at }): Edit => ({ id, raw: before?.raw ?? null, at }));
  return { edits, changedSince: effects.length - edits.length };
}
