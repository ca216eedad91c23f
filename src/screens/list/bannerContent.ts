/** What the banners above a list say. Each names the tasks that it is about. */
import { reconnect } from '../../data/actions/folderActions';
import {
  bringBackLostChanges,
  dismissCopies,
  dismissJournalDamage,
  dismissLostChanges,
  dismissMerge,
} from '../../data/actions/recoveryActions';
import { showBlockingScreen } from '../../data/blocking';
import { type ListStates, listLabel, listWithId } from '../../data/listStates';
import { navigationRef } from '../../data/navigation';
import { explain } from '../../data/problems';
import { turnRemindersOn } from '../../data/reminderPermission';
import { countUnsaved, isInTrouble } from '../../data/saveStatus';
import { dismiss } from '../../data/stored/settings';
import { switchToList } from '../../data/tabView';
import {
  BellIcon,
  CloudOffIcon,
  FolderXIcon,
  GitMergeIcon,
  HistoryIcon,
  TriangleAlertIcon,
} from '../../icons/glyphs';
import { plural } from '../../lib/text';
import type { ListState } from '../../lists/openList';
import { versionNamed } from '../../saving/journal/versions';
import type { LostChange } from '../../saving/merge/lostChanges';
import { isExternal } from '../../todotxt/commands/historyEntry';
import { titlesLabel } from '../../todotxt/display/outcomeLabels';
import type { BannerProps } from '../../ui/Banner';

/** No message calls edits safe unless a kill would leave them in the journal. */
export const safetyOf = ({ isJournaled, record }: ListState) =>
  isJournaled
    ? 'Your edits are safe on this device.'
    : `Your edits will be lost if the app closes now. Export ${record.todo.name} to keep them.`;

export function statusBanner(list: ListState): BannerProps | null {
  const { status } = list;
  if (status.kind === 'loading' || status.kind === 'ready') return null;
  if (status.kind === 'notSaved') {
    const text = `Not saved: ${explain(status.error).cause}. ${safetyOf(list)}`;
    return { tone: 'danger', icon: CloudOffIcon, text, action: { label: 'Retry', onPress: reconnect } };
  }
  const unsaved = countUnsaved(list);
  const waiting = unsaved
    ? `${plural(unsaved, 'edit')} waiting. ${safetyOf(list)}`
    : 'This is the list as last read, and you can go on editing.';
  if (status.kind === 'offline') return { tone: 'warning', icon: CloudOffIcon, text: `Offline. ${waiting}` };
  return {
    tone: 'danger',
    icon: FolderXIcon,
    text: `${explain(status.error).cause}. ${waiting}`,
    action: { label: 'Fix', onPress: showBlockingScreen },
  };
}

const viewing = (page: 'External' | 'Copies' | 'Changes') => ({
  label: 'View',
  onPress: () => navigationRef.navigate(page),
});

function lostChangesText(lost: readonly LostChange[]): string {
  const titles = titlesLabel(lost.map(({ raw, task }) => raw ?? task?.raw ?? ''));
  return lost.some(({ task }) => task)
    ? `A change made elsewhere undid what you did to ${titles}.`
    : `A change made elsewhere removed ${titles}.`;
}

/** The most pressing piece of news about the file. */
export function newsBanner({ notices, copies, history, record }: ListState): BannerProps | null {
  const { external, disputes, lostChanges, unreadableEdits } = notices;
  const pending = copies.filter(({ isPending }) => isPending);
  if (unreadableEdits) {
    const text = `Plaindue’s journal was damaged, and ${plural(unreadableEdits, 'unsaved edit')} could not be read. The rest were recovered.`;
    return {
      tone: 'danger',
      icon: TriangleAlertIcon,
      text,
      action: viewing('Changes'),
      onDismiss: dismissJournalDamage,
    };
  }
  if (pending[0]) {
    const { of, isDoubtful, name } = pending[0];
    const what = isDoubtful
      ? `${name} looks like a conflict copy`
      : `Your sync tool left a conflict copy of ${record[of]?.name}`;
    const text = `${what}, with changes to ${titlesLabel(pending.flatMap(({ news }) => news))}.`;
    return {
      tone: 'warning',
      icon: GitMergeIcon,
      text,
      action: viewing('Copies'),
      onDismiss: () => dismissCopies(pending),
    };
  }
  if (lostChanges.length) {
    const action = { label: 'Bring back', onPress: bringBackLostChanges };
    return {
      tone: 'warning',
      icon: HistoryIcon,
      text: lostChangesText(lostChanges),
      action,
      onDismiss: dismissLostChanges,
    };
  }
  const merged = { icon: GitMergeIcon, action: viewing('External'), onDismiss: dismissMerge };
  if (disputes.length) {
    const titles = titlesLabel(disputes.map(({ ours }) => ours.raw));
    const text = disputes.some(({ lookalike }) => lookalike)
      ? `${titles} may have also changed elsewhere. Both lines were kept.`
      : `${titles} also changed elsewhere. Your edit was kept.`;
    return { ...merged, tone: 'warning', text };
  }
  const mergedAt = versionNamed(external ?? '')?.keptAt.getTime();
  if (!mergedAt) return null;
  const changes = history.find((entry) => isExternal(entry) && entry.time >= mergedAt)?.changes ?? [];
  const titles = titlesLabel(changes.map(({ before, after }) => after ?? before ?? ''));
  return {
    ...merged,
    tone: 'accent',
    text: `Merged with changes made elsewhere${titles && ` to ${titles}`}.`,
  };
}

/** Today shows other lists' tasks too, so it says when one of those lists needs the user. */
export function otherListBanner({ all, current }: ListStates): BannerProps | null {
  const needsUser = (list: ListState) =>
    (isInTrouble(list) && list.status.kind !== 'offline') ||
    (newsBanner(list)?.tone ?? 'accent') !== 'accent';
  const state = all.find(
    (list) => list.record.id !== current?.record.id && list.record.inToday && needsUser(list),
  );
  const list = state && listWithId(state.record.id);
  if (!list) return null;
  const text = `${listLabel(list)} needs a look.`;
  return {
    tone: 'warning',
    icon: TriangleAlertIcon,
    text,
    action: { label: 'Open', onPress: () => switchToList(list) },
  };
}

const dismissReminderOffer = () => dismiss('reminderBanner');

export const REMINDER_OFFER: BannerProps = {
  tone: 'accent',
  icon: BellIcon,
  text: 'Get a reminder when a task is due?',
  action: { label: 'Turn on', onPress: () => turnRemindersOn().finally(dismissReminderOffer) },
  onDismiss: dismissReminderOffer,
};
