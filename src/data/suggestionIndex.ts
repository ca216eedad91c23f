import { subtract } from '../lib/collections';
import type { Effect } from '../todotxt/commands/edits';
import { type TaskLine, namesOf } from '../todotxt/line/taskLine';
import { type SuggestionIndex, learnFromFile, learnFromTyping } from '../todotxt/views/suggestions';
import { isListOf, isShaped, isText, storedState } from './storedState';

export const useSuggestions = storedState<{ index: SuggestionIndex }>(
  'suggestions',
  { index: [] },
  { index: isListOf(isShaped({ token: isText, useCount: Number.isFinite, lastUsed: Number.isFinite })) },
);

function learn(lesson: (index: SuggestionIndex) => SuggestionIndex) {
  const known = useSuggestions.getState().index;
  const index = lesson(known);
  if (index !== known) useSuggestions.setState({ index });
}

export const learnNamesIn = (tasks: readonly TaskLine[]) => learn((index) => learnFromFile(index, tasks));

export function learnTypedNames(effects: readonly Effect[]): void {
  const typed = effects.flatMap(({ before, after }) =>
    subtract(after ? namesOf(after) : [], before ? namesOf(before) : []),
  );
  if (typed.length) learn((index) => learnFromTyping(index, typed, Date.now()));
}
