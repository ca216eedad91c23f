import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useScheme } from '../components/Themed';
import { useListStates } from '../data/listStates';
import { type StackRoutes, navigationRef } from '../data/navigation';
import { usePalette } from '../theme/usePalette';
import { Home } from './Home';
import { sceneLayout } from './Scene';
import { lazyScreen } from './lazyScreen';
import { linking } from './links';
import { createNativeStackNavigator } from './navigators';
import { onNavigationReady, onRouteChange } from './routeEffects';

const Stack = createNativeStackNavigator<StackRoutes>();

const Welcome = lazyScreen((screens) => screens.WelcomeScreen);
const Task = lazyScreen((screens) => screens.TaskScreen);
const Settings = lazyScreen((screens) => screens.SettingsScreen);
const Versions = lazyScreen((screens) => screens.VersionsScreen);
const Version = lazyScreen((screens) => screens.VersionScreen);
const External = lazyScreen((screens) => screens.ExternalScreen);

const Changes = lazyScreen((screens) => screens.ChangesScreen);
const Copies = lazyScreen((screens) => screens.CopiesScreen);
const Lists = lazyScreen((screens) => screens.ListsScreen);
const Help = lazyScreen((screens) => screens.HelpScreen);

const OPTIONS = { headerShown: false };
// The navigator's own title misses the tab when Back leads to an entry from before a reload.
const TITLE = { enabled: false };

export function Pages() {
  const { page } = usePalette();
  const dark = useScheme() === 'dark';
  const hasList = useListStates(({ all }) => all.length > 0);
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } };
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={TITLE}
      onReady={onNavigationReady}
      onStateChange={onRouteChange}
    >
      <Stack.Navigator screenOptions={OPTIONS} screenLayout={sceneLayout}>
        {hasList ? (
          <>
            <Stack.Screen name="Home" component={Home} />
            <Stack.Screen name="Task" component={Task} />
            <Stack.Screen name="Settings" component={Settings} />
            <Stack.Screen name="Lists" component={Lists} />
            <Stack.Screen name="Help" component={Help} />
            <Stack.Screen name="Changes" component={Changes} />
            <Stack.Screen name="Copies" component={Copies} />
            <Stack.Screen name="Versions" component={Versions} />
            <Stack.Screen name="Version" component={Version} />
            <Stack.Screen name="External" component={External} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={Welcome} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
