/** The one way for every change, whether it comes from a row, an editor, a selection, a reminder or a widget. */
import { addToGroup, groupBy, subtract } from '../lib/collections';
import { logError } from '../lib/errorLog';
import type { Timing } from '../lib/timing';
import { type FileError, MAX_FILE_BYTES, asFileError } from '../saving/files/fileAccess';
import { encode } from '../saving/files/fileText';
import { snapshotOf } from '../saving/writerState';
import {
  type Command,
  type CommandContext,
  type CommandResult,
  type Outcome,
  type Refusal,
  tasksWithIds,
} from '../todotxt/commands/command';
import { ARCHIVE, type Destination, type Edit, applyEdits } from '../todotxt/commands/edits';
import type { ChangeSource, HistoryEntry } from '../todotxt/commands/historyEntry';
import { saveDraft } from '../todotxt/commands/saveDraft';
import { undoEntry } from '../todotxt/commands/undo';
import { dayOf } from '../todotxt/dates/days';
import { rawsOf } from '../todotxt/line/taskLine';
import { isDirty, linesOfDraft } from './draft';
import type { OpenList } from './openList';
import type { OpenLists } from './openLists';

const MOST_UNDO_STEPS = 100;
// Long enough for the ticked row to be seen.
const AUTO_ARCHIVE_AFTER_MS = 500;

/** What one command did, in each list that it reached. It stands on each of those lists' stacks. */
export type UndoStep = readonly { list: OpenList; entry: HistoryEntry }[];

export type DispatchReport =
  { outcome: Outcome; step: UndoStep; source: ChangeSource } | Refusal | { error: FileError };

export interface ListCommand {
  list: OpenList;
  command: Command;
}

export interface DispatchOptions {
  source?: ChangeSource;
  /** A request with a token takes effect once, however often it is delivered. */
  token?: string;
}

interface DispatchDeps {
  lists: Pick<OpenLists, 'lists' | 'listOf'>;
  timing: Timing;
  autoArchive(): boolean;
}

// A character takes at most three bytes, so most edits are cleared without encoding anything.
function outgrowsFile({ lines, writer }: OpenList, edits: readonly Edit[]): boolean {
  const lengthOf = (items: readonly { raw: string | null }[]) =>
    items.reduce((sum, { raw }) => sum + (raw?.length ?? 0) + 2, 0);
  if ((lengthOf(lines) + lengthOf(edits)) * 3 < MAX_FILE_BYTES) return false;
  return (
    encode(snapshotOf(applyEdits(lines, edits).lines, writer.state.base.format).text).length > MAX_FILE_BYTES
  );
}

export class Dispatcher {
  private readonly listeners = new Set<(report: DispatchReport) => void>();

  constructor(private readonly deps: DispatchDeps) {}

