import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { logged } from '../lib/errorLog';
import { readJson } from '../lib/json';
import { runAtOnce } from '../lib/slices';
import type { Timing } from '../lib/timing';
import { matchSurely } from '../saving/merge/matching';
import type { TaskRef } from '../todotxt/commands/edits';
import type { HistoryEntry } from '../todotxt/commands/historyEntry';
import { type Day, dayOf } from '../todotxt/dates/days';
import { type TaskLine, parseLine } from '../todotxt/line/taskLine';
import { type TypedText, editedLines, untouchedText, withLineBreaks } from '../todotxt/line/typing';
import { hasWords } from '../todotxt/line/words';
import { TAB_IDS, type TabId } from '../todotxt/views/tabs';
import { type KeyValueStore, STORED_FORMAT } from './listRecord';

/** What is being typed over a task, in its row or in Task detail. */
export interface Draft {
  taskId: number;
  /** The line that the text began as. */
  base: string;
  typed: TypedText;
  place: TabId | 'detail';
  /** Tells apart the rows of a task that stands in two sections. */
  section?: string;
}

export const TYPED_TEXT_SCHEMA = v.object({
  text: v.string(),
  typedOn: v.record(v.string(), v.string()),
  asTyped: v.boolean(),
});

const STORED_DRAFT = v.object({
  version: v.literal(STORED_FORMAT),
  base: v.string(),
  typed: TYPED_TEXT_SCHEMA,
  place: v.picklist([...TAB_IDS, 'detail']),
  section: v.optional(v.string()),
  /** The task's line when last seen, and which of the lines that read so it was; -1 once it is gone. */
  seen: v.string(),
  twin: v.number(),
});

export type StoredDraft = v.InferOutput<typeof STORED_DRAFT>;

export const draftKey = (listId: string) => `plaindue.draft.${listId}`;

export const isDirty = ({ base, typed }: Draft) => typed.text !== withLineBreaks(base);

/** The lines that saving would give. None if the draft has been emptied of its words. */
export function linesOfDraft({ base, typed }: Draft, today: Day): string[] {
  const raws = editedLines(typed, base, today);
  return hasWords(base) && !raws.some(hasWords) ? [] : raws;
}

/** One list's draft. It is stored as it is typed, and finds its task again after a restart. */
export class DraftKeeper {
  readonly state = createStore<{ draft: Draft | null }>(() => ({ draft: null }));
  private lines: readonly TaskLine[] = [];
  private seen = '';
  private storedText: string | null = null;

  constructor(
    private readonly listId: string,
    private readonly keyValues: KeyValueStore,
    private readonly timing: Timing,
  ) {}

  get current(): Draft | null {
    return this.state.getState().draft;
  }

  open({ id, raw }: TaskRef, place: Draft['place'], section?: string): void {
    this.seen = raw;
    this.set({ taskId: id, base: raw, typed: untouchedText(withLineBreaks(raw)), place, section });
  }

  change(change: Partial<Draft>): void {
    if (this.current) this.set({ ...this.current, ...change });
  }

  close(): void {
    this.set(null);
  }

  /** Called whenever the list changes. An editor in which nothing has been typed yet follows its task. */
  follow(lines: readonly TaskLine[]): void {
    if (this.lines === lines) return;
    this.lines = lines;
    const draft = this.current;
    const task = draft && !isDirty(draft) && lines.find(({ id }) => id === draft.taskId);
    if (task && task.raw !== draft.base) this.open(task, draft.place, draft.section);
    else if (draft) this.store();
  }

  async readStored(): Promise<StoredDraft | null> {
    return readJson(STORED_DRAFT, await this.keyValues.getItem(draftKey(this.listId)));
  }

  /** False if its line is not in the list as it was last seen. */
  resume(stored: StoredDraft): boolean {
    const task = this.lines.filter(({ raw }) => raw === stored.seen)[stored.twin];
    if (task) this.resumeOn(task.id, stored);
    return !!task;
  }

  /** For a draft whose line had gone, or changed unseen. The history knows what became of it. */
  resumeFrom(history: readonly HistoryEntry[], stored: StoredDraft): void {
    const change = history.flatMap(({ changes }) => changes).findLast(({ before }) => before === stored.seen);
    const was = parseLine(stored.seen);
    const match = change ?? runAtOnce(matchSurely([was], this.lines)).get(was.id) ?? was;
    if (!this.current) this.resumeOn(match.id, stored);
  }

  private resumeOn(taskId: number, { base, typed, place, section, seen }: StoredDraft) {
    this.seen = seen;
    this.set({ taskId, base, typed, place, section });
  }

  private set(draft: Draft | null) {
    if (draft === this.current) return;
    this.state.setState({ draft });
    this.store();
  }

  private store() {
    const draft = this.current;
    // An emptied draft is cancelled by any way out but Return, and a restart is one of them.
    const text =
      draft && isDirty(draft) && linesOfDraft(draft, dayOf(this.timing.now())).length
        ? this.textOf(draft)
        : null;
    if (text === this.storedText) return;
    this.storedText = text;
    const key = draftKey(this.listId);
    (text ? this.keyValues.setItem(key, text) : this.keyValues.removeItem(key)).catch(
      logged('keeping a draft'),
    );
  }

  private textOf({ taskId, ...draft }: Draft): string {
    this.seen = this.lines.find(({ id }) => id === taskId)?.raw ?? this.seen;
    const twin = this.lines.filter(({ raw }) => raw === this.seen).findIndex(({ id }) => id === taskId);
    return JSON.stringify({ ...draft, version: STORED_FORMAT, seen: this.seen, twin } satisfies StoredDraft);
  }
}
