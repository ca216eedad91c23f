/**
 * Moves lines to the archive or to another list, and back. A line reaches its new file before it leaves the old
 * one, and each step is in the journal first, so that a kill at any point leaves it there exactly once.
 */
import { multisetMatcher } from '../lib/collections';
import { logged } from '../lib/errorLog';
import { uniqueId } from '../lib/text';
import { outcomeFor } from '../todotxt/commands/command';
import { ARCHIVE, type Destination, applyEdits } from '../todotxt/commands/edits';
import type { HistoryEntry } from '../todotxt/commands/historyEntry';
import { type TaskLine, rawsOf } from '../todotxt/line/taskLine';
import { findAlreadyArchived, readArchive } from './archiveWatch';
import { type LineMove, type Tail, advanceArchiveStep, beginArchiveStep } from './files/archiveFile';
import { FileError, sameBytes } from './files/fileAccess';
import { encode } from './files/fileText';
import type { WriterContext } from './writerContext';
import { type Transfer, stillLeaving } from './writerState';
import { WRITE_ATTEMPTS, saveTodo } from './writing';

/** Takes one step, and answers what is left of the transfer. */
async function advance(context: WriterContext, transfer: Transfer): Promise<Transfer | null> {
  if (transfer.step) {
    await context.updateBeforeWriting({ transfer }, context.files.done);
    const step = await advanceArchiveStep(transfer.step, context.files.done);
    return step && { ...transfer, step };
  }
  await context.update({ transfer });
  await context.deps.sendToList(transfer.destination, transfer, transfer.token ?? '');
  return null;
}

async function begin(
  context: WriterContext,
  destination: Destination,
  move: LineMove,
  tail?: Tail,
): Promise<Transfer> {
  if (destination !== ARCHIVE) return { ...move, destination, token: uniqueId() };
  const step = await beginArchiveStep(
    context.files.done,
    move,
    tail ?? (await readArchive(context)),
    context.state.base.format.lineEnd,
  );
  return { ...move, destination, step };
}

/** An archive that failed without a trace is called off, so a done.txt that refuses holds nothing up. */
async function callOffIfUntouched(context: WriterContext) {
  const { transfer, leaving, pendingRemovals } = context.state;
  if (!transfer?.step || !leaving || transfer.step.add.length !== transfer.add.length) return;
  const { from, text } = transfer.step.before;
  if (!sameBytes((await context.files.done.read(from)) ?? new Uint8Array(), encode(text))) return;
  const wasLeaving = multisetMatcher(leaving.raws);
  context.update({
    transfer: null,
    leaving: null,
    pendingRemovals: pendingRemovals.filter(({ raw }) => !wasLeaving(raw)),
  });
}

/** Once the other file has the lines, their removal from todo.txt is an unsaved edit like any other. */
async function finishTransfer(context: WriterContext, whole: Transfer): Promise<HistoryEntry | null> {
  try {
    for (let left: Transfer | null = whole, attempt = 0; left; attempt++) {
      if (attempt === WRITE_ATTEMPTS) throw new FileError('failed', context.files.done.name);
      left = await advance(context, left);
    }
    if (whole.step) await readArchive(context, whole);
  } catch (error) {
    await callOffIfUntouched(context).catch(logged('checking a failed archive'));
    throw error;
  }

  const { destination } = whole;
  const hasLeft = multisetMatcher(stillLeaving(context.state));
  const left = context.state.lines.filter(
    ({ id, raw }) => (context.leavingIds?.has(id) ?? true) && hasLeft(raw),
  );
  const { lines, changes } = applyEdits(
    context.state.lines,
    left.map(({ id }) => ({ id, raw: null })),
  );
  for (const change of changes) change.movedTo = { destination, raw: change.before ?? '' };
  const outcome = { ...outcomeFor(destination === ARCHIVE ? 'archived' : 'moved', left), value: destination };
  const entry = left.length ? context.record({ outcome, changes }) : null;
  context.update({ transfer: null, lines });
  return entry;
}

/** Saves todo.txt, then sees through whatever is on its way to another file or back. */
export async function saveAll(context: WriterContext): Promise<void> {
  for (;;) {
    // Only a line that was back before this save is sure to be in todo.txt after it.
    const [first, ...others] = context.state.pendingRemovals;
    await saveTodo(context);
    if (!context.state.transfer && context.state.leaving) context.update({ leaving: null });
    if (!context.state.transfer && first) {
      const batch = new Set([
        first,
        ...others.filter(({ destination }) => destination === first.destination),
      ]);
      const transfer = await begin(context, first.destination, {
        add: [],
        remove: [...batch].map(({ raw }) => raw),
      });
      context.update({
        transfer,
        pendingRemovals: context.state.pendingRemovals.filter((removal) => !batch.has(removal)),
      });
    }
    if (context.state.transfer) await finishTransfer(context, context.state.transfer);
    else if (!context.state.pendingRemovals.length) return;
  }
}

/** Moves the chosen lines out of the list. The caller saves todo.txt afterwards. */
export async function transferLines(
  context: WriterContext,
  destination: Destination,
  isChosen: (line: TaskLine) => boolean,
): Promise<HistoryEntry | null> {
  await saveAll(context);
  if (!context.state.lines.some(isChosen)) return null;
  const tail = destination === ARCHIVE ? await readArchive(context) : undefined;
  const { alreadyThere, archive } = tail
    ? await findAlreadyArchived(context, tail, context.state.lines.filter(isChosen))
    : {};
  const start = await begin(context, destination, { add: [], remove: [] }, tail);

  // A line that was edited during those reads is not saved yet, and stays.
  const { base, lines } = context.state;
  const saved = new Set(base.lines);
  const leaving = lines.filter((line) => isChosen(line) && saved.has(line));
  const add = rawsOf(leaving.filter((line) => !alreadyThere?.has(line)));
  const transfer = { ...start, add, step: start.step && { ...start.step, add } };
  context.leavingIds = new Set(leaving.map(({ id }) => id));
  context.update({
    transfer,
    leaving: { destination, raws: rawsOf(leaving) },
    archive: archive ?? context.state.archive,
  });
  return finishTransfer(context, transfer);
}
