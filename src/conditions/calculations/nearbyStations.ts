import { findNearestCoast } from '@domain/coastline/coast';
import { calculateExposure, type Exposure } from '@domain/coastline/exposure';
import {
  isStationNearOpenSea,
  rankStationsByWater,
  STATION_SITE_RADIUS_NM,
} from '@domain/coastline/sameWater';
import { findNearbyStations, type NearbyStation } from '@domain/conditions/stations';
import { MINUTE_MS } from '@domain/durations';
import { calculateDistanceNm, type Position } from '@domain/geo';
import { calculateTideLagMs, estimateTideRangeFt } from '@domain/tides/tideComparison';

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
const MAX_OPEN_COAST_RANGE_LOSS = 0.15;
const MAX_OPEN_COAST_RANGE_LOSS_PER_NM = 0.015;

/** Against a tide that is smaller by this factor, a lag can be that tide's own, of over half a cycle. */
const MAX_COMPARABLE_RANGE_RATIO = 1.5;

// A station that exceeds both values can be in other water than a sheltered position.
const MAX_SAME_WATER_COST_NM = 30;
const MAX_SAME_WATER_PENALTY_NM = 2;

/** A station with a smaller range shows that the region has lagoons with almost no tide. */
const MAX_LAGOON_RANGE_FT = 0.5;
const LAGOON_STATION_RADIUS_NM = 25;

/** A position this near a seaport's station can be in one of the port's basins. */
const SEAPORT_RADIUS_NM = 2.5;

function isTideDelayed(station: NearbyStation, other: NearbyStation): boolean {
  const distanceNm = calculateDistanceNm(station, other);
  const maxLagMs = MAX_OPEN_COAST_LAG_MS + MAX_OPEN_COAST_LAG_MS_PER_NM * distanceNm;
  return (
    calculateTideLagMs(station.id, other.id) > maxLagMs &&
    estimateTideRangeFt(station.id) < MAX_COMPARABLE_RANGE_RATIO * estimateTideRangeFt(other.id)
  );
}

function isTideDamped(station: NearbyStation, other: NearbyStation): boolean {
  const distanceNm = calculateDistanceNm(station, other);
  const maxLoss = MAX_OPEN_COAST_RANGE_LOSS + MAX_OPEN_COAST_RANGE_LOSS_PER_NM * distanceNm;
  return estimateTideRangeFt(station.id) < (1 - maxLoss) * estimateTideRangeFt(other.id);
}

/**
 * The listed position of a bay station can fall on the sea side of a narrow island. Its tide shows
 * where it is: behind an inlet, the tide is later or smaller than on the coast nearby.
 */
function selectOpenSeaStation(exposure: Exposure, stations: NearbyStation[]) {
  const candidates = rankStationsByWater(exposure, stations, COMPARED_COST_TOLERANCE_NM)
    .slice(0, COMPARED_STATION_COUNT)
    .map(({ station }) => station);
  const undelayed = candidates.filter(
    (station) => !candidates.some((other) => isTideDelayed(station, other)),
  );
  return (
    undelayed.find((station) => !undelayed.some((other) => isTideDamped(station, other))) ??
    candidates[0]
  );
}

function isLagoonStation({ id }: NearbyStation): boolean {
  return estimateTideRangeFt(id) < MAX_LAGOON_RANGE_FT;
}

function isSeaStation(station: NearbyStation): boolean {
  return isStationNearOpenSea(station) && !isLagoonStation(station);
}

/**
 * A position is in a lagoon behind a beach if its nearest stations are at sea and the next has
 * almost no tide. Returns that next station.
 */
function findLagoonStation(stations: NearbyStation[]): NearbyStation | undefined {
  const index = stations.findIndex((station) => !isSeaStation(station));
  return index > 0 && isLagoonStation(stations[index]!) ? stations[index] : undefined;
}

/** A fjord or a harbor with no station has the tide of the coast outside, but a lagoon does not. */
function selectShelteredStation(exposure: Exposure, stations: NearbyStation[]) {
  const { station, costNm } = rankStationsByWater(exposure, stations)[0]!;
  const penaltyNm = costNm - station.distanceNm;
  const isRemote = costNm > MAX_SAME_WATER_COST_NM && penaltyNm > MAX_SAME_WATER_PENALTY_NM;
  const isDoubtful = isRemote || (station.distanceNm > SEAPORT_RADIUS_NM && isSeaStation(station));
  // The narrow parts of a lagoon are drawn as land, which raises the cost of its own station.
  const lagoonStation = isDoubtful ? findLagoonStation(stations) : undefined;
  if (lagoonStation) {
    return lagoonStation.distanceNm <= LAGOON_STATION_RADIUS_NM ? lagoonStation : undefined;
  }
  return isRemote && stations.some(isLagoonStation) ? undefined : station;
}

/** `stations` must be in ascending order of distance from `position`. */
export function selectSameWaterStation(position: Position, stations: NearbyStation[]) {
  const [nearestStation] = stations;
  if (!nearestStation || nearestStation.distanceNm <= STATION_SITE_RADIUS_NM) return nearestStation;
  const exposure = calculateExposure(position);
  if (exposure.isOpenSea) return selectOpenSeaStation(exposure, stations);
  // A station is evidence of a tidal river that the coastline draws as land.
  if (exposure.water || nearestStation.distanceNm <= MAX_INLAND_DISTANCE_NM) {
    return selectShelteredStation(exposure, stations);
  }
  if (!findNearestCoast(position, MAX_INLAND_DISTANCE_NM)) return undefined;
  // Land beside a bay has the bay's tide. Land behind a beach can be a lagoon that is not drawn.
  const shoreExposure = calculateExposure(position, MAX_INLAND_DISTANCE_NM);
  return selectShelteredStation(shoreExposure.isOpenSea ? exposure : shoreExposure, stations);
}

/**
 * Returns the station `preferredId` if it is within 50 nm, otherwise the nearest one in the same
 * water. Land over 5 nm from both the coast and any station has none, as has a lagoon without one.
 */
export function selectTideStation(
  position: Position,
  preferredId?: string,
): NearbyStation | undefined {
  const stations = findNearbyStations('tide', position, TIDE_STATION_RADIUS_NM);
  const preferredStation = stations.find((station) => station.id === preferredId);
  return preferredStation ?? selectSameWaterStation(position, stations);
}

/** Returns the nearest station in the same water. Land in between counts against the radius. */
export function selectCurrentStation(position: Position): NearbyStation | undefined {
  const stations = findNearbyStations('current', position, CURRENT_STATION_RADIUS_NM);
  if (stations.length === 0) return undefined;
  return rankStationsByWater(calculateExposure(position), stations).find(
    ({ costNm }) => costNm <= CURRENT_STATION_RADIUS_NM,
  )?.station;
}
