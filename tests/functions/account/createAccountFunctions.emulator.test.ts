import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import { createAccountFunctions } from '@functions/account/createAccountFunctions';
import { connectAdminApp } from '@tests/support/adminApp';

const NOW_MS = Date.UTC(2027, 0, 9);
const { firestore, auth, disconnect } = connectAdminApp();
const functions = createAccountFunctions({ firestore, auth, getTimeMs: () => NOW_MS });

function getDocuments(uid) {
  const paths = [
    `users/${uid}/spots/spot-1`,
    `users/${uid}/photoFiles/photo-1`,
    `users/${uid}/sync/marker`,
    `rateLimits/${uid}`,
    `serviceReminders/${uid}`,
  ];
  return paths.map((path) => firestore.doc(path));
}

const INTACT_ACCOUNT = { documentCount: 5, hasLogin: true };
const DELETED_ACCOUNT = { documentCount: 0, hasLogin: false };

async function createAccount() {
  const { uid } = await auth.createUser({ uid: randomUUID() });
  await Promise.all(getDocuments(uid).map((document) => document.set({ userId: uid })));
  return uid;
}

async function readAccount(uid) {
  const snapshots = await firestore.getAll(...getDocuments(uid));
  const { users } = await auth.getUsers([{ uid }]);
  return {
    documentCount: snapshots.filter(({ exists }) => exists).length,
    hasLogin: users.length > 0,
  };
}

function deleteAccount(uid, signInAgeMs = 0) {
  const token = { auth_time: (NOW_MS - signInAgeMs) / SECOND_MS };
  return functions.deleteAccount.run({ auth: { uid, token } });
}

const resumeDeletion = (uid) => functions.resumeAccountDeletion.run({ data: { uid } });

/** Makes the call of `target[method]` with index `failingIndex` throw. */
function injectFailure(target, method, failingIndex) {
  const original = target[method].bind(target);
  let callIndex = 0;
  jest.spyOn(target, method).mockImplementation((...args) => {
    if (callIndex++ === failingIndex) throw new Error('Injected failure');
    return original(...args);
  });
}

afterEach(() => jest.restoreAllMocks());
afterAll(disconnect);

test('deletes the documents and the login, and blocks the uid', async () => {
  const uid = await createAccount();
  await deleteAccount(uid);
  expect(await readAccount(uid)).toEqual(DELETED_ACCOUNT);
  expect((await firestore.doc(`deletedUsers/${uid}`).get()).data()).toEqual({
    deletedAt: NOW_MS,
    isComplete: true,
  });
});

test('leaves other accounts intact', async () => {
  const [uid, otherUid] = await Promise.all([createAccount(), createAccount()]);
  await deleteAccount(uid);
  expect(await readAccount(otherUid)).toEqual(INTACT_ACCOUNT);
});

test('refuses a signed-out request', async () => {
  await expect(functions.deleteAccount.run({})).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('refuses a sign-in older than five minutes', async () => {
  const uid = await createAccount();
  await expect(deleteAccount(uid, 6 * MINUTE_MS)).rejects.toMatchObject({
    code: 'failed-precondition',
  });
  expect(await readAccount(uid)).toEqual(INTACT_ACCOUNT);
});

test('deletes nothing if the uid cannot be blocked', async () => {
  const uid = await createAccount();
  injectFailure(firestore, 'doc', 0);
  await expect(deleteAccount(uid)).rejects.toThrow('Injected failure');
  expect(await readAccount(uid)).toEqual(INTACT_ACCOUNT);
});

describe.each([
  ['deleteAccount', deleteAccount],
  ['resumeAccountDeletion', resumeDeletion],
  ['completeAccountDeletions', () => functions.completeAccountDeletions.run({})],
])('%s', (_name, retryDeletion) => {
  test.each([
    { step: 'records', target: firestore, method: 'recursiveDelete', callIndex: 0 },
    { step: 'rate limit', target: firestore, method: 'recursiveDelete', callIndex: 1 },
    { step: 'reminders', target: firestore, method: 'recursiveDelete', callIndex: 2 },
    { step: 'login', target: auth, method: 'deleteUser', callIndex: 0 },
  ])('completes a deletion that failed at the $step', async ({ target, method, callIndex }) => {
    const uid = await createAccount();
    injectFailure(target, method, callIndex);
    await expect(deleteAccount(uid)).rejects.toThrow('Injected failure');
    await retryDeletion(uid);
    expect(await readAccount(uid)).toEqual(DELETED_ACCOUNT);
  });
});

test('resuming reports a deletion that is already complete', async () => {
  const uid = await createAccount();
  await deleteAccount(uid);
  expect(await resumeDeletion(uid)).toEqual({ isDeleted: true });
});

test('resuming does not repeat a complete deletion', async () => {
  const uid = await createAccount();
  await deleteAccount(uid);
  const recursiveDelete = jest.spyOn(firestore, 'recursiveDelete');
  await resumeDeletion(uid);
  expect(recursiveDelete).not.toHaveBeenCalled();
});

test('resuming never starts a deletion', async () => {
  const uid = await createAccount();
  expect(await resumeDeletion(uid)).toEqual({ isDeleted: false });
  expect(await readAccount(uid)).toEqual(INTACT_ACCOUNT);
});

test('resuming refuses a malformed uid', async () => {
  await expect(resumeDeletion('a/b/c')).rejects.toMatchObject({ code: 'invalid-argument' });
});
