import {
  addSignOutHandler,
  closeSession,
  getDeviceId,
  openSession,
  removeLocalUserData,
  restoreSession,
} from '@/store/session';
import { getRecordPrefix, getUserStorageKey } from '@/store/storageKeys';
import { syncNow } from '@/store/sync/syncNow';
import { createMemoryRecordServer } from '@dev/fakes/memoryRecordServer';
import { createFakeClock } from '@dev/fakes/fakeSystem';
import { HOUR_MS } from '@domain/durations';
import { getUserDirectory } from '@/store/sessionScope';
import {
  buildUser,
  createStoreServices,
  getRecordIds,
  launchStore,
  openDevice,
  saveSpot,
  START_MS,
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

describe('an unreadable stored value', () => {
  const key = `${getRecordPrefix(UID, 'spots')}corrupt`;

  test.each(['{"formatVersion":1,"sta', 'null', '{"formatVersion":2}', '{"formatVersion":1}'])(
    '%s is quarantined and the rest loads',
    async (text) => {
      const { store, services } = await openDevice();
      await saveSpot(store, 'reef');
      await services.storage.setItem(key, text);

      const restarted = await launchStore(services);

      const items = await services.storage.multiGet(await services.storage.getAllKeys());
      expect(items.filter(([, value]) => value === text)).toEqual([
        [expect.stringContaining('/quarantine/spots/corrupt/'), text],
      ]);
      expect(getRecordIds(restarted, 'spots')).toEqual(['reef']);
    },
  );

  test('stays in place when storage is too full to quarantine it', async () => {
    const { services } = await openDevice();
    await services.storage.setItem(key, '{');
    services.storage.setFull(true);

    const restarted = await launchStore(services);

    expect(restarted.session.status).toBe('signedIn');
    expect(await services.storage.getItem(key)).toBe('{');
  });

  test("is replaced by the server's copy at the next sync", async () => {
    const serverClock = createFakeClock(START_MS);
    const { store, services } = await openDevice(createMemoryRecordServer(serverClock.getTimeMs));
    await saveSpot(store, 'corrupt');
    await syncNow(store);
    serverClock.advanceTime(HOUR_MS);
    await syncNow(store);
    await services.storage.setItem(key, '{');

    const restarted = await launchStore(services);
    await syncNow(restarted);

    expect(getRecordIds(restarted, 'spots')).toEqual(['corrupt']);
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
