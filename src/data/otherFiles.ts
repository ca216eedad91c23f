/** Reads of everything but todo.txt. Launch waits for none of them. */
import { useQuery } from '@tanstack/react-query';
import { privateStore } from '../device/privateStore';
import { FileError, sameBytes } from '../saving/files/fileAccess';
import { decode, linesOf } from '../saving/files/fileText';
import { isConflictCopy } from '../saving/files/taskFile';
import { listVersions, versionNamed } from '../saving/journal/versions';
import { archivedLines } from '../todotxt/views/archiveDays';
import { DONE_KEY, FOLDER_READS, queryClient } from './queryClient';
import { useSettings } from './settings';
import { useTaskList } from './taskList';
import { todoWriter } from './writer';

async function readArchive() {
  const { name, bytes } = await todoWriter().read('done');
  const fresh = () => ({ bytes, lines: archivedLines(bytes ? linesOf(decode(bytes, name)) : []) });
  const known = queryClient.getQueryData<ReturnType<typeof fresh>>(DONE_KEY);
  return known && sameBytes(known.bytes, bytes) ? known : fresh();
}

export function useArchive(inView: boolean) {
  const loaded = useTaskList((state) => state.loaded);
  return useQuery({ queryKey: DONE_KEY, queryFn: readArchive, enabled: loaded && inView }, queryClient);
}

export const useVersions = () =>
  useQuery({ queryKey: [FOLDER_READS, 'versions'], queryFn: () => listVersions(privateStore) }, queryClient);

async function readOtherVersion(name: string): Promise<string[]> {
  const bytes = isConflictCopy(name) ? await useTaskList.getState().folder?.read(name) : null;
  const text = versionNamed(name) ? await privateStore.read(name) : bytes && decode(bytes, name);
  if (typeof text !== 'string') throw new FileError('missing', isConflictCopy(name) ? name : 'That version');
  return linesOf(text);
}

/** The lines of an earlier version or of a conflict copy, by its name. */
export const useOtherVersion = (name: string) =>
  useQuery({ queryKey: ['version', name], queryFn: () => readOtherVersion(name) }, queryClient);

/** The first conflict copy in the folder that has not been dismissed. */
export function useConflictCopy(): string | undefined {
  const folder = useTaskList((state) => (state.loaded ? state.folder : null));
  const dismissed = useSettings((settings) => settings.dismissed);
  const { data } = useQuery(
    {
      queryKey: [FOLDER_READS, 'copies'],
      queryFn: async () => (await folder?.list())?.filter(isConflictCopy) ?? [],
      enabled: !!folder,
      structuralSharing: true,
    },
    queryClient,
  );
  return data?.find((name) => !dismissed.includes(name));
}
