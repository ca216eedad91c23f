/** Reads of everything but todo.txt. Launch waits for none of them. */
import { useQuery } from '@tanstack/react-query';
import { hashOf } from '../lib/text';
import type { ConflictCopy } from '../lists/conflictCopies';
import type { OpenList } from '../lists/openList';
import { FileError } from '../saving/files/fileAccess';
import { decode, linesOf } from '../saving/files/fileText';
import { listVersions, versionNamed } from '../saving/journal/versions';
import { archivedLines } from '../todotxt/views/archiveDays';
import { currentList, useCurrentList, useCurrentListId, useIsLoaded } from './listStates';
import { queryClient } from './services';

/** Nothing is kept once no screen shows it, since an archive can be very large. */
function useListQuery<T>(key: readonly unknown[], read: (list: OpenList) => Promise<T>, enabled = true) {
  const listId = useCurrentListId();
  return useQuery<T>(
    {
      queryKey: [listId, ...key],
      queryFn: () => read(currentList()),
      // What was read for the same list and purpose stays on screen while it is read again.
      placeholderData: (previous, query) => (query?.queryKey[0] === listId ? (previous as never) : undefined),
      gcTime: 0,
      enabled,
    },
    queryClient,
  );
}

async function readWholeArchive({ writer }: OpenList) {
  const { name, bytes } = await writer.read('done');
  return archivedLines(bytes ? linesOf(decode(bytes, name)) : []);
}

/** It is read again only when its end has changed, or the app returns to the front. */
export function useArchive(wanted: boolean) {
  const tail = useCurrentList((list) => list.archiveTail);
  return useListQuery(
    ['done', tail?.from, hashOf(tail?.text ?? '')],
    readWholeArchive,
    useIsLoaded() && wanted,
  );
}

export function useVersions() {
  const lastChange = useCurrentList(({ history }) => history.at(-1)?.time);
  return useListQuery(['versions', lastChange], ({ store }) => listVersions(store));
}

export const useVersionText = (name: string) =>
  useListQuery(['version', name], async ({ store }) => {
    const text = versionNamed(name) ? await store.read(name) : null;
    if (text === null) throw new FileError('missing', 'That version');
    return text;
  });

/** The command that would merge these conflict copies. */
export const useCopyMerge = (copies: readonly ConflictCopy[]) =>
  useListQuery(['copies', ...copies.map(({ key }) => key)], async (list) => ({
    command: await list.copies.mergeCommand(copies),
  }));
