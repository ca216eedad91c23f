// Import this before the app. The libraries' own JavaScript and the app's real adapters then run over
// stand-ins for the native modules, which `phone` controls. No Swift or Kotlin runs.
import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import {
  defineNativeModule,
  endRuntimes,
  isIos,
  killAfter,
  liveRuntimes,
  nativeModule,
  newRuntime,
  step,
} from './bridge';
import { claimCalls, journals, resetClaims } from './claims';
import { disk, PRIVATE, resetDisk } from './fileSystem';
import { folderCalls, folderControls, resetFolders } from './folders';
import { keyboard } from './keyboard';
import { forgetLinks, linkControls } from './links';
import { androidReminderCalls, forgetResponse, notifications, resetNotifications } from './notifications';
import { forgetShare, resetSharing, sharingControls } from './sharing';
import { connectToSystem, resetSystem, systemControls } from './system';
import { forgetTaskEvents, hasUnfinishedTask, resetTaskManager } from './taskManager';

defineNativeModule('PlaindueDevice', (runtime) => ({
  ...claimCalls(runtime),
  privateDirectory: () => PRIVATE,
  async: { ...folderCalls, ...(!isIos && androidReminderCalls) },
}));

defineNativeModule('AsyncStorage', () => ({
  async: {
    getItem: (key) => storage.getItem(key),
    setItem: (key, text) => step(() => storage.setItem(key, text)),
    removeItem: (key) => step(() => storage.removeItem(key)),
  },
}));
jest.doMock('@react-native-async-storage/async-storage', () => nativeModule('AsyncStorage'));

export const phone = {
  ...folderControls,
  ...linkControls,
  ...sharingControls,
  ...systemControls,
  isIos,
  notifications,
  disk,
  journals,
  keyboard,
  storage,
  killAfter,
  hasUnfinishedTask,
  isRunning: () => liveRuntimes().length > 0,

  /** A fresh install. */
  reset() {
    storage.clear();
    resetClaims();
    resetDisk();
    resetFolders();
    resetNotifications();
    resetSharing();
    resetSystem();
    resetTaskManager();
    phone.endProcess();
  },

  /** The phone keeps what is on disk. */
  endProcess() {
    endRuntimes();
    forgetLinks();
    forgetResponse();
    forgetShare();
    forgetTaskEvents();
    phone.setAppState('background');
  },

  /** Beside any that is alive. Each `require` from now on loads afresh, in the new runtime. */
  startRuntime() {
    jest.resetModules();
    connectToSystem(newRuntime());
  },

  relaunch() {
    phone.endProcess();
    killAfter(Infinity);
    phone.startRuntime();
  },
};

phone.reset();
connectToSystem(newRuntime());
