import { getTileKey } from '@domain/conditions/tileGrid';
import { createTileProvider } from '@functions/providers/tiles/createTileProvider';

import { collectResults } from './collectResults';

export const NOW_MS = Date.parse('2027-01-07T13:00:00Z');
export const GULF_POSITION = { lat: 27, lon: -83 };

/** Returns the results of the live tile provider at `NOW_MS`. */
export function fetchTileResults(httpClient, layer, options = {}) {
  const { level = 'detail', position = GULF_POSITION, previous, waitForIdleQueue } = options;
  const provider = createTileProvider(httpClient, () => NOW_MS);
  return collectResults(provider, getTileKey(layer, level, position), previous, {
    waitForIdleQueue,
  });
}
