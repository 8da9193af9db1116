import { restartDevice } from '@dev/devices/fakeDevice';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import { openFormat1Device } from '@tests/support/format1/format1Device';
import { MAX_IDLE_ITEM_COUNT } from '@/conditions/cache/conditionsCache';
import { readCachedConditions, readCachedSizes } from '@/conditions/cache/readCachedConditions';
import { importConditions, refreshConditions } from '@/conditions/cache/refreshConditions';
import { RemoteError } from '@/services/RemoteError';
import { recordServerTime } from '@/store/serverClock';
import { getUserId, openSession, removeLocalUserData } from '@/store/session';
import {
  createCacheDevice,
  createKeys,
  getFilePath,
  readCachedHeadline,
  readCachedPayload,
  START_MS,
  TILE_KEY,
} from './cacheDevice';

const [KEY, OTHER_KEY] = createKeys(2);
let device;

beforeEach(async () => {
  device = await createCacheDevice();
});
afterEach(() => jest.useRealTimers());

async function refreshKey(key = KEY, options?) {
  const [outcome] = await refreshConditions(device.store, [key], options);
  return outcome;
}

async function cacheOutdatedCopy() {
  await refreshKey();
  jest.advanceTimersByTime(HOUR_MS);
  device.source.headline = 'second';
}

describe('an on-demand key', () => {
  test('has an outcome with the time and size of the stored copy', async () => {
    const outcome = await refreshKey();

    const [sizeBytes] = await readCachedSizes(device.store, [KEY]);
    expect(sizeBytes).toBeGreaterThan(0);
    expect(outcome).toEqual({ key: KEY, status: 'ready', fetchedAt: START_MS, sizeBytes });
  });

  test('with a fresh copy causes no request after a restart', async () => {
    await refreshKey();
    await restartDevice(device);

    expect((await refreshKey()).status).toBe('ready');
    expect(device.refreshKeys).toHaveBeenCalledTimes(1);
  });

  test('is requested and downloaded once by concurrent refreshes', async () => {
    await Promise.all([refreshKey(), refreshKey(), refreshKey()]);

    expect(device.refreshKeys).toHaveBeenCalledTimes(1);
    expect(device.readDocument).toHaveBeenCalledTimes(1);
  });

  test('is replaced after its refresh interval', async () => {
    await cacheOutdatedCopy();

    await refreshKey();

    expect(await readCachedHeadline(device, KEY)).toBe('second');
  });

  test('with unchanged content stores its new fetch time without a download', async () => {
    await refreshKey();
    jest.advanceTimersByTime(HOUR_MS);
    await refreshKey();
    await restartDevice(device);
    device.services.network.setState('offline');

    expect(await refreshKey()).toMatchObject({ status: 'ready', fetchedAt: START_MS + HOUR_MS });
    expect(device.readDocument).toHaveBeenCalledTimes(1);
  });

  test('keeps its copy and its age while its provider is down', async () => {
    await cacheOutdatedCopy();
    device.source.isDown = true;

    expect(await refreshKey()).toMatchObject({ status: 'failed', fetchedAt: START_MS });
  });
});

describe('many keys', () => {
  test('are sent in batches of at most 12', async () => {
    await refreshConditions(device.store, createKeys(26));

    expect(device.refreshKeys.mock.calls.map(([{ keys }]) => keys.length)).toEqual([12, 12, 2]);
  });

  test('are no longer sent after the signal aborts', async () => {
    const controller = new AbortController();
    const refresh = refreshConditions(device.store, createKeys(26), { signal: controller.signal });

    controller.abort();

    expect(await refresh).toHaveLength(12);
    expect(device.refreshKeys).toHaveBeenCalledTimes(1);
  });
});

