import { groupBy } from '../../lib/collections';
import { type Clock, dayOf, instantOf } from '../dates/days';
import { clip, displayOf } from '../display/display';
import { keyOfTask } from '../line/taskKeys';
import type { TaskLine } from '../line/taskLine';
import type { ReminderScheduler } from './reminderScheduler';

export interface ScheduledReminder {
  /** The task's key and the instant, so that an id changes whenever its reminder does. */
  id: string;
  fireAt: Date;
  title: string;
}

/** The nearest `cap` reminders that are still to come. */
export function planReminders(tasks: readonly TaskLine[], now: Date, defaultTime: Clock, cap: number) {
  const today = dayOf(now);
  const moments = groupBy(
    tasks.filter(({ completed, due }) => !completed && due && due >= today),
    (task) => `${task.due} ${task.reminder ?? defaultTime}`,
  );
  const plan: ScheduledReminder[] = [];
  for (const moment of [...moments.keys()].sort()) {
    if (plan.length === cap) break;
    const fireAt = instantOf(moment.slice(0, 10), moment.slice(11));
    if (fireAt <= now) continue;
    const chosen = moments.get(moment)?.slice(0, cap - plan.length) ?? [];
    for (const task of chosen) {
      const id = `${keyOfTask(task, chosen)}-${fireAt.getTime().toString(36)}`;
      plan.push({ id, fireAt, title: clip(displayOf(task).title, 200) });
    }
  }
  return plan;
}

/** Makes what is pending match the plan, touching only the difference. */
export async function reconcileReminders(plan: readonly ScheduledReminder[], scheduler: ReminderScheduler) {
  const pending = new Set(await scheduler.pending());
  const planned = new Set(plan.map(({ id }) => id));
  for (const id of pending) if (!planned.has(id)) await scheduler.cancel(id);
  if ((await scheduler.permission()) !== 'granted') return;
  for (const { id, fireAt, title } of plan) {
    // One that is refused, because its instant has just passed, must not hold up the rest.
    if (!pending.has(id)) await scheduler.schedule(id, fireAt, title).catch(() => {});
  }
}
