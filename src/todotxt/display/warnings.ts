import { clip } from '../../lib/text';
import { readRecurrence, readTypedRecurrence, repeatTags } from '../dates/repeatRule';
import { possibleDays, readClock, readDay } from '../dates/spelling';
import { type TaskLine, tagOf } from '../line/taskLine';
import type { Token } from '../line/tokens';

function dateFault(value: string): string {
  if (possibleDays(value).length > 1) return 'could be day or month first. Use YYYY-MM-DD';
  return /^\d{4}-\d\d-\d\d$/.test(value) ? 'is not a date in the calendar' : 'is not a date. Use YYYY-MM-DD';
}

/** Why the value of `due:`, `t:`, `rec:` or `rem:` cannot be read, or null if it can. */
export function faultOf({ key, value }: Pick<Token, 'key' | 'value'>): string | null {
  if (key === 'due' || key === 't') return readDay(value) ? null : dateFault(value);
  if (key === 'rem') return readClock(value) || /^off$/i.test(value) ? null : 'is not a time. Try rem:09:30';
  if (key !== 'rec' || readRecurrence(value)) return null;
  const meant = readTypedRecurrence(value);
  return `is not a repeat. Try ${meant ? repeatTags(meant) : 'rec:2w'}`;
}

export const CHECKED_KEYS = ['due', 't', 'rec', 'rem'];

export function warningsOf(task: TaskLine, tokens: readonly Token[]): string[] {
  const shown = ({ key, value }: Token) => `${key}:${clip(value, 24)}`;
  return CHECKED_KEYS.flatMap((key) => {
    const tags = tokens.filter((token) => token.key === key);
    const [first] = tags;
    if (!first) return [];
    const faulty = tags.find(faultOf);
    if (faulty) return `${shown(faulty)} ${faultOf(faulty)}`;
    if (tags.some(({ value }) => value !== first.value))
      return `More than one ${key}: here. ${shown(first)} counts`;
    const { reminder, due, start, was } = task;
    if (key === 'rem' && reminder && !tagOf(task, 'due')) return `${shown(first)} needs a due date`;
    return key === 't' && start && due && !was && start > due ? 'Starts after its due date' : [];
  });
}
