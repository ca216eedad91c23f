import { type RefObject, useEffect, useRef } from 'react';
import { TOAST_ROOM } from '../../ui/ToastBar';
import type { Scroller } from '../../ui/VirtualList';

const MOST_JUMPS = 6;
const SLACK = 2;

/**
 * Brings one row into view, and again whenever it or the list changes size, as an editor grows or the keyboard
 * rises. Answers what to call after each layout. FlashList's `scrollToIndex` draws five screens on its way;
 * this jumps to the row's estimated place and corrects from there.
 */
export function useRowInView(
  scroller: RefObject<Scroller | null>,
  index: number,
  /** Puts the row at the top, where otherwise it is brought only as far as needed. */
  toTop = false,
): () => void {
  const effort = useRef<{ sizes: string; jumpsLeft: number; offset?: number }>({ sizes: '', jumpsLeft: 0 });

  const step = () => {
    const list = scroller.current;
    const row = list?.rowAt(index);
    const { top: now = 0, height: room } = (row && list?.inView()) ?? {};
    const sizes = `${index} ${row?.height} ${room}`;
    if (effort.current.sizes !== sizes) effort.current = { sizes, jumpsLeft: MOST_JUMPS };
    if (!list || !row || !room || !effort.current.jumpsLeft) return;

    const { top } = row;
    // A row that is taller than the room shows its end, where an editor's buttons are.
    const spare = Math.max(0, Math.min(TOAST_ROOM, room - row.height));
    const offset = toTop ? top : Math.max(Math.min(top, now), top + row.height + spare - room);
    if (Math.abs(offset - now) < SLACK) effort.current.jumpsLeft = 0;
    else if (offset !== effort.current.offset) {
      effort.current = { sizes, offset, jumpsLeft: effort.current.jumpsLeft - 1 };
      list.scrollTo(offset);
    }
  };

  useEffect(step);
  return step;
}
