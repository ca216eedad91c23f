import { type TaskLine, rawsOf } from '../todotxt/line/taskLine';
import type { DoneMove } from './doneMove';
import { PLAIN_FORMAT, type TextFormat, textOf } from './files/fileText';
import type { Conflict } from './merge/merge';

/** The text of todo.txt at one moment, and its lines. */
export interface Snapshot {
  text: string;
  format: TextFormat;
  lines: readonly TaskLine[];
}

/** What the user has yet to be told. */
export interface Notices {
  /** The earlier version that holds the external text of the last merge. */
  external: string | null;
  conflicts: readonly Conflict[];
  /** Lines that an outside change removed, to be offered back. */
  vanished: readonly string[];
}

export interface WriterState {
  /** The file as last read or written. Its text is null while the file is a stranger to us. */
  base: Omit<Snapshot, 'text'> & { text: string | null };
  /** A write that was begun and not yet seen in the file. */
  sent: Snapshot | null;
  /** What the user sees: `base` with the unsaved edits. The very same array when there are none. */
  lines: readonly TaskLine[];
  doneMove: DoneMove | null;
  /** The lines of an archive, from its start until todo.txt is saved without them. */
  archiving: readonly string[];
  /** Archived lines that are back in the list, and leave done.txt once todo.txt has them. */
  pendingUnarchive: readonly string[];
  /** When tasks were added here, by gist. */
  addedAt: Readonly<Record<string, number>>;
  notices: Notices;
}

const NO_NOTICES: Notices = { external: null, conflicts: [], vanished: [] };
const NO_LINES: readonly TaskLine[] = [];

export const FRESH_STATE: WriterState = {
  base: { text: null, format: PLAIN_FORMAT, lines: NO_LINES },
  sent: null,
  lines: NO_LINES,
  doneMove: null,
  archiving: [],
  pendingUnarchive: [],
  addedAt: {},
  notices: NO_NOTICES,
};

export const snapshotOf = (lines: readonly TaskLine[], format: TextFormat): Snapshot => ({
  text: textOf(rawsOf(lines), format),
  format,
  lines,
});

export const hasUnsavedWork = ({ base, sent, lines, doneMove, pendingUnarchive }: WriterState) =>
  lines !== base.lines || sent !== null || doneMove !== null || pendingUnarchive.length > 0;

export const joinNotices = (earlier: Notices, later: Partial<Notices>): Notices => ({
  external: later.external ?? earlier.external,
  conflicts: earlier.conflicts.concat(later.conflicts ?? []),
  vanished: earlier.vanished.concat(later.vanished ?? []),
});
