import { createFakeDevice, restartDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { HOUR_MS } from '@domain/durations';
import { COLLECTIONS } from '@domain/records/collections';
import { getUnknownFields } from '@domain/records/documents';
import { readAccountData, restoreBytes } from '@tests/import-export/backup/backupDevice';
import {
  createReleasedDevice,
  openReleasedDevice,
  readReleasedAccount,
  readReleasedFile,
  RELEASED_UID,
} from '@tests/support/releasedDevice';
import { quickCatchDraftsState } from '@/catches/quickCatch/quickCatchDrafts';
import { readCachedConditions } from '@/conditions/cache/readCachedConditions';
import { layerSelectionState } from '@/home/layers/layerSelection';
import { undoImport } from '@/import-export/importing/importActions';
import { getNavigationState } from '@/navigation/navigationState';
import { getAreaStatus } from '@/offline-areas/areaStatus';
import { getAreas } from '@/offline-areas/offlineAreas';
import { loadPhoto } from '@/photos/loadPhoto';
import { transferPhotos } from '@/photos/photoTransfers';
import { getReminderLog } from '@/reminders/updateReminders';
import { spotFilterState } from '@/spots/spotFilter';
import { getLocalState } from '@/store/localState';
import { deleteRecord, getRecord, updateRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { endTrip } from '@/trips/recording/recordingActions';
import { readActiveTrip } from '@/trips/recording/trackChunks';
import { loadTrack } from '@/trips/trackRecords';
import { getRecordIds } from './storeDevice';

/** Format 1 has one entry in each value under `records/`; format 2 has one in each line of a page. */
function listStoredRecords({ storage }) {
  return Object.entries(storage)
    .filter(([key]) => /\/(records|pages)\//.test(key))
    .flatMap(([key, text]) =>
      text
        .split('\n')
        .map((line) => ({ collection: key.split('/')[3], ...JSON.parse(line).document })),
    );
}

function applySecondPhoneEdit(record) {
  return record.id === 'plan-tarpon' ? { ...record, bait: 'Threadfin' } : record;
}

function expectRecords({ store }, expectedRecords) {
  for (const { collection, deleted, updatedAt, editedAt, writeId, ...fields } of expectedRecords) {
    const expected = deleted ? undefined : expect.objectContaining(fields);
    expect(getRecord(store, collection, fields.id)).toEqual(expected);
  }
}

let device;

describe.each([1, 2])('in format %i', (formatNumber) => {
  const account = readReleasedAccount(formatNumber);
  const storedRecords = listStoredRecords(account);
  const syncedRecords = storedRecords.map(applySecondPhoneEdit);

  beforeEach(async () => {
    device = await openReleasedDevice(formatNumber);
  });

  test('the phone opens every record without an error', () => {
    expectRecords(device, storedRecords);
    expect(device.services.logger.entries).toEqual([]);
  });

  test('the schemas still have and accept every stored field', () => {
    for (const { collection, ...document } of storedRecords.filter(({ deleted }) => !deleted)) {
      const { error } = COLLECTIONS[collection].schema.safeParse({
        ...document,
        encodedPoints: '',
      });
      expect([error, getUnknownFields(collection, document)]).toEqual([undefined, {}]);
    }
  });

  test('a sync uploads the pending edits and pulls those of the second phone', async () => {
    await syncNow(device.store);
    expectRecords(device, syncedRecords);
    expect(device.store.syncStatus).toMatchObject({
      pendingCount: 0,
      failure: null,
      largeRecordFailure: null,
    });
  });

  test('the first sync downloads only what changed', async () => {
    await syncNow(device.store);
    const { readCount } = device.backend.remoteRecords.usage;
    expect(readCount).toBeLessThan(Object.keys(account.serverRecords).length / 2);
  });

  test('a new phone gets every record and track', async () => {
    await syncNow(device.store);
    const newDevice = await addMemoryDevice(device);
    await syncNow(newDevice.store);
    expectRecords(newDevice, syncedRecords);
    expect(await loadTrack(newDevice.store, 'trip-recorded')).toHaveLength(21);
    expect(await loadTrack(newDevice.store, 'trip-pending')).toHaveLength(6);
  });

  test('an uploaded track opens offline', async () => {
    device.services.network.setState('offline');
    expect(await loadTrack(device.store, 'trip-recorded')).toHaveLength(21);
  });

  test('the running recording ends with all of its points', async () => {
    device.services.location.setPosition(null);
    await endTrip(device.store, 'trip-active');
    expect(await loadTrack(device.store, 'trip-active')).toHaveLength(13);
  });

  test.each(['photo-boat', 'photo-uploaded', 'photo-queued'])('%s opens offline', async (id) => {
    device.services.network.setState('offline');
    expect(await loadPhoto(device.store, id)).toMatchObject({ status: 'ready' });
  });

  test.each([
    ['upload', 'photo-queued', true],
    ['removal', 'photo-removed', false],
  ])('the queued %s of %s is completed', async (_name, id, isExpectedOnServer) => {
    await transferPhotos(device.store, device.store.scope.signal);
    const { mediaFiles } = device.backend;
    expect(await mediaFiles.hasFile(`fake-media/${id}.jpg`)).toBe(isExpectedOnServer);
  });

  test('the quick catch draft is kept', () => {
    expect(getLocalState(device.store, quickCatchDraftsState)).toMatchObject([
      { id: 'draft-no-position', species: 'Gag grouper' },
    ]);
  });

  test('the reminder log is kept', () => {
    expect(getReminderLog(device.store, 'service').map(({ id }) => id)).toContainEqual(
      expect.stringMatching(/^service-overdue-service-impeller/),
    );
  });

  test('the selected layer is kept', () => {
    expect(getLocalState(device.store, layerSelectionState).oceanLayer).toBe('waves');
  });

  test('the offline area is complete', () => {
    const areas = getAreas(device.store).map((area) => [area.name, getAreaStatus(area)]);
    expect(areas).toEqual([['Near Tampa Bay', 'complete']]);
  });

  describe('after a phone with this release changed the account', () => {
    let newDevice;

    beforeEach(async () => {
      newDevice = await addMemoryDevice(device);
      await syncNow(newDevice.store);
    });

    test('a pending edit merges with its edit', async () => {
      await updateRecord(newDevice.store, 'catches', 'catch-snook', { bait: 'Shrimp' });
      await syncNow(newDevice.store);
      await syncNow(device.store);
      expect(getRecord(device.store, 'catches', 'catch-snook')).toMatchObject({
        bait: 'Shrimp',
        weightLb: 6.5,
      });
    });

    test('a pending edit does not undo its delete', async () => {
      await deleteRecord(newDevice.store, 'catches', 'catch-snook');
      await syncNow(newDevice.store);
      await syncNow(device.store);
      expect(getRecord(device.store, 'catches', 'catch-snook')).toBeUndefined();
    });
  });
});

describe('only in format 2', () => {
  beforeEach(async () => {
    device = await openReleasedDevice(2);
  });

  test.each([
    { type: 'tile', layer: 'weather', level: 'detail', south: 26, west: -84 },
    { type: 'depth', level: 'fine', south: 27.5, west: -83 },
    { type: 'zonePolygons', south: 25, west: -85 },
    { type: 'advisories', zoneId: 'GNZ394' },
    { type: 'tideExtremes', stationId: '8726347', year: 2026 },
  ])('the file of type $type in the offline area opens', async (key) => {
    const getEntry = await readCachedConditions(device.store, [key]);
    expect(getEntry(key)).toHaveProperty('payload');
  });

  test('the location task finds its trip', async () => {
    expect(await readActiveTrip(device.store)).toMatchObject({ id: 'trip-active' });
  });

  test('Go To resumes', () => {
    expect(getNavigationState(device.store).destination).toMatchObject({ name: 'Egmont Ledge' });
  });

  test('the spot filter is kept', () => {
    expect(getLocalState(device.store, spotFilterState)).toEqual({ group: 'Ledges' });
  });

  test('the last import can be undone', async () => {
    await undoImport(device.store);
    expect(getRecordIds(device.store, 'spots')).toEqual(['spot-ledge']);
  });

  test('the backup restores every record, track and photo in a new account', async () => {
    const newDevice = await signUpInMemory({ timeMs: device.services.clock.getTimeMs() });
    await restoreBytes(newDevice, new Uint8Array(readReleasedFile(2, 'backup.zip')));
    expect(await readAccountData(newDevice)).toEqual(await readAccountData(device));
  });
});

describe('only in format 1', () => {
  const account = readReleasedAccount(1);
  const storedRecords = listStoredRecords(account);

  beforeEach(async () => {
    device = await openReleasedDevice(1);
  });

  describe('with more phones that still run release 1.0', () => {
    const SPOT_KEY = `users/${RELEASED_UID}/records/spots/spot-ledge`;
    const getSpot = ({ store }) => getRecord(store, 'spots', 'spot-ledge');

    /** Returns a phone on which release 1.0 saved `patch`, an hour after the previous edit. */
    async function editOnOldPhone(patch) {
      const { clock, ids } = device.services;
      clock.advanceTime(HOUR_MS);
      const entry = JSON.parse(account.storage[SPOT_KEY]);
      const version = { updatedAt: clock.getTimeMs(), writeId: ids.createId() };
      const document = { ...entry.document, ...patch, ...version };
      const text = JSON.stringify({ ...entry, state: 'pending', document });
      const phone = createFakeDevice(device.backend, clock, device.login);
      await phone.services.storage.multiSet(
        Object.entries({ ...account.storage, [SPOT_KEY]: text }),
      );
      return phone;
    }

    async function upgradeAndSync(phone) {
      await restartDevice(phone);
      await syncNow(phone.store);
    }

    test.each([
      ['earlier', [0, 1]],
      ['later', [1, 0]],
    ])('two pending edits are both kept if the %s one is uploaded first', async (_name, order) => {
      const phones = [
        await editOnOldPhone({ name: 'Ledge' }),
        await editOnOldPhone({ note: 'Ebb' }),
      ];

      for (const index of order) await upgradeAndSync(phones[index]);
      await syncNow(device.store);

      expect(getSpot(device)).toMatchObject({ name: 'Ledge', note: 'Ebb' });
    });

    test('a pending edit keeps an earlier edit of an upgraded phone', async () => {
      await updateRecord(device.store, 'spots', 'spot-ledge', { name: 'Ledge' });
      await syncNow(device.store);
      const phone = await editOnOldPhone({ note: 'Ebb' });

      await upgradeAndSync(phone);

      expect(getSpot(phone)).toMatchObject({ name: 'Ledge', note: 'Ebb' });
    });

    test('an edit between the upgrade and its first sync supersedes only its own field', async () => {
      await updateRecord(device.store, 'spots', 'spot-ledge', { name: 'Earlier', lat: 27.5 });
      await syncNow(device.store);
      const phone = await editOnOldPhone({ note: 'Ebb' });
      await restartDevice(phone);

      await updateRecord(phone.store, 'spots', 'spot-ledge', { name: 'Later' });
      await syncNow(phone.store);

      expect(getSpot(phone)).toMatchObject({ name: 'Later', lat: 27.5, note: 'Ebb' });
    });
  });

  test('a field that a pending edit cleared stays cleared', async () => {
    const oldDevice = await createReleasedDevice(1);
    const key = `users/${RELEASED_UID}/records/catches/catch-redfish`;
    await oldDevice.services.storage.setItem(
      key,
      account.storage[key].replace('"bait":"Pinfish",', ''),
    );
    await restartDevice(oldDevice);

    await syncNow(oldDevice.store);

    expect(getRecord(oldDevice.store, 'catches', 'catch-redfish').bait).toBeUndefined();
  });

  test("a corrupt record is replaced by the server's copy", async () => {
    const oldDevice = await createReleasedDevice(1);
    await oldDevice.services.storage.setItem(`users/${RELEASED_UID}/records/spots/spot-ledge`, '{');
    await restartDevice(oldDevice);

    await syncNow(oldDevice.store);

    expectRecords(oldDevice, storedRecords.map(applySecondPhoneEdit));
  });

  test('the phone opens every record when its storage is too full to migrate them', async () => {
    const fullDevice = await createReleasedDevice(1);
    fullDevice.services.storage.setFull(true);
    await restartDevice(fullDevice);
    expectRecords(fullDevice, storedRecords);
  });

  async function hasFormat1Keys({ services }) {
    return (await services.storage.getAllKeys()).some((key) =>
      /\/(records|trackPoints)\//.test(key),
    );
  }

  test('a migration that is killed at any write loses nothing', async () => {
    let isInterrupted = true;
    for (let keyCount = 0; isInterrupted; keyCount++) {
      const killedDevice = await createReleasedDevice(1);
      killedDevice.services.storage.interruptAfter(keyCount);
      await restartDevice(killedDevice);
      isInterrupted = await hasFormat1Keys(killedDevice);
      killedDevice.services.storage.resumeWrites();

      await restartDevice(killedDevice);

      expect(killedDevice.store.scope.tables).toEqual(device.store.scope.tables);
      expect(await loadTrack(killedDevice.store, 'trip-pending')).toHaveLength(6);
      expect(await hasFormat1Keys(killedDevice)).toBe(false);
    }
  });

  test('a migration that is killed at a file write loses no track', async () => {
    const killedDevice = await createReleasedDevice(1);
    killedDevice.services.documentFiles.isFull = true;
    await restartDevice(killedDevice);
    killedDevice.services.documentFiles.isFull = false;

    await restartDevice(killedDevice);

    expect(await loadTrack(killedDevice.store, 'trip-pending')).toHaveLength(6);
  });
});
