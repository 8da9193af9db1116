import { createFakeClock } from '@dev/fakes/fakeSystem';
import { createMemoryRecordServer } from '@dev/fakes/memoryRecordServer';
import { HOUR_MS } from '@domain/durations';
import {
  buildPhotoFields,
  buildRecord,
  buildSpotFields,
  buildTrackFields,
} from '@tests/support/recordFields';
import { waitUntil } from '@tests/support/waitUntil';
import { RemoteError } from '@/services/RemoteError';
import { getPageKey } from '@/store/recordPages';
import { getRecord, getRecords, saveRecord, saveRecords } from '@/store/records';
import { openSession } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';
import {
  buildSpotInputs,
  buildUser,
  getRecordIds,
  launchStore,
  openDevice,
  saveSpot,
  START_MS,
  UID,
} from '../storeDevice';

function buildSpotDocument(id: string, overrides = {}) {
  return { ...buildRecord(id, buildSpotFields()), deleted: false, ...overrides };
}

async function setUpSync() {
  const serverClock = createFakeClock(START_MS);
  const server = createMemoryRecordServer(serverClock.getTimeMs);
  const { store, services } = await openDevice(server);
  return {
    store,
    services,
    server,
    serverClock,
    readPage: jest.spyOn(services.remoteRecords, 'readPage'),
    writeRecords: jest.spyOn(services.remoteRecords, 'writeRecords'),
    putSpot: (id: string, overrides = {}) =>
      server.putDocument(UID, { collection: 'spots', document: buildSpotDocument(id, overrides) }),
  };
}

/** Returns another device of the account, which has uploaded `count` spots. */
async function uploadSpots(server, count: number) {
  const device = await openDevice(server, 'b');
  await saveRecords(device.store, 'spots', buildSpotInputs(count));
  await syncNow(device.store);
  return device;
}

describe('push', () => {
  test('uploads in batches of 19', async () => {
    const { store, writeRecords } = await setUpSync();
    await syncNow(store);
    writeRecords.mockClear();
    await saveRecords(store, 'spots', buildSpotInputs(45));

    await syncNow(store);

    expect(writeRecords.mock.calls.map(([, writes]) => writes.length)).toEqual([19, 19, 7]);
    expect(store.syncStatus.pendingCount).toBe(0);
  });

  test('also uploads an edit that was made during the upload', async () => {
    const { store, server, writeRecords } = await setUpSync();
    await saveSpot(store, 'reef', 'First');
    writeRecords.mockImplementationOnce(async (uid, writes) => {
      await server.writeRecords(uid, writes);
      await saveSpot(store, 'reef', 'Second');
    });

    await syncNow(store);

    expect(server.getDocuments(UID, 'spots')).toMatchObject([{ name: 'Second' }]);
  });

  test('uploads every pending record although storage is full', async () => {
    const { store, services, server } = await setUpSync();
    await saveRecords(store, 'spots', buildSpotInputs(200));
    services.storage.setFull(true);

    await syncNow(store);

    expect(server.getDocuments(UID, 'spots')).toHaveLength(200);
    expect(store.syncStatus.failure).toBe('storageFull');
  });

  describe('with full storage', () => {
    test('a conflict holds back no other record of its batch', async () => {
      const { store, services, server, putSpot } = await setUpSync();
      await syncNow(store);
      await saveRecords(store, 'spots', buildSpotInputs(19));
      putSpot('spot-7');
      services.storage.setFull(true);

      await syncNow(store);

      expect(server.getDocuments(UID, 'spots')).toHaveLength(19);
    });

    test('a track is uploaded after the other records', async () => {
      const { store, services, server } = await setUpSync();
      await saveSpot(store, 'reef');
      await saveRecord(store, 'tracks', 'trip-1', buildTrackFields());
      services.storage.setFull(true);

      await syncNow(store);

      expect(server.getDocuments(UID, 'tracks')).toHaveLength(1);
    });
  });

  test('uploads although the pull times out', async () => {
    const { store, server, readPage } = await setUpSync();
    await saveSpot(store, 'reef');
    readPage.mockRejectedValue(new RemoteError('unavailable', 'readPage timed out'));

    await syncNow(store);

    expect(server.getDocuments(UID, 'spots')).toHaveLength(1);
    expect(store.syncStatus).toMatchObject({ failure: 'offline', lastSyncedAt: null });
  });

  test('uploads no default profile after an incomplete pull', async () => {
    const { store, server, readPage } = await setUpSync();
    readPage.mockRejectedValue(new RemoteError('unavailable', 'readPage timed out'));

    await syncNow(store);

    expect(server.getDocuments(UID, 'profiles')).toEqual([]);
  });

  test('does not delay a save while the network hangs', async () => {
    const { store, writeRecords } = await setUpSync();
    writeRecords.mockReturnValue(new Promise(() => {}));
    void syncNow(store);
    await waitUntil(() => writeRecords.mock.calls.length > 0);

    await saveSpot(store, 'reef');

    expect(getRecordIds(store, 'spots')).toEqual(['reef']);
  });

  test('sends nothing more after an account switch', async () => {
    const { store, writeRecords } = await setUpSync();
    await saveRecords(store, 'spots', buildSpotInputs(5));
    writeRecords.mockImplementationOnce(async () => {
      await openSession(store, buildUser('user-2'));
      throw new RemoteError('rejected', 'request.auth.uid is user-2');
    });

    await syncNow(store);

    expect(writeRecords).toHaveBeenCalledTimes(1);
  });

  test('uploads a rejected record once the server accepts it', async () => {
    const { store, server } = await setUpSync();
    await saveSpot(store, 'reef');
    server.rejectedIds.add('reef');
    await syncNow(store);
    expect(store.syncStatus.rejectedRecords).toEqual([{ collection: 'spots', id: 'reef' }]);

    server.rejectedIds.clear();
    await syncNow(store);

    expect(store.syncStatus).toMatchObject({ pendingCount: 0, rejectedRecords: [] });
  });

  test('does not report a write as rejected that a newer edit superseded', async () => {
    const { store, server, putSpot, writeRecords } = await setUpSync();
    await saveSpot(store, 'reef', 'Older');
    writeRecords.mockImplementationOnce((uid, writes) => {
      putSpot('reef', { name: 'Newer', updatedAt: START_MS + 1 });
      return server.writeRecords(uid, writes);
    });

    await syncNow(store);

    expect(store.syncStatus).toMatchObject({ pendingCount: 0, rejectedRecords: [] });
    expect(getRecord(store, 'spots', 'reef')?.name).toBe('Newer');
  });
});

