import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { HourglassIcon } from '../../icons/glyphs';
import { FLAT, LAYOUT, ROW_INSET, TOUCH } from '../../theme/layout';
import { displayOf } from '../../todotxt/display/display';
import { relativeLabel } from '../../todotxt/display/labels';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { nameKey } from '../../todotxt/views/matching';
import { Chip, IconChip, Warning } from '../Chip';
import { DueLabel } from './DueLabel';
import { TaskTitle } from './TaskTitle';

interface Props {
  task: TaskLine;
  /** A chip that would only repeat its section's title is left out. */
  section?: string;
  archived?: boolean;
}

/** All of a row but its ring. */
export function TaskBody({ task, section, archived }: Props) {
  const { today, region } = useCalendar();
  const { chips, warnings } = displayOf(task);
  const shown = chips.filter(({ type, text }) => type === 'tag' || nameKey(text) !== section);
  const starts = !task.completed && task.start && task.start > today ? task.start : null;
  return (
    <View style={styles.body}>
      <View style={styles.titleLine}>
        <TaskTitle task={task} archived={archived} />
        <DueLabel task={task} />
      </View>
      {(shown.length > 0 || starts) && (
        <View style={LAYOUT.chips}>
          {shown.map((chip, index) => (
            <Chip key={index} {...chip} />
          ))}
          {starts && (
            <IconChip icon={HourglassIcon} text={`Starts ${relativeLabel(starts, today, region)}`} />
          )}
        </View>
      )}
      {warnings.map((text) => (
        <Warning key={text} text={text} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 4, paddingVertical: 12, paddingRight: 14 },
  titleLine: { ...FLAT, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 10 },
});

export const ROW = StyleSheet.create({
  row: { flexDirection: 'row' },
  ring: { width: ROW_INSET, minHeight: TOUCH, paddingTop: 12, paddingLeft: 14, alignItems: 'flex-start' },
});
