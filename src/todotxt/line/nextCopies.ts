/** Recognises the next copies that ticks of a repeat have left among other lines. */
import { groupBy, memoizeWeak } from '../../lib/collections';
import { copyMadeBy, nextCopy } from '../dates/recurrence';
import { compareNames, keyIgnoringTokens, resemblance } from './likeness';
import { complete } from './lineEdits';
import { nameKey } from './names';
import { type TaskLine, namesOf, parseLine, tagOf } from './taskLine';

const dayOfLine = ({ due, start, was }: TaskLine) => was ?? due ?? start ?? '';

/** 0 unless `line` could be the copy that ticking `done` made. `given` is that copy as we would write it. */
function copyLikelihood(done: TaskLine, given: TaskLine, line: TaskLine): number {
  if (line.id === done.id || (line.creationDate && line.creationDate < done.completionDate!)) return 0;
  const names = compareNames(done, line);
  const sameDay = dayOfLine(line) === dayOfLine(given);
  const sameWords = keyIgnoringTokens(line) === keyIgnoringTokens(done);
  const isSameOccurrence = !sameDay && dayOfLine(line) === dayOfLine(done);
  const madeThen = line.creationDate === done.completionDate && !isSameOccurrence;
  const fits = sameWords ? sameDay || madeThen : madeThen && resemblance(done, line) > 0;
  if (!fits || names === 'different') return 0;
  return 1 + 4 * Number(sameWords) + 2 * Number(names === 'equal') + Number(sameDay);
}

// Reworded copies are found by comparing with every candidate, which a bulk change could not afford.
const MOST_COMPARED = 200;

/**
 * Gives a function from a line to that line and its next copies among `lines`, in order. Each copy is given
 * out once, and only to a tick that no other done line among `ticks` has a better claim to.
 */
export function copyChainFinder(lines: readonly TaskLine[], ticks: readonly TaskLine[] = []) {
  const repeats = lines.filter(({ rec }) => rec);
  const byWords = groupBy(repeats, keyIgnoringTokens);
  const givenBy = memoizeWeak((done: TaskLine) => parseLine(copyMadeBy(done) ?? ''));
  const likelihood = (done: TaskLine, line: TaskLine) =>
    givenBy(done).rec ? copyLikelihood(done, givenBy(done), line) : 0;
  const rivals = groupBy(
    ticks.filter(({ rec, completed }) => rec && completed),
    keyIgnoringTokens,
  );
  const taken = new Set<TaskLine>();

  function takeCopyOf(done: TaskLine): TaskLine | undefined {
    let best: { line?: TaskLine; score: number } = { score: 0 };
    for (const line of repeats.length > MOST_COMPARED
      ? (byWords.get(keyIgnoringTokens(done)) ?? [])
      : repeats) {
      const score = taken.has(line) ? 0 : likelihood(done, line);
      // A repeat ticked twice in a day can leave two copies with one date. The ticked one came first.
      const wins =
        score > best.score || (score > 0 && score === best.score && line.completed && !best.line?.completed);
      const isClaimed = (rival: TaskLine) => !taken.has(rival) && likelihood(rival, line) > score;
      if (wins && !rivals.get(keyIgnoringTokens(line))?.some(isClaimed)) best = { line, score };
    }
    return best.line;
  }

  return (first: TaskLine): TaskLine[] => {
    const chain: TaskLine[] = [];
    for (
      let line: TaskLine | undefined = first;
      line;
      line = line.rec && line.completed ? takeCopyOf(line) : undefined
    ) {
      taken.add(line);
      chain.push(line);
    }
    return chain;
  };
}

/** The done line that `fresh` implies, if it reads as the next copy of the open task `old`. */
export function tickImpliedBy(old: TaskLine, fresh: TaskLine): TaskLine | null {
  const day = fresh.creationDate;
  if (old.completed || !fresh.rec || !day || day < (old.creationDate ?? '')) return null;
  const copy = nextCopy(old, day);
  return copy && dayOfLine(parseLine(copy)) === dayOfLine(fresh) ? parseLine(complete(old.raw, day)) : null;
}

/** Equal for every occurrence of one repeat. */
export const seriesKey = (task: TaskLine) =>
  `${keyIgnoringTokens(task)} ${namesOf(task).map(nameKey).sort().join()} ${tagOf(task, 'rec')}`;
