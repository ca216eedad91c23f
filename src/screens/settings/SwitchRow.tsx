import { StyleSheet, View } from 'react-native';
import type { Glyph } from '../../icons/glyphs';
import { usePalette } from '../../theme/usePalette';
import { FieldRow } from '../../ui/FieldRow';

interface Props {
  icon: Glyph;
  label: string;
  'aria-label'?: string;
  on: boolean;
  onChange(on: boolean): void;
}

export function SwitchRow({ on, onChange, ...row }: Props) {
  const { accent, ring, onFill } = usePalette();
  return (
    <FieldRow {...row} role="switch" aria-checked={on} onPress={() => onChange(!on)}>
      <View
        style={[
          styles.track,
          { backgroundColor: on ? accent : ring, alignItems: on ? 'flex-end' : 'flex-start' },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: onFill }]} />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 44, padding: 3, marginVertical: 8, borderRadius: 13 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
