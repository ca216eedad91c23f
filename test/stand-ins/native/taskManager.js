// The native half of expo-task-manager, which is linked on Android alone.
import { defineNativeModule, emit, isIos, liveRuntimes } from './bridge';

const EVENT_NAME = 'TaskManager.executeTask';
/** The library holds its events back for this long after JavaScript begins to listen. */
const FLUSH_AFTER_MS = 1000;

const registered = new Set();
const ready = new WeakSet();
let waiting = [];
let unfinished = new Set();
let eventCount = 0;

function flush() {
  if (!liveRuntimes().some((runtime) => ready.has(runtime))) return;
  for (const event of waiting.splice(0)) emit('ExpoTaskManager', EVENT_NAME, event);
}

defineNativeModule('ExpoTaskManager', (runtime) => {
  if (isIos) throw new Error('expo-task-manager is not linked on iOS');
  return {
    EVENT_NAME,
    startObserving: () => setTimeout(() => ready.add(runtime) && flush(), FLUSH_AFTER_MS),
    async: { notifyTaskFinishedAsync: (_name, { eventId }) => void unfinished.delete(eventId) },
  };
});

defineNativeModule('ExpoBackgroundNotificationTasksModule', () => ({
  async: isIos ? {} : { registerTaskAsync: (name) => void registered.add(name) },
}));

/** A task stays registered across restarts. */
export function runNotificationTasks(data) {
  for (const taskName of registered) {
    waiting.push({ data, error: null, executionInfo: { eventId: ++eventCount, taskName } });
    unfinished.add(eventCount);
  }
  flush();
}

export const hasUnfinishedTask = () => unfinished.size > 0;

export function forgetTaskEvents() {
  waiting = [];
  unfinished = new Set();
}

export const resetTaskManager = () => registered.clear();
