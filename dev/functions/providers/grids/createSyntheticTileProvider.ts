import type { TileKey, TileLayer, TileLevel } from '@domain/conditions/keys';
import { TILE_VARIABLES, type Tile, type TileVariable } from '@domain/conditions/payloads';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { getLatestCycleMs, listStepTimesMs } from '@functions/providers/nomads/cycles';
import type { Provider } from '@functions/providers/provider';
import { createEmptyTile, getTileAxes } from '@functions/providers/tiles/tileBuilder';

import { getLandFraction } from './landFraction';
import { rasterizeLand } from './landMask';
import {
  calculateChlorophyllMgM3,
  calculateCurrent,
  calculateSstF,
  calculateVisibilityFt,
} from './oceanFields';
import { calculateWaves } from './waveField';
import { calculateWeather } from './weatherField';

// Like the real wave model, the synthetic one has no cells in bays.
const MAX_WAVE_LAND_FRACTION = 0.45;

type SyntheticLayer = {
  cellSizesDeg: Record<TileLevel, number>;
  /** Age of the newest image of an observed layer. Forecast layers omit it. */
  lagDays?: number;
  calculateValues(position: Position, timeMs: number): Partial<Record<TileVariable, number>>;
};

const LAYERS: Record<TileLayer, SyntheticLayer> = {
  waves: {
    cellSizesDeg: { detail: 0.25, overview: 0.5 },
    calculateValues: (position, timeMs) =>
      getLandFraction(position, 'coast') > MAX_WAVE_LAND_FRACTION
        ? {}
        : calculateWaves(position, timeMs),
  },
  weather: { cellSizesDeg: { detail: 0.25, overview: 1 }, calculateValues: calculateWeather },
  sst: {
    cellSizesDeg: { detail: 0.01, overview: 0.1 },
    lagDays: 1,
    calculateValues: (position, timeMs) => ({ sstF: calculateSstF(position, timeMs) }),
  },
  sstForecast: {
    cellSizesDeg: { detail: 0.08, overview: 0.32 },
    calculateValues: (position, timeMs) => ({ sstF: calculateSstF(position, timeMs) }),
  },
  chlorophyll: {
    cellSizesDeg: { detail: 0.0375, overview: 0.1125 },
    lagDays: 2,
    calculateValues: (position, timeMs) => ({
      chlorophyllMgM3: calculateChlorophyllMgM3(position, timeMs),
    }),
  },
  clarity: {
    cellSizesDeg: { detail: 0.015, overview: 0.1125 },
    lagDays: 2,
    calculateValues: (position, timeMs) => ({
      visibilityFt: calculateVisibilityFt(position, timeMs),
    }),
  },
  currents: {
    cellSizesDeg: { detail: 0.25, overview: 0.25 },
    lagDays: 2,
    calculateValues: calculateCurrent,
  },
};

export function createSyntheticTileProvider(getTimeMs: () => number): Provider<'tile'> {
  return async (key) => {
    const nowMs = getTimeMs();
    return {
      source: 'Sample data',
      issuedAt: getIssueTimeMs(key.layer, nowMs),
      payload: createSyntheticTile(key, nowMs),
    };
  };
}

/** Returns the tile that is current at `nowMs`, in the shape that the real source gives it. */
export function createSyntheticTile(key: TileKey, nowMs: number): Tile {
  const { cellSizesDeg, lagDays, calculateValues } = LAYERS[key.layer];
  const issuedAt = getIssueTimeMs(key.layer, nowMs);
  const timesMs = lagDays === undefined ? listStepTimesMs(issuedAt) : [issuedAt];
  const variables = TILE_VARIABLES[key.layer];
  const tile = createEmptyTile(key, { cellSizeDeg: cellSizesDeg[key.level], timesMs, variables });

  const { lats, lons } = getTileAxes(tile);
  const landMask = key.layer === 'weather' ? undefined : rasterizeLand(lats, lons);
  const positions = lats.flatMap((lat) => lons.map((lon) => ({ lat, lon })));
  positions.forEach((position, cellIndex) => {
    if (landMask?.[cellIndex]) return;
    timesMs.forEach((timeMs, timeIndex) => {
      const values = calculateValues(position, timeMs);
      for (const variable of variables) {
        tile.values[variable]![timeIndex * positions.length + cellIndex] = values[variable] ?? NaN;
      }
    });
  });
  return tile;
}

function getIssueTimeMs(layer: TileLayer, nowMs: number): number {
  const { lagDays } = LAYERS[layer];
  if (lagDays === undefined) return getLatestCycleMs(nowMs);
  return (Math.floor(nowMs / DAY_MS) - lagDays) * DAY_MS + 12 * HOUR_MS;
}
