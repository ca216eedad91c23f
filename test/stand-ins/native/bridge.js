import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

export const nativeError = (code, message = code) => Object.assign(new Error(message), { code });

/** Always a copy, as bytes are when they cross to or from native code. */
export const toBytes = (content) => new Uint8Array(Buffer.from(content));

export const toText = (bytes) => Buffer.from(bytes).toString();

export const nativeModule = (name, members = {}) =>
  Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: name }, members);

/** Has `requireNativeModule` give these in place of the Jest preset's, after `jest.resetModules` too. */
export function installNativeModules(modules) {
  const core = require('expo-modules-core');
  const fromPreset = core.requireOptionalNativeModule;
  core.requireOptionalNativeModule = (name) => {
    // The preset poses as Expo Go, which cannot run this app.
    if (name === 'ExpoGo') return null;
    return modules.find((module) => module.__expo_module_name__ === name) ?? fromPreset(name);
  };
  core.requireNativeModule = (name) => {
    const module = core.requireOptionalNativeModule(name);
    if (!module) throw new Error(`No stand-in for the native module ${name}`);
    return module;
  };
  jest.doMock('expo-modules-core', () => core);
}
