import {
  type PropsWithChildren,
  type ReactNode,
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
} from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fillOf } from '../../theme/colorStyles';
import { usePalette } from '../../theme/usePalette';
import type { TaskLine } from '../../todotxt/line/taskLine';
import type { RowAction } from '../list/rowActions';
import { SwipeButtons, UNCOVERING } from './SwipeButtons';
import { SLOP, SNAP_MS, dragBy, restingOffset, rowShift, widthsOf } from './swipeRules';
import { beginDrag, endDrag, useSwipedSide } from './swipedRow';

const SNAP = { duration: SNAP_MS };

export interface SwipeProps extends PropsWithChildren {
  task: TaskLine;
  rowKey: string;
  actions: readonly RowAction[];
}

interface SharedDrag {
  ownKey: SharedValue<string>;
  offset: SharedValue<number>;
  limit: SharedValue<number>;
}

function panGesture(actions: readonly RowAction[], { ownKey, offset, limit }: SharedDrag) {
  const widths = widthsOf(actions);
  return Gesture.Pan()
    .enabled(actions.length > 0)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => limit.set(0))
    .onChange(({ changeX }) => {
      if (!changeX) return;
      const drag = dragBy({ offset: offset.get(), limit: limit.get() }, changeX, widths);
      if (!limit.get()) scheduleOnRN(beginDrag, ownKey.get(), drag.limit);
      limit.set(drag.limit);
      offset.set(drag.offset);
    })
    .onEnd(({ velocityX }) => {
      const rest = restingOffset({ offset: offset.get(), limit: limit.get() }, velocityX);
      scheduleOnRN(endDrag, ownKey.get(), rest !== 0);
      offset.set(withTiming(rest, SNAP));
    });
}

// The row is passed around the gesture and the animation, which are dear to render and need not know when it changes.
const RowContext = createContext<ReactNode>(null);
const Row = () => useContext(RowContext);

export function Swipe({ task, rowKey, actions, children }: SwipeProps) {
  const { card } = usePalette();
  const side = useSwipedSide(rowKey, actions.length > 0);
  const offset = useSharedValue(0);
  const limit = useSharedValue(0);

  const ownKey = useSharedValue(rowKey);
  useLayoutEffect(() => {
    ownKey.set(rowKey);
    offset.set(0);
  }, [offset, ownKey, rowKey]);
  useEffect(() => {
    if (side) return () => offset.set(withTiming(0, SNAP));
  }, [offset, side]);

  const pan = useMemo(() => panGesture(actions, { ownKey, offset, limit }), [actions, ownKey, offset, limit]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: rowShift(offset.get()) }] }));

  return (
    <View>
      {side === 'left' && <SwipeButtons task={task} side={side} actions={actions} />}
      <RowContext value={children}>
        <GestureDetector gesture={pan}>
          <Animated.View style={[fillOf(card), slide]}>
            <Row />
          </Animated.View>
        </GestureDetector>
      </RowContext>
      {side === 'right' && (
        <Uncovering offset={offset}>
          <SwipeButtons task={task} side={side} actions={actions} />
        </Uncovering>
      )}
    </View>
  );
}

function Uncovering({ offset, children }: PropsWithChildren<{ offset: SharedValue<number> }>) {
  const reach = useAnimatedStyle(() => ({ width: Math.max(0, -offset.get()) }));
  return <Animated.View style={[UNCOVERING, reach]}>{children}</Animated.View>;
}
