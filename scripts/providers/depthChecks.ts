import { listDepthKeys } from '@domain/conditions/depthTiles';
import { DEPTH_LEVELS, type DepthLevel } from '@domain/conditions/keys';
import { sampleTile } from '@domain/conditions/tileSampling';
import type { HttpClient } from '@functions/providers/httpClient';
import { createDepthProvider } from '@functions/providers/ncei/createDepthProvider';
import { checkRange, type ProviderCheck } from './providerCheck';

// Even bottom about 20 nm west of Tampa Bay.
const POSITION = { lat: 27.6, lon: -83.15 };

/** Each level is checked, because the time that the service takes grows with the area. */
export function listDepthChecks(httpClient: HttpClient, nowMs: number): ProviderCheck[] {
  const fetchDepthTile = createDepthProvider(httpClient, () => nowMs);
  const { lat, lon } = POSITION;

  async function checkLevel(level: DepthLevel) {
    const [key] = listDepthKeys(level, { south: lat, west: lon, north: lat, east: lon });
    const { payload } = await fetchDepthTile(key!);
    const depthsFt = payload.values.depthFt!;
    const missingPercent = (100 * depthsFt.filter(Number.isNaN).length) / depthsFt.length;
    return [
      checkRange('depthFt', sampleTile(payload, 'depthFt', POSITION), [55, 110]),
      checkRange('missingPercent', missingPercent, [0, 5]),
    ].join(', ');
  }

  return DEPTH_LEVELS.map((level) => ({
    name: `NCEI ${level} depths`,
    fetchSummary: () => checkLevel(level),
  }));
}
