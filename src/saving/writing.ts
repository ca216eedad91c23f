import { logged } from '../lib/errorLog';
import { type Bytes, FileError, hasProblem, sameBytes } from './files/fileAccess';
import { changesBetween } from './merge/changes';
import { readTodo } from './reading';
import type { WriterContext } from './writerContext';
import { snapshotOf } from './writerState';

export const WRITE_ATTEMPTS = 6;

/** A write that failed and left the file as it was did not begin, so the next one can hold later edits too. */
async function checkFailedWrite(context: WriterContext, before: Bytes | null, isRepeat: boolean) {
  const found = await readTodo(context);
  if (!isRepeat && context.state.unconfirmedWrite && sameBytes(found, before))
    context.update({ unconfirmedWrite: null });
}

/** Reads, merges and writes until the file holds every edit. Each read also checks the write before it. */
export async function saveTodo(context: WriterContext): Promise<void> {
  const { todo } = context.files;
  for (let attempts = 0; attempts < WRITE_ATTEMPTS;) {
    const written = context.state.unconfirmedWrite;
    const found = await readTodo(context);
    const { base, lines, unconfirmedWrite: owed } = context.state;
    if (base !== written) attempts++;

    if (!owed && !changesBetween(base.lines, lines).length) {
      if (lines !== base.lines) context.update({ base: { ...base, lines } });
      return;
    }
    // A write that was cut off, or has not been committed yet, is repeated as it was. Whichever of the two
    // then reaches the file, the journal explains it.
    const unconfirmedWrite = owed ?? snapshotOf(lines, base.format);
    try {
      await context.updateBeforeWriting({ unconfirmedWrite }, todo);
      if (!(await todo.write(todo.bytesOf(unconfirmedWrite.text), found)))
        context.update({ unconfirmedWrite: owed });
      // A journal that does not know of this write would have its edits saved again after a restart.
      else if (!context.isJournaled) await context.journal.erase().catch(logged('erasing the journal'));
    } catch (error) {
      // The sooner we see what it left, the less chance that an outside change is taken for its damage.
      if (!hasProblem(error, 'timedOut'))
        await checkFailedWrite(context, found, !!owed).catch(logged('checking a failed write'));
      throw error;
    }
  }
  throw new FileError('failed', todo.name);
}
