import type { FirebaseOptions } from 'firebase/app';

type Environment = {
  firebase: FirebaseOptions;
  googleWebClientId: string;
  googleIosClientId: string;
  privacyPolicyUrl: string;
};

export function readEnvironment(): Environment {
  // The bundler inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  };

  function getVariable(name: keyof typeof variables): string {
    const value = variables[name];
    if (!value) throw new Error(`${name} was not set when the app was bundled; see .env.example`);
    return value;
  }

  return {
    firebase: {
      apiKey: getVariable('EXPO_PUBLIC_FIREBASE_API_KEY'),
      projectId: getVariable('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
      appId: getVariable('EXPO_PUBLIC_FIREBASE_APP_ID'),
    },
    googleWebClientId: getVariable('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID'),
    googleIosClientId: getVariable('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID'),
    privacyPolicyUrl: getVariable('EXPO_PUBLIC_PRIVACY_POLICY_URL'),
  };
}
