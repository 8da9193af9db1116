import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { AppleAuthorization } from '@/services/auth';

function getApiUrl({ config, emulatorConfig }: Auth): string {
  if (!emulatorConfig) return `${config.apiScheme}://${config.apiHost}`;
  const { protocol, host, port } = emulatorConfig;
  return `${protocol}://${host}:${port}/${config.apiHost}`;
}

/**
 * Calls the REST method that Firebase's iOS SDK uses. The JavaScript SDK's `revokeAccessToken`
 * accepts only an access token, which native Apple sign-in does not return.
 */
export async function revokeAppleAuthorization(
  auth: Auth,
  { code, bundleId }: AppleAuthorization,
): Promise<void> {
  const idToken = await auth.currentUser?.getIdToken();
  const url = `${getApiUrl(auth)}/v2/accounts:revokeToken?key=${auth.config.apiKey}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleId },
    body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: code, idToken }),
  }).catch((error) => {
    throw new FirebaseError('auth/network-request-failed', String(error));
  });
  if (!response.ok) throw new Error(`HTTP ${response.status}: ${await response.text()}`);
}
