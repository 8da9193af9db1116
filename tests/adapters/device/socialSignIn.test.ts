import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { createSocialSignIn } from '@/adapters/device/socialSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'app.saltmark' } } }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));

const { requestCredential } = createSocialSignIn({
  googleWebClientId: 'web',
  googleIosClientId: 'ios',
});

describe('Google', () => {
  test('returns the token of the account that the user chooses this time', async () => {
    // Android shows the account chooser only while no account is signed in.
    const chosenAccounts = ['first', 'second'];
    let account;
    GoogleSignin.signOut.mockImplementation(async () => (account = undefined));
    GoogleSignin.signIn.mockImplementation(async () => {
      account ??= chosenAccounts.shift();
      const [{ webClientId }] = GoogleSignin.configure.mock.lastCall;
      return { type: 'success', data: { idToken: `${account} for ${webClientId}` } };
    });
    await requestCredential('google');

    expect(await requestCredential('google')).toEqual({
      provider: 'google',
      idToken: 'second for web',
    });
  });

  test('resolves to null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestCredential('google')).toBeNull();
  });

  test('names the setting that causes a missing token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

    await expect(requestCredential('google')).rejects.toThrow('googleWebClientId');
  });
});

describe('Apple', () => {
  beforeEach(() => {
    signInAsync.mockImplementation(async ({ nonce }) => ({
      identityToken: `token:${nonce}`,
      authorizationCode: 'code',
    }));
  });

  test('returns the authorization code with the bundle id', async () => {
    const { appleAuthorization } = await requestCredential('apple');

    expect(appleAuthorization).toEqual({ code: 'code', bundleId: 'app.saltmark' });
  });

  test('sends the hashed nonce and returns the raw one', async () => {
    expect(await requestCredential('apple')).toMatchObject({
      provider: 'apple',
      idToken: 'token:SHA-256(nonce)',
      rawNonce: 'nonce',
    });
  });

  test('resolves to null when the user cancels', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await requestCredential('apple')).toBeNull();
  });

  test('rejects on any other failure', async () => {
    signInAsync.mockRejectedValue(new Error('Authorization failed'));

    await expect(requestCredential('apple')).rejects.toThrow('Authorization failed');
  });
});
