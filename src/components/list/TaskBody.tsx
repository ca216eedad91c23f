import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { HourglassIcon } from '../../icons/glyphs';
import { LAYOUT, ROW_INSET, TOUCH } from '../../theme/layout';
import { textWidth } from '../../theme/type';
import { displayOf } from '../../todotxt/display/display';
import { nearWord, relativeLabel } from '../../todotxt/display/labels';
import { nameKey } from '../../todotxt/line/names';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { Box } from '../../ui/plain';
import { useTabRoom } from '../../ui/tabRoom';
import { Chip, IconChip, Warning } from '../Chip';
import { DueLabel } from './DueLabel';
import { TaskTitle } from './TaskTitle';

interface Props {
  task: TaskLine;
  /** A chip that would only repeat its section's title is left out, and so is a date. */
  section?: string;
  /** The keys of the names that the filter implies, which get no chip either. */
  implied?: readonly string[];
  /** The task's file, if that is not the current one. */
  listName?: string;
  struck?: boolean;
  onName?(name: string): void;
  /** In a wide row, these stand between the title and the chips. */
  tools?: ReactNode;
  /** A button at the end of the title's line. It drops below a title that it would squeeze. */
  action?: ReactNode;
}

/** All of a row but its ring. Where there is room, it takes one line. */
export function TaskBody({ task, section, implied, listName, struck, onName, tools, action }: Props) {
  const { today, region } = useCalendar();
  const wide = useTabRoom() !== 'narrow';
  const { chips, warnings } = displayOf(task);
  const shown = chips.filter(
    ({ type, text }) => type === 'tag' || !(nameKey(text) === section || implied?.includes(nameKey(text))),
  );
  const starts = !task.completed && task.start && task.start >= today ? task.start : null;
  const dueLabel = <DueLabel task={task} underItsDay={section === task.due} />;
  const chipRow = (shown.length > 0 || !!starts || !!listName) && (
    <Box style={[LAYOUT.chips, wide && styles.wideChips]}>
      {shown.map((chip, index) => (
        <Chip
          key={index}
          {...chip}
          onPress={onName && chip.type !== 'tag' ? () => onName(chip.text) : undefined}
        />
      ))}
      {starts && (
        <IconChip
          icon={HourglassIcon}
          text={`Starts ${nearWord(starts, today)?.toLowerCase() ?? relativeLabel(starts, today, region)}`}
        />
      )}
      {!!listName && <Chip type="tag" text={listName} />}
    </Box>
  );
  return (
    <Box style={[LAYOUT.anchor, styles.body]}>
      <Box style={wide ? styles.onlyLine : styles.titleLine}>
        <TaskTitle task={task} struck={struck} lines={wide ? 1 : 3} onName={onName} />
        {wide && tools}
        {wide && chipRow}
        {wide ? <Box style={styles.dueColumn}>{dueLabel}</Box> : dueLabel}
        {action}
      </Box>
      {!wide && chipRow}
      {warnings.map((text) => (
        <Warning key={text} text={text} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 4, paddingVertical: 12, paddingRight: 14 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 10 },
  onlyLine: { flexDirection: 'row', alignItems: 'flex-start', columnGap: 10 },
  wideChips: { maxWidth: '45%', minHeight: 20, justifyContent: 'flex-end' },
  dueColumn: { minWidth: textWidth(124), alignItems: 'flex-end' },
});

export const ROW = StyleSheet.create({
  row: { flexDirection: 'row' },
  ring: { width: ROW_INSET, minHeight: TOUCH, paddingTop: 12, paddingLeft: 14, alignItems: 'flex-start' },
});
