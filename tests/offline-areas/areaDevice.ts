import { signUpInMemory } from '@dev/devices/memoryDevice';
import { createMemoizedProviders } from '@dev/fakes/memoizedProviders';
import { createFixedProvider } from '@tests/support/fixedProviders';
import { createTile } from '@tests/support/tiles';

export const START_MS = Date.parse('2027-07-09T15:00Z');

/** From Manasquan Inlet (40.10, -74.03) to Hudson Canyon (39.55, -72.45). */
export const CANYON_RUN = { south: 39.13, west: -74.15, north: 40.52, east: -72.33 };

/** An area of the largest size, on the coast with the most stations. */
export const AROUND_NEW_YORK = { south: 39, west: -75.2, north: 41.49, east: -72 };

export const HUDSON_CANYON = { south: 39.4, west: -72.6, north: 39.7, east: -72.2 };

const SANDY_HOOK_ID = '8531680';

/** Returns a device with a stopped clock. For speed, every station has the tides of Sandy Hook. */
export function createAreaDevice(timeMs = START_MS, providers = {}) {
  const sampleProviders = createMemoizedProviders(() => timeMs);
  const fetchTides = (key) => sampleProviders[key.type]({ ...key, stationId: SANDY_HOOK_ID });
  return signUpInMemory({
    timeMs,
    providers: { tideExtremes: fetchTides, tideCurve: fetchTides, ...providers },
  });
}

/** For tests that only download: its grids have one cell and its stations no predictions. */
export async function createDownloadDevice() {
  const tile = createTile({ sstF: [[[70]]] });
  const providers = {
    // A later issue time gives the tile a new version.
    tile: async () => ({ source: '', issuedAt: device.services.clock.getTimeMs(), payload: tile }),
    depth: createFixedProvider(createTile({ depthFt: [[[60]]] })),
    tideExtremes: createFixedProvider([]),
    tideCurve: createFixedProvider({ startMs: 0, stepMs: 1, heightsFt: [] }),
    currentEvents: createFixedProvider([]),
  };
  const device = await signUpInMemory({ timeMs: START_MS, providers });
  return device;
}
