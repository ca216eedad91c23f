import type { RefObject } from 'react';
import { type GestureResponderEvent, Platform, View, type ViewProps } from 'react-native';
import { input } from '../device/input';
import { Tap, pressOnSpace } from './Tap';

interface Props extends ViewProps {
  ref?: RefObject<View | null>;
  checked: boolean;
  onPress(press: GestureResponderEvent): void;
}

export function TickBox({ checked, onPress, ...props }: Props) {
  if (Platform.OS !== 'web')
    return <Tap {...props} filled role="checkbox" aria-checked={checked} onPress={onPress} />;
  // A browser's Pressable renders four times on the way to one click. index.html shows the press instead.
  const handlers = { onClick: onPress, ...input.keepsFieldFocus, ...pressOnSpace(onPress) };
  return <View {...props} {...handlers} role="checkbox" aria-checked={checked} />;
}
