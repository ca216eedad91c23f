/** The history as it is stored: one line of JSON for each entry, with lines in place of ids. */
import * as v from 'valibot';
import { addToGroup } from '../lib/collections';
import { readJson } from '../lib/json';
import { OUTCOME_KINDS } from '../todotxt/commands/command';
import { CHANGE_SOURCES, type HistoryEntry } from '../todotxt/commands/historyEntry';
import { type TaskLine, newTaskId } from '../todotxt/line/taskLine';

const line = v.nullable(v.string());
const placedLine = v.optional(v.object({ destination: v.string(), raw: v.string() }));
const taskRef = v.optional(v.object({ raw: v.string() }));

const STORED_ENTRY = v.object({
  time: v.number(),
  outcome: v.object({
    kind: v.picklist(OUTCOME_KINDS),
    count: v.number(),
    title: v.string(),
    day: v.optional(v.string()),
    value: v.optional(v.string()),
  }),
  source: v.optional(v.picklist(CHANGE_SOURCES)),
  changes: v.array(
    v.object({
      before: line,
      after: line,
      at: v.number(),
      movedTo: placedLine,
      returnsFrom: placedLine,
      copy: taskRef,
      lookalike: taskRef,
    }),
  ),
  overruled: v.optional(v.array(v.string())),
  version: v.optional(v.string()),
});

export type StoredEntry = v.InferOutput<typeof STORED_ENTRY>;

export const entryText = (entry: HistoryEntry) =>
  `${JSON.stringify(entry, (key, value: unknown) => (key === 'id' || key === 'followUp' ? undefined : value))}\n`;

export const readEntries = (text: string) =>
  text.split('\n').flatMap((entry) => readJson(STORED_ENTRY, entry) ?? []);

/** Each browser tab records the other's changes too, as made elsewhere. One record of each is enough. */
export function withoutEchoes(entries: readonly StoredEntry[]): StoredEntry[] {
  const keyOf = ({ before, after }: StoredEntry['changes'][number]) => `${before}\n${after}`;
  return entries.filter((entry, index) => {
    const previous = entries[index - 1];
    if (!previous || !entry.changes.length || entry.outcome.kind !== 'external') return true;
    return entry.changes.map(keyOf).join() !== previous.changes.map(keyOf).join();
  });
}

/** Gives the entries' tasks their ids, by going back through the entries from `lines`, where they end. */
export function withIds(entries: readonly StoredEntry[], lines: readonly TaskLine[]): HistoryEntry[] {
  const mentioned = new Set(
    entries.flatMap(({ changes }) => changes.flatMap(({ after, copy }) => [after, copy?.raw])),
  );
  const holders = new Map<string, { id: number; at: number }[]>();
  if (mentioned.size)
    lines.forEach(({ id, raw }, at) => mentioned.has(raw) && addToGroup(holders, raw, { id, at }));

  /** Of identical lines, the one nearest to where the change was made. */
  function takeId(raw: string, at: number): number | undefined {
    const twins = holders.get(raw) ?? [];
    return twins.sort((one, other) => Math.abs(other.at - at) - Math.abs(one.at - at)).pop()?.id;
  }
  const link = (ref?: { raw: string }) =>
    ref && { raw: ref.raw, id: holders.get(ref.raw)?.at(-1)?.id ?? newTaskId() };

  return [...entries]
    .reverse()
    .map((entry) => {
      const changes = entry.changes
        .map((change) => ({ ...change, copy: link(change.copy), lookalike: link(change.lookalike) }))
        // No line holds a line end, so one marks a task that is out of the list until a later undo.
        .map((change) => ({
          ...change,
          id: takeId(change.after ?? `\n${change.before}`, change.at) ?? newTaskId(),
        }));
      const isUndo = entry.outcome.kind === 'undone' || entry.outcome.kind === 'redone';
      for (const { id, at, before, after, returnsFrom } of changes) {
        if (before !== null || isUndo)
          addToGroup(holders, before ?? `\n${returnsFrom?.raw ?? after}`, { id, at });
      }
      return { ...entry, changes };
    })
    .reverse();
}
