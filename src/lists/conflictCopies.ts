/** Finds the conflict copies of a list's files, and remembers by content what the user has done about each. */
import * as v from 'valibot';
import { subtract } from '../lib/collections';
import { logged } from '../lib/errorLog';
import { readJson } from '../lib/json';
import { hashOf } from '../lib/text';
import { ONE_DAY_MS, type Timing } from '../lib/timing';
import { withoutTasksIn } from '../saving/archiveWatch';
import { copyLikelihoodOf, sharesMostLines } from '../saving/copies/conflictCopyNames';
import type { CopyToMerge } from '../saving/copies/copyAncestor';
import { mergeConflictCopies } from '../saving/copies/mergeCopies';
import { readTail } from '../saving/files/archiveFile';
import type { Bytes, PrivateStore } from '../saving/files/fileAccess';
import { decode, linesOf } from '../saving/files/fileText';
import { type FileKind, nameAmong } from '../saving/files/listNames';
import { TaskFile, retryWhileLoading } from '../saving/files/taskFile';
import { DAYS_KEPT } from '../saving/journal/versions';
import type { TodoWriter } from '../saving/todoWriter';
import type { ChangeLog, WriterFiles } from '../saving/writerContext';
import type { Command } from '../todotxt/commands/command';
import { applyEdits } from '../todotxt/commands/edits';
import { type HistoryEntry, isExternal } from '../todotxt/commands/historyEntry';
import { dayOf } from '../todotxt/dates/days';
import { parseLines, rawsOf } from '../todotxt/line/taskLine';
import { STORED_FORMAT } from './listRecord';

const STORED_NAME = 'copies';
const HIDDEN_VERSION = /^hidden-(todo|done)-(\d+)-(\w+)$/;

const STORED_COPIES = v.object({
  version: v.literal(STORED_FORMAT),
  hasScanned: v.boolean(),
  /** By content. */
  seen: v.record(v.string(), v.object({ firstSeen: v.nullable(v.number()), handled: v.boolean() })),
  /** By name: files that the user says are no copies, and copies dismissed before their content was noted. */
  notCopies: v.array(v.string()),
  handledNames: v.array(v.string()),
});

type StoredCopies = v.InferOutput<typeof STORED_COPIES>;

const noCopies = (handledNames: string[] = []): StoredCopies => ({
  version: STORED_FORMAT,
  hasScanned: false,
  seen: {},
  notCopies: [],
  handledNames,
});

export const storeHandledCopyNames = (store: PrivateStore, names: string[]) =>
  store.write(STORED_NAME, JSON.stringify(noCopies(names)));

interface FoundCopy {
  /** Stands for its content. */
  key: string;
  /** Empty for one of iCloud's hidden versions. */
  name: string;
  of: FileKind;
  /** Its name does not say "conflict". */
  isDoubtful: boolean;
  readLines(): Promise<string[]>;
}

export interface ConflictCopy extends FoundCopy {
  /** It holds something that the list lacks, and the user has neither merged nor dismissed it. */
  isPending: boolean;
  /** The lines that merging it would change. */
  news: string[];
}

interface CopiesDeps {
  store: PrivateStore;
  timing: Timing;
  files(): WriterFiles;
  writer: TodoWriter;
  history: ChangeLog;
  /** The names of every list's own files, which are never copies. */
  listFileNames(): string[];
}

export class ConflictCopies {
  all: readonly ConflictCopy[] = [];
  private stored: StoredCopies | undefined;
  /** What was worked out about each copy, and the last outside change by then. Another one can alter the answer. */
  private readonly verdicts = new Map<
    string,
    { asOf: HistoryEntry | undefined; isCopy: boolean; news: string[] }
  >();

  constructor(private readonly deps: CopiesDeps) {}

  async scan(): Promise<void> {
    const { store, timing } = this.deps;
    const stored = (this.stored ??= readJson(STORED_COPIES, await store.read(STORED_NAME)) ?? noCopies());
    const before = JSON.stringify(stored);
    const found = [...(await this.findFiles(stored)), ...(await this.findHiddenVersions())];
    for (const { key, name } of found) {
      stored.seen[key] ??= {
        firstSeen: stored.hasScanned ? timing.now().getTime() : null,
        handled: stored.handledNames.includes(name),
      };
    }
    Object.assign(stored, { hasScanned: true, handledNames: [] });
    if (JSON.stringify(stored) !== before) this.store();

    const all: ConflictCopy[] = [];
    for (const copy of found) {
      const { isCopy, news } = stored.seen[copy.key]?.handled
        ? { isCopy: true, news: [] }
        : await this.verdictOn(copy);
      if (isCopy) all.push({ ...copy, news, isPending: news.length > 0 && !stored.seen[copy.key]?.handled });
    }
    if (JSON.stringify(all) !== JSON.stringify(this.all)) this.all = all;
  }

