import { type RefObject, useLayoutEffect, useRef } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';
import { noteTyping } from '../../data/blocking';
import { input } from '../../device/input';
import { usePalette } from '../../theme/usePalette';

// On iOS a pending autocorrection lands just after Return, and would be left behind in the emptied field.
const AUTOCORRECTION_MS = 30;

interface Props extends TextInputProps {
  ref: RefObject<TextInput | null>;
  onSubmit(): void;
  onEscape(): void;
  /** Takes what is on offer. Without it, Tab moves the focus as usual. */
  onTab?(): void;
}

/** A text field that wraps and grows, in which Return commits. */
export function GrowingField({ ref, onSubmit, onEscape, onTab, onChangeText, style, ...props }: Props) {
  const { text, quiet, accent } = usePalette();
  const pendingSubmit = useRef<ReturnType<typeof setTimeout>>(undefined);

  useLayoutEffect(() => {
    if (ref.current) input.fitToText(ref.current);
  }, [ref, props.value]);

  const submitNow = () => {
    clearTimeout(pendingSubmit.current);
    pendingSubmit.current = undefined;
    onSubmit();
  };
  const onSubmitEditing = () => {
    if (Platform.OS !== 'ios') submitNow();
    else if (!pendingSubmit.current) pendingSubmit.current = setTimeout(submitNow, AUTOCORRECTION_MS);
  };

  // React Native for Web does not know `submitBehavior`. Keys that end a composition belong to it.
  const onKeyPress = (event: TextInputKeyPressEvent) => {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
    const action = { Escape: onEscape, Enter: onSubmit, Tab: onTab }[key];
    if (!action || shiftKey || isComposing || keyCode === 229) return;
    event.preventDefault();
    action();
  };

  return (
    <TextInput
      {...props}
      {...(Platform.OS === 'web' ? { rows: 1, onKeyPress } : { onSubmitEditing })}
      ref={ref}
      multiline
      submitBehavior="submit"
      enterKeyHint="done"
      autoComplete="off"
      placeholderTextColor={quiet}
      cursorColor={accent}
      selectionColor={Platform.OS === 'ios' ? accent : undefined}
      onChangeText={(typed) => {
        noteTyping();
        onChangeText?.(typed);
        if (pendingSubmit.current) submitNow();
      }}
      style={[styles.field, { color: text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: { maxHeight: 160, paddingVertical: 11, textAlignVertical: 'top' },
});
