import { type PropsWithChildren, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { fillOf } from '../theme/colorStyles';
import { LAYOUT } from '../theme/layout';
import { usePalette } from '../theme/usePalette';

/** Each of these plays once, when it appears, unless the user has asked for less motion. */
function usePlayed(from: number, animationOf: (value: Animated.Value) => Animated.CompositeAnimation) {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(
      (isReduced) => isReduced || animationOf(value).start(),
    );
  }, [value, animationOf]);
  return value;
}

const spring = (scale: Animated.Value) =>
  Animated.spring(scale, { toValue: 1, velocity: 9, stiffness: 400, damping: 18, useNativeDriver: true });

const flash = (progress: Animated.Value) =>
  Animated.timing(progress, { toValue: 1, duration: 900, useNativeDriver: true });

export function Spring({ children }: PropsWithChildren) {
  return <Animated.View style={{ transform: [{ scale: usePlayed(1, spring) }] }}>{children}</Animated.View>;
}

/** Tints its parent for a moment. */
export function Flash() {
  const opacity = usePlayed(0, flash).interpolate({ inputRange: [0, 0.1, 1], outputRange: [0, 1, 0] });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, LAYOUT.untouchable, fillOf(usePalette().accentTint), { opacity }]}
    />
  );
}
