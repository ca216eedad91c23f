import { createWidget } from 'expo-widgets';
import { logged } from '../../lib/errorLog';
import { NO_SNAPSHOT } from './face';
import { SNAPSHOT_VERSION, WIDGET_NAME } from './identity';
import { TodayWidget } from './ios/TodayWidget';
import { timelineOf } from './ios/timeline';
import type { WidgetSnapshot, Widgets } from './types';

const widget = createWidget(WIDGET_NAME, TodayWidget);
let shown = false;

async function show(snapshot: WidgetSnapshot) {
  widget.updateTimeline(timelineOf(snapshot, new Date()));
  shown = true;
}

/** Without a timeline that this layout can read, the widget would stay a blank placeholder. */
async function ensureTimeline() {
  const [first] = await widget.getTimeline();
  if (!shown && first?.props.version !== SNAPSHOT_VERSION) await show(NO_SNAPSHOT);
}

export const widgets: Widgets = {
  register() {
    ensureTimeline().catch(logged('starting the widget'));
  },
  show,
};
