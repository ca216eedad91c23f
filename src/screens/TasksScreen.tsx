import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useCalendar } from '../data/calendar';
import { focusCapture } from '../data/capture';
import { archiveNow } from '../data/taskActions';
import { useTaskList } from '../data/taskList';
import { ListTodoIcon } from '../icons/glyphs';
import { COMPLETED, type Section, countActive } from '../todotxt/views/sections';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from './list/ListScreen';
import type { TabRoutes } from './routes';

const actionFor = ({ key }: Section) =>
  key === COMPLETED ? { label: 'Archive', onPress: archiveNow } : undefined;

const NO_TASKS = (
  <EmptyState
    icon={ListTodoIcon}
    title="No tasks yet"
    text="Each task is one line. Try a +project, an @context or due:tomorrow."
  >
    <Button solid label="Add your first task" onPress={() => focusCapture('tasks')} />
  </EmptyState>
);

export function TasksScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Tasks'>) {
  const today = useCalendar((calendar) => calendar.today);
  const tasks = useTaskList((state) => (state.loaded ? state.arranged : null));
  const intent = route.params?.intent;

  useEffect(() => {
    if (!intent) return;
    focusCapture('tasks');
    navigation.setParams({ intent: undefined });
  }, [intent, navigation]);

  const count = tasks ? String(countActive(tasks, today)) : '';
  return <ListScreen list="tasks" title="Tasks" note={count} empty={NO_TASKS} actionFor={actionFor} />;
}
