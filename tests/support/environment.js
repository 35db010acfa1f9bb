const { TestEnvironment } = require("jest-environment-node");

/** Jest gives tests a copy of `process.env`, and only the real one moves the clock's time zone. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
    this.global.setTimeZone("Europe/Berlin");
  }

  handleTestEvent(event) {
    if (event.name === "test_done") this.global.setTimeZone("Europe/Berlin");
  }
};