describe('a scheduled key', () => {
  const TILE_KEYS = [TILE_KEY, { ...TILE_KEY, south: 28 }];
  const readCachedSstF = async () => (await readCachedPayload(device, TILE_KEY)).values.sstF[0];

  test('is first loaded with one read and no function call', async () => {
    expect((await refreshKey(TILE_KEY)).status).toBe('ready');

    expect(device.readDocument).toHaveBeenCalledTimes(1);
    expect(device.readVersionIndex).not.toHaveBeenCalled();
    expect(device.refreshKeys).not.toHaveBeenCalled();
  });

  test('is checked with one index read for its product, once an hour', async () => {
    await refreshConditions(device.store, TILE_KEYS);
    jest.advanceTimersByTime(HOUR_MS);
    await refreshConditions(device.store, TILE_KEYS);
    jest.advanceTimersByTime(59 * MINUTE_MS);
    await refreshConditions(device.store, TILE_KEYS);

    expect(device.readVersionIndex).toHaveBeenCalledTimes(1);
    expect(device.readDocument).toHaveBeenCalledTimes(TILE_KEYS.length);
  });

  test('is downloaded again when its version changes', async () => {
    await refreshKey(TILE_KEY);
    jest.advanceTimersByTime(HOUR_MS);
    device.source.sstF = 72;

    await refreshKey(TILE_KEY);

    expect(await readCachedSstF()).toBeCloseTo(72);
  });

  test('keeps the age of the last run of a stalled schedule', async () => {
    await refreshKey(TILE_KEY);
    device.source.isDown = true;
    jest.advanceTimersByTime(5 * DAY_MS);

    expect((await refreshKey(TILE_KEY)).fetchedAt).toBe(START_MS);
  });

  test('fails if its schedule has never stored it', async () => {
    device.source.isDown = true;

    expect(await refreshKey(TILE_KEY)).toMatchObject({ status: 'failed', sizeBytes: 0 });
  });

  test('of a day that its source skipped is ready with no entry', async () => {
    device.source.isDown = true;

    const outcome = await refreshKey({ ...TILE_KEY, date: '2027-01-03' });

    expect(outcome).toMatchObject({ status: 'ready', sizeBytes: 0 });
  });

  test('outside the covered waters is never requested', async () => {
    const outcome = await refreshKey({ ...TILE_KEY, south: 36, west: 14 });

    expect(outcome).toMatchObject({ status: 'ready', sizeBytes: 0 });
    expect(device.readDocument).not.toHaveBeenCalled();
  });
});

describe('a phone that reports no connection', () => {
  beforeEach(() => jest.spyOn(device.services.network, 'isOnline').mockReturnValue(false));

  test('sends no automatic request', async () => {
    expect((await refreshKey()).status).toBe('offline');
    expect(device.refreshKeys).not.toHaveBeenCalled();
  });

  test('sends a manual retry', async () => {
    expect((await refreshKey(KEY, { isManualRetry: true })).status).toBe('ready');
  });
});

describe.each([
  ['behind', -DAY_MS],
  ['ahead', DAY_MS],
])('a phone clock that is a day %s', (_, errorMs) => {
  test('refreshes a key by its true age', async () => {
    jest.spyOn(device.services.clock, 'getTimeMs').mockImplementation(() => Date.now() + errorMs);
    await recordServerTime(device.store, Date.now());
    const callCounts = [];

    for (const elapsedMs of [0, 59 * MINUTE_MS, MINUTE_MS]) {
      jest.advanceTimersByTime(elapsedMs);
      await refreshKey();
      callCounts.push(device.refreshKeys.mock.calls.length);
    }

    expect(callCounts).toEqual([1, 1, 2]);
  });
});

describe('a failed request', () => {
  test.each([
    ['offline', new RemoteError('unavailable', 'Timeout')],
    ['serverError', new RemoteError('serverError', 'HTTP 500')],
    ['unexpected', new TypeError('undefined is not a function')],
  ])('is reported as %s and keeps the copy', async (failure, error) => {
    await cacheOutdatedCopy();
    device.refreshKeys.mockRejectedValue(error);

    expect(await refreshKey()).toMatchObject({ status: 'failed', failure });
    expect(await readCachedHeadline(device, KEY)).toBe('first');
  });

  test('with an undecodable document does not replace the file', async () => {
    await cacheOutdatedCopy();
    const payload = Uint8Array.of(255);
    device.readDocument.mockResolvedValue({ source: '', version: 1, fetchedAt: 0, payload });

    await refreshKey();
    await restartDevice(device);

    expect(await readCachedHeadline(device, KEY)).toBe('first');
  });

  test('for one document does not affect the other keys of its batch', async () => {
    device.readDocument.mockRejectedValueOnce(new RemoteError('unavailable', 'Timeout'));

    const outcomes = await refreshConditions(device.store, [KEY, OTHER_KEY]);

    expect(outcomes.map(({ status }) => status)).toEqual(['failed', 'ready']);
  });

  test('to the function does not affect the scheduled keys of its batch', async () => {
    device.refreshKeys.mockRejectedValue(new RemoteError('serverError', 'HTTP 500'));

    const outcomes = await refreshConditions(device.store, [KEY, TILE_KEY]);

    expect(outcomes.map(({ status }) => status)).toEqual(['failed', 'ready']);
  });
});

