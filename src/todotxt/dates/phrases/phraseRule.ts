import type { Clock, Day } from '../days';
import type { Recurrence } from '../repeatRule';

/** What a few words say. A phrase is put together from one or more of these. */
export interface Meaning {
  day?: Day;
  /** With `day`, the first day of a range. */
  start?: Day;
  /** `day` was given only as a weekday. */
  isWeekdayOnly?: boolean;
  clock?: Clock;
  /** The clock's hour was given without am or pm, and is as spoken. */
  isHalfDayOpen?: boolean;
  partOfDay?: 'morning' | 'afternoon' | 'evening' | 'night';
  rec?: Recurrence;
}

export interface PhraseContext {
  now: Date;
  today: Day;
  /** The text on either side of the match, in lower case. */
  before: string;
  after: string;
}

/**
 * `read` answers null where the words are just words, and `unclear` where they are about a date that it cannot
 * be sure of. Then nothing is offered at all, since the rest alone would be wrong.
 */
export interface PhraseRule {
  pattern: RegExp;
  read(groups: string[], context: PhraseContext): Meaning | 'unclear' | null;
}

/** Matches whole words only, and none that is part of a path, a price, a longer number or a possessive. */
export const phraseRule = (source: string, read: PhraseRule['read']): PhraseRule => ({
  pattern: new RegExp(String.raw`(?<![^\s(,;])(?:${source})(?![^\s.,;:!?)]|[.,:]\w)`, 'g'),
  read,
});
