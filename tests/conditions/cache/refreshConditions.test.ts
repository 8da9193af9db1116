import { restartDevice } from '@dev/devices/fakeDevice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { readCachedSizes } from '@/conditions/cache/readCachedConditions';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
import { MAX_IDLE_SLOT_COUNT } from '@/conditions/cache/slots';
import { RemoteError } from '@/services/RemoteError';
import { getUserId, openSession, removeLocalUserData } from '@/store/session';
import {
  createCacheDevice,
  createKeys,
  getFilePath,
  readCachedHeadline,
  START_MS,
} from './cacheDevice';

const [KEY] = createKeys(1);
let device;

beforeEach(async () => {
  device = await createCacheDevice();
});
afterEach(() => jest.useRealTimers());

async function refreshKey(options?) {
  const [outcome] = await refreshConditions(device.store, [KEY], options);
  return outcome;
}

async function cacheOutdatedCopy() {
  await refreshKey();
  jest.setSystemTime(START_MS + HOUR_MS);
  Object.assign(device.server, { fetchedAt: Date.now(), headline: 'second' });
}

describe('requests', () => {
  test('the outcome has the time and size of the stored copy', async () => {
    const outcome = await refreshKey();

    const [sizeBytes] = await readCachedSizes(device.store, [KEY]);
    expect(sizeBytes).toBeGreaterThan(0);
    expect(outcome).toMatchObject({ key: KEY, status: 'ready', fetchedAt: START_MS, sizeBytes });
  });

  test('a fresh copy causes no request after a restart', async () => {
    await refreshKey();
    await restartDevice(device);

    expect((await refreshKey()).status).toBe('ready');
    expect(device.refreshKeys).toHaveBeenCalledTimes(1);
  });

  test('concurrent refreshes of one key share one request and one download', async () => {
    await Promise.all([refreshKey(), refreshKey(), refreshKey()]);

    expect(device.refreshKeys.mock.calls).toEqual([[[KEY]]]);
    expect(device.readDocument).toHaveBeenCalledTimes(1);
  });

  test('keys are sent in batches of at most 24', async () => {
    await refreshConditions(device.store, createKeys(50));

    expect(device.refreshKeys.mock.calls.map(([keys]) => keys.length)).toEqual([24, 24, 2]);
  });

  test('cancellation prevents the remaining batches', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onOutcome: () => controller.abort() };

    const outcomes = await refreshConditions(device.store, createKeys(100), options);

    expect(outcomes.at(-1).status).toBe('cancelled');
    expect(device.refreshKeys.mock.calls.length).toBeLessThanOrEqual(2);
  });

  test('a copy is replaced after 60 minutes', async () => {
    await cacheOutdatedCopy();

    await refreshKey();

    expect(await readCachedHeadline(device, KEY)).toBe('second');
  });

  test('a document that is not newer than the copy is not downloaded', async () => {
    await cacheOutdatedCopy();
    Object.assign(device.server, { status: 'failed', fetchedAt: START_MS });

    expect(await refreshKey()).toMatchObject({ status: 'failed', fetchedAt: START_MS });
    expect(device.readDocument).toHaveBeenCalledTimes(1);
  });

  test('a phone clock that is hours ahead does not repeat the request', async () => {
    jest.setSystemTime(START_MS + 5 * HOUR_MS);

    await refreshKey();
    await refreshKey();

    expect(device.refreshKeys).toHaveBeenCalledTimes(1);
  });

  test('no request is sent offline', async () => {
    device.services.network.setState('offline');

    expect(await refreshKey()).toMatchObject({ status: 'offline', sizeBytes: 0 });
    expect(device.refreshKeys).not.toHaveBeenCalled();
  });
});

describe('a pending key', () => {
  beforeEach(() => {
    Object.assign(device.server, { status: 'pending', fetchedAt: null });
  });

  test('is polled until it is fresh', async () => {
    const outcome = refreshKey();
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    Object.assign(device.server, { status: 'fresh', fetchedAt: Date.now() });
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

    expect((await outcome).status).toBe('ready');
  });

  test('fails after ten minutes', async () => {
    const outcome = refreshKey();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect((await outcome).status).toBe('failed');
  });

  test('is not polled after cancellation', async () => {
    const controller = new AbortController();
    const outcome = refreshKey({ signal: controller.signal });
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();

    expect((await outcome).status).toBe('cancelled');
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('faults', () => {
  test('a failed request keeps the copy', async () => {
    await cacheOutdatedCopy();
    device.refreshKeys.mockRejectedValue(new RemoteError('unavailable', 'Timeout'));

    expect((await refreshKey()).status).toBe('failed');
    expect(await readCachedHeadline(device, KEY)).toBe('first');
  });

  test('an undecodable document does not replace the file', async () => {
    await cacheOutdatedCopy();
    const payload = Uint8Array.of(255);
    device.readDocument.mockResolvedValue({ source: '', issuedAt: 0, fetchedAt: 0, payload });

    await refreshKey();
    await restartDevice(device);

    expect(await readCachedHeadline(device, KEY)).toBe('first');
  });

  test('one failed download does not affect the other keys of its batch', async () => {
    device.readDocument.mockRejectedValueOnce(new RemoteError('unavailable', 'Timeout'));

    const outcomes = await refreshConditions(device.store, createKeys(2));

    expect(outcomes.map(({ status }) => status)).toEqual(['failed', 'ready']);
  });

  test.each([0, 20, -10])('a file truncated at byte %d is downloaded again', async (endIndex) => {
    await refreshKey();
    const file = device.services.documentFiles.contents.get(getFilePath(device, KEY));
    file.bytes = file.bytes.slice(0, endIndex);
    await restartDevice(device);

    expect((await refreshKey()).status).toBe('ready');
    expect(device.readDocument).toHaveBeenCalledTimes(2);
  });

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
});

describe('storage', () => {
  test('only the most recently used entries stay in memory', async () => {
    const keys = createKeys(MAX_IDLE_SLOT_COUNT + 1);
    for (const key of keys) await refreshConditions(device.store, [key]);
    const readBytes = jest.spyOn(device.services.documentFiles, 'readBytes');

    await readCachedHeadline(device, keys[1]);
    await readCachedHeadline(device, keys[0]);

    expect(readBytes.mock.calls).toEqual([[getFilePath(device, keys[0])]]);
  });

  test('another account on the phone cannot read the copy', async () => {
    await refreshKey();

    await openSession(device.store, { uid: 'other-user', email: null, provider: 'password' });

    expect(await readCachedHeadline(device, KEY)).toBeUndefined();
  });

  test('a download that completes after account deletion writes no file', async () => {
    let resolveRequest;
    device.refreshKeys.mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)));
    const outcome = refreshKey();
    await jest.advanceTimersByTimeAsync(0);

    await removeLocalUserData(device.store, getUserId(device.store));
    resolveRequest([{ status: 'fresh', fetchedAt: START_MS }]);
    await outcome;

    expect(device.services.documentFiles.contents.size).toBe(0);
  });
});
