import { create } from 'zustand';
import type { DeviceFolder } from '../device/folders/types';
import type { FileError } from '../saving/files/fileAccess';
import { FRESH_STATE, type Notices, type WriterState } from '../saving/writerState';
import type { TaskLine } from '../todotxt/line/taskLine';

const SETTLE_MS = 450;

interface TaskList {
  /** Whether settings and the remembered folder have been loaded. */
  started: boolean;
  folder: DeviceFolder | null;
  /** Whether todo.txt has been read. Until then the tasks are only a memory, and are not shown. */
  loaded: boolean;
  /** The last read with the unsaved edits. */
  tasks: readonly TaskLine[];
  savedTasks: readonly TaskLine[];
  /** What the lists are arranged from. It trails `tasks` while a ticked row settles in its place. */
  arranged: readonly TaskLine[];
  settling: ReadonlyMap<number, TaskLine | undefined>;
  /** The task that was just added, until its row has flashed. */
  newest: number | null;
  notices: Notices;
  /** Stays from the first failed save to the next good one. */
  saveFailure: FileError | null;
  savedAt: Date | null;
}

const NONE_SETTLING: TaskList['settling'] = new Map();

export const useTaskList = create<TaskList>(() => ({
  started: false,
  folder: null,
  loaded: false,
  tasks: FRESH_STATE.lines,
  savedTasks: FRESH_STATE.lines,
  arranged: FRESH_STATE.lines,
  settling: NONE_SETTLING,
  newest: null,
  notices: FRESH_STATE.notices,
  saveFailure: null,
  savedAt: null,
}));

export const findTask = (id: number) => useTaskList.getState().tasks.find((task) => task.id === id);

export const until = (holds: (state: TaskList) => boolean) =>
  new Promise<void>((resolve) => {
    if (holds(useTaskList.getState())) return resolve();
    const stop = useTaskList.subscribe((state) => {
      if (!holds(state)) return;
      stop();
      resolve();
    });
  });

const held = new Set<number>();
let timer: ReturnType<typeof setTimeout> | undefined;

function arrangement(tasks: readonly TaskLine[]) {
  if (!held.size) return { arranged: tasks, settling: NONE_SETTLING };
  return { settling: new Map([...held].map((id) => [id, tasks.find((task) => task.id === id)])) };
}

/** The one place where the list is set. */
export function publish({ lines, base, notices }: WriterState): void {
  useTaskList.setState({ tasks: lines, savedTasks: base.lines, notices, ...arrangement(lines) });
}

export function releaseRows(): void {
  if (!held.size) return;
  held.clear();
  useTaskList.setState(({ tasks }) => arrangement(tasks));
}

/** Keeps every row where it is for a moment, and shows this task's next change in place. */
export function holdRow(id: number): void {
  held.add(id);
  clearTimeout(timer);
  timer = setTimeout(releaseRows, SETTLE_MS);
}
