const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the entitlement of remote notifications, and ours are all local.
 * Mods run in reverse order, so this plugin must be listed before that one.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
