import type { ColorMode, ThemeName } from '../../theme/palette';
import type { DayOutlook } from '../../todotxt/views/outlook';

export interface WidgetSnapshot {
  theme: ThemeName;
  colorMode: ColorMode;
  /** Today first, then each coming day, so that a widget moves on at midnight by itself. */
  days: DayOutlook[];
}

export interface Widgets {
  /** Called once from the entry file, because Android runs widgets without the app's screens. */
  register(): void;
  show(snapshot: WidgetSnapshot): Promise<void>;
}
