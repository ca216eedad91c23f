export interface Span {
  text: string;
  bold?: boolean;
  italic?: boolean;
  code?: boolean;
  href?: string;
}

const ADDRESS = String.raw`(?:https?://|mailto:|tel:)(?:[^\s()]|\([^\s()]*\))+`;

// Code, a labelled link, a bare address, emphasis by stars, emphasis by underscores.
const MARKUP = new RegExp(
  [
    '`([^`]+)`',
    String.raw`\[([^[\]]+)\]\((${ADDRESS})\)`,
    String.raw`\b(${ADDRESS})(?<![.,;:!?'"*>])`,
    String.raw`(?<![\w*])(\*{1,3})(?![\s*])((?:[^*]|(?<=\s)\*{1,2}[^*\s][^*]*\*{1,2}(?=[^*]))+?)(?<!\s)\5(?!\*)`,
    String.raw`(?<![^\s("'])(_{1,3})(?![\s_])([^_]+)(?<!\s)\7(?![^\s.,;:!?)"'])`,
  ].join('|'),
  'gi',
);

/** Bold, italic, code and links. Anything else, an unsafe link included, stays as typed. */
export function readMarkdown(text: string, style: Omit<Span, 'text'> = {}): Span[] {
  const spans: Span[] = [];
  let from = 0;
  const plainUpTo = (end: number) => end > from && spans.push({ ...style, text: text.slice(from, end) });

  for (const match of text.matchAll(MARKUP)) {
    const [whole, code, label, href, address, stars, starred, bars, barred] = match;
    plainUpTo(match.index);
    from = match.index + whole.length;
    if (code) spans.push({ ...style, text: code, code: true });
    else if (label) spans.push(...readMarkdown(label, { ...style, href }));
    else if (address) spans.push({ href: address, ...style, text: address });
    else {
      const marks = (stars ?? bars ?? '').length;
      const emphasis = { ...style, ...(marks > 1 && { bold: true }), ...(marks !== 2 && { italic: true }) };
      spans.push(...readMarkdown(starred ?? barred ?? '', emphasis));
    }
  }
  plainUpTo(text.length);
  return spans;
}
