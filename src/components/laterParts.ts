import { input } from '../device/input';
import { loadLater } from '../ui/lazyModule';

export const [useGestureParts, preloadGestureParts] = loadLater(async () => {
  const parts = await import('./gestureParts');
  // Rows are mounted afresh when they gain their swipe.
  await new Promise<void>((resolve) => input.afterTap(resolve));
  return parts;
});

export const [useCalendarPart, preloadCalendarPart] = loadLater(() => import('./pickers/MonthCalendar'));

export const [usePhrases] = loadLater(() => import('../todotxt/dates/phrases'));
