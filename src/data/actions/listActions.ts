/** Adding a further list, and removing one. */
import { folders } from '../../device/folders';
import type { DeviceFolder } from '../../device/folders/types';
import { logged } from '../../lib/errorLog';
import { plural } from '../../lib/text';
import type { OpenList } from '../../lists/openList';
import { finishEditing } from '../editing';
import { currentList, listLabel } from '../listStates';
import { withErrorToast } from '../problems';
import { countUnsaved } from '../saveStatus';
import { openLists } from '../services';
import { type Question, ask } from '../sheets';
import {
  askForFileName,
  candidatesIn,
  createList,
  fileAnswers,
  hasRoomForList,
  openAsList,
  openSingleFile,
} from './addingLists';

const askForNewList = withErrorToast((folder: DeviceFolder) =>
  askForFileName(
    folder,
    'todo',
    { title: `New list in ${folder.label}`, label: 'List name', initial: '', submit: 'Create list' },
    (name) => createList({ folder, name }),
  ),
);

async function answersFor(folder: DeviceFolder): Promise<Question['answers']> {
  return [
    ...fileAnswers(await candidatesIn(folder), (name) => openAsList({ folder, name })),
    { label: 'New list', run: () => askForNewList(folder) },
  ];
}

const addFromAnotherFolder = withErrorToast(async () => {
  const folder = await folders.pick();
  if (folder)
    ask({ title: `Add a list from ${folder.label}`, answers: await answersFor(folder), decline: 'Cancel' });
});

export const addList = withErrorToast(async () => {
  if (!hasRoomForList()) return;
  const home = [currentList(), ...openLists.lists]
    .map((list) => list.folders.todo)
    .find(({ onlyFile }) => !onlyFile);
  // A folder that is out of reach is no reason not to add a list from elsewhere.
  const here = (home && (await answersFor(home).catch(logged('listing a folder')))) ?? [];
  const elsewhere = [
    { label: 'From another folder', run: addFromAnotherFolder },
    { label: 'Open a file', run: openSingleFile },
  ];
  ask({
    title: 'Add a list',
    message:
      here.length > 1
        ? `Choose a file in ${home?.label}, or one of the other ways.`
        : 'Each list is a text file, with an archive of its own.',
    answers: folders.canPick ? [...here, ...elsewhere] : here,
    decline: 'Cancel',
  });
});

export function askToRemoveList(list: OpenList): void {
  finishEditing();
  const unsaved = countUnsaved(list.state.getState());
  const warning = unsaved
    ? ` It has ${plural(unsaved, 'unsaved edit')}, which Plaindue will go on trying to save there.`
    : '';
  ask({
    title: `Remove ${listLabel(list)}?`,
    message: `The file stays where it is, and you can add it again.${warning}`,
    answers: [{ label: 'Remove list', run: withErrorToast(() => openLists.remove(list)) }],
    decline: 'Cancel',
  });
}

export const setListInToday = withErrorToast((list: OpenList, inToday: boolean) =>
  openLists.setInToday(list, inToday),
);
