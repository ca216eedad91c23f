import * as v from 'valibot';
import { uniqueId } from '../../lib/text';
import { showToast } from '../../ui/toast';
import { ARRANGEMENT_ENTRIES } from './settings';
import { storedState } from './storedState';

const SAVED_VIEW = v.object({
  ...ARRANGEMENT_ENTRIES,
  id: v.string(),
  name: v.string(),
  query: v.string(),
  filters: v.array(v.string()),
  /** Null for a view of every list. */
  listId: v.nullable(v.string()),
});

export type SavedView = v.InferOutput<typeof SAVED_VIEW>;

export const useSavedViews = storedState('views', v.object({ views: v.fallback(v.array(SAVED_VIEW), []) }));

const changeViews = (change: (views: SavedView[]) => SavedView[]) =>
  void useSavedViews.setState(({ views }) => ({ views: change(views) }));

export function addView(view: Omit<SavedView, 'id'>): string {
  const id = uniqueId();
  changeViews((views) => [...views, { ...view, id }]);
  return id;
}

export const changeView = (id: string, change: Partial<SavedView>) =>
  changeViews((views) => views.map((view) => (view.id === id ? { ...view, ...change } : view)));

export const swapViews = (one: SavedView, other: SavedView) =>
  changeViews((views) => views.map((view) => (view === one ? other : view === other ? one : view)));

export function deleteView(view: SavedView): void {
  const place = useSavedViews.getState().views.indexOf(view);
  changeViews((views) => views.filter((each) => each !== view));
  const undo = () => {
    changeViews((views) => [...views.slice(0, place), view, ...views.slice(place)]);
    showToast(null);
  };
  showToast({ message: `Deleted the view ${view.name}`, undo });
}