describe('pull', () => {
  test('pages through the records of several batches', async () => {
    const { store, server } = await setUpSync();
    await uploadSpots(server, 200);

    await syncNow(store);

    expect(getRecords(store, 'spots')).toHaveLength(200);
  });

  test('an idle check costs one read and no write, also after a launch', async () => {
    const { store, services, server } = await setUpSync();
    await saveSpot(store, 'reef');
    await syncNow(store);
    Object.assign(server.usage, { readCount: 0, writeCount: 0 });

    await syncNow(await launchStore(services));

    expect(server.usage).toEqual({ readCount: 1, writeCount: 0 });
  });

  test('does not read back what this device uploaded', async () => {
    const { store, readPage } = await setUpSync();
    await syncNow(store);
    await saveRecords(store, 'spots', buildSpotInputs(50));
    readPage.mockClear();

    await syncNow(store);
    await syncNow(store);

    expect(readPage).not.toHaveBeenCalled();
  });

  test("finds another device's write among this device's uploads", async () => {
    const { store, putSpot } = await setUpSync();
    await syncNow(store);
    putSpot('other');
    await saveSpot(store, 'own');

    await syncNow(store);

    expect(getRecordIds(store, 'spots')).toEqual(['other', 'own']);
  });

  test('reads only the changed record directly after a large upload', async () => {
    const { store, server, putSpot } = await setUpSync();
    await uploadSpots(server, 200);
    await syncNow(store);
    putSpot('spot-7', { name: 'Renamed' });
    server.usage.readCount = 0;

    await syncNow(store);

    expect(getRecord(store, 'spots', 'spot-7').name).toBe('Renamed');
    expect(server.usage.readCount).toBe(2);
  });

  test('a killed first sync resumes after its last stored page', async () => {
    const { store, services, server, readPage } = await setUpSync();
    await uploadSpots(server, 200);
    readPage.mockImplementation((uid, query) =>
      getRecords(store, 'spots').length < 150 ? server.readPage(uid, query) : new Promise(() => {}),
    );
    void syncNow(store);
    await waitUntil(() => getRecords(store, 'spots').length >= 150);
    readPage.mockRestore();
    server.usage.readCount = 0;

    const restarted = await launchStore(services);
    await syncNow(restarted);

    expect(getRecords(restarted, 'spots')).toHaveLength(200);
    expect(server.usage.readCount).toBeLessThan(60);
  });

  test("an upload between two pages does not hide another device's write", async () => {
    const { store, server, readPage } = await setUpSync();
    await syncNow(store);
    const other = await uploadSpots(server, 30);
    await saveRecord(other.store, 'photos', 'other', buildPhotoFields());
    await syncNow(other.store);
    readPage.mockImplementationOnce(async (uid, query) => {
      await saveRecord(store, 'photos', 'own', buildPhotoFields());
      return server.readPage(uid, query);
    });

    await syncNow(store);

    expect(getRecordIds(store, 'photos')).toEqual(['other', 'own']);
    expect(getRecords(store, 'spots')).toHaveLength(30);
  });

  test('finishes on a link that times out on more than 10 records', async () => {
    const { store, server, readPage } = await setUpSync();
    await uploadSpots(server, 40);
    readPage.mockImplementation(async (uid, query) => {
      const page = await server.readPage(uid, query);
      if (page.length > 10) throw new RemoteError('unavailable', 'readPage timed out');
      return page;
    });

    for (let attempt = 0; attempt < 8; attempt++) await syncNow(store);

    expect(getRecords(store, 'spots')).toHaveLength(40);
  });

  test('delivers the lists before the tracks', async () => {
    const { store, server, readPage } = await setUpSync();
    const other = await uploadSpots(server, 1);
    await saveRecord(other.store, 'tracks', 'trip-1', buildTrackFields());
    await syncNow(other.store);

    await syncNow(store);

    expect(readPage.mock.lastCall[1].collection).toBe('tracks');
  });

  test.each([
    ['spots', 'failure'],
    ['tracks', 'largeRecordFailure'],
  ])('a failed page of %s leaves the tracks to the next sync', async (collection, failureField) => {
    const { store, server, readPage } = await setUpSync();
    const other = await uploadSpots(server, 1);
    await saveRecord(other.store, 'tracks', 'trip-1', buildTrackFields());
    await syncNow(other.store);
    readPage.mockImplementation(async (uid, query) => {
      if (query.collection === collection) throw new RemoteError('serverError', 'HTTP 500');
      return server.readPage(uid, query);
    });
    await syncNow(store);
    expect(store.syncStatus).toMatchObject({ [failureField]: 'serverError', lastSyncedAt: null });
    expect(getRecordIds(store, 'tracks')).toEqual([]);

    readPage.mockRestore();
    await syncNow(store);

    expect(getRecordIds(store, 'tracks')).toEqual(['trip-1']);
  });

  test('repeats a page that did not fit in storage', async () => {
    const { store, services, serverClock, putSpot } = await setUpSync();
    putSpot('reef');
    serverClock.advanceTime(HOUR_MS);
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));
    await syncNow(store);
    expect(store.syncStatus.failure).toBe('storageFull');

    await syncNow(store);

    expect(getRecordIds(store, 'spots')).toEqual(['reef']);
  });

  test('discards a page that arrives after an account switch', async () => {
    const { store, services, server, putSpot, readPage } = await setUpSync();
    putSpot('reef');
    readPage.mockImplementation(async (uid, query) => {
      if (query.collection === 'spots') await openSession(store, buildUser('user-2'));
      return server.readPage(uid, query);
    });

    await syncNow(store);

    expect(getRecords(store, 'spots')).toEqual([]);
    expect(store.syncStatus).toMatchObject({ lastSyncedAt: null, failure: null, isSyncing: false });
    expect(await services.storage.getAllKeys()).not.toContainEqual(expect.stringMatching('user-2'));
  });
});

