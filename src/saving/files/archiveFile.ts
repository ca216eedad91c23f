/** done.txt only grows, and can be large. So its end alone is read, journalled and written, wherever that is enough. */
import { multisetMatcher, subtract } from '../../lib/collections';
import { type Bytes, hasProblem, sameBytes } from './fileAccess';
import { decode, encode, formatOf, linesOf, textOf } from './fileText';
import { type TaskFile, isCutOff } from './taskFile';

const TAIL_BYTES = 16_000;

/** The text of done.txt from the byte `from` on. That is its start, or a line end. */
export interface Tail {
  from: number;
  text: string;
}

/** Lines on their way into a file or out of it. */
export interface LineMove {
  add: readonly string[];
  remove: readonly string[];
}

export interface ArchiveStep extends LineMove {
  /** The end of done.txt when the step began. It tells our lines from equal ones archived earlier. */
  before: Tail;
  /** For a done.txt that does not show its own. */
  lineEnd: string;
}

const isLineEnd = (byte: number) => byte === 10 || byte === 13;

/** An offset can fall inside a line, or inside a letter. */
function tailOf(bytes: Bytes, from: number, fileName: string): Tail | null {
  const skip = from ? bytes.findIndex(isLineEnd) : 0;
  return skip < 0 ? null : { from: from + skip, text: decode(bytes.subarray(skip), fileName) };
}

/** The last lines of the file, and at least all from the byte `reach` on. */
export async function readTail(file: TaskFile, reach = Infinity): Promise<Tail> {
  const size = await file.size();
  if (size === null && !file.hadContent) return { from: 0, text: '' };
  const from = Math.max(0, Math.min(reach, (size ?? 0) - TAIL_BYTES));
  return tailOf((await file.read(from)) ?? new Uint8Array(), from, file.name) ?? readTail(file, 0);
}

/** A tail that has grown, cut back to its usual length. */
export function shortened(tail: Tail): Tail {
  const bytes = encode(tail.text);
  const spare = bytes.length - TAIL_BYTES;
  return (spare > 0 && tailOf(bytes.subarray(spare), tail.from + spare, '')) || tail;
}

export async function beginArchiveStep(
  file: TaskFile,
  move: LineMove,
  tail: Tail,
  lineEnd: string,
): Promise<ArchiveStep> {
  const reachesAll = !tail.from || !subtract(move.remove, linesOf(tail.text)).length;
  return { ...move, lineEnd, before: reachesAll ? tail : await readTail(file, 0) };
}

function meantText({ before: { from, text }, add, remove, lineEnd }: ArchiveStep): string {
  const format = formatOf(text, { bom: false, lineEnd });
  const kept = subtract(linesOf(text).reverse(), remove).reverse();
  // A tail begins with the end of the line before it.
  return (from ? (/^\r?\n?/.exec(text)?.[0] ?? '') : '') + textOf(kept.concat(add), format);
}

/** Writes from the first byte that differs, less one, so that the comparison has something to go by. */
function writeTail(file: TaskFile, meant: Bytes, found: Bytes | null, from: number): Promise<boolean> {
  if (!from || !found) return file.write(meant, found);
  let same = 0;
  while (same < found.length && found[same] === meant[same]) same++;
  return file.write(meant.slice(same - 1), found.slice(same - 1), from + same - 1);
}

/**
 * Takes one step, and answers what is left to do or to check: null once done.txt has been read with the move
 * in it. Safe to repeat after any failure.
 */
export async function advanceArchiveStep(step: ArchiveStep, file: TaskFile): Promise<ArchiveStep | null> {
  const { before, remove } = step;
  const meant = encode(meantText(step));
  const found = await file.read(before.from);
  if (sameBytes(found ?? new Uint8Array(), meant)) return null;

  const reachesTail = !before.from || !!found?.length;
  let reach = before.from;
  if (reachesTail && (isCutOff(found, meant) || sameBytes(found, encode(before.text)))) {
    try {
      const landed =
        (await writeTail(file, meant, found, before.from)) && sameBytes(await file.read(before.from), meant);
      return landed ? null : step;
    } catch (error) {
      if (!hasProblem(error, 'wholeFilesOnly')) throw error;
      return { ...step, before: await readTail(file, 0) };
    }
  }

  // Someone else wrote too, before or after us. What is still lacking starts from their text.
  if (!reachesTail || remove.length) reach = 0;
  const theirs = await readTail(file, Math.max(0, reach - TAIL_BYTES));
  const [theirLines, meantLines] = [linesOf(theirs.text), linesOf(meantText(step))];
  // Where writes are not atomic, it may be our own write that cut the older lines off.
  const owed = multisetMatcher(file.folder.atomic ? step.add : meantLines);
  const add = subtract(meantLines, theirLines).filter(owed);
  const surplus = subtract(theirLines, meantLines).filter(multisetMatcher(remove));
  return add.length || surplus.length ? { ...step, before: theirs, add, remove: surplus } : null;
}
