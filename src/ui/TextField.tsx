import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { CONTROL_RADIUS, TOUCH } from '../theme/layout';
import { TYPE } from '../theme/type';
import { usePalette } from '../theme/usePalette';
import { Label } from './Label';

interface Props extends TextInputProps {
  label: string;
}

/** One line of text, under its label. */
export function TextField({ label, ...props }: Props) {
  const { text, quiet, accent, ring } = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.frame}>
      <Label kind="section" tone="quiet" aria-hidden>
        {label}
      </Label>
      <TextInput
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        // The keyboard stays after a refused entry. React Native for Web knows only the older of these two props.
        submitBehavior="submit"
        blurOnSubmit={false}
        {...props}
        aria-label={label}
        placeholderTextColor={quiet}
        cursorColor={accent}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[TYPE.field, styles.field, { color: text, borderColor: focused ? accent : ring }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 4 },
  field: {
    minHeight: TOUCH,
    paddingVertical: 0,
    paddingHorizontal: 12,
    borderWidth: 1.5,
    borderRadius: CONTROL_RADIUS,
  },
});
