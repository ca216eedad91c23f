import { hashOf } from '../lib/text';
import { applyExternalChange } from './externalChange';
import { type Bytes, FileError } from './files/fileAccess';
import { isCutOff } from './files/taskFile';
import type { WriterContext } from './writerContext';
import { snapshotOf } from './writerState';

/** Reads todo.txt and takes in what changed. `unconfirmedWrite` stays set only if that write is still owed. */
export async function readTodo(context: WriterContext): Promise<Bytes | null> {
  const { todo } = context.files;
  const found = await todo.read(0, (bytes) => todo.holds(bytes, context.state.base.text));
  const { base, unconfirmedWrite, overtakenWrite, lines } = context.state;
  if (unconfirmedWrite && isCutOff(found, todo.bytesOf(unconfirmedWrite.text))) return found;
  if (!found) throw new FileError('missing', todo.name);

  const text = todo.textOf(found);
  if (text === unconfirmedWrite?.text)
    context.update({ base: unconfirmedWrite, unconfirmedWrite: null, overtakenWrite: null });
  else if (text === base.text) return found;
  // Our own earlier write has landed late, over the outside change that we have merged since.
  else if (overtakenWrite && hashOf(text) === overtakenWrite)
    context.update({ unconfirmedWrite: unconfirmedWrite ?? snapshotOf(lines, base.format) });
  else await applyExternalChange(context, text);
  return found;
}
