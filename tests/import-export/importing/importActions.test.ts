import { subscribeKey } from 'valtio/utils';
import { restartDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { buildBoatFields } from '@tests/support/recordFields';
import {
  getImportJobState,
  resumeImport,
  startImportRecovery,
  stopImportJob,
  undoImport,
} from '@/import-export/importing/importActions';
import { SessionClosedError, StorageError } from '@/store/errors';
import { getRecords, saveRecord, updateRecord } from '@/store/records';
import { closeSession } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';
import { loadTrack } from '@/trips/trackRecords';
import {
  createCsvFile,
  createNumberedCsvFile,
  createTrackFile,
  importFile,
  loadFixtureFile,
} from '../importFile';

const REEF_FILE = createCsvFile('Reef,27.5,-82.5');
const LARGE_FILE = createNumberedCsvFile(600);
let device;

const getSpots = ({ store } = device) => getRecords(store, 'spots');

beforeEach(async () => {
  device = await signUpInMemory();
});

describe('interruptions', () => {
  function runAfterFirstBatch(callback) {
    const unsubscribe = subscribeKey(
      getImportJobState(device.store),
      'fraction',
      (fraction) => {
        if (fraction === 0) return;
        unsubscribe();
        callback();
      },
      true,
    );
  }

  /** Lets `writeCount` writes follow the first batch of `startJob`, then restarts the app. */
  async function killDuringJob(startJob, writeCount = 0) {
    runAfterFirstBatch(() => device.services.storage.interruptAfter(writeCount));
    await expect(startJob()).rejects.toThrow(StorageError);
    device.services.storage.resumeWrites();
    await restartDevice(device);
  }

  async function runRecovery() {
    const stopRecovery = startImportRecovery(device.store);
    await new Promise((resolve) =>
      subscribeKey(getImportJobState(device.store), 'operation', resolve),
    );
    stopRecovery();
  }

  test.each([0, 1])(
    'an import that is killed %i writes after its first batch finishes at the next launch',
    async (writeCount) => {
      await killDuringJob(() => importFile(device.store, LARGE_FILE), writeCount);
      await runRecovery();
      expect(getSpots()).toHaveLength(600);
    },
  );

  test('a killed import can be undone instead', async () => {
    await killDuringJob(() => importFile(device.store, LARGE_FILE));
    await undoImport(device.store);
    expect(getSpots()).toEqual([]);
  });

  test('a killed undo finishes at the next launch', async () => {
    await importFile(device.store, LARGE_FILE);
    await killDuringJob(() => undoImport(device.store));
    await runRecovery();
    expect(getSpots()).toEqual([]);
  });

  test('a cancelled import keeps its completed batches', async () => {
    runAfterFirstBatch(() => stopImportJob(device.store));
    await importFile(device.store, LARGE_FILE);
    expect(getSpots()).toHaveLength(250);
  });

  test('a cancelled import continues only on request, also after a restart', async () => {
    runAfterFirstBatch(() => stopImportJob(device.store));
    await importFile(device.store, LARGE_FILE);
    await restartDevice(device);
    startImportRecovery(device.store)();
    expect(getImportJobState(device.store).operation).toBeNull();
    await resumeImport(device.store);
    expect(getSpots()).toHaveLength(600);
  });

  test('an import whose plan cannot be stored changes nothing', async () => {
    device.services.documentFiles.isFull = true;
    await expect(importFile(device.store, REEF_FILE)).rejects.toThrow(/space/);
    expect(getSpots()).toEqual([]);
  });

  test('signing out ends the import', async () => {
    runAfterFirstBatch(() => closeSession(device.store));
    await expect(importFile(device.store, LARGE_FILE)).rejects.toThrow(SessionClosedError);
  });
});

test('a finished import leaves no copy of its plan', async () => {
  await importFile(device.store, REEF_FILE);
  expect(device.services.documentFiles.contents.size).toBe(0);
});

test('importing a track after an undo restores the trip and its points', async () => {
  const file = createTrackFile('2026-06-13T11:00Z');
  await saveRecord(device.store, 'boats', 'boat-1', buildBoatFields());
  await importFile(device.store, file);
  await undoImport(device.store);
  expect(getRecords(device.store, 'tracks')).toEqual([]);
  await importFile(device.store, file);
  expect(await loadTrack(device.store, getRecords(device.store, 'trips')[0].id)).toHaveLength(21);
});

describe('two phones', () => {
  let secondDevice;

  beforeEach(async () => {
    secondDevice = await addMemoryDevice(device);
  });

  async function syncDevices() {
    for (const { store } of [device, secondDevice, device]) await syncNow(store);
  }

  test('importing one file on both gives one set of spots', async () => {
    await importFile(device.store, REEF_FILE);
    await importFile(secondDevice.store, REEF_FILE);
    await syncDevices();
    expect(getSpots()).toHaveLength(1);
    expect(getSpots(secondDevice)).toEqual(getSpots());
  });

  test('importing one catch log on both gives one set of catches', async () => {
    for (const { store } of [device, secondDevice])
      await importFile(store, loadFixtureFile('catch-log.csv'));
    await syncDevices();
    expect(getRecords(device.store, 'catches')).toHaveLength(2);
  });

  test('undoing a later import keeps the spot that the other phone imported and edited', async () => {
    await importFile(device.store, REEF_FILE);
    await updateRecord(device.store, 'spots', getSpots()[0].id, { note: 'Snapper' });
    device.services.clock.advanceTime(60_000);
    await importFile(secondDevice.store, REEF_FILE);
    await undoImport(secondDevice.store);
    await syncDevices();
    expect(getSpots(secondDevice)).toMatchObject([{ note: 'Snapper' }]);
  });

  test('a later import does not overwrite an edit on the other phone', async () => {
    await importFile(device.store, REEF_FILE);
    await updateRecord(device.store, 'spots', getSpots()[0].id, { note: 'Snapper' });
    device.services.clock.advanceTime(60_000);
    await importFile(secondDevice.store, REEF_FILE);
    await syncDevices();
    expect(getSpots(secondDevice)).toMatchObject([{ note: 'Snapper' }]);
  });

  test('importing after an undo restores the spots on both', async () => {
    await importFile(device.store, REEF_FILE);
    await undoImport(device.store);
    await syncDevices();
    await importFile(device.store, REEF_FILE);
    await syncDevices();
    expect(getSpots(secondDevice)).toMatchObject([{ name: 'Reef' }]);
  });
});
