import {
  addSignOutHandler,
  closeSession,
  getDeviceId,
  openSession,
  removeLocalUserData,
  restoreSession,
} from '@/store/session';
import { getUserStorageKey } from '@/store/storageValues';
import { getUserDirectory } from '@/store/sessionScope';
import {
  buildUser,
  createStoreServices,
  getRecordIds,
  launchStore,
  openDevice,
  saveSpot,
  UID,
} from './storeDevice';

describe('restoreSession', () => {
  test('is signed out on the first launch', async () => {
    const store = await launchStore(createStoreServices());
    expect(store.session).toEqual({ status: 'signedOut', user: null });
  });

  test('restores the stored user', async () => {
    const { services } = await openDevice();
    const store = await launchStore(services);
    expect(store.session).toEqual({ status: 'signedIn', user: buildUser() });
  });

  test('keeps the device id', async () => {
    const { store, services } = await openDevice();
    expect(getDeviceId(await launchStore(services))).toBe(getDeviceId(store));
  });

  test('reads storage only once', async () => {
    const { store, services } = await openDevice();
    const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');

    await restoreSession(store);

    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('can be retried after a storage failure', async () => {
    const { services } = await openDevice();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('locked'));
    const store = await launchStore(services);
    expect(store.session.status).toBe('failed');

    await restoreSession(store);

    expect(store.session.status).toBe('signedIn');
  });
});

describe('closeSession', () => {
  test('stays signed out after a restart', async () => {
    const { store, services } = await openDevice();
    await closeSession(store);
    expect((await launchStore(services)).session.status).toBe('signedOut');
  });

  test('keeps pending records for the next sign-in', async () => {
    const { store } = await openDevice();
    await saveSpot(store, 'reef');

    await closeSession(store);
    await openSession(store, buildUser());

    expect(getRecordIds(store, 'spots')).toEqual(['reef']);
    expect(store.syncStatus.pendingCount).toBe(1);
  });

  test('lets a handler save, even after another handler failed', async () => {
    const { store } = await openDevice();
    addSignOutHandler(store, () => Promise.reject(new Error('handler failed')));
    addSignOutHandler(store, () => saveSpot(store, 'reef'));

    await closeSession(store);
    await openSession(store, buildUser());

    expect(getRecordIds(store, 'spots')).toEqual(['reef']);
  });
});

test('removeLocalUserData removes the keys and files of only that user', async () => {
  const { store, services } = await openDevice();
  const otherUid = `${UID}0`;
  for (const uid of [otherUid, UID]) {
    await services.storage.setItem(getUserStorageKey(uid, 'chunk'), '1');
    await services.documentFiles.writeBytes(`${getUserDirectory(uid)}/a.jpg`, new Uint8Array(1));
  }
  await services.cacheFiles.writeBytes(`${getUserDirectory(UID)}/b.jpg`, new Uint8Array(1));
  await saveSpot(store, 'reef');

  await removeLocalUserData(store, UID);

  const keys = await services.storage.getAllKeys();
  expect(keys).toEqual(['device/state/deviceId', `users/${otherUid}/chunk`]);
  expect([...services.documentFiles.contents.keys()]).toEqual([`users/${otherUid}/a.jpg`]);
  expect(services.cacheFiles.contents.size).toBe(0);
});
