/** How a line reads on a row: a title that is still a sentence, chips below it, and warnings. */
import { memoizeWeak } from '../../lib/collections';
import { possibleDays } from '../dates/spelling';
import type { TaskLine } from '../line/taskLine';
import { type Token, type TokenType, tokensOf, withoutTokens } from '../line/tokens';
import { type Span, readMarkdown } from './markdown';

// More than a row can show at any width.
const LONGEST_TITLE = 600;
const MOST_CHIPS = 12;

const SCHEDULE_KEYS = ['due', 't', 'rec', 'rem'];

/** Such a tag shows as a label or an icon, and is set by a picker. */
export const hasOwnControl = ({ key }: Token, task: TaskLine) =>
  SCHEDULE_KEYS.includes(key) || (key === 'pri' && task.completed);

export interface TitleSpan extends Span {
  type?: TokenType;
}

export interface TaskDisplay {
  spans: TitleSpan[];
  /** The title's plain words. */
  title: string;
  chips: { type: TokenType; text: string }[];
  warnings: string[];
}

export const clip = (text: string, length: number) =>
  text.length > length ? `${text.slice(0, length).replace(/[\ud800-\udbff]$/, '')}…` : text;

/** Splits text so that each project, context and tag is a span of its own. */
export function markTokens(span: Span): TitleSpan[] {
  if (span.code || span.href) return [span];
  const spans: TitleSpan[] = [];
  let from = 0;
  for (const { type, start, end } of tokensOf(span.text)) {
    spans.push(
      { ...span, text: span.text.slice(from, start) },
      { ...span, type, text: span.text.slice(start, end) },
    );
    from = end;
  }
  return [...spans, { ...span, text: span.text.slice(from) }].filter(({ text }) => text);
}

function dateFault(value: string): string {
  if (possibleDays(value).length > 1) return 'could be day or month first. Use YYYY-MM-DD';
  return /^\d{4}-\d\d-\d\d$/.test(value) ? 'is not a date in the calendar' : 'is not a date. Use YYYY-MM-DD';
}

function warningsOf(task: TaskLine, tokens: Token[]): string[] {
  const valueOf = (key: string) => tokens.find((token) => token.key === key)?.value;
  return SCHEDULE_KEYS.flatMap((key) => {
    const value = valueOf(key);
    if (value === undefined) return [];
    const tag = `${key}:${clip(value, 24)}`;
    if ((key === 'due' && !task.due) || (key === 't' && !task.start)) return `${tag} ${dateFault(value)}`;
    if (key === 'rec' && !task.rec) return `${tag} is not a repeat. Try rec:2w`;
    if (key === 'rem' && !task.reminder) return `${tag} is not a time. Try rem:09:30`;
    if (key === 'rem' && !valueOf('due')) return `${tag} needs a due date`;
    const rival = tokens.some((token) => token.key === key && token.value !== value);
    return rival ? `More than one ${key}: here. ${tag} counts` : [];
  });
}

export const displayOf = memoizeWeak((task: TaskLine): TaskDisplay => {
  const { text } = task;
  const tokens = tokensOf(text);
  const labelled = (token: Token) => hasOwnControl(token, task);

  let sentenceEnd = text.length;
  for (const token of [...tokens].reverse()) {
    if (text.slice(token.end, sentenceEnd).trim()) break;
    sentenceEnd = token.start;
  }
  // A line of nothing but tokens keeps them as its title.
  if (!text.slice(0, sentenceEnd).trim()) sentenceEnd = text.length;

  const leaving = tokens.filter((token) => labelled(token) || token.start >= sentenceEnd);
  const sentence = withoutTokens(text, leaving).trim() || text.trim() || task.raw.trim();
  const spans = readMarkdown(clip(sentence, LONGEST_TITLE).replace(/\s+/g, ' ')).flatMap(markTokens);
  const chips = new Map(
    leaving
      .filter((token) => !labelled(token))
      .map(({ type, start, end }) => [clip(text.slice(start, end), 60), type]),
  );

  return {
    spans,
    title: spans.map((span) => span.text).join(''),
    chips: [...chips].slice(0, MOST_CHIPS).map(([chip, type]) => ({ type, text: chip })),
    warnings: task.completed ? [] : warningsOf(task, tokens),
  };
});
