// Expo transpiles app.config.ts but not the modules that it imports, so config/ is CommonJS.
const { version } = require('../package.json');
const { DOCUMENT_INFO_PLIST, DOCUMENT_INTENT_FILTER } = require('./documentTypes');
const { withAsyncStorageSize, withoutBackgroundFetch, withoutFileBackup } = require('./plugins');

const APP_ID = 'app.saltmark';
const BRAND_COLOR = '#0A2A43';
const ASYNC_STORAGE_SIZE_MB = 512;

const LOCATION_PERMISSION_TEXT =
  'Saltmark uses your location to show you on the map, mark your catches and record the trips you start.';

// expo-location links CoreMotion, so App Store Connect rejects a build without this text.
const MOTION_PERMISSION_TEXT = 'Saltmark does not read your motion or fitness activity.';

// Expo's template and libraries declare these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/**
 * Returns the configuration that the release and development builds share.
 *
 * @param {object} options
 * @param {string} options.assetRoot Path of assets/, relative to the Expo project root.
 * @param {string} [options.iosMapsApiKey]
 * @param {string} [options.androidMapsApiKey]
 * @param {string} [options.googleServicesFile] Enables push tokens on Android.
 * @param {import('expo/config').ExpoConfig['plugins']} [options.plugins] Additional plugins.
 * @returns {import('expo/config').ExpoConfig}
 */
function createAppConfig(options) {
  const brandDirectory = `${options.assetRoot}/brand`;

  /** @type {import('expo/config').ExpoConfig} */
  const config = {
    name: 'Saltmark',
    slug: 'saltmark',
    version,
    scheme: 'saltmark',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${brandDirectory}/icon.png`,
    experiments: { typedRoutes: true, reactCompiler: true },
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...DOCUMENT_INFO_PLIST },
    },
    android: {
      package: APP_ID,
      // A restored backup would copy the device id and the pending writes to a second phone.
      // On iOS, AsyncStorage excludes itself and `withoutFileBackup` excludes the files.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      intentFilters: [DOCUMENT_INTENT_FILTER],
      googleServicesFile: options.googleServicesFile,
      adaptiveIcon: {
        foregroundImage: `${brandDirectory}/adaptive-icon.png`,
        monochromeImage: `${brandDirectory}/monochrome-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      // A build with the iOS 27 SDK crashes at launch without the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        { image: `${brandDirectory}/splash.png`, imageWidth: 180, backgroundColor: BRAND_COLOR },
      ],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: options.iosMapsApiKey,
          androidGoogleMapsApiKey: options.androidMapsApiKey,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: MOTION_PERMISSION_TEXT,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: `${brandDirectory}/notification-icon.png`,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Saltmark uses the camera to photograph your catches, boats, receipts and papers.',
          photosPermission:
            'Saltmark adds the photos you choose to your catches, boats, receipts and papers.',
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: `${brandDirectory}/notification-icon.png`,
          color: BRAND_COLOR,
          defaultChannel: 'service-reminders',
        },
      ],
      'expo-background-task',
      ...(options.plugins ?? []),
    ],
  };

  return withoutFileBackup(
    withoutBackgroundFetch(withAsyncStorageSize(config, ASYNC_STORAGE_SIZE_MB)),
  );
}

module.exports = { createAppConfig };
