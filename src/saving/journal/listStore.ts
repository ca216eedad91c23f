/** One list's share of private storage. */
import type { Timing } from '../../lib/timing';
import type { PrivateStore } from '../files/fileAccess';
import { versionNamed, versionsToDrop } from './versions';

const prefixOf = (listId: string) => `list-${listId}.`;

/** Drops the older half, by size, of every list's versions. False if there was nothing to drop. */
async function makeRoom(store: PrivateStore, now: Date): Promise<boolean> {
  const versions = (await store.list()).flatMap((name) => {
    const version = versionNamed(name.slice(name.indexOf('.') + 1));
    return version ? { ...version, name } : [];
  });
  versions.sort((one, other) => other.keptAt.getTime() - one.keptAt.getTime());
  const dropped = versionsToDrop(versions, now, versions.reduce((sum, { size }) => sum + size, 0) / 2);
  for (const { name } of dropped) await store.remove(name);
  return dropped.length > 0;
}

export function listStore(store: PrivateStore, listId: string, timing: Timing): PrivateStore {
  const prefix = prefixOf(listId);
  /** The last write or removal of each name that is under way. A retry must not undo a later one. */
  const latest = new Map<string, symbol>();

  const makingRoom = (method: 'write' | 'writeInBackground') => async (name: string, text: string) => {
    const turn = Symbol();
    latest.set(name, turn);
    try {
      for (;;) {
        try {
          return await store[method](prefix + name, text);
        } catch (error) {
          if (
            latest.get(name) !== turn ||
            !(await makeRoom(store, timing.now())) ||
            latest.get(name) !== turn
          )
            throw error;
        }
      }
    } finally {
      if (latest.get(name) === turn) latest.delete(name);
    }
  };

  return {
    list: async () =>
      (await store.list()).flatMap((name) => (name.startsWith(prefix) ? name.slice(prefix.length) : [])),
    read: (name) => store.read(prefix + name),
    write: makingRoom('write'),
    writeInBackground: makingRoom('writeInBackground'),
    remove(name) {
      latest.delete(name);
      return store.remove(prefix + name);
    },
    claim: (name) => store.claim(prefix + name),
    exclusively: (name, job) => store.exclusively(prefix + name, job),
  };
}
