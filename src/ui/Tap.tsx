import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { input } from '../device/input';

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** For a control with a fill of its own, which fades where others are washed. */
  filled?: boolean;
  children?: ReactNode;
}

/** Browsers give the space bar only to real buttons. */
export const pressOnSpace = (onPress: TapProps['onPress']) => ({
  onKeyDown(event: GestureResponderEvent & { key: string }) {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    onPress?.(event);
  },
});

/** A long press, or a right click. Lifting the finger afterwards clicks nothing. */
export function onHoldOrRightClick(run: () => void) {
  const onContextMenu = (event: { preventDefault(): void }) => {
    event.preventDefault();
    run();
  };
  const onLongPress = () => {
    input.ignoreRelease();
    run();
  };
  return { onLongPress, ...(Platform.OS === 'web' && { onContextMenu }) };
}

/** Anything tappable. It shows that it is pressed, and that a mouse is over it. */
export function Tap({ style, filled, role = 'button', ...props }: TapProps) {
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && role !== 'button' && pressOnSpace(props.onPress))}
      role={role === 'none' ? undefined : role}
      style={({ pressed, hovered }) => [
        style,
        hovered && (filled ? styles.hoverFade : styles.hoverWash),
        pressed && (filled ? styles.pressFade : styles.pressWash),
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hoverWash: { backgroundColor: '#8A8A8212' },
  pressWash: { backgroundColor: '#8A8A822E' },
  hoverFade: { opacity: 0.94 },
  pressFade: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
