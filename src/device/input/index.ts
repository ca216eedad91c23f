import type { RefObject } from 'react';
import { AppState, BackHandler, Keyboard, Platform, type TextInput } from 'react-native';
import type { Input } from './types';

const nothing = () => {};

const REFOCUS_EVERY_MS = 120;
const REFOCUS_ATTEMPTS = 5;

/** Until Android's dialog has gone, the app's window cannot raise the keyboard, though the field takes the focus. */
function refocus(field: RefObject<TextInput | null>, attempt = 1) {
  setTimeout(() => {
    if (!field.current || (field.current.isFocused() && Keyboard.isVisible())) return;
    // React Native ignores `focus` on a field that it takes to be focused already.
    if (field.current.isFocused()) field.current.blur();
    field.current.focus();
    if (Platform.OS === 'android' && attempt < REFOCUS_ATTEMPTS) refocus(field, attempt + 1);
  }, REFOCUS_EVERY_MS * attempt);
}

export const input: Input = {
  hasMouse: () => false,
  isTyping: () => Keyboard.isVisible(),
  keepsFieldFocus: {},
  hasLeft: () => AppState.currentState === 'active',
  // Long enough for a field that was blurred and focused again to say so.
  afterTap: (run) => void setTimeout(run, REFOCUS_EVERY_MS),
  placeCaret: (field, index) => field.setSelection(index, index),
  fitToText: nothing,
  refocus,
  modifierOf: () => null,
  onKeyboardPutAway(listener) {
    const subscription = Platform.OS === 'android' ? Keyboard.addListener('keyboardDidHide', listener) : null;
    return () => subscription?.remove();
  },
  onBack(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
  onAnyTouch: (listener) => ({ onTouchStart: listener }),
  onKeys: () => nothing,
  focusRow: () => nothing,
};
