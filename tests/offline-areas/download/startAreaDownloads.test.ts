import { restartDevice, signInDevice } from '@dev/devices/fakeDevice';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { getCacheFiles, MAX_UNPINNED_SIZE_BYTES } from '@/conditions/cache/cacheFiles';
import {
  cancelAreaDownload,
  createArea,
  deleteArea,
  refreshArea,
} from '@/offline-areas/areaActions';
import { calculateSizeBytes, getAreaStatus, getInterruptions } from '@/offline-areas/areaStatus';
import { formatMissingParts } from '@/offline-areas/areaText';
import { startAreaDownloads } from '@/offline-areas/download/startAreaDownloads';
import { getAreas } from '@/offline-areas/offlineAreas';
import { RemoteError } from '@/services/RemoteError';
import { closeSession } from '@/store/session';
import { createDownloadDevice, HUDSON_CANYON, START_MS } from '../areaDevice';

const OFF_MANASQUAN = { south: 40.02, west: -74.04, north: 40.3, east: -73.6 };
const OVERLAPPING_AREA = { south: 40.1, west: -73.8, north: 40.4, east: -73.4 };

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

let device;
let stopDownloads;
let server;

/** Advances the timers and the device's clock together. */
async function advanceTime(durationMs = 10 * SECOND_MS) {
  await jest.advanceTimersByTimeAsync(durationMs);
  device.services.clock.advanceTime(durationMs);
}

async function saveArea(bounds = OFF_MANASQUAN) {
  const id = await createArea(device.store, bounds);
  await advanceTime();
  return id;
}

async function restartApp() {
  stopDownloads();
  await restartDevice(device);
  stopDownloads = startAreaDownloads(device.store);
}

const getArea = () => getAreas(device.store)[0];
const getStatus = (area = getArea()) =>
  getAreaStatus(area, getInterruptions(device.store)[area.download?.id]);
const getMissingText = () => formatMissingParts(getArea(), getStatus());
const listConditionsPaths = () =>
  [...device.services.documentFiles.contents.keys()]
    .filter((path) => path.includes('/conditions/'))
    .sort();

/** Makes each request for a key of one type or layer fail, or hang until its timeout. */
function setServerStatus(kind, status) {
  server.statuses[kind] = status;
}

async function receiveRequest(keys) {
  server.requestedKeys.push(...keys);
  const statuses = keys.map((key) => server.statuses[key.layer ?? key.type]);
  if (server.error) throw server.error;
  if (statuses.includes('failed')) throw new RemoteError('serverError', 'HTTP 500');
  if (!statuses.includes('hanging')) return;
  await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
  throw new RemoteError('unavailable', 'Timeout');
}

beforeEach(async () => {
  device = await createDownloadDevice();
  jest.useFakeTimers();
  server = { statuses: {}, requestedKeys: [], error: undefined };
  const { remoteConditions } = device.services;
  const { refreshKeys, readDocument } = remoteConditions;
  remoteConditions.refreshKeys = (request) =>
    receiveRequest(request.keys).then(() => refreshKeys(request));
  remoteConditions.readDocument = (key) => receiveRequest([key]).then(() => readDocument(key));
  stopDownloads = startAreaDownloads(device.store);
});

afterEach(() => {
  stopDownloads();
  jest.useRealTimers();
});

