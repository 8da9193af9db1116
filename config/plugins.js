const {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
} = require('expo/config-plugins');

/**
 * Raises the total size of AsyncStorage on Android, which is 6 MB by default.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<number>}
 */
const withAsyncStorageSize = (config, sizeMb) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return modConfig;
  });

/**
 * Removes the iOS `fetch` background mode, which expo-task-manager adds and the app does not use.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

/**
 * Removes the push and Apple sign-in entitlements, which need a paid Apple Developer team.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutPaidEntitlements = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    delete modConfig.modResults['com.apple.developer.applesignin'];
    return modConfig;
  });

module.exports = { withAsyncStorageSize, withoutBackgroundFetch, withoutPaidEntitlements };
