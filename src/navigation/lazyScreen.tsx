import { type ComponentType, createElement, useEffect } from 'react';
import { preloadSheetPart } from '../components/pickers/lazySheet';
import { useIsLoaded } from '../data/listStates';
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

const PRELOADS = [
  [preloadSheetPart, 500],
  [preloadScreens, 600],
] as const;

/** Once the first rows are drawn, fetches the rest before anyone asks for it. */
export function usePreloading(): void {
  const loaded = useIsLoaded();
  useEffect(() => {
    const timers = loaded ? PRELOADS.map(([preload, delay]) => setTimeout(preload, delay)) : [];
    return () => timers.forEach(clearTimeout);
  }, [loaded]);
}
