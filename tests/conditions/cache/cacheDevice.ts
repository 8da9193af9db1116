import { signUpInMemory } from '@dev/devices/memoryDevice';
import { getCacheId } from '@domain/conditions/keys';
import { createTile } from '@tests/support/tiles';
import { readCachedConditions } from '@/conditions/cache/readCachedConditions';
import { getSessionScope } from '@/store/sessionScope';

export const START_MS = Date.parse('2027-01-07T15:00Z');

export const TILE_KEY = { type: 'tile', layer: 'sst', level: 'detail', south: 26, west: -84 };

export function createKeys(keyCount) {
  return Array.from({ length: keyCount }, (_, index) => ({
    type: 'marineForecast',
    zoneId: `GMZ${100 + index}`,
  }));
}

/** Returns a device on fake timers, whose providers answer with the present fields of `source`. */
export async function createCacheDevice() {
  const source = { isDown: false, headline: 'first', sstF: 70 };
  const createProvider = (createPayload) => async () => {
    if (source.isDown) throw new Error('HTTP 503');
    return { source: 'Test source', issuedAt: START_MS, payload: createPayload() };
  };
  const providers = {
    marineForecast: createProvider(() => ({ headlines: [source.headline], periods: [] })),
    tile: createProvider(() => createTile({ sstF: [[[source.sstF]]] })),
  };
  const device = await signUpInMemory({ providers });
  jest.useFakeTimers({ now: START_MS });
  const { remoteConditions } = device.services;
  return Object.assign(device, {
    source,
    refreshKeys: jest.spyOn(remoteConditions, 'refreshKeys'),
    readVersionIndex: jest.spyOn(remoteConditions, 'readVersionIndex'),
    readDocument: jest.spyOn(remoteConditions, 'readDocument'),
  });
}

export function getFilePath({ store }, key) {
  return `${getSessionScope(store).directory}/conditions/${getCacheId(key)}`;
}

export async function readCachedPayload({ store }, key) {
  const getEntry = await readCachedConditions(store, [key]);
  return getEntry(key)?.payload;
}

export async function readCachedHeadline(device, key) {
  return (await readCachedPayload(device, key))?.headlines[0];
}
