/** Names for tasks that outlive the running app, for addresses and reminders: the line's hash, and which copy. */
import type { TaskLine } from './taskLine';

/** Two 32-bit lanes, so that lines of even a very large file do not collide. */
function hashOf(text: string): string {
  let low = 0x811c9dc5;
  let high = text.length;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, 0x01000193);
    high = (Math.imul(high, 65599) + code) | 0;
  }
  return (low >>> 0).toString(36) + (high >>> 0).toString(36);
}

export function keyOfTask(task: TaskLine, tasks: readonly TaskLine[]): string {
  const copy = tasks.filter(({ raw }) => raw === task.raw).indexOf(task);
  return `${hashOf(task.raw)}-${Math.max(0, copy)}`;
}

/** Anything after the key's two parts is ignored, so a reminder's id finds its task too. */
export function taskWithKey(key: string, tasks: readonly TaskLine[]): TaskLine | undefined {
  const [hash, copy] = key.split('-');
  const copies = tasks.filter(({ raw }) => hashOf(raw) === hash);
  return copies[Number(copy)] ?? copies[0];
}