  /** The command that merges these copies into the list and its archive. */
  async mergeCommand(copies: readonly FoundCopy[]): Promise<Command> {
    const { files, writer, history } = this.deps;
    const todoCopies: CopyToMerge[] = [];
    const doneLines: string[] = [];
    for (const { key, of, readLines } of copies) {
      const raws = await readLines();
      if (of === 'todo') todoCopies.push({ raws, firstSeen: this.stored?.seen[key]?.firstSeen ?? null });
      else {
        // A line that was taken back out of the archive here is no news either.
        const takenBack = history.entries.flatMap(({ changes }) =>
          changes.flatMap(({ returnsFrom, after }) => (after && returnsFrom?.raw) ?? []),
        );
        const own = linesOf(await files().done.readText()).concat(doneLines, takenBack);
        for (const { raw } of withoutTasksIn(
          parseLines(subtract(raws, own)),
          parseLines(subtract(own, raws)),
        ))
          doneLines.push(raw);
      }
    }
    const { tail, unexplained } = writer.state.archive;
    return mergeConflictCopies({
      todoCopies,
      doneLines,
      archived: unexplained.map(({ raw }) => raw),
      archiveEnd: linesOf(tail?.text ?? ''),
    });
  }

  markHandled(copies: readonly ConflictCopy[], asNotCopies = false): void {
    const names = asNotCopies ? copies.map(({ name }) => name) : [];
    this.stored?.notCopies.push(...names);
    for (const { key } of copies) Object.assign(this.stored?.seen[key] ?? {}, { handled: true });
    this.all = this.all
      .filter(({ name }) => !names.includes(name))
      .map((copy) => (this.stored?.seen[copy.key]?.handled ? { ...copy, isPending: false } : copy));
    this.store();
  }

  private store() {
    this.deps.store
      .write(STORED_NAME, JSON.stringify(this.stored))
      .catch(logged('remembering conflict copies'));
  }

  private async verdictOn(copy: FoundCopy) {
    const { writer, history, timing, files } = this.deps;
    const asOf = history.entries.findLast(isExternal);
    const known = this.verdicts.get(copy.key + writer.state.archive.tail?.text.length);
    if (known && known.asOf === asOf) return known;

    const ownLines = async () =>
      copy.of === 'done'
        ? linesOf(await files().done.readText())
        : rawsOf(writer.state.lines).concat(
            history.entries.flatMap(({ changes }) => changes.flatMap(({ before }) => before ?? [])),
          );
    const isCopy = !copy.isDoubtful || sharesMostLines(await copy.readLines(), await ownLines());
    const result =
      isCopy &&
      (await this.mergeCommand([copy]))({
        lines: writer.state.lines,
        history: history.entries,
        today: dayOf(timing.now()),
      });
    const { edits = [], disputes = [] } = result && 'edits' in result ? result : {};
    const changed = applyEdits(writer.state.lines, edits).changes.map(
      ({ before, after }) => after ?? before ?? '',
    );
    const verdict = { asOf, isCopy, news: changed.concat(disputes.map(({ theirs }) => theirs)) };
    this.verdicts.set(copy.key + writer.state.archive.tail?.text.length, verdict);
    return verdict;
  }

  private async findFiles({ notCopies }: StoredCopies): Promise<FoundCopy[]> {
    const { todo, done } = this.deps.files();
    const excluded = [...this.deps.listFileNames(), ...notCopies];
    const names = (await retryWhileLoading(() => todo.folder.list(), this.deps.timing))
      .filter((name) => !nameAmong(excluded, name))
      .sort();
    const found: FoundCopy[] = [];
    for (const [of, original] of done.folder === todo.folder
      ? Object.entries({ todo, done })
      : Object.entries({ todo })) {
      for (const name of names) {
        const likelihood = copyLikelihoodOf(name, original.name);
        if (!likelihood) continue;
        const file = new TaskFile(todo.folder, name, this.deps.timing);
        // Its length and its end stand for its content, so that a large copy is not read at every poll.
        const tail = await readTail(file).catch(logged('reading a conflict copy'));
        if (!tail?.text) continue;
        const key = `${of}-${tail.from}-${hashOf(tail.text)}`;
        found.push({
          key,
          name,
          of: of as FileKind,
          isDoubtful: likelihood === 'maybe',
          readLines: async () => linesOf(await file.readText()),
        });
      }
    }
    return found;
  }

  private async findHiddenVersions(): Promise<FoundCopy[]> {
    const { store, timing, files } = this.deps;
    if (!files().todo.folder.takeHiddenVersions) return [];
    const now = timing.now().getTime();
    for (const [of, { folder, name }] of Object.entries(files())) {
      const keep = async (bytes: Bytes) => {
        const text = decode(bytes, name);
        await store.writeInBackground(`hidden-${of}-${now}-${hashOf(text)}`, text);
      };
      await folder.takeHiddenVersions?.(name, keep).catch(logged('keeping a hidden version'));
    }
    const found: FoundCopy[] = [];
    for (const stored of await store.list()) {
      const [, of, time, hash] = HIDDEN_VERSION.exec(stored) ?? [];
      const key = `${of}-0-${hash}`;
      if (!of || found.some((copy) => copy.key === key)) continue;
      if (this.stored?.seen[key]?.handled && now - Number(time) > DAYS_KEPT * ONE_DAY_MS)
        await store.remove(stored);
      else
        found.push({
          key,
          name: '',
          of: of as FileKind,
          isDoubtful: false,
          readLines: async () => linesOf((await store.read(stored)) ?? ''),
        });
    }
    return found;
  }
}
