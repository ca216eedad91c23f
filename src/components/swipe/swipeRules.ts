/** How far a row follows the finger, and where it comes to rest. On a phone these run on the interface's thread. */
import type { RowAction } from '../list/rowActions';

export const BUTTON_WIDTH = 66;
/** How far a finger moves before it is taken to swipe or to scroll. */
export const SLOP = 12;
export const SNAP_MS = 160;

const RING_HIDDEN = 36;
// How far ahead a flick is taken to carry the row, in seconds.
const GLIDE = 0.1;

export interface Drag {
  offset: number;
  /** The offset at which the side being dragged is fully open. Zero until the drag has chosen its side. */
  limit: number;
}

type Widths = Record<RowAction['side'], number>;

export function widthsOf(actions: readonly RowAction[]): Widths {
  const left = actions.filter(({ side }) => side === 'left').length;
  return { left: left * BUTTON_WIDTH, right: (actions.length - left) * BUTTON_WIDTH };
}

/** One drag works one side: the open one, or the one that it first moves to. */
export function dragBy(drag: Drag, change: number, widths: Widths): Drag {
  'worklet';
  const limit = drag.limit || ((drag.offset || change) > 0 ? widths.left : -widths.right);
  return { limit, offset: Math.min(Math.max(drag.offset + change, Math.min(0, limit)), Math.max(0, limit)) };
}

/** `velocity` is in points a second. */
export function restingOffset({ offset, limit }: Drag, velocity: number): number {
  'worklet';
  return (offset + velocity * GLIDE) / limit > 0.4 ? limit : 0;
}

/** To the left the row moves only as far as its ring, and the buttons slide over it. So its title stays in view. */
export function rowShift(offset: number): number {
  'worklet';
  return Math.max(offset, -RING_HIDDEN);
}
