import { lazyModule } from '../../ui/lazyModule';

export const [useCalendarPart, preloadCalendarPart] = lazyModule(() => import('./MonthCalendar'));
