import { type NavigatorScreenParams, createNavigationContainerRef } from '@react-navigation/native';
import { joinLines } from '../lists/syncRemindersAndWidgets';
import { isWide } from '../theme/layout';
import { keyOfTask } from '../todotxt/line/taskKeys';
import type { ArrangedList } from './arrangedTasks';
import { finishEditing } from './editing';
import { findTask } from './listStates';
import { openLists } from './services';

export type TabRoutes = {
  Tasks: { view?: string } | undefined;
  Today: undefined;
  Upcoming: undefined;
  Archive: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  /** `task` is the key of the task whose detail is open beside the tabs. */
  Home: (NavigatorScreenParams<TabRoutes> & { task?: string }) | undefined;
  Task: { key: string };
  Settings: undefined;
  Lists: undefined;
  Help: undefined;
  Changes: undefined;
  Versions: undefined;
  Version: { name: string };
  External: undefined;
  /** Without a key, every conflict copy that is waiting. */
  Copies: { key?: string } | undefined;
};

export const TAB_ROUTES = { tasks: 'Tasks', today: 'Today', upcoming: 'Upcoming' } as const;

export const navigationRef = createNavigationContainerRef<StackRoutes>();

/** Closes any page that covers the tabs. */
export function showTab<Name extends keyof TabRoutes>(screen: Name, params?: TabRoutes[Name]): void {
  navigationRef.navigate('Home', { screen, params } as StackRoutes['Home'], { pop: true, merge: true });
}

/** Task detail is a page, or a pane where there is room. Either way the route says which task it shows. */
export function showTaskWithKey(key: string): void {
  if (isWide()) navigationRef.navigate('Home', { task: key } as StackRoutes['Home'], { pop: true });
  else navigationRef.navigate('Task', { key }, { pop: true });
}

/** The lines that keys are looked up in. Today's come first, because reminders and widgets count twins among those. */
export const keyedTasks = (lists: readonly ArrangedList[] = openLists.lists) =>
  joinLines([...lists].sort((one, other) => Number(other.record.inToday) - Number(one.record.inToday)));

export function showTaskDetail(id: number): void {
  const task = finishEditing() && findTask(id);
  if (task) showTaskWithKey(keyOfTask(task, keyedTasks()));
}
