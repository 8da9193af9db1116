import { signUpInMemory } from '@dev/devices/memoryDevice';
import { createFakeProviders } from '@dev/functions/providers/createFakeProviders';
import { getCacheId } from '@domain/conditions/keys';

export const START_MS = Date.parse('2027-07-09T15:00Z');

/** From Manasquan Inlet (40.10, -74.03) to Hudson Canyon (39.55, -72.45). */
export const CANYON_RUN = { south: 39.13, west: -74.15, north: 40.52, east: -72.33 };

export const HUDSON_CANYON = { south: 39.4, west: -72.6, north: 39.7, east: -72.2 };

// Predictions and tiles are slow to compute, so the devices of one test file share each result.
const resultsById = {};

// A year of tides takes seconds to compute, so Sandy Hook's is used for every station.
const SANDY_HOOK_ID = '8531680';

/** Returns a device with a stopped clock, whose providers answer as they would at `timeMs`. */
export function createAreaDevice(timeMs = START_MS) {
  const fakeProviders = createFakeProviders(() => timeMs);
  const provider = (requestedKey) => {
    const isTide = requestedKey.type.startsWith('tide');
    const key = isTide ? { ...requestedKey, stationId: SANDY_HOOK_ID } : requestedKey;
    return (resultsById[`${timeMs} ${getCacheId(key)}`] ??= fakeProviders[key.type](key));
  };
  const providers = Object.fromEntries(Object.keys(fakeProviders).map((type) => [type, provider]));
  return signUpInMemory({ timeMs, providers });
}
