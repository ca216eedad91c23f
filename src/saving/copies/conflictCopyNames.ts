import { subtract } from '../../lib/collections';

/**
 * Whether a sync tool could have made `name` as a copy of the file `original`. A name with "conflict" in it is
 * `sure`. With `maybe`, as for `todo 2.txt`, only the content can tell.
 */
export function copyLikelihoodOf(name: string, original: string): 'sure' | 'maybe' | null {
  const stem = original.toLowerCase().replace(/\.txt$/, '');
  const rest = name.toLowerCase().startsWith(stem) && !name.includes('/') ? name.slice(stem.length) : '';
  // `shopping.done.txt` and `work.todo.txt`, and their copies, belong to other files.
  if (/^\.(done|todo)\b/i.test(rest)) return null;
  if (/^[\s._(-].*conflict.*\.txt$|^\.txt\W.*conflict[^.]*$/i.test(rest)) return 'sure';
  return /^( \d+| ?\(.+\)| copy.*|-.+)\.txt$/i.test(rest) ? 'maybe' : null;
}

export const sharesMostLines = (copy: readonly string[], original: readonly string[]) =>
  subtract(copy, original).length * 2 < copy.length;
