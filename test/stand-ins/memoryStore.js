/** Private storage in memory. Each `process()` is one run of the app, or one browser tab. */
export class MemoryStore {
  texts = new Map();
  claims = new Map();

  /** `beforeWrite` may kill the process, or throw to fail the write. */
  process(beforeWrite = () => {}) {
    const { texts, claims } = this;
    const self = {
      alive: true,
      kill: () => (self.alive = false),
      list: async () => [...texts.keys()],
      read: async (name) => texts.get(name) ?? null,
      async write(name, text) {
        if (self.alive) beforeWrite(name);
        if (self.alive) texts.set(name, text);
      },
      async remove(name) {
        if (self.alive) texts.delete(name);
      },
      async claim(name) {
        if (!self.alive) return new Promise(() => {});
        if (claims.get(name)?.alive) return null;
        claims.set(name, self);
        return () => claims.get(name) === self && claims.delete(name);
      },
      exclusively: (job) => job(),
    };
    return self;
  }
}
