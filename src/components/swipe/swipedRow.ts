import { useEffect } from 'react';
import { create } from 'zustand';
import { SNAP_MS } from './swipeRules';

/** The one row that is swiped aside. It is kept outside the rows, which are recycled. */
const useSwipedRow = create<{ rowKey: string | null; side: 'left' | 'right' }>(() => ({
  rowKey: null,
  side: 'left',
}));

const CLICK_AFTER_DRAG_MS = 100;
let draggedKey: string | null = null;
let endTimer: ReturnType<typeof setTimeout> | undefined;

function forgetRow(rowKey: string) {
  if (useSwipedRow.getState().rowKey !== rowKey) return;
  draggedKey = null;
  closeSwipedRow();
}

/** The side whose buttons this row shows, if any. A row closes when it goes or loses its buttons, even in mid-drag. */
export function useSwipedSide(rowKey: string, hasButtons: boolean) {
  useEffect(() => {
    if (hasButtons) return () => forgetRow(rowKey);
  }, [rowKey, hasButtons]);
  return useSwipedRow((swiped) => (swiped.rowKey === rowKey ? swiped.side : null));
}

/** Not while it is dragged: a list that scrolls a little would take the buttons from behind the moving row. */
export function closeSwipedRow(): void {
  if (useSwipedRow.getState().rowKey && !draggedKey) useSwipedRow.setState({ rowKey: null });
}

export function beginDrag(rowKey: string, towards: number): void {
  clearTimeout(endTimer);
  draggedKey = rowKey;
  useSwipedRow.setState({ rowKey, side: towards > 0 ? 'left' : 'right' });
}

/** A row that is on its way back keeps its buttons until it covers them. */
export function endDrag(rowKey: string, staysOpen: boolean): void {
  if (draggedKey !== rowKey) return;
  const end = () => {
    draggedKey = null;
    if (!staysOpen) closeSwipedRow();
  };
  clearTimeout(endTimer);
  endTimer = setTimeout(end, staysOpen ? CLICK_AFTER_DRAG_MS : SNAP_MS);
}

/** A short drag can also count as a tap, and a tap on an open row only closes it. A tap on another row counts. */
export function unlessSwiping(rowKey: string, act: () => void): void {
  if (draggedKey) return;
  const isOpen = useSwipedRow.getState().rowKey === rowKey;
  closeSwipedRow();
  if (!isOpen) act();
}
