/** A line seen as fields that change independently of each other. */
import { complete, priorityWhenOpen, reopen, replaceTokens, setCreationDate, setPriority } from './lineEdits';
import { nameKey } from './names';
import { type TaskLine, isCompleted, parseLine } from './taskLine';
import { type Token, tokensOf, withoutTokens } from './tokens';

/** One of the five named here, a name such as `+house`, or a tag's key with its colon, such as `rem:`. */
export type Field = 'done' | 'priority' | 'created' | 'words' | 'schedule' | (string & {});

// Half of one side's dates with half of the other's would be a schedule that nobody chose.
const SCHEDULE_KEYS = ['due', 't', 'rec', 'on', 'was'];

const spelled = (text: string, { start, end }: Token) => text.slice(start, end);

/** The text without its names and tags. */
export const wordsOf = ({ text }: TaskLine) =>
  withoutTokens(text, tokensOf(text)).replace(/\s+/g, ' ').trim();

const asOpen = (raw: string) => (isCompleted(raw) ? reopen(raw) : raw);

export function fieldsOf(raw: string): Map<Field, string> {
  const open = parseLine(asOpen(raw));
  const fields = new Map<Field, string>([['words', wordsOf(open)]]);
  // The completion date is left out, so that two ticks on different days agree.
  if (isCompleted(raw)) fields.set('done', 'x');
  if (open.priority) fields.set('priority', open.priority);
  if (open.creationDate) fields.set('created', open.creationDate);
  const tokens = tokensOf(open.text).sort(
    (one, other) => SCHEDULE_KEYS.indexOf(one.key) - SCHEDULE_KEYS.indexOf(other.key),
  );
  for (const token of tokens) {
    const { type, key, value } = token;
    if (type !== 'tag') fields.set(nameKey(spelled(open.text, token)), value);
    else {
      const field = SCHEDULE_KEYS.includes(key) ? 'schedule' : `${key}:`;
      fields.set(field, `${fields.get(field) ?? ''} ${key}:${value}`);
    }
  }
  return fields;
}

export function changedFields(from: string, to: string): Field[] {
  if (from === to) return [];
  const [before, after] = [fieldsOf(from), fieldsOf(to)];
  return [...new Set([...before.keys(), ...after.keys()])].filter(
    (field) => before.get(field) !== after.get(field),
  );
}

/** `target` with these fields as `source` has them. Tokens are edited in place, so all other bytes stay. */
export function takeFields(target: string, source: string, fields: readonly Field[]): string {
  if (!fields.length) return target;
  const wanted = new Set(fields);
  // Words cannot be moved between lines without losing where the tokens stand, so the rest moves instead.
  if (wanted.has('words'))
    return takeFields(
      source,
      target,
      changedFields(source, target).filter((field) => !wanted.has(field)),
    );

  let raw = wanted.has('done') ? asOpen(target) : target;
  const from = asOpen(source);
  const takeTokens = (isChosen: (text: string, token: Token) => boolean) => {
    const chosenIn = (text: string) => tokensOf(text).filter((token) => isChosen(text, token));
    raw = replaceTokens(
      raw,
      chosenIn(raw),
      chosenIn(from).map((token) => spelled(from, token)),
    );
  };
  for (const type of ['project', 'context']) {
    takeTokens((text, token) => token.type === type && wanted.has(nameKey(spelled(text, token))));
  }
  const keys = fields.flatMap((field) =>
    field === 'schedule' ? SCHEDULE_KEYS : field.endsWith(':') ? field.slice(0, -1) : [],
  );
  for (const key of keys) takeTokens((_, token) => token.key === key);

  const { completed, completionDate, creationDate } = parseLine(source);
  if (wanted.has('created')) raw = setCreationDate(raw, creationDate);
  if (wanted.has('priority')) raw = setPriority(raw, priorityWhenOpen(source));
  return wanted.has('done') && completed ? complete(raw, completionDate) : raw;
}
