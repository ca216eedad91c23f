import { create } from 'zustand';

/** The one row that is swiped aside. It is kept outside the rows, which are recycled. */
export const useSwipedRow = create<{ rowKey: string | null; side: 'left' | 'right' }>(() => ({
  rowKey: null,
  side: 'left',
}));

export function closeSwipedRow(): void {
  if (useSwipedRow.getState().rowKey) useSwipedRow.setState({ rowKey: null });
}

const CLICK_AFTER_DRAG_MS = 100;
let dragging = false;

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
