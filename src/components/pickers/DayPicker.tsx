import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { CalendarArrowUpIcon, CalendarOffIcon, SofaIcon, SunIcon, SunriseIcon } from '../../icons/glyphs';
import { ROW_INSET } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import { type Day, nextWeekday, shiftDay, weekdayOf } from '../../todotxt/dates/days';
import { fullDateLabel } from '../../todotxt/display/labels';
import { FieldRow } from '../../ui/FieldRow';
import { useCalendarPart } from '../laterParts';

const MONDAY = 1;
const SATURDAY = 6;

interface Props {
  value: Day | null;
  onPick(day: Day | null): void;
}

export function DayPicker({ value, onPick }: Props) {
  const { divider } = usePalette();
  const { today, region } = useCalendar();
  // The presets are drawn first, since the calendar takes several frames.
  const calendar = useDeferredValue(useCalendarPart(), null);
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
      <View style={styles.calendar}>
        {calendar && <calendar.MonthCalendar value={value} onPick={onPick} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginLeft: ROW_INSET },
  // The library's header and six weeks.
  calendar: { height: 436 },
});
