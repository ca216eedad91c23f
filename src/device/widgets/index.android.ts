import { PixelRatio } from 'react-native';
import {
  type WidgetInfo,
  type WidgetRepresentation,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { type Scheme, paletteOf } from '../../theme/palette';
import { dayOf } from '../../todotxt/dates/days';
import { TodayWidget } from './android/TodayWidget';
import { readSnapshot, storeSnapshot } from './android/storedSnapshot';
import { tickIn } from './android/tick';
import { faceOn } from './face';
import { WIDGET_NAME } from './identity';
import { widgetLinks } from './links';
import type { WidgetSnapshot, Widgets } from './types';

function draw(snapshot: WidgetSnapshot, size: WidgetInfo): WidgetRepresentation {
  const { theme, colorMode } = snapshot;
  const now = new Date();
  const face = faceOn(dayOf(now), snapshot);
  const inScheme = (scheme: Scheme) =>
    TodayWidget({
      face,
      palette: paletteOf(theme, scheme),
      links: widgetLinks(),
      size,
      fontScale: PixelRatio.getFontScale(),
      drawnAt: now.getTime(),
    });

  // Given both, the launcher follows the system's mode without waking the app.
  return colorMode === 'system' ? { light: inScheme('light'), dark: inScheme('dark') } : inScheme(colorMode);
}

export const widgets: Widgets = {
  register({ onAction, onRefresh }) {
    registerWidgetTaskHandler(async (event) => {
      const { widgetAction, widgetInfo, renderWidget } = event;
      const tick = tickIn(event);
      if (tick) await onAction(tick);
      if (widgetAction === 'WIDGET_CLICK' || widgetAction === 'WIDGET_DELETED') return;
      // What is stored comes first, since the lists may be slow or out of reach.
      renderWidget(draw(await readSnapshot(), widgetInfo));
      if (widgetAction !== 'WIDGET_RESIZED') await onRefresh();
    });
  },

  async show(snapshot) {
    // Stored first, so that a background refresh cannot draw the older snapshot over this one.
    try {
      await storeSnapshot(snapshot);
    } finally {
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: (info) => draw(snapshot, info) });
    }
  },
};
