/** What becomes of a writer's state when a command changes the list. */
import { multisetMatcher, subtract } from '../lib/collections';
import { runAtOnce } from '../lib/slices';
import type { CommandResult } from '../todotxt/commands/command';
import { type LineChange, applyEdits } from '../todotxt/commands/edits';
import {
  type ChangeSource,
  type HistoryEntry,
  archivedIn,
  hasArrived,
  isRecovery,
} from '../todotxt/commands/historyEntry';
import { isCompleted, rawsOf } from '../todotxt/line/taskLine';
import { withReturned } from './archiveWatch';
import { cardsForLookalikes } from './merge/lookalikes';
import { cardsForOffersTaken } from './merge/offers';
import type { WriterContext } from './writerContext';
import { type Notices, type WriterState, joinNotices, noticesAfter, stillLeaving } from './writerState';

const MOST_TOKENS_KEPT = 50;

/** A line that is edited on its way out stays here, so the other file has to give it up. */
function calledBack(state: WriterState, changes: readonly LineChange[]): WriterState['pendingRemovals'] {
  const isOnItsWay = multisetMatcher(state.transfer ? stillLeaving(state) : []);
  return changes.flatMap(({ before, returnsFrom }) =>
    state.leaving && before !== null && isOnItsWay(before)
      ? { destination: state.leaving.destination, raw: before }
      : (returnsFrom ?? []),
  );
}

/** The recovered done lines that done.txt may have already. That leaves out any that it was seen to lose. */
function mayBeArchived(
  { lostChanges }: Notices,
  recovered: readonly LineChange[],
  recent: readonly HistoryEntry[],
) {
  if (!recovered.length) return [];
  const isOnOffer = multisetMatcher(lostChanges.map(({ task, raw }) => (task ? null : raw)));
  return subtract(
    recovered.flatMap(({ id, after }) =>
      after && isCompleted(after) && hasArrived(recent, id) ? after : [],
    ),
    rawsOf(archivedIn(recent)).filter(isOnOffer),
  );
}

/** Null if nothing changed. A `token` is journalled with the edits, so that `state.tokens` can tell a repeat. */
export function applyOwnChange(
  context: WriterContext,
  { edits, outcome, disputes = [], overruled, transfer }: CommandResult,
  source?: ChangeSource,
  token?: string,
): HistoryEntry | null {
  const { state } = context;
  const { lines, changes } = applyEdits(state.lines, edits);
  if (!changes.length && !overruled?.length) return null;
  const entry = context.record({ outcome, source, changes, overruled });

  const recovered = isRecovery(entry) ? changes.filter(({ id }) => !transfer?.ids.includes(id)) : [];
  const recent = recovered.length ? context.lastDaysHistory() : [];
  // A restored version is one whole list, whose lines the user has seen side by side.
  const cards =
    isRecovery(entry) && outcome.kind !== 'restored'
      ? disputes.concat(
          cardsForOffersTaken(state.notices.lostChanges, changes),
          cardsForLookalikes(recovered, lines, recent),
        )
      : disputes;
  const notices = runAtOnce(noticesAfter(state.notices, changes, true));
  context.update({
    lines,
    tokens: token ? [...state.tokens, token].slice(-MOST_TOKENS_KEPT) : state.tokens,
    pendingRemovals: state.pendingRemovals.concat(calledBack(state, changes)),
    archive: withReturned(state.archive, mayBeArchived(state.notices, recovered, recent)),
    notices: cards.length ? joinNotices(notices, { disputes: cards }) : notices,
  });
  return entry;
}
