import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readEnvironment } from '@/adapters/environment';

// Jest gives each test file its own copy of `process.env`.
beforeEach(() => {
  Object.assign(process.env, parseEnv(readFileSync('.env.example', 'utf8')));
});

test('reads the variables of .env.example', () => {
  expect(readEnvironment()).toEqual({
    firebase: {
      apiKey: 'your-firebase-api-key',
      projectId: 'your-project-id',
      appId: 'your-web-app-id',
    },
    googleWebClientId: 'your-web-client.apps.googleusercontent.com',
    googleIosClientId: 'your-ios-client.apps.googleusercontent.com',
    privacyPolicyUrl: 'https://example.com/privacy',
  });
});

test('names a missing variable', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_APP_ID;

  expect(readEnvironment).toThrow('EXPO_PUBLIC_FIREBASE_APP_ID');
});