describe('a corrupt file', () => {
  let path;
  let bytes;

  beforeEach(async () => {
    await refreshConditions(device.store, [KEY, OTHER_KEY]);
    device.readDocument.mockClear();
    path = getFilePath(device, KEY);
    bytes = await device.services.documentFiles.readBytes(path);
  });

  async function restartWithFile(corruptBytes) {
    await device.services.documentFiles.writeBytes(path, corruptBytes);
    await restartDevice(device);
  }

  test('is detected whichever byte has changed', async () => {
    const undetectedOffsets = [];
    for (const offset of bytes.keys()) {
      await restartWithFile(bytes.map((byte, index) => (index === offset ? byte ^ 1 : byte)));
      if (await readCachedPayload(device, KEY)) undetectedOffsets.push(offset);
    }

    expect(undetectedOffsets).toEqual([]);
  });

  test.each([0, 20, -10])('that ends at byte %d is the only one downloaded again', async (end) => {
    await restartWithFile(bytes.slice(0, end));

    const outcomes = await refreshConditions(device.store, [KEY, OTHER_KEY]);

    expect(outcomes.map(({ status }) => status)).toEqual(['ready', 'ready']);
    expect(device.readDocument.mock.calls).toEqual([[KEY]]);
  });
});

describe('storage', () => {
  test('with a full disk the entry is available from memory', async () => {
    device.services.documentFiles.isFull = true;

    expect(await refreshKey()).toMatchObject({ status: 'storageFull', sizeBytes: 0 });
    expect(await readCachedHeadline(device, KEY)).toBe('first');
  });

  test('an entry is written without another download once the disk has space', async () => {
    device.services.documentFiles.isFull = true;
    await refreshKey();
    device.services.documentFiles.isFull = false;

    expect((await refreshKey()).sizeBytes).toBeGreaterThan(0);
    expect(device.readDocument).toHaveBeenCalledTimes(1);
  });

  test('only the most recently used entries stay in memory', async () => {
    const keys = createKeys(MAX_IDLE_ITEM_COUNT + 1);
    await refreshConditions(device.store, keys);
    const readBytes = jest.spyOn(device.services.documentFiles, 'readBytes');

    await readCachedHeadline(device, keys[1]);
    await readCachedHeadline(device, keys[0]);

    expect(readBytes.mock.calls).toEqual([[getFilePath(device, keys[0])]]);
  });

  test('the files of release 1.0 are readable', async () => {
    jest.useRealTimers();
    const layers = ['waves', 'weather', 'sst', 'chlorophyll', 'clarity', 'currents'];
    const keys = [
      ...layers.map((layer) => ({ ...TILE_KEY, layer })),
      { type: 'tideExtremes', stationId: '8726520', year: 2026 },
      { type: 'tideCurve', stationId: '8726520', year: 2026, month: 6 },
      { type: 'currentEvents', stationId: 'ACT8401', year: 2026, month: 6 },
      { type: 'buoys', south: 26, west: -84 },
      { type: 'marineZone', latTenths: 276, lonTenths: -828 },
      { type: 'marineForecast', zoneId: 'GNZ394' },
      { type: 'advisories', zoneId: 'GNZ394' },
    ];

    const getEntry = await readCachedConditions((await openFormat1Device()).store, keys);

    expect(keys.filter((key) => !getEntry(key))).toEqual([]);
  });

  test('an import adds a missing entry and replaces none', async () => {
    await refreshKey();
    const payload = { headlines: ['imported'], periods: [] };
    const entry = { source: 'Test source', issuedAt: 0, fetchedAt: 0, payload };

    for (const key of [KEY, OTHER_KEY]) await importConditions(device.store, key, entry);
    await restartDevice(device);

    expect(await readCachedHeadline(device, KEY)).toBe('first');
    expect(await readCachedHeadline(device, OTHER_KEY)).toBe('imported');
  });

  test('another account on the phone cannot read the copy', async () => {
    await refreshKey();

    await openSession(device.store, { uid: 'other-user', email: null, provider: 'password' });

    expect(await readCachedHeadline(device, KEY)).toBeUndefined();
  });

  test('a download that completes after account deletion writes no file', async () => {
    device.readDocument.mockImplementation(async (key) => {
      await removeLocalUserData(device.store, getUserId(device.store));
      return device.backend.remoteConditions.readDocument(key);
    });

    expect((await refreshKey()).fetchedAt).toBe(START_MS);
    expect(device.services.documentFiles.contents.size).toBe(0);
  });
});
