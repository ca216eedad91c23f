import { StyleSheet } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { showTaskDetail } from '../../data/navigation';
import { Icon } from '../../icons/Icon';
import { HourglassIcon, RepeatIcon } from '../../icons/glyphs';
import { LAYOUT } from '../../theme/layout';
import { displayOf } from '../../todotxt/display/display';
import { clockLabel, relativeLabel } from '../../todotxt/display/labels';
import type { AgendaLine } from '../../todotxt/views/agenda';
import { Label } from '../../ui/Label';
import { Tap } from '../../ui/Tap';
import { Box } from '../../ui/plain';
import { ROW } from './TaskBody';

/** A task on the day that it starts, or a later occurrence of a repeat. It opens the real task. */
export function QuietRow({ line }: { line: AgendaLine }) {
  const { today, region } = useCalendar();
  const { id, standsFor, due, reminder } = line;
  const { title } = displayOf(line);
  const isStart = standsFor === 'start';
  const note = isStart
    ? `Starts${due ? ` · due ${relativeLabel(due, today, region)}` : ''}`
    : reminder && clockLabel(reminder, region);
  return (
    <Tap
      aria-label={`${title}, ${isStart ? 'starts' : 'repeats'}`}
      onPress={() => showTaskDetail(id)}
      style={ROW.row}
    >
      <Box style={ROW.ring}>
        <Icon glyph={isStart ? HourglassIcon : RepeatIcon} tone="ring" />
      </Box>
      <Box style={[ROW.row, LAYOUT.wraps, styles.words]}>
        <Label tone="quiet" numberOfLines={2} style={LAYOUT.mainWords}>
          {title}
        </Label>
        {!!note && (
          <Label kind="due" tone="quiet">
            {note}
          </Label>
        )}
      </Box>
    </Tap>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, columnGap: 10, paddingTop: 12, paddingBottom: 11, paddingRight: 14 },
});
