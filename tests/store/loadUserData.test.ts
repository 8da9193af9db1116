import { getPageKey } from '@/store/recordPages';
import { getRecords, saveRecords, updateRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import {
  buildSpotInputs,
  getRecordIds,
  launchStore,
  openDevice,
  saveSpot,
  UID,
} from './storeDevice';

const PAGE_KEY = getPageKey(UID, 'spots', 0);

/** Stores two spots on one page, and replaces the first one's line with `line`. */
async function corruptFirstSpot(line) {
  const { store, services } = await openDevice();
  await saveSpot(store, 'corrupt');
  await syncNow(store);
  await saveSpot(store, 'reef');
  const pageText = (await services.storage.getItem(PAGE_KEY)).replace(/.*/, line);
  await services.storage.setItem(PAGE_KEY, pageText);
  return { services, pageText };
}

test.each(['{"state":"syn', 'null', '{"state":"synced"}', '{"state":"new","document":{}}'])(
  'the line %s is quarantined and the rest of its page loads',
  async (line) => {
    const { services, pageText } = await corruptFirstSpot(line);

    const store = await launchStore(services);

    const items = await services.storage.multiGet(await services.storage.getAllKeys());
    expect(items.filter(([, value]) => value === pageText)).toEqual([
      [expect.stringContaining('/quarantine/spots/'), pageText],
    ]);
    expect(getRecordIds(store, 'spots')).toEqual(['reef']);
  },
);

test('a corrupt page stays in place when storage is too full to quarantine it', async () => {
  const { services, pageText } = await corruptFirstSpot('{');
  services.storage.setFull(true);

  const store = await launchStore(services);

  expect(store.session.status).toBe('signedIn');
  expect(await services.storage.getItem(PAGE_KEY)).toBe(pageText);
});

test("a corrupt record is replaced by the server's copy at the next sync", async () => {
  const { services } = await corruptFirstSpot('{');
  const store = await launchStore(services);

  await syncNow(store);

  expect(getRecordIds(store, 'spots')).toEqual(['corrupt', 'reef']);
});

// iOS lists the key of a missing or unreadable file, and removes it at the first read.
test.each([
  ['missing', (storage, keys) => storage.multiGet(keys)],
  ['unreadable', () => Promise.reject(new Error('Failed to read storage file.'))],
])('the records of a page whose file is %s return at the next sync', async (_name, readValues) => {
  const { store, services } = await openDevice();
  const { storage } = services;
  await saveSpot(store, 'reef');
  await syncNow(store);
  async function multiGet(keys) {
    if (!keys.includes(PAGE_KEY) || !(await storage.getItem(PAGE_KEY)))
      return storage.multiGet(keys);
    await storage.removeItem(PAGE_KEY);
    return readValues(storage, keys);
  }

  const restartedStore = await launchStore({ ...services, storage: { ...storage, multiGet } });
  await syncNow(restartedStore);

  expect(getRecordIds(restartedStore, 'spots')).toEqual(['reef']);
});

describe('when the records of a full page get the longest notes', () => {
  const SPOTS = buildSpotInputs(100);
  const IDS = SPOTS.map(({ id }) => id);
  const setNotes = (store, note) => updateRecords(store, 'spots', IDS, { note });
  const listNotes = (store) => getRecords(store, 'spots').map(({ note }) => note);

  async function openDeviceWithSpots() {
    const device = await openDevice();
    await saveRecords(device.store, 'spots', SPOTS);
    return device;
  }

  test('Android can still read them', async () => {
    const { store, services } = await openDeviceWithSpots();
    await setNotes(store, '鯛'.repeat(4000));
    await syncNow(store);
    await setNotes(store, '鮪'.repeat(4000));

    expect(listNotes(await launchStore(services)).map((note) => note[0])).toEqual(
      IDS.map(() => '鮪'),
    );
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'a kill after %i writes loses neither a record nor its next edit',
    async (keyCount) => {
      const { store, services } = await openDeviceWithSpots();
      services.storage.interruptAfter(keyCount);
      await Promise.allSettled([setNotes(store, '🐟'.repeat(4000))]);
      services.storage.resumeWrites();

      await setNotes(await launchStore(services), 'Ebb');

      expect(listNotes(await launchStore(services))).toEqual(IDS.map(() => 'Ebb'));
    },
  );
});
