import { clip } from '../../lib/text';
import { ADDRESS_BODY, SAFE_SCHEME, type TextRange, type TokenType, tokensOf } from '../line/tokens';

export interface Span {
  text: string;
  bold?: boolean;
  italic?: boolean;
  code?: boolean;
  href?: string;
  /** Set for a project, a context or a tag. */
  type?: TokenType;
}

type SpanStyle = Omit<Span, 'text'>;

// No line holds this character, so it can stand for a token or a literal while emphasis is read around it.
const PLACEHOLDER = '\0';
const LONGEST_ADDRESS = 36;

// An address, an email address, emphasis by stars, emphasis by underscores.
const MARKUP = new RegExp(
  [
    String.raw`\b((?:${SAFE_SCHEME}|www\.(?=[\w-]+\.\w))${ADDRESS_BODY})(?<![.,;:!?'"*>])`,
    String.raw`(?<![\w.+:/-])([a-z\d][\w.+-]*@[a-z\d-]+(?:\.[a-z\d-]+)*\.[a-z]{2,})\b`,
    String.raw`(?<![\w*])(\*{1,3})(?![\s*])((?:[^*]|(?<=\s)\*{1,2}[^*\s][^*]*\*{1,2}(?=[^*]))+?)(?<!\s)\3(?!\*)`,
    String.raw`(?<![^\s("'])(_{1,3})(?![\s_])([^_]+)(?<!\s)\5(?![^\s.,;:!?)"'])`,
  ].join('|'),
  'gi',
);

/** A long address shows its host and the start of its path. */
function addressLabel(address: string): string {
  if (address.length <= LONGEST_ADDRESS) return address;
  const [, host = '', path = ''] = /^(?:https?:\/\/)?(?:www\.)?([^/?#]*)(.*)/i.exec(address) ?? [];
  return host + clip(path, Math.max(8, LONGEST_ADDRESS - 8 - host.length));
}

/** The text with each token and literal swapped for a placeholder, and the spans that those stand for. */
function withPlaceholders(text: string, style: SpanStyle) {
  const found: (TextRange & { spans: Span[] })[] = [];
  const tokens = tokensOf(text, ({ text: label, href, ...range }) => {
    found.push({ ...range, spans: [href ? { text: label, href } : { text: label, code: true }] });
  });
  for (const { type, start, end } of style.href ? [] : tokens)
    found.push({ start, end, spans: [{ text: text.slice(start, end), type }] });
  found.sort((one, other) => one.start - other.start);

  let masked = '';
  let from = 0;
  for (const part of found) {
    const [{ text: label, href }] = part.spans as [Span];
    if (text[part.start] === '[') part.spans = readMarkdown(label, { href });
    masked += text.slice(from, part.start) + PLACEHOLDER;
    from = part.end;
  }
  return { masked: masked + text.slice(from), hidden: found.map(({ spans }) => spans) };
}

/** Bold, italic, code, links, names and tags. Anything else, an unsafe link included, stays as typed. */
export function readMarkdown(text: string, outer: SpanStyle = {}): Span[] {
  const { masked, hidden } = withPlaceholders(text, outer);
  const spans: Span[] = [];

  function addPlain(part: string, style: SpanStyle) {
    part.split(PLACEHOLDER).forEach((plain, index) => {
      if (index) spans.push(...(hidden.shift() ?? []).map((span) => ({ ...span, ...style })));
      if (plain) spans.push({ ...style, text: plain });
    });
  }

  function addMarkedUp(part: string, style: SpanStyle) {
    let from = 0;
    for (const match of part.matchAll(MARKUP)) {
      const [whole, address, email, stars, starred, bars, barred] = match;
      addPlain(part.slice(from, match.index), style);
      from = match.index + whole.length;
      if (address)
        spans.push({ href: address.replace(/^www\./i, 'https://$&'), ...style, text: addressLabel(address) });
      else if (email) spans.push({ href: `mailto:${email}`, ...style, text: email });
      else {
        const marks = (stars ?? bars ?? '').length;
        addMarkedUp(starred ?? barred ?? '', {
          ...style,
          ...(marks > 1 && { bold: true }),
          ...(marks !== 2 && { italic: true }),
        });
      }
    }
    addPlain(part.slice(from), style);
  }

  addMarkedUp(masked, outer);
  return spans;
}
