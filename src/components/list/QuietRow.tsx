import { StyleSheet, View } from 'react-native';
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
      <View style={ROW.ring}>
        <Icon glyph={isStart ? HourglassIcon : RepeatIcon} tone="ring" />
      </View>
      <Label tone="quiet" numberOfLines={2} style={[LAYOUT.fill, styles.words]}>
        {title}
      </Label>
      <Label kind="due" tone="quiet" style={styles.words}>
        {note}
      </Label>
    </Tap>
  );
}

const styles = StyleSheet.create({
  words: { paddingTop: 12, paddingBottom: 11, paddingRight: 14 },
});
