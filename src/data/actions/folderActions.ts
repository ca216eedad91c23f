/** Finding the current list's file again, and changing its folder. No file is ever overwritten or removed here. */
import { folders } from '../../device/folders';
import type { DeviceFolder } from '../../device/folders/types';
import { subtract } from '../../lib/collections';
import { logged } from '../../lib/errorLog';
import { plural } from '../../lib/text';
import type { OpenList } from '../../lists/openList';
import type { FileChoice } from '../../lists/openLists';
import { FileError } from '../../saving/files/fileAccess';
import { encode } from '../../saving/files/fileText';
import { nameAmong } from '../../saving/files/listNames';
import { copyArchiveInto, createFile, fileNamesIn } from '../../saving/files/newFolder';
import { addTasks } from '../../todotxt/commands/editing';
import { rawsOf } from '../../todotxt/line/taskLine';
import { showToast } from '../../ui/toast';
import { finishEditing } from '../editing';
import { currentList } from '../listStates';
import { withErrorToast } from '../problems';
import { countUnsaved } from '../saveStatus';
import { dispatcher, openLists } from '../services';
import { ask } from '../sheets';
import { candidatesIn, createList, fileAnswers, listUsing, openAsList } from './addingLists';

/** The same list in another place. An archive that stood beside its file is looked for beside it again. */
async function relocateTo(list: OpenList, todo: FileChoice) {
  const user = await listUsing(todo, ['todo', 'done'], list);
  if (user)
    return showToast({ message: `${todo.name} there belongs to another of your lists.`, failure: true });
  const { done } = list.record;
  const follows = done?.folder === list.record.todo.folder && !todo.folder.onlyFile;
  await openLists.relocate(list, {
    todo,
    done: follows ? { folder: todo.folder, name: done.name } : undefined,
  });
}

const recreateIn = withErrorToast(async (list: OpenList, folder: DeviceFolder) => {
  const choice = { folder, name: list.name };
  // A file that is there already is another list, which must not get this one's edits.
  await ((await createFile(folder, list.name)) ? relocateTo(list, choice) : openAsList(choice, list));
});

/** In the list's own folder if that is possible. Anywhere else, only after asking. */
export const createNewFile = withErrorToast(async () => {
  const list = currentList();
  const { todo: home } = list.folders;
  const names = home.onlyFile ? null : await fileNamesIn(home).catch(logged('listing a folder'));
  if (names && !nameAmong(names, list.name)) return recreateIn(list, home);
  const folder = await folders.forNewFile();
  if (!folder) return;
  const verb = nameAmong(await fileNamesIn(folder), list.name) ? 'Use the' : 'Create a';
  ask({
    title: `Leave ${home.label}?`,
    message: `A new ${list.name} cannot be made in ${home.label}. ${verb} ${list.name} in ${folder.label} instead? Whatever syncs ${home.label} will not see it, and the files there stay as they are.`,
    answers: [{ label: `Continue in ${folder.label}`, run: () => recreateIn(list, folder) }],
    decline: 'Cancel',
  });
});

export const locateFile = withErrorToast(async () => {
  const list = currentList();
  const folder = await (list.folders.todo.onlyFile ? folders.pickFile() : folders.pick());
  if (!folder) return;
  const name = folder.onlyFile ?? nameAmong(await fileNamesIn(folder), list.name);
  if (name) return relocateTo(list, { folder, name });
  ask({
    title: `No ${list.name} in ${folder.label}`,
    message: 'Choose the file that it has become, or start it again in this folder.',
    answers: [
      ...fileAnswers(await candidatesIn(folder), (other) => relocateTo(list, { folder, name: other })),
      { label: 'Create it here', run: () => recreateIn(list, folder) },
    ],
    decline: 'Cancel',
  });
});

export const reconnect = withErrorToast(async () => {
  const list = currentList();
  for (const folder of new Set(Object.values(list.folders))) await folder?.reconnect?.();
  await list.refresh();
  await list.save();
});

const bringFilesTo = withErrorToast(async (list: OpenList, folder: DeviceFolder) => {
  const { name, bytes } = await list.writer.read('done');
  await copyArchiveInto(folder, name, bytes);
  if (!(await createFile(folder, list.name, encode(list.writer.state.base.text ?? ''))))
    throw new FileError('failed', list.name);
  await openLists.relocate(list, { todo: { folder, name: list.name }, done: { folder, name } });
});

/** The other file opens untouched. Whatever was begun in this list stays with it. */
function switchTo(choice: FileChoice, previous: OpenList) {
  return openAsList(choice, previous, (list) => {
    const lacking = subtract(rawsOf(previous.lines), rawsOf(list.lines));
    const unsaved = countUnsaved(previous.state.getState());
    const waiting = unsaved ? ` ${plural(unsaved, 'unsaved edit')} will still be saved there.` : '';
    if (!lacking.length || list.state.getState().status.kind !== 'ready') return;
    ask({
      title: `Opened ${list.name} in ${choice.folder.label}`,
      message: `Your previous list has ${plural(lacking.length, 'task')} that this one lacks. The old files stay where they are.${waiting}`,
      answers: [
        {
          label: `Add ${plural(lacking.length, 'task')}`,
          run: () => dispatcher.dispatch(list, addTasks(lacking)),
        },
      ],
      decline: 'Not now',
    });
  });
}

export const changeFolder = withErrorToast(async () => {
  const list = currentList();
  const folder = await folders.pick();
  if (!folder) return;
  finishEditing();
  await list.save();
  const name = nameAmong(await fileNamesIn(folder), list.name);
  if (name) return switchTo({ folder, name }, list);
  ask({
    title: `No ${list.name} in ${folder.label}`,
    message: `Bring ${list.name} and its archive along? The old files stay where they are.`,
    answers: [
      { label: 'Bring both files', run: () => bringFilesTo(list, folder) },
      ...fileAnswers(await candidatesIn(folder), (other) => switchTo({ folder, name: other }, list)),
      { label: 'Start empty', run: () => createList({ folder, name: list.name }, list) },
    ],
    decline: 'Cancel',
  });
});
