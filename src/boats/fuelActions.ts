import { calculatePurchaseCost, hasFuel, isTrip } from '@domain/boats/fuelEfficiency';
import {
  calculateFuelChecksum,
  findAdjacentFuel,
  type FillUp,
  type FuelLog,
  type LogEntry,
} from '@domain/boats/fuelLog';
import type { Trip } from '@domain/records/collections';
import { formatInstantDate } from '@domain/time/timeText';
import { formatQuantity } from '@domain/units';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecord, saveDerivedValues, updateRecord } from '@/store/records';
import { getFuelLog } from './boatRecords';

const CLEARED_FUEL_FIELDS = {
  fuelGal: undefined,
  fuelPrice: undefined,
  isPartialFill: undefined,
  fuelCoverage: undefined,
  fuelTripCount: undefined,
  fuelChecksum: undefined,
};

/** States that the latest `fuelTripCount` of the present trips of a fill-up burned its fuel. */
export function saveFuelCoverage(
  store: AppStore,
  { fill, entries }: FillUp,
  fuelTripCount: number,
): Promise<void> {
  const fuelChecksum = calculateFuelChecksum(entries);
  return updateRecord(store, fill.collection, fill.id, { fuelTripCount, fuelChecksum });
}

/**
 * If saving `draft` would put the fuel of a trip next to a purchase, asks whether they are the same.
 * Resolves to the other entry if they are.
 */
export async function confirmDuplicateFuel(
  store: AppStore,
  log: FuelLog,
  draft: LogEntry,
): Promise<LogEntry | undefined | 'cancelled'> {
  const findCandidate = (entry: LogEntry | undefined) =>
    entry && hasFuel(entry) ? findAdjacentFuel(log, entry) : undefined;
  const candidate = findCandidate(draft);
  const previousCandidate = findCandidate(log.entries.find(({ id }) => id === draft.id));
  if (!candidate || candidate.id === previousCandidate?.id) return undefined;

  const { clock, dialogs } = store.services;
  const amountText = formatQuantity('volume', candidate.fuelGal, getProfile(store).units);
  const dateText = formatInstantDate(candidate.timeMs, clock.getTimeZone());
  const answer = await dialogs.showDialog({
    title: 'Is this the same fuel?',
    message: `Your ${isTrip(candidate) ? 'trip' : 'fill-up'} on ${dateText} already has ${amountText}. If it’s the same, only the fill-up is kept.`,
    buttons: [
      { label: 'Keep Editing', value: 'cancelled', style: 'cancel' },
      { label: 'More Fuel', value: 'additional' },
      { label: 'Same Fuel', value: 'duplicate' },
    ],
  });
  if (answer === 'additional') return undefined;
  return answer === 'duplicate' ? candidate : 'cancelled';
}

/** Returns the fuel of `trip` as the fields of a purchase at its end. */
export function pickTripFuel(trip: Trip) {
  const { startAt, endAt = startAt, fuelGal, isPartialFill } = trip;
  // A purchase at `startAt` would precede the trip.
  const purchasedAt = Math.max(endAt, startAt + 1);
  return { purchasedAt, fuelGal, isPartialFill, cost: calculatePurchaseCost(trip) };
}

function findTripFillUp({ fillUps }: FuelLog, tripId: string): FillUp | undefined {
  return fillUps.find(({ entries }) => entries.some(({ id }) => id === tripId));
}

function getLastTripId({ entries }: FillUp): string | undefined {
  return entries.findLast(isTrip)?.id;
}

/** Removes the fuel of a trip, and gives the purchase of that fuel what only the trip stated. */
export async function mergeTripFuel(
  store: AppStore,
  tripId: string,
  purchaseId: string,
): Promise<void> {
  const trip = getRecord(store, 'trips', tripId);
  const purchase = getRecord(store, 'fuelPurchases', purchaseId);
  if (!trip || !purchase) return;

  const previousFillUp = findTripFillUp(getFuelLog(store, trip.boatId, purchaseId), tripId);
  await saveDerivedValues(store, 'fuelPurchases', purchaseId, {
    cost: calculatePurchaseCost({ fuelGal: purchase.fuelGal, fuelPrice: trip.fuelPrice }),
    isPartialFill: trip.isPartialFill,
  });
  await updateRecord(store, 'trips', tripId, CLEARED_FUEL_FIELDS);

  const fillUp = findTripFillUp(getFuelLog(store, trip.boatId), tripId);
  if (!fillUp || !previousFillUp?.isConfirmed) return;
  if (getLastTripId(fillUp) === getLastTripId(previousFillUp)) {
    await saveFuelCoverage(store, fillUp, previousFillUp.trips.length);
  }
}
