import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../data/calendar';
import {
  CalendarArrowUpIcon,
  CalendarOffIcon,
  SkipForwardIcon,
  SofaIcon,
  SunIcon,
  SunriseIcon,
} from '../../icons/glyphs';
import { ROW_INSET } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import { type Day, MONDAY, SATURDAY, nextWeekday, shiftDay, weekdayOf } from '../../todotxt/dates/days';
import { fullDateLabel } from '../../todotxt/display/labels';
import { FieldRow } from '../../ui/FieldRow';
import { MonthCalendar } from './MonthCalendar';

interface Props {
  value: Day | null;
  onPick(day: Day | null): void;
  /** For a repeat. */
  onSkip?(): void;
}

/** The library's month view, which is slow to draw, and so follows whatever stands above it. */
export function CalendarSlot(props: { value: Day | null; onPick(day: Day): void }) {
  const isDrawn = useDeferredValue(true, false);
  return <View style={styles.calendar}>{isDrawn && <MonthCalendar {...props} />}</View>;
}

export function DayPicker({ value, onPick, onSkip }: Props) {
  const { divider } = usePalette();
  const { today, region } = useCalendar();

  const onWeekend = weekdayOf(today) % SATURDAY === 0;
  const presets = [
    { label: 'Today', icon: SunIcon, day: today },
    { label: 'Tomorrow', icon: SunriseIcon, day: shiftDay(today, 1) },
    { label: onWeekend ? 'Next weekend' : 'This weekend', icon: SofaIcon, day: nextWeekday(today, SATURDAY) },
    { label: 'Next week', icon: CalendarArrowUpIcon, day: nextWeekday(today, MONDAY) },
  ];
  return (
    <>
      {presets.map(({ label, icon, day }) => (
        <View key={label}>
          <FieldRow
            icon={icon}
            label={label}
            value={fullDateLabel(day, today, region)}
            valueTone={day === value ? 'accent' : undefined}
            onPress={() => onPick(day)}
          />
          <View style={[styles.divider, { backgroundColor: divider }]} />
        </View>
      ))}
      <FieldRow icon={CalendarOffIcon} label="No date" onPress={() => onPick(null)} />
      {onSkip && <View style={[styles.divider, { backgroundColor: divider }]} />}
      {onSkip && <FieldRow icon={SkipForwardIcon} label="Skip this one" onPress={onSkip} />}
      <CalendarSlot value={value} onPick={onPick} />
    </>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginLeft: ROW_INSET },
  // The library's header and six weeks.
  calendar: { height: 436 },
});
