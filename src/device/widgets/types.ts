import type { ColorMode, ThemeName } from '../../theme/palette';
import type { DayOutlook } from '../../todotxt/views/outlook';
import type { BackgroundHandlers } from '../outsideAction';

export interface WidgetSnapshot {
  theme: ThemeName;
  colorMode: ColorMode;
  /** Today first, then each coming day, so that a widget moves on at midnight by itself. */
  days: DayOutlook[];
}

export interface Widgets {
  /** Called once from the entry file, because Android runs widgets without the app's screens. */
  register(handlers: BackgroundHandlers): void;
  show(snapshot: WidgetSnapshot): Promise<void>;
}
