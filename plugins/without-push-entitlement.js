const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Deletes the push entitlement that expo-notifications adds; local notifications do not need it.
 * Mods run in reverse order, so this plugin must precede expo-notifications in app.json.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