  /** Toasts and haptics hang on this. Returns the way to stop. */
  onReport(listener: (report: DispatchReport) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  contextOf({ lines, history }: OpenList): CommandContext {
    return { lines, history: history.entries, today: dayOf(this.deps.timing.now()) };
  }

  /** False if the command was refused. */
  dispatch(list: OpenList, command: Command, options?: DispatchOptions): boolean {
    return this.dispatchAll(() => [{ list, command }], options);
  }

  /** The tasks may be in several lists. It is still one change, with one undo. */
  dispatchOnTasks(
    ids: readonly number[],
    commandFor: (ids: number[]) => Command,
    options?: DispatchOptions,
  ): boolean {
    return this.dispatchAll(
      () => [...this.byList(ids)].map(([list, own]) => ({ list, command: commandFor(own) })),
      options,
    );
  }

  /**
   * Saves the list's draft and closes it. An emptied draft is cancelled, unless `deleteIfEmptied`. False if the
   * draft stays open, because the file cannot take it.
   */
  commitDraft(list: OpenList, deleteIfEmptied = false): boolean {
    const draft = list.draft.current;
    if (!draft) return true;
    const raws = linesOfDraft(draft, dayOf(this.deps.timing.now()));
    const isSaved =
      !isDirty(draft) ||
      !(raws.length || deleteIfEmptied) ||
      this.run([{ list, command: saveDraft(draft.taskId, draft.base, raws) }]);
    if (isSaved || !raws.length) list.draft.close();
    return !list.draft.current;
  }

  commitDrafts(): boolean {
    return this.deps.lists.lists.every((list) => this.commitDraft(list));
  }

  /** Without a step, the newest in any list. */
  undo(step?: UndoStep): void {
    this.commitDrafts();
    this.reverse(step ?? this.newest('undoStack'), 'undoStack');
  }

  redo(): void {
    this.commitDrafts();
    this.reverse(this.newest('redoStack'), 'redoStack');
  }

  /** Moves tasks to their archives, or to another list. Answers how many have gone. */
  async transfer(ids: readonly number[], destination: Destination): Promise<number> {
    this.commitDrafts();
    const step: UndoStep[number][] = [];
    for (const [list, own] of this.byList(ids)) {
      const entry = list.id === destination ? null : await this.moveOut(list, own, destination);
      if (entry) step.push({ list, entry });
    }
    this.finish(step, 'app');
    return step.reduce((sum, { entry }) => sum + entry.outcome.count, 0);
  }

  /** For Archive on completion. It is part of the tick, so it has no toast or undo of its own. */
  async archiveQuietly(list: OpenList): Promise<void> {
    const ids = list.lines
      .filter(({ id, completed }) => completed && id !== list.draft.current?.taskId)
      .map(({ id }) => id);
    if (this.deps.autoArchive() && list.record.done && !list.isClosed) await this.moveOut(list, ids, ARCHIVE);
  }

  private dispatchAll(commands: () => ListCommand[], options: DispatchOptions = {}): boolean {
    // A button outside the app must not end what the user is typing. The draft is merged when it is saved.
    if (!options.source) this.commitDrafts();
    const { token } = options;
    return (!!token && this.hasHandled(token)) || this.run(commands(), options);
  }

  hasHandled(token: string): boolean {
    return this.deps.lists.lists.some(({ writer }) => writer.state.tokens.includes(token));
  }

  private run(commands: readonly ListCommand[], { source, token }: DispatchOptions = {}): boolean {
    const results: (CommandResult & { list: OpenList })[] = [];
    for (const { list, command } of commands) {
      const result = command(this.contextOf(list));
      const refusal = 'refusal' in result ? result : this.obstacleTo(list, result);
      if (refusal) this.report(refusal);
      if (refusal || 'refusal' in result) return false;
      results.push({ ...result, list });
    }

    const step = results.flatMap(({ list, ...result }) => {
      const entry = list.writer.apply(result, source, token);
      if (entry) list.saveSoon();
      if (result.transfer) void this.moveOut(list, result.transfer.ids, result.transfer.destination);
      else if (entry?.outcome.kind === 'completed')
        this.deps.timing.after(AUTO_ARCHIVE_AFTER_MS, () => void this.archiveQuietly(list));
      return entry ? { list, entry } : [];
    });
    this.finish(step, source ?? 'app');
    return true;
  }

  private obstacleTo(list: OpenList, { edits, outcome: { title } }: CommandResult): Refusal | null {
    const { lists } = this.deps.lists;
    if (outgrowsFile(list, edits)) return { refusal: 'tooLarge', title: list.name };
    const returning = groupBy(
      edits.flatMap(({ returnsFrom }) => returnsFrom ?? []),
      ({ destination }) => destination,
    );
    returning.delete(ARCHIVE);
    const hasChangedThere = [...returning].some(
      ([id, own]) =>
        subtract(
          own.map(({ raw }) => raw),
          rawsOf(lists.find((each) => each.id === id)?.lines ?? []),
        ).length,
    );
    return hasChangedThere || !lists.includes(list) ? { refusal: 'changedSince', title } : null;
  }

  private finish(step: UndoStep, source: ChangeSource) {
    const outcomes = step.map(({ entry }) => entry.outcome);
    const [first] = outcomes;
    if (!first) return;
    for (const { list } of step) {
      const stack = first.kind === 'undone' ? list.redoStack : list.undoStack;
      if (stack.push(step) > MOST_UNDO_STEPS) stack.shift();
      if (first.kind !== 'undone' && first.kind !== 'redone') list.redoStack.length = 0;
    }
    const followUps = outcomes.flatMap(({ followUp }) => followUp ?? []);
    const followUp = followUps[0] && { ...followUps[0], ids: followUps.flatMap(({ ids }) => ids) };
    this.report({
      outcome: { ...first, followUp, count: outcomes.reduce((sum, { count }) => sum + count, 0) },
      step,
      source,
    });
  }

  /** A step that is refused leaves its stack too, so that the one below can be reached. */
  private reverse(step: UndoStep | undefined, stack: 'undoStack' | 'redoStack') {
    const holders = step?.filter(({ list }) => list[stack].includes(step)) ?? [];
    if (!step || !holders.length) return;
    for (const { list } of holders) list[stack].splice(list[stack].indexOf(step), 1);
    this.run(
      step.map(({ list, entry }) => ({
        list,
        command: undoEntry(entry, { kind: stack === 'undoStack' ? 'undone' : 'redone' }),
      })),
    );
  }

  private newest(stack: 'undoStack' | 'redoStack'): UndoStep | undefined {
    const timeOf = (step?: UndoStep) => step?.[0]?.entry.time ?? 0;
    return this.deps.lists.lists
      .map((list) => list[stack].at(-1))
      .sort((one, other) => timeOf(other) - timeOf(one))[0];
  }

  private byList(ids: readonly number[]): Map<OpenList, number[]> {
    const { lists } = this.deps;
    const groups = new Map<OpenList, number[]>();
    for (const list of ids.length > 1 ? lists.lists : []) {
      for (const { id } of tasksWithIds(list.lines, ids)) addToGroup(groups, list, id);
    }
    const only = groups.size || ids[0] === undefined ? null : lists.listOf(ids[0]);
    return only ? groups.set(only, [...ids]) : groups;
  }

  private async moveOut(
    list: OpenList,
    ids: readonly number[],
    destination: Destination,
  ): Promise<HistoryEntry | null> {
    const chosen = new Set(ids);
    try {
      // A list that cannot be read would leave the move hanging, so that is found out first.
      await this.deps.lists.lists.find(({ id }) => id === destination)?.writer.refresh();
      return await list.writer.transfer(
        destination,
        ({ id, completed }) => chosen.has(id) && (completed || destination !== ARCHIVE),
      );
    } catch (error) {
      logError('moving lines', error);
      this.report({ error: asFileError(error) });
      return null;
    } finally {
      // Whatever is left to do is retried, and shown, like any other save.
      await list.save();
    }
  }

  private report(report: DispatchReport) {
    for (const listener of this.listeners) listener(report);
  }
}
