// The native half of expo-notifications, and the alarm and badge calls of modules/plaindue-device.
import { isIos, nativeError, nativeModule } from './bridge';

const SYSTEM_CAP = isIos ? 64 : 500;
const IMPORTANCE_NONE = 2;

let state;

export function resetNotifications() {
  state = {
    permission: 'unasked',
    answer: 'granted',
    timesAsked: 0,
    channels: new Map(),
    held: new Map(),
    shown: [],
    badge: 0,
    lastResponse: null,
    exactAlarms: false,
    exactAlarmPageOpened: false,
  };
}

function permissionResponse() {
  const granted = state.permission === 'granted';
  // Android 13 says "denied" before it has asked, and "can ask again" after one refusal.
  if (!isIos) return { granted, status: granted ? 'granted' : 'denied', canAskAgain: state.timesAsked < 2 };
  const status = state.permission === 'unasked' ? 'undetermined' : state.permission;
  return { granted, status, canAskAgain: status !== 'denied' };
}

const permissions = nativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => permissionResponse(),
  async requestPermissionsAsync() {
    const { granted, canAskAgain } = permissionResponse();
    if (!granted && canAskAgain && (isIos || state.channels.size > 0)) {
      state.timesAsked++;
      state.permission = state.answer;
    }
    return permissionResponse();
  },
});

function requestOf({ id, title = null, badge = null, data }) {
  const payload = isIos ? { data } : { dataString: JSON.stringify(data) };
  return { identifier: id, content: { title, badge, ...payload } };
}

const scheduler = nativeModule('ExpoNotificationScheduler', {
  getAllScheduledNotificationsAsync: async () => [...state.held.values()].map(requestOf),
  async scheduleNotificationAsync(id, content, { timestamp, channelId }) {
    const hasPassed = timestamp <= Date.now();
    const isOverCap = !state.held.has(id) && state.held.size >= SYSTEM_CAP;
    if (isOverCap || (isIos && hasPassed)) throw nativeError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    const alarm = isIos || state.exactAlarms ? 'exact' : 'inexact';
    if (!hasPassed)
      state.held.set(id, { id, fireAt: new Date(timestamp), sound: true, ...content, channelId, alarm });
    return id;
  },
  async cancelScheduledNotificationAsync(id) {
    state.held.delete(id);
  },
});

const channels = nativeModule('ExpoNotificationChannelManager', {
  getNotificationChannelAsync: async (id) => state.channels.get(id) ?? null,
  async setNotificationChannelAsync(id, channel) {
    if (!state.channels.has(id)) state.channels.set(id, { id, ...channel });
    return state.channels.get(id);
  },
});

const badge = nativeModule('ExpoBadgeModule', {
  async setBadgeCountAsync(count) {
    if (isIos && state.permission !== 'granted') return false;
    if (!isIos && count === 0) state.shown = [];
    else state.badge = count;
    return true;
  },
});

const emitter = nativeModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => state.lastResponse,
  clearLastNotificationResponse() {
    state.lastResponse = null;
  },
});

const handler = nativeModule('ExpoNotificationsHandlerModule');

async function askAppHowToShow(held) {
  if (handler.listenerCount('onHandleNotification') === 0) return {};
  return new Promise((resolve) => {
    handler.handleNotificationAsync = async (_id, behaviour) => resolve(behaviour);
    handler.emit('onHandleNotification', { id: held.id, notification: { request: requestOf(held) } });
  });
}

export const notificationModules = [
  permissions,
  scheduler,
  channels,
  badge,
  emitter,
  handler,
  nativeModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null }),
  // The library loads these too. They have no functions, so a call for a push token fails the test.
  ...[
    'ExpoPushTokenManager',
    'ExpoTopicSubscriptionModule',
    'ExpoNotificationPresenter',
    'ExpoNotificationCategoriesModule',
    'ExpoNotificationChannelGroupManager',
    'ExpoBackgroundNotificationTasksModule',
  ].map((name) => nativeModule(name)),
];

export const androidReminderCalls = {
  exactAlarmsAllowed: async () => state.exactAlarms,
  async openExactAlarmPage() {
    state.exactAlarmPageOpened = true;
  },
  async clearBadge() {
    state.badge = 0;
  },
};

export function dropNotificationListeners() {
  emitter.removeAllListeners('onDidReceiveNotificationResponse');
  handler.removeAllListeners('onHandleNotification');
  state.lastResponse = null;
}

let taps = 0;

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
  /** The titles on screen. */
  shown: () => state.shown,
  /** Has a scheduled notification fall due while the app is in front. */
  async deliver(id) {
    const held = state.held.get(id);
    state.held.delete(id);
    const { shouldShowBanner, shouldSetBadge } = await askAppHowToShow(held);
    if (shouldShowBanner) state.shown.push(held.title);
    if (shouldSetBadge) state.badge = held.badge ?? state.badge;
  },
  /** With nobody listening yet, this is the tap that starts the app. */
  tap(id, date = ++taps) {
    state.lastResponse = { notification: { date, request: requestOf({ id }) } };
    emitter.emit('onDidReceiveNotificationResponse', state.lastResponse);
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
};
