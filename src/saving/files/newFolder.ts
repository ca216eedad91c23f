/** Prepares a folder that the app is about to work in, without overwriting anything in it. */
import { subtract } from '../../lib/collections';
import { realTiming } from '../../lib/timing';
import { advance } from '../doneMove';
import { type Bytes, FileError, type Folder } from './fileAccess';
import { PLAIN_FORMAT, decode, linesOf } from './fileText';
import { TaskFile, nameAmong } from './taskFile';

export const holdsTodo = async (folder: Folder) => !!nameAmong(await folder.list(), 'todo');

export async function createTodo(folder: Folder, bytes: Bytes = new Uint8Array()): Promise<void> {
  if (!(await holdsTodo(folder))) await new TaskFile(folder, 'todo', realTiming).write(bytes, null);
}

/** A done.txt that is already there keeps its lines, and gains those that it lacks. */
export async function copyArchiveInto(
  folder: Folder,
  { name, bytes }: { name: string; bytes: Bytes | null },
) {
  if (!bytes) return;
  const file = new TaskFile(folder, 'done', realTiming);
  if (!(await file.read()) && (await file.write(bytes, null))) return;
  const before = await file.readText();
  const add = subtract(linesOf(decode(bytes, name)), linesOf(before));
  const unfinished = await advance({ before, lineEnd: PLAIN_FORMAT.lineEnd, add, remove: [] }, file);
  if (unfinished) throw new FileError('failed', file.name);
}
