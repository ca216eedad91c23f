import { get, keys, promisifyRequest } from 'idb-keyval';
import type { PrivateStore } from '../saving/files/fileAccess';
import { database } from './browserDatabase';

// A page that closes takes its unfinished transactions with it. So as it goes, it leaves their texts in
// localStorage, which is synchronous, and there they outrank the database until they are written again.
const STRANDED = 'plaindue.stranded.';
const unfinished = new Map<string, string>();

addEventListener('pagehide', () => {
  const smallestFirst = [...unfinished].sort(([, one], [, other]) => one.length - other.length);
  for (const [name, text] of smallestFirst) localStorage.setItem(STRANDED + name, text);
});

async function commit(name: string, change: (store: IDBObjectStore) => void) {
  await database('readwrite', (store) => {
    change(store);
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  });
  localStorage.removeItem(STRANDED + name);
}

async function write(name: string, text: string) {
  unfinished.set(name, text);
  await commit(name, (store) => store.put(text, name));
  if (unfinished.get(name) === text) unfinished.delete(name);
}

export const privateStore: PrivateStore = {
  async list() {
    const stranded = Object.keys(localStorage).filter((key) => key.startsWith(STRANDED));
    return [
      ...new Set([...(await keys<string>(database)), ...stranded.map((key) => key.slice(STRANDED.length))]),
    ];
  },

  read: async (name) => localStorage.getItem(STRANDED + name) ?? (await get<string>(name, database)) ?? null,

  write,
  writeInBackground: write,

  remove(name) {
    unfinished.delete(name);
    return commit(name, (store) => store.delete(name));
  },

  claim: (name) =>
    new Promise((resolve, reject) => {
      const hold = (lock: Lock | null) =>
        lock ? new Promise<void>((release) => resolve(release)) : resolve(null);
      navigator.locks.request(`plaindue.${name}`, { ifAvailable: true }, hold).catch(reject);
    }),

  exclusively: async (name, job) => navigator.locks.request(`plaindue.${name}`, job),
};
