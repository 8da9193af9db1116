import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { applyActionCode, connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';
import { createIsolatedClient } from '@dev/devices/emulatorDevice';
import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from '@dev/emulatorSettings';
import { createFakeSocialSignIn } from '@dev/fakes/fakeSocialSignIn';
import { createAuthService } from '@/adapters/firebase/authService';
import { createFirebaseClient } from '@/adapters/firebase/firebaseClient';

const PASSWORD = 'correct-password';

async function signUpUser() {
  const client = createIsolatedClient();
  const auth = createAuthService(client);
  const email = `${randomUUID()}@example.com`;
  const user = await auth.signUp(email, PASSWORD);
  return { client, auth, user, credential: { provider: 'password', email, password: PASSWORD } };
}

const createSignedOutService = () => createAuthService(createIsolatedClient());

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('signIn', () => {
  test('returns the user that signed up on another device', async () => {
    const { user, credential } = await signUpUser();
    expect(await createSignedOutService().signIn(credential)).toEqual({
      uid: user.uid,
      email: credential.email,
      isEmailVerified: false,
      provider: 'password',
    });
  });

  test.each(['google', 'apple'])('accepts a %s credential', async (provider) => {
    const subject = randomUUID();
    const credential = await createFakeSocialSignIn(subject).requestCredential(provider);
    expect(await createSignedOutService().signIn(credential)).toMatchObject({
      email: `${provider}-${subject}@example.com`,
      provider,
    });
  });

  test.each([
    ['a wrong password', { password: 'wrong-password' }, 'invalidCredential'],
    ['an email with no account', { email: 'unregistered@example.com' }, 'invalidCredential'],
    ['a malformed email', { email: 'example.com' }, 'invalidEmail'],
  ])('rejects %s', async (_name, overrides, kind) => {
    const { auth, credential } = await signUpUser();
    await expect(auth.signIn({ ...credential, ...overrides })).rejects.toMatchObject({ kind });
  });

  test('does not report a refused provider token as a wrong password', async () => {
    const request = createSignedOutService().signIn({ provider: 'google', idToken: 'malformed' });
    await expect(request).rejects.toMatchObject({
      kind: 'unexpected',
      cause: { code: 'auth/invalid-credential' },
    });
  });

  test('reports a failed connection as unavailable', async () => {
    const server = createServer((request) => request.socket.destroy()).listen(0, LOOPBACK_HOST);
    await once(server, 'listening');
    const client = createFirebaseClient(
      { projectId: DEV_PROJECT_ID, apiKey: 'test' },
      inMemoryPersistence,
      randomUUID(),
    );
    connectAuthEmulator(client.auth, `http://${LOOPBACK_HOST}:${server.address().port}`, {
      disableWarnings: true,
    });
    // The SDK leaves its own timeout running after a failed request.
    jest.useFakeTimers();

    const request = createAuthService(client)
      .signIn({ provider: 'google', idToken: 'token' })
      .finally(() => server.close());
    await expect(request).rejects.toMatchObject({ kind: 'unavailable' });
  });
});

describe('signUp', () => {
  test('rejects an email that has an account', async () => {
    const { auth, user } = await signUpUser();
    await expect(auth.signUp(user.email, PASSWORD)).rejects.toMatchObject({ kind: 'emailInUse' });
  });

  test('rejects a weak password', async () => {
    const request = createSignedOutService().signUp(`${randomUUID()}@example.com`, '123');
    await expect(request).rejects.toMatchObject({ kind: 'weakPassword' });
  });
});

describe('reauthenticate', () => {
  test('signs in a user whose session has ended', async () => {
    const { client, auth, user, credential } = await signUpUser();
    await auth.signOut();
    await auth.reauthenticate(user.uid, credential);
    expect(client.auth.currentUser.uid).toBe(user.uid);
  });

  test('keeps the current user when the credential belongs to another', async () => {
    const [{ client, auth, user }, other] = await Promise.all([signUpUser(), signUpUser()]);
    await expect(auth.reauthenticate(user.uid, other.credential)).rejects.toMatchObject({
      kind: 'userMismatch',
    });
    expect(client.auth.currentUser.uid).toBe(user.uid);
  });

  test('stays signed out when the credential belongs to another user', async () => {
    const [{ client, auth, user }, other] = await Promise.all([signUpUser(), signUpUser()]);
    await auth.signOut();
    await expect(auth.reauthenticate(user.uid, other.credential)).rejects.toMatchObject({
      kind: 'userMismatch',
    });
    expect(client.auth.currentUser).toBeNull();
  });

  test('times out while Auth is still restoring its session', async () => {
    const { client, auth, user, credential } = await signUpUser();
    jest.useFakeTimers();
    jest.spyOn(client.auth, 'authStateReady').mockReturnValue(new Promise(() => {}));
    const request = auth.reauthenticate(user.uid, credential);
    jest.advanceTimersByTime(20_000);
    await expect(request).rejects.toMatchObject({ kind: 'unavailable' });
  });
});

describe('sendPasswordReset', () => {
  test('sends a reset link', async () => {
    const { auth, user } = await signUpUser();
    await auth.sendPasswordReset(user.email);
    const response = await fetch(
      `http://${LOOPBACK_HOST}:${getPorts().auth}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`,
    );
    expect((await response.json()).oobCodes).toContainEqual(
      expect.objectContaining({ email: user.email, requestType: 'PASSWORD_RESET' }),
    );
  });

  test('does not reveal that an email has no account', async () => {
    await expect(
      createSignedOutService().sendPasswordReset('unregistered@example.com'),
    ).resolves.toBeUndefined();
  });
});

// The emulator does not implement this method.
describe('revokeAppleAuthorization', () => {
  const AUTHORIZATION = { code: 'code', bundleId: 'app.saltmark' };
  let client, auth;

  beforeEach(async () => {
    ({ client, auth } = await signUpUser());
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({}));
  });

  test('posts the code with the ID token and the bundle id', async () => {
    await auth.revokeAppleAuthorization(AUTHORIZATION);

    const [url, { headers, body }] = fetch.mock.lastCall;
    expect({ url, headers, body: JSON.parse(body) }).toEqual({
      url: `http://${LOOPBACK_HOST}:${getPorts().auth}/identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=emulator`,
      headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': 'app.saltmark' },
      body: {
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: 'code',
        idToken: await client.auth.currentUser.getIdToken(),
      },
    });
  });

  test('reports the reason for a refusal', async () => {
    fetch.mockResolvedValue(new Response('OPERATION_NOT_ALLOWED', { status: 400 }));
    await expect(auth.revokeAppleAuthorization(AUTHORIZATION)).rejects.toThrow(
      'HTTP 400: OPERATION_NOT_ALLOWED',
    );
  });

  test('reports a failed connection as unavailable', async () => {
    fetch.mockRejectedValue(new TypeError('fetch failed'));
    await expect(auth.revokeAppleAuthorization(AUTHORIZATION)).rejects.toMatchObject({
      kind: 'unavailable',
    });
  });
});

describe('emailed links', () => {
  async function openLink(recipient) {
    const origin = `http://${LOOPBACK_HOST}:${getPorts().auth}`;
    const response = await fetch(`${origin}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`);
    const { oobCodes } = await response.json();
    const { oobCode } = oobCodes.findLast((code) => (code.newEmail ?? code.email) === recipient);
    await applyActionCode(createIsolatedClient().auth, oobCode);
  }

  test('the verification link verifies the address', async () => {
    const { auth, user } = await signUpUser();
    await auth.sendVerificationEmail();
    await openLink(user.email);
    expect(await auth.readEmailStatus(user.uid)).toMatchObject({ isEmailVerified: true });
  });

  test('after the change link is opened, the new address renews the sign-in', async () => {
    const { auth, user, credential } = await signUpUser();
    const email = `corrected-${user.email}`;
    await auth.sendEmailChangeLink(email);
    await openLink(email);
    expect(await auth.reauthenticate(user.uid, { ...credential, email })).toEqual({
      ...user,
      email,
      isEmailVerified: true,
    });
  });
});
