import { type ComponentType, createElement, useEffect } from 'react';
import { useIsLoaded } from '../data/listStates';
import { realTiming } from '../lib/timing';
import type * as LaterScreens from '../screens/lazyScreens';
import { lazyModule } from '../ui/lazyModule';

const [useLazyScreens, preloadScreens] = lazyModule(() => import('../screens/lazyScreens'));

export function lazyScreen<Props extends object>(
  choose: (screens: typeof LaterScreens) => ComponentType<Props>,
) {
  return function LazyScreen(props: Props) {
    const screens = useLazyScreens();
    return screens && createElement(choose(screens), props);
  };
}

const PRELOAD_AFTER_MS = 500;

/** Once the first rows are drawn, fetches the other screens before anyone asks for them. */
export function usePreloading(): void {
  const loaded = useIsLoaded();
  useEffect(() => {
    if (loaded) return realTiming.after(PRELOAD_AFTER_MS, preloadScreens);
  }, [loaded]);
}
