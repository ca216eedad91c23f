import { subtract, multisetMatcher } from '../../lib/collections';
import { type Edit, addition } from '../../todotxt/commands/edits';
import { type TaskLine, rawsOf } from '../../todotxt/line/taskLine';
import { align } from './align';
import { eachDifference } from './changes';

/** The edits that turn a list into exactly these lines, in this order. */
export function editsToReach(current: readonly TaskLine[], raws: readonly string[]): Edit[] {
  const edits: Edit[] = [];
  let shift = 0;
  eachDifference(current, align(current, raws).lines, (index, was, now) => {
    if (was) edits.push({ id: was.id, raw: now?.raw ?? null });
    else if (now) edits.push({ ...addition(now.raw), at: index + shift });
    shift += Number(!was) - Number(!now);
  });
  return edits;
}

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
