import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const EXAMPLE_VARIABLES = parseEnv(readFileSync('.env.example', 'utf8'));

function runExpoConfig(args, variables) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', ...args, '--json'],
    {
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...variables,
      },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

function introspectNativeProjects(variables) {
  return runExpoConfig(['--type=introspect'], variables)._internal.modResults;
}

describe('a release build', () => {
  let ios, android;
  beforeAll(() => {
    ({ ios, android } = introspectNativeProjects(EXAMPLE_VARIABLES));
  });

  test('describes only the iOS permissions that it uses', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-launcher removes this key when it compiles a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // The app never requests this permission, but App Store Connect requires the key.
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('runs in the iOS background only for location and the refresh task', () => {
    expect(new Set(ios.infoPlist.UIBackgroundModes)).toEqual(new Set(['location', 'processing']));
  });

  test('adopts the iOS scene life cycle', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
  });

  test('has the push and Apple sign-in entitlements', () => {
    expect(Object.keys(ios.entitlements).sort()).toEqual([
      'aps-environment',
      'com.apple.developer.applesignin',
    ]);
  });

  test('registers its own URL scheme and that of Google sign-in', () => {
    const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes).toEqual(
      expect.arrayContaining(['saltmark', 'com.googleusercontent.apps.your-ios-client']),
    );
  });

  test('opens links with its URL scheme on Android', () => {
    const [activity] = android.manifest.manifest.application[0].activity;
    // A filter that names a MIME type matches no link.
    const linkPatterns = activity['intent-filter']
      .map(({ data = [] }) => data)
      .filter((data) => data.every(({ $ }) => !$['android:mimeType']))
      .flat();

    expect(linkPatterns).toContainEqual({ $: { 'android:scheme': 'saltmark' } });
  });

  test('opens GPX files from other apps on iOS', () => {
    expect(ios.infoPlist.CFBundleDocumentTypes).toContainEqual(
      expect.objectContaining({ LSItemContentTypes: ['com.topografix.gpx'] }),
    );
    expect(ios.infoPlist.UTImportedTypeDeclarations).toContainEqual(
      expect.objectContaining({ UTTypeIdentifier: 'com.topografix.gpx' }),
    );
  });

  test('opens GPX files from other apps on Android', () => {
    const [activity] = android.manifest.manifest.application[0].activity;

    expect(activity['intent-filter'].flatMap(({ data = [] }) => data)).toContainEqual({
      $: { 'android:scheme': 'content', 'android:mimeType': 'application/gpx+xml' },
    });
  });

  test('declares only the Android permissions that it uses', () => {
    const names = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'VIBRATE',
      // expo-image-picker requires this for the camera before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has the Maps key on iOS', () => {
    expect(ios.infoPlist.GMSApiKey).toBe('your-ios-maps-key');
  });

  test('has the Maps key on Android', () => {
    expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
      $: {
        'android:name': 'com.google.android.geo.API_KEY',
        'android:value': 'your-android-maps-key',
      },
    });
  });

  test('is excluded from Android backups', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('raises the size limit of AsyncStorage', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  test('names a missing variable', () => {
    const variables = { ...EXAMPLE_VARIABLES, GOOGLE_MAPS_IOS_API_KEY: '' };

    expect(() => runExpoConfig([], variables)).toThrow('GOOGLE_MAPS_IOS_API_KEY is not set');
  });
});

test('an iOS development build needs only a Maps key and no entitlement', () => {
  const { ios } = introspectNativeProjects({
    DEVELOPMENT_BUILD_PLATFORM: 'ios',
    GOOGLE_MAPS_IOS_API_KEY: 'maps-key',
  });

  expect(ios.entitlements).toEqual({});
});

test('the dev project loads with no variable set', () => {
  expect(runExpoConfig(['dev', '--type=public'], {}).name).toBe('Saltmark');
});
