import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { toggled } from '../../lib/collections';
import { capitalised } from '../../lib/text';
import { LAYOUT } from '../../theme/layout';
import { type Day, dateOf, shiftDay, startOfWeek, weekdayOf } from '../../todotxt/dates/days';
import {
  LAST_DATE,
  LAST_WEEK,
  type Recurrence,
  type RepeatDays,
  onWeekdays,
  spellRepeatDays,
} from '../../todotxt/dates/repeatRule';
import { fallsOn } from '../../todotxt/dates/series';
import { weekdayName } from '../../todotxt/dates/spelling';
import { weekdayInitial } from '../../todotxt/display/labels';
import { repeatDaysLabel } from '../../todotxt/display/repeatLabels';
import { PickerGroup } from '../../ui/PickerGroup';
import { Choices, Pill } from '../../ui/Pill';

interface Props {
  rec: Recurrence;
  /** The day that the task stands on. */
  day: Day;
  onChange(on: RepeatDays | undefined): void;
}

function Weekdays({ rec, day, onChange }: Props) {
  const region = useCalendar((calendar) => calendar.region);
  const chosen = rec.on?.kind === 'weekdays' ? rec.on.weekdays : [];
  const week = Array.from({ length: 7 }, (_, index) =>
    shiftDay(startOfWeek(day, region.firstWeekday), index),
  );
  const toggle = (weekday: number) => {
    const weekdays = toggled(chosen, weekday);
    onChange(weekdays.length ? onWeekdays(weekdays) : undefined);
  };
  return (
    <View style={LAYOUT.pills}>
      {week.map((each) => (
        <Pill
          key={each}
          role="checkbox"
          label={weekdayInitial(each, region)}
          aria-label={capitalised(weekdayName(weekdayOf(each)))}
          aria-checked={chosen.includes(weekdayOf(each))}
          chosen={chosen.includes(weekdayOf(each))}
          onPress={() => toggle(weekdayOf(each))}
          style={styles.weekday}
        />
      ))}
    </View>
  );
}

function DaysOfMonth({ rec, day, onChange }: Props) {
  const ownDate: RepeatDays = { kind: 'date', date: dateOf(day) };
  const inWeek = (nth: number): RepeatDays => ({ kind: 'nthWeekday', nth, weekday: weekdayOf(day) });
  const fitting = [1, 2, 3, 4, LAST_WEEK].map(inWeek).filter((on) => fallsOn(day, on));
  const all = new Map(
    [ownDate, ...fitting, { kind: 'date', date: LAST_DATE } as const, rec.on ?? ownDate].map((on) => [
      spellRepeatDays(on),
      on,
    ]),
  );
  return (
    <Choices
      label="Day of the month"
      options={[...all].map(([spelled, on]) => [spelled, capitalised(repeatDaysLabel(on))] as const)}
      value={spellRepeatDays(rec.on ?? ownDate)}
      onChoose={(spelled) =>
        onChange(
          spelled === spellRepeatDays(ownDate) && ownDate.date < LAST_DATE ? undefined : all.get(spelled),
        )
      }
    />
  );
}

/** Which days of the week or month a repeat falls on. */
export function RepeatDaysPicker(props: Props) {
  const { unit } = props.rec;
  if (unit !== 'w' && unit !== 'm') return null;
  return (
    <PickerGroup title="On">
      {unit === 'w' ? <Weekdays {...props} /> : <DaysOfMonth {...props} />}
    </PickerGroup>
  );
}

const styles = StyleSheet.create({
  weekday: { width: '14.28%' },
});
