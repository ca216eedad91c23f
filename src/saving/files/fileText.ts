/** Between a file's bytes and its lines. */
import { groupBy } from '../../lib/collections';
import { splitLines } from '../../todotxt/line/taskLine';
import { type Bytes, FileError } from './fileAccess';

const BOM = '\uFEFF';

export interface TextFormat {
  bom: boolean;
  lineEnd: string;
}

export const PLAIN_FORMAT: TextFormat = { bom: false, lineEnd: '\n' };

export function decode(bytes: Bytes, fileName: string): string {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch (error) {
    throw new FileError('notUtf8', fileName, error);
  }
  // Zero bytes pass as UTF-8, but no text file holds them, and writing lines among them would ruin it.
  if (text.includes('\0')) throw new FileError('notUtf8', fileName);
  return text;
}

export function isText(bytes: Bytes): boolean {
  try {
    decode(bytes, '');
    return true;
  } catch {
    return false;
  }
}

export const encode = (text: string): Bytes => new TextEncoder().encode(text);

function commonestLineEnd(text: string): string | undefined {
  if (!text.includes('\r')) return text.includes('\n') ? '\n' : undefined;
  const [commonest] = [...groupBy(text.match(/\r\n?|\n/g) ?? [], String).values()].sort(
    (one, other) => other.length - one.length,
  );
  return commonest?.[0];
}

/** What the text itself does not show is taken from `earlier`. */
export function formatOf(text: string, earlier: TextFormat): TextFormat {
  return text ? { bom: text.startsWith(BOM), lineEnd: commonestLineEnd(text) ?? earlier.lineEnd } : earlier;
}

export const linesOf = (text: string) => splitLines(text.startsWith(BOM) ? text.slice(1) : text);

export function textOf(raws: readonly string[], { bom, lineEnd }: TextFormat): string {
  // One join, because adding to the joined text would copy all of it again.
  const parts = raws.concat('');
  if (bom && raws.length) parts[0] = BOM + parts[0];
  return parts.join(lineEnd);
}
