/** A task gets a new id when it leaves a list and returns, or gains words elsewhere. This follows it across both. */
import { addToGroup, groupBy, memoizeWeak } from '../../lib/collections';
import { runAtOnce } from '../../lib/slices';
import { ONE_DAY_MS } from '../../lib/timing';
import { type LineChange, arrivalsIn } from '../../todotxt/commands/edits';
import {
  type HistoryEntry,
  formerLines,
  isExternal,
  isRecovery,
  stepsOf,
} from '../../todotxt/commands/historyEntry';
import { keyIgnoringTokens, readsAsRewording } from '../../todotxt/line/likeness';
import { type TaskLine, parseLine } from '../../todotxt/line/taskLine';
import { matchSurely } from './matching';

/** Gives a function from any id that a task has had to its latest. */
export const latestIdFinder = memoizeWeak((history: readonly HistoryEntry[]) => {
  const successors = new Map<number, number>();
  const leftAt = new Map<number, number>();
  const awayByWords = new Map<string, TaskLine[]>();

  for (const entry of history) {
    const { time, changes } = entry;
    const newLines = arrivalsIn(changes);
    for (const { id } of newLines) successors.delete(id);
    const arrivals = newLines.filter(
      ({ id }) => !leftAt.delete(id) && (isExternal(entry) || isRecovery(entry)),
    );
    for (const [words, lines] of groupBy(arrivals, keyIgnoringTokens)) {
      // After a day, the same words are more likely to be a new errand.
      const away = (awayByWords.get(words) ?? []).filter(
        ({ id, rec, due }) =>
          time - (leftAt.get(id) ?? -Infinity) < ONE_DAY_MS &&
          (!rec || lines.some((line) => line.due === due)),
      );
      for (const [id, line] of runAtOnce(matchSurely(away, lines)))
        if (leftAt.delete(id)) successors.set(id, line.id);
    }
    for (const { id, before, after, lookalike } of changes) {
      if (after !== null || before === null) continue;
      const successor = arrivals.find((line) => line.id === lookalike?.id);
      const isTaken = () => [...successors.values()].includes(successor?.id ?? 0);
      if (successor && readsAsRewording(parseLine(before), successor) && !isTaken())
        successors.set(id, successor.id);
      else {
        leftAt.set(id, time);
        for (const line of formerLines(stepsOf(history, id)))
          addToGroup(awayByWords, keyIgnoringTokens(line), line);
      }
    }
  }
  return (first: number) => {
    const ids = new Set([first]);
    for (const id of ids) ids.add(successors.get(id) ?? id);
    return [...ids].at(-1)!;
  };
});

/** The history with one id for each task. A rewording reads as an edit. */
export const withLastingIds = memoizeWeak((history: readonly HistoryEntry[]): readonly HistoryEntry[] => {
  const latestIdOf = latestIdFinder(history);
  return history.map((entry) => ({
    ...entry,
    changes: [...groupBy(entry.changes, ({ id }) => latestIdOf(id))].map(([id, [one, other]]): LineChange =>
      other
        ? { id, at: other.at, before: one!.before ?? other.before, after: one!.after ?? other.after }
        : { ...one!, id, copy: one!.copy && { ...one!.copy, id: latestIdOf(one!.copy.id) } },
    ),
  }));
});
