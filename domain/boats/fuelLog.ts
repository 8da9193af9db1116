import { strToU8 } from 'fflate';
import { calculateChecksum } from '../checksum';
import { MINUTE_MS } from '../durations';
import type { Boat, LiveRecord, Trip } from '../records/collections';
import { listEngines, type Engine, type MeterReading } from './engines';
import {
  calculateFuelTotals,
  calculatePurchaseCost,
  hasFuel,
  indexFuelByTrip,
  isTrip,
  MAX_AVERAGED_FILL_UP_COUNT,
  type FuelEntry,
  type FuelTotals,
} from './fuelEfficiency';
import { calculateTripHours, getEndedTrips, resolveTrips } from './tripLog';

// Fuel bought within both of these from the start or end of a trip was bought at its dock.
const MAX_DOCK_DURATION_MS = 15 * MINUTE_MS;
const MAX_DOCK_TRIP_FRACTION = 0.1;

export type FuelPurchase = LiveRecord<'fuelPurchases'>;

/** A stored trip, or the values of its form. */
export type TripDraft = Partial<Trip> & Pick<Trip, 'id' | 'startAt' | 'createdAt'>;

type PurchaseDraft = Partial<FuelPurchase> & Pick<FuelPurchase, 'id' | 'purchasedAt'>;

export type LogEntry = FuelEntry &
  Pick<Trip, 'isPartialFill' | 'fuelTripCount' | 'fuelChecksum'> & {
    trip?: TripDraft;
    /** A purchase that covers an unknown part of a trip. It counts as a partial fill. */
    isMidTrip?: boolean;
  };

/** A full fill, with the partial fills before it and the trips that burned their fuel. */
export type FillUp = FuelTotals & {
  fill: LogEntry;
  /** Everything since the previous full fill, oldest first. The last one is `fill`. */
  entries: LogEntry[];
  /** False if the user has not said which of the present `entries` the fuel covers. */
  isConfirmed: boolean;
};

/** The records, of any boats, that determine fuel efficiency. */
type FuelRecords = {
  trips: readonly Trip[];
  tracks: readonly LiveRecord<'tracks'>[];
  fuelPurchases: readonly FuelPurchase[];
  meterReadings: readonly MeterReading[];
  lastTripDeletionMs: number;
};

export function createTripEntry(trip: TripDraft, engines: readonly Engine[]): LogEntry {
  return {
    collection: 'trips',
    id: trip.id,
    timeMs: trip.startAt,
    distanceNm: trip.distanceNm,
    hours: calculateTripHours(trip, engines),
    fuelGal: trip.fuelGal,
    cost: calculatePurchaseCost(trip),
    isPartialFill: trip.isPartialFill,
    fuelTripCount: trip.fuelTripCount,
    fuelChecksum: trip.fuelChecksum,
    trip,
  };
}

export function createPurchaseEntry(purchase: PurchaseDraft): LogEntry {
  return {
    collection: 'fuelPurchases',
    id: purchase.id,
    timeMs: purchase.purchasedAt,
    fuelGal: purchase.fuelGal,
    cost: purchase.cost,
    isPartialFill: purchase.isPartialFill,
    fuelTripCount: purchase.fuelTripCount,
    fuelChecksum: purchase.fuelChecksum,
  };
}

/** Also sets `isMidTrip`. Fuel bought during a trip precedes it, unless bought at its very end. */
function sortEntries(entries: LogEntry[], activeTripStartMs = Infinity): LogEntry[] {
  entries.sort(
    (first, second) =>
      first.timeMs - second.timeMs ||
      (first.trip?.createdAt ?? 0) - (second.trip?.createdAt ?? 0) ||
      (first.id < second.id ? -1 : 1),
  );
  const sortedEntries: LogEntry[] = [];
  for (const entry of entries) {
    const { startAt = 0, endAt = startAt } = sortedEntries.at(-1)?.trip ?? {};
    const marginMs = Math.min(MAX_DOCK_DURATION_MS, MAX_DOCK_TRIP_FRACTION * (endAt - startAt));
    if (isTrip(entry)) {
      sortedEntries.push(entry);
    } else if (entry.timeMs < endAt - marginMs) {
      sortedEntries.splice(-1, 0, { ...entry, isMidTrip: entry.timeMs > startAt + marginMs });
    } else {
      const isMidTrip = entry.timeMs > activeTripStartMs + MAX_DOCK_DURATION_MS;
      sortedEntries.push({ ...entry, isMidTrip });
    }
  }
  return sortedEntries;
}

