import { create } from 'zustand';

/** The one row that is swiped aside. It is kept outside the rows, which are recycled. */
export const useSwipedRow = create<{ rowKey: string | null; side: 'left' | 'right' }>(() => ({
  rowKey: null,
  side: 'left',
}));

const CLICK_AFTER_DRAG_MS = 100;
let dragging = false;

/** Not while it is dragged: a list that scrolls a little would take the buttons from behind the moving row. */
export function closeSwipedRow(): void {
  if (useSwipedRow.getState().rowKey && !dragging) useSwipedRow.setState({ rowKey: null });
}

export function noteDrag(underWay: boolean): void {
  if (underWay) dragging = true;
  else setTimeout(() => (dragging = false), CLICK_AFTER_DRAG_MS);
}

/** A mouse ends each drag with a click, and a tap on an open row only closes it. A tap on another row counts. */
export function unlessSwiping(rowKey: string, act: () => void): void {
  if (dragging) return;
  const isOpen = useSwipedRow.getState().rowKey === rowKey;
  closeSwipedRow();
  if (!isOpen) act();
}
