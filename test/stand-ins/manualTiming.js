const TIME_LIMIT_FROM_MS = 10_000;

/** A sleep passes at once and moves the clock. Timers run only when a test says so. */
export class ManualTiming {
  time = new Date(2030, 0, 14, 12).getTime();
  timers = new Set();
  onWait = () => {};

  now() {
    return new Date(this.time++);
  }

  async sleep(milliseconds) {
    this.time += milliseconds;
    await null;
    this.onWait();
  }

  after(milliseconds, run) {
    const timer = { milliseconds, run };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Has every call that is under way run out of time. */
  runOut() {
    for (const timer of this.timers)
      if (timer.milliseconds >= TIME_LIMIT_FROM_MS && this.timers.delete(timer)) timer.run();
  }
}
