import { setImmediate as flushPromises } from 'node:timers/promises';
import { restartDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { buildCatchFields, buildSpotFields } from '@tests/support/recordFields';
import { startCorruptionNotice } from '@/account/corruptionNotice';
import { quickCatchDraftsState } from '@/catches/quickCatch/quickCatchDrafts';
import { getLocalState, setLocalState } from '@/store/localState';
import { getPageKey } from '@/store/recordPages';
import { saveRecord, updateRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { getRecordIds, saveSpot, UID } from './storeDevice';

const SPOTS_KEY = getPageKey(UID, 'spots', 0);

let device;

beforeEach(async () => {
  device = await signUpInMemory();
});

async function restartWithCorruptValue(key, corruptText) {
  const { storage } = device.services;
  await storage.setItem(key, corruptText(await storage.getItem(key)));
  await restartDevice(device);
}

/** Returns a function that cuts its text off after the last occurrence of `lastPart`. */
const truncateAfter = (lastPart) => (text) => text.slice(0, text.lastIndexOf(lastPart)) + lastPart;

async function readQuarantinedTexts() {
  const { storage } = device.services;
  const keys = (await storage.getAllKeys()).filter((key) => key.includes('/quarantine/'));
  return (await storage.multiGet(keys)).map(([, text]) => text);
}

async function readServerRecords(collection) {
  await syncNow(device.store);
  return device.backend.remoteRecords.getDocuments(UID, collection);
}

test('an unsent catch whose id is cut off is recovered and uploaded', async () => {
  const fields = buildCatchFields({ weightLb: 8.2, notes: 'On a crab, at dusk' });
  await saveRecord(device.store, 'catches', 'catch-1', fields);

  await restartWithCorruptValue(getPageKey(UID, 'catches', 0), truncateAfter('"id":"ca'));

  expect(await readServerRecords('catches')).toMatchObject([fields]);
});

test('both unsent records are recovered if the line break between them is corrupt', async () => {
  await saveSpot(device.store, 'ledge');
  await saveSpot(device.store, 'reef');

  await restartWithCorruptValue(SPOTS_KEY, (text) => text.replace('\n', '\0'));

  expect(getRecordIds(device.store, 'spots')).toEqual(['ledge', 'reef']);
});

test('a recovered record is uploaded once although its repair cannot be stored', async () => {
  const { storage } = device.services;
  await saveSpot(device.store, 'reef');
  await storage.setItem(SPOTS_KEY, truncateAfter('"id":')(await storage.getItem(SPOTS_KEY)));
  storage.setFull(true);
  await restartDevice(device);
  await syncNow(device.store);
  storage.setFull(false);

  await restartDevice(device);

  expect(await readServerRecords('spots')).toHaveLength(1);
});

describe('of an unsent edit to a synced record', () => {
  beforeEach(async () => {
    await saveRecord(device.store, 'spots', 'reef', buildSpotFields({ lat: 27, lon: -83 }));
    await syncNow(device.store);
    await updateRecord(device.store, 'spots', 'reef', { name: 'Ledge', lat: 40, lon: -73.5 });
  });

  test('the fields before the damage are recovered, but not half of a position', async () => {
    await restartWithCorruptValue(SPOTS_KEY, truncateAfter('"lon":-7'));

    expect(await readServerRecords('spots')).toMatchObject([
      { id: 'reef', name: 'Ledge', lat: 27, lon: -83 },
    ]);
  });

  test("a field whose edit time is lost does not replace another phone's edit", async () => {
    const { store } = await addMemoryDevice(device);
    await syncNow(store);
    await updateRecord(store, 'spots', 'reef', { name: 'Other' });
    await syncNow(store);

    await restartWithCorruptValue(SPOTS_KEY, truncateAfter('"lon":-7'));

    expect(await readServerRecords('spots')).toMatchObject([{ name: 'Other' }]);
  });
});

describe('of a truncated list of quick catches', () => {
  const DRAFTS = [
    { caughtAt: 1, species: 'Snook', id: 'first' },
    { caughtAt: 2, species: 'Tarpon', id: 'second' },
  ];

  beforeEach(async () => {
    await setLocalState(device.store, quickCatchDraftsState, DRAFTS);
    await restartWithCorruptValue(`users/${UID}/state/quickCatchDrafts`, truncateAfter('Tarp'));
  });

  test('the whole ones are recovered', () => {
    expect(getLocalState(device.store, quickCatchDraftsState)).toEqual([DRAFTS[0]]);
  });

  test('the text outlasts the next write', async () => {
    await setLocalState(device.store, quickCatchDraftsState, () => []);
    await flushPromises();

    expect(await readQuarantinedTexts()).toEqual([expect.stringMatching(/Tarp$/)]);
  });
});

describe('the notice', () => {
  const listDialogs = () => device.services.dialogs.state.openDialogs;

  async function startNotice() {
    startCorruptionNotice(device.store);
    await flushPromises();
  }

  beforeEach(() => saveSpot(device.store, 'reef'));

  test.each([
    ['truncated', truncateAfter('"lat":')],
    ['lost', () => ''],
  ])('names the record type of a %s page', async (_name, corruptText) => {
    await restartWithCorruptValue(SPOTS_KEY, corruptText);
    await startNotice();

    expect(listDialogs()).toMatchObject([{ message: expect.stringMatching(/: your spots\.$/) }]);
  });

  test('waits for a launch that shows it', async () => {
    await restartWithCorruptValue(SPOTS_KEY, () => '');
    await restartDevice(device);
    await startNotice();

    expect(listDialogs()).toHaveLength(1);
  });

  test('is not repeated after the user closed it', async () => {
    await restartWithCorruptValue(SPOTS_KEY, truncateAfter('"lat":'));
    await startNotice();
    listDialogs()[0].close(null);
    await flushPromises();

    await restartDevice(device);
    await startNotice();

    expect(listDialogs()).toEqual([]);
  });
});
