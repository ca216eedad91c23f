/** Opening files as lists. No file is created unasked, and none is ever overwritten or removed. */
import { folders } from '../../device/folders';
import type { DeviceFolder } from '../../device/folders/types';
import { logged } from '../../lib/errorLog';
import type { OpenList } from '../../lists/openList';
import { type FileChoice, MOST_LISTS } from '../../lists/openLists';
import {
  DEFAULT_FILE_NAME,
  type FileKind,
  archiveNameFor,
  asFileName,
  fileNameFault,
  listCandidates,
  nameAmong,
  sameFileName,
} from '../../saving/files/listNames';
import { createFile, fileNamesIn } from '../../saving/files/newFolder';
import { showToast } from '../../ui/toast';
import { finishEditing } from '../editing';
import { withErrorToast } from '../problems';
import { isInTrouble } from '../saveStatus';
import { openLists } from '../services';
import { type TextPrompt, ask, askForText } from '../sheets';

export function hasRoomForList(): boolean {
  const isFull = openLists.lists.length >= MOST_LISTS;
  if (isFull)
    showToast({ message: `Plaindue can keep up to ${MOST_LISTS} lists. Remove one first.`, failure: true });
  return !isFull;
}

/** The open list, other than `except`, that writes this file. */
export async function listUsing(
  choice: FileChoice,
  kinds: FileKind[],
  except?: OpenList | null,
): Promise<OpenList | undefined> {
  for (const list of openLists.lists) {
    for (const kind of list === except ? [] : kinds) {
      const isNamedSo = sameFileName(list.record[kind]?.name ?? '', choice.name);
      if (
        isNamedSo &&
        (await list.folders[kind]?.holdsSameFile(choice.folder, choice.name).catch(logged('comparing files')))
      )
        return list;
    }
  }
  return undefined;
}

export async function askForFileName(
  folder: DeviceFolder,
  kind: FileKind,
  prompt: Omit<TextPrompt, 'faultOf' | 'onSubmit'>,
  proceed: (name: string) => Promise<unknown>,
) {
  const taken = [
    ...(await fileNamesIn(folder)),
    ...openLists.lists.flatMap(({ record }) => (kind === 'done' && record.done?.name) || []),
  ];
  askForText({
    ...prompt,
    faultOf: (typed) => fileNameFault(typed, kind, taken),
    onSubmit: withErrorToast((typed: string) => proceed(asFileName(typed))),
  });
}

/** Calls `proceed` with the usual name for the archive of the file `listName`, or another if a list has that one. */
async function withArchiveName(
  folder: DeviceFolder,
  listName: string,
  except: OpenList | null | undefined,
  proceed: (name: string) => Promise<unknown>,
) {
  const name = archiveNameFor(listName);
  const rival = await listUsing({ folder, name }, ['done', 'todo'], except);
  if (!rival) return proceed(name);
  const message = `${rival.name} already uses ${name}. Give the archive of ${listName} another name.`;
  return askForFileName(
    folder,
    'done',
    {
      title: 'Name the archive',
      message,
      label: 'Archive name',
      initial: name.replace(/done\.txt$/, '2.done.txt'),
      submit: 'Use this name',
    },
    proceed,
  );
}

export async function openAsList(
  choice: FileChoice,
  inPlaceOf?: OpenList | null,
  onOpened?: (list: OpenList) => void,
) {
  const same = await listUsing(choice, ['todo']);
  const owner = await listUsing(choice, ['done']);
  if (owner) return showToast({ message: `${choice.name} is the archive of ${owner.name}.`, failure: true });
  if (same && !isInTrouble(same.state.getState())) {
    openLists.select(same);
    return showToast({ message: `${same.name} is already one of your lists` });
  }
  if (!same && !inPlaceOf && !hasRoomForList()) return;
  finishEditing();
  const open = async (doneName: string | null) => {
    const list = await openLists.add(choice, doneName, inPlaceOf);
    onOpened?.(list);
  };
  return choice.folder.onlyFile
    ? open(null)
    : withArchiveName(choice.folder, choice.name, same ?? inPlaceOf, open);
}

export const createList = withErrorToast(async (choice: FileChoice, inPlaceOf?: OpenList | null) => {
  await createFile(choice.folder, choice.name);
  await openAsList(choice, inPlaceOf);
});

/** The folder's files that could be lists, and are not yet. */
export async function candidatesIn(folder: DeviceFolder): Promise<string[]> {
  const names = listCandidates(await fileNamesIn(folder));
  const users = await Promise.all(names.map((name) => listUsing({ folder, name }, ['todo', 'done'])));
  return names.filter((_, index) => !users[index]);
}

export const createFirstList = withErrorToast(async () => {
  const folder = await folders.forNewFile();
  if (folder) await createList({ folder, name: DEFAULT_FILE_NAME });
});

export const fileAnswers = (names: readonly string[], open: (name: string) => Promise<unknown>) =>
  names.map((name) => ({ label: name, run: withErrorToast(() => open(name)) }));

export const openFolder = withErrorToast(async () => {
  const folder = await folders.pick();
  if (!folder) return;
  const names = await candidatesIn(folder);
  const create = () => createList({ folder, name: nameAmong(names, DEFAULT_FILE_NAME) ?? DEFAULT_FILE_NAME });
  if (!names.length || nameAmong(names, DEFAULT_FILE_NAME)) return create();
  ask({
    title: `No todo.txt in ${folder.label}`,
    message: 'Which file holds your tasks?',
    answers: [
      ...fileAnswers(names, (name) => openAsList({ folder, name })),
      { label: 'Start a new todo.txt', run: create },
    ],
    decline: 'Cancel',
  });
});

export const openSingleFile = withErrorToast(async () => {
  const folder = await folders.pickFile();
  if (folder?.onlyFile) await openAsList({ folder, name: folder.onlyFile });
});

/** A single file has no folder to keep an archive in, so its first archive asks for one. */
export function askWhereArchiveGoes(list: OpenList, then: () => void): void {
  const proceed = (folder: DeviceFolder) => (name: string) =>
    openLists.relocate(list, { done: { folder, name } }).then(then);
  const pickFolder = withErrorToast(async () => {
    const folder = await folders.pick();
    if (folder) await withArchiveName(folder, list.name, null, proceed(folder));
  });
  const pickFile = withErrorToast(async () => {
    const folder = await folders.pickFile();
    if (!folder?.onlyFile) return;
    const user = await listUsing({ folder, name: folder.onlyFile }, ['todo', 'done']);
    await (user
      ? showToast({ message: `${user.name} already uses that file.`, failure: true })
      : proceed(folder)(folder.onlyFile));
  });
  ask({
    title: 'Where should completed tasks go?',
    message: `Plaindue can reach ${list.name} only. Choose a folder for ${archiveNameFor(list.name)}, or an archive that you already have.`,
    answers: [
      { label: 'Choose a folder', run: pickFolder },
      { label: 'Choose a file', run: pickFile },
    ],
    decline: 'Cancel',
  });
}
