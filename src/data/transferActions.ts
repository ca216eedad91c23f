import { sharing } from '../device/sharing';
import { FileError, MAX_FILE_BYTES } from '../saving/files/fileAccess';
import { decode, encode, linesOf } from '../saving/files/fileText';
import type { FileKind } from '../saving/files/taskFile';
import { snapshotOf } from '../saving/writerState';
import { showToast } from '../ui/toast';
import { createNewFile } from './folderActions';
import { withErrorToast } from './problems';
import { addLines, linesLacking } from './recoveryActions';
import { saveNow } from './todoFile';
import { isWriterOpen, todoWriter } from './writer';

export const exportFile = withErrorToast(async (kind: FileKind) => {
  await saveNow();
  const { name, bytes } = await todoWriter().read(kind);
  const { lines, base } = todoWriter().state;
  // While saving fails, an export is the way out for the unsaved edits.
  const unsaved = kind === 'todo' && lines !== base.lines && encode(snapshotOf(lines, base.format).text);
  await sharing.exportFile(name, unsaved || (bytes ?? new Uint8Array()));
});

/** Adds the tasks of a picked file that the list does not have yet. */
export const importFile = withErrorToast(async () => {
  const file = await sharing.pickFile();
  if (!file) return;
  if (file.size > MAX_FILE_BYTES) throw new FileError('tooLarge', file.name);
  const raws = linesOf(decode(await file.read(), file.name));
  if (!isWriterOpen()) await createNewFile();
  if (!isWriterOpen()) return;
  const lacking = linesLacking(raws);
  if (lacking.length) addLines(lacking);
  else
    showToast({
      message: raws.length ? `You already have every task in ${file.name}` : `${file.name} has no tasks`,
    });
});
