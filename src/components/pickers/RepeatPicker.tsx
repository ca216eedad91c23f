import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { CalendarOffIcon, MinusIcon, PlusIcon } from '../../icons/glyphs';
import { CONTROL_RADIUS, LAYOUT, TOUCH } from '../../theme/layout';
import { TYPE } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import type { Day, Unit } from '../../todotxt/dates/days';
import { MAX_REPEAT_COUNT, type Recurrence, readRecurrence } from '../../todotxt/dates/repeatRule';
import { fullDateLabel } from '../../todotxt/display/labels';
import { UNIT_NOUNS } from '../../todotxt/display/repeatLabels';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { Button, IconButton } from '../../ui/Button';
import { FieldRow } from '../../ui/FieldRow';
import { PickerGroup } from '../../ui/PickerGroup';
import { Choices } from '../../ui/Pill';
import { ScreenActions } from '../../ui/Screen';
import { shieldTaps } from '../../ui/underTheFinger';
import { Warning } from '../Chip';
import { CalendarSlot } from './DayPicker';
import { RepeatBasis } from './RepeatBasis';
import { RepeatDaysPicker } from './RepeatDaysPicker';

const PRESETS = [
  ['1d', 'Daily'],
  ['1b', 'Weekdays'],
  ['1w', 'Weekly'],
  ['2w', 'Fortnightly'],
  ['1m', 'Monthly'],
  ['1y', 'Yearly'],
] as const;

interface Props {
  task: TaskLine;

  onPick(rec: Recurrence | null): void;
}

/** Nothing changes until Set repeat. */
export function RepeatPicker({ task, onPick }: Props) {
  const { text, edge } = usePalette();
  const { today, region } = useCalendar();
  const [choosingEnd, setChoosingEnd] = useState(false);
  const [rec, setRec] = useState<Recurrence>(task.rec ?? { count: 1, unit: 'w', strict: !!task.due });
  const [typedCount, setTypedCount] = useState(String(rec.count));

  const change = (next: Recurrence) => {
    setRec(next);
    setTypedCount(String(next.count));
    // The sheet grows or shrinks with the choice of days.
    if (next.unit !== rec.unit) shieldTaps();
  };
  const changeStep = (count: number | string, unit?: string) => {
    const step = count !== '' && readRecurrence(`${count}${unit ?? rec.unit}`);
    if (step)
      change({ ...rec, count: step.count, unit: step.unit, on: step.unit === rec.unit ? rec.on : undefined });
  };
  const showEndChoice = (shown: boolean, until: Day | undefined) => {
    setRec({ ...rec, until });
    setChoosingEnd(shown);
    shieldTaps();
  };
  const units = Object.entries(UNIT_NOUNS).map(
    ([unit, noun]) => [unit as Unit, rec.count === 1 ? noun : `${noun}s`] as const,
  );

  if (choosingEnd) {
    return (
      <>
        <FieldRow icon={CalendarOffIcon} label="Never ends" onPress={() => showEndChoice(false, undefined)} />
        <CalendarSlot value={rec.until ?? null} onPick={(day) => showEndChoice(false, day)} />
      </>
    );
  }
  return (
    <>
      <PickerGroup>
        <Choices
          label="Presets"
          columns={3}
          options={PRESETS}
          value={`${rec.count}${rec.unit}`}
          onChoose={(step) => changeStep(step, '')}
        />
      </PickerGroup>
      <PickerGroup title="Every">
        <View style={[styles.stepper, { borderColor: edge }]}>
          <IconButton label="Fewer" icon={MinusIcon} onPress={() => changeStep(rec.count - 1)} />
          <TextInput
            aria-label="Number"
            inputMode="numeric"
            selectTextOnFocus
            value={typedCount}
            style={[TYPE.rawField, styles.count, { color: text }]}
            onChangeText={(count) => {
              setTypedCount(count);
              changeStep(count);
            }}
          />
          <IconButton label="More" icon={PlusIcon} onPress={() => changeStep(rec.count + 1)} />
        </View>
        {typedCount !== String(rec.count) && (
          <Warning text={`Enter a number from 1 to ${MAX_REPEAT_COUNT}`} />
        )}
        <Choices
          label="Unit"
          options={units}
          value={rec.unit}
          onChoose={(unit) => changeStep(rec.count, unit)}
        />
      </PickerGroup>
      <RepeatDaysPicker
        rec={rec}
        day={task.was ?? task.due ?? task.start ?? today}
        onChange={(on) => change({ ...rec, on, strict: rec.strict || !!on })}
      />
      <PickerGroup title="Counted">
        <RepeatBasis raw={task.raw} rec={rec} onChange={change} />
      </PickerGroup>
      <FieldRow
        icon={CalendarOffIcon}
        label="Ends"
        value={rec.until ? fullDateLabel(rec.until, today, region) : 'Never'}
        onPress={() => showEndChoice(true, rec.until)}
      />
      <ScreenActions>
        <Button label="No repeat" onPress={() => onPick(null)} style={LAYOUT.grow} />
        <Button
          solid
          label="Set repeat"
          disabled={typedCount !== String(rec.count)}
          onPress={() => onPick(rec)}
          style={LAYOUT.grow}
        />
      </ScreenActions>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    marginTop: 4,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  count: { width: 64, minHeight: TOUCH, padding: 0, textAlign: 'center' },
});
