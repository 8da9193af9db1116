import { calculateDistanceNm, movePosition, type Position } from '../geo';
import { listCoastCrossings } from './coast';
import { calculateExposure, type Exposure } from './exposure';

type NearbyPosition = Position & { distanceNm: number; name?: string };

type RankedStation<Station> = {
  station: Station;
  /** The distance, plus penalties for the land in between. */
  costNm: number;
  /** True if land lies in between, with open sea on one side only. */
  isInOtherWater: boolean;
};

type Separation = { penaltyNm: number; isInOtherWater: boolean };

/** A position this near a station is at the station, on whichever side of the coast it is drawn. */
export const STATION_SITE_RADIUS_NM = 0.1;

/**
 * Most stations are on the shore, many are listed only to 0.1 minute of arc, and an estuary is drawn
 * smaller than it is.
 */
const STATION_TOLERANCE_NM = 0.4;
/** The coastline closes many seaports, which leaves their stations up to this far inland. */
const SEAPORT_STATION_TOLERANCE_NM = 1;

// `benchmarks/stationChoice.ts` measures the effect of these values.
const CROSSING_PENALTY_NM = 0.5;
const PENALTY_PER_LAND_NM = 4;
/** In a bay, land in between is usually a point or a bend. At sea it is a barrier. */
const OPEN_SEA_PENALTY_FACTOR = 8;
/** Keeps a station beyond a cape from costing more than one in the bay behind the beach. */
const MAX_OPEN_SEA_PENALTY_NM = 30;
const OTHER_WATER_PENALTY_NM = 30;
/** Lower, because a position on land can be behind a beach as well as on a river. */
const RIVER_TO_SEA_PENALTY_NM = 5;

/** From this far out, a line to a station on the same beach clears the bends of the shore. */
const SEAWARD_OFFSET_NM = 3;

/** Matches a name such as "Sargent, ICWW", whose listed position can be on the beach. */
const INLAND_WATER_PATTERN =
  /\b(ICWW|Lagoon|River|Creek|Slough|Inside)\b(?!.*(Entrance|Inlet|Jetty))/;

const NO_SEPARATION: Separation = { penaltyNm: 0, isInOtherWater: false };

const stationExposures = new Map<string, Exposure>();

function getStationExposure(
  { lat, lon, name = '' }: NearbyPosition,
  toleranceNm = STATION_TOLERANCE_NM,
): Exposure {
  const key = `${lat},${lon},${toleranceNm}`;
  const exposure = stationExposures.get(key) ?? calculateExposure({ lat, lon }, toleranceNm);
  stationExposures.set(key, exposure);
  return exposure.isOpenSea && INLAND_WATER_PATTERN.test(name) ? { isOpenSea: false } : exposure;
}

/** Returns whether `station` is on the open sea, or in a seaport that is drawn as land. */
export function isStationNearOpenSea(station: NearbyPosition): boolean {
  return getStationExposure(station, SEAPORT_STATION_TOLERANCE_NM).isOpenSea;
}

function calculateLandPenaltyNm(water: Position, target: Position): number {
  const crossings = listCoastCrossings(water, target);
  if (crossings.length === 0) return 0;
  let landFraction = 0;
  for (let index = 0; index < crossings.length; index += 2) {
    landFraction += (crossings[index + 1] ?? 1) - crossings[index]!;
  }
  return (
    CROSSING_PENALTY_NM + PENALTY_PER_LAND_NM * landFraction * calculateDistanceNm(water, target)
  );
}

function calculateSeparation(
  { water, seawardDeg, isOpenSea }: Exposure,
  station: NearbyPosition,
): Separation {
  if (station.distanceNm <= STATION_SITE_RADIUS_NM) return NO_SEPARATION;
  const { water: target = station, isOpenSea: isStationAtSea } = getStationExposure(station);
  // The coastline draws narrow tidal rivers as land, so land in between says nothing about them.
  if (!water) {
    return isStationAtSea
      ? { penaltyNm: RIVER_TO_SEA_PENALTY_NM, isInOtherWater: true }
      : NO_SEPARATION;
  }
  let penaltyNm = calculateLandPenaltyNm(water, target);
  if (penaltyNm > 0 && seawardDeg !== undefined) {
    const offshore = movePosition(water, seawardDeg, SEAWARD_OFFSET_NM);
    const clearestPenaltyNm = Math.min(penaltyNm, calculateLandPenaltyNm(offshore, target));
    penaltyNm = Math.min(OPEN_SEA_PENALTY_FACTOR * clearestPenaltyNm, MAX_OPEN_SEA_PENALTY_NM);
  }
  const isInOtherWater = penaltyNm > 0 && isStationAtSea !== isOpenSea;
  return { penaltyNm: penaltyNm + (isInOtherWater ? OTHER_WATER_PENALTY_NM : 0), isInOtherWater };
}

/**
 * Returns the nearest station in the same water as the position of `exposure`, followed by those
 * that cost at most `toleranceNm` more. `stations` must be in ascending order of distance.
 */
export function rankStationsByWater<Station extends NearbyPosition>(
  exposure: Exposure,
  stations: readonly Station[],
  toleranceNm = 0,
): RankedStation<Station>[] {
  const rankedStations: RankedStation<Station>[] = [];
  let maxCostNm = Infinity;
  let hasUnobstructedStation = false;
  for (const station of stations) {
    if (station.distanceNm > maxCostNm) break;
    // Tracing a line to each of the many bay stations behind a beach would dominate the run time.
    if (hasUnobstructedStation && getStationExposure(station).isOpenSea !== exposure.isOpenSea)
      continue;
    const { penaltyNm, isInOtherWater } = calculateSeparation(exposure, station);
    const costNm = station.distanceNm + penaltyNm;
    rankedStations.push({ station, costNm, isInOtherWater });
    maxCostNm = Math.min(maxCostNm, costNm + toleranceNm);
    hasUnobstructedStation ||= penaltyNm === 0;
  }
  return rankedStations
    .filter(({ costNm }) => costNm <= maxCostNm)
    .sort((first, second) => first.costNm - second.costNm);
}
