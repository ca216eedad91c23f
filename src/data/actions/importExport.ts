import { sharing } from '../../device/sharing';
import { subtract } from '../../lib/collections';
import type { OpenList } from '../../lists/openList';
import { FileError, MAX_FILE_BYTES } from '../../saving/files/fileAccess';
import { decode, encode, linesOf } from '../../saving/files/fileText';
import type { FileKind } from '../../saving/files/listNames';
import { bytesOfDamagedVersion } from '../../saving/journal/versions';
import { snapshotOf } from '../../saving/writerState';
import { addTasks } from '../../todotxt/commands/editing';
import { rawsOf } from '../../todotxt/line/taskLine';
import { showToast } from '../../ui/toast';
import { currentList } from '../listStates';
import { withErrorToast } from '../problems';
import { dispatcher, openLists } from '../services';
import { errorLogText } from '../stored/errorLog';
import { createFirstList } from './addingLists';

export const exportFile = withErrorToast(async (kind: FileKind, list: OpenList = currentList()) => {
  const { status } = list.state.getState();
  if (status.kind === 'ready') await list.save();
  const { lines, base } = list.writer.state;
  // While the file cannot be saved or read, an export is the way out for what is on screen.
  if (kind === 'todo' && (lines !== base.lines || (status.kind !== 'ready' && base.text !== null))) {
    return sharing.exportFile(list.name, encode(snapshotOf(lines, base.format).text));
  }
  const { name, bytes } = await list.writer.read(kind);
  return sharing.exportFile(name, bytes ?? new Uint8Array());
});

export const exportDamagedVersion = withErrorToast((text: string) =>
  sharing.exportFile(`damaged-${currentList().name}`, bytesOfDamagedVersion(text)),
);

export const shareErrorLog = withErrorToast(() =>
  sharing.exportFile('plaindue-errors.txt', encode(errorLogText())),
);

/** Adds the tasks of a picked file that the list does not have yet. */
export const importFile = withErrorToast(async () => {
  const file = await sharing.pickFile();
  if (!file) return;
  if (file.size > MAX_FILE_BYTES) throw new FileError('tooLarge', file.name);
  const raws = linesOf(decode(await file.read(), file.name));
  if (!openLists.current) await createFirstList();
  const list = openLists.current;
  if (!list) return;
  const lacking = subtract(raws, rawsOf(list.lines));
  if (lacking.length) dispatcher.dispatch(list, addTasks(lacking));
  else
    showToast({
      message: raws.length ? `You already have every task in ${file.name}` : `${file.name} has no tasks`,
    });
});
