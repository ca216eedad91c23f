import { useEffect, useEffectEvent, useState } from 'react';
import { useDraft } from '../../data/editing';
import { findTask, useListStates, useTask } from '../../data/listStates';
import { keyedTasks } from '../../data/navigation';
import { openLists } from '../../data/services';
import { keyOfTask, taskWithKey } from '../../todotxt/line/taskKeys';
import { type TaskLine, parseLine } from '../../todotxt/line/taskLine';
import { showToast } from '../../ui/toast';

export interface TaskRoute {
  taskKey: string;
  /** A key comes from its task's line, so the route has to follow each edit. */
  onKey(key: string): void;
  onClose(): void;
}

/** A draft that a restart cut short finds its task even if that has changed, or gone. */
function taskOfDraft(): TaskLine | undefined {
  const { draft } = useDraft.getState();
  return draft?.place === 'detail'
    ? (findTask(draft.taskId) ?? parseLine(draft.base, draft.taskId))
    : undefined;
}

/** The task that the route names, followed by its id from then on. One that has left the list is given as last seen. */
export function useRoutedTask({ taskKey, onKey, onClose }: TaskRoute) {
  const lists = useListStates(({ all }) => all);
  const [shown, setShown] = useState<{ keys: string[]; task: TaskLine } | null>(null);
  const live = useTask(shown?.task.id ?? 0);
  const areAllRead = openLists.areAllOpen && lists.every(({ status }) => status.kind !== 'loading');

  const isFound = !!shown?.keys.includes(taskKey);
  const named = isFound ? undefined : (taskWithKey(taskKey, keyedTasks(lists)) ?? taskOfDraft());
  if (named) setShown({ keys: [taskKey], task: named });
  else if (isFound && live && live !== shown?.task)
    setShown({ keys: [taskKey, keyOfTask(live, keyedTasks(lists))], task: live });

  const newestKey = isFound ? shown?.keys.at(-1) : undefined;
  const follow = useEffectEvent(() => newestKey && newestKey !== taskKey && onKey(newestKey));
  useEffect(() => void follow(), [newestKey]);

  const isMissing = !isFound && !named && areAllRead;
  const giveUp = useEffectEvent(() => {
    showToast({ message: 'That task has since been changed or removed.', failure: true });
    onClose();
  });
  useEffect(() => {
    if (isMissing) giveUp();
  }, [isMissing]);

  return { task: live ?? shown?.task, isGone: !live };
}
