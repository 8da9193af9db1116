import type { Trip } from '../records/collections';
import { calculateTripHours } from './tripLog';

const RESERVE_FRACTION = 1 / 3;
// Fouling, load and propellers change efficiency, so old fill-ups say little about today's range.
const MAX_AVERAGED_FILL_UP_COUNT = 10;

type Term = number | undefined;

export type FuelTrip = Pick<
  Trip,
  | 'id'
  | 'startAt'
  | 'startHours'
  | 'endHours'
  | 'distanceNm'
  | 'fuelGal'
  | 'fuelPrice'
  | 'fuelCoverage'
  | 'isPartialFill'
>;

/** A full fill with the partial fills before it, and the totals of the trips that burned them. */
export type FillUp = {
  /** Oldest first. The last one has the full fill. */
  trips: FuelTrip[];
  /** The `startAt` of the last trip. */
  timeMs: number;
  fuelGal: number;
  distanceNm: Term;
  hours: Term;
  cost: Term;
  nmPerGal: Term;
  galPerHour: Term;
};

/** The sum is undefined if any term is. */
function sumTerms(terms: Term[]): Term {
  return terms.reduce<Term>(
    (sum, term) => (sum === undefined || term === undefined ? undefined : sum + term),
    0,
  );
}

/** The quotient is undefined unless both terms are positive. */
function divideTerms(dividend: Term = 0, divisor: Term = 0): Term {
  return dividend > 0 && divisor > 0 ? dividend / divisor : undefined;
}

export function hasFuel({ fuelGal = 0 }: Pick<Trip, 'fuelGal'>): boolean {
  return fuelGal > 0;
}

/** Returns what was paid for the fuel added after `trip`. */
export function calculatePurchaseCost({ fuelGal, fuelPrice }: FuelTrip): Term {
  return fuelGal === undefined || fuelPrice === undefined ? undefined : fuelGal * fuelPrice;
}

function buildFillUp(trips: FuelTrip[], timeMs: number): FillUp {
  const fuelGal = trips.reduce((sum, trip) => sum + (trip.fuelGal ?? 0), 0);
  const distanceNm = sumTerms(trips.map((trip) => trip.distanceNm));
  const hours = sumTerms(trips.map(calculateTripHours));
  return {
    trips,
    timeMs,
    fuelGal,
    distanceNm,
    hours,
    cost: sumTerms(trips.filter(hasFuel).map(calculatePurchaseCost)),
    nmPerGal: divideTerms(distanceNm, fuelGal),
    galPerHour: divideTerms(fuelGal, hours),
  };
}

/** Groups one boat's `trips`, oldest first, by the full fill that covers them. */
export function calculateFillUps(trips: readonly FuelTrip[]): FillUp[] {
  const fillUps: FillUp[] = [];
  let pendingTrips: FuelTrip[] = [];

  for (const trip of trips) {
    const previousTrip = pendingTrips.at(-1);
    const followsUnfueledTrip = previousTrip !== undefined && !hasFuel(previousTrip);
    // Fuel for this trip alone implies an unlogged fill before it, which covered the earlier trips.
    if (hasFuel(trip) && followsUnfueledTrip && trip.fuelCoverage !== 'sinceLastFill') {
      pendingTrips = [];
    }
    pendingTrips.push(trip);
    if (hasFuel(trip) && !trip.isPartialFill) {
      fillUps.push(buildFillUp(pendingTrips, trip.startAt));
      pendingTrips = [];
    }
  }
  return fillUps;
}

/** Counts the trips that follow the last one with fuel. `trips` are oldest first. */
export function countTripsSinceLastFill(trips: readonly FuelTrip[]): number {
  return trips.length - 1 - trips.findLastIndex(hasFuel);
}

/** Returns the last fill that follows a trip with no fuel and does not say what it covers. */
export function findAmbiguousFill<Item extends FuelTrip>(trips: readonly Item[]): Item | undefined {
  return trips.findLast(
    (trip, index) => hasFuel(trip) && !trip.fuelCoverage && !hasFuel(trips[index - 1] ?? trip),
  );
}

export type TripFuel = { fillUp: FillUp; cost: Term };

function calculateCostShare(trip: FuelTrip, { trips, cost, distanceNm }: FillUp): Term {
  if (trips.length === 1) return cost;
  if (cost === undefined || trip.distanceNm === undefined || !distanceNm) return undefined;
  return (cost * trip.distanceNm) / distanceNm;
}

/** Maps the id of each covered trip to its fill-up and its share, by distance, of the cost. */
export function indexFuelByTrip(fillUps: readonly FillUp[]): Map<string, TripFuel> {
  return new Map(
    fillUps.flatMap((fillUp) =>
      fillUp.trips.map((trip) => [trip.id, { fillUp, cost: calculateCostShare(trip, fillUp) }]),
    ),
  );
}

/** Divides totals over the recent fill-ups, so that a short trip weighs less than a long one. */
export function calculateAverageEfficiency(fillUps: readonly FillUp[]) {
  const getRecentFillUps = (ratioName: 'nmPerGal' | 'galPerHour') =>
    fillUps.filter((fillUp) => fillUp[ratioName] !== undefined).slice(-MAX_AVERAGED_FILL_UP_COUNT);
  const sumField = (items: FillUp[], name: 'distanceNm' | 'fuelGal' | 'hours') =>
    sumTerms(items.map((item) => item[name]));

  const withDistance = getRecentFillUps('nmPerGal');
  const withHours = getRecentFillUps('galPerHour');
  return {
    nmPerGal: divideTerms(sumField(withDistance, 'distanceNm'), sumField(withDistance, 'fuelGal')),
    galPerHour: divideTerms(sumField(withHours, 'fuelGal'), sumField(withHours, 'hours')),
    /** The number of fill-ups in `nmPerGal`. */
    fillUpCount: withDistance.length,
  };
}

/** Returns the distance on a full tank that leaves one third of it in reserve. */
export function calculateRangeNm(fuelCapacityGal: Term, nmPerGal: Term): Term {
  if (fuelCapacityGal === undefined || nmPerGal === undefined) return undefined;
  return fuelCapacityGal * (1 - RESERVE_FRACTION) * nmPerGal;
}
