/** How each list was left on screen. */
import * as v from 'valibot';
import { toggled } from '../../lib/collections';
import { sameName } from '../../todotxt/line/names';
import { nameOfFilter } from '../../todotxt/views/query';
import type { TabId } from '../../todotxt/views/tabs';
import { useCurrentListId } from '../listStates';
import { openLists } from '../services';
import { storedState } from './storedState';

const texts = v.array(v.string());

const LIST_PREFS = v.object({
  /** By tab or saved view, so that a filter left on in Tasks never hides part of Today. `-@name` excludes. */
  filters: v.fallback(v.record(v.string(), texts), {}),
  /** The sections that are not folded the way they start, as `tab key`. */
  flippedSections: v.fallback(texts, []),
  /** How many tasks were overdue when Today's Overdue was last seen folded. */
  overdueSeen: v.fallback(v.number(), 0),
});

export type ListPrefs = v.InferOutput<typeof LIST_PREFS>;

const DEFAULT_PREFS = v.parse(LIST_PREFS, {});

export const useListPrefs = storedState(
  'listPrefs',
  v.object({ byList: v.fallback(v.record(v.string(), LIST_PREFS), {}) }),
);

export function useCurrentPrefs<T>(select: (prefs: ListPrefs) => T): T {
  const id = useCurrentListId();
  return useListPrefs(({ byList }) => select(byList[id] ?? DEFAULT_PREFS));
}

export function changePrefs(
  change: (prefs: ListPrefs) => Partial<ListPrefs>,
  listId = openLists.current?.id ?? '',
): void {
  const { byList } = useListPrefs.getState();
  const prefs = byList[listId] ?? DEFAULT_PREFS;
  useListPrefs.setState({ byList: { ...byList, [listId]: { ...prefs, ...change(prefs) } } });
}

const NO_FILTERS: string[] = [];

/** `scope` is a tab, or a saved view's id. */
export const useFilters = (scope: string) => useCurrentPrefs(({ filters }) => filters[scope] ?? NO_FILTERS);

export const changeFilters = (scope: string, change: (filters: string[]) => string[]) =>
  changePrefs(({ filters }) => ({ filters: { ...filters, [scope]: change(filters[scope] ?? NO_FILTERS) } }));

export const clearFilters = (scope: string) => changeFilters(scope, () => []);

export const filterOn = (filters: readonly string[], name: string) =>
  filters.find((filter) => sameName(nameOfFilter(filter), nameOfFilter(name)));

/** Takes the place of any other filter on the same name. */
export const setFilter = (scope: string, filter: string) =>
  changeFilters(scope, (filters) => [
    ...filters.filter((each) => each !== filterOn(filters, filter)),
    filter,
  ]);

/** A name that is included or excluded is cleared. */
export const toggleFilter = (scope: string, filter: string) =>
  changeFilters(scope, (filters) => toggled(filters, filterOn(filters, filter) ?? filter));

export const flipSection = (tab: TabId, key: string) =>
  changePrefs(({ flippedSections }) => ({ flippedSections: toggled(flippedSections, `${tab} ${key}`) }));
