// Import this before the app. The libraries' own JavaScript and the app's real adapters then run over
// stand-ins for the native modules, which `phone` controls. No Swift or Kotlin runs.
import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { installNativeModules, isIos, nativeModule } from './bridge';
import { disk, fileSystemModule, PRIVATE, resetDisk } from './fileSystem';
import { folderCalls, folderControls, pickDirectoryAsync, resetFolders } from './folders';
import {
  androidReminderCalls,
  dropNotificationListeners,
  notificationModules,
  notifications,
  resetNotifications,
} from './notifications';
import { resetSharing, sharingControls, sharingModules } from './sharing';
import { resetAppState, setAppState, startSystem } from './system';

jest.doMock('@react-native-async-storage/async-storage', () => storage);

installNativeModules([
  nativeModule('PlaindueDevice', {
    ...folderCalls,
    ...(!isIos && androidReminderCalls),
    privateDirectory: () => PRIVATE,
  }),
  fileSystemModule(pickDirectoryAsync),
  ...notificationModules,
  ...sharingModules,
]);

export const phone = {
  ...folderControls,
  ...sharingControls,
  notifications,
  disk,
  storage,
  setAppState,

  /** A fresh install. Modules that are already loaded keep their state until `relaunch`. */
  reset() {
    storage.clear();
    resetDisk();
    resetFolders();
    resetNotifications();
    resetSharing();
    resetAppState();
  },

  /** Ends the process: the phone keeps what it holds, and each `require` from now on loads afresh. */
  relaunch() {
    jest.resetModules();
    disk.killAfter(Infinity);
    dropNotificationListeners();
    startSystem();
  },
};

phone.reset();
startSystem();
