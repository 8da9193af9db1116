import { createFakeClock } from '@dev/fakes/fakeSystem';
import { createMemoryRecordServer } from '@dev/fakes/memoryRecordServer';
import { HOUR_MS } from '@domain/durations';
import { buildRecord, buildSpotFields } from '@tests/support/recordFields';
import { waitUntil } from '@tests/support/waitUntil';
import { RemoteError } from '@/services/RemoteError';
import { serializeEntry } from '@/store/recordEntry';
import { getRecord, getRecords, saveRecords } from '@/store/records';
import { openSession } from '@/store/session';
import { getRecordPrefix } from '@/store/storageKeys';
import { PULL_OVERLAP_MS } from '@/store/sync/pullRecords';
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

describe('push', () => {
  test('uploads in batches of 20', async () => {
    const { store, writeRecords } = await setUpSync();
    await syncNow(store);
    writeRecords.mockClear();
    await saveRecords(store, 'spots', buildSpotInputs(45));

    await syncNow(store);

    expect(writeRecords.mock.calls.map(([, writes]) => writes.length)).toEqual([20, 20, 5]);
    expect(store.syncStatus.pendingCount).toBe(0);
  });

  test('keeps a record pending that was edited during its upload', async () => {
    const { store, server, writeRecords } = await setUpSync();
    await saveSpot(store, 'reef', 'First');
    writeRecords.mockImplementationOnce(async (uid, writes) => {
      await server.writeRecords(uid, writes);
      await saveSpot(store, 'reef', 'Second');
    });

    await syncNow(store);

    expect(store.syncStatus.pendingCount).toBe(1);
    expect(getRecord(store, 'spots', 'reef')?.name).toBe('Second');
  });

  test('uploads every pending record although storage is full', async () => {
    const { store, services, server } = await setUpSync();
    await saveRecords(store, 'spots', buildSpotInputs(200));
    services.storage.setFull(true);

    await syncNow(store);

    expect(server.getDocuments(UID, 'spots')).toHaveLength(200);
    expect(store.syncStatus.failure).toBe('storageFull');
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
  test('pages through records that share one syncedAt', async () => {
    const { store, putSpot } = await setUpSync();
    for (const { id } of buildSpotInputs(1200)) putSpot(id);

    await syncNow(store);

    expect(getRecords(store, 'spots')).toHaveLength(1200);
  });

  test('finds a write that became visible after a later pull', async () => {
    const { store, serverClock, putSpot } = await setUpSync();
    await syncNow(store);
    serverClock.setTimeMs(START_MS - PULL_OVERLAP_MS);
    putSpot('late');
    serverClock.setTimeMs(START_MS + HOUR_MS);

    await syncNow(store);

    expect(getRecordIds(store, 'spots')).toEqual(['late']);
  });

  test('transfers no records once the overlap has passed', async () => {
    const { store, serverClock, readPage } = await setUpSync();
    await saveSpot(store, 'reef');
    await syncNow(store);
    serverClock.advanceTime(PULL_OVERLAP_MS + 1);
    await syncNow(store);
    readPage.mockClear();

    await syncNow(store);

    const pages = await Promise.all(readPage.mock.results.map(({ value }) => value));
    expect(pages).toEqual(Array(14).fill([]));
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
    putSpot('reef', { depthFt: 30 });
    await syncNow(store);

    await saveSpot(store, 'reef', 'Renamed');
    await syncNow(store);

    expect(server.getDocuments(UID, 'spots')).toMatchObject([{ name: 'Renamed', depthFt: 30 }]);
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

  test('appears after an app update that can read it', async () => {
    const { services } = await setUpSync();
    const text = serializeEntry({ state: 'unreadable', document: buildSpotDocument('reef') });
    await services.storage.setItem(`${getRecordPrefix(UID, 'spots')}reef`, text);

    expect(getRecordIds(await launchStore(services), 'spots')).toEqual(['reef']);
  });
});

test.each([
  ['unavailable', 'offline'],
  ['unauthenticated', 'signInExpired'],
  ['rateLimited', 'unexpected'],
] as const)('a RemoteError of kind %s is reported as %s', async (kind, failure) => {
  const { store, writeRecords } = await setUpSync();
  await saveSpot(store, 'reef');
  writeRecords.mockRejectedValue(new RemoteError(kind, 'request failed'));

  await syncNow(store);

  expect(store.syncStatus).toMatchObject({ failure, pendingCount: 1, lastSyncedAt: null });
});

test('calls during a sync share one further sync', async () => {
  const { store, services } = await setUpSync();
  const readServerTimeMs = jest.spyOn(services.remoteRecords, 'readServerTimeMs');

  await Promise.all([syncNow(store), syncNow(store), syncNow(store)]);

  expect(readServerTimeMs).toHaveBeenCalledTimes(2);
});
