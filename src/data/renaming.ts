/** Filters and saved views follow a name when it is renamed, and back when that is undone, or they would come up empty. */
import { subtract } from '../lib/collections';
import type { UndoStep } from '../lists/dispatch';
import type { OpenList } from '../lists/openList';
import type { HistoryEntry } from '../todotxt/commands/historyEntry';
import { isName, sameName } from '../todotxt/line/names';
import { namesOf, parseLine } from '../todotxt/line/taskLine';
import { namesIn } from '../todotxt/views/nameGroups';
import { isExclusion, nameOfFilter } from '../todotxt/views/query';
import { openLists } from './services';
import { changePrefs } from './stored/listPrefs';
import { changeView, useSavedViews } from './stored/savedViews';

export const hasName = ({ lines }: OpenList, name: string) =>
  namesIn(lines).some((group) => sameName(group.name, name));

/** The undoing of a rename keeps its title, which is a name. */
function renameIn({
  outcome: { kind, title, value },
  changes: [change],
}: HistoryEntry): (string | undefined)[] {
  if (kind === 'renamed') return [title, value];
  if (!change || !isName(title) || (kind !== 'undone' && kind !== 'redone')) return [];
  const before = namesOf(parseLine(change.before ?? ''));
  const after = namesOf(parseLine(change.after ?? ''));
  return [subtract(before, after)[0], subtract(after, before)[0]];
}

export function followRename({ list, entry }: UndoStep[number]): void {
  const [from, to] = renameIn(entry);
  // Undoing a merge of two names leaves both in use.
  if (!from || !to || (hasName(list, from) && !sameName(from, to))) return;
  const renamed = (term: string) =>
    sameName(nameOfFilter(term), from) ? (isExclusion(term) ? '-' : '') + to : term;
  // What covers other lists too follows only if none of them has the old name.
  const isGone = !openLists.lists.some((each) => hasName(each, from));
  for (const { id } of isGone ? openLists.lists : [list]) {
    changePrefs(
      ({ filters }) => ({
        filters: Object.fromEntries(Object.entries(filters).map(([scope, own]) => [scope, own.map(renamed)])),
      }),
      id,
    );
  }
  for (const { id, listId, query, filters } of useSavedViews.getState().views) {
    if (isGone || listId === list.id)
      changeView(id, { query: query.replace(/\S+/g, renamed), filters: filters.map(renamed) });
  }
}
