import { type TaskLine, parseLines } from '../todotxt/line/taskLine';
import { applyExternalChange } from './externalChange';
import { type Bytes, FileError, sameBytes } from './files/fileAccess';
import { encode, linesOf } from './files/fileText';
import { isCutOff } from './files/taskFile';
import { type VersionReason, keepVersion } from './journal/versions';
import type { Ledger } from './ledger';
import { joinNotices } from './writerState';

const ARCHIVE_LOOK_BACK = 500;

async function mergeOutside(ledger: Ledger, text: string) {
  const { store, timing } = ledger.around;
  const now = timing.now();
  // A version that cannot be kept is no reason to hold up the user's own file.
  const keep = (version: string, reason: VersionReason) =>
    keepVersion(store, version, reason, now).catch(() => null);
  const isDirty = () => ledger.state.lines !== ledger.state.base.lines;

  const from = ledger.state;
  const outside = { text, raws: linesOf(text), archived: [] as TaskLine[] };
  const trial = applyExternalChange(from, outside, now);
  if (trial.displaced && (trial.offered || isDirty())) {
    const done = linesOf(await ledger.done.readText().catch(() => ''));
    outside.archived = parseLines(done.slice(-trial.displaced - ARCHIVE_LOOK_BACK));
  }
  const earlier = (from.sent ?? from.base).text;
  if (trial.displaced && earlier) await keep(earlier, 'outside');
  const external = isDirty() && earlier !== null ? await keep(text, 'merge') : null;

  // The user may have edited during those waits.
  const { state } =
    ledger.state === from && !outside.archived.length
      ? trial
      : applyExternalChange(ledger.state, outside, now);
  ledger.update(external ? { ...state, notices: joinNotices(state.notices, { external }) } : state);
}

/** Reads todo.txt and takes in what changed. `sent` stays set only if the file is that write, cut off. */
export async function readTodo(ledger: Ledger): Promise<Bytes | null> {
  const { todo } = ledger;
  const found = await todo.read((bytes) => todo.holds(bytes, ledger.state.base.text));
  const { base, sent } = ledger.state;
  const untouched = () => base.text !== null && sameBytes(found, encode(base.text));
  if (sent && isCutOff(found, todo.bytesOf(sent.text)) && !untouched()) return found;
  if (!found) throw new FileError('missing', todo.name);

  const text = todo.textOf(found);
  if (text === sent?.text) ledger.update({ base: sent, sent: null });
  else if (text !== base.text) await mergeOutside(ledger, text);
  else if (sent) ledger.update({ sent: null });
  return found;
}
