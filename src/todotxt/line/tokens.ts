/** The one scan of a line. It finds names and tags together with the markup that can hide them. */

export type TokenType = 'project' | 'context' | 'tag';

export interface TextRange {
  start: number;
  end: number;
}

/** A `+project`, `@context` or `key:value`, and where it stands in the text. */
export interface Token extends TextRange {
  type: TokenType;
  /** A tag's key in lower case; empty otherwise. */
  key: string;
  value: string;
}

/** Code, a labelled link or a phone number. Nothing inside one is a name or a tag. */
export interface Literal extends TextRange {
  text: string;
  /** Absent for code. */
  href?: string;
}

/** sleek writes this for a line break inside a task. */
export const LINE_BREAK = '\u0010';

export const ADDRESS_BODY = String.raw`(?:[^\s()\0\x10]|\([^\s()\0]*\)){1,2000}`;
export const SAFE_SCHEME = '(?:https?://|mailto:|tel:)';

const SIGN = /[+@:`[]/g;
const NEXT_SPACE = /[\s\x10]/g;
const SPACE = /[\s\x10]/;
const CODE = /(?<!\w)`([^`]+)`/y;
const LINK = new RegExp(String.raw`\[([^[\]]+)\]\((${SAFE_SCHEME}${ADDRESS_BODY})\)`, 'iy');
const PHONE = /\+(?!\d{4}-\d\d-\d\d\b)\d+(?:(?:[ .-]| ?\(\d+\) ?)\d+){0,6}(?![\w:/-])/y;
const ASCII_KEY = /^[a-z][\w.-]*$/;
const KEY = /^\p{L}[\p{L}\p{M}\p{N}_.-]*$/u;
const URL_SCHEMES = new Set(['mailto', 'tel', 'sms', 'geo', 'urn']);
const PUNCTUATION = '.,;:!?"\'”’»…。、，！？';
const OPENERS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

function spaceAt(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  return code === 32 || ((code < 32 || code > 126) && SPACE.test(text.charAt(index)));
}

/** The bounds of the word that touches `index`. */
export function wordStart(text: string, index: number): number {
  while (index > 0 && !spaceAt(text, index - 1)) index--;
  return index;
}

export function wordEnd(text: string, index: number): number {
  NEXT_SPACE.lastIndex = index;
  return NEXT_SPACE.test(text) ? NEXT_SPACE.lastIndex - 1 : text.length;
}

function matchAt(pattern: RegExp, text: string, index: number) {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

function markupAt(text: string, start: number): Literal | null {
  const [whole, label, href] = matchAt(text[start] === '`' ? CODE : LINK, text, start) ?? [];
  return whole && label ? { start, end: start + whole.length, text: label, href } : null;
}

function phoneNumberAt(text: string, start: number): Literal | null {
  const number = matchAt(PHONE, text, start)?.[0];
  if (!number) return null;
  const digits = number.replace(/\(0\)|\D/g, '');
  // `+2030 100 things` is a project and a count: no country code has four digits.
  const fewest = /^\+\d{4,6} /.test(number) ? 10 : 7;
  return digits.length < fewest
    ? null
    : { start, end: start + number.length, text: number, href: `tel:+${digits}` };
}

/** Where a token ends, short of any sentence punctuation and of marks that close something opened before it. */
function tokenEnd(text: string, start: number, end: number): number {
  if (text.charCodeAt(end - 1) > 96 && text.charCodeAt(end - 1) < 123) return end;
  const word = text.slice(start, end);
  let known = PUNCTUATION;
  for (; end > start; end--) {
    const mark = text.charAt(end - 1);
    if (known.includes(mark)) continue;
    const opener = OPENERS[mark];
    const closes = opener ? !word.includes(opener) : '*_'.includes(mark) && text.indexOf(mark) < start;
    if (!closes) break;
    known += mark;
  }
  return end;
}

const isTag = (key: string, value: string) =>
  value[0] !== ':' &&
  value[0] !== '*' &&
  !value.startsWith('//') &&
  (ASCII_KEY.test(key) || KEY.test(key)) &&
  !URL_SCHEMES.has(key);

/** Jumps from sign to sign, so plain words cost next to nothing and no word is visited twice. */
export function tokensOf(text: string, onLiteral?: (literal: Literal) => void): Token[] {
  const tokens: Token[] = [];
  // Only the first sign of a word can make it a token.
  let visitedUpTo = 0;
  SIGN.lastIndex = 0;
  while (SIGN.test(text)) {
    const at = SIGN.lastIndex - 1;
    const sign = text[at];
    const opensMarkup = sign === '`' || sign === '[';
    if (!opensMarkup && at < visitedUpTo) continue;
    const start = opensMarkup ? at : wordStart(text, at);
    const literal = opensMarkup ? markupAt(text, at) : sign === '+' && phoneNumberAt(text, at);
    if (literal) {
      onLiteral?.(literal);
      SIGN.lastIndex = literal.end;
    }
    if (SIGN.lastIndex > visitedUpTo) visitedUpTo = wordEnd(text, SIGN.lastIndex);
    if (literal || opensMarkup) continue;

    const end = tokenEnd(text, start, visitedUpTo);
    const value = text.slice(at + 1, end);
    if (!value || ((value[0] === '`' || value[0] === '[') && markupAt(text, at + 1))) continue;
    if (sign === ':') {
      const key = text.slice(start, at).toLowerCase();
      if (isTag(key, value)) tokens.push({ type: 'tag', key, value, start, end });
    } else if (start === at) {
      tokens.push({ type: sign === '+' ? 'project' : 'context', key: '', value, start, end });
    }
    if (tokens[tokens.length - 1]?.end === end) SIGN.lastIndex = end;
  }
  return tokens;
}

/** Takes ranges out of the text that they were found in, each with one space. Line breaks stay. */
export function withoutTokens(text: string, tokens: readonly TextRange[]): string {
  const isBlank = (index: number) => spaceAt(text, index) && text[index] !== LINE_BREAK;
  let kept = '';
  let from = 0;
  let atLineStart = true;
  for (const { start, end } of tokens) {
    if (start > from) atLineStart = text[start - 1] === LINE_BREAK;
    kept += text.slice(from, start > from && isBlank(start - 1) ? start - 1 : start);
    from = atLineStart && isBlank(end) ? end + 1 : end;
  }
  return kept + text.slice(from);
}
