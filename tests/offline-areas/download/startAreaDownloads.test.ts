import { restartDevice, signInDevice } from '@dev/devices/fakeDevice';
import { getCacheId, TILE_LAYERS } from '@domain/conditions/keys';
import {
  COST_PER_FETCH,
  COST_PER_KEY,
  MAX_COST_PER_WINDOW,
  RATE_WINDOW_MS,
} from '@domain/conditions/requestCost';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { getConditionsCache, MAX_CACHE_SIZE_BYTES } from '@/conditions/cache/conditionsCache';
import {
  cancelAreaDownload,
  createArea,
  deleteArea,
  refreshArea,
} from '@/offline-areas/areaActions';
import { calculateSizeBytes, getAreaStatus } from '@/offline-areas/areaStatus';
import { describeMissingParts } from '@/offline-areas/areaText';
import { getInterruptions } from '@/offline-areas/download/interruptions';
import { startAreaDownloads } from '@/offline-areas/download/startAreaDownloads';
import { getAreas } from '@/offline-areas/offlineAreas';
import { RemoteError } from '@/services/RemoteError';
import { closeSession } from '@/store/session';
import { createAreaDevice, HUDSON_CANYON, START_MS } from '../areaDevice';

const OFF_MANASQUAN = { south: 40.02, west: -74.04, north: 40.3, east: -73.6 };
const OVERLAPPING_AREA = { south: 40.1, west: -73.8, north: 40.4, east: -73.4 };

let device;
let stopDownloads;
let server;

/** Advances the timers and the device's clock together. */
async function advanceTime(durationMs = 10 * SECOND_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SECOND_MS) {
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    device.services.clock.advanceTime(SECOND_MS);
  }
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
const getMissingText = () => describeMissingParts(getArea(), getStatus());
const listConditionsPaths = () =>
  [...device.services.documentFiles.contents.keys()]
    .filter((path) => path.includes('/conditions/'))
    .sort();

/** Makes the server answer `status` for the keys of one type or layer. */
function setServerStatus(kind, status) {
  server.statuses[kind] = status;
}

beforeEach(async () => {
  device = await createAreaDevice();
  jest.useFakeTimers();
  server = { statuses: {}, requests: [], error: undefined };
  const { remoteConditions, clock } = device.services;
  const { refreshKeys } = remoteConditions;
  async function refreshKey(key) {
    const status = server.statuses[key.layer ?? key.type];
    return status ? { status, fetchedAt: null } : (await refreshKeys([key]))[0];
  }
  remoteConditions.refreshKeys = async (keys) => {
    server.requests.push(...keys.map((key) => ({ key, timeMs: clock.getTimeMs() })));
    if (server.error) throw server.error;
    return Promise.all(keys.map(refreshKey));
  };
  stopDownloads = startAreaDownloads(device.store);
});

afterEach(() => {
  stopDownloads();
  jest.useRealTimers();
});

