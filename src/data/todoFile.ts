/** When todo.txt is read and written. How is the business of `saving/`. */
import { MutationObserver, QueryObserver, queryOptions, useQuery } from '@tanstack/react-query';
import type { DeviceFolder } from '../device/folders/types';
import { hasUnsavedWork } from '../saving/writerState';
import { watchFolder } from './folderWatch';
import { asFileError } from './problems';
import { DONE_KEY, TODO_KEY, queryClient, readAgain } from './queryClient';
import { useTaskList } from './taskList';
import { isWriterOpen, pointWriterAt, todoWriter } from './writer';

const AFTER_EDIT_MS = 120;
const AFTER_READ_MS = 800;
const AFTER_FAILURE_MS = 2000;
const QUICK_READ_MS = 400;

const todoQuery = queryOptions({
  queryKey: TODO_KEY,
  async queryFn() {
    const writer = todoWriter();
    await writer.refresh();
    useTaskList.setState({ loaded: true });
    // With nothing unsaved, a save only keeps the day's version and looks for a closed tab's edits.
    if (!useTaskList.getState().saveFailure) saveWithin(hasUnsavedWork(writer.state) ? 0 : AFTER_READ_MS);
    return writer.state.base.text;
  },
  // With no data at all, each new attempt would clear the error, and the screen that shows it would flicker.
  initialData: null,
});

const reader = new QueryObserver(queryClient, todoQuery);

export const useReadFailure = () => useQuery({ ...todoQuery, enabled: false }, queryClient).error;

const saver = new MutationObserver(queryClient, {
  async mutationFn() {
    if (!isWriterOpen()) return false;
    const owed = hasUnsavedWork(todoWriter().state);
    await todoWriter().save();
    return owed;
  },
  onSuccess(wrote) {
    useTaskList.setState(wrote ? { saveFailure: null, savedAt: new Date() } : { saveFailure: null });
    if (wrote) void queryClient.invalidateQueries({ queryKey: DONE_KEY });
  },
  onError(error) {
    useTaskList.setState({ saveFailure: asFileError(error) });
    saveWithin(AFTER_FAILURE_MS);
    void readAgain();
  },
});

let nextSave: { timer: ReturnType<typeof setTimeout>; wait: number } | undefined;

export function saveNow(): Promise<unknown> {
  clearTimeout(nextSave?.timer);
  nextSave = undefined;
  return saver.mutate().catch(() => {});
}

export function saveWithin(wait = AFTER_EDIT_MS): void {
  if (nextSave && nextSave.wait <= wait) return;
  clearTimeout(nextSave?.timer);
  nextSave = { timer: setTimeout(saveNow, wait), wait };
}

/** `list` says whether the folder's todo.txt is the one that we had, found again or brought along. */
export async function workIn(folder: DeviceFolder, list: 'same' | 'another'): Promise<void> {
  if (list === 'another') useTaskList.setState({ loaded: false });
  await pointWriterAt(folder, list);
  const reading = reader.refetch();
  if (!reader.hasListeners()) reader.subscribe(() => {});
  // Frame and rows are quicker drawn together, but a slow folder must not hold the frame back.
  await Promise.race([reading, new Promise((resolve) => setTimeout(resolve, QUICK_READ_MS))]);
  useTaskList.setState({ folder, saveFailure: null });
  await reading;
  watchFolder(folder);
}
