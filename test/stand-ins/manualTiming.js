/** Short waits pass at once and move the clock. Time limits pass only through `runOut`. */
export class ManualTiming {
  time = new Date(2030, 0, 14, 12).getTime();
  limits = new Set();
  onWait = () => {};

  now() {
    return new Date(this.time++);
  }

  after(milliseconds, run) {
    if (milliseconds > 1000) this.limits.add(run);
    else {
      this.time += milliseconds;
      Promise.resolve().then(this.onWait).then(run);
    }
    return () => this.limits.delete(run);
  }

  runOut() {
    for (const run of this.limits) run();
    this.limits.clear();
  }
}
