import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { NATIVE_MOTION, playUnlessReduced } from '../device/feedback';
import { Icon } from '../icons/Icon';
import { CheckIcon } from '../icons/glyphs';
import { FLAT } from '../theme/layout';
import { priorityTones } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

interface Props {
  completed: boolean;
  priority: string | null;
}

export function Ring({ completed, priority }: Props) {
  const palette = usePalette();
  const color = palette[completed ? 'done' : priorityTones(priority).ring];
  return (
    <View style={[styles.ring, { borderColor: color }, completed && { backgroundColor: color }]}>
      {completed && <Icon glyph={CheckIcon} tone="onFill" size={13} weight={3} />}
    </View>
  );
}

/** Springs once, when it appears. */
export function SpringingRing(props: Props) {
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const spring = { toValue: 1, velocity: 9, stiffness: 400, damping: 18, useNativeDriver: NATIVE_MOTION };
    void playUnlessReduced(Animated.spring(scale, spring));
  }, [scale]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Ring {...props} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: {
    ...FLAT,
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
