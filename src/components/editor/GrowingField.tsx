import { type RefObject, useLayoutEffect } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';
import { input } from '../../device/input';
import { usePalette } from '../../theme/usePalette';

interface Props extends TextInputProps {
  ref: RefObject<TextInput | null>;
  onSubmit(): void;
  onEscape(): void;
}

/** A text field that wraps and grows, in which Return commits. */
export function GrowingField({ ref, onSubmit, onEscape, style, ...props }: Props) {
  const { text, quiet, accent } = usePalette();

  useLayoutEffect(() => {
    if (ref.current) input.fitToText(ref.current);
  }, [ref, props.value]);

  // React Native for Web does not know `submitBehavior`. Keys that end a composition belong to it.
  const onKeyPress = (event: TextInputKeyPressEvent) => {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
    if (isComposing || keyCode === 229) return;
    if (key === 'Escape') onEscape();
    if (key !== 'Enter' || shiftKey) return;
    event.preventDefault();
    onSubmit();
  };

  return (
    <TextInput
      {...props}
      {...(Platform.OS === 'web' ? { rows: 1, onKeyPress } : { onSubmitEditing: () => onSubmit() })}
      ref={ref}
      multiline
      submitBehavior="submit"
      enterKeyHint="done"
      autoComplete="off"
      placeholderTextColor={quiet}
      cursorColor={accent}
      selectionColor={Platform.OS === 'ios' ? accent : undefined}
      style={[styles.field, { color: text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: { maxHeight: 160, paddingVertical: 11, textAlignVertical: 'top' },
});
