const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test sees only a copy of process.env, so the time zone is set from out here. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }
};