function isFullFill(entry: LogEntry): boolean {
  return hasFuel(entry) && !entry.isPartialFill && !entry.isMidTrip;
}

export function calculateFuelChecksum(entries: readonly LogEntry[]): number {
  return calculateChecksum(strToU8(entries.map(({ id }) => id).join(' ')));
}

/** Fuel for one trip alone implies an unlogged fill before it, which covered the earlier trips. */
function startsWithFullTank(entry: LogEntry, index: number, trips: LogEntry[]): boolean {
  const followsUnfueledTrip = !hasFuel(trips[index - 1] ?? entry);
  return hasFuel(entry) && followsUnfueledTrip && entry.trip?.fuelCoverage !== 'sinceLastFill';
}

/** Returns those of a fill-up's `entries` that it covers. `tripCount` is the user's answer. */
export function selectCoveredEntries(entries: LogEntry[], tripCount?: number): LogEntry[] {
  if (tripCount === 0) return [];
  const trips = entries.filter(isTrip);
  const startIndex =
    tripCount === undefined ? trips.findLastIndex(startsWithFullTank) : trips.length - tripCount;
  const firstTrip = startIndex > 0 ? trips[startIndex] : undefined;
  if (!firstTrip) return entries;
  // Fuel bought during `firstTrip` is sorted before it.
  return entries.slice(
    entries.findIndex((entry) => entry === firstTrip || entry.timeMs > firstTrip.timeMs),
  );
}

/** For a fill from release 1.0, which has no checksum. It errs toward asking again. */
function mayHaveChangedSince(answeredAt: number, entries: LogEntry[], lastDeletionMs: number) {
  const isAnyLater = entries.slice(0, -1).some(({ trip }) => {
    const { startAt = 0, boatId = 0, fuelGal = 0 } = trip?.editedAt ?? {};
    return !trip || Math.max(trip.createdAt, startAt, boatId, fuelGal) > answeredAt;
  });
  // No trip was deleted from between trips whose readings follow each other.
  const areContiguous = entries
    .slice(1)
    .every(({ trip }, index) => (trip?.startHours ?? NaN) === entries[index]?.trip?.endHours);
  return isAnyLater || (lastDeletionMs > answeredAt && !areContiguous);
}

function isFillConfirmed(
  fill: LogEntry,
  entries: LogEntry[],
  covered: LogEntry[],
  lastDeletionMs: number,
): boolean {
  const { trip, fuelChecksum } = fill;
  if (covered.length === 0 || (covered.length === 1 && trip?.fuelCoverage === 'trip')) return true;
  if (fuelChecksum !== undefined) return fuelChecksum === calculateFuelChecksum(entries);
  if (entries.length === 1) return true;

  const isAnswered = covered.length === entries.length || covered[0]?.trip?.fuelCoverage;
  if (!trip || !isAnswered) return false;
  const answeredAt = trip.editedAt?.fuelCoverage ?? trip.updatedAt ?? 0;
  return !mayHaveChangedSince(answeredAt, covered, lastDeletionMs);
}

function calculateFillUps(sortedEntries: LogEntry[], lastDeletionMs: number): FillUp[] {
  const fillUps: FillUp[] = [];
  let lastWithTrips: { fillUp: FillUp; covered: LogEntry[] } | undefined;
  let startIndex = 0;
  sortedEntries.forEach((fill, index) => {
    if (!isFullFill(fill)) return;
    const entries = sortedEntries.slice(startIndex, index + 1);
    startIndex = index + 1;
    const covered = selectCoveredEntries(entries, fill.fuelTripCount);
    const isConfirmed = isFillConfirmed(fill, entries, covered, lastDeletionMs);
    const totals = calculateFuelTotals(isConfirmed ? covered : [fill]);
    const fillUp = { ...totals, fill, entries, isConfirmed };
    fillUps.push(fillUp);

    if (entries.some(isTrip)) {
      lastWithTrips = { fillUp, covered };
    } else if (lastWithTrips?.fillUp.isConfirmed && isConfirmed) {
      // Fuel with no trip since an earlier fill shows that the tank was not full then.
      lastWithTrips.covered = [...lastWithTrips.covered, ...covered];
      Object.assign(lastWithTrips.fillUp, calculateFuelTotals(lastWithTrips.covered));
    }
  });
  return fillUps;
}

