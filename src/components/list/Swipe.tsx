import {
  type PropsWithChildren,
  type ReactNode,
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../icons/Icon';
import { fillOf } from '../../theme/colorStyles';
import { LAYOUT } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { Label } from '../../ui/Label';
import { Tap } from '../../ui/Tap';
import { Box } from '../../ui/plain';
import type { RowAction } from './rowActions';
import { closeSwipedRow, noteDrag, useSwipedRow } from './swipedRow';

const ACTION_WIDTH = 66;
const RING_HIDDEN = 36;
const SLOP = 12;
const SNAP = { duration: 160 };
// How far ahead a flick is taken to carry the row, in seconds.
const GLIDE = 0.1;

// In a browser even a transform of zero makes every frame dearer.
const AT_REST = Platform.OS === 'web' ? 'none' : [{ translateX: 0 }];

interface Props extends PropsWithChildren {
  task: TaskLine;
  rowKey: string;
  actions: readonly RowAction[];
}

function Actions({ task, side, actions }: Pick<Props, 'task' | 'actions'> & Pick<RowAction, 'side'>) {
  const palette = usePalette();
  return (
    <View style={[styles.actions, { [side]: 0 }]}>
      {actions
        .filter((action) => action.side === side)
        .map(({ label, icon, fill, run }) => (
          <Tap
            key={label}
            filled
            style={[styles.action, fillOf(palette[fill])]}
            onPress={(press) => {
              run(task, press);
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

function beginDrag(rowKey: string, towards: number) {
  noteDrag(true);
  useSwipedRow.setState({ rowKey, side: towards > 0 ? 'left' : 'right' });
}

interface Drag {
  ownKey: SharedValue<string>;
  offset: SharedValue<number>;
  /** The offset at which the side being dragged is fully open. */
  limit: SharedValue<number>;
}

function panGesture(actions: readonly RowAction[], { ownKey, offset, limit }: Drag) {
  const widthOf = (of: RowAction['side']) => actions.filter(({ side }) => side === of).length * ACTION_WIDTH;
  const [leftWidth, rightWidth] = [widthOf('left'), widthOf('right')];
  return Gesture.Pan()
    .enabled(actions.length > 0)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => limit.set(0))
    .onChange(({ changeX }) => {
      // One drag works one side: the open one, or the one that it first moves to.
      if (!limit.get() && changeX) {
        limit.set((offset.get() || changeX) > 0 ? leftWidth : -rightWidth);
        scheduleOnRN(beginDrag, ownKey.get(), limit.get());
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
}

// The row is passed around the gesture and the animation, which are dear to render and need not know when it changes.
const RowContext = createContext<ReactNode>(null);
const Row = () => useContext(RowContext);

export function Swipe({ task, rowKey, actions, children }: Props) {
  const { card } = usePalette();
  const side = useSwipedRow((swiped) => (swiped.rowKey === rowKey ? swiped.side : null));
  const offset = useSharedValue(0);
  const limit = useSharedValue(0);

  const ownKey = useSharedValue(rowKey);
  useLayoutEffect(() => {
    ownKey.set(rowKey);
    offset.set(0);
  }, [offset, ownKey, rowKey]);
  useEffect(() => {
    if (!side) return;
    return () => {
      offset.set(withTiming(0, SNAP));
      // The row itself may be going, in the middle of its drag.
      if (useSwipedRow.getState().rowKey === rowKey) noteDrag(false);
    };
  }, [offset, side, rowKey]);

  const pan = useMemo(() => panGesture(actions, { ownKey, offset, limit }), [actions, ownKey, offset, limit]);
  // To the left the row moves only as far as its ring, and the buttons slide over it. So its title stays in view.
  const slide = useAnimatedStyle(() => ({
    transform: offset.get() ? [{ translateX: Math.max(offset.get(), -RING_HIDDEN) }] : AT_REST,
  }));

  return (
    <Box style={LAYOUT.anchor}>
      {side === 'left' && <Actions task={task} side={side} actions={actions} />}
      <RowContext value={children}>
        <GestureDetector gesture={pan} touchAction="pan-y">
          <Animated.View style={[fillOf(card), slide]}>
            <Row />
          </Animated.View>
        </GestureDetector>
      </RowContext>
      {side === 'right' && (
        <Uncovering offset={offset}>
          <Actions task={task} side={side} actions={actions} />
        </Uncovering>
      )}
    </Box>
  );
}

function Uncovering({ offset, children }: PropsWithChildren<{ offset: SharedValue<number> }>) {
  const reach = useAnimatedStyle(() => ({ width: Math.max(0, -offset.get()) }));
  return <Animated.View style={[styles.uncovering, reach]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  uncovering: { position: 'absolute', top: 0, bottom: 0, right: 0, overflow: 'hidden' },
  // The buttons have a fixed width, so their words keep one size.
  label: { fontSize: 11, lineHeight: 14 },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
