import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StackRoutes } from '../data/navigation';

export type PageProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const usePages = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();
