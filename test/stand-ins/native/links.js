// The native halves of React Native's Linking, expo-linking and expo-quick-actions, the last as patched.
import { defineNativeModule, emit, isIos } from './bridge';

let newestLink = null;
let initialShortcut = null;

defineNativeModule('Linking');

defineNativeModule('ExpoLinking', () => ({
  getLinkingURL: () => newestLink,
  clearInitialURL() {
    newestLink = null;
  },
}));

if (isIos) {
  defineNativeModule('ExpoQuickActions', () => ({
    initial: initialShortcut,
    startObserving() {
      initialShortcut = null;
    },
  }));
}

export const linkControls = {
  /** React Native's event is lost if nothing listens. */
  sendLink(url) {
    newestLink = url;
    emit('Linking', 'url', { url });
  },
  sendShortcut(id) {
    if (isIos) initialShortcut = emit('ExpoQuickActions', 'onQuickAction', { id }) ? null : { id };
    else linkControls.sendLink(`plaindue://${id}`);
  },
};

/** Both are held in the process's memory. */
export function forgetLinks() {
  newestLink = null;
  initialShortcut = null;
}
