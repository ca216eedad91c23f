import { AppState } from 'react-native';
import type { Input } from './types';

const nothing = () => {};

export const input: Input = {
  hasMouse: () => false,
  keepsFieldFocus: {},
  hasLeft: () => AppState.currentState === 'active',
  afterTap: (run) => run(),
  placeCaret: (field, index) => field.setSelection(index, index),
  fitToText: nothing,
  onKeys: () => nothing,
  orderRows: nothing,
};
