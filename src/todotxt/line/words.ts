/** The text field of Task detail holds a line's text without the tags that have controls of their own. */
import type { Day } from '../dates/days';
import { hasOwnControl } from '../display/display';
import { faultOf } from '../display/warnings';
import { appendWord, setText } from './lineEdits';
import { type TaskLine, parseLine } from './taskLine';
import { LINE_BREAK, tokensOf, withoutTokens } from './tokens';
import { editedLines, untouchedText } from './typing';

const controlledTags = (task: TaskLine) => tokensOf(task.text).filter((token) => hasOwnControl(token, task));

export const wordsToEdit = (task: TaskLine) => withoutTokens(task.text, controlledTags(task));

export const hasWords = (raw: string) => wordsToEdit(parseLine(raw)).trim() !== '';

/** The line with other words. Each tag keeps its place if the words before it, or those after it, still stand. */
export function reworded(task: TaskLine, words: string, today: Day): string {
  const tags = controlledTags(task);
  const old = wordsToEdit(task);
  if (words === old) return task.raw;
  // Only a value that can be read takes the place of the line's own. A bad one stands after it, with a warning.
  const typedTags = tokensOf(
    editedLines(untouchedText(words.replaceAll(LINE_BREAK, ' ')), '', today)[0] ?? '',
  );
  const typedKeys = typedTags.filter((tag) => !faultOf(tag)).map(({ key }) => key);
  const firstFaulty = tokensOf(words).find((tag) => faultOf(tag) && !typedKeys.includes(tag.key))?.start;
  let text = words;
  let ending = '';
  let limit = words.length;

  for (const [nth, tag] of [...tags.entries()].reverse()) {
    if (typedKeys.includes(tag.key)) continue;
    const spelled = task.text.slice(tag.start, tag.end);
    const before = withoutTokens(task.text.slice(0, tag.start), tags.slice(0, nth));
    const after = old.slice(before.length);
    let at = -1;
    if (after.trim() && words.startsWith(before)) at = before.length;
    else if (after.trim() && words.endsWith(` ${after}`)) at = words.length - after.length;

    if (firstFaulty !== undefined && (at < 0 || at > Math.min(limit, firstFaulty)))
      at = Math.min(limit, firstFaulty);
    if (at < 0 || at > limit) ending = `${spelled} ${ending}`.trim();
    else text = `${text.slice(0, (limit = at))}${spelled} ${text.slice(at)}`;
  }
  return setText(task.raw, ending ? appendWord(text, ending) : text);
}
