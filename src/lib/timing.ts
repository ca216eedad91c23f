export interface Timing {
  now(): Date;
  /** Returns the way to cancel. */
  after(milliseconds: number, run: () => void): () => void;
  sleep(milliseconds: number): Promise<void>;
}

export const realTiming: Timing = {
  now: () => new Date(),
  after(milliseconds, run) {
    const timer = setTimeout(run, milliseconds);
    return () => clearTimeout(timer);
  },
  sleep: (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds)),
};

export const ONE_DAY_MS = 24 * 60 * 60 * 1000;
