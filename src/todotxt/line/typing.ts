/** Turns what was typed into what is saved. */
import type { Day } from '../dates/days';
import { readTypedDay } from '../dates/spelling';
import { nameKey } from '../views/matching';
import { appendWord, setCreationDate, setTag } from './lineEdits';
import { namesOf, parseLine, splitLines, tagOf } from './taskLine';

export function expandTypedDays(raw: string, today: Day): string {
  const task = parseLine(raw);
  return ['due', 't'].reduce((line, key) => {
    const day = readTypedDay(tagOf(task, key) ?? '', today);
    return day ? setTag(line, key, day) : line;
  }, raw);
}

/** What the screen gives to a task that is added on it. */
export interface Inherited {
  dueToday?: boolean;
  names?: readonly string[];
}

export function capturedLines(
  typed: string,
  today: Day,
  addCreationDate: boolean,
  inherited: Inherited = {},
) {
  const lines = splitLines(typed).filter((line) => !/^\s*\([a-z]\)\s*$/i.test(line));
  return lines.map((line) => {
    let raw = expandTypedDays(line.trim(), today).replace(/^\([a-z]\) /, (mark) => mark.toUpperCase());
    const task = parseLine(raw);
    if (task.completed) return raw;
    const present = namesOf(task).map(nameKey);
    for (const name of inherited.names ?? [])
      if (!present.includes(nameKey(name))) raw = appendWord(raw, name);
    if (inherited.dueToday && !tagOf(task, 'due')) raw = setTag(raw, 'due', today);
    return addCreationDate && !task.creationDate ? setCreationDate(raw, today) : raw;
  });
}

export const editedLines = (typed: string, today: Day) =>
  splitLines(typed).map((raw) => expandTypedDays(raw, today));
