import { addEmulatorDevice, signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { restartDevice } from '@dev/devices/fakeDevice';
import { DEV_PROJECT_ID } from '@dev/emulatorSettings';
import { connectAdminApp } from '@tests/support/adminApp';
import { runWithExpectedRefusals } from '@tests/support/expectedRefusals';
import { buildSpotFields } from '@tests/support/recordFields';
import { waitUntil } from '@tests/support/waitUntil';
import { deleteAccount, startDeletionRecovery } from '@/account/accountDeletion';
import { saveRecord } from '@/store/records';
import { getUserId } from '@/store/session';
import { getUserDirectory } from '@/store/sessionScope';
import { syncNow } from '@/store/sync/syncNow';

const { firestore, disconnect } = connectAdminApp(DEV_PROJECT_ID);
const ALL_COPIES = ['server', 'storage', 'files'];
let device, uid, photoPath, stopRecovery;

beforeEach(async () => {
  device = await signUpOnEmulator();
  uid = getUserId(device.store);
  photoPath = `${getUserDirectory(uid)}/photos/photo-1.jpg`;
  await saveRecord(device.store, 'spots', 'spot-1', buildSpotFields());
  await device.services.documentFiles.writeBytes(photoPath, new Uint8Array(1));
  await syncNow(device.store);
});
afterEach(() => stopRecovery?.());
afterAll(disconnect);

async function listCopies({ services } = device) {
  const hasCopy = {
    server: (await firestore.doc(`users/${uid}`).listCollections()).length > 0,
    storage: (await services.storage.getAllKeys()).some((key) => key.includes(uid)),
    files: await services.documentFiles.hasFile(photoPath),
  };
  return ALL_COPIES.filter((name) => hasCopy[name]);
}

function requestDeletion() {
  return deleteAccount(device.store, { provider: 'password', ...device.login });
}

async function deleteWithLostResponse() {
  jest.spyOn(device.services.auth, 'deleteAccount').mockImplementationOnce(async () => {
    await device.backend.auth.deleteAccount();
    throw new Error('Response lost');
  });
  await expect(requestDeletion()).rejects.toThrow('Response lost');
}

async function restartWithRecovery(target = device) {
  await restartDevice(target);
  stopRecovery = startDeletionRecovery(target.store);
}

const waitForNoCopies = (target) => waitUntil(async () => (await listCopies(target)).length === 0);

test('removes every copy and signs out', async () => {
  await requestDeletion();
  expect(await listCopies()).toEqual([]);
  expect(device.store.session.status).toBe('signedOut');
});

test('a retry succeeds after a lost response, although the login is deleted', async () => {
  await deleteWithLostResponse();
  await requestDeletion();
  expect(await listCopies()).toEqual([]);
});

test('the next launch removes the local copy after a lost response', async () => {
  await deleteWithLostResponse();
  await restartWithRecovery();
  await waitForNoCopies(device);
  expect(device.store.session.status).toBe('signedOut');
});

test('the next launch removes the local copy after a crash that followed the sign-out', async () => {
  jest.spyOn(device.services.storage, 'multiRemove').mockRejectedValueOnce(new Error('Crash'));
  await expect(requestDeletion()).rejects.toThrow('Crash');
  expect(await listCopies()).toEqual(['storage', 'files']);
  await restartWithRecovery();
  await waitForNoCopies(device);
});

test('the next launch keeps an account whose deletion never reached the server', async () => {
  jest
    .spyOn(device.services.auth, 'deleteAccount')
    .mockRejectedValueOnce(new Error('Request lost'));
  await expect(requestDeletion()).rejects.toThrow('Request lost');
  const resumeSpy = jest.spyOn(device.services.auth, 'resumeAccountDeletion');
  await restartWithRecovery();
  await waitUntil(() => resumeSpy.mock.calls.length > 0);
  expect(await resumeSpy.mock.results[0].value).toBe(false);
  expect(await listCopies()).toEqual(ALL_COPIES);
});

test('a second phone removes its copy after its next sync', async () => {
  const secondDevice = await addEmulatorDevice(device);
  await syncNow(secondDevice.store);
  await requestDeletion();
  await restartWithRecovery(secondDevice);
  await syncNow(secondDevice.store);
  await waitForNoCopies(secondDevice);
  expect(secondDevice.store.session.status).toBe('signedOut');
});

test('a second phone that stayed open removes its copy while its token is still valid', async () => {
  const secondDevice = await addEmulatorDevice(device);
  await syncNow(secondDevice.store);
  stopRecovery = startDeletionRecovery(secondDevice.store);
  await requestDeletion();
  await runWithExpectedRefusals(() => syncNow(secondDevice.store));
  await waitForNoCopies(secondDevice);
  expect(secondDevice.store.session.status).toBe('signedOut');
});
