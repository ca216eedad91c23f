import { View } from 'react-native';
import { LAYOUT } from '../../theme/layout';
import { topPriorityTones } from '../../theme/palette';
import { PRIORITIES } from '../../todotxt/line/taskLine';
import { PickerGroup } from '../../ui/PickerGroup';
import { Pill } from '../../ui/Pill';

export const TOP_PRIORITIES = [null, 'A', 'B', 'C'];

const OTHERS = PRIORITIES.filter((priority) => !TOP_PRIORITIES.includes(priority));

export function PriorityPicker({
  value,
  onPick,
}: {
  value: string | null | undefined;
  onPick(priority: string | null): void;
}) {
  const row = (priorities: (string | null)[], minWidth: `${number}%`) => (
    <View style={LAYOUT.pills}>
      {priorities.map((priority) => (
        <Pill
          key={priority}
          role="radio"
          aria-checked={priority === value}
          chosen={priority === value}
          label={priority ?? 'None'}
          tones={topPriorityTones(priority)}
          onPress={() => onPick(priority)}
          style={{ minWidth }}
        />
      ))}
    </View>
  );
  return (
    <View role="radiogroup" aria-label="Priority">
      <PickerGroup>{row(TOP_PRIORITIES, '25%')}</PickerGroup>
      <PickerGroup>{row(OTHERS, '16.66%')}</PickerGroup>
    </View>
  );
}
