/** In a browser, the gesture and animation libraries would double the first download and the cost of a row. */
import { type PointerEvent, useState } from 'react';
import { usePalette } from '../../theme/usePalette';
import type { SwipeProps } from './Swipe';
import { SwipeButtons, UNCOVERING } from './SwipeButtons';
import { followSidewaysDrag } from './sidewaysDrag';
import { SNAP_MS, dragBy, restingOffset, rowShift, widthsOf } from './swipeRules';
import { beginDrag, endDrag, useSwipedSide } from './swipedRow';

export function Swipe({ task, rowKey, actions, children }: SwipeProps) {
  const { card } = usePalette();
  const side = useSwipedSide(rowKey, actions.length > 0);
  /** Undefined until the row is first dragged. */
  const [moved, setMoved] = useState<{ offset: number; transition?: string }>();
  const offset = (side && moved?.offset) || 0;

  const onPointerDown = ({ nativeEvent: press }: PointerEvent) => {
    if (press.button || !press.isPrimary || !actions.length) return;
    let drag = { offset, limit: 0 };
    followSidewaysDrag(press, {
      onMove(change) {
        const isFirst = !drag.limit;
        drag = dragBy(drag, change, widthsOf(actions));
        if (isFirst) beginDrag(rowKey, drag.limit);
        setMoved(drag);
      },
      onEnd(velocity) {
        const rest = restingOffset(drag, velocity);
        endDrag(rowKey, rest !== 0);
        setMoved({ offset: rest, transition: `translate ${SNAP_MS}ms, width ${SNAP_MS}ms` });
      },
    });
  };

  const transition = moved?.transition;
  return (
    <div className="swipes" onPointerDown={onPointerDown}>
      {side === 'left' && <SwipeButtons task={task} side={side} actions={actions} />}
      <div style={moved && { translate: `${rowShift(offset)}px`, transition, background: card }}>
        {children}
      </div>
      {side === 'right' && (
        <div style={{ ...UNCOVERING, width: Math.max(0, -offset), transition }}>
          <SwipeButtons task={task} side={side} actions={actions} />
        </div>
      )}
    </div>
  );
}
