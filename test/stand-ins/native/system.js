// What React Native's Jest preset leaves blank: the app's state and Android's version.
import { isIos } from './bridge';

const ANDROID_14 = 34;

const listeners = new Set();

/** Required anew each time, since `jest.resetModules` makes a new React Native. */
const reactNative = () => require('react-native');

export function setAppState(state) {
  reactNative().AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}

export function resetAppState() {
  reactNative().AppState.currentState = 'active';
}

export function startSystem() {
  const { AppState, Platform } = reactNative();
  listeners.clear();
  resetAppState();
  AppState.addEventListener = (event, listener) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  if (!isIos) Object.defineProperty(Platform, 'Version', { configurable: true, get: () => ANDROID_14 });
}
