import { AppState, Keyboard, Platform } from 'react-native';
import type { Input } from './types';

const nothing = () => {};

export const input: Input = {
  hasMouse: () => false,
  keepsFieldFocus: {},
  hasLeft: () => AppState.currentState === 'active',
  afterTap: (run) => run(),
  ignoreRelease: nothing,
  placeCaret: (field, index) => field.setSelection(index, index),
  fitToText: nothing,
  onKeyboardPutAway(listener) {
    const subscription = Platform.OS === 'android' ? Keyboard.addListener('keyboardDidHide', listener) : null;
    return () => subscription?.remove();
  },
  onKeys: () => nothing,
  orderRows: nothing,
};
