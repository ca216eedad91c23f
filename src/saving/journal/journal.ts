/**
 * Keeps a writer's state in private storage, so that it survives a kill. An edit rewrites one small record.
 * The large parts are files of their own, written before the record that names them and only when they change.
 */
import { parseLines } from '../../todotxt/line/taskLine';
import type { PrivateStore } from '../files/fileAccess';
import { type TextFormat, linesOf } from '../files/fileText';
import { type Change, changesBetween, onTheirOwn, replay } from '../merge/changes';
import { FRESH_STATE, type WriterState, snapshotOf } from '../writerState';

const VERSION = 1;
const RECORD_NAME = /^journal-[a-z0-9]+$/;
const JSON_PARTS = ['doneMove', 'archiving', 'addedAt', 'notices'] as const;

type Part = 'base' | (typeof JSON_PARTS)[number];

interface JournalRecord {
  version: number;
  format: TextFormat;
  parts: Partial<Record<Part, string>>;
  /** From the base to the write in doubt. */
  sent: Change[] | null;
  /** From there, or from the base, to what the user sees. */
  unsaved: Change[];
  pendingUnarchive: readonly string[];
}

const uniqueName = () => Date.now().toString(36) + Math.random().toString(36).slice(2, 10);

export class Journal {
  private readonly stored = new Map<Part, { value: unknown; name: string; written: Promise<void> }>();

  private constructor(
    private readonly store: PrivateStore,
    private readonly name: string,
    readonly release: () => void,
  ) {}

  static async begin(store: PrivateStore): Promise<Journal> {
    const name = `journal-${uniqueName()}`;
    const release = await store.claim(name);
    return release ? new Journal(store, name, release) : Journal.begin(store);
  }

  /** Takes over a journal whose writer is gone. A live writer's is never touched, nor one we cannot read. */
  static async adopt(store: PrivateStore): Promise<{ journal: Journal; state: WriterState } | null> {
    const names = await store.list();
    for (const name of names.filter((candidate) => RECORD_NAME.test(candidate))) {
      const release = await store.claim(name);
      if (!release) continue;
      const journal = new Journal(store, name, release);
      const state = await journal.restore().catch(() => null);
      if (!state) {
        release();
        continue;
      }
      journal.removeParts(names, (part) => ![...journal.stored.values()].some((kept) => kept.name === part));
      return { journal, state };
    }
    return null;
  }

  async keep(state: WriterState): Promise<void> {
    const { base, sent, lines, pendingUnarchive } = state;
    const earlier = [...this.stored.values()].map(({ name }) => name);
    this.keepPart('base', base.text, null);
    for (const part of JSON_PARTS) this.keepPart(part, state[part], FRESH_STATE[part]);

    const parts = [...this.stored];
    const record: JournalRecord = {
      version: VERSION,
      format: base.format,
      parts: Object.fromEntries(parts.map(([part, { name }]) => [part, name])),
      sent: sent && changesBetween(base.lines, sent.lines),
      unsaved: changesBetween((sent ?? base).lines, lines),
      pendingUnarchive,
    };
    await Promise.all([
      ...parts.map(([, { written }]) => written),
      this.store.write(this.name, JSON.stringify(record)),
    ]);
    this.removeParts(earlier, (name) => !Object.values(record.parts).includes(name));
  }

  async erase(): Promise<void> {
    await this.store.remove(this.name);
    this.removeParts(await this.store.list(), () => true);
  }

  private keepPart(part: Part, value: unknown, blank: unknown) {
    if (value === blank) return void this.stored.delete(part);
    if (this.stored.get(part)?.value === value) return;
    const name = `${this.name}.${part}-${uniqueName()}`;
    const written = this.store.write(name, typeof value === 'string' ? value : JSON.stringify(value));
    const entry = { value, name, written };
    this.stored.set(part, entry);
    written.catch(() => (entry.value = undefined));
  }

  // One that is left behind only takes room, and goes at the next start.
  private removeParts(names: string[], unwanted: (name: string) => boolean) {
    for (const name of names) {
      if (name.startsWith(`${this.name}.`) && unwanted(name)) this.store.remove(name).catch(() => {});
    }
  }

  private async readPart<T>(
    part: Part,
    record: JournalRecord,
    parse: (text: string) => T,
  ): Promise<T | null> {
    const name = record.parts[part];
    const text = name ? await this.store.read(name) : null;
    if (!name || text === null) return null;
    const value = parse(text);
    this.stored.set(part, { value, name, written: Promise.resolve() });
    return value;
  }

  private async restore(): Promise<WriterState | null> {
    const record = JSON.parse((await this.store.read(this.name)) ?? '{}') as JournalRecord;
    if (record.version !== VERSION) return null;
    const json = async <P extends (typeof JSON_PARTS)[number]>(part: P) =>
      (await this.readPart<WriterState[P]>(part, record, JSON.parse)) ?? FRESH_STATE[part];
    const [text, doneMove, archiving, addedAt, notices] = await Promise.all([
      this.readPart('base', record, String),
      json('doneMove'),
      json('archiving'),
      json('addedAt'),
      json('notices'),
    ]);
    const { format, pendingUnarchive, unsaved } = record;
    const rest = { doneMove, archiving, addedAt, notices, pendingUnarchive };

    if (text === null) {
      const { from, to } = onTheirOwn([...(record.sent ?? []), ...unsaved]);
      return { ...rest, base: { text, format, lines: from }, sent: null, lines: to };
    }
    const base = { text, format, lines: parseLines(linesOf(text)) };
    const ids = new Map<number, number>();
    const sent = record.sent && snapshotOf(replay(base.lines, record.sent, ids), format);
    return { ...rest, base, sent, lines: replay((sent ?? base).lines, unsaved, ids) };
  }
}
