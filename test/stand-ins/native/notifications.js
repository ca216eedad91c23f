// The native half of expo-notifications, and the alarm and badge calls of modules/plaindue-device.
import { defineNativeModule, emit, isIos, nativeError, step } from './bridge';
import { isInFront } from './system';
import { runNotificationTasks } from './taskManager';

const SYSTEM_CAP = isIos ? 64 : 500;
const IMPORTANCE_NONE = 2;
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
/** Android groups an app's notifications under one of its own, and cancelling that cancels them all. */
const SUMMARY = { id: 'expo-notifications://foreign_notifications?tag=ranker_group&id=2147483647' };

let state;

export function resetNotifications() {
  state = {
    permission: 'unasked',
    answer: 'granted',
    timesAsked: 0,
    channels: new Map(),
    categories: new Map(),
    held: new Map(),
    /** Those that fell due with the app in front, until it says how to show them. */
    arriving: new Map(),
    shown: new Map(),
    badge: 0,
    lastResponse: null,
    exactAlarms: false,
    exactAlarmPageOpened: false,
  };
}

const defineAsyncModule = (name, async) => defineNativeModule(name, () => ({ async }));

function permissionResponse() {
  const granted = state.permission === 'granted';
  // Android 13 says "denied" before it has asked, and "can ask again" after one refusal.
  if (!isIos) return { granted, status: granted ? 'granted' : 'denied', canAskAgain: state.timesAsked < 2 };
  const status = state.permission === 'unasked' ? 'undetermined' : state.permission;
  return { granted, status, canAskAgain: status !== 'denied' };
}

defineAsyncModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: permissionResponse,
  requestPermissionsAsync() {
    const { granted, canAskAgain } = permissionResponse();
    if (!granted && canAskAgain && (isIos || state.channels.size > 0)) {
      state.timesAsked++;
      state.permission = state.answer;
    }
    return permissionResponse();
  },
});

function requestOf({ id, title = null, body = null, badge = null, categoryIdentifier = null, data }) {
  const payload = isIos ? { data } : { dataString: JSON.stringify(data) };
  return { identifier: id, content: { title, body, badge, categoryIdentifier, ...payload } };
}

const notificationOf = (shown) => ({ date: shown.shownAt, request: requestOf(shown) });

function present(due, { shouldShowBanner, shouldSetBadge }) {
  if (shouldShowBanner && (due.title || due.body)) state.shown.set(due.id, { ...due, shownAt: Date.now() });
  if (shouldSetBadge) state.badge = due.badge ?? state.badge;
}

function fallDue(due) {
  state.held.delete(due.id);
  if (!isInFront()) return present(due, { shouldShowBanner: true, shouldSetBadge: true });
  state.arriving.set(due.id, due);
  emit('ExpoNotificationsHandlerModule', 'onHandleNotification', {
    id: due.id,
    notification: notificationOf(due),
  });
}

defineAsyncModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: (id, behaviour) => present(state.arriving.get(id), behaviour),
});

defineAsyncModule('ExpoNotificationScheduler', {
  getAllScheduledNotificationsAsync: () => [...state.held.values()].map(requestOf),
  scheduleNotificationAsync(id, content, trigger) {
    const { timestamp, channelId } = trigger ?? {};
    const request = { id, sound: true, ...content, channelId };
    const hasPassed = timestamp <= Date.now();
    const isOverCap = timestamp && !state.held.has(id) && state.held.size >= SYSTEM_CAP;
    if (isOverCap || (isIos && hasPassed)) throw nativeError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    const alarm = isIos || state.exactAlarms ? 'exact' : 'inexact';
    if (!timestamp) step(() => fallDue(request));
    else if (!hasPassed) step(() => state.held.set(id, { ...request, fireAt: new Date(timestamp), alarm }));
    return id;
  },
  cancelScheduledNotificationAsync: (id) => void step(() => state.held.delete(id)),
});

defineAsyncModule('ExpoNotificationPresenter', {
  getPresentedNotificationsAsync: () =>
    [...state.shown.values(), ...(!isIos && state.shown.size > 1 ? [SUMMARY] : [])].map(notificationOf),
  dismissNotificationAsync: (id) =>
    void step(() => (id === SUMMARY.id ? state.shown.clear() : state.shown.delete(id))),
});

