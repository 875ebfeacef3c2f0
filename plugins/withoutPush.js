const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Reminders are local, so the push entitlement and background modes that the
 * libraries add are taken out. Plugins run last to first: keep this one first.
 */
module.exports = function withoutPush(config) {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.UIBackgroundModes;
    return mod;
  });
};
