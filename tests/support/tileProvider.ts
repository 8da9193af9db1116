import { getTileKey } from '@domain/conditions/tileGrid';
import { fetchErddapResults } from '@functions/providers/erddap/fetchErddapResults';

export const NOW_MS = Date.parse('2027-01-07T13:00:00Z');
export const GULF_POSITION = { lat: 27, lon: -83 };

/** Returns the results of ERDDAP at `NOW_MS`. */
export async function fetchTileResults(httpClient, layer, options = {}) {
  const { level = 'detail', position = GULF_POSITION, previous = null } = options;
  const key = getTileKey(layer, level, position);
  const results = [];
  for await (const result of fetchErddapResults(httpClient, key, previous, NOW_MS, options)) {
    results.push(result);
  }
  return results;
}
