/** Tints a new row once, when it appears. */
import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { NATIVE_MOTION, playUnlessReduced } from '../../device/feedback';
import { LAYOUT } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';

export function RowFlash() {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void playUnlessReduced(
      Animated.timing(progress, { toValue: 1, duration: 900, useNativeDriver: NATIVE_MOTION }),
    );
  }, [progress]);
  const opacity = progress.interpolate({ inputRange: [0, 0.1, 1], outputRange: [0, 1, 0] });
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        LAYOUT.untouchable,
        { opacity, backgroundColor: usePalette().accentTint },
      ]}
    />
  );
}
