import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { firstAddress, followAddresses } from '../data/incoming';
import type { StackRoutes } from '../data/navigation';

/** An address for each screen. Following one only navigates: none of them changes the file. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['plaindue://', 'plaindue-dev://'],
  // The navigator's own way gives up on the first address after 150 ms, which a slow cold start can take.
  ...(Platform.OS !== 'web' && {
    getInitialURL: () => firstAddress,
    subscribe: followAddresses,
  }),
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Tasks: { path: '', alias: ['tasks'] },
          Today: 'today',
          Upcoming: 'upcoming',
          Archive: 'archive',
        },
      },
      Welcome: 'welcome',
      Task: 'task/:key',
      Settings: 'settings',
      Lists: 'lists',
      Help: 'help',
      Changes: 'changes',
      Copies: 'copies',
      Versions: 'versions',
      Version: 'versions/:name',
      External: 'external',
    },
  },
};
