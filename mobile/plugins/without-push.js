const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications asks Apple for remote push, which local reminders do not need and a free developer account cannot
 * sign. Plugins take effect in reverse order, so this one is listed before it.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
