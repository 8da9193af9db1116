import { signUpInMemory } from '@dev/devices/memoryDevice';
import { getCacheId } from '@domain/conditions/keys';
import { encodePayload } from '@domain/conditions/payloadCodec';
import { readCachedConditions } from '@/conditions/cache/readCachedConditions';
import { getUserId } from '@/store/session';
import { getUserDirectory } from '@/store/sessionScope';

export const START_MS = Date.parse('2027-01-07T15:00Z');

export function createKeys(keyCount) {
  return Array.from({ length: keyCount }, (_, index) => ({
    type: 'marineForecast',
    zoneId: `GMZ${100 + index}`,
  }));
}

/** Returns a device whose server answers every key with the present fields of `server`. */
export async function createCacheDevice() {
  const device = await signUpInMemory();
  jest.useFakeTimers({ now: START_MS });
  const server = { status: 'fresh', fetchedAt: START_MS, headline: 'first' };
  const { remoteConditions } = device.services;
  const refreshKeys = jest
    .spyOn(remoteConditions, 'refreshKeys')
    .mockImplementation(async (keys) =>
      keys.map(() => ({ status: server.status, fetchedAt: server.fetchedAt })),
    );
  const readDocument = jest
    .spyOn(remoteConditions, 'readDocument')
    .mockImplementation(async (key) => ({
      source: 'Test source',
      issuedAt: server.fetchedAt,
      fetchedAt: server.fetchedAt,
      payload: encodePayload(key, { headlines: [server.headline], periods: [] }),
    }));
  return Object.assign(device, { server, refreshKeys, readDocument });
}

export function getFilePath({ store }, key) {
  return `${getUserDirectory(getUserId(store))}/conditions/${getCacheId(key)}`;
}

export async function readCachedHeadline({ store }, key) {
  const getEntry = await readCachedConditions(store, [key]);
  return getEntry(key)?.payload.headlines[0];
}
