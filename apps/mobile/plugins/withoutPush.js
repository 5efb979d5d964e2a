const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Alerts are local, but expo-notifications always asks for the push entitlement.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
