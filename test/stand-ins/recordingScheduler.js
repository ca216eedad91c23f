/** A `ReminderScheduler` that holds reminders in memory and records each call. */
export class RecordingScheduler {
  cap = 64;
  status = 'granted';
  held = new Map();
  calls = [];
  shown = new Set();

  async schedule(id, fireAt, title) {
    this.calls.push(`schedule ${title}`);
    this.held.set(id, { fireAt, title });
  }

  async cancel(id) {
    this.calls.push(`cancel ${this.held.get(id).title}`);
    this.held.delete(id);
  }

  async pending() {
    return [...this.held.keys()];
  }

  async delivered() {
    return [...this.shown];
  }

  async withdraw(id) {
    this.shown.delete(id);
  }

  async permission() {
    return this.status;
  }
}
