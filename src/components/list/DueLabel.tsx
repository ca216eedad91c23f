import { StyleSheet } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { Icon } from '../../icons/Icon';
import { BellIcon, RepeatIcon } from '../../icons/glyphs';
import type { Tone } from '../../theme/palette';
import { type Day, daysBetween } from '../../todotxt/dates/days';
import { clockLabel, relativeLabel } from '../../todotxt/display/labels';
import { repeatLabel } from '../../todotxt/display/repeatLabels';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { Label } from '../../ui/Label';
import { Box } from '../../ui/plain';

// Further off, the bell says enough, and the title needs the room.
const CLOCK_SHOWN_DAYS = 7;

export function dueTone({ due, completed }: TaskLine, today: Day): Tone {
  if (completed || !due || due > today) return 'quiet';
  return due < today ? 'danger' : 'accent';
}

/** `underItsDay` is for a row below a heading that gives its date. */
export function DueLabel({ task, underItsDay }: { task: TaskLine; underItsDay?: boolean }) {
  const { today, region } = useCalendar();
  const { due, reminder, rec, completed } = task;
  const tone = dueTone(task, today);
  const day = due && !completed && relativeLabel(due, today, region);
  const clock = day && reminder && clockLabel(reminder, region);
  if (!rec && !(underItsDay ? clock : day)) return null;

  const withClock =
    day && clock && daysBetween(today, due) < CLOCK_SHOWN_DAYS && due >= today ? `${day} ${clock}` : day;
  const words = underItsDay ? clock : withClock;
  const spoken = [
    day && `${tone === 'danger' ? 'Overdue' : 'Due'}: ${day}`,
    clock && `Reminder: ${clock}`,
    rec && `Repeats: ${repeatLabel(rec)}`,
  ];
  return (
    <Box accessible role="note" aria-label={spoken.filter(Boolean).join('. ')} style={styles.label}>
      {rec && <Icon glyph={RepeatIcon} tone={tone} size={13} />}
      {!!clock && !underItsDay && <Icon glyph={BellIcon} tone={tone} size={13} />}
      {!!words && (
        <Label kind="due" tone={tone} style={styles.words}>
          {words}
        </Label>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 20, maxWidth: '100%' },
  words: { flexShrink: 1 },
});
