import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from './config/createAppConfig';
import { withoutPaidEntitlements } from './config/plugins';

const ASSET_ROOT = './assets';

// The app reads these at startup. Checking them here fails the build instead of the first launch.
const RUNTIME_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  'EXPO_PUBLIC_PRIVACY_POLICY_URL',
];

function requireVariable(name: string): string {
  // eslint-disable-next-line expo/no-dynamic-env-var -- Node runs this file; Metro does not bundle it.
  const value = process.env[name];
  if (!value) throw new Error(`Environment variable ${name} is not set; see .env.example`);
  return value;
}

function createReleaseConfig(): ExpoConfig {
  RUNTIME_VARIABLES.forEach(requireVariable);

  // Google returns to the app through a URL scheme that is the reversed client id.
  const iosClientId = requireVariable('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID');
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');

  return createAppConfig({
    assetRoot: ASSET_ROOT,
    iosMapsApiKey: requireVariable('GOOGLE_MAPS_IOS_API_KEY'),
    androidMapsApiKey: requireVariable('GOOGLE_MAPS_ANDROID_API_KEY'),
    googleServicesFile: requireVariable('GOOGLE_SERVICES_FILE'),
    plugins: [
      'expo-apple-authentication',
      ['@react-native-google-signin/google-signin', { iosUrlScheme }],
    ],
  });
}

/** A development build loads its JavaScript from Metro, so only the Maps key is compiled in. */
function createDevelopmentBuildConfig(platform: string): ExpoConfig {
  const mapsKey =
    platform === 'ios'
      ? { iosMapsApiKey: requireVariable('GOOGLE_MAPS_IOS_API_KEY') }
      : { androidMapsApiKey: requireVariable('GOOGLE_MAPS_ANDROID_API_KEY') };
  return withoutPaidEntitlements(createAppConfig({ assetRoot: ASSET_ROOT, ...mapsKey }));
}

export default function createConfig(): ExpoConfig {
  const platform = process.env.DEVELOPMENT_BUILD_PLATFORM;
  return platform ? createDevelopmentBuildConfig(platform) : createReleaseConfig();
}
