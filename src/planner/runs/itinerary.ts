import { calculateRangeNm } from '@domain/boats/fuelEfficiency';
import { doesLineCrossLand } from '@domain/coastline/coast';
import { HOUR_MS } from '@domain/durations';
import { calculateBearingDeg, calculateDistanceNm, normalizeLon, type Position } from '@domain/geo';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import { interpolateLinear } from '@domain/numbers';
import type { RecordFields } from '@domain/records/collections';
import type { TimeRange } from '@domain/time/timeRange';
import { getLocationTimeZone } from '@domain/time/timeZones';
import type { Visit } from '../forecast/assessment';
import type { Site } from '../forecast/sites';

export type RunValues = RecordFields<'runs'>;

export type RunTimes = Pick<RunValues, 'departAt' | 'returnAt'>;

export type Leg = { from: Position; to: Position; distanceNm: number };

/** A short stretch of the way out. `startNm` and `endNm` are measured from the dock. */
type Segment = { site: Site; headingDeg: number; startNm: number; endNm: number };

type RunPart = TimeRange & { visits: Visit[] };

type Itinerary = { out: RunPart; fishing: RunPart; home: RunPart };

/** A third of a forecast cell. */
const MAX_SEGMENT_LENGTH_NM = 5;

export function getDock({ dockLat, dockLon }: RunValues): Position {
  return { lat: dockLat, lon: dockLon };
}

export function getDestination({ destinationLat, destinationLon }: RunValues): Position {
  return { lat: destinationLat, lon: destinationLon };
}

/** Every time of a run is shown on the dock's clock. */
export function getRunTimeZone(run: RunValues): string {
  return getLocationTimeZone(getDock(run));
}

export function listRoutePoints(run: RunValues): Position[] {
  return [getDock(run), ...run.waypoints, getDestination(run)];
}

export function listLegs(points: readonly Position[]): Leg[] {
  return points.slice(1).map((to, index) => {
    const from = points[index]!;
    return { from, to, distanceNm: calculateDistanceNm(from, to) };
  });
}

function interpolateLeg({ from, to }: Leg, fraction: number): Position {
  return {
    lat: interpolateLinear(from.lat, to.lat, fraction),
    lon: normalizeLon(from.lon + fraction * normalizeLon(to.lon - from.lon)),
  };
}

export function doesLegCrossLand({ from, to }: Leg): boolean {
  return doesLineCrossLand(from, to);
}

function listSegments(legs: readonly Leg[]): Segment[] {
  const segments: Segment[] = [];
  for (const leg of legs) {
    const count = Math.ceil(leg.distanceNm / MAX_SEGMENT_LENGTH_NM);
    for (let index = 0; index < count; index++) {
      const start = interpolateLeg(leg, index / count);
      const end = interpolateLeg(leg, (index + 1) / count);
      const startNm = segments.at(-1)?.endNm ?? 0;
      segments.push({
        site: { ...interpolateLeg(leg, (index + 0.5) / count), path: [start, end] },
        headingDeg: calculateBearingDeg(start, end),
        startNm,
        endNm: startNm + leg.distanceNm / count,
      });
    }
  }
  return segments;
}

// An assessor reads each site once, so the itineraries of one run must share their sites.
const getRoute = memoizeByIdentity((run: RunValues) => {
  const segments = listSegments(listLegs(listRoutePoints(run)));
  const destination: Site = getDestination(run);
  return { segments, destination, sites: [...segments.map(({ site }) => site), destination] };
});

/** The result keeps its identity as long as `run` does. */
export function listRunSites(run: RunValues): Site[] {
  return getRoute(run).sites;
}

export function calculateRoundTripNm(run: RunValues): number {
  return 2 * listLegs(listRoutePoints(run)).reduce((sum, { distanceNm }) => sum + distanceNm, 0);
}

/** Returns the time under way, out and home. */
export function calculateRunningTimeMs(run: RunValues): number {
  return (calculateRoundTripNm(run) / run.cruiseSpeedKt) * HOUR_MS;
}

/** Returns where the boat is at each time, if it makes `run` at `times`. */
export function createItinerary(run: RunValues, times: RunTimes = run): Itinerary {
  const { segments, destination } = getRoute(run);
  const { departAt } = times;
  const msPerNm = HOUR_MS / run.cruiseSpeedKt;
  const oneWayMs = calculateRunningTimeMs(run) / 2;
  // Edits on two phones can merge into a run that is too short for its route.
  const returnAt = Math.max(times.returnAt, departAt + 2 * oneWayMs);
  const fishingRange = { startMs: departAt + oneWayMs, endMs: returnAt - oneWayMs };

  const outVisits = segments.map(({ site, headingDeg, startNm, endNm }) => ({
    site,
    headingDeg,
    startMs: departAt + startNm * msPerNm,
    endMs: departAt + endNm * msPerNm,
  }));
  const homeVisits = segments.map(({ site, headingDeg, startNm, endNm }) => ({
    site,
    headingDeg: (headingDeg + 180) % 360,
    startMs: returnAt - endNm * msPerNm,
    endMs: returnAt - startNm * msPerNm,
  }));
  return {
    out: { startMs: departAt, endMs: fishingRange.startMs, visits: outVisits },
    fishing: { ...fishingRange, visits: [{ site: destination, ...fishingRange }] },
    home: { startMs: fishingRange.endMs, endMs: returnAt, visits: homeVisits },
  };
}

export function listRunVisits(run: RunValues, times: RunTimes = run): Visit[] {
  const { out, fishing, home } = createItinerary(run, times);
  return [...out.visits, ...fishing.visits, ...home.visits];
}

export type FuelPlan = {
  runningGal: number;
  totalGal: number;
  /** Absent if the capacity is unknown. `usableGal` leaves the reserve untouched. */
  tank?: {
    capacityGal: number;
    usableGal: number;
    status: 'keepsReserve' | 'usesReserve' | 'exceedsTank';
  };
};

/** Assumes a full tank at departure. Returns undefined if the run has no fuel economy. */
export function calculateFuelPlan(run: RunValues, capacityGal?: number): FuelPlan | undefined {
  if (run.nmPerGal === undefined) return undefined;
  const runningGal = calculateRoundTripNm(run) / run.nmPerGal;
  const totalGal = runningGal + (run.fishingFuelGal ?? 0);
  if (capacityGal === undefined) return { runningGal, totalGal };

  const usableGal = calculateRangeNm(capacityGal, run.nmPerGal)! / run.nmPerGal;
  const shortfallStatus = totalGal > capacityGal ? 'exceedsTank' : 'usesReserve';
  const status = totalGal > usableGal ? shortfallStatus : 'keepsReserve';
  return { runningGal, totalGal, tank: { capacityGal, usableGal, status } };
}