describe('a download', () => {
  test('saves every part', async () => {
    await saveArea();

    expect(getArea().parts).toHaveLength(11);
    expect(getStatus()).toBe('complete');
    expect(device.services.logger.entries).toEqual([]);
  });

  test('reports the size of its files', async () => {
    await saveArea();

    const files = [...device.services.documentFiles.contents.values()];
    const fileBytes = files.reduce((sum, { bytes }) => sum + bytes.length, 0);
    expect(calculateSizeBytes(getArea().parts)).toBe(fileBytes);
  });

  test('is tried although the phone reports no connection', async () => {
    jest.spyOn(device.services.network, 'isOnline').mockReturnValue(false);

    await saveArea();

    expect(getStatus()).toBe('complete');
  });

  test('leaves no timer once it is complete', async () => {
    await saveArea();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a failing source', () => {
  test('is the only part missing once the attempts are exhausted', async () => {
    setServerStatus('chlorophyll', 'failed');
    await saveArea();
    await advanceTime(10 * MINUTE_MS);

    expect(getStatus()).toBe('incomplete');
    expect(getMissingText()).toBe('Missing: Chlorophyll');
  });

  test('leaves the previous forecast, with its age', async () => {
    const id = await saveArea();
    device.services.clock.advanceTime(30 * HOUR_MS);
    setServerStatus('waves', 'failed');

    await refreshArea(device.store, id);
    await advanceTime();

    expect(getMissingText()).toBe('Not updated: Waves and wind');
    expect(getArea().fetchedAt).toBe(START_MS);
  });
});

describe('a refresh', () => {
  beforeEach(async () => {
    const id = await saveArea();
    device.services.clock.advanceTime(30 * HOUR_MS);
    server.requestedKeys = [];
    await refreshArea(device.store, id);
    await advanceTime();
  });

  test('renews the age', () => {
    expect(getArea().fetchedAt).toBeGreaterThan(START_MS + 30 * HOUR_MS);
  });

  test('requests only the data that changes', () => {
    const types = new Set(server.requestedKeys.map(({ type }) => type));
    expect(types).toEqual(new Set(['tile', 'notices', 'marineForecast', 'advisories', 'buoys']));
  });
});

describe('an interrupted download', () => {
  async function saveAreaPartly() {
    setServerStatus('tideExtremes', 'hanging');
    const id = await saveArea();
    setServerStatus('tideExtremes', undefined);
    server.requestedKeys = [];
    return id;
  }

  test('sends no request after it is cancelled', async () => {
    await cancelAreaDownload(device.store, await saveAreaPartly());
    await advanceTime(5 * MINUTE_MS);

    expect(server.requestedKeys).toEqual([]);
    expect(getMissingText()).toMatch(/^Missing: .*Tides/);
  });

  test('stays cancelled after a restart', async () => {
    await cancelAreaDownload(device.store, await saveAreaPartly());
    await restartApp();
    await advanceTime();

    expect(getStatus()).toBe('cancelled');
  });

  test('resumes without requesting the saved tiles again', async () => {
    const id = await saveAreaPartly();
    await cancelAreaDownload(device.store, id);

    await advanceTime(REQUEST_TIMEOUT_MS);
    await refreshArea(device.store, id);
    await advanceTime();

    expect(getStatus()).toBe('complete');
    expect(server.requestedKeys.filter(({ type }) => type === 'tile')).toEqual([]);
  });

  test('waits while offline and resumes on reconnect', async () => {
    await saveAreaPartly();
    device.services.network.setState('offline');
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(getStatus()).toBe('offline');

    device.services.network.setState('online');
    await advanceTime();

    expect(getStatus()).toBe('complete');
  });

  test('reports an expired sign-in', async () => {
    server.error = new RemoteError('unauthenticated', 'Token revoked');
    await saveArea();

    expect(getStatus()).toBe('signInExpired');
  });

  test.each(['unavailable', 'unauthenticated', 'rateLimited'])(
    'does not exhaust its attempts while requests fail as %s',
    async (errorKind) => {
      server.error = new RemoteError(errorKind, 'Request failed');
      await saveArea();
      await advanceTime(20 * MINUTE_MS);

      server.error = undefined;
      await advanceTime(10 * MINUTE_MS);

      expect(getStatus()).toBe('complete');
    },
  );

  test('is cancelled by sign-out', async () => {
    await saveAreaPartly();

    await closeSession(device.store);
    await advanceTime(2 * MINUTE_MS);
    await signInDevice(device);
    await advanceTime();

    expect(server.requestedKeys).toEqual([]);
    expect(getStatus()).toBe('cancelled');
    expect(device.services.logger.entries).toEqual([]);
  });

  test('completes after the network hangs between a refresh and its document read', async () => {
    jest
      .spyOn(device.services.remoteConditions, 'readDocument')
      .mockImplementationOnce(async () => {
        await new Promise((resolve) => setTimeout(resolve, 30 * SECOND_MS));
        throw new RemoteError('unavailable', 'Timeout');
      });

    await saveArea();
    await advanceTime(2 * MINUTE_MS);

    expect(getStatus()).toBe('complete');
  });

  test('replaces files that were written partly before a restart', async () => {
    await saveAreaPartly();
    const { documentFiles } = device.services;
    const paths = listConditionsPaths();
    const readFiles = () => Promise.all(paths.map((path) => documentFiles.readBytes(path)));
    const TRUNCATED_LENGTH = 40;
    for (const [index, bytes] of (await readFiles()).entries()) {
      await documentFiles.writeBytes(paths[index], bytes.slice(0, TRUNCATED_LENGTH));
    }

    await restartApp();
    await advanceTime(MINUTE_MS);

    expect(getStatus()).toBe('complete');
    expect((await readFiles()).map((bytes) => bytes.length)).not.toContain(TRUNCATED_LENGTH);
  });

  test('completes after a restart at any of its storage writes', async () => {
    const { storage } = device.services;
    const { setItem } = storage;
    let remainingWriteCount = Infinity;
    // A write that never settles stops the store as the end of the process would.
    storage.setItem = (...args) =>
      remainingWriteCount-- > 0 ? setItem(...args) : new Promise(() => {});

    for (let writeCount = 1, isInterrupted = true; isInterrupted; writeCount++) {
      remainingWriteCount = writeCount;
      const id = await saveArea(HUDSON_CANYON);
      isInterrupted = getStatus() !== 'complete';
      remainingWriteCount = Infinity;
      await restartApp();
      await advanceTime();

      expect([writeCount, getStatus()]).toEqual([writeCount, 'complete']);
      await deleteArea(device.store, id);
      await restartApp();
    }
  });
});

describe('full storage', () => {
  test('is reported when a file cannot be written', async () => {
    device.services.documentFiles.isFull = true;
    await saveArea();

    expect(getStatus()).toBe('storageFull');
  });

  test('is reported when the progress cannot be written', async () => {
    await createArea(device.store, OFF_MANASQUAN);
    device.services.storage.setFull(true);
    await advanceTime();

    expect(getStatus()).toBe('storageFull');
  });

  test('stops the download until the user returns from freeing space', async () => {
    device.services.documentFiles.isFull = true;
    await saveArea();

    device.services.documentFiles.isFull = false;
    device.services.lifecycle.enterForeground();
    await advanceTime();

    expect(getStatus()).toBe('complete');
  });
});

describe('the files of an area', () => {
  async function exceedCacheLimit() {
    const payload = new Uint8Array(MAX_UNPINNED_SIZE_BYTES);
    await getCacheFiles(device.store).writeDocument('filler', { payload });
  }

  test('are never evicted', async () => {
    await saveArea();
    const paths = listConditionsPaths();

    await restartApp();
    await exceedCacheLimit();

    expect(listConditionsPaths()).toEqual(paths);
  });

  test("include last month's currents until a refresh completes", async () => {
    const id = await saveArea();
    const paths = listConditionsPaths();
    device.services.clock.advanceTime(40 * DAY_MS);
    device.services.network.setState('offline');

    await refreshArea(device.store, id);
    await advanceTime();
    await exceedCacheLimit();

    expect(listConditionsPaths()).toEqual(paths);
  });

  test('remain, and remain pinned, when an overlapping area is deleted', async () => {
    await saveArea();
    const paths = listConditionsPaths();

    await deleteArea(device.store, await saveArea(OVERLAPPING_AREA));
    await exceedCacheLimit();

    expect(listConditionsPaths()).toEqual(paths);
  });

  test('are removed with it, also during its download', async () => {
    setServerStatus('sst', 'hanging');
    const id = await saveArea();

    await deleteArea(device.store, id);
    setServerStatus('sst', undefined);
    await advanceTime(2 * MINUTE_MS);

    expect(listConditionsPaths()).toEqual([]);
    expect(getAreas(device.store)).toEqual([]);
  });
});
