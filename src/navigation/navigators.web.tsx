/**
 * The same routers as a phone's navigators, with plain views. In a browser the libraries' own views give nothing
 * that the app uses, and their headers and animations are a tenth of a launch.
 */
import type {
  BottomTabNavigationEventMap,
  BottomTabNavigationOptions,
  BottomTabNavigatorProps,
} from '@react-navigation/bottom-tabs';
import {
  type ParamListBase,
  StackRouter,
  type TabActionHelpers,
  type TabNavigationState,
  TabRouter,
  type TabRouterOptions,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import {
  type ComponentType,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { input } from '../device/input';

interface ScenesProps {
  routes: readonly { key: string }[];
  descriptors: Record<string, { render(): ReactElement }>;
  Scene?: ComponentType<PropsWithChildren>;
}

/** They lie on top of one another, and each hides itself when it is out of view. */
const Scenes = ({ routes, descriptors, Scene = Fragment }: ScenesProps) => (
  <div className="scenes">
    {routes.map(({ key }) => (
      <Scene key={key}>{descriptors[key]?.render()}</Scene>
    ))}
  </div>
);

/** On closing, it gives the keyboard's focus back to the control that it was opened from. */
function Page({ children }: PropsWithChildren) {
  // A field is left out, since focusing it would raise a phone's keyboard.
  const [opener] = useState(() => document.querySelector<HTMLElement>(':focus-visible:not(input, textarea)'));
  useEffect(() => {
    const refocus = () => document.activeElement === document.body && opener?.focus({ preventScroll: true });
    return () => input.afterTap(refocus);
  }, [opener]);
  return children;
}

function Stack(props: NativeStackNavigatorProps) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <Scenes routes={state.routes} descriptors={descriptors} Scene={Page} />
    </NavigationContent>
  );
}

function Tabs({ tabBar, ...props }: BottomTabNavigatorProps) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    BottomTabNavigationOptions,
    BottomTabNavigationEventMap
  >(TabRouter, props);
  const insets = useSafeAreaInsets();
  const current = state.routes[state.index]!.key;
  const [drawn, setDrawn] = useState([current]);
  const wanted = [current, ...state.preloadedRouteKeys].filter((key) => !drawn.includes(key));
  if (wanted.length) setDrawn([...drawn, ...wanted]);

  const bar = tabBar?.({ state, descriptors, navigation, insets });
  const isBeside = descriptors[current]?.options.tabBarPosition === 'left';
  return (
    <NavigationContent>
      <div className="box" style={{ flex: 1, flexDirection: isBeside ? 'row' : 'column' }}>
        {isBeside && bar}
        <Scenes routes={state.routes.filter(({ key }) => drawn.includes(key))} descriptors={descriptors} />
        {!isBeside && bar}
      </div>
    </NavigationContent>
  );
}

export const createNativeStackNavigator = () => createNavigatorFactory(Stack)();
export const createBottomTabNavigator = () => createNavigatorFactory(Tabs)();
