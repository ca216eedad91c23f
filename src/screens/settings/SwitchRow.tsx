import { StyleSheet, View } from 'react-native';
import { changeSettings, useSettings } from '../../data/settings';
import type { Glyph } from '../../icons/glyphs';
import { usePalette } from '../../theme/usePalette';
import { FieldRow } from '../../ui/FieldRow';

interface Props {
  icon: Glyph;
  label: string;
  setting: 'addCreationDate' | 'autoArchive';
}

export function SwitchRow({ icon, label, setting }: Props) {
  const { accent, ring, onFill } = usePalette();
  const on = useSettings((settings) => settings[setting]);
  return (
    <FieldRow
      role="switch"
      aria-checked={on}
      icon={icon}
      label={label}
      onPress={() => changeSettings({ [setting]: !on })}
    >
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
