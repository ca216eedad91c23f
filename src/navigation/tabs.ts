import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import type { TabRoutes } from '../data/navigation';
import { input } from '../device/input';
import { ArchiveIcon, CalendarDaysIcon, ListTodoIcon, SunIcon } from '../icons/glyphs';
import { useFinger } from '../ui/underTheFinger';

const ICONS = { Tasks: ListTodoIcon, Today: SunIcon, Upcoming: CalendarDaysIcon, Archive: ArchiveIcon };

const PRELOAD_EVERY_MS = 800;

/** Draws the other tabs out of view, one in each pause, so that the first visit is as quick as later ones. */
export function usePreloadedTabs({ navigation }: BottomTabBarProps): void {
  useEffect(() => {
    const waiting = Object.keys(ICONS);
    const timer = setInterval(() => {
      if (useFinger.getState().isHolding || input.isTyping()) return;
      const name = waiting.shift();
      if (!name) return clearInterval(timer);
      // Preloading sets the tab's params, and those of Tasks name its saved view.
      navigation.preload(name, navigation.getState().routes.find((route) => route.name === name)?.params);
    }, PRELOAD_EVERY_MS);
    return () => clearInterval(timer);
  }, [navigation]);
}

/** What the tab bar and the rail both draw. */
export const tabsOf = ({ state, navigation }: BottomTabBarProps) =>
  state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    const selected = index === state.index;
    const control = {
      role: 'tab',
      'aria-label': name,
      'aria-selected': selected,
      onPress: () => navigation.navigate(name, route.params),
    } as const;
    return { name, icon: ICONS[name], selected, control };
  });
