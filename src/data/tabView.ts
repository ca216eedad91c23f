/** What a tab shows: its tasks, its search and filters, and their order. */
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { memoizeWeak } from '../lib/collections';
import type { OpenList } from '../lists/openList';
import { joinLines } from '../lists/syncRemindersAndWidgets';
import type { Day } from '../todotxt/dates/days';
import type { TaskLine } from '../todotxt/line/taskLine';
import { isUpcoming } from '../todotxt/views/agenda';
import { findTasks, queryText } from '../todotxt/views/query';
import { type Grouping, isForToday, trailingSectionOf } from '../todotxt/views/sections';
import type { SortOrder } from '../todotxt/views/sorting';
import type { TabId } from '../todotxt/views/tabs';
import { useWhileInView } from '../ui/inView';
import { type ArrangedList, useArranged } from './arrangedTasks';
import { useCalendar } from './calendar';
import { finishEditing } from './editing';
import { currentList, listWithId, useCurrentListId } from './listStates';
import { navigationRef, showTab } from './navigation';
import { stopSelecting } from './selection';
import { openLists } from './services';
import { clearFilters, useListPrefs } from './stored/listPrefs';
import { type SavedView, addView, changeView, useSavedViews } from './stored/savedViews';
import { changeSettings, useSettings } from './stored/settings';

export type Arrangement = SortOrder & { groupBy: Grouping };

/** A tab, and the saved view that is chosen in it. */
export interface TabPlace {
  tab: TabId;
  view?: SavedView;
}

/** Null while the search field is closed. */
export const useSearch = create<Record<TabId | 'archive', string | null>>(() => ({
  tasks: null,
  today: null,
  upcoming: null,
  archive: null,
}));

export const setSearch = (tab: TabId | 'archive', text: string | null) => useSearch.setState({ [tab]: text });

/** What its filters are stored under. */
export const scopeOf = ({ tab, view }: TabPlace) => view?.id ?? tab;

/** The views of the lists that are open. */
export function useViewsOnOffer(): SavedView[] {
  const listIds = useArranged(useShallow(({ lists }) => lists.map(({ record }) => record.id)));
  return useSavedViews(
    useShallow(({ views }) => views.filter(({ listId }) => !listId || listIds.includes(listId))),
  );
}

export function useSavedView(id: string | undefined): SavedView | undefined {
  const listId = useCurrentListId();
  return useSavedViews(({ views }) =>
    views.find((view) => view.id === id && (view.listId ?? listId) === listId),
  );
}

const allTasks = memoizeWeak(joinLines);

export const tasksUnderView = (lists: readonly ArrangedList[], { listId }: SavedView) =>
  lists.find(({ record }) => record.id === listId)?.lines ?? allTasks(lists);

/** The tasks that a tab draws on, before its search and filters. */
export function useTabTasks({ tab, view }: TabPlace): readonly TaskLine[] {
  const today = useCalendar((calendar) => calendar.today);
  const tasks = useWhileInView(
    useArranged(({ lists, current, inToday }) =>
      view ? tasksUnderView(lists, view) : tab === 'tasks' ? current : inToday,
    ),
  );
  return findTasks(tasks, view, today);
}

const BELONGS: Record<TabId, (task: TaskLine, today: Day) => boolean> = {
  tasks: (task, today) => !trailingSectionOf(task, today),
  today: isForToday,
  upcoming: isUpcoming,
};

const countedOf = memoizeWeak((_: readonly TaskLine[]): Record<string, readonly TaskLine[]> => ({}));

/** Those that the tab counts: its open tasks that are neither hidden nor yet to start. The header, the filters and the rail all ask. */
export const countedIn = (tab: TabId, tasks: readonly TaskLine[], today: Day) =>
  (countedOf(tasks)[tab + today] ??= tasks.filter((task) => BELONGS[tab](task, today)));

export const useArrangement = (view?: SavedView): Arrangement =>
  useSettings(
    useShallow((settings) => {
      const { sortKey, sortDir, groupBy } = view ?? settings;
      return { sortKey, sortDir, groupBy };
    }),
  );

export const changeArrangement = (view: SavedView | undefined, change: Partial<Arrangement>) =>
  view ? changeView(view.id, change) : changeSettings(change);

/** Without a view, all tasks. */
export function showView(view?: SavedView): void {
  const list = view?.listId && listWithId(view.listId);
  if (list) switchToList(list);
  if (view) clearFilters(view.id);
  stopSelecting();
  setSearch('tasks', null);
  showTab('Tasks', { view: view?.id });
}

export function switchToList(list: OpenList): void {
  if (list !== openLists.current && finishEditing()) openLists.select(list);
}

/** Today and Upcoming look much the same in every list, so only Archive stays in view. */
export function showList(list: OpenList): void {
  switchToList(list);
  if (navigationRef.getCurrentRoute()?.name !== 'Archive') showView();
}

/** Saves what Tasks shows now, and switches to it. */
export function saveAsView(name: string, under: SavedView | undefined, coversAllLists: boolean): void {
  const { id: listId } = currentList();
  const scope = scopeOf({ tab: 'tasks', view: under });
  const { sortKey, sortDir, groupBy } = under ?? useSettings.getState();
  const query = [under && queryText(under), useSearch.getState().tasks?.trim()].filter(Boolean).join(' ');
  const filters = useListPrefs.getState().byList[listId]?.filters[scope] ?? [];
  const view = addView({
    name,
    query,
    filters,
    sortKey,
    sortDir,
    groupBy,
    listId: coversAllLists ? null : listId,
  });
  clearFilters(scope);
  setSearch('tasks', null);
  showTab('Tasks', { view });
}
