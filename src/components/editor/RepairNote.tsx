import { StyleSheet, View } from 'react-native';
import { clip } from '../../lib/text';
import { LAYOUT } from '../../theme/layout';
import { type TypedText, needsRepair } from '../../todotxt/line/typing';
import { TextButton } from '../../ui/Button';
import { Label } from '../../ui/Label';

interface Props {
  typed: TypedText;
  original: string;
  /** The line as it would be saved. */
  saved: string;
  onChange(typed: TypedText): void;
}

/** Says that mangled syntax will be mended, and lets the user turn that down. */
export function RepairNote({ typed, original, saved, onChange }: Props) {
  if (!needsRepair(typed.text, original)) return null;
  return (
    <View style={[LAYOUT.row, LAYOUT.wraps, styles.note]}>
      <Label kind="chip" tone="second" numberOfLines={2} style={LAYOUT.mainWords}>
        {typed.asTyped ? 'Saves as typed' : `Saves as ${clip(saved, 200)}`}
      </Label>
      <TextButton
        small
        label={typed.asTyped ? 'Mend it' : 'Keep as typed'}
        onPress={() => onChange({ ...typed, asTyped: !typed.asTyped })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'flex-end', paddingLeft: 14, paddingRight: 6 },
});
