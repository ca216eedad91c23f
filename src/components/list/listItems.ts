import type { Section } from '../../todotxt/views/sections';

/** A section's title, or one of its lines. */
export interface ListItem<Line> {
  section: Section<Line>;
  line: Line | null;
}

const sectionNumbers = new Map<string, number>();
const IDS_IN_SECTION = 2 ** 32;

/** A task can be in several sections. A browser's list looks up every item's key, and numbers are quicker than text. */
export function keyOfItem({ section, line }: ListItem<{ id: number }>): number {
  let number = sectionNumbers.get(section.key);
  if (number === undefined) sectionNumbers.set(section.key, (number = sectionNumbers.size));
  return number * IDS_IN_SECTION + (line ? line.id : IDS_IN_SECTION / 2);
}

export function listItems<Line>(sections: readonly Section<Line>[], isFolded?: (key: string) => boolean) {
  const items: ListItem<Line>[] = [];
  for (const section of sections) {
    if (section.title) items.push({ section, line: null });
    if (!isFolded?.(section.key)) for (const line of section.lines) items.push({ section, line });
  }
  return items;
}
