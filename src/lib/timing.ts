export interface Timing {
  now(): Date;
  /** Returns the way to cancel. */
  after(milliseconds: number, run: () => void): () => void;
}

export const realTiming: Timing = {
  now: () => new Date(),
  after(milliseconds, run) {
    const timer = setTimeout(run, milliseconds);
    return () => clearTimeout(timer);
  },
};
