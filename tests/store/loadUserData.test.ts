import { getPageKey } from '@/store/recordPages';
import { syncNow } from '@/store/sync/syncNow';
import { getRecordIds, launchStore, openDevice, saveSpot, UID } from './storeDevice';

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
