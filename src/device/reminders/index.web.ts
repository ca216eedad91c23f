/** A browser cannot wake a closed page without a push service, so these fire only while it is open. */
import type { ReminderPermission } from '../../todotxt/views/reminderScheduler';
import type { DeviceReminders } from './types';

// Timers stand still while a computer sleeps, so the clock is looked at again this often.
const LONGEST_WAIT_MS = 30_000;

const waiting = new Map<string, { fireAt: Date; title: string }>();
const tapListeners = new Set<(id: string) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

const tapped = (id: string) => tapListeners.forEach((listener) => listener(id));

navigator.serviceWorker?.addEventListener('message', ({ data }: MessageEvent<{ reminder?: string }>) => {
  if (data.reminder) tapped(data.reminder);
});

async function show(id: string, title: string) {
  // The tag makes two open tabs show one notification.
  const options = { tag: id, icon: '/icon-192.png' };
  // Phone browsers show notifications only through a service worker.
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker?.active) return worker.showNotification(title, options);
  new Notification(title, options).onclick = () => {
    window.focus();
    tapped(id);
  };
}

function showDue() {
  clearTimeout(timer);
  let wait = LONGEST_WAIT_MS;
  for (const [id, { fireAt, title }] of waiting) {
    const left = fireAt.getTime() - Date.now();
    if (left > 0) wait = Math.min(wait, left);
    else if (waiting.delete(id)) show(id, title).catch(() => {});
  }
  if (waiting.size) timer = setTimeout(showDue, wait);
}

async function permission(): Promise<ReminderPermission> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export const reminders: DeviceReminders = {
  cap: 64,
  permission,

  async askPermission() {
    if ('Notification' in window) await Notification.requestPermission();
    return permission();
  },

  async schedule(id, fireAt, title) {
    waiting.set(id, { fireAt, title });
    showDue();
  },

  cancel: async (id) => void waiting.delete(id),

  async pending() {
    showDue();
    return [...waiting.keys()];
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  showBadge: async ([today]) => navigator.setAppBadge?.(today?.count ?? 0),
};
