/** The done.txt half of archiving, and of taking a line back out. */
import { subtract, multisetMatcher } from '../lib/collections';
import { sameBytes } from './files/fileAccess';
import { decode, encode, formatOf, linesOf, textOf } from './files/fileText';
import { type TaskFile, isCutOff } from './files/taskFile';

export interface DoneMove {
  /** The text of done.txt when the move began. It tells our lines from equal ones archived earlier. */
  before: string;
  /** For a done.txt that does not show its own. */
  lineEnd: string;
  add: readonly string[];
  remove: readonly string[];
}

function withoutLast(raws: readonly string[], unwanted: readonly string[]): readonly string[] {
  return unwanted.length ? subtract([...raws].reverse(), unwanted).reverse() : raws;
}

/**
 * Takes one step, and answers what is left to do or to check: null once done.txt has been read with the
 * move in it. Safe to repeat after any failure.
 */
export async function advance(move: DoneMove, file: TaskFile): Promise<DoneMove | null> {
  const { before, lineEnd, add, remove } = move;
  const meantLines = withoutLast(linesOf(before), remove).concat(add);
  const meant = encode(textOf(meantLines, formatOf(before, { bom: false, lineEnd })));

  const found = await file.read();
  if (sameBytes(found ?? new Uint8Array(), meant)) return null;
  const text = !found || isCutOff(found, meant) ? before : decode(found, file.name);
  if (text === before) {
    const landed = (await file.write(meant, found)) && sameBytes(await file.read(), meant);
    return landed ? null : move;
  }

  // Someone else wrote too, before or after us. What is still lacking starts from their text.
  const lines = linesOf(text);
  const lacking = subtract(meantLines, lines);
  const surplus = subtract(lines, meantLines).filter(multisetMatcher(remove));
  return lacking.length || surplus.length ? { before: text, lineEnd, add: lacking, remove: surplus } : null;
}
