/** Ways to get lines back: from a dispute, an outside change, a conflict copy or an earlier version. */
import type { ConflictCopy } from '../../lists/conflictCopies';
import { keepVersion } from '../../saving/journal/versions';
import {
  type DisputeAnswer,
  bringBackLine,
  redoLostChanges,
  restoreLines,
  settleDispute,
} from '../../saving/merge/recovery';
import { type Notices, snapshotOf } from '../../saving/writerState';
import type { Command, Dispute } from '../../todotxt/commands/command';
import { shieldTaps } from '../../ui/underTheFinger';
import { currentList } from '../listStates';
import { withErrorToast } from '../problems';
import { dispatcher } from '../services';

const changeNotices = (change: (notices: Notices) => Partial<Notices>, { writer } = currentList()) =>
  writer.changeNotices(change(writer.state.notices));

export const dismissMerge = () => changeNotices(() => ({ external: null, disputes: [] }));

export const dismissLostChanges = () => changeNotices(() => ({ lostChanges: [] }));

export const dismissJournalDamage = () => changeNotices(() => ({ unreadableEdits: 0 }));

export function bringBackLostChanges(): void {
  const list = currentList();
  const redo: Command = (context) => redoLostChanges(list.writer.state.notices.lostChanges)(context);
  if (dispatcher.dispatch(list, redo)) dismissLostChanges();
}

export const bringBack = (raw: string) => dispatcher.dispatch(currentList(), bringBackLine(raw));

export function answerDispute(dispute: Dispute, answer: DisputeAnswer): void {
  if (!dispatcher.dispatch(currentList(), settleDispute(dispute, answer))) return;
  changeNotices(({ disputes }) => ({ disputes: disputes.filter((other) => other !== dispute) }));
  shieldTaps();
}

export function dismissCopies(
  copies: readonly ConflictCopy[],
  asNotCopies = false,
  list = currentList(),
): void {
  list.copies.markHandled(copies, asNotCopies);
  list.publish();
}

export const mergeCopies = withErrorToast(async (copies: readonly ConflictCopy[]) => {
  const list = currentList();
  await list.refresh();
  await list.writer.refreshArchive();
  if (dispatcher.dispatch(list, await list.copies.mergeCommand(copies))) dismissCopies(copies, false, list);
});

export const restoreVersion = withErrorToast(async (raws: readonly string[]) => {
  const list = currentList();
  const { lines, base } = list.writer.state;
  await keepVersion(list.store, snapshotOf(lines, base.format).text, 'restore', new Date());
  if (!dispatcher.dispatch(list, restoreLines(raws))) return;
  // The user has chosen what the whole list should be.
  changeNotices(() => ({ lostChanges: [], disputes: [] }), list);
  const { status } = list.state.getState();
  if (status.kind !== 'unreadable' || status.error.problem !== 'notUtf8') return;
  await list.writer.replaceDamagedFile();
  await list.refresh();
});
