const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the APNs entitlement that expo-notifications adds; all notifications are local.
 * Mods run in reverse order, so this plugin is listed before expo-notifications.
 */
module.exports = function withoutRemoteNotifications(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
