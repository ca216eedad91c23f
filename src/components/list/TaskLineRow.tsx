import { memo, useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';
import { idsOf, setCompleted } from '../../data/actions/taskActions';
import { useArranged } from '../../data/arrangedTasks';
import { startEditing } from '../../data/editing';
import { listLabel, listWithId } from '../../data/listStates';
import { showTaskDetail } from '../../data/navigation';
import { selectUpTo, setSelected, toggleSelected, useDetailTaskId, useSelection } from '../../data/selection';
import { setFilter } from '../../data/stored/listPrefs';
import { input } from '../../device/input';
import { memoizeWeak } from '../../lib/collections';
import { fillOf } from '../../theme/colorStyles';
import { LAYOUT, ROW_INSET, isWide } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import { displayOf } from '../../todotxt/display/display';
import type { TaskLine } from '../../todotxt/line/taskLine';
import type { TabId } from '../../todotxt/views/tabs';
import { IconButton } from '../../ui/Button';
import { CheckSquare } from '../../ui/CheckSquare';
import { Tap } from '../../ui/Tap';
import { Flash, Spring } from '../../ui/motion';
import { Box } from '../../ui/plain';
import { shieldTaps } from '../../ui/underTheFinger';
import { Ring } from '../Ring';
import { Swipe } from '../swipe/Swipe';
import { unlessSwiping } from '../swipe/swipedRow';
import { ROW, TaskBody } from './TaskBody';
import { type RowAction, useRowActions } from './rowActions';

interface Props {
  line: TaskLine;
  tab: TabId;
  /** What the tab's filters are stored under. */
  scope: string;
  section: string;
  implied: readonly string[];
}

const NO_ACTIONS: RowAction[] = [];

const idsIn = memoizeWeak((lines: readonly TaskLine[]) => new Set(idsOf(lines)));

/** The name of the task's list, unless that is the current one. */
const useOtherListName = (id: number) =>
  useArranged(({ lists, currentId }) => {
    const other = lists.find(({ record, lines }) => record.id !== currentId && idsIn(lines).has(id));
    const list = other && listWithId(other.record.id);
    return list && listLabel(list);
  });

export const TaskLineRow = memo(function TaskLineRow({ line, tab, scope, section, implied }: Props) {
  const { accent, accentTint } = usePalette();
  const { id } = line;
  const task = useArranged(({ changed }) => changed.get(id)) ?? line;
  const isNewest = useArranged(({ newest }) => newest === id);
  /** Undefined unless the user is selecting. */
  const isSelected = useSelection(({ selected }) => selected?.has(id));
  const isCursor = useSelection(({ cursor }) => cursor?.id === id && cursor.section === section);
  const inDetail = useDetailTaskId((shown) => shown === id);
  const listName = useOtherListName(id);
  const actions = useRowActions(task);

  const [isHovered, setIsHovered] = useState(false);
  const box = useRef<View>(null);
  const rowKey = `${tab} ${section} ${id}`;
  const isSelecting = isSelected !== undefined;

  // The focus follows the cursor, so that a screen reader does too. A row that is reused for another task gives it up.
  useEffect(() => {
    if (isCursor && box.current) return input.focusRow(box.current);
  }, [isCursor]);
  const takeCursor = () => useSelection.setState({ cursor: { id, section } });

  const edit = () => startEditing(task, tab, section);
  const unlessSelecting = (act: () => void) => (press?: GestureResponderEvent) =>
    unlessSwiping(rowKey, () => {
      const modifier = input.modifierOf(press);
      if (modifier === 'range') selectUpTo(id);
      else if (modifier || isSelecting) toggleSelected(id);
      else act();
    });
  const readerActions = [
    { label: 'Edit', run: edit },
    { label: 'Details', run: () => showTaskDetail(id) },
    ...actions,
  ];

  const tools = isHovered && !isSelecting && (
    <View style={[LAYOUT.row, styles.tools]}>
      {actions.map(({ label, icon, run }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          tone="second"
          size={18}
          tabIndex={-1}
          onPress={(press) => run(task, press)}
          style={styles.tool}
        />
      ))}
    </View>
  );
  const ring = <Ring completed={task.completed} priority={task.priority} />;
  const row = (
    <Box
      style={[LAYOUT.anchor, (isSelected ?? (isCursor || inDetail)) && fillOf(accentTint)]}
      onPointerEnter={({ nativeEvent }) => setIsHovered(nativeEvent.pointerType === 'mouse' && isWide())}
      onPointerLeave={() => setIsHovered(false)}
    >
      {isNewest && <Flash />}
      {isCursor && <View style={[styles.cursor, { backgroundColor: accent }]} />}
      <Tap
        filled
        role="checkbox"
        ref={box}
        aria-checked={isSelected ?? task.completed}
        aria-label={displayOf(task).title}
        accessibilityActions={readerActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          readerActions.find(({ label }) => label === nativeEvent.actionName)?.run(task)
        }
        onFocus={takeCursor}
        style={[ROW.ring, styles.tick, isCursor && styles.unoutlined]}
        onPress={unlessSelecting(() => setCompleted([id], !task.completed))}
      >
        {isSelecting ? (
          <CheckSquare checked={isSelected} />
        ) : task.completed === line.completed ? (
          ring
        ) : (
          <Spring>{ring}</Spring>
        )}
      </Tap>
      <Tap
        role="none"
        accessible={false}
        tabIndex={-1}
        style={[ROW.row, styles.words]}
        onPress={unlessSelecting(() => {
          edit();
          shieldTaps();
        })}
        onHold={() =>
          unlessSwiping(rowKey, () => (isSelecting ? setSelected([id], true) : showTaskDetail(id)))
        }
      >
        {/* Browsers have no custom actions. This is a screen reader's way to click the row. */}
        {Platform.OS === 'web' && !isSelecting && (
          <Box
            tabIndex={0}
            role="button"
            aria-label="Edit task"
            onFocus={takeCursor}
            style={styles.readerTarget}
          />
        )}
        <TaskBody
          // A tick takes a row's badge and date away, which could change its height. Until the rows move, it is only struck.
          task={task.completed === line.completed ? task : line}
          struck={task.completed}
          section={section}
          implied={implied}
          listName={listName}
          onName={isSelecting ? undefined : (name) => unlessSwiping(rowKey, () => filterByChip(scope, name))}
          tools={tools}
        />
      </Tap>
    </Box>
  );
  return (
    <Swipe task={task} rowKey={rowKey} actions={isSelecting ? NO_ACTIONS : actions}>
      {row}
    </Swipe>
  );
});

function filterByChip(scope: string, name: string) {
  setFilter(scope, name);
  shieldTaps();
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', top: 0, bottom: 0, zIndex: 1, borderRadius: 8 },
  unoutlined: { outlineWidth: 0 },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 3 },
  words: { paddingLeft: ROW_INSET },
  tools: { marginVertical: -12 },
  tool: { minWidth: 36 },
  readerTarget: { position: 'absolute', top: 0, bottom: 0, left: ROW_INSET, right: 0, borderRadius: 8 },
});
