/** How a line reads on a row: a title that is still a sentence, chips below it, and warnings. */
import { memoizeWeak } from '../../lib/collections';
import { clip } from '../../lib/text';
import { type TaskLine, parseLine } from '../line/taskLine';
import { LINE_BREAK, type Token, type TokenType, tokensOf, withoutTokens } from '../line/tokens';
import { type Span, readMarkdown } from './markdown';
import { CHECKED_KEYS, warningsOf } from './warnings';

// More than a row can show at any width.
const LONGEST_TITLE = 600;
const LONGEST_SHORT_TITLE = 60;
const MOST_CHIPS = 12;

/** Such a tag shows as a label or an icon, and is set by a picker. */
export function hasOwnControl({ key }: Token, { completed, rec, was }: TaskLine): boolean {
  if (key === 'on' || key === 'until') return !!rec?.[key];
  return CHECKED_KEYS.includes(key) || (key === 'pri' && completed) || (key === 'was' && !!was);
}

export interface TaskDisplay {
  spans: Span[];
  /** The title's plain words, on one line. */
  title: string;
  chips: { type: TokenType; text: string }[];
  warnings: string[];
}

export const displayOf = memoizeWeak((task: TaskLine): TaskDisplay => {
  const text = task.text.replaceAll(LINE_BREAK, '\n');
  const tokens = tokensOf(text);
  const labelled = (token: Token) => hasOwnControl(token, task);

  let sentenceEnd = text.length;
  for (const token of [...tokens].reverse()) {
    if (/[^\s,;]/.test(text.slice(token.end, sentenceEnd))) break;
    sentenceEnd = token.start;
  }
  // A line of nothing but tokens keeps them as its title.
  if (!text.slice(0, sentenceEnd).trim()) sentenceEnd = text.length;

  const inSentence = tokens.filter((token) => token.start < sentenceEnd && labelled(token));
  const sentence =
    withoutTokens(task.text.slice(0, sentenceEnd), inSentence).trim() || text.trim() || task.raw;
  const tidied = clip(sentence, LONGEST_TITLE).replace(/[\s\x10]+/g, (gap) =>
    gap.includes(LINE_BREAK) ? '\n' : ' ',
  );
  const spans = readMarkdown(tidied.trim());
  const chips = new Map(
    tokens
      .filter((token) => token.start >= sentenceEnd && !labelled(token))
      .map(({ type, start, end }) => [clip(text.slice(start, end), 60), type]),
  );

  return {
    spans,
    title: spans
      .map((span) => span.text)
      .join('')
      .replaceAll('\n', ' '),
    chips: [...chips].slice(0, MOST_CHIPS).map(([chip, type]) => ({ type, text: chip })),
    warnings: task.completed ? [] : warningsOf(task, tokens),
  };
});

/** A line's title as a toast or a banner names it. */
export const shortTitle = (raw: string) => clip(displayOf(parseLine(raw)).title, LONGEST_SHORT_TITLE);
