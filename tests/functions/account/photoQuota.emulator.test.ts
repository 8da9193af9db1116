import { randomUUID } from 'node:crypto';
import { createPhotoReservationFunction } from '@functions/account/photoQuota';
import { connectAdminApp } from '@tests/support/adminApp';

const MAX_FILE_COUNT = 2;
const { firestore, disconnect } = connectAdminApp();
const reservePhotoUpload = createPhotoReservationFunction(firestore, MAX_FILE_COUNT);

let uid;

const reserveHandle = (handle) => reservePhotoUpload.run({ auth: { uid }, data: { handle } });
const getFile = (handle) => firestore.doc(`users/${uid}/photoFiles/${handle}`);
const fillQuota = () => Promise.all(['a.jpg', 'b.jpg'].map((handle) => getFile(handle).set({})));

async function readReservedHandles() {
  return (await firestore.doc(`users/${uid}/quotas/photos`).get()).get('reservedHandles');
}

beforeEach(() => {
  uid = randomUUID();
});
afterAll(disconnect);

test('reserves the handles of two phones', async () => {
  await reserveHandle('a.jpg');
  await reserveHandle('b.thumbnail.jpg');
  expect(await readReservedHandles()).toEqual(['a.jpg', 'b.thumbnail.jpg']);
});

test('reserves nothing for a full account', async () => {
  await fillQuota();
  expect(await reserveHandle('c.jpg')).toEqual({ isReserved: false });
  expect(await readReservedHandles()).toBeUndefined();
});

test('a full account can repeat an upload', async () => {
  await fillQuota();
  expect(await reserveHandle('a.jpg')).toEqual({ isReserved: true });
});

test('removing a file makes room for another', async () => {
  await fillQuota();
  await getFile('a.jpg').delete();
  expect(await reserveHandle('c.jpg')).toEqual({ isReserved: true });
});

test('refuses a deleted account', async () => {
  await firestore.doc(`deletedUsers/${uid}`).set({});
  await expect(reserveHandle('a.jpg')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each(['', '..', 'a/b/c', 7])('refuses the handle %j', async (handle) => {
  await expect(reserveHandle(handle)).rejects.toMatchObject({ code: 'invalid-argument' });
});
