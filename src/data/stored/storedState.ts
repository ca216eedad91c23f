import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { logError, logged } from '../../lib/errorLog';
import { STORED_FORMAT } from '../../lists/listRecord';

const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  // The value still holds for this run, and the next change tries again.
  setItem: (key: string, text: string) => AsyncStorage.setItem(key, text).catch(logged('keeping settings')),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
};

/**
 * A store that lasts across restarts. Every entry of the schema has a fallback, which is both its default and
 * what takes the place of a stored value that cannot be read.
 */
export function storedState<Schema extends v.GenericSchema<unknown, object>>(
  name: string,
  schema: Schema,
  fromFormat1 = (state: unknown) => state,
) {
  return create<v.InferOutput<Schema>>()(
    persist(() => v.parse(schema, {}), {
      name: `plaindue.${name}`,
      version: STORED_FORMAT,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      migrate: (stored, version) => v.parse(schema, Object(version === 1 ? fromFormat1(stored) : stored)),
      merge: (stored) => v.parse(schema, { ...Object(stored) }),
      onRehydrateStorage: () => (_, error) => void (error && logError('reading settings', error)),
    }),
  );
}
