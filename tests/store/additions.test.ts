import { HOUR_MS } from '@domain/durations';
import {
  buildCatchFields,
  buildPhotoFields,
  buildSpotFields,
  buildTrackFields,
} from '@tests/support/recordFields';
import { addMissingRecords, listAddedIds, restoreRecords, undoAdditions } from '@/store/additions';
import { loadLargeField } from '@/store/loadLargeField';
import {
  deleteRecord,
  getOrphanRecords,
  getRecord,
  saveRecord,
  updateRecord,
} from '@/store/records';
import {
  buildSpotInputs,
  getRecordIds,
  launchStore,
  openDevice,
  openDevicePair,
  syncStores,
} from './storeDevice';

const SPOTS = buildSpotInputs(2);
const SPOT_IDS = SPOTS.map(({ id }) => id);

let first;
let second;
let advanceTime;

beforeEach(async () => {
  ({ first, second, advanceTime } = await openDevicePair());
});

function importSpots(store, actionId) {
  advanceTime(HOUR_MS);
  return addMissingRecords(store, 'spots', SPOTS, actionId);
}

function undoImport(store, actionId) {
  advanceTime(HOUR_MS);
  return undoAdditions(store, 'spots', SPOT_IDS, actionId);
}

async function getSyncedSpotIds() {
  await syncStores(first, second);
  expect(getRecordIds(second, 'spots')).toEqual(getRecordIds(first, 'spots'));
  return getRecordIds(first, 'spots');
}

describe('an import', () => {
  test('overwrites no edit of another phone', async () => {
    await importSpots(first, 'a');
    await updateRecord(first, 'spots', 'spot-0', { name: 'Renamed' });
    await importSpots(second, 'b');

    await syncStores(second, first);

    expect(getRecord(second, 'spots', 'spot-0').name).toBe('Renamed');
  });

  test('brings back a record that another phone deleted earlier', async () => {
    await importSpots(first, 'a');
    await deleteRecord(first, 'spots', 'spot-0');
    await importSpots(second, 'b');
    expect(await getSyncedSpotIds()).toEqual(SPOT_IDS);
  });

  test('can be listed after a restart', async () => {
    await saveRecord(first, 'spots', 'spot-0', buildSpotFields());
    await importSpots(first, 'a');
    expect(listAddedIds(await launchStore(first.services), 'spots', 'a')).toEqual(['spot-1']);
  });
});

describe('an undo', () => {
  test('removes its import from every phone', async () => {
    await importSpots(first, 'a');
    await syncStores(first, second);
    await undoImport(first, 'a');
    expect(await getSyncedSpotIds()).toEqual([]);
  });

  test.each([false, true])("keeps another phone's import (synced: %s)", async (isSynced) => {
    await importSpots(first, 'a');
    await syncStores(first);
    await importSpots(second, 'b');
    if (isSynced) await syncStores(second);
    await undoImport(second, 'b');
    expect(await getSyncedSpotIds()).toEqual(SPOT_IDS);
  });

  test('keeps an earlier import that another phone uploads later', async () => {
    await importSpots(second, 'b');
    await importSpots(first, 'a');
    await undoImport(first, 'a');
    expect(await getSyncedSpotIds()).toEqual(SPOT_IDS);
  });

  test('keeps a later import by a phone that was offline', async () => {
    await importSpots(first, 'a');
    await undoImport(first, 'a');
    await syncStores(first);
    await importSpots(second, 'b');
    expect(await getSyncedSpotIds()).toEqual(SPOT_IDS);
  });

  test('does not prevent the same import', async () => {
    await importSpots(first, 'a');
    await undoImport(first, 'a');
    await syncStores(first);
    await importSpots(first, 'b');
    expect(await getSyncedSpotIds()).toEqual(SPOT_IDS);
  });

  test('leaves nothing for a launch to load once it is synchronized', async () => {
    await importSpots(first, 'a');
    await syncStores(first, second);
    await undoImport(first, 'a');

    await syncStores(first, second);

    for (const { services } of [first, second]) {
      expect(await services.storage.getAllKeys()).not.toContainEqual(
        expect.stringContaining('pages/spots'),
      );
    }
  });

  test("leaves a catch's photo as an orphan for the photo cleanup", async () => {
    await addMissingRecords(first, 'catches', [{ id: 'catch-1', fields: buildCatchFields() }], 'a');
    await saveRecord(first, 'photos', 'photo-1', buildPhotoFields());
    await undoAdditions(first, 'catches', ['catch-1'], 'a');

    await syncStores(first);

    expect(getOrphanRecords(first, 'photos')).toHaveLength(1);
  });
});

describe('restoreRecords', () => {
  let copy;

  beforeEach(async () => {
    await saveRecord(first, 'spots', 'reef', buildSpotFields({ name: 'Backed up' }));
    await syncStores(first, second);
    copy = JSON.parse(JSON.stringify(getRecord(first, 'spots', 'reef')));
    advanceTime(HOUR_MS);
  });

  test('brings back a deleted record on every phone', async () => {
    await deleteRecord(first, 'spots', 'reef');
    await syncStores(first, second);
    await restoreRecords(first, 'spots', [copy]);
    expect(await getSyncedSpotIds()).toEqual(['reef']);
  });

  test('adds nothing twice', async () => {
    expect(await restoreRecords(first, 'spots', [copy])).toEqual({
      addedCount: 0,
      updatedCount: 0,
    });
    expect(first.syncStatus.pendingCount).toBe(0);
  });

  test('overwrites no newer edit', async () => {
    await updateRecord(first, 'spots', 'reef', { name: 'Newer' });
    await restoreRecords(first, 'spots', [copy]);
    expect(getRecord(first, 'spots', 'reef').name).toBe('Newer');
  });

  test('overwrites no newer edit that this phone has yet to pull', async () => {
    await updateRecord(first, 'spots', 'reef', { name: 'Newer' });
    await syncStores(first);
    const { store, services } = await openDevice(first.services.remoteRecords, 'c');
    services.clock.advanceTime(2 * HOUR_MS);
    advanceTime(HOUR_MS);

    await restoreRecords(store, 'spots', [copy]);
    await syncStores(store, first);

    expect(getRecord(store, 'spots', 'reef').name).toBe('Newer');
  });

  test('in another account, a later backup adds only its later edits', async () => {
    const { store, services } = await openDevice(undefined, 'c', 'user-2');
    await restoreRecords(store, 'spots', [copy]);
    services.clock.advanceTime(2 * HOUR_MS);
    await updateRecord(store, 'spots', 'reef', { name: 'Own name' });
    await updateRecord(first, 'spots', 'reef', { note: 'Ebb' });

    await restoreRecords(store, 'spots', [getRecord(first, 'spots', 'reef')]);

    expect(getRecord(store, 'spots', 'reef')).toMatchObject({
      userId: 'user-2',
      name: 'Own name',
      note: 'Ebb',
    });
  });

  test('restores a track once, with its points', async () => {
    const track = { ...buildTrackFields({ encodedPoints: 'points' }), id: 'trip-1', updatedAt: 5 };
    await restoreRecords(first, 'tracks', [track]);

    expect(await restoreRecords(first, 'tracks', [track])).toMatchObject({ updatedCount: 0 });
    expect(await loadLargeField(first, 'tracks', 'trip-1', String)).toBe('points');
  });
});
