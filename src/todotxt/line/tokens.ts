export type TokenType = 'project' | 'context' | 'tag';

/** A `+project`, `@context` or `key:value`, and where it stands in the text. */
export interface Token {
  type: TokenType;
  /** A tag's key in lower case; empty otherwise. */
  key: string;
  value: string;
  start: number;
  end: number;
}

const SIGN = /[+@:]/g;
const NEXT_SPACE = /\s/g;
const SPACE = /\s/;
const ASCII_KEY = /^[a-z][\w.-]*$/;
const KEY = /^\p{L}[\p{L}\p{M}\p{N}_.-]*$/u;
const URL_SCHEMES = new Set(['mailto', 'tel', 'sms', 'geo', 'urn']);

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

const isTag = (key: string, value: string) =>
  value !== '' &&
  value[0] !== ':' &&
  !value.startsWith('//') &&
  (ASCII_KEY.test(key) || KEY.test(key)) &&
  !URL_SCHEMES.has(key);

/** Jumps from sign to sign, so plain words cost next to nothing and no word is visited twice. */
export function tokensOf(text: string): Token[] {
  const tokens: Token[] = [];
  SIGN.lastIndex = 0;
  while (SIGN.test(text)) {
    const at = SIGN.lastIndex - 1;
    const start = wordStart(text, at);
    const end = wordEnd(text, at);
    const value = text.slice(at + 1, end);
    if (text[at] === ':') {
      const key = text.slice(start, at).toLowerCase();
      if (isTag(key, value)) tokens.push({ type: 'tag', key, value, start, end });
    } else if (start === at && value) {
      tokens.push({ type: text[at] === '+' ? 'project' : 'context', key: '', value, start, end });
    }
    SIGN.lastIndex = end;
  }
  return tokens;
}

/** Takes tokens out of the text that they were found in, each with one space. */
export function withoutTokens(text: string, tokens: readonly Pick<Token, 'start' | 'end'>[]): string {
  let kept = '';
  let from = 0;
  for (const { start, end } of tokens) {
    const leads = kept === '' && start === from;
    if (!leads) kept += text.slice(from, spaceAt(text, start - 1) ? start - 1 : start);
    from = leads && spaceAt(text, end) ? end + 1 : end;
  }
  return kept + text.slice(from);
}
