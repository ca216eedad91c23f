import * as v from 'valibot';
import { readJson } from '../../lib/json';
import { type TaskLine, parseLines } from '../../todotxt/line/taskLine';
import type { PrivateStore } from '../files/fileAccess';
import { linesOf } from '../files/fileText';
import { type Change, changedLinesOnly, replay } from '../merge/changes';
import { FRESH_STATE, type WriterState, joinNotices, snapshotOf } from '../writerState';
import {
  CHANGE_LINE_SCHEMA,
  HEADER_SCHEMA,
  JOURNAL_VERSION,
  type JournalHeader,
  PART_SCHEMAS,
  type Part,
  STAGES,
  type Stage,
  withTaskIds,
} from './journalSchema';

export interface Checkpoint {
  name: string;
  lines: readonly TaskLine[];
}

export interface StoredJournal {
  state: WriterState;
  checkpoint: Checkpoint | null;
  /** The parts as they were read, by their files' names. */
  parts: Map<Part, { name: string; value: unknown }>;
}

const VERSION_SCHEMA = v.object({ version: v.number() });

const fitsOn = (lines: readonly TaskLine[], changes: readonly Change[]) =>
  changes.every(([index, , was]) => (was === null ? index <= lines.length : lines[index]?.raw === was));

/** The three texts, or null if the changes do not lead on from the checkpoint. */
function replayed(
  checkpoint: Checkpoint,
  text: string,
  changes: (stage: Stage) => Change[],
  { format, isWriting }: JournalHeader,
) {
  const ids = new Map<number, number>();
  let { lines } = checkpoint;
  const stages: (readonly TaskLine[])[] = [];
  for (const stage of STAGES) {
    if (!fitsOn(lines, changes(stage))) return null;
    stages.push((lines = replay(lines, changes(stage), ids)));
  }
  const [saved = lines, writing = lines] = stages;
  return {
    base: saved === checkpoint.lines ? { text, format, lines: saved } : snapshotOf(saved, format),
    unconfirmedWrite: isWriting ? snapshotOf(writing, format) : null,
    lines,
  };
}

/** Null if there is no such journal, or a later release wrote it. Of a damaged one, whatever can be read. */
export async function readJournal(store: PrivateStore, name: string): Promise<StoredJournal | null> {
  const [first, ...rest] = (await store.read(name))?.split('\n') ?? [];
  if (
    first === undefined ||
    (readJson(VERSION_SCHEMA, first)?.version ?? JOURNAL_VERSION) !== JOURNAL_VERSION
  )
    return null;
  const header = readJson(HEADER_SCHEMA, first);
  const changeLines = rest.flatMap((line) =>
    [readJson(CHANGE_LINE_SCHEMA, line)].filter((read) => read !== null),
  );
  const changes = (stage: Stage) => changeLines.filter(([own]) => own === stage).map(([, change]) => change);
  let unreadableEdits = header
    ? header.changeCount - changeLines.length
    : Math.max(1, rest.length - changeLines.length);

  const parts: StoredJournal['parts'] = new Map();
  async function readPart<P extends Part>(part: P): Promise<WriterState[P]> {
    const file = header?.parts[part];
    const value = file ? readJson(PART_SCHEMAS[part], await store.read(file)) : null;
    if (file && value) parts.set(part, { name: file, value });
    else if (file && part !== 'archive') unreadableEdits++;
    return (value ?? FRESH_STATE[part]) as WriterState[P];
  }
  const isWhole = !unreadableEdits;
  const [text, transfer, leaving, archive, notices] = await Promise.all([
    header?.checkpoint ? store.read(header.checkpoint) : null,
    readPart('transfer'),
    readPart('leaving'),
    readPart('archive'),
    readPart('notices'),
  ]);

  const checkpoint =
    header?.checkpoint && text !== null
      ? { name: header.checkpoint, lines: parseLines(linesOf(text)) }
      : null;
  const whole = header && checkpoint && isWhole && replayed(checkpoint, text ?? '', changes, header);
  // Each change holds its line as it was, so the edits can still be merged into the file by themselves.
  const { from, to } = changedLinesOnly(whole ? [] : [...changes('writing'), ...changes('unsaved')]);
  const texts = whole || { base: { ...FRESH_STATE.base, lines: from }, unconfirmedWrite: null, lines: to };

  const { overtakenWrite, pendingRemovals, tokens } = header ?? FRESH_STATE;
  const places = new Map(header?.places);
  const placed = withTaskIds(
    notices,
    ({ id, raw }) =>
      (places.has(id) && whole ? texts.lines[places.get(id)!] : texts.lines.find((line) => line.raw === raw))
        ?.id,
  );
  return {
    state: {
      ...texts,
      overtakenWrite,
      pendingRemovals,
      tokens,
      transfer,
      leaving,
      archive,
      notices: unreadableEdits ? joinNotices(placed, { unreadableEdits }) : placed,
    },
    checkpoint: whole ? checkpoint : null,
    parts,
  };
}