describe('a download', () => {
  test('saves every part', async () => {
    await saveArea();

    expect(getArea().parts).toHaveLength(10);
    expect(getStatus()).toBe('complete');
    expect(device.services.logger.entries).toEqual([]);
  });

  test('reports the size of its files', async () => {
    await saveArea();

    const files = [...device.services.documentFiles.contents.values()];
    const fileBytes = files.reduce((sum, { bytes }) => sum + bytes.length, 0);
    expect(calculateSizeBytes(getArea().parts)).toBe(fileBytes);
  });

  test('leaves no timer once it is complete', async () => {
    await saveArea();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('stays inside the rate limit beside two others of the largest size', async () => {
    TILE_LAYERS.forEach((layer) => setServerStatus(layer, 'pending'));
    setServerStatus('marineZone', 'failed');
    for (const west of [-60, -56, -52]) {
      await createArea(device.store, { south: 34, west, north: 36.45, east: west + 3 });
    }
    await advanceTime(3 * MINUTE_MS);

    const requestedIds = new Set();
    const charges = server.requests.map(({ key, timeMs }) => {
      const isFetched = !requestedIds.has(getCacheId(key));
      requestedIds.add(getCacheId(key));
      return { timeMs, cost: COST_PER_KEY + (isFetched ? COST_PER_FETCH : 0) };
    });
    const windowCosts = [...new Set(charges.map(({ timeMs }) => timeMs))].map((startMs) =>
      charges
        .filter(({ timeMs }) => timeMs >= startMs && timeMs < startMs + RATE_WINDOW_MS)
        .reduce((sum, { cost }) => sum + cost, 0),
    );
    expect(requestedIds.size * COST_PER_FETCH).toBeGreaterThan(MAX_COST_PER_WINDOW);
    expect(Math.max(...windowCosts)).toBeLessThan(MAX_COST_PER_WINDOW);
  });
});

describe('a slow provider', () => {
  beforeEach(() => setServerStatus('sst', 'pending'));

  test('delays no other part', async () => {
    await saveArea();

    expect(getMissingText()).toBe('Still to come: Sea temperature');
  });

  test('is awaited for longer than one attempt', async () => {
    await saveArea();
    await advanceTime(25 * MINUTE_MS);

    setServerStatus('sst', undefined);
    await advanceTime(2 * MINUTE_MS);

    expect(getStatus()).toBe('complete');
  });
});

describe('a failing provider', () => {
  test('is reported as missing once the attempts are exhausted', async () => {
    setServerStatus('advisories', 'failed');
    await saveArea();
    await advanceTime(10 * MINUTE_MS);

    expect(getStatus()).toBe('incomplete');
    expect(getMissingText()).toBe('Missing: Official forecasts and advisories');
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
    server.requests = [];
    await refreshArea(device.store, id);
    await advanceTime();
  });

  test('renews the age', () => {
    expect(getArea().fetchedAt).toBeGreaterThan(START_MS + 30 * HOUR_MS);
  });

  test('requests only the data that changes', () => {
    const types = new Set(server.requests.map(({ key }) => key.type));
    expect(types).toEqual(new Set(['tile', 'marineForecast', 'advisories', 'buoys']));
  });
});

describe('an interrupted download', () => {
  async function saveAreaPartly() {
    setServerStatus('tideCurve', 'pending');
    const id = await saveArea();
    setServerStatus('tideCurve', undefined);
    server.requests = [];
    return id;
  }

  test('sends no request after it is cancelled', async () => {
    await cancelAreaDownload(device.store, await saveAreaPartly());
    await advanceTime(5 * MINUTE_MS);

    expect(server.requests).toEqual([]);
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

    await refreshArea(device.store, id);
    await advanceTime();

    expect(getStatus()).toBe('complete');
    expect(server.requests.filter(({ key }) => key.type === 'tile')).toEqual([]);
  });

  test('waits while offline and resumes on reconnect', async () => {
    await saveAreaPartly();
    device.services.network.setState('offline');
    await advanceTime();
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

  test.each(['unavailable', 'unauthenticated'])(
    'does not exhaust its attempts while requests fail as %s',
    async (errorKind) => {
      server.error = new RemoteError(errorKind, 'Request failed');
      await saveArea();
      await advanceTime(20 * MINUTE_MS);

      server.error = undefined;
      await advanceTime(2 * MINUTE_MS);

      expect(getStatus()).toBe('complete');
    },
  );

  test('is cancelled by sign-out', async () => {
    await saveAreaPartly();

    await closeSession(device.store);
    await advanceTime(2 * MINUTE_MS);
    await signInDevice(device);
    await advanceTime();

    expect(server.requests).toEqual([]);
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
    const { files } = getConditionsCache(device.store);
    await files.writeFile('filler', new Uint8Array(MAX_CACHE_SIZE_BYTES + 1));
  }

  test('are never evicted', async () => {
    await saveArea();
    const paths = listConditionsPaths();

    await restartApp();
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
    setServerStatus('sst', 'pending');
    const id = await saveArea();

    await deleteArea(device.store, id);
    setServerStatus('sst', undefined);
    await advanceTime(2 * MINUTE_MS);

    expect(listConditionsPaths()).toEqual([]);
    expect(getAreas(device.store)).toEqual([]);
  });
});
