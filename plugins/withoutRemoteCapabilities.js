const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds and the background fetch mode that expo-task-manager adds.
 * Reminders are local, and only Android runs a background task. Mods run in reverse order of registration, so this
 * plugin must be first in app.json.
 */
module.exports = function withoutRemoteCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    delete modConfig.modResults.UIBackgroundModes;
    return modConfig;
  });
};
