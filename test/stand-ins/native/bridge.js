// How JavaScript reaches the native stand-ins, and what happens to its calls when its runtime or process ends.
import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

export const nativeError = (code, message = code) => Object.assign(new Error(message), { code });

/** Always a copy, as bytes are when they cross to or from native code. */
export const toBytes = (content) => new Uint8Array(Buffer.from(content));

export const toText = (bytes) => Buffer.from(bytes).toString();

const definitions = new Map();

/** `define` is handed a runtime, and gives the module's members there. Those under `async` answer with promises. */
export const defineNativeModule = (name, define = () => ({})) => definitions.set(name, define);

const never = () => new Promise(() => {});

/** One JavaScript runtime. As on a phone, each has its own instance of every native module. */
class Runtime {
  isAlive = true;
  modules = new Map();

  module(name) {
    if (!this.modules.has(name) && definitions.has(name)) {
      const { async = {}, ...members } = definitions.get(name)(this);
      const module = Object.assign(
        new globalThis.expo.NativeModule(),
        { __expo_module_name__: name },
        members,
      );
      for (const [key, call] of Object.entries(async)) module[key] = (...args) => this.answer(call, args);
      this.modules.set(name, module);
    }
    return this.modules.get(name);
  }

  async answer(call, args) {
    try {
      return await (this.isAlive ? call(...args) : never());
    } finally {
      if (!this.isAlive) await never();
    }
  }
}

let runtimes = [];
let stepsLeft = Infinity;

export const liveRuntimes = () => runtimes.filter(({ isAlive }) => isAlive);

export function newRuntime() {
  runtimes = [...liveRuntimes(), new Runtime()];
  return runtimes.at(-1);
}

export function endRuntimes() {
  for (const runtime of runtimes) runtime.isAlive = false;
}

/** The instance that a `require` gets now. */
export const nativeModule = (name) => runtimes.at(-1).module(name);

/** False if no JavaScript was listening, and the event is lost. */
export function emit(name, event, payload) {
  const listening = liveRuntimes()
    .map((runtime) => runtime.module(name))
    .filter((module) => module.listenerCount(event) > 0);
  for (const module of listening) module.emit(event, payload);
  return listening.length > 0;
}

/** Lets that many lasting changes through. The process dies in the next. */
export function killAfter(steps) {
  stepsLeft = steps;
}

/** One lasting change. If the process dies in it, `torn` happens instead, and nothing after it. */
export function step(change, torn) {
  if (stepsLeft-- > 0) return change();
  if (stepsLeft === -1) torn?.();
  endRuntimes();
  throw nativeError('ERR_KILLED');
}

const core = require('expo-modules-core');
const fromPreset = core.requireOptionalNativeModule;
// The preset poses as Expo Go, which cannot run this app.
core.requireOptionalNativeModule = (name) =>
  name === 'ExpoGo' ? null : (nativeModule(name) ?? fromPreset(name));
core.requireNativeModule = (name) => {
  const module = core.requireOptionalNativeModule(name);
  if (!module) throw new Error(`No stand-in for the native module ${name}`);
  return module;
};
jest.doMock('expo-modules-core', () => core);
