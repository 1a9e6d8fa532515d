const { TestEnvironment } = require('jest-environment-node');

/** Sets the time zone for one test file, which cannot do so itself: its `process.env` is a copy. */
module.exports = class LosAngelesEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    process.env.TZ = 'America/Los_Angeles';
    await super.setup();
  }

  async teardown() {
    await super.teardown();
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
  }
};
