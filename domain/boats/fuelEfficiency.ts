const RESERVE_FRACTION = 1 / 3;

// Fouling, load and propellers change efficiency, so old fill-ups say little about today's range.
export const MAX_AVERAGED_FILL_UP_COUNT = 10;

type Term = number | undefined;

/** A trip, or fuel that was added apart from one. */
export type FuelEntry = {
  collection: 'trips' | 'fuelPurchases';
  id: string;
  /** The start of a trip. */
  timeMs: number;
  distanceNm?: number;
  hours?: number;
  fuelGal?: number;
  /** What was paid for `fuelGal`. */
  cost?: number;
};

/** The totals of some fuel, and of the trips that burned it. */
export type FuelTotals = {
  /** Oldest first. */
  trips: FuelEntry[];
  fuelGal: number;
  distanceNm: Term;
  hours: Term;
  cost: Term;
  nmPerGal: Term;
  galPerHour: Term;
};

type Quantities = Pick<FuelEntry, 'distanceNm' | 'hours' | 'fuelGal' | 'cost'>;

/** The sum is undefined if any term is. */
function sumField(items: readonly Quantities[], name: keyof Quantities): Term {
  let sum = 0;
  for (const item of items) {
    const term = item[name];
    if (term === undefined) return undefined;
    sum += term;
  }
  return sum;
}

/** The quotient is undefined unless both terms are positive. */
export function divideIfPositive(dividend: Term = 0, divisor: Term = 0): Term {
  return dividend > 0 && divisor > 0 ? dividend / divisor : undefined;
}

export function hasFuel({ fuelGal = 0 }: { fuelGal?: number }): boolean {
  return fuelGal > 0;
}

export function isTrip({ collection }: FuelEntry): boolean {
  return collection === 'trips';
}

/** Returns what was paid for the fuel added after a trip, rounded to the cent. */
export function calculatePurchaseCost(trip: { fuelGal?: number; fuelPrice?: number }): Term {
  const { fuelGal, fuelPrice } = trip;
  if (fuelGal === undefined || fuelPrice === undefined) return undefined;
  return Math.round(fuelGal * fuelPrice * 100) / 100;
}

export function calculateFuelTotals(entries: readonly FuelEntry[]): FuelTotals {
  const trips = entries.filter(isTrip);
  const fuelGal = entries.reduce((sum, entry) => sum + (entry.fuelGal ?? 0), 0);
  const distanceNm = sumField(trips, 'distanceNm');
  const hours = sumField(trips, 'hours');
  return {
    trips,
    fuelGal,
    distanceNm,
    hours,
    cost: sumField(entries.filter(hasFuel), 'cost'),
    nmPerGal: divideIfPositive(distanceNm, fuelGal),
    galPerHour: divideIfPositive(fuelGal, hours),
  };
}

export type TripFuel = { fillUp: FuelTotals; cost: Term };

function calculateCostShare(trip: FuelEntry, { trips, cost, distanceNm }: FuelTotals): Term {
  if (trips.length === 1) return cost;
  if (cost === undefined || trip.distanceNm === undefined || !distanceNm) return undefined;
  return (cost * trip.distanceNm) / distanceNm;
}

/** Maps the id of each covered trip to its fill-up and its share, by distance, of the cost. */
export function indexFuelByTrip(fillUps: readonly FuelTotals[]): Map<string, TripFuel> {
  return new Map(
    fillUps.flatMap((fillUp) =>
      fillUp.trips.map((trip) => [trip.id, { fillUp, cost: calculateCostShare(trip, fillUp) }]),
    ),
  );
}

/**
 * Divides totals over the recent fill-ups, so that a short trip weighs less than a long one. It
 * leaves out those whose trips the user has yet to confirm.
 */
export function calculateAverageEfficiency(
  fillUps: readonly (FuelTotals & { isConfirmed: boolean })[],
) {
  const getRecentFillUps = (ratioName: 'nmPerGal' | 'galPerHour') =>
    fillUps
      .filter((fillUp) => fillUp.isConfirmed && fillUp[ratioName] !== undefined)
      .slice(-MAX_AVERAGED_FILL_UP_COUNT);

  const withDistance = getRecentFillUps('nmPerGal');
  const withHours = getRecentFillUps('galPerHour');
  return {
    nmPerGal: divideIfPositive(
      sumField(withDistance, 'distanceNm'),
      sumField(withDistance, 'fuelGal'),
    ),
    galPerHour: divideIfPositive(sumField(withHours, 'fuelGal'), sumField(withHours, 'hours')),
    /** The number of fill-ups in `nmPerGal`. */
    fillUpCount: withDistance.length,
  };
}

/** Returns the distance on a full tank that leaves one third of it in reserve. */
export function calculateRangeNm(fuelCapacityGal: Term, nmPerGal: Term): Term {
  if (fuelCapacityGal === undefined || nmPerGal === undefined) return undefined;
  return fuelCapacityGal * (1 - RESERVE_FRACTION) * nmPerGal;
}
