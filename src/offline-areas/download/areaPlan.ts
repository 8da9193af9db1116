import {
  getCacheId,
  TILE_LEVELS,
  type ConditionsKey,
  type ConditionsKeyOf,
  type TileKey,
  type TileLayer,
} from '@domain/conditions/keys';
import { findStation, type Station } from '@domain/conditions/stations';
import { listTileKeys } from '@domain/conditions/tileGrid';
import { DAY_MS } from '@domain/durations';
import { isInBounds, normalizeLon, type Bounds } from '@domain/geo';
import { listDistrictIdsInBounds, type DistrictId } from '@domain/notices/districts';
import type { Spot } from '@domain/records/collections';
import { FORECAST_DURATION_MS } from '@/conditions/calculations/forecast';
import {
  getBuoysKey,
  getMarineZoneKey,
  listCurrentKeys,
  listTideKeys,
} from '@/conditions/calculations/requiredKeys';
import { listAreaStations } from './areaStations';

/** What an area needs, most important first. Zone forecasts follow from the zone lookups. */
export type AreaPlan = {
  /** The server can take minutes to fetch each of these. */
  tileKeys: TileKey[];
  /** Those of stations, buoys and zone lookups, which the server fetches within seconds. */
  pointKeys: ConditionsKey[];
  districtIds: DistrictId[];
};

// The composites are last because each of their tiles takes eight provider requests.
const LAYERS_BY_PRIORITY: TileLayer[] = [
  'waves',
  'weather',
  'sst',
  'currents',
  'chlorophyll',
  'clarity',
];

/** Lookups every 0.3° find most zones with a ninth of the requests. */
const COARSE_ZONE_STEP_TENTHS = 3;

function listTenthsOfDegree(startDeg: number, endDeg: number): number[] {
  const firstTenths = Math.round(startDeg * 10);
  const stepCount = Math.round(endDeg * 10) - firstTenths + 1;
  return Array.from({ length: stepCount }, (_, index) => (firstTenths + index) / 10);
}

/** Covers every point, so that offline each resolves to the same zone as it does online. */
function listZoneLookupKeys({ south, west, north, east }: Bounds): ConditionsKeyOf<'marineZone'>[] {
  const lons = listTenthsOfDegree(west, east).map(normalizeLon);
  return listTenthsOfDegree(south, north).flatMap((lat) =>
    lons.map((lon) => getMarineZoneKey({ lat, lon })),
  );
}

function isOnCoarseGrid({ latTenths, lonTenths }: ConditionsKeyOf<'marineZone'>): boolean {
  return latTenths % COARSE_ZONE_STEP_TENTHS === 0 && lonTenths % COARSE_ZONE_STEP_TENTHS === 0;
}

function listChosenStations(bounds: Bounds, spots: readonly Spot[]): Station[] {
  const stationIds = spots
    .filter((spot) => isInBounds(spot, bounds))
    .flatMap((spot) => spot.tideStationId ?? []);
  return [...new Set(stationIds)].flatMap((stationId) => findStation('tide', stationId) ?? []);
}

/** Keeps each key at its first position. */
function removeDuplicateKeys(keys: ConditionsKey[]): ConditionsKey[] {
  return [...new Map(keys.map((key) => [getCacheId(key), key])).values()];
}

export function createAreaPlan(bounds: Bounds, spots: readonly Spot[], nowMs: number): AreaPlan {
  // On the forecast's last day, screens still look a week ahead.
  const range = { startMs: nowMs - DAY_MS, endMs: nowMs + 2 * FORECAST_DURATION_MS };
  const tideStations = [...listChosenStations(bounds, spots), ...listAreaStations('tide', bounds)];
  const zoneLookupKeys = listZoneLookupKeys(bounds);
  const buoyKeys = listTileKeys('waves', 'detail', bounds).map(({ south, west }) =>
    getBuoysKey({ lat: south, lon: west }),
  );

  return {
    tileKeys: LAYERS_BY_PRIORITY.flatMap((layer) =>
      TILE_LEVELS.flatMap((level) => listTileKeys(layer, level, bounds)),
    ),
    pointKeys: removeDuplicateKeys([
      ...zoneLookupKeys.filter(isOnCoarseGrid),
      ...tideStations.flatMap((station) => listTideKeys(station, range)),
      ...listAreaStations('current', bounds).flatMap((station) => listCurrentKeys(station, range)),
      ...buoyKeys,
      ...zoneLookupKeys,
    ]),
    districtIds: listDistrictIdsInBounds(bounds),
  };
}
