import { multisetMatcher, subtract } from '../../lib/collections';
import { type TaskLine, rawsOf } from '../../todotxt/line/taskLine';

export interface ComparedLine {
  raw: string;
  /** Which side alone has the line; null for both. */
  only: 'there' | 'here' | null;
}

/** Another version's lines, then the lines that only the list has. */
export function compareLines(there: readonly string[], here: readonly TaskLine[]): ComparedLine[] {
  const isHere = multisetMatcher(rawsOf(here));
  return [
    ...there.map((raw): ComparedLine => ({ raw, only: isHere(raw) ? null : 'there' })),
    ...subtract(rawsOf(here), there).map((raw): ComparedLine => ({ raw, only: 'here' })),
  ];
}
