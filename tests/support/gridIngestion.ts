import * as logger from 'firebase-functions/logger';
import { getTileBounds, getTileKey } from '@domain/conditions/tileGrid';
import { sampleTile } from '@domain/conditions/tileSampling';
import { MINUTE_MS } from '@domain/durations';
import { ingestSource } from '@functions/grids/ingestSource';
import { createGridSources } from '@functions/providers/createLiveProviders';
import { GRID_SOURCE_OPTIONS, SEA_POSITION, setGridResponses } from './gridProviders';
import { setUpLoopbackServer } from './loopbackServer';
import { createMemoryGridStore } from './memoryGridStore';

const SEA_AREA = getTileBounds(getTileKey('sst', 'detail', SEA_POSITION));

/**
 * Registers Jest hooks that give each test the provider stand-ins, an empty store and a clock. The
 * test file must mock `firebase-functions/logger`.
 */
export function setUpGridIngestion() {
  let sources;
  const getTimeMs = () => backend.nowMs;

  const backend = {
    server: setUpLoopbackServer(),

    /** Replaces the sources. `options` can replace each of `GRID_SOURCE_OPTIONS`. */
    configureSources({ httpClient = backend.server.httpClient, ...options } = {}) {
      sources = createGridSources(httpClient, { ...GRID_SOURCE_OPTIONS, ...options }, getTimeMs);
    },

    /** A satellite source lists only its newest `dayCount` days, because each takes time to store. */
    runSchedule(sourceId, { areas = [SEA_AREA], dayCount = 1 } = {}) {
      const { kind, listRunTimesMs } = sources[sourceId];
      const runCount = kind === 'satellite' ? dayCount : Infinity;
      const source = {
        ...sources[sourceId],
        listRunTimesMs: async (nowMs) => (await listRunTimesMs(nowMs)).slice(0, runCount),
      };
      const timeoutMs = 20 * MINUTE_MS;
      return ingestSource({ sourceId, source, store: backend.store, areas, timeoutMs, getTimeMs });
    },

    getResult(layer, { position = SEA_POSITION, level = 'detail', date } = {}) {
      return backend.store.getResult({ ...getTileKey(layer, level, position), date });
    },

    sampleLayer(layer, variable, { position = SEA_POSITION, timeMs, date } = {}) {
      const { payload } = backend.getResult(layer, { position, date });
      return sampleTile(payload, variable, position, timeMs);
    },

    listLoggedErrors: () => logger.error.mock.calls.map((parts) => parts.join(': ')),
  };

  beforeEach(() => {
    logger.error.mockClear();
    backend.store = createMemoryGridStore();
    backend.nowMs = Date.parse('2027-01-07T17:00Z');
    backend.configureSources();
    setGridResponses(backend.server);
  });

  return backend;
}
