import { type RefObject, useEffect, useRef } from 'react';
import { TOAST_ROOM } from '../../ui/ToastBar';
import type { Scroller } from '../../ui/VirtualList';

const MOST_JUMPS = 6;
const SLACK = 2;

interface WantedRow {
  /** Stays the same for as long as one row is wanted for one reason. */
  key: string;
  /** Negative when there is no such row. */
  index: number;
  /** Puts the row at the top, where otherwise it is brought only as far as needed. */
  toTop?: boolean;
}

interface Effort {
  /** Of the rows that were wanted at the last layout. */
  keys: string[];
  arrangement?: string;
  sizes?: string;
  wasInView?: boolean;
  jumpsLeft: number;
  offset?: number;
}

/**
 * Brings the first of the wanted rows into view, and keeps it there as an editor grows or the keyboard rises,
 * until the user scrolls it away or asks for another arrangement. Answers what to call after each layout.
 * FlashList's `scrollToIndex` draws five screens on its way; this jumps to the row's estimated place and corrects.
 */
export function useRowInView(
  scroller: RefObject<Scroller | null>,
  wanted: readonly WantedRow[],
  arrangement: string,
): () => void {
  const effortRef = useRef<Effort>({ keys: [], jumpsLeft: 0 });

  const step = () => {
    const list = scroller.current;
    const effort = effortRef.current;
    const present = wanted.filter(({ index }) => index >= 0);
    const [first] = present;
    if (!first) effort.keys = [];
    const row = first && list?.rowAt(first.index);
    if (!list || !row) return;
    const { top: now, height: room } = list.inView();
    if (!room) return;

    if (arrangement !== effort.arrangement)
      Object.assign(effort, { arrangement, wasInView: false, jumpsLeft: 0 });
    const { top, height } = row;
    const sizes = `${first.index} ${height} ${room}`;
    const isSameRow = first.key === effort.keys[0];
    if (!isSameRow || sizes !== effort.sizes) {
      const follows = isSameRow ? effort.wasInView || effort.jumpsLeft > 0 : !effort.keys.includes(first.key);
      Object.assign(effort, { sizes, offset: undefined, jumpsLeft: follows ? MOST_JUMPS : 0 });
    }
    effort.keys = present.map(({ key }) => key);
    effort.wasInView = top < now + room && top + height > now;
    if (!effort.jumpsLeft) return;

    // A row that is taller than the room shows its end, where an editor's buttons are.
    const spare = Math.max(0, Math.min(TOAST_ROOM, room - height));
    const offset = first.toTop ? top : Math.max(Math.min(top, now), top + height + spare - room);
    if (Math.abs(offset - now) < SLACK) effort.jumpsLeft = 0;
    else if (offset !== effort.offset) {
      Object.assign(effort, { offset, jumpsLeft: effort.jumpsLeft - 1 });
      list.scrollTo(offset);
    }
  };

  useEffect(step);
  return step;
}
