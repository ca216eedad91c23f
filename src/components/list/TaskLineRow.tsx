import { memo, useDeferredValue, useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { finishEditingFirst, startEditing } from '../../data/editing';
import type { TabId } from '../../data/settings';
import { toggleTask } from '../../data/taskActions';
import { useTaskList } from '../../data/taskList';
import { NATIVE_MOTION, playUnlessReduced } from '../../device/feedback';
import { input } from '../../device/input';
import { LAYOUT } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import { displayOf } from '../../todotxt/display/display';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { Tap } from '../../ui/Tap';
import { TickBox } from '../../ui/TickBox';
import { Ring, SpringingRing } from '../Ring';
import { useGestureParts } from '../laterParts';
import { ROW, TaskBody } from './TaskBody';
import { ALL_ROW_ACTIONS, runRowAction } from './rowActions';
import { unlessSwiping } from './swipedRow';

interface Props {
  line: TaskLine;
  list: TabId;
  section: string;
  /** Its detail is open in the pane beside the list. */
  inDetail: boolean;
}

const READER_ACTIONS = ['Edit', 'Details', ...ALL_ROW_ACTIONS.map(({ label }) => label)].map((name) => ({
  name,
  label: name,
}));

function Flash() {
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

export const TaskLineRow = memo(function TaskLineRow({ line, list, section, inDetail }: Props) {
  const { accentTint } = usePalette();
  const settling = useTaskList((state) => state.settling.get(line.id));
  const isNewest = useTaskList((state) => state.newest === line.id);
  const gestures = useGestureParts(false);
  // The ring answers a tick at once, and the words follow.
  const settled = useDeferredValue(settling);
  const task = settling && settled?.id === line.id ? settled : line;
  const { id, completed, priority } = settling ?? line;

  const edit = () => startEditing(id, list, section);
  const showDetail = () => startEditing(id, 'detail');
  const toggle = () => {
    finishEditingFirst(id);
    toggleTask(id);
  };
  const act = (name: string) => {
    if (name === 'Edit') edit();
    else if (name === 'Details') showDetail();
    else runRowAction(name, task);
  };
  const onContextMenu = (event: { preventDefault(): void }) => {
    event.preventDefault();
    showDetail();
  };

  const TheRing = task === line ? Ring : SpringingRing;
  const row = (
    <View>
      {isNewest && <Flash />}
      <TickBox
        checked={completed}
        aria-label={displayOf(line).title}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
        style={[ROW.ring, styles.tick]}
        onPress={() => unlessSwiping(toggle)}
      >
        <TheRing completed={completed} priority={priority} />
      </TickBox>
      <Tap
        role="none"
        accessible={false}
        tabIndex={-1}
        style={[ROW.row, styles.words, inDetail && { backgroundColor: `${accentTint}80` }]}
        onPress={() => unlessSwiping(edit)}
        onLongPress={() => {
          input.ignoreRelease();
          unlessSwiping(showDetail);
        }}
        {...(Platform.OS === 'web' && { onContextMenu })}
      >
        {/* Browsers have no custom actions. This is the keyboard's way to click the row. */}
        {Platform.OS === 'web' && <View role="button" aria-label="Edit task" style={styles.keyboardTarget} />}
        <TaskBody task={task} section={section} />
      </Tap>
    </View>
  );
  return gestures ? (
    <gestures.Swipe task={task} rowKey={`${list} ${section} ${id}`}>
      {row}
    </gestures.Swipe>
  ) : (
    row
  );
});

const styles = StyleSheet.create({
  tick: { position: 'absolute', top: 0, bottom: 0, zIndex: 1, borderRadius: 8 },
  words: { paddingLeft: ROW.ring.width },
  keyboardTarget: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: ROW.ring.width,
    right: 0,
    borderRadius: 8,
  },
});
