import { FileError } from './files/fileAccess';
import type { Ledger } from './ledger';
import { changesBetween } from './merge/changes';
import { readTodo } from './reading';
import { snapshotOf } from './writerState';

export const WRITE_ATTEMPTS = 6;

/** Reads, merges and writes until the file holds every edit. Each read also checks the write before it. */
export async function saveTodo(ledger: Ledger): Promise<void> {
  const { todo } = ledger;
  for (let attempts = 0; attempts < WRITE_ATTEMPTS;) {
    const written = ledger.state.sent;
    const found = await readTodo(ledger);
    const { base, lines, sent: cutOff } = ledger.state;
    if (base !== written) attempts++;

    if (!cutOff && !changesBetween(base.lines, lines).length) {
      if (lines !== base.lines) ledger.update({ base: { ...base, lines } });
      return;
    }
    // A cut-off write is repeated as it was, so that the journal still explains the file if this one fails.
    const sent = cutOff ?? snapshotOf(lines, base.format);
    const notBegun = () => ledger.update({ sent: cutOff });
    await ledger.update({ sent }).catch((error: unknown) => {
      notBegun();
      throw new FileError('failed', todo.name, error);
    });
    try {
      if (!(await todo.write(todo.bytesOf(sent.text), found))) notBegun();
    } catch (error) {
      // The sooner we see what it left, the less chance that an outside change is taken for its damage.
      if (!(error instanceof FileError && error.problem === 'timedOut'))
        await readTodo(ledger).catch(() => {});
      throw error;
    }
  }
  throw new FileError('failed', todo.name);
}
