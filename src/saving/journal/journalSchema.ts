/**
 * A journal's record is lines of JSON: a header, then one line for each changed line of the list. So damage to
 * one line costs that line alone.
 */
import * as v from 'valibot';
import type { TaskRef } from '../../todotxt/commands/edits';
import { newTaskId } from '../../todotxt/line/taskLine';
import type { Change } from '../merge/changes';
import type { Notices } from '../writerState';

export const JOURNAL_VERSION = 2;

const texts = v.array(v.string());
const placedLine = v.object({ destination: v.string(), raw: v.string() });
const taskRef = v.object({ id: v.number(), raw: v.string() });
const tail = v.object({ from: v.number(), text: v.string() });
const lineMove = { add: texts, remove: texts };

export const FORMAT_SCHEMA = v.object({ bom: v.boolean(), lineEnd: v.string() });
export const CHANGE_SCHEMA = v.tuple([
  v.number(),
  v.number(),
  v.nullable(v.string()),
  v.nullable(v.string()),
]);

/** State that can be large and seldom changes. Each has a file of its own. */
export const PART_SCHEMAS = {
  transfer: v.object({
    ...lineMove,
    destination: v.string(),
    step: v.optional(v.object({ ...lineMove, before: tail, lineEnd: v.string() })),
    token: v.optional(v.string()),
  }),
  leaving: v.object({ destination: v.string(), raws: texts }),
  archive: v.object({
    tail: v.nullable(tail),
    unexplained: v.array(v.object({ raw: v.string(), time: v.number(), mayBeOld: v.boolean() })),
    returned: texts,
  }),
  notices: v.object({
    external: v.nullable(v.string()),
    disputes: v.array(
      v.object({ base: v.string(), ours: taskRef, theirs: v.string(), lookalike: v.optional(taskRef) }),
    ),
    lostChanges: v.array(
      v.object({
        task: v.optional(taskRef),
        raw: v.nullable(v.string()),
        wasArchived: v.optional(v.boolean()),
        lookalike: v.optional(taskRef),
        base: v.optional(v.string()),
      }),
    ),
    unreadableEdits: v.number(),
  }),
};

export type Part = keyof typeof PART_SCHEMAS;
export const PARTS = Object.keys(PART_SCHEMAS) as Part[];

export const HEADER_SCHEMA = v.object({
  version: v.literal(JOURNAL_VERSION),
  format: FORMAT_SCHEMA,
  /** The name of a whole text of todo.txt, from which the changes lead on. */
  checkpoint: v.nullable(v.string()),
  parts: v.record(v.string(), v.string()),
  isWriting: v.boolean(),
  hasUnsavedWork: v.boolean(),
  changeCount: v.number(),
  overtakenWrite: v.nullable(v.string()),
  pendingRemovals: v.array(placedLine),
  tokens: texts,
  /** For each id that the notices mention, where that task stands in the list. */
  places: v.array(v.tuple([v.number(), v.number()])),
});

export type JournalHeader = v.InferOutput<typeof HEADER_SCHEMA>;

/** From the checkpoint to the base, from there to the unconfirmed write, and from there to what the user sees. */
export const STAGES = ['saved', 'writing', 'unsaved'] as const;
export type Stage = (typeof STAGES)[number];

export const CHANGE_LINE_SCHEMA = v.tuple([v.picklist(STAGES), CHANGE_SCHEMA]);

export function recordText(
  header: Omit<JournalHeader, 'version' | 'changeCount'>,
  changes: Record<Stage, readonly Change[]>,
): string {
  const lines = STAGES.flatMap((stage) => changes[stage].map((change) => JSON.stringify([stage, change])));
  return [JSON.stringify({ version: JOURNAL_VERSION, changeCount: lines.length, ...header })]
    .concat(lines)
    .join('\n');
}

/** The notices with each task's id as `idOf` gives it. A task that it does not know gets an id that no line has. */
export function withTaskIds(notices: Notices, idOf: (ref: TaskRef) => number | undefined): Notices {
  const mapped = (ref: TaskRef) => ({ ...ref, id: idOf(ref) ?? newTaskId() });
  const mappedIfSet = (ref?: TaskRef) => ref && mapped(ref);
  if (!notices.disputes.length && !notices.lostChanges.length) return notices;
  return {
    ...notices,
    disputes: notices.disputes.map((dispute) => ({
      ...dispute,
      ours: mapped(dispute.ours),
      lookalike: mappedIfSet(dispute.lookalike),
    })),
    lostChanges: notices.lostChanges.map((lost) => ({
      ...lost,
      task: mappedIfSet(lost.task),
      lookalike: mappedIfSet(lost.lookalike),
    })),
  };
}
