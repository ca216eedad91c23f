import { type ComponentType, createElement, useEffect } from 'react';
import { preloadCalendarPart, preloadGestureParts } from '../components/laterParts';
import { useTaskList } from '../data/taskList';
import type * as LaterScreens from '../screens/lazyScreens';
import { loadLater } from '../ui/lazyModule';

const [useLaterScreens, preloadScreens] = loadLater(() => import('../screens/lazyScreens'));

export function later<Props extends object>(choose: (screens: typeof LaterScreens) => ComponentType<Props>) {
  return function Later(props: Props) {
    const screens = useLaterScreens();
    return screens && createElement(choose(screens), props);
  };
}

const PRELOADS = [
  [preloadGestureParts, 500],
  [preloadScreens, 600],
  [preloadCalendarPart, 2500],
] as const;

/** Once the first rows are drawn, fetches the rest before anyone asks for it. */
export function usePreloading(): void {
  const loaded = useTaskList((state) => state.loaded);
  useEffect(() => {
    const timers = loaded ? PRELOADS.map(([preload, delay]) => setTimeout(preload, delay)) : [];
    return () => timers.forEach(clearTimeout);
  }, [loaded]);
}
