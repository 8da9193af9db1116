import { removeDuplicates } from '@domain/arrays';
import { isTileCovered } from '@domain/conditions/coverage';
import { listDepthKeys } from '@domain/conditions/depthTiles';
import {
  getCacheId,
  TILE_LAYERS,
  TILE_LEVELS,
  type ConditionsKey,
  type TileLayer,
} from '@domain/conditions/keys';
import type { MarineZone } from '@domain/conditions/payloads';
import {
  findStation,
  listStations,
  type Station,
  type StationKind,
} from '@domain/conditions/stations';
import { listTileKeys } from '@domain/conditions/tileGrid';
import { DAY_MS } from '@domain/durations';
import { isInBounds, type Bounds } from '@domain/geo';
import { listDistrictIdsInBounds } from '@domain/notices/districts';
import type { Spot } from '@domain/records/collections';
import { listZoneCellKeys } from '@domain/zones/zoneCells';
import { FORECAST_DURATION_MS } from '@/conditions/calculations/forecast';
import { selectCurrentStation, selectTideStation } from '@/conditions/calculations/nearbyStations';
import { getBuoysKey, listCurrentKeys, listTideKeys } from '@/conditions/calculations/requiredKeys';
import { getAreaCenter, hasFineDepths, listOutlinePoints } from '../areaBounds';
import { getKeyKind, type KeyKind } from '../areaParts';

const STATION_SELECTORS = { tide: selectTideStation, current: selectCurrentStation };

function listAreaTileKeys(bounds: Bounds): ConditionsKey[] {
  return TILE_LAYERS.flatMap((layer) =>
    TILE_LEVELS.flatMap((level) => listTileKeys(layer, level, bounds).filter(isTileCovered)),
  );
}

function listAreaDepthKeys(bounds: Bounds): ConditionsKey[] {
  return [
    ...listDepthKeys('coarse', bounds),
    ...listDepthKeys('overview', bounds),
    ...(hasFineDepths(bounds) ? listDepthKeys('fine', bounds) : []),
  ];
}

function listZoneTextKeys(zones: readonly MarineZone[]): ConditionsKey[] {
  return zones.flatMap(({ zoneId }) => [
    { type: 'marineForecast', zoneId },
    { type: 'advisories', zoneId },
  ]);
}

function listNoticesKeys(bounds: Bounds): ConditionsKey[] {
  return listDistrictIdsInBounds(bounds).map((districtId) => ({ type: 'notices', districtId }));
}

function listBuoysKeys(bounds: Bounds): ConditionsKey[] {
  return listTileKeys('waves', 'detail', bounds).map(({ south, west }) =>
    getBuoysKey({ lat: south, lon: west }),
  );
}

/**
 * Lists the stations inside `bounds` and those of its corners and center, possibly twice. A point
 * that uses another station gets computed predictions.
 */
function listAreaStations(kind: StationKind, bounds: Bounds): Station[] {
  const points = [getAreaCenter(bounds), ...listOutlinePoints(bounds)];
  return [
    ...listStations(kind).filter((station) => isInBounds(station, bounds)),
    ...points.flatMap((point) => STATION_SELECTORS[kind](point) ?? []),
  ];
}

function listChosenStations(bounds: Bounds, spots: readonly Spot[]): Station[] {
  const stationIds = spots
    .filter((spot) => isInBounds(spot, bounds))
    .flatMap((spot) => spot.tideStationId ?? []);
  return [...new Set(stationIds)].flatMap((stationId) => findStation('tide', stationId) ?? []);
}

function listStationKeys(bounds: Bounds, spots: readonly Spot[], nowMs: number): ConditionsKey[] {
  // On the forecast's last day, screens still look a week ahead.
  const range = { startMs: nowMs - DAY_MS, endMs: nowMs + 2 * FORECAST_DURATION_MS };
  const tideStations = [...listChosenStations(bounds, spots), ...listAreaStations('tide', bounds)];
  const keys = [
    ...tideStations.flatMap((station) => listTideKeys(station, range)),
    ...listAreaStations('current', bounds).flatMap((station) => listCurrentKeys(station, range)),
  ];
  return removeDuplicates(keys, getCacheId);
}

/** Lists what an area needs, most important first. `zones` are known once their polygons are. */
export function listAreaKeys(
  bounds: Bounds,
  spots: readonly Spot[],
  nowMs: number,
  zones: readonly MarineZone[] = [],
): ConditionsKey[] {
  return [
    ...listAreaTileKeys(bounds),
    ...listNoticesKeys(bounds),
    ...listZoneCellKeys(bounds),
    ...listZoneTextKeys(zones),
    ...listBuoysKeys(bounds),
    ...listAreaDepthKeys(bounds),
    ...listStationKeys(bounds, spots, nowMs),
  ];
}

// Typical file sizes. Those of tiles lie between the smooth and the noisy fields of the benchmarks.
const FILE_SIZES_BYTES: Record<KeyKind, number> = {
  waves: 15_000,
  weather: 20_000,
  sst: 10_000,
  sstForecast: 2000,
  chlorophyll: 2000,
  clarity: 2000,
  currents: 9000,
  tideExtremes: 5500,
  tideCurve: 3200,
  waterLevel: 200,
  currentEvents: 1800,
  buoys: 1500,
  marineZone: 150,
  marineForecast: 1000,
  zonePolygons: 40_000,
  advisories: 500,
  notices: 100_000,
  depth: 22_000,
};

const OVERVIEW_SIZES_BYTES: Record<TileLayer, number> = {
  waves: 30_000,
  weather: 38_000,
  sst: 6000,
  sstForecast: 4000,
  chlorophyll: 5000,
  clarity: 5000,
  currents: 18_000,
};

function estimateFileSize(key: ConditionsKey): number {
  const isOverview = key.type === 'tile' && key.level === 'overview';
  return isOverview ? OVERVIEW_SIZES_BYTES[key.layer] : FILE_SIZES_BYTES[getKeyKind(key)];
}

export function estimateSizeBytes(keys: readonly ConditionsKey[]): number {
  return keys.reduce((sum, key) => sum + estimateFileSize(key), 0);
}
