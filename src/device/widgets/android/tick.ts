import type { ClickActionProps, WidgetTaskHandlerProps } from 'react-native-android-widget';
import * as v from 'valibot';
import type { OutsideAction } from '../../outsideAction';
import type { FaceRow } from '../face';

const TICK = 'TICK';
const TICK_DATA = v.object({ key: v.string(), title: v.string(), drawnAt: v.number() });

/** A tick moves the next task under the finger, where the second half of a double tap would find it. */
const SETTLE_MS = 400;

/** Makes a view the checkbox of this row. */
export const ticks = ({ key, title }: FaceRow, drawnAt: number): ClickActionProps => ({
  clickAction: TICK,
  clickActionData: { key, title, drawnAt } satisfies v.InferOutput<typeof TICK_DATA>,
  accessibilityLabel: `Complete ${title}`,
});

export function tickIn({ clickAction, clickActionData: tick }: WidgetTaskHandlerProps): OutsideAction | null {
  if (clickAction !== TICK || !v.is(TICK_DATA, tick) || Math.abs(Date.now() - tick.drawnAt) < SETTLE_MS)
    return null;
  // Android runs a tap again if the process dies under it, so the token comes from the picture that was tapped.
  const token = `widget-${tick.key}-${tick.drawnAt}`;
  return { action: 'done', taskKey: tick.key, title: tick.title, source: 'widget', token };
}
