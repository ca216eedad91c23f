import { subtract } from '../lib/collections';
import type { Sliced } from '../lib/slices';
import type { Dispute } from '../todotxt/commands/command';
import type { Destination, LineChange } from '../todotxt/commands/edits';
import { type TaskLine, rawsOf } from '../todotxt/line/taskLine';
import type { ArchiveStep, LineMove, Tail } from './files/archiveFile';
import { PLAIN_FORMAT, type TextFormat, textOf } from './files/fileText';
import { oneCardPerPair } from './merge/lookalikes';
import type { LostChange } from './merge/lostChanges';
import { joinLostChanges, stillLost } from './merge/offers';

/** The text of todo.txt at one moment, and its lines. */
export interface Snapshot {
  text: string;
  format: TextFormat;
  lines: readonly TaskLine[];
}

/** What the user has yet to be told, or asked. */
export interface Notices {
  /** The earlier version that holds the external text of the last merge. */
  external: string | null;
  disputes: readonly Dispute[];
  lostChanges: readonly LostChange[];
  /** How many unsaved edits a damaged journal has cost. */
  unreadableEdits: number;
}

/** What is known of done.txt. */
export interface ArchiveMemory {
  /** Its end when last seen. Null until then. */
  tail: Tail | null;
  /**
   * Lines that others have put there, whose tasks have not been seen to leave the list. `mayBeOld` when a line was
   * there at first sight.
   */
  unexplained: readonly { raw: string; time: number; mayBeOld: boolean }[];
  /** Done lines in the list that it may have already, because a restore or a stale file brought them back. */
  returned: readonly string[];
}

/** A change to another file that has begun. Exactly one of `step` and `token` is set. */
export interface Transfer extends LineMove {
  destination: Destination;
  step?: ArchiveStep;
  /** Lets another list tell a repeat of this transfer from a new one. */
  token?: string;
}

export interface WriterState {
  /** The file as last read or written. Its text is null until the file has been read. */
  base: Omit<Snapshot, 'text'> & { text: string | null };
  /** A write that was begun and not yet seen in the file. */
  unconfirmedWrite: Snapshot | null;
  /** The hash of a write that an outside change overtook. A slow provider may still commit it. */
  overtakenWrite: string | null;
  /** What the user sees: `base` with the unsaved edits. The very same array when there are none. */
  lines: readonly TaskLine[];
  transfer: Transfer | null;
  /** The lines of an archive or a move, from its start until todo.txt is saved without them. */
  leaving: { destination: Destination; raws: readonly string[] } | null;
  /** Lines that are back in the list. They are removed from where they went once todo.txt has them. */
  pendingRemovals: readonly { destination: Destination; raw: string }[];
  /** The last requests that must take effect only once: moves from other lists, and buttons outside the app. */
  tokens: readonly string[];
  archive: ArchiveMemory;
  notices: Notices;
}

const NO_LINES: readonly TaskLine[] = [];

export const FRESH_STATE: WriterState = {
  base: { text: null, format: PLAIN_FORMAT, lines: NO_LINES },
  unconfirmedWrite: null,
  overtakenWrite: null,
  lines: NO_LINES,
  transfer: null,
  leaving: null,
  pendingRemovals: [],
  tokens: [],
  archive: { tail: null, unexplained: [], returned: [] },
  notices: { external: null, disputes: [], lostChanges: [], unreadableEdits: 0 },
};

export const snapshotOf = (lines: readonly TaskLine[], format: TextFormat): Snapshot => ({
  text: textOf(rawsOf(lines), format),
  format,
  lines,
});

export const hasUnsavedWork = ({ base, unconfirmedWrite, lines, transfer, pendingRemovals }: WriterState) =>
  lines !== base.lines || unconfirmedWrite !== null || transfer !== null || pendingRemovals.length > 0;

const removalsFrom = ({ pendingRemovals }: WriterState, destination: Destination) =>
  pendingRemovals.filter((removal) => removal.destination === destination).map(({ raw }) => raw);

/** Of the lines that are leaving, those that have not been called back. */
export const stillLeaving = (state: WriterState) =>
  state.leaving ? subtract(state.leaving.raws, removalsFrom(state, state.leaving.destination)) : [];

export const joinNotices = (earlier: Notices, later: Partial<Notices>): Notices => ({
  external: later.external ?? earlier.external,
  disputes: oneCardPerPair(earlier.disputes.concat(later.disputes ?? [])),
  lostChanges: joinLostChanges(earlier.lostChanges, later.lostChanges ?? []),
  unreadableEdits: earlier.unreadableEdits + (later.unreadableEdits ?? 0),
});

/** Without the offers and questions that these changes have made moot. */
export function* noticesAfter(
  notices: Notices,
  changes: readonly LineChange[],
  madeHere: boolean,
): Sliced<Notices> {
  const lostChanges = yield* stillLost(notices.lostChanges, changes, madeHere);
  const deleted = new Set(
    notices.disputes.length
      ? changes.filter(({ after, movedTo }) => after === null && !movedTo).map(({ id }) => id)
      : [],
  );
  const disputes = notices.disputes.filter(
    ({ ours, lookalike }) => !deleted.has(ours.id) && !deleted.has(lookalike?.id ?? 0),
  );
  const isSame = lostChanges === notices.lostChanges && disputes.length === notices.disputes.length;
  return isSame ? notices : { ...notices, lostChanges, disputes };
}
