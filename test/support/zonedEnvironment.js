const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, so setting TZ there does nothing. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }
};
