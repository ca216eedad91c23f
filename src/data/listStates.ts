/** The open lists, as screens see them. */
import { create } from 'zustand';
import type { ListState, OpenList } from '../lists/openList';
import { sameFileName } from '../saving/files/listNames';
import { openLists } from './services';

export interface ListStates {
  all: readonly ListState[];
  /** Null until a list has been chosen. It then keeps the last one, for screens that are on their way out. */
  current: ListState | null;
}

export const useListStates = create<ListStates>(() => ({ all: [], current: null }));

/** For the screens that exist only while there is a list. */
export const useCurrentList = <T>(select: (list: ListState) => T) =>
  useListStates(({ current }) => select(current!));

export const useCurrentListId = () => useListStates(({ current }) => current?.record.id ?? '');

export const useIsLoaded = () =>
  useListStates(({ current }) => !!current && current.status.kind !== 'loading');

export function mirrorListStates(): void {
  const publish = () =>
    useListStates.setState(({ current }) => ({
      all: openLists.lists.map(({ state }) => state.getState()),
      current: openLists.current?.state.getState() ?? current,
    }));
  openLists.subscribeToEach(({ state }) => state, publish);
}

export function currentList(): OpenList {
  if (!openLists.current) throw new Error('No list is open');
  return openLists.current;
}

export const listWithId = (id: string) => openLists.lists.find((list) => list.id === id);

const taskAmong = (lists: readonly ListState[], id: number) => {
  for (const { lines } of lists) for (const task of lines) if (task.id === id) return task;
  return undefined;
};

export const findTask = (id: number) => taskAmong(useListStates.getState().all, id);

export const useTask = (id: number) => useListStates(({ all }) => taskAmong(all, id));

/** Its file's name, with the folder's where another list has the same. */
export function listLabel(list: OpenList): string {
  const isShared = openLists.lists.some((other) => other !== list && sameFileName(other.name, list.name));
  return isShared ? `${list.folders.todo.label}/${list.name}` : list.name;
}

/** Undefined while there is only one list, which needs no naming. */
export const useCurrentListLabel = () =>
  useListStates(({ all }) =>
    all.length > 1 && openLists.current ? listLabel(openLists.current) : undefined,
  );
