import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { archiveTasks, idsOf } from '../data/actions/taskActions';
import { focusCapture } from '../data/capture';
import { useListStates } from '../data/listStates';
import type { TabRoutes } from '../data/navigation';
import { showView, useSavedView } from '../data/tabView';
import { FunnelIcon, ListTodoIcon } from '../icons/glyphs';
import { capitalised } from '../lib/text';
import { DEFAULT_FILE_NAME, sameFileName } from '../saving/files/listNames';
import { COMPLETED, type Section, taskSections } from '../todotxt/views/sections';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from './list/ListScreen';
import { useTabContent } from './list/useTabContent';

const actionFor = ({ key, lines }: Section) =>
  key === COMPLETED ? { label: 'Archive', onPress: () => archiveTasks(idsOf(lines)) } : undefined;

const NO_TASKS = (
  <EmptyState
    icon={ListTodoIcon}
    title="No tasks yet"
    text="Each task is one line. Try a +project, an @context or due:tomorrow."
  >
    <Button solid label="Add your first task" onPress={() => focusCapture('tasks')} />
  </EmptyState>
);

const EMPTY_VIEW = (
  <EmptyState icon={FunnelIcon} title="Nothing in this view" text="No task matches it at the moment.">
    <Button label="Show all tasks" onPress={() => showView()} />
  </EmptyState>
);

export function TasksScreen({ route }: BottomTabScreenProps<TabRoutes, 'Tasks'>) {
  const view = useSavedView(route.params?.view);
  const content = useTabContent('tasks', view);
  const { found, arrangement, today } = content;
  // With several lists, the title says which this is.
  const listName = useListStates(({ all, current }) =>
    all.length > 1 ? current?.record.todo.name : undefined,
  );
  return (
    <ListScreen
      content={content}
      sections={taskSections(found, arrangement, arrangement.groupBy, today)}
      title={
        view?.name ??
        (listName && !sameFileName(listName, DEFAULT_FILE_NAME)
          ? capitalised(listName.replace(/(\.todo)?\.txt$/i, ''))
          : 'Tasks')
      }
      empty={view ? EMPTY_VIEW : NO_TASKS}
      actionFor={actionFor}
    />
  );
}
