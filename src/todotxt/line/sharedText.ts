/** Text from another app, as one line for the add field. */
import { splitLines } from './taskLine';

export const LONGEST_SHARED_TEXT = 10_000;

export interface SharedText {
  title?: string | null;
  text?: string | null;
  url?: string | null;
}

const IS_ADDRESS = /^https?:\/\/\S+$/i;

/** A link that has a title becomes `[title](address)`. */
export function lineOfShare(shared: SharedText): string {
  const [title = '', text = '', url = ''] = [shared.title, shared.text, shared.url].map((part) =>
    part?.replaceAll('\0', '').trim(),
  );
  // Many apps put the link in the text, alone or on the line below its title.
  const lines = splitLines(text).map((line) => line.trim());
  const inText = !url && lines.length <= 2 && IS_ADDRESS.test(lines.at(-1) ?? '') ? lines.pop() : undefined;
  const address = inText ?? url;
  const words = lines.filter((line) => line !== title && line !== address).join('\n');
  if (!IS_ADDRESS.test(address))
    return [words.includes(title) ? '' : title, words, address].filter(Boolean).join(' ');

  const label = (title || words).replace(/\s+/g, ' ').replaceAll('[', '(').replaceAll(']', ')');
  const link = label ? `[${label}](${address.replaceAll('(', '%28').replaceAll(')', '%29')})` : address;
  return title && words ? `${words} ${link}` : link;
}
