/** The tasks that are selected, and the one that the keyboard is on. Both go by id, so they follow outside changes. */
import { create } from 'zustand';
import { tasksWithIds } from '../todotxt/commands/command';
import type { TaskLine } from '../todotxt/line/taskLine';
import { useInView } from '../ui/inView';
import { shieldTaps } from '../ui/underTheFinger';
import { finishEditing } from './editing';
import { openLists } from './services';

interface Selection {
  /** Null unless the user is selecting. */
  selected: ReadonlySet<number> | null;
  cursor: { id: number; section: string } | null;
  /** Where a Shift-click's range starts. */
  anchor: number | null;
}

export const useSelection = create<Selection>(() => ({ selected: null, cursor: null, anchor: null }));

export function useIsSelecting(): boolean {
  const inView = useInView();
  return useSelection(({ selected }) => inView && !!selected);
}

export function setSelected(ids: readonly number[], isSelected: boolean): void {
  if (!finishEditing()) return;
  if (!useSelection.getState().selected) shieldTaps();
  const selected = new Set(useSelection.getState().selected);
  for (const id of ids) selected[isSelected ? 'add' : 'delete'](id);
  useSelection.setState({ selected, anchor: ids.at(-1) ?? null });
}

export const toggleSelected = (id: number) => setSelected([id], !useSelection.getState().selected?.has(id));

export const startSelecting = () => setSelected([], true);

export function stopSelecting(): void {
  if (!useSelection.getState().selected) return;
  useSelection.setState({ selected: null, anchor: null });
  shieldTaps();
}

/** The rows of the tab in view, top to bottom. Ranges and the arrow keys run along these. */
let shownRows: () => { task: TaskLine; section: string }[] = () => [];

export const setShownRows = (rows: typeof shownRows) => void (shownRows = rows);

export const shownTasks = () => [...new Set(shownRows().map(({ task }) => task))];

export function selectUpTo(id: number): void {
  const { anchor, cursor } = useSelection.getState();
  const ids = shownRows().map(({ task }) => task.id);
  const to = ids.indexOf(id);
  const from = ids.indexOf(anchor ?? cursor?.id ?? id);
  setSelected([...(from < 0 ? [] : ids.slice(Math.min(from, to), Math.max(from, to) + 1)), id], true);
}

/** Where the cursor last was, so that it can go on from there once its task has gone. */
let cursorPlace = 0;

export function moveCursor(by: -1 | 0 | 1): void {
  const rows = shownRows();
  const { cursor } = useSelection.getState();
  const place = rows.findIndex(({ task, section }) => task.id === cursor?.id && section === cursor.section);
  cursorPlace = Math.max(0, Math.min(rows.length - 1, !cursor ? 0 : place < 0 ? cursorPlace : place + by));
  const row = rows[cursorPlace];
  if (cursorPlace !== place)
    useSelection.setState({ cursor: row ? { id: row.task.id, section: row.section } : null });
}

/** What a key or the selection bar acts on: the selected tasks that are shown, or else the task under the cursor. */
export function targetTasks(): TaskLine[] {
  const { selected, cursor } = useSelection.getState();
  const ids = shownTasks()
    .map(({ id }) => id)
    .filter((id) => (selected?.size ? selected.has(id) : id === cursor?.id));
  return openLists.lists.flatMap(({ lines }) => tasksWithIds(lines, ids));
}

/** The task whose detail is open beside the list. The route decides that, and its row follows this. */
export const useDetailTaskId = create<number | null>(() => null);
