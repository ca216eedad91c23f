/** Choosing, finding and changing the folder. No file is ever overwritten or removed here. */
import { folders } from '../device/folders';
import type { DeviceFolder } from '../device/folders/types';
import { encode } from '../saving/files/fileText';
import { copyArchiveInto, createTodo, holdsTodo } from '../saving/files/newFolder';
import { plural } from '../todotxt/display/labels';
import { rawsOf } from '../todotxt/line/taskLine';
import { withErrorToast } from './problems';
import { readAgain } from './queryClient';
import { addLines, linesLacking } from './recoveryActions';
import { ask } from './sheets';
import { useTaskList } from './taskList';
import { saveNow, workIn } from './todoFile';
import { todoWriter } from './writer';

async function settleIn(folder: DeviceFolder, list: 'same' | 'another') {
  await folder.remember();
  await workIn(folder, list);
}

const createIn = withErrorToast(async (folder: DeviceFolder) => {
  await createTodo(folder);
  await settleIn(folder, 'same');
});

/** In the current folder if that is still there, and otherwise wherever new files go. */
export const createNewFile = withErrorToast(async () => {
  const current = useTaskList.getState().folder;
  const isVacant = current && !(await holdsTodo(current).catch(() => true));
  const folder = isVacant ? current : await folders.forNewFile();
  if (folder) await createIn(folder);
});

export const openFolder = withErrorToast(async () => {
  const folder = await folders.pick();
  if (!folder) return;
  if (await holdsTodo(folder)) return settleIn(folder, 'same');
  if (!useTaskList.getState().folder) return createIn(folder);
  ask({
    title: `No todo.txt in ${folder.label}`,
    message: 'Choose the folder that holds your file, or start a new one in this folder.',
    answers: [{ label: 'Create it here', run: () => createIn(folder) }],
    decline: 'Cancel',
  });
});

export const reconnect = withErrorToast(async () => {
  await useTaskList.getState().folder?.reconnect?.();
  await readAgain();
  await saveNow();
});

const bringFilesTo = withErrorToast(async (folder: DeviceFolder) => {
  await saveNow();
  await copyArchiveInto(folder, await todoWriter().read('done'));
  await createTodo(folder, encode(todoWriter().state.base.text ?? ''));
  await settleIn(folder, 'same');
});

const startEmptyIn = withErrorToast(async (folder: DeviceFolder) => {
  await createTodo(folder);
  await settleIn(folder, 'another');
});

export const changeFolder = withErrorToast(async () => {
  const folder = await folders.pick();
  if (!folder) return;
  await saveNow();
  if (!(await holdsTodo(folder))) {
    return ask({
      title: `No todo.txt in ${folder.label}`,
      message: 'Bring todo.txt and done.txt along? The old files stay where they are.',
      answers: [
        { label: 'Bring both files', run: () => bringFilesTo(folder) },
        { label: 'Start empty', run: () => startEmptyIn(folder) },
      ],
      decline: 'Cancel',
    });
  }

  const previous = rawsOf(useTaskList.getState().tasks);
  await settleIn(folder, 'another');
  const lacking = linesLacking(previous);
  if (!lacking.length || !useTaskList.getState().loaded) return;
  ask({
    title: `Opened todo.txt in ${folder.label}`,
    message: `Your previous list has ${plural(lacking.length, 'task')} that this one lacks. The old files stay where they are.`,
    answers: [{ label: `Add ${plural(lacking.length, 'task')}`, run: () => addLines(lacking) }],
    decline: 'Not now',
  });
});
