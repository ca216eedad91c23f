import { input } from '../device/input';
import { lazyModule } from '../ui/lazyModule';

export const [useGestureParts, preloadGestureParts] = lazyModule(async () => {
  const parts = await import('./gestureParts');
  // Rows are mounted afresh when they gain their swipe.
  await new Promise<void>((resolve) => input.afterTap(resolve));
  return parts;
});
