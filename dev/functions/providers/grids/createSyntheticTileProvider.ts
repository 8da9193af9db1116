import { rasterizeLand } from '@domain/coastline/land';
import type { TileKey, TileLayer } from '@domain/conditions/keys';
import { TILE_VARIABLES, type Tile, type TileVariable } from '@domain/conditions/payloads';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { floorToMultiple } from '@domain/numbers';
import {
  getLatestCycleMs,
  listStepTimesMs,
  RTOFS_FORECAST_HOURS,
} from '@functions/providers/nomads/cycles';
import type { Provider } from '@functions/providers/provider';
import {
  createEmptyTile,
  getTileAxes,
  TILE_LATTICES,
} from '@functions/providers/tiles/tileBuilder';

import { getLandFraction } from './landFraction';
import {
  calculateChlorophyllMgM3,
  calculateCurrent,
  calculateModelSstF,
  calculateSstF,
  calculateVisibilityFt,
} from './oceanFields';
import { calculateWaves, calculateWeather } from './weatherField';

// Like the real wave model, the synthetic one has no cells in bays.
const MAX_WAVE_LAND_FRACTION = 0.45;

const IMAGE_TIME_OF_DAY_MS = 12 * HOUR_MS;
const OCEAN_MODEL_DELAY_MS = 17 * HOUR_MS;

type Timing = {
  getIssueTimeMs(nowMs: number): number;
  listTimesMs(issuedAt: number): number[];
};

type SyntheticLayer = Timing & {
  calculateValues(position: Position, timeMs: number): Partial<Record<TileVariable, number>>;
};

const GFS_TIMING: Timing = { getIssueTimeMs: getLatestCycleMs, listTimesMs: listStepTimesMs };

function createImageTiming(lagDays: number): Timing {
  return {
    getIssueTimeMs: (nowMs) =>
      floorToMultiple(nowMs, DAY_MS) - lagDays * DAY_MS + IMAGE_TIME_OF_DAY_MS,
    listTimesMs: (issuedAt) => [issuedAt],
  };
}

function createOceanModelTiming(forecastHours: number[]): Timing {
  return {
    getIssueTimeMs: (nowMs) => floorToMultiple(nowMs - OCEAN_MODEL_DELAY_MS, DAY_MS),
    listTimesMs: (issuedAt) => forecastHours.map((hour) => issuedAt + hour * HOUR_MS),
  };
}

const LAYERS: Record<TileLayer, SyntheticLayer> = {
  waves: {
    ...GFS_TIMING,
    calculateValues: (position, timeMs) =>
      getLandFraction(position, 'coast') > MAX_WAVE_LAND_FRACTION
        ? {}
        : calculateWaves(position, timeMs),
  },
  weather: { ...GFS_TIMING, calculateValues: calculateWeather },
  sst: {
    ...createImageTiming(1),
    calculateValues: (position, timeMs) => ({ sstF: calculateSstF(position, timeMs) }),
  },
  sstForecast: {
    ...createOceanModelTiming(RTOFS_FORECAST_HOURS.sstForecast),
    calculateValues: (position, timeMs) => ({ sstF: calculateModelSstF(position, timeMs) }),
  },
  chlorophyll: {
    ...createImageTiming(2),
    calculateValues: (position, timeMs) => ({
      chlorophyllMgM3: calculateChlorophyllMgM3(position, timeMs),
      cellAgeDays: 0,
    }),
  },
  clarity: {
    ...createImageTiming(2),
    calculateValues: (position, timeMs) => ({
      visibilityFt: calculateVisibilityFt(position, timeMs),
      cellAgeDays: 0,
    }),
  },
  currents: {
    ...createOceanModelTiming(RTOFS_FORECAST_HOURS.currents),
    calculateValues: calculateCurrent,
  },
};

export function createSyntheticTileProvider(getTimeMs: () => number): Provider<'tile'> {
  return async (key) => {
    const nowMs = getTimeMs();
    return {
      source: 'Sample data',
      issuedAt: getIssueTimeMs(key, nowMs),
      payload: createSyntheticTile(key, nowMs),
    };
  };
}

/** Returns the tile that is current at `nowMs`, in the shape that the real source gives it. */
export function createSyntheticTile(key: TileKey, nowMs: number): Tile {
  const { listTimesMs, calculateValues } = LAYERS[key.layer];
  const { cellSizesDeg, offsetDeg } = TILE_LATTICES[key.layer];
  const cellSizeDeg = cellSizesDeg[key.level];
  const timesMs = listTimesMs(getIssueTimeMs(key, nowMs));
  const variables = TILE_VARIABLES[key.layer];
  const tile = createEmptyTile(key, { cellSizeDeg, offsetDeg, timesMs, variables });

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

function getIssueTimeMs({ layer, date }: TileKey, nowMs: number): number {
  return date ? Date.parse(date) + IMAGE_TIME_OF_DAY_MS : LAYERS[layer].getIssueTimeMs(nowMs);
}
