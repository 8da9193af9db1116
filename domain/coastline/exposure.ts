import { calculateBearingDeg, movePosition, type Position } from '../geo';
import { findNearestCoast, listCoastCrossings } from './coast';
import { isOnLand } from './land';

export type Exposure = {
  /** The position itself, or the water beside it. Absent farther inland. */
  water?: Position;
  /** False in a bay, a sound or a river, however large, and on land. */
  isOpenSea: boolean;
  /** The direction away from land, on the open sea. */
  seawardDeg?: number;
};

/** `rayCount` adjacent rays, 22.5° apart, that cross no coast within `lengthNm`. */
type Sector = { rayCount: number; lengthNm: number };

const RAY_COUNT = 16;
const RAY_SPACING_DEG = 360 / RAY_COUNT;
const SHORT_RAY_LENGTH_NM = 4;

// Shorter rays would count Chesapeake Bay and Nantucket Sound as open sea.
const OPEN_SEA_SECTOR: Sector = { rayCount: 4, lengthNm: 60 };

// A single ray can pass through an inlet.
const WAVE_FETCH_SECTOR: Sector = { rayCount: 2, lengthNm: 15 };

/** The usual error of the bundled coastline. */
const SHORE_TOLERANCE_NM = 0.1;
const SHORE_CLEARANCE_NM = 0.02;

/** Returns `position` if it is on water, otherwise the nearest water within `radiusNm`. */
function findNearestWater(position: Position, radiusNm = SHORE_TOLERANCE_NM): Position | undefined {
  if (!isOnLand(position)) return position;
  const coast = findNearestCoast(position, radiusNm);
  if (!coast) return undefined;
  // At the tip of a creek, straight ahead is land again.
  const bearingDeg = calculateBearingDeg(position, coast);
  for (let turnDeg = 0; turnDeg < 360; turnDeg += RAY_SPACING_DEG) {
    const candidate = movePosition(coast, bearingDeg + turnDeg, SHORE_CLEARANCE_NM);
    if (!isOnLand(candidate)) return candidate;
  }
  return undefined;
}

/** Returns the middle bearing of the widest open sector at `water`, if that is at least `sector`. */
function findOpenSectorBearingDeg(water: Position, sector: Sector): number | undefined {
  const resultsByRay: boolean[] = [];
  // Most rays end at a nearby shore, which a short ray finds for less.
  const isRayOpen = (rayIndex: number) =>
    (resultsByRay[rayIndex % RAY_COUNT] ??= [SHORT_RAY_LENGTH_NM, sector.lengthNm].every(
      (lengthNm) =>
        listCoastCrossings(water, movePosition(water, rayIndex * RAY_SPACING_DEG, lengthNm))
          .length === 0,
    ));

  // Every sector that is wide enough contains one of these rays.
  const probeRayIndexes = Array.from(
    { length: RAY_COUNT / sector.rayCount },
    (_, index) => index * sector.rayCount,
  );
  if (!probeRayIndexes.some(isRayOpen)) return undefined;

  let widest = { firstRayIndex: 0, rayCount: 0 };
  for (let firstRayIndex = 0; firstRayIndex < RAY_COUNT; firstRayIndex++) {
    let rayCount = 0;
    while (rayCount < RAY_COUNT && isRayOpen(firstRayIndex + rayCount)) rayCount++;
    if (rayCount > widest.rayCount) widest = { firstRayIndex, rayCount };
    firstRayIndex += rayCount;
  }
  if (widest.rayCount < sector.rayCount) return undefined;
  return ((widest.firstRayIndex + Math.floor(widest.rayCount / 2)) % RAY_COUNT) * RAY_SPACING_DEG;
}

/** Land within `shoreToleranceNm` of the coast counts as the water beside it. */
export function calculateExposure(position: Position, shoreToleranceNm?: number): Exposure {
  const water = findNearestWater(position, shoreToleranceNm);
  const seawardDeg = water && findOpenSectorBearingDeg(water, OPEN_SEA_SECTOR);
  return { water, seawardDeg, isOpenSea: seawardDeg !== undefined };
}

/**
 * Returns whether land within 15 nm keeps open-water waves from `position`. True on land too, since
 * the coastline draws narrow rivers as land. Sheltered water can still have a dangerous chop.
 */
export function isShelteredWater(position: Position): boolean {
  const water = findNearestWater(position);
  return !water || findOpenSectorBearingDeg(water, WAVE_FETCH_SECTOR) === undefined;
}
