import { groupBy, memoizeWeak } from '../../lib/collections';
import type { Day } from '../dates/days';
import { completionDateOf, parseLine } from '../line/taskLine';
import { findLines } from './query';
import type { Section } from './sections';

/** A line of done.txt. There may be 100,000, so only those that come into view are parsed. */
export interface ArchivedLine {
  id: number;
  raw: string;
  day: Day | null;
}

export const archivedLines = (raws: readonly string[]) =>
  raws.map((raw, id): ArchivedLine => ({ id, raw, day: completionDateOf(raw) }));

/** Newest first, within a day too. Lines without a completion date come last. */
export function archiveSections(lines: readonly ArchivedLine[]): Section<ArchivedLine>[] {
  const days = groupBy(lines, (line) => line.day ?? '');
  return [...days.keys()]
    .sort()
    .reverse()
    .map((day) => ({ key: day, title: day || 'No date', lines: days.get(day)?.reverse() ?? [] }));
}

const taskOf = memoizeWeak(({ raw }: ArchivedLine) => parseLine(raw, 0));

export const findArchived = (lines: readonly ArchivedLine[], query: string, today: Day) =>
  findLines(lines, { query, filters: [] }, today, taskOf);