describe('a record from a newer release', () => {
  test('keeps its unknown fields through an edit', async () => {
    const { store, server, putSpot } = await setUpSync();
    putSpot('reef', { bottomType: 'sand' });
    await syncNow(store);

    await saveSpot(store, 'reef', 'Renamed');
    await syncNow(store);

    expect(server.getDocuments(UID, 'spots')).toMatchObject([
      { name: 'Renamed', bottomType: 'sand' },
    ]);
  });

  test.each([{ lat: 'north' }, { updatedAt: null }])(
    'with %j is stored, hidden and counted',
    async (overrides) => {
      const { store, services, putSpot } = await setUpSync();
      putSpot('invalid', overrides);
      putSpot('valid');

      await syncNow(store);

      const restarted = await launchStore(services);
      expect(getRecordIds(restarted, 'spots')).toEqual(['valid']);
      expect(restarted.syncStatus).toMatchObject({ unreadableCount: 1, lastSyncedAt: START_MS });
    },
  );

  test('neither replaces a pending edit nor is replaced by it', async () => {
    const { store, server, putSpot } = await setUpSync();
    await saveSpot(store, 'reef', 'Only copy');
    putSpot('reef', { lat: 'north' });

    await syncNow(store);

    expect(getRecord(store, 'spots', 'reef').name).toBe('Only copy');
    expect(server.getDocuments(UID, 'spots')).toMatchObject([{ lat: 'north' }]);
    expect(store.syncStatus.rejectedRecords).toEqual([{ collection: 'spots', id: 'reef' }]);
  });

  test('appears after an app update that can read it', async () => {
    const { services } = await setUpSync();
    const text = JSON.stringify({ state: 'unreadable', document: buildSpotDocument('reef') });
    await services.storage.setItem(getPageKey(UID, 'spots', 0), text);

    expect(getRecordIds(await launchStore(services), 'spots')).toEqual(['reef']);
  });
});

