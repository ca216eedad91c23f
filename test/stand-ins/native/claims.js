// The claim calls of modules/plaindue-device, and a watch on who changes each journal.

const holders = new Map();
let trespasses = [];

export const claimCalls = (runtime) => ({
  claim(name) {
    if (!runtime.isAlive || holders.get(name)?.isAlive) return false;
    holders.set(name, runtime);
    return true;
  },
  release(name) {
    if (holders.get(name) === runtime) holders.delete(name);
  },
});

/** Notes a change to a journal's file by a runtime that has not claimed it. A partial file is no part of one yet. */
export function checkOwner(uri, runtime) {
  const [journal, nameInFormat1] = /list-\w+\.(journal-[a-z0-9]+)/.exec(uri) ?? [];
  if (!journal || uri.endsWith('~partial') || !runtime.isAlive) return;
  if (holders.get(journal) !== runtime && holders.get(nameInFormat1) !== runtime) trespasses.push(uri);
}

export const journals = {
  /** The names of those that a living runtime holds. */
  held: () => [...holders.keys()].filter((name) => /journal-\w+$/.test(name) && holders.get(name).isAlive),
  trespasses: () => trespasses,
};

export function resetClaims() {
  holders.clear();
  trespasses = [];
}
