/** When todo.txt is read and written. How is the business of `saving/`. */
import { MutationObserver, QueryObserver, queryOptions, useQuery } from '@tanstack/react-query';
import type { DeviceFolder } from '../device/folders/types';
import { privateStore } from '../device/privateStore';
import { realTiming } from '../saving/timing';
import { TodoWriter } from '../saving/todoWriter';
import { hasUnsavedWork } from '../saving/writerState';
import { asFileError } from './problems';
import { queryClient } from './queryClient';
import { publish, useTaskList } from './taskList';

const AFTER_EDIT_MS = 120;
const AFTER_READ_MS = 800;
const AFTER_FAILURE_MS = 2000;
const AFTER_OUTSIDE_CHANGE_MS = 150;
const WATCH_AFTER_MS = 500;

const QUICK_READ_MS = 400;

let firstFolder: DeviceFolder | undefined;
let writer: TodoWriter | undefined;

/** Edits are safe from then on, even before todo.txt has been read. */
export const isWriterOpen = () => !!writer;

export function todoWriter(): TodoWriter {
  if (!writer) throw new Error('No folder is open');
  return writer;
}

const todoQuery = queryOptions({
  queryKey: ['folder', 'todo'],
  async queryFn(): Promise<{ text: string | null; readAt: Date } | null> {
    if (!firstFolder) return null;
    writer ??= await (opening ??= openWriter(firstFolder));
    publish(writer.state);
    await writer.refresh();
    useTaskList.setState({ loaded: true });
    if (!useTaskList.getState().saveFailure) saveWithin(hasUnsavedWork(writer.state) ? 0 : AFTER_READ_MS);
    return { text: writer.state.base.text, readAt: new Date() };
  },
  // With no data at all, each new attempt would clear the error, and the screen that shows it would flicker.
  initialData: null,
});

let opening: Promise<TodoWriter> | undefined;

const openWriter = (folder: DeviceFolder) =>
  TodoWriter.open(folder, { store: privateStore, timing: realTiming, onChange: publish }).finally(
    () => (opening = undefined),
  );

const reader = new QueryObserver(queryClient, todoQuery);

export const useReadFailure = () => useQuery({ ...todoQuery, enabled: false }, queryClient).error;

export const readAgain = () =>
  queryClient.invalidateQueries({ queryKey: ['folder'] }, { cancelRefetch: false });

const saver = new MutationObserver(queryClient, {
  async mutationFn() {
    const owed = !!writer && hasUnsavedWork(writer.state);
    await writer?.save();
    return owed;
  },
  onSuccess(wrote) {
    useTaskList.setState(wrote ? { saveFailure: null, savedAt: new Date() } : { saveFailure: null });
    if (wrote) void queryClient.invalidateQueries({ queryKey: ['folder', 'done'] });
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

let stopWatching = () => {};

function watch(folder: DeviceFolder) {
  stopWatching();
  let stop: (() => void) | undefined;
  const onChange = () => {
    clearTimeout(timer);
    // A read that is under way may have missed this change.
    timer = setTimeout(
      () => (reader.getCurrentResult().isFetching ? onChange() : readAgain()),
      AFTER_OUTSIDE_CHANGE_MS,
    );
  };
  let timer = setTimeout(() => {
    stop = folder.watch(onChange);
    onChange();
  }, WATCH_AFTER_MS);
  stopWatching = () => {
    clearTimeout(timer);
    stop?.();
  };
}

/** `list` says whether the folder's todo.txt is the one that we had, found again or brought along. */
export async function workIn(folder: DeviceFolder, list: 'same' | 'another'): Promise<void> {
  if (list === 'another') useTaskList.setState({ loaded: false });
  await writer?.moveTo(folder, list);
  if (!writer) firstFolder = folder;
  const reading = reader.refetch();
  if (!reader.hasListeners()) reader.subscribe(() => {});
  // Frame and rows are quicker drawn together, but a slow folder must not hold the frame back.
  await Promise.race([reading, new Promise((resolve) => setTimeout(resolve, QUICK_READ_MS))]);
  useTaskList.setState({ folder, saveFailure: null });
  await reading;
  watch(folder);
}
