/** Moves lines between the two files. A line reaches its new file before it leaves the old one. */
import { subtract, multisetMatcher } from '../lib/collections';
import { rawsOf } from '../todotxt/line/taskLine';
import { advance } from './doneMove';
import { FileError } from './files/fileAccess';
import type { Ledger } from './ledger';
import { FRESH_STATE } from './writerState';
import { WRITE_ATTEMPTS, saveTodo } from './writing';

const NO_MOVE = { doneMove: null, archiving: FRESH_STATE.archiving };

const startOfMove = async (ledger: Ledger) => ({
  before: await ledger.done.readText(),
  lineEnd: ledger.state.base.format.lineEnd,
});

/** An archive that failed without a trace is called off, so a done.txt that refuses holds nothing up. */
async function callOffIfUntouched(ledger: Ledger) {
  const { doneMove, archiving } = ledger.state;
  if (doneMove?.add !== archiving || (await ledger.done.readText().catch(() => null)) !== doneMove.before)
    return;
  ledger.update({ ...NO_MOVE, pendingUnarchive: subtract(ledger.state.pendingUnarchive, archiving) });
}

/** Once done.txt has the archived lines, their removal from todo.txt is an unsaved edit like any other. */
async function finishMove(ledger: Ledger) {
  let { doneMove } = ledger.state;
  try {
    for (let attempt = 0; doneMove; attempt++) {
      if (attempt === WRITE_ATTEMPTS) throw new FileError('failed', ledger.done.name);
      await ledger.update({ doneMove });
      doneMove = await advance(doneMove, ledger.done);
    }
  } catch (error) {
    await callOffIfUntouched(ledger);
    throw error;
  }
  const { archiving, pendingUnarchive, lines } = ledger.state;
  const isArchived = multisetMatcher(subtract(archiving, pendingUnarchive));
  const archived = new Set(lines.filter(({ raw }) => isArchived(raw)));
  for (const { id, raw } of archived) ledger.archivedHere.set(id, raw);
  ledger.update({ doneMove: null, lines: lines.filter((line) => !archived.has(line)) });
}

/** Saves todo.txt, then sees through whatever is on its way into done.txt or out of it. */
export async function saveBoth(ledger: Ledger): Promise<void> {
  for (;;) {
    const remove = ledger.state.pendingUnarchive;
    await saveTodo(ledger);
    if (!ledger.state.doneMove && ledger.state.archiving.length) ledger.update(NO_MOVE);
    if (!ledger.state.doneMove && remove.length) {
      const doneMove = { ...(await startOfMove(ledger)), add: [], remove };
      ledger.update({ doneMove, pendingUnarchive: subtract(ledger.state.pendingUnarchive, remove) });
    }
    if (ledger.state.doneMove) await finishMove(ledger);
    else if (!ledger.state.pendingUnarchive.length) return;
  }
}

export async function archiveCompleted(ledger: Ledger): Promise<number> {
  await saveBoth(ledger);
  if (!ledger.state.lines.some(({ completed }) => completed)) return 0;
  const start = await startOfMove(ledger);
  // A line that was edited during that read is not saved yet, and waits for the next archive.
  const saved = new Set(ledger.state.base.lines);
  const leaving = ledger.state.lines.filter((line) => line.completed && saved.has(line));
  for (const { id, raw } of leaving) ledger.archivedHere.set(id, raw);
  const archiving = rawsOf(leaving);
  ledger.update({ archiving, doneMove: { ...start, add: archiving, remove: [] } });
  await finishMove(ledger);
  await saveBoth(ledger);
  return archiving.length;
}
