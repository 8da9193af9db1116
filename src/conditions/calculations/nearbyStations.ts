import { findNearestCoast } from '@domain/coastline/coast';
import { calculateExposure, type Exposure } from '@domain/coastline/exposure';
import { isOnLand } from '@domain/coastline/land';
import {
  findEstuaryStation,
  rankStationsByWater,
  STATION_SITE_RADIUS_NM,
} from '@domain/coastline/sameWater';
import { findNearbyStations, type NearbyStation } from '@domain/conditions/stations';
import { MINUTE_MS } from '@domain/durations';
import { calculateDistanceNm, type Position } from '@domain/geo';
import { calculateTideLagMs } from '@domain/tides/tideLag';

export const TIDE_STATION_RADIUS_NM = 50;

/** Currents differ from one channel to the next, so a distant station says nothing. */
const CURRENT_STATION_RADIUS_NM = 5;

const MAX_INLAND_DISTANCE_NM = 5;

// On the open sea, the tides of this many stations of a similar cost are compared.
const COMPARED_STATION_COUNT = 6;
const COMPARED_COST_TOLERANCE_NM = 20;

// The most by which the tide differs between two stations on an open coast.
const MAX_OPEN_COAST_LAG_MS = 30 * MINUTE_MS;
const MAX_OPEN_COAST_LAG_MS_PER_NM = 0.5 * MINUTE_MS;

/** A station is evidence of a tidal river that the coastline draws as land. */
function isInland(position: Position, nearestStation: NearbyStation): boolean {
  return (
    nearestStation.distanceNm > MAX_INLAND_DISTANCE_NM &&
    isOnLand(position) &&
    !findNearestCoast(position, MAX_INLAND_DISTANCE_NM)
  );
}

/**
 * The listed position of a bay station can fall on the sea side of a narrow island. Its tide shows
 * where it is: behind an inlet, the tide arrives later than on the coast nearby.
 */
function selectOpenSeaStation(exposure: Exposure, stations: NearbyStation[]) {
  const candidates = rankStationsByWater(exposure, stations, COMPARED_COST_TOLERANCE_NM)
    .slice(0, COMPARED_STATION_COUNT)
    .map(({ station }) => station);
  const isDelayed = (station: NearbyStation) =>
    candidates.some(
      (other) =>
        calculateTideLagMs(station.id, other.id) >
        MAX_OPEN_COAST_LAG_MS + MAX_OPEN_COAST_LAG_MS_PER_NM * calculateDistanceNm(station, other),
    );
  return candidates.find((station) => !isDelayed(station)) ?? candidates[0];
}

/**
 * Returns the station `preferredId` if it is within 50 nm, otherwise the nearest one in the same
 * water. Land over 5 nm from both the coast and any station has none.
 */
export function selectTideStation(
  position: Position,
  preferredId?: string,
): NearbyStation | undefined {
  const stations = findNearbyStations('tide', position, TIDE_STATION_RADIUS_NM);
  const preferredStation = preferredId && stations.find((station) => station.id === preferredId);
  if (preferredStation) return preferredStation;

  const [nearestStation] = stations;
  if (!nearestStation) return undefined;
  if (isInland(position, nearestStation)) return findEstuaryStation(position, stations);
  if (nearestStation.distanceNm <= STATION_SITE_RADIUS_NM) return nearestStation;
  const exposure = calculateExposure(position);
  return exposure.isOpenSea
    ? selectOpenSeaStation(exposure, stations)
    : rankStationsByWater(exposure, stations)[0]?.station;
}

/** Returns the nearest station in the same water. Land in between counts against the radius. */
export function selectCurrentStation(position: Position): NearbyStation | undefined {
  const stations = findNearbyStations('current', position, CURRENT_STATION_RADIUS_NM);
  if (stations.length === 0) return undefined;
  return rankStationsByWater(calculateExposure(position), stations).find(
    ({ costNm }) => costNm <= CURRENT_STATION_RADIUS_NM,
  )?.station;
}
