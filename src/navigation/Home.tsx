import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { type TabRoutes, navigationRef, showTab, showTaskWithKey } from '../data/navigation';
import { dispatcher, openLists } from '../data/services';
import { type ShortcutHandlers, useShortcuts } from '../data/shortcuts';
import { TasksScreen } from '../screens/TasksScreen';
import { TodayScreen } from '../screens/TodayScreen';
import type { PageProps } from '../screens/routes';
import { LAYOUT, useIsWide, useWindowWidth } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { TabRoomContext, roomAcross } from '../ui/tabRoom';
import { RAIL_WIDTH, Rail } from './Rail';
import { sceneLayout } from './Scene';
import { TabBar } from './TabBar';
import { lazyScreen } from './lazyScreen';
import { createBottomTabNavigator } from './navigators';

const Tabs = createBottomTabNavigator<TabRoutes>();
const UpcomingScreen = lazyScreen((screens) => screens.UpcomingScreen);
const ArchiveScreen = lazyScreen((screens) => screens.ArchiveScreen);
const TaskDetail = lazyScreen((screens) => screens.TaskDetail);

const rail = (props: BottomTabBarProps) => <Rail {...props} />;
const bar = (props: BottomTabBarProps) => <TabBar {...props} />;

const PANE = { share: 0.36, widest: 390 };

const TABS_IN_ORDER = ['Tasks', 'Today', 'Upcoming', 'Archive'] as const;

const APP_SHORTCUTS: ShortcutHandlers = {
  undo: () => dispatcher.undo(),
  redo: () => dispatcher.redo(),
  tab: (key) => showTab(TABS_IN_ORDER[Number(key) - 1] ?? 'Tasks'),
  help: () => navigationRef.navigate('Help'),
};

/** The four tabs, with Task detail beside them where there is room. */
export function Home({ route, navigation }: PageProps<'Home'>) {
  const { edge } = usePalette();
  const wide = useIsWide();
  const taskKey = route.params?.task;
  const width = useWindowWidth();
  const paneWidth = taskKey ? Math.min(width * PANE.share, PANE.widest) : 0;
  const room = wide ? roomAcross(width - RAIL_WIDTH - paneWidth) : 'narrow';
  const setTaskKey = useCallback(
    (task?: string) => navigation.setParams({ task, screen: undefined, params: undefined }),
    [navigation],
  );
  useShortcuts(APP_SHORTCUTS);

  useEffect(() => {
    if (!taskKey || wide) return;
    showTaskWithKey(taskKey);
    setTaskKey();
  }, [taskKey, wide, setTaskKey]);

  // The pane's task belongs to the list that it was opened in.
  useEffect(
    () => openLists.state.subscribe((now, before) => now.current !== before.current && setTaskKey()),
    [setTaskKey],
  );

  return (
    <View style={styles.panes}>
      <View style={LAYOUT.fill}>
        <TabRoomContext value={room}>
          <Tabs.Navigator
            backBehavior="fullHistory"
            tabBar={wide ? rail : bar}
            screenLayout={sceneLayout}
            screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
          >
            <Tabs.Screen name="Tasks" component={TasksScreen} />
            <Tabs.Screen name="Today" component={TodayScreen} />
            <Tabs.Screen name="Upcoming" component={UpcomingScreen} />
            <Tabs.Screen name="Archive" component={ArchiveScreen} />
          </Tabs.Navigator>
        </TabRoomContext>
      </View>
      {wide && !!taskKey && (
        <View style={[styles.pane, { width: paneWidth, borderColor: edge }]}>
          <TaskDetail kind="pane" taskKey={taskKey} onKey={setTaskKey} onClose={() => setTaskKey()} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { borderLeftWidth: 1 },
});
