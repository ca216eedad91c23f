import { StyleSheet } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { useConflictCopy } from '../../data/otherFiles';
import { explain } from '../../data/problems';
import { bringBackVanished, dismissMerge, dismissVanished } from '../../data/recoveryActions';
import { REMINDER_OFFER, turnRemindersOn, useReminderPermission } from '../../data/reminderPermission';
import { dismiss, useSettings } from '../../data/settings';
import { useTaskList } from '../../data/taskList';
import { saveNow } from '../../data/todoFile';
import { BellIcon, CloudOffIcon, GitMergeIcon, HistoryIcon } from '../../icons/glyphs';
import { CONTROL_RADIUS, GUTTER } from '../../theme/layout';
import { plural } from '../../todotxt/display/labels';
import { Banner, type BannerProps } from '../../ui/Banner';
import { usePages } from '../routes';

const tasksWere = (count: number) => `${plural(count, 'task')} ${count === 1 ? 'was' : 'were'}`;

function useReminderOffer(): BannerProps | null {
  const today = useCalendar((calendar) => calendar.today);
  const unasked = useReminderPermission(({ permission }) => permission === 'unasked');
  const open = useSettings(({ dismissed }) => !dismissed.includes(REMINDER_OFFER)) && unasked;
  const wanted = useTaskList(
    ({ tasks }) => open && tasks.some(({ due, completed }) => due && due >= today && !completed),
  );
  if (!wanted) return null;
  const onDismiss = () => dismiss(REMINDER_OFFER);
  const onPress = () => turnRemindersOn().finally(onDismiss);
  return {
    tone: 'accent',
    icon: BellIcon,
    text: 'Get a reminder when a task is due?',
    action: { label: 'Turn on', onPress },
    onDismiss,
  };
}

/** The most pressing piece of news about the file. */
function useFileNews(): BannerProps | null {
  const pages = usePages();
  const { external, conflicts, vanished } = useTaskList((state) => state.notices);
  const copy = useConflictCopy();
  const view = (name: string) => ({ label: 'View', onPress: () => pages.navigate('External', { name }) });
  const merged = { icon: GitMergeIcon, action: view(external ?? ''), onDismiss: dismissMerge };

  if (vanished.length) {
    const text = `${tasksWere(vanished.length)} removed by a change made elsewhere.`;
    const action = { label: 'Bring back', onPress: bringBackVanished };
    return { tone: 'warning', icon: HistoryIcon, text, action, onDismiss: dismissVanished };
  }
  if (conflicts.length) {
    return {
      ...merged,
      tone: 'warning',
      text: `${tasksWere(conflicts.length)} also changed elsewhere. Your edit was kept.`,
    };
  }
  if (copy) {
    const text = 'Your sync tool left a conflict copy of todo.txt.';
    return { tone: 'warning', icon: GitMergeIcon, text, action: view(copy), onDismiss: () => dismiss(copy) };
  }
  return external ? { ...merged, tone: 'accent', text: 'Merged with changes made elsewhere.' } : null;
}

export function SaveFailure() {
  const failure = useTaskList((state) => state.saveFailure);
  if (!failure) return null;
  const text = `Not saved: ${explain(failure).cause}. Your edits are safe on this device.`;
  return (
    <Banner
      tone="danger"
      icon={CloudOffIcon}
      text={text}
      action={{ label: 'Retry', onPress: saveNow }}
      style={styles.banner}
    />
  );
}

export function Notices() {
  const news = useFileNews();
  const offer = useReminderOffer();
  const banner = news ?? offer;
  return (
    <>
      <SaveFailure />
      {banner && <Banner {...banner} style={styles.banner} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginVertical: 4, borderRadius: CONTROL_RADIUS },
});
