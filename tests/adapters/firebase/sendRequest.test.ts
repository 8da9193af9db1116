import { FirebaseError } from 'firebase/app';
import { sendRequest } from '@/adapters/firebase/sendRequest';

const USER = { uid: 'user-1', getIdToken: async () => 'token' };

const createPendingPromise = () => new Promise(() => {});
const rejectWithCode = (code) => Promise.reject(new FirebaseError(code, code));

function createClient(authOverrides = {}) {
  return { auth: { authStateReady: async () => {}, currentUser: USER, ...authOverrides } };
}

test('passes the signed-in uid to the request and returns its result', async () => {
  expect(await sendRequest(createClient(), 'readSpots', async (uid) => [uid])).toEqual(['user-1']);
});

test.each([
  ['no user', null],
  ['a revoked session', { ...USER, getIdToken: () => rejectWithCode('auth/user-token-expired') }],
])('rejects as unauthenticated with %s', async (_description, currentUser) => {
  const result = sendRequest(createClient({ currentUser }), 'readSpots', async () => []);

  await expect(result).rejects.toMatchObject({ kind: 'unauthenticated' });
});

test.each([
  ['permission-denied', 'rejected'],
  ['functions/invalid-argument', 'rejected'],
  ['functions/resource-exhausted', 'rateLimited'],
  ['functions/unauthenticated', 'unauthenticated'],
  ['functions/internal', 'serverError'],
  ['auth/network-request-failed', 'unavailable'],
])('reports the code %s as %s', async (code, expectedKind) => {
  const result = sendRequest(createClient(), 'readSpots', () => rejectWithCode(code));

  await expect(result).rejects.toMatchObject({ name: 'RemoteError', kind: expectedKind });
});

test.each([
  ['the request', {}],
  ['the session restoration', { authStateReady: createPendingPromise }],
])('rejects as unavailable if %s exceeds timeoutMs', async (_description, authOverrides) => {
  const result = sendRequest(createClient(authOverrides), 'readSpots', createPendingPromise, 1);

  await expect(result).rejects.toMatchObject({ kind: 'unavailable' });
});

test('reports a program error as unexpected', async () => {
  const result = sendRequest(createClient(), 'readSpots', async () => new Array(-1));

  await expect(result).rejects.toMatchObject({ kind: 'unexpected' });
});
