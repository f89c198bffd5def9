const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications asks for remote push, which local alerts do not need. Changes run in reverse
 * order, so this must be listed before that plugin.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
