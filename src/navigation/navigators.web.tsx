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
import { Fragment, type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScenesProps {
  routes: readonly { key: string }[];
  descriptors: Record<string, { render(): ReactElement }>;
}

/** They lie on top of one another, and each hides itself when it is out of view. */
const Scenes = ({ routes, descriptors }: ScenesProps) => (
  <div className="scenes">
    {routes.map(({ key }) => (
      <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
    ))}
  </div>
);

function Stack(props: NativeStackNavigatorProps) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <Scenes routes={state.routes} descriptors={descriptors} />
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
