const {
  AndroidConfig,
  CodeGenerator,
  withAppDelegate,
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

// `users` is the parent of every `getUserDirectory`. The exclusion also applies to its contents.
const BACKUP_EXCLUSION_SWIFT = `\
    var usersDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("users", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: usersDirectory, withIntermediateDirectories: true)
    try? usersDirectory.setResourceValues(resourceValues)`;

/**
 * Excludes the accounts' files from iOS device backups. expo-file-system has no API for that.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutFileBackup = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: BACKUP_EXCLUSION_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'saltmark-backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });

module.exports = {
  withAsyncStorageSize,
  withoutBackgroundFetch,
  withoutFileBackup,
  withoutPaidEntitlements,
};
