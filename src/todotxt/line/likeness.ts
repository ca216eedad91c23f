/** Measures of whether two different lines are one task. */
import { memoizeWeak } from '../../lib/collections';
import { wordsOf } from './fields';
import { setTag } from './lineEdits';
import { nameKey } from './names';
import { type TaskLine, namesOf } from './taskLine';

/** Equal when only the tick or the priority differs. */
export const keyIgnoringStatus = ({ creationDate, text, completed }: TaskLine) =>
  `${creationDate} ${(completed ? setTag(text, 'pri', null) : text).trim()}`;

/** Equal for two ticks of one task. A line with no date of its own may be an errand that is run again and again. */
export const keyOfTick = (task: TaskLine) =>
  `${task.creationDate ?? task.due ?? task.completionDate} ${keyIgnoringStatus(task)}`;

/** Equal when the words are, whatever the dates, names and tags. */
export const keyIgnoringTokens = memoizeWeak((task: TaskLine) =>
  (wordsOf(task) || namesOf(task).join(' ')).toLowerCase(),
);

const nameSetOf = memoizeWeak((task: TaskLine) => new Set(namesOf(task).map(nameKey)));

const wordSetOf = memoizeWeak((task: TaskLine) => new Set(keyIgnoringTokens(task).split(/[\s\x10]+/)));

const lacking = (set: Set<string>, other: Set<string>) => [...set].filter((member) => !other.has(member));

/** `nested` when names were only added or only removed. */
export function compareNames(one: TaskLine, other: TaskLine): 'equal' | 'nested' | 'different' {
  const lost = lacking(nameSetOf(one), nameSetOf(other)).length;
  const gained = lacking(nameSetOf(other), nameSetOf(one)).length;
  if (lost && gained) return 'different';
  return lost || gained ? 'nested' : 'equal';
}

export const createdApart = (one: TaskLine, other: TaskLine) =>
  !!one.creationDate && !!other.creationDate && one.creationDate !== other.creationDate;

/** One letter added, dropped or replaced, or two swapped. Another number or a short word is another word. */
function differByTypo(one: string, other: string): boolean {
  if (Math.max(one.length, other.length) < 3 || /\d/.test(one + other)) return false;
  let start = 0;
  while (start < one.length && one[start] === other[start]) start++;
  const restAgrees = (skipOne: number, skipOther: number) =>
    one.slice(start + skipOne) === other.slice(start + skipOther);
  const isSwap = one[start] === other[start + 1] && one[start + 1] === other[start] && restAgrees(2, 2);
  return isSwap || restAgrees(1, 0) || restAgrees(0, 1) || (one.length > 3 && restAgrees(1, 1));
}

/** How many words of `old` are in `fresh`, as they were or with a typo mended. */
function wordsKept(old: TaskLine, fresh: TaskLine): number {
  const [before, after] = [wordSetOf(old), wordSetOf(fresh)];
  const [dropped, added] = [lacking(before, after), lacking(after, before)];
  const mended =
    dropped.length > 2 ? [] : dropped.filter((word) => added.some((other) => differByTypo(word, other)));
  return before.size - dropped.length + mended.length;
}

/** Whether `fresh` still says all that `old` did. */
export const keepsAllWords = (old: TaskLine, fresh: TaskLine) =>
  !createdApart(old, fresh) &&
  compareNames(old, fresh) !== 'different' &&
  wordsKept(old, fresh) === wordSetOf(old).size;

/** Whether one of two lines is the other with words added or mended, for the same day. */
export const readsAsRewording = (one: TaskLine, other: TaskLine) =>
  one.due === other.due && (keepsAllWords(one, other) || keepsAllWords(other, one));

/** 0 when nothing suggests that `fresh` is `old` reworded. Otherwise, the higher the likelier. */
export function resemblance(old: TaskLine, fresh: TaskLine): number {
  const [before, after] = [wordSetOf(old).size, wordSetOf(fresh).size];
  const kept = wordsKept(old, fresh);
  const share = kept / Math.max(before, after);
  const sameNames = compareNames(old, fresh) === 'equal';
  const sameDue = !!old.due && old.due === fresh.due;
  const isBackedUp = sameNames && (sameDue || nameSetOf(old).size > 0);
  const isAlike = share > 0.5 || kept === Math.min(before, after) || (share === 0.5 && isBackedUp);
  if (!isAlike || (createdApart(old, fresh) && share < 1 && !old.rec)) return 0;
  return (
    kept / before + share + (Number(sameNames) + Number(sameDue)) / 4 + Number(readsAsRewording(old, fresh))
  );
}

export const lacksTick = (ours: TaskLine, theirs: TaskLine) => ours.completed && !theirs.completed;

export const hasTwinAmong = (lines: readonly TaskLine[], { raw }: TaskLine) =>
  lines.filter((line) => line.raw === raw).length > 1;
