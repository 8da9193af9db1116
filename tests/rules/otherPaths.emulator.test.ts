import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  Bytes,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore/lite';
import { setUpRulesProject } from './rulesEnvironment';

const { owner, otherUser, deletedUser, signedOut, server } = setUpRulesProject();

const UNAUTHORIZED_CLIENTS = [
  ['another user', otherUser, 'user-1'],
  ['a signed-out client', signedOut, 'user-1'],
  ['a deleted account', deletedUser, 'user-3'],
] as const;

test.each([
  'users',
  'deletedUsers',
  'conditionsJobs',
  'ingestWatermarks',
  'providerHosts',
  'rateLimits',
  'serviceReminders',
  'reminderRuns',
  'users/user-1/roles',
  'users/user-1/quotas',
])('a client has no access to %s', async (path) => {
  await assertFails(getDoc(doc(owner, path, 'user-1')));
  await assertFails(getDocs(collection(owner, path)));
  await assertFails(setDoc(doc(owner, path, 'user-1'), { userId: 'user-1', role: 'admin' }));
  await assertFails(deleteDoc(doc(owner, path, 'user-1')));
});

describe('conditionsCache', () => {
  const path = 'conditionsCache';

  test('only a signed-in user gets a document', async () => {
    await assertSucceeds(getDoc(doc(owner, path, 'key')));
    await assertFails(getDoc(doc(signedOut, path, 'key')));
    await assertFails(getDoc(doc(deletedUser, path, 'key')));
  });

  test('a client cannot write', async () => {
    await assertFails(setDoc(doc(owner, path, 'key'), { payload: '' }));
    await assertFails(deleteDoc(doc(owner, path, 'key')));
  });
});

test('a client cannot list conditionsCache', async () => {
  await assertFails(getDocs(collection(owner, 'conditionsCache')));
});

describe('the sync marker', () => {
  const path = 'users/user-1/sync/marker';

  test("accepts only the server's time and write counts", async () => {
    await assertSucceeds(setDoc(doc(owner, path), { syncedAt: serverTimestamp(), spots: 1 }));
    await assertFails(setDoc(doc(owner, path), { syncedAt: serverTimestamp(), spots: 'many' }));
    await assertFails(setDoc(doc(owner, path), { syncedAt: Timestamp.fromMillis(0) }));
    await assertFails(setDoc(doc(owner, path), { syncedAt: serverTimestamp(), plan: 'pro' }));
  });

  test.each(UNAUTHORIZED_CLIENTS)('is closed to %s', async (_, client, userId) => {
    const reference = doc(client, 'users', userId, 'sync/marker');
    await assertFails(setDoc(reference, { syncedAt: serverTimestamp() }));
    await assertFails(getDoc(reference));
  });
});

describe('photoFiles', () => {
  const path = 'users/user-1/photoFiles/photo-1';
  const buildJpeg = (sizeBytes: number) => Bytes.fromUint8Array(new Uint8Array(sizeBytes));
  const file = { userId: 'user-1', ownerType: 'catch', ownerId: 'catch-1', jpeg: buildJpeg(1) };

  beforeAll(async () => {
    for (const uid of ['user-1', 'user-3']) {
      await setDoc(doc(server, `users/${uid}/quotas/photos`), { reservedHandles: ['photo-1'] });
    }
  });

  test('a file that the server has not reserved is denied', async () => {
    await assertFails(setDoc(doc(owner, 'users/user-1/photoFiles/photo-2'), file));
  });

  test('the owner creates, replaces, gets and deletes a file', async () => {
    await assertSucceeds(setDoc(doc(owner, path), file));
    await assertSucceeds(setDoc(doc(owner, path), { ...file, jpeg: buildJpeg(900_000) }));
    await assertSucceeds(getDoc(doc(owner, path)));
    await assertSucceeds(deleteDoc(doc(owner, path)));
  });

  test.each(UNAUTHORIZED_CLIENTS)('%s has no access', async (_, client, userId) => {
    const reference = doc(client, 'users', userId, 'photoFiles/photo-1');
    await assertFails(setDoc(reference, { ...file, userId }));
    await assertFails(getDoc(reference));
    await assertFails(deleteDoc(reference));
  });

  test.each([
    ['more than 900,000 bytes', { jpeg: buildJpeg(900_001) }],
    ['text in jpeg', { jpeg: 'text' }],
    ['another userId', { userId: 'user-2' }],
    ['an unknown ownerType', { ownerType: 'spot' }],
    ['an extra field', { role: 'admin' }],
  ])('a file with %s is denied', async (_, overrides) => {
    await assertFails(setDoc(doc(owner, path), { ...file, ...overrides }));
  });
});
