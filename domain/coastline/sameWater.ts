import { calculateDistanceNm, movePosition, type Position } from '../geo';
import { listCoastCrossings } from './coast';
import { findNearestWater, findSeawardBearingDeg } from './exposure';

type NearbyPosition = Position & { distanceNm: number };

export type RankedStation<Station> = {
  station: Station;
  /** The distance, plus penalties for the land in between. */
  costNm: number;
  /** True if land lies in between, with open sea on one side only. */
  isInOtherWater: boolean;
};

type Separation = { penaltyNm: number; isInOtherWater: boolean };
type StationSite = { water: Position; isOnOpenSea: boolean };

/** A position this near a station is at the station, on whichever side of the coast it is drawn. */
export const STATION_SITE_RADIUS_NM = 0.1;

/** Most stations are on the shore, and many are listed only to 0.1 minute of arc. */
const STATION_TOLERANCE_NM = 0.3;

// `benchmarks/stationChoice.ts` measures the effect of these values.
const CROSSING_PENALTY_NM = 0.5;
const PENALTY_PER_LAND_NM = 4;
/** In a bay, land in between is usually a point or a bend. At sea it is a barrier. */
const OPEN_SEA_PENALTY_FACTOR = 8;
const OTHER_WATER_PENALTY_NM = 30;
/** Lower, because a position on land can be behind a beach as well as on a river. */
const RIVER_TO_SEA_PENALTY_NM = 5;

/** From this far out, a line to a station on the same beach clears the bends of the shore. */
const SEAWARD_OFFSET_NM = 3;

const NO_SEPARATION: Separation = { penaltyNm: 0, isInOtherWater: false };

const sitesByCoordinates = new Map<string, StationSite>();

function getStationSite({ lat, lon }: Position): StationSite {
  const coordinates = `${lat},${lon}`;
  let site = sitesByCoordinates.get(coordinates);
  if (!site) {
    const water = findNearestWater({ lat, lon }, STATION_TOLERANCE_NM);
    const isOnOpenSea = water !== undefined && findSeawardBearingDeg(water) !== undefined;
    site = { water: water ?? { lat, lon }, isOnOpenSea };
    sitesByCoordinates.set(coordinates, site);
  }
  return site;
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

function createSeparationCalculator(position: Position): (site: StationSite) => Separation {
  const water = findNearestWater(position);
  // The coastline draws most tidal rivers as land, so land in between says nothing about them.
  if (!water) {
    return ({ isOnOpenSea }) =>
      isOnOpenSea ? { penaltyNm: RIVER_TO_SEA_PENALTY_NM, isInOtherWater: true } : NO_SEPARATION;
  }
  const seawardDeg = findSeawardBearingDeg(water);
  const isOnOpenSea = seawardDeg !== undefined;
  const origins = isOnOpenSea
    ? [water, movePosition(water, seawardDeg, SEAWARD_OFFSET_NM)]
    : [water];
  const factor = isOnOpenSea ? OPEN_SEA_PENALTY_FACTOR : 1;
  return (site) => {
    const landPenaltyNm =
      factor * Math.min(...origins.map((origin) => calculateLandPenaltyNm(origin, site.water)));
    const isInOtherWater = landPenaltyNm > 0 && site.isOnOpenSea !== isOnOpenSea;
    return {
      penaltyNm: landPenaltyNm + (isInOtherWater ? OTHER_WATER_PENALTY_NM : 0),
      isInOtherWater,
    };
  };
}

/**
 * Returns the station that is nearest to `position` in the same water, followed by those that cost
 * at most `toleranceNm` more. `stations` must be in ascending order of distance.
 */
export function rankStationsByWater<Station extends NearbyPosition>(
  position: Position,
  stations: readonly Station[],
  toleranceNm = 0,
): RankedStation<Station>[] {
  if (stations.length === 0) return [];
  const calculateSeparation = createSeparationCalculator(position);
  const rankedStations: RankedStation<Station>[] = [];
  let maxCostNm = Infinity;
  for (const station of stations) {
    if (station.distanceNm > maxCostNm) break;
    const { penaltyNm, isInOtherWater } =
      station.distanceNm <= STATION_SITE_RADIUS_NM
        ? NO_SEPARATION
        : calculateSeparation(getStationSite(station));
    const costNm = station.distanceNm + penaltyNm;
    rankedStations.push({ station, costNm, isInOtherWater });
    maxCostNm = Math.min(maxCostNm, costNm + toleranceNm);
  }
  return rankedStations
    .filter(({ costNm }) => costNm <= maxCostNm)
    .sort((first, second) => first.costNm - second.costNm);
}