defineAsyncModule('ExpoNotificationCategoriesModule', {
  setNotificationCategoryAsync: (id, actions) => void step(() => state.categories.set(id, actions)),
});

defineAsyncModule('ExpoNotificationChannelManager', {
  getNotificationChannelAsync: (id) => state.channels.get(id) ?? null,
  setNotificationChannelAsync(id, channel) {
    if (!state.channels.has(id)) state.channels.set(id, { id, ...channel });
    return state.channels.get(id);
  },
});

defineAsyncModule('ExpoBadgeModule', {
  setBadgeCountAsync(count) {
    if (isIos && state.permission !== 'granted') return false;
    if (!isIos && count === 0) state.shown.clear();
    else state.badge = count;
    return true;
  },
});

export function forgetResponse() {
  state.lastResponse = null;
}

defineNativeModule('ExpoNotificationsEmitter', () => ({
  getLastNotificationResponse: () => state.lastResponse,
  clearLastNotificationResponse: forgetResponse,
}));

defineAsyncModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: () => null });
// The library loads these too. They have no functions, so a call for a push token fails the test.
for (const name of [
  'ExpoPushTokenManager',
  'ExpoTopicSubscriptionModule',
  'ExpoNotificationChannelGroupManager',
])
  defineNativeModule(name);

export const androidReminderCalls = {
  exactAlarmsAllowed: () => state.exactAlarms,
  openExactAlarmPage() {
    state.exactAlarmPageOpened = true;
  },
  clearBadge() {
    state.badge = 0;
  },
};

const shownWithTitle = (title) => [...state.shown.values()].find((shown) => shown.title === title);
const actionsOf = ({ categoryIdentifier }) => state.categories.get(categoryIdentifier) ?? [];

export const notifications = {
  /** 'granted', 'unasked', or 'denied' for good. */
  setPermission(permission) {
    Object.assign(state, { permission, timesAsked: permission === 'denied' ? 2 : 0 });
  },
  /** What the user says to the system's question: 'granted' or 'denied'. */
  willAnswer(answer) {
    state.answer = answer;
  },
  permission: () => state.permission,
  /** All that the system holds, soonest first. On iOS, those with no title only change the badge. */
  scheduled: () => [...state.held.values()].sort((one, other) => one.fireAt - other.fireAt),
  reminders: () => notifications.scheduled().filter(({ title }) => title !== undefined),
  channels: () => [...state.channels.keys()],
  badge: () => state.badge,
  /** The words on screen. */
  shown: () => [...state.shown.values()].map(({ title, body }) => title ?? body),
  buttonsOn: (title) => actionsOf(shownWithTitle(title)).map(({ buttonTitle }) => buttonTitle),

  /** Nothing arrives by itself, so that a test can have an alarm run late. */
  deliverDue() {
    for (const held of notifications.scheduled()) if (held.fireAt <= Date.now()) fallDue(held);
  },

  /** Taps a notification, or one of its buttons. Answers whether that brings the app to the front. */
  tap(title, buttonTitle) {
    const shown = shownWithTitle(title);
    const button = buttonTitle && actionsOf(shown).find((action) => action.buttonTitle === buttonTitle);
    const response = {
      actionIdentifier: buttonTitle ? button.identifier : DEFAULT_ACTION,
      notification: notificationOf(shown),
    };
    if (isIos || !button) state.shown.delete(shown.id);
    else if (!isInFront()) runNotificationTasks(response);
    // The listeners hear of it whether or not a task does.
    state.lastResponse = response;
    emit('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', response);
    return !button || button.options.opensAppToForeground;
  },

  blockChannels() {
    for (const channel of state.channels.values()) channel.importance = IMPORTANCE_NONE;
  },
  allowExactAlarms() {
    state.exactAlarms = true;
  },
  exactAlarmPageOpened: () => state.exactAlarmPageOpened,
  /** As a force stop on Android: the alarms go, and the library's records of them stay. */
  loseAlarms() {
    for (const held of state.held.values()) held.alarm = 'lost';
  },
  /** Leaves the reminders as release 1.0 scheduled them. */
  dropButtons() {
    state.categories.clear();
    for (const held of state.held.values()) delete held.categoryIdentifier;
  },
};
