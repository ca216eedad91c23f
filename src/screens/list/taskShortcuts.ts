import { deleteAll, idsOf, pickFieldFor, postponeTasks, toggleAll } from '../../data/actions/taskActions';
import { focusCapture } from '../../data/capture';
import { startEditing } from '../../data/editing';
import { findTask } from '../../data/listStates';
import { moveCursor, stopSelecting, targetTasks, toggleSelected, useSelection } from '../../data/selection';
import type { ShortcutHandlers } from '../../data/shortcuts';
import type { TaskLine } from '../../todotxt/line/taskLine';
import type { TabId } from '../../todotxt/views/tabs';

/** What the keys do in a tab. They act on the selection, or else on the task under the cursor. */
export function taskShortcuts(tab: TabId): ShortcutHandlers {
  const postponing = (daysAhead: number) => () =>
    postponeTasks(idsOf(targetTasks()), daysAhead) && stopSelecting();
  const atCursor = (act: (task: TaskLine, section: string) => void) => () => {
    const { cursor } = useSelection.getState();
    const task = cursor && findTask(cursor.id);
    if (task) act(task, cursor.section);
  };
  return {
    down: () => moveCursor(1),
    up: () => moveCursor(-1),
    tick: () => toggleAll(targetTasks()),
    edit: atCursor((task, section) => {
      stopSelecting();
      startEditing(task, tab, section);
    }),
    select: atCursor(({ id }) => toggleSelected(id)),
    today: postponing(0),
    tomorrow: postponing(1),
    date: () => pickFieldFor(targetTasks(), 'due'),
    priority: () => pickFieldFor(targetTasks(), 'priority'),
    delete: () => deleteAll(targetTasks()),
    add: () => {
      stopSelecting();
      focusCapture(tab);
    },
  };
}