/** Returns a boat's ended trips, its fuel entries and its fill-ups, all oldest first. */
export function calculateFuelLog(boat: Boat | undefined, records: FuelRecords) {
  const isOfBoat = ({ boatId }: { boatId: string }) => boatId === boat?.id;
  const engines = boat ? listEngines(boat, records.meterReadings) : [];
  const trips = resolveTrips(getEndedTrips(boat?.id, records.trips), records);
  // A recording that precedes an ended trip was abandoned, such as on a lost phone.
  const lastTripStartMs = trips.at(-1)?.startAt ?? -Infinity;
  const activeTripStartMs = records.trips.find(
    (trip) => isOfBoat(trip) && trip.state === 'active' && trip.startAt > lastTripStartMs,
  )?.startAt;
  const tripEntries = trips.map((trip) => createTripEntry(trip, engines));
  const purchaseEntries = records.fuelPurchases.filter(isOfBoat).map(createPurchaseEntry);
  const entries = sortEntries([...tripEntries, ...purchaseEntries], activeTripStartMs);
  const fillUps = calculateFillUps(entries, records.lastTripDeletionMs);
  return { trips, entries, fillUps, fuelByTripId: indexFuelByTrip(fillUps), activeTripStartMs };
}

export type FuelLog = ReturnType<typeof calculateFuelLog>;

/** Returns the entries of `log` with `draft`, which replaces its stored version. */
function insertDraft(log: FuelLog, draft: LogEntry) {
  const otherEntries = log.entries.filter(({ id }) => id !== draft.id);
  const entries = sortEntries([...otherEntries, draft], log.activeTripStartMs);
  return { entries, draftIndex: entries.findIndex(({ id }) => id === draft.id) };
}

/** Returns the entries since the full fill before `draft`, ending with `draft`. */
export function listEntriesSinceLastFill(log: FuelLog, draft: LogEntry): LogEntry[] {
  const { entries, draftIndex } = insertDraft(log, draft);
  const lastFillIndex = entries.slice(0, draftIndex).findLastIndex(isFullFill);
  return entries.slice(lastFillIndex + 1, draftIndex + 1);
}

/** True if two consecutive entries are a trip, and a purchase during it or after it. */
function isTripPurchasePair(first: LogEntry | undefined, second: LogEntry | undefined): boolean {
  if (!first || !second || isTrip(first) === isTrip(second)) return false;
  return isTrip(first) ? !second.isMidTrip : !!first.isMidTrip;
}

/** Returns the purchase made during or next after a trip, or that trip of a purchase if it has fuel. */
export function findAdjacentFuel(log: FuelLog, draft: LogEntry): LogEntry | undefined {
  const { entries, draftIndex } = insertDraft(log, draft);
  const [previous, entry, next] = [-1, 0, 1].map((offset) => entries[draftIndex + offset]);
  if (next && hasFuel(next) && isTripPurchasePair(entry, next)) return next;
  return previous && hasFuel(previous) && isTripPurchasePair(previous, entry)
    ? previous
    : undefined;
}

/** Counts the trips before the last of `entries` since the latest one with fuel. */
export function countUnfueledTrips(entries: readonly LogEntry[]): number {
  const earlierTrips = entries.slice(0, -1).filter(isTrip);
  return earlierTrips.length - 1 - earlierTrips.findLastIndex(hasFuel);
}

/** Returns the latest unconfirmed fill-up of those that are recent enough to affect the range. */
export function findUnconfirmedFillUp(fillUps: readonly FillUp[]): FillUp | undefined {
  return fillUps.slice(-MAX_AVERAGED_FILL_UP_COUNT).findLast(({ isConfirmed }) => !isConfirmed);
}
