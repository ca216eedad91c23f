import { useEffect, useState } from 'react';
import { Reading } from '../components/Reading';
import { finishEditing, showTaskWithKey, useIsDetailOpen } from '../data/editing';
import { useTaskList } from '../data/taskList';
import { isWide, useIsWide } from '../theme/layout';
import { Screen } from '../ui/Screen';
import { TaskDetail } from './detail/TaskDetail';
import type { PageProps } from './routes';

/** Task detail as a page. It is there for as long as a detail is open and there is no room for the pane. */
export function TaskScreen({ route, navigation }: PageProps<'Task'>) {
  const { key } = route.params;
  const open = useIsDetailOpen();
  const wide = useIsWide();
  const loaded = useTaskList((state) => state.loaded);
  const [hasOpened, setHasOpened] = useState(open);
  if (open && !hasOpened) setHasOpened(true);

  // Reached by its address, it has to find the task itself.
  useEffect(() => {
    const leaves = hasOpened ? !open || wide : loaded && !showTaskWithKey(key);
    if (leaves && navigation.isFocused()) navigation.goBack();
  }, [hasOpened, open, wide, loaded, key, navigation]);

  useEffect(() => navigation.addListener('beforeRemove', () => isWide() || finishEditing()), [navigation]);

  if (hasOpened) return <TaskDetail kind="page" />;
  return (
    <Screen>
      <Reading />
    </Screen>
  );
}
