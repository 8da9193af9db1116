import { restartDevice } from '@dev/devices/fakeDevice';
import { DAY_MS } from '@domain/durations';
import { MAX_UNPINNED_SIZE_BYTES, setPinnedKeys } from '@/conditions/cache/cacheFiles';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
import { createCacheDevice, createKeys, getFilePath } from './cacheDevice';

const [SMALL_KEY, LARGE_KEY, NEW_KEY] = createKeys(3);
let device;

// Fills the cache exactly: a small file, then a large one a day later.
beforeEach(async () => {
  device = await createCacheDevice();
  const [{ sizeBytes }] = await refreshConditions(device.store, [SMALL_KEY]);
  jest.advanceTimersByTime(DAY_MS);
  const bytes = new Uint8Array(MAX_UNPINNED_SIZE_BYTES - sizeBytes);
  await device.services.documentFiles.writeBytes(getFilePath(device, LARGE_KEY), bytes);
  jest.advanceTimersByTime(DAY_MS);
});
afterEach(() => jest.useRealTimers());

async function restartAndDownload() {
  await restartDevice(device);
  await refreshConditions(device.store, [NEW_KEY]);
}

function listStoredKeys() {
  const { contents } = device.services.documentFiles;
  return [SMALL_KEY, LARGE_KEY, NEW_KEY].filter((key) => contents.has(getFilePath(device, key)));
}

test('the oldest file is evicted when the cache exceeds its limit', async () => {
  await restartAndDownload();

  expect(listStoredKeys()).toEqual([LARGE_KEY, NEW_KEY]);
});

test('an old file that was used recently is kept', async () => {
  await refreshConditions(device.store, [SMALL_KEY]);

  await restartAndDownload();

  expect(listStoredKeys()).toEqual([SMALL_KEY, NEW_KEY]);
});

test('a pinned file is neither evicted nor counted', async () => {
  await setPinnedKeys(device.store, 'area-1', [SMALL_KEY]);

  await restartAndDownload();

  expect(listStoredKeys()).toEqual([SMALL_KEY, LARGE_KEY, NEW_KEY]);
});

test('a file stays pinned until its last owner releases it', async () => {
  await setPinnedKeys(device.store, 'area-1', [SMALL_KEY]);
  await setPinnedKeys(device.store, 'area-2', [SMALL_KEY]);
  await setPinnedKeys(device.store, 'area-1', []);

  await restartAndDownload();

  expect(listStoredKeys()).toContain(SMALL_KEY);
});

test('a released file is evictable again', async () => {
  await setPinnedKeys(device.store, 'area-1', [SMALL_KEY]);
  await setPinnedKeys(device.store, 'area-1', []);

  await restartAndDownload();

  expect(listStoredKeys()).not.toContain(SMALL_KEY);
});
