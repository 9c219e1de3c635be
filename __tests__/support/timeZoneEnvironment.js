const { TestEnvironment } = require('jest-environment-node');

// A test sees only a copy of process.env, so the time zone has to be set from out here.
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }

  handleTestEvent({ name }) {
    if (name === 'test_start' || name === 'test_done') process.env.TZ = 'UTC';
  }
};
