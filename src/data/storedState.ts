import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Check = (value: unknown) => boolean;

export const isText: Check = (value) => typeof value === 'string';
export const isFlag: Check = (value) => typeof value === 'boolean';
export const isOneOf = (choices: readonly unknown[]) => (value: unknown) => choices.includes(value);
export const isListOf = (check: Check) => (value: unknown) => Array.isArray(value) && value.every(check);
export const isShaped = (checks: Record<string, Check>) => (value: unknown) =>
  Object.entries(checks).every(([key, check]) => check((Object(value) as Record<string, unknown>)[key]));

const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  // The value still holds for this run, and the next change tries again.
  setItem: (key: string, text: string) => AsyncStorage.setItem(key, text).catch(() => {}),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
};

/** A store that lasts across restarts. Each stored value that cannot be read gives way to its default. */
export function storedState<State extends object>(
  name: string,
  defaults: State,
  checks: Record<keyof State, Check>,
) {
  return create<State>()(
    persist(() => defaults, {
      name: `plaindue.${name}`,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge(stored, current) {
        const sound = Object.entries(Object(stored)).filter(([key, value]) =>
          checks[key as keyof State]?.(value),
        );
        return { ...current, ...Object.fromEntries(sound) };
      },
    }),
  );
}
