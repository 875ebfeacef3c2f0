const { withEntitlementsPlist } = require('expo/config-plugins');

const NAME = 'com.apple.developer.usernotifications.time-sensitive';

/**
 * Lets reminders through iOS Focus modes. A free Apple team may be unable to
 * sign this, so APPLE_TEAM=free leaves it out, and they come as ordinary ones.
 */
module.exports = function withTimeSensitive(config) {
  return withEntitlementsPlist(config, (mod) => {
    if (process.env.APPLE_TEAM === 'free') delete mod.modResults[NAME];
    else mod.modResults[NAME] = true;
    return mod;
  });
};
