import { restartDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { deleteImportedSpots, saveImportedSpots } from '@/import-export/importing/importActions';
import { createSpot } from '@/spots/spotActions';
import { SessionClosedError, StorageError } from '@/store/errors';
import { getRecords, updateRecord } from '@/store/records';
import { closeSession } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';
import { createCsvFile, createNumberedCsvFile, importFile, planFile } from '../importFile';

const REEF_FILE = createCsvFile('Reef,27.5,-82.5');
const LARGE_FILE = createNumberedCsvFile(600);
let device;

const getSpots = ({ store } = device) => getRecords(store, 'spots');

beforeEach(async () => {
  device = await signUpInMemory();
});

describe('duplicates', () => {
  test('a second import of a file adds nothing', async () => {
    const file = createCsvFile(
      'Reef,27.5,-82.5',
      ',27.6,-82.6',
      `${'Long '.repeat(20)},27.7,-82.7`,
    );
    await importFile(device.store, file);
    expect((await importFile(device.store, file)).newSpots).toEqual([]);
    expect(getSpots()).toHaveLength(3);
  });

  test('a saved spot matches despite a plotter’s rounding and capitals', async () => {
    await createSpot(device.store, { name: 'Reef', lat: 27.50049, lon: -82.50051 });
    const { duplicates } = await planFile(device.store, createCsvFile('REEF,27.50051,-82.50049'));
    expect(duplicates).toMatchObject([{ reason: 'Already saved as “Reef”.' }]);
  });

  test('an unnamed waypoint matches a saved spot of any name', async () => {
    await createSpot(device.store, { name: 'Reef', lat: 27.5, lon: -82.5 });
    expect((await planFile(device.store, createCsvFile(',27.5,-82.5'))).newSpots).toEqual([]);
  });

  test('a repeated row names the row that it repeats', async () => {
    const { duplicates } = await planFile(
      device.store,
      createCsvFile('Reef,27.5,-82.5', 'Reef,27.5,-82.5'),
    );
    expect(duplicates).toEqual([{ label: 'Row 3', name: 'Reef', reason: 'Repeats row 2.' }]);
  });

  test('waypoints that share only a name or only a position are all imported', async () => {
    await importFile(
      device.store,
      createCsvFile('Reef,27.5,-82.5', 'Reef,27.5002,-82.5', 'Ledge,27.5,-82.5'),
    );
    expect(getSpots()).toHaveLength(3);
  });

  test('a spot that was renamed and moved is not imported again', async () => {
    await importFile(device.store, REEF_FILE);
    await updateRecord(device.store, 'spots', getSpots()[0].id, {
      name: 'Snapper Reef',
      lat: 27.6,
    });
    await importFile(device.store, REEF_FILE);
    expect(getSpots()).toMatchObject([{ name: 'Snapper Reef', lat: 27.6 }]);
  });
});

describe('content', () => {
  test('an overlong name is kept whole in the note', async () => {
    const name = `${'a'.repeat(58)}🐟 ledge`;
    await importFile(device.store, createCsvFile(`${name},27.5,-82.5,Rocks`));
    expect(getSpots()).toMatchObject([{ name: `${'a'.repeat(58)}…`, note: `${name}\nRocks` }]);
  });

  test('an overlong note is cut with a warning', async () => {
    const { warnings } = await importFile(
      device.store,
      createCsvFile(`Reef,27.5,-82.5,${'a'.repeat(5000)}`),
    );
    expect(warnings).toEqual(['1 note will be cut to 4,000 characters.']);
    expect(getSpots()[0].note).toHaveLength(4000);
  });

  test('the position 0, 0 is skipped', async () => {
    const plan = await planFile(device.store, createCsvFile('Reef,0,0'));
    expect(plan).toMatchObject({ newSpots: [], invalidEntries: [{ label: 'Row 2' }] });
  });

  test('swapped columns cause a warning', async () => {
    const { warnings } = await planFile(device.store, createCsvFile('Reef,-82.5,27.5'));
    expect(warnings).toEqual([expect.stringContaining('swapped')]);
  });
});

describe('interruptions', () => {
  test.each([0, 1, 250, 251, 599])(
    'an import that fails after %i writes is completed after a restart',
    async (writeCount) => {
      device.services.storage.interruptAfter(writeCount);
      await expect(importFile(device.store, LARGE_FILE)).rejects.toThrow(StorageError);
      device.services.storage.resumeWrites();
      await restartDevice(device);
      await importFile(device.store, LARGE_FILE);
      expect(getSpots()).toHaveLength(600);
    },
  );

  test('the same plan is completed once full storage is freed', async () => {
    const { storage } = device.services;
    const { newSpots } = await planFile(device.store, LARGE_FILE);
    const options = { onProgress: () => storage.setFull(true) };
    await expect(saveImportedSpots(device.store, newSpots, options)).rejects.toThrow(StorageError);
    storage.setFull(false);
    await saveImportedSpots(device.store, newSpots);
    expect(getSpots()).toHaveLength(600);
  });

  test('an abort keeps the completed batches', async () => {
    const { newSpots } = await planFile(device.store, LARGE_FILE);
    const controller = new AbortController();
    await saveImportedSpots(device.store, newSpots, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect(getSpots()).toHaveLength(250);
  });

  test('signing out ends the import', async () => {
    const { newSpots } = await planFile(device.store, LARGE_FILE);
    const options = { onProgress: () => closeSession(device.store) };
    await expect(saveImportedSpots(device.store, newSpots, options)).rejects.toThrow(
      SessionClosedError,
    );
  });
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

  test('a later import does not overwrite an edit on the other phone', async () => {
    await importFile(device.store, REEF_FILE);
    await updateRecord(device.store, 'spots', getSpots()[0].id, { note: 'Snapper' });
    device.services.clock.advanceTime(60_000);
    await importFile(secondDevice.store, REEF_FILE);
    await syncDevices();
    expect(getSpots(secondDevice)).toMatchObject([{ note: 'Snapper' }]);
  });

  test('importing after an undo restores the spots on both', async () => {
    const { newSpots } = await importFile(device.store, REEF_FILE);
    await deleteImportedSpots(device.store, newSpots);
    await syncDevices();
    await importFile(device.store, REEF_FILE);
    await syncDevices();
    expect(getSpots(secondDevice)).toMatchObject([{ name: 'Reef' }]);
  });
});
