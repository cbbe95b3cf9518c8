const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications adds the push entitlement, which local reminders do not need.
 * List this plugin before it: mods run in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
