import type { ReactNode, RefObject } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onLongPress'> {
  ref?: RefObject<View | null>;
  style?: StyleProp<ViewStyle>;
  /** For a control with a fill of its own, which fades where others are washed. */
  filled?: boolean;
  /** A long press, or a right click. */
  onHold?(): void;
  /** Shown under a mouse, for a control with no words of its own. */
  tooltip?: string;
  children?: ReactNode;
}

/** Anything tappable. It shows that it is pressed. */
export function Tap({ style, filled, role = 'button', onHold, tooltip, ...props }: TapProps) {
  return (
    <Pressable
      {...props}
      role={role === 'none' ? undefined : role}
      onLongPress={onHold}
      style={({ pressed }) => [
        style,
        pressed && (filled ? styles.faded : styles.washed),
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  washed: { backgroundColor: '#8A8A822E' },
  faded: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
