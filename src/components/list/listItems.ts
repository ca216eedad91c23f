import type { Section } from '../../todotxt/views/sections';

/** A section's title, or one of its lines. */
export interface ListItem<Line> {
  section: Section<Line>;
  line: Line | null;
}

export function listItems<Line>(sections: readonly Section<Line>[], isFolded?: (key: string) => boolean) {
  const items: ListItem<Line>[] = [];
  for (const section of sections) {
    if (section.title) items.push({ section, line: null });
    if (!isFolded?.(section.key)) for (const line of section.lines) items.push({ section, line });
  }
  return items;
}
