import { type PropsWithChildren, useEffect, useLayoutEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../icons/Icon';
import { usePalette } from '../../theme/usePalette';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { Label } from '../../ui/Label';
import { Tap } from '../../ui/Tap';
import { ROW_ACTIONS, runRowAction } from './rowActions';
import { closeSwipedRow, noteDrag, useSwipedRow } from './swipedRow';

const REVEALED = 144;
const SLOP = 12;
const SNAP = { duration: 160 };
// How far ahead a flick is taken to carry the row, in seconds.
const GLIDE = 0.1;

// In a browser even a transform of zero makes every frame dearer.
const AT_REST = Platform.OS === 'web' ? 'none' : [{ translateX: 0 }];

interface Props extends PropsWithChildren {
  task: TaskLine;
  rowKey: string;
}

function Actions({ task, side }: { task: TaskLine; side: 'left' | 'right' }) {
  const palette = usePalette();
  return (
    <View style={[styles.actions, { [side]: 0 }]}>
      {ROW_ACTIONS[side].map(({ label, icon, fill }) => (
        <Tap
          key={label}
          filled
          style={[styles.action, { backgroundColor: palette[fill] }]}
          onPress={(press) => {
            runRowAction(label, task, press);
            closeSwipedRow();
          }}
        >
          <Icon glyph={icon} tone="onFill" size={18} />
          <Label kind="tab" tone="onFill" numberOfLines={1} allowFontScaling={false} style={styles.label}>
            {label}
          </Label>
        </Tap>
      ))}
    </View>
  );
}

export function Swipe({ task, rowKey, children }: Props) {
  const { card } = usePalette();
  const side = useSwipedRow((swiped) => (swiped.rowKey === rowKey ? swiped.side : null));
  const offset = useSharedValue(0);
  const limit = useSharedValue(0);

  useLayoutEffect(() => offset.set(0), [offset, rowKey]);
  useEffect(() => {
    if (side) return () => offset.set(withTiming(0, SNAP));
  }, [offset, side]);

  const begin = (towards: number) => {
    noteDrag(true);
    useSwipedRow.setState({ rowKey, side: towards > 0 ? 'left' : 'right' });
  };

  const pan = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => limit.set(0))
    .onChange(({ changeX }) => {
      // One drag works one side: the open one, or the one that it first moves to.
      if (!limit.get() && changeX) {
        limit.set(Math.sign(offset.get() || changeX) * REVEALED);
        scheduleOnRN(begin, limit.get());
      }
      offset.set(clamp(offset.get() + changeX, Math.min(0, limit.get()), Math.max(0, limit.get())));
    })
    .onEnd(({ velocityX }) => {
      const opens = (offset.get() + velocityX * GLIDE) / limit.get() > 0.4;
      scheduleOnRN(noteDrag, false);
      offset.set(
        withTiming(opens ? limit.get() : 0, SNAP, (finished) => {
          if (finished && !opens) scheduleOnRN(closeSwipedRow);
        }),
      );
    });

  const slide = useAnimatedStyle(() => ({
    transform: offset.get() ? [{ translateX: offset.get() }] : AT_REST,
  }));

  return (
    <View>
      {side && <Actions task={task} side={side} />}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: card }, slide]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: 0, bottom: 0, width: REVEALED, flexDirection: 'row' },
  // The buttons have a fixed width, so their words keep one size.
  label: { fontSize: 11, lineHeight: 14 },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
