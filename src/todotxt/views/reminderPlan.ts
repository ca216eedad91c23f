import { groupBy } from '../../lib/collections';
import { logged } from '../../lib/errorLog';
import { clip } from '../../lib/text';
import { type Clock, dayOf, instantOf } from '../dates/days';
import { displayOf } from '../display/display';
import { keyOfTwin } from '../line/taskKeys';
import type { TaskLine } from '../line/taskLine';
import type { ReminderScheduler } from './reminderScheduler';

export interface ScheduledReminder {
  /** The task's key and the instant, so that an id changes whenever its reminder does. */
  id: string;
  fireAt: Date;
  title: string;
}

/** With no default time, only a task with a time of its own reminds. */
export const reminderClockOf = (task: TaskLine, defaultTime: Clock | null) =>
  task.due && !task.reminderOff && !task.hidden ? (task.reminder ?? defaultTime) : null;

/** The reminders of the open tasks among `tasks`, earliest first. */
function* remindersOf(
  tasks: readonly TaskLine[],
  defaultTime: Clock | null,
  after = new Date(0),
): Generator<ScheduledReminder> {
  const moments = groupBy(
    tasks.filter((task) => !task.completed && reminderClockOf(task, defaultTime)),
    (task) => `${task.due} ${reminderClockOf(task, defaultTime)}`,
  );
  for (const moment of [...moments.keys()].sort()) {
    const fireAt = instantOf(moment.slice(0, 10), moment.slice(11));
    if (fireAt <= after) continue;
    for (const twins of groupBy(moments.get(moment) ?? [], ({ raw }) => raw).values()) {
      for (const [rank, task] of twins.entries()) {
        yield {
          id: `${keyOfTwin(task.raw, rank)}-${fireAt.getTime().toString(36)}`,
          fireAt,
          title: clip(displayOf(task).title, 200),
        };
      }
    }
  }
}

const instantOfId = (id: string) => new Date(parseInt(id.split('-')[2] ?? '', 36));

/** The nearest `cap` reminders that are still to come. */
export function planReminders(tasks: readonly TaskLine[], now: Date, defaultTime: Clock | null, cap: number) {
  const today = dayOf(now);
  const plan: ScheduledReminder[] = [];
  for (const reminder of remindersOf(
    tasks.filter(({ due }) => due && due >= today),
    defaultTime,
    now,
  )) {
    if (plan.push(reminder) === cap) break;
  }
  return plan;
}

/** Makes what the platform holds match the tasks, touching only the difference. */
export async function reconcileReminders(
  tasks: readonly TaskLine[],
  now: Date,
  defaultTime: Clock | null,
  scheduler: ReminderScheduler,
) {
  const plan = planReminders(tasks, now, defaultTime, scheduler.cap);
  const [pending, delivered] = [new Set(await scheduler.pending()), await scheduler.delivered()];

  // One whose time has passed may be late, or on screen. It stays for as long as its task stays as it was.
  const pastDays = new Set(
    [...pending, ...delivered]
      .map(instantOfId)
      .filter((instant) => instant <= now)
      .map(dayOf),
  );
  const past = remindersOf(
    pastDays.size ? tasks.filter(({ due }) => due && pastDays.has(due)) : [],
    defaultTime,
  );
  const wanted = new Set([...plan, ...[...past].filter(({ fireAt }) => fireAt <= now)].map(({ id }) => id));
  for (const id of pending) if (!wanted.has(id)) await scheduler.cancel(id);
  for (const id of delivered) if (!wanted.has(id)) await scheduler.withdraw(id);

  if ((await scheduler.permission()) !== 'granted') return;
  for (const { id, fireAt, title } of plan) {
    // One that is refused, because its instant has just passed, must not hold up the rest.
    if (!pending.has(id)) await scheduler.schedule(id, fireAt, title).catch(logged('scheduling a reminder'));
  }
  await scheduler.showDue?.(now);
}
