import { SLOP } from './swipeRules';

// A flick is judged by this last stretch of the drag.
const FLICK_MS = 100;

interface Listener {
  onMove(change: number): void;
  /** `velocity` is in pixels a second. */
  onEnd(velocity: number): void;
}

/** A mouse ends each drag with a click on whatever it began on, which may be Delete. */
function swallowClick() {
  const swallow = (click: Event) => click.stopPropagation();
  addEventListener('click', swallow, true);
  setTimeout(() => removeEventListener('click', swallow, true));
}

/** Follows a browser's pointer from its press, and reports it if it moves sideways before it moves up or down. */
export function followSidewaysDrag(press: PointerEvent, { onMove, onEnd }: Listener): void {
  const following = new AbortController();
  const moves = [press];
  const on = (type: 'pointermove' | 'pointerup' | 'pointercancel', handle: (event: PointerEvent) => void) =>
    addEventListener(type, (event) => event.pointerId === press.pointerId && handle(event), {
      capture: true,
      signal: following.signal,
    });

  on('pointermove', (event) => {
    const change = event.clientX - moves.at(-1)!.clientX;
    const hasBegun = moves.length > 1;
    if (!hasBegun && Math.abs(event.clientY - press.clientY) > SLOP) return following.abort();
    if (Math.abs(change) <= (hasBegun ? 0 : SLOP)) return;
    moves.push(event);
    onMove(change);
  });

  const end = ({ timeStamp }: PointerEvent) => {
    following.abort();
    if (moves.length === 1) return;
    if (press.pointerType !== 'touch') swallowClick();
    const from = moves.find((move) => timeStamp - move.timeStamp < FLICK_MS) ?? moves.at(-1)!;
    onEnd(((moves.at(-1)!.clientX - from.clientX) * 1000) / Math.max(1, timeStamp - from.timeStamp));
  };
  on('pointerup', end);
  on('pointercancel', end);
}
