import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { showTaskWithKey, useEditing } from '../data/editing';
import { useTaskList } from '../data/taskList';
import { reminders } from '../device/reminders';
import { TasksScreen } from '../screens/TasksScreen';
import { TodayScreen } from '../screens/TodayScreen';
import type { PageProps, TabRoutes } from '../screens/routes';
import { LAYOUT, useIsWide } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { keyOfTask } from '../todotxt/line/taskKeys';
import { Rail } from './Rail';
import { sceneLayout } from './Scene';
import { TabBar } from './TabBar';
import { lazyScreen } from './lazyScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();
const ArchiveScreen = lazyScreen((screens) => screens.ArchiveScreen);
const TaskDetail = lazyScreen((screens) => screens.TaskDetail);

const rail = (props: BottomTabBarProps) => <Rail {...props} />;
const bar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** The three tabs, with Task detail beside them or over them as the width allows. */
export function Home({ navigation }: PageProps<'Home'>) {
  const { edge } = usePalette();
  const wide = useIsWide();
  const loaded = useTaskList((state) => state.loaded);
  const detailed = useEditing(({ editing }) => (editing?.place === 'detail' ? editing.task : null));

  useEffect(() => {
    if (!detailed) return;
    if (!wide) navigation.navigate('Task', { key: keyOfTask(detailed, useTaskList.getState().tasks) });
    else if (!navigation.isFocused()) navigation.popToTop();
  }, [detailed, wide, navigation]);

  useEffect(() => (loaded ? reminders.onTap(showTaskWithKey) : undefined), [loaded]);

  return (
    <View style={styles.panes}>
      <View style={LAYOUT.fill}>
        <Tabs.Navigator
          backBehavior="fullHistory"
          tabBar={wide ? rail : bar}
          screenLayout={sceneLayout}
          screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        >
          <Tabs.Screen name="Tasks" component={TasksScreen} />
          <Tabs.Screen name="Today" component={TodayScreen} />
          <Tabs.Screen name="Archive" component={ArchiveScreen} />
        </Tabs.Navigator>
      </View>
      {wide && detailed && (
        <View style={[styles.pane, { borderColor: edge }]}>
          <TaskDetail key={detailed.id} kind="pane" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { width: '36%', maxWidth: 390, borderLeftWidth: 1 },
});
