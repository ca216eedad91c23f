/** Names for tasks that outlive the running app, for addresses and reminders: the line's hash, and which copy. */
import { hashOf } from '../../lib/text';
import type { TaskLine } from './taskLine';

/** `rank` is the task's place among identical lines. */
export const keyOfTwin = (raw: string, rank: number) => `${hashOf(raw)}-${Math.max(0, rank)}`;

export const keyOfTask = (task: TaskLine, tasks: readonly TaskLine[]) =>
  keyOfTwin(
    task.raw,
    tasks.filter(({ raw }) => raw === task.raw).findIndex(({ id }) => id === task.id),
  );

/** Anything after the key's two parts is ignored, so a reminder's id finds its task too. */
export function taskWithKey(key: string, tasks: readonly TaskLine[]): TaskLine | undefined {
  const [hash, copy] = key.split('-');
  const copies = tasks.filter(({ raw }) => hashOf(raw) === hash);
  return copies[Number(copy)] ?? copies[0];
}
