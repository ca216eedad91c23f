/** Prepares a folder that the app is about to work in, without overwriting anything in it. */
import { subtract } from '../../lib/collections';
import { realTiming } from '../../lib/timing';
import { advanceArchiveStep, readTail } from './archiveFile';
import { type Bytes, FileError, type Folder } from './fileAccess';
import { PLAIN_FORMAT, decode, linesOf } from './fileText';
import { nameAmong } from './listNames';
import { TaskFile, retryWhileLoading } from './taskFile';

export const fileNamesIn = (folder: Folder) => retryWhileLoading(() => folder.list(), realTiming);

/** False if the folder has such a file already. */
export async function createFile(
  folder: Folder,
  name: string,
  bytes: Bytes = new Uint8Array(),
): Promise<boolean> {
  const file = new TaskFile(folder, name, realTiming);
  const created = !nameAmong(await fileNamesIn(folder), name) && (await file.write(bytes, null));
  // Waits for a provider that commits late, or the first read would find the file missing.
  if (created) await file.read();
  return created;
}

/** An archive that is already there keeps its lines, and gains those that it lacks. */
export async function copyArchiveInto(folder: Folder, name: string, bytes: Bytes | null): Promise<void> {
  if (!bytes || (await createFile(folder, name, bytes))) return;
  const file = new TaskFile(folder, name, realTiming);
  const before = await readTail(file, 0);
  const add = subtract(linesOf(decode(bytes, name)), linesOf(before.text));
  const unfinished =
    add.length &&
    (await advanceArchiveStep({ before, lineEnd: PLAIN_FORMAT.lineEnd, add, remove: [] }, file));
  if (unfinished) throw new FileError('failed', file.name);
}
