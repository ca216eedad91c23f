import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { preloadSheetPart } from '../components/pickers/lazySheet';
import type { TabRoutes } from '../data/navigation';
import { ArchiveIcon, CalendarDaysIcon, ListTodoIcon, SunIcon } from '../icons/glyphs';
import { runInPauses } from '../ui/idleWork';

const ICONS = { Tasks: ListTodoIcon, Today: SunIcon, Upcoming: CalendarDaysIcon, Archive: ArchiveIcon };

/** Draws the other tabs out of view, so that the first visit is as quick as later ones. The sheets follow. */
export function usePreloadedTabs({ navigation }: BottomTabBarProps): void {
  useEffect(() => {
    const { routes, index } = navigation.getState();
    // Preloading sets the tab's params, and those of Tasks name its saved view.
    const preloading = (name: string) => () =>
      navigation.preload(name, navigation.getState().routes.find((route) => route.name === name)?.params);
    const others = routes.filter((_, place) => place !== index);
    return runInPauses([...others.map(({ name }) => preloading(name)), preloadSheetPart]);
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
