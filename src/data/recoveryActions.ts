/** Ways to get lines back: from a conflict, an outside change, another file or an earlier version. */
import { privateStore } from '../device/privateStore';
import { subtract } from '../lib/collections';
import { keepVersion } from '../saving/journal/versions';
import type { Conflict } from '../saving/merge/merge';
import { editsToReach } from '../saving/merge/restoring';
import { snapshotOf } from '../saving/writerState';
import { type Edit, addition } from '../todotxt/commands/edits';
import { plural } from '../todotxt/display/labels';
import { rawsOf } from '../todotxt/line/taskLine';
import { withErrorToast } from './problems';
import { useTaskList } from './taskList';
import { change } from './undoable';
import { todoWriter } from './writer';

export const linesLacking = (raws: readonly string[]) => subtract(raws, rawsOf(useTaskList.getState().tasks));

export const addLines = (raws: readonly string[]) =>
  change(raws.map(addition), `Added ${plural(raws.length, 'task')}`);

export const dismissMerge = () => todoWriter().changeNotices({ external: null, conflicts: [] });

export const dismissVanished = () => todoWriter().changeNotices({ vanished: [] });

export function bringBackVanished(): void {
  if (addLines(useTaskList.getState().notices.vanished).length) dismissVanished();
}

export function resolveConflict(conflict: Conflict, keep: 'ours' | 'theirs' | 'both'): void {
  const { tasks, notices } = useTaskList.getState();
  // A line that was edited again since is no longer ours to replace.
  const ours = keep === 'theirs' && tasks.find(({ raw }) => raw === conflict.ours);
  const edit: Edit = ours ? { id: ours.id, raw: conflict.theirs } : addition(conflict.theirs);
  const refused = keep !== 'ours' && !change([edit], ours ? 'Using their line' : 'Kept both lines').length;
  if (refused) return;
  todoWriter().changeNotices({ conflicts: notices.conflicts.filter((other) => other !== conflict) });
}

export const restoreVersion = withErrorToast(async (raws: readonly string[]) => {
  const { lines, base } = todoWriter().state;
  await keepVersion(privateStore, snapshotOf(lines, base.format).text, 'restore', new Date());
  change(editsToReach(todoWriter().state.lines, raws), 'Restored the earlier version');
});
