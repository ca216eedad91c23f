/** A browser cannot wake a closed page without a push service, so these fire only while it is open. */
import { logged } from '../../lib/errorLog';
import type { ReminderPermission } from '../../todotxt/views/reminderScheduler';
import { type DeviceReminders, REMINDER_BUTTONS, type ReminderResponse, responseTo } from './types';

// Timers stand still while a computer sleeps, so the clock is looked at again this often.
const LONGEST_WAIT_MS = 30_000;

const waiting = new Map<string, { fireAt: Date; title: string }>();
/** Taps that came while the page was still starting. */
const unheard: ReminderResponse[] = [];
let listener: ((response: ReminderResponse) => void) | null = null;
/** Those shown without a service worker, which the browser does not list. */
const shownByPage = new Set<Notification>();
let timer: ReturnType<typeof setTimeout> | undefined;
let onDue = () => {};

const respond = (...tap: Parameters<typeof responseTo>) =>
  listener ? listener(responseTo(...tap)) : unheard.push(responseTo(...tap));

navigator.serviceWorker?.addEventListener(
  'message',
  ({ data }: MessageEvent<{ reminder?: string; title: string; button?: string }>) => {
    if (data.reminder) respond(data.reminder, data.title, data.button);
  },
);

const activeWorker = async () => {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : null;
};

async function show(id: string, title: string) {
  // The tag makes two open tabs show one notification.
  const options = { tag: id, icon: '/icon-192.png' };
  // Only a service worker's notifications can have buttons, and phone browsers show no others.
  const worker = await activeWorker();
  const actions = id
    ? Object.entries(REMINDER_BUTTONS).map(([action, label]) => ({ action, title: label }))
    : [];
  if (worker) return worker.showNotification(title, { ...options, actions } as NotificationOptions);
  const notification = new Notification(title, options);
  shownByPage.add(notification);
  notification.onclose = () => shownByPage.delete(notification);
  notification.onclick = () => {
    window.focus();
    if (id) respond(id, title, undefined);
  };
}

const shownNotifications = async () =>
  [...shownByPage, ...((await (await activeWorker())?.getNotifications?.()) ?? [])].filter(({ tag }) => tag);

function waitForNext() {
  clearTimeout(timer);
  if (!waiting.size) return;
  const left = Math.min(...[...waiting.values()].map(({ fireAt }) => fireAt.getTime())) - Date.now();
  timer = left > 0 ? setTimeout(waitForNext, Math.min(left, LONGEST_WAIT_MS)) : setTimeout(onDue);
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
    waitForNext();
  },

  cancel: async (id) => void waiting.delete(id),
  pending: async () => [...waiting.keys()],
  delivered: async () => (await shownNotifications()).map(({ tag }) => tag),
  withdraw: async (id) => (await shownNotifications()).find(({ tag }) => tag === id)?.close(),
  onDue: (callback) => void (onDue = callback),
  showNote: (text) => show('', text),

  async showDue(now) {
    for (const [id, { fireAt, title }] of waiting) {
      if (fireAt <= now && waiting.delete(id)) await show(id, title).catch(logged('showing a reminder'));
    }
    waitForNext();
  },

  onResponse(callback) {
    listener = callback;
    unheard.splice(0).forEach(callback);
    // A button that opened this page waits in the service worker, because an address must never change a file.
    void activeWorker().then((worker) => worker?.active?.postMessage('ready'));
    return () => void (listener = null);
  },

  showBadge: async ([today]) => navigator.setAppBadge?.(today?.count ?? 0),
};
