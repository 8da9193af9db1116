import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { SocialCredential, SocialSignIn } from '@/services/auth';

type GoogleClientIds = { googleWebClientId: string; googleIosClientId: string };

export function createSocialSignIn(clientIds: GoogleClientIds): SocialSignIn {
  return {
    requestCredential: (provider) =>
      provider === 'google' ? requestGoogleCredential(clientIds) : requestAppleCredential(),
  };
}

async function requestGoogleCredential({
  googleWebClientId,
  googleIosClientId,
}: GoogleClientIds): Promise<SocialCredential | null> {
  GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;

  // Firebase keeps the session. Without this, Android skips the account chooser the next time.
  await GoogleSignin.signOut();

  const { idToken } = response.data;
  if (!idToken) throw new Error('Google sign-in returned no idToken; check googleWebClientId');
  return { provider: 'google', idToken };
}

async function requestAppleCredential(): Promise<SocialCredential | null> {
  const bundleId = Constants.expoConfig?.ios?.bundleIdentifier;
  if (!bundleId) throw new Error('The app config has no ios.bundleIdentifier');

  // Apple signs the hash into the token, and Firebase compares it with the hash of `rawNonce`.
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple sign-in returned no identityToken or no authorizationCode');
    }
    const appleAuthorization = { code: authorizationCode, bundleId };
    return { provider: 'apple', idToken: identityToken, rawNonce, appleAuthorization };
  } catch (error) {
    if (isAppleCancellation(error)) return null;
    throw error;
  }
}

function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}
