import { groupBy, indexById } from '../../lib/collections';
import { type Dispute, tasksWithIds } from '../../todotxt/commands/command';
import { type LineChange, arrivalsIn, refOf } from '../../todotxt/commands/edits';
import {
  type HistoryEntry,
  archivedIn,
  formerLines,
  stepsById,
  stepsOf,
} from '../../todotxt/commands/historyEntry';
import { wordsOf } from '../../todotxt/line/fields';
import {
  compareNames,
  keepsAllWords,
  keyIgnoringTokens,
  readsAsRewording,
  resemblance,
} from '../../todotxt/line/likeness';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { MOST_PAIRS_GUESSED } from './matching';

/**
 * Cards for lines that have come from elsewhere and read like a rewording of a task that has changed lately. No
 * alignment has had the two side by side: the task is archived, say, or the line comes from a conflict copy.
 */
export function cardsForLookalikes(
  changes: readonly LineChange[],
  lines: readonly TaskLine[],
  recent: readonly HistoryEntry[],
): Dispute[] {
  const pairs = changes.length * stepsById(recent).size;
  if (!pairs || pairs > MOST_PAIRS_GUESSED) return [];
  const arrivals = indexById(arrivalsIn(changes));
  const archived = archivedIn(recent);
  const changedLately = [...tasksWithIds(lines, [...stepsById(recent).keys()]), ...archived];

  return [...arrivals.values()].flatMap((their) => {
    const our = changedLately.find(
      (line) =>
        !arrivals.has(line.id) &&
        !(their.completed && archived.includes(line)) &&
        line.due === their.due &&
        line.creationDate === their.creationDate &&
        keyIgnoringTokens(line) !== keyIgnoringTokens(their) &&
        [line, ...formerLines(stepsOf(recent, line.id))].some(
          (version) =>
            readsAsRewording(version, their) ||
            (!!line.rec &&
              !!their.rec &&
              compareNames(line, their) === 'equal' &&
              resemblance(line, their) > 0),
        ),
    );
    if (!our) return [];
    // What only one of them has counts as its change, so that making one task of them keeps it all.
    const base = wordsOf(keepsAllWords(our, their) ? our : their);
    return { base, ours: refOf(our), theirs: their.raw, lookalike: refOf(their) };
  });
}

/** Keeps the first card that asks about each pair of lines. */
export function oneCardPerPair(cards: readonly Dispute[]): Dispute[] {
  const pairOf = (card: Dispute) => (card.lookalike ? [card.ours.id, card.lookalike.id].sort().join() : card);
  return [...groupBy(cards, pairOf).values()].map(([first]) => first!);
}
