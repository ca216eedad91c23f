import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Tasks: { intent?: 'add' } | undefined;
  Today: undefined;
  Archive: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Task: { key: string };
  Settings: undefined;
  Versions: undefined;
  Version: { name: string };
  /** The kept text of a merge, or a sync tool's conflict copy. */
  External: { name: string };
};

export type PageProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const usePages = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();
