import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../screens/routes';

/** An address for each screen. Following one only navigates: none of them changes the file. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['plaindue://', 'plaindue-dev://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: { screens: { Tasks: ':intent(add)?', Today: 'today', Archive: 'archive' } },
      Welcome: 'welcome',
      Task: 'task/:key',
      Settings: 'settings',
      Versions: 'versions',
      Version: 'versions/:name',
      External: 'external',
    },
  },
};
