import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MinusIcon, PlusIcon } from '../../icons/glyphs';
import { CONTROL_RADIUS, LAYOUT, TOUCH } from '../../theme/layout';
import { TYPE } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import type { Unit } from '../../todotxt/dates/days';
import { MAX_REPEAT_COUNT, type Recurrence, readRecurrence } from '../../todotxt/dates/spelling';
import { UNIT_NOUNS } from '../../todotxt/display/labels';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { Button, IconButton } from '../../ui/Button';
import { PickerGroup } from '../../ui/PickerGroup';
import { Choices } from '../../ui/Pill';
import { ScreenActions } from '../../ui/Screen';
import { Warning } from '../Chip';
import { RepeatBasis } from './RepeatBasis';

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
  /** Called at each change, so that closing the sheet any way keeps it. */
  onChange(rec: Recurrence): void;
  onPick(rec: Recurrence | null): void;
}

export function RepeatPicker({ task, onChange, onPick }: Props) {
  const { text, edge } = usePalette();
  const [rec, setRec] = useState<Recurrence>(task.rec ?? { count: 1, unit: 'w', strict: !!task.due });
  const [typedCount, setTypedCount] = useState(String(rec.count));

  const change = (next: Recurrence) => {
    setRec(next);
    setTypedCount(String(next.count));
    onChange(next);
  };
  const changeStep = (count: number | string, unit: string = rec.unit) => {
    const step = count !== '' && readRecurrence(`${count}${unit}`);
    if (step) change({ ...step, strict: rec.strict });
  };
  const units = Object.entries(UNIT_NOUNS).map(
    ([unit, noun]) => [unit as Unit, rec.count === 1 ? noun : `${noun}s`] as const,
  );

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
      <PickerGroup title="Counted">
        <RepeatBasis raw={task.raw} rec={rec} onChange={change} />
      </PickerGroup>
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