test.each([
  ['offline', 0, new RemoteError('unavailable', 'request timed out')],
  ['signInExpired', 0, new RemoteError('unauthenticated', 'token revoked')],
  ['rateLimited', 1, new RemoteError('rateLimited', 'HTTP 429')],
  ['serverError', 1, new RemoteError('serverError', 'HTTP 500')],
  ['unexpected', 1, new TypeError('undefined is not a function')],
])('a failure of kind %s is reported with %i log entries', async (failure, entryCount, error) => {
  const { store, services, writeRecords } = await setUpSync();
  await saveSpot(store, 'reef');
  writeRecords.mockRejectedValue(error);

  await syncNow(store);

  expect(store.syncStatus).toMatchObject({ failure, pendingCount: 1, lastSyncedAt: null });
  expect(services.logger.entries).toHaveLength(entryCount);
});

test('tries although the phone reports no connection', async () => {
  const { store, services, server } = await setUpSync();
  await saveSpot(store, 'reef');
  services.network.isOnline = () => false;

  await syncNow(store);

  expect(server.getDocuments(UID, 'spots')).toHaveLength(1);
});

test('calls during a sync share one further sync', async () => {
  const { store, services, server } = await setUpSync();
  await syncNow(store);
  let laterSyncs;
  const readMarker = jest.spyOn(services.remoteRecords, 'readMarker');
  readMarker.mockImplementationOnce((uid) => {
    laterSyncs = Promise.all([syncNow(store), syncNow(store)]);
    return server.readMarker(uid);
  });

  await syncNow(store);
  await laterSyncs;

  expect(readMarker).toHaveBeenCalledTimes(2);
});

test.each([
  ['is still running', () => new Promise(() => {})],
  ['has failed', () => Promise.reject(new RemoteError('unavailable', 'readPage timed out'))],
])('a downloaded track does not complete the sync if a later pull %s', async (_name, readSpots) => {
  const { store, services, server, readPage, putSpot } = await setUpSync();
  await syncNow(store);
  readPage.mockClear();
  services.clock.advanceTime(HOUR_MS);
  const document = { ...buildRecord('trip-1', buildTrackFields()), deleted: false };
  server.putDocument(UID, { collection: 'tracks', document });
  async function readTracks(uid, query) {
    putSpot('reef');
    void syncNow(store);
    await waitUntil(() => readPage.mock.calls.length === 2);
    return server.readPage(uid, query);
  }
  readPage.mockImplementationOnce(readTracks).mockImplementationOnce(readSpots);

  await syncNow(store);

  expect(getRecordIds(store, 'tracks')).toEqual(['trip-1']);
  expect(store.syncStatus.lastSyncedAt).toBe(START_MS);
});
