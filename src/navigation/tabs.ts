import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { TabRoutes } from '../data/navigation';
import { ArchiveIcon, CalendarDaysIcon, ListTodoIcon, SunIcon } from '../icons/glyphs';

const ICONS = { Tasks: ListTodoIcon, Today: SunIcon, Upcoming: CalendarDaysIcon, Archive: ArchiveIcon };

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
