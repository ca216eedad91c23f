/** Three tests, from sure to likely, of whether two different lines are one task. */
import { setTag } from '../../todotxt/line/lineEdits';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { tokensOf, withoutTokens } from '../../todotxt/line/tokens';

/** Equal when only the tick or the priority differs. */
export const keyIgnoringStatus = (task: TaskLine) =>
  `${task.creationDate} ${setTag(task.text, 'pri', null).trim()}`;

export const wordsOf = ({ text }: TaskLine) =>
  (withoutTokens(text, tokensOf(text)).trim() || text).toLowerCase();

/** Equal when projects, contexts and tags differ too. */
export const keyIgnoringTokens = (task: TaskLine) => `${task.creationDate} ${wordsOf(task)}`;

/**
 * For a line that stands where another stood. At the end of the file, where a deletion and an unrelated
 * addition look just like an edit, words may only have been added or only removed.
 */
export function isRewording(old: TaskLine, fresh: TaskLine, atEnd: boolean): boolean {
  if (old.creationDate !== fresh.creationDate) return false;
  const before = new Set(wordsOf(old).split(/\s+/));
  const after = new Set(wordsOf(fresh).split(/\s+/));
  const shared = [...before].filter((word) => after.has(word)).length;
  return (
    shared === Math.min(before.size, after.size) || (!atEnd && shared * 2 > Math.max(before.size, after.size))
  );
}
