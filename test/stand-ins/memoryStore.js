/** Private storage in memory. Each `process()` is one run of the app, or one browser tab. */
export class MemoryStore {
  texts = new Map();
  claims = new Map();
  values = new Map();

  /** `beforeWrite` may kill the process, or throw to fail the write. */
  process(beforeWrite = () => {}) {
    const { texts, claims, values } = this;
    const self = {
      alive: true,
      kill: () => (self.alive = false),
      list: async () => [...texts.keys()],
      read: async (name) => texts.get(name) ?? null,
      async write(name, text) {
        if (self.alive) beforeWrite(name, text);
        if (self.alive) texts.set(name, text);
      },
      writeInBackground: (name, text) => self.write(name, text),
      async remove(name) {
        if (self.alive) texts.delete(name);
      },
      async claim(name) {
        if (!self.alive) return new Promise(() => {});
        if (claims.get(name)?.alive) return null;
        claims.set(name, self);
        return () => claims.get(name) === self && claims.delete(name);
      },
      async exclusively(name, job) {
        let release;
        while (!(release = await self.claim(name))) await new Promise(setImmediate);
        return job().finally(release);
      },
      keyValues: {
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, text) => void (self.alive && values.set(key, text)),
        removeItem: async (key) => void (self.alive && values.delete(key)),
      },
    };
    return self;
  }
}
