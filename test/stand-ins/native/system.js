// What React Native's Jest preset leaves blank: the app's state, links, the time zone and Android's version.
import { defineNativeModule, emit, isIos } from './bridge';

const ANDROID_14 = 34;

let appState;
let timeZone;

defineNativeModule('AppState');

defineNativeModule('ExpoLocalization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ calendar: 'gregory', timeZone, uses24hourClock: true, firstWeekday: 2 }],
}));

export const isInFront = () => appState === 'active';

export const systemControls = {
  setAppState(state) {
    if (state === appState) return;
    // iOS passes through "inactive" on its way out.
    for (appState of isIos && state === 'background' ? ['inactive', state] : [state])
      emit('AppState', 'change', appState);
  },
  travelTo(zone) {
    timeZone = zone;
  },
};

export function resetSystem() {
  appState = 'background';
  timeZone = 'UTC';
}

/** Joins a new runtime, and the React Native that it has loaded, to the system. */
export function connectToSystem(runtime) {
  const { AppState, Linking, Platform } = require('react-native');
  Object.defineProperty(AppState, 'currentState', { configurable: true, get: () => appState });
  AppState.addEventListener = (event, listener) => runtime.module('AppState').addListener(event, listener);
  Linking.addEventListener = (event, listener) => runtime.module('Linking').addListener(event, listener);
  if (!isIos) Object.defineProperty(Platform, 'Version', { configurable: true, get: () => ANDROID_14 });

  globalThis.expo.modules.ExpoQuickActions = runtime.module('ExpoQuickActions');
  globalThis.expo.reloadAppAsync = async () => void (runtime.wantsReload = true);
  // Hermes keeps the zone that it starts in.
  globalThis.setTimeZone(timeZone);
}
