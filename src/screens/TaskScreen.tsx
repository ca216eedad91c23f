import { useEffect } from 'react';
import { showTaskWithKey } from '../data/navigation';
import { useIsWide } from '../theme/layout';
import { TaskDetail } from './detail/TaskDetail';
import type { PageProps } from './routes';

/** Task detail as a page. Where there is room, it gives way to the pane beside the tabs. */
export function TaskScreen({ route, navigation }: PageProps<'Task'>) {
  const { key } = route.params;
  const wide = useIsWide();
  useEffect(() => {
    if (wide) showTaskWithKey(key);
  }, [wide, key]);
  if (wide) return null;
  return (
    <TaskDetail
      kind="page"
      taskKey={key}
      onKey={(next) => navigation.setParams({ key: next })}
      onClose={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
