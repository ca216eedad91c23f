/** How often a name is used is counted from the files. Only when it was last typed has to be stored. */
import * as v from 'valibot';
import { memoizeWeak, subtract } from '../../lib/collections';
import type { Tail } from '../../saving/files/archiveFile';
import { linesOf } from '../../saving/files/fileText';
import type { LineChange } from '../../todotxt/commands/edits';
import { nameKey } from '../../todotxt/line/names';
import { type TaskLine, namesOf, parseLine, parseLines } from '../../todotxt/line/taskLine';
import { rankedNames } from '../../todotxt/views/suggestions';
import { useCurrentList } from '../listStates';
import { storedState } from './storedState';

const MOST_KEPT = 500;

const FORMAT_1 = v.object({ index: v.array(v.object({ token: v.string(), lastUsed: v.number() })) });

export const useSuggestionIndex = storedState(
  'suggestions',
  v.object({ lastUsed: v.fallback(v.record(v.string(), v.number()), {}) }),
  (stored) =>
    v.is(FORMAT_1, stored) && {
      lastUsed: Object.fromEntries(stored.index.map(({ token, lastUsed }) => [nameKey(token), lastUsed])),
    },
);

export function noteTypedNames(changes: readonly LineChange[]): void {
  const namesOfLine = (raw: string | null) => namesOf(parseLine(raw ?? ''));
  const typed = changes
    .slice(0, MOST_KEPT)
    .flatMap(({ before, after }) => subtract(namesOfLine(after), namesOfLine(before)));
  if (!typed.length) return;
  const entries = Object.entries({
    ...useSuggestionIndex.getState().lastUsed,
    ...Object.fromEntries(typed.map((name) => [nameKey(name), Date.now()])),
  });
  useSuggestionIndex.setState({
    lastUsed: Object.fromEntries(entries.sort(([, one], [, other]) => other - one).slice(0, MOST_KEPT)),
  });
}

const NO_TASKS: readonly TaskLine[] = [];

const tasksInTail = memoizeWeak((tail: Tail) => parseLines(linesOf(tail.text)));

/** The names in the current list and the end of its archive, best first. Nothing is counted unless `wanted`. */
export function useKnownNames(wanted: boolean): string[] {
  const lines = useCurrentList((list) => (wanted ? list.lines : NO_TASKS));
  const tail = useCurrentList((list) => (wanted ? list.archiveTail : null));
  const lastUsed = useSuggestionIndex((index) => index.lastUsed);
  return rankedNames([lines, tail ? tasksInTail(tail) : NO_TASKS], lastUsed);
}
