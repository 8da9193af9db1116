import { calculatePurchaseCost, isTrip } from '@domain/boats/fuelEfficiency';
import {
  createTripEntry,
  listEntriesSinceLastFill,
  selectCoveredEntries,
  type FillUp,
  type FuelLog,
  type LogEntry,
  type TripDraft,
} from '@domain/boats/fuelLog';
import { CLEARED_FUEL_FIELDS, getTripPurchaseId } from '@domain/boats/tripLog';
import type { RecordFields, Trip } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import type { FormEdit } from '@/store/editorSaves';
import { getRecord, saveDerivedValues, updateRecord } from '@/store/records';
import { saveBoatEntry } from './boatActions';
import { getFuelLog } from './boatRecords';
import { saveFuelCoverage } from './fuelActions';

/*
 * These replace the fuel of a trip with a purchase. The two records are stored and synced apart, so
 * the writes are in an order in which the fuel counts once after each of them.
 */

type Coverage = Pick<FillUp, 'entries' | 'trips'>;

/** Returns the fuel of `trip` as the fields of a purchase at its end. */
export function pickTripFuel(trip: Trip) {
  const { startAt, endAt = startAt, fuelGal, isPartialFill } = trip;
  // A purchase at `startAt` would precede the trip.
  const purchasedAt = Math.max(endAt, startAt + 1);
  return { purchasedAt, fuelGal, isPartialFill, cost: calculatePurchaseCost(trip) };
}

/** Returns what `trip` states about a purchase of `fuelGal`. */
function derivePurchaseValues({ fuelPrice, isPartialFill }: TripDraft, fuelGal?: number) {
  return { cost: calculatePurchaseCost({ fuelGal, fuelPrice }), isPartialFill };
}

function findTripFillUp({ fillUps }: FuelLog, tripId: string): FillUp | undefined {
  return fillUps.find(({ entries }) => entries.some(({ id }) => id === tripId));
}

function getLastTripId({ entries }: Coverage): string | undefined {
  return entries.findLast(isTrip)?.id;
}

/** Gives `fillUp` the `previous` coverage if both end with one trip, or leaves it unconfirmed. */
async function keepCoverage(
  store: AppStore,
  fillUp: FillUp | undefined,
  previous: Coverage,
): Promise<void> {
  if (fillUp && getLastTripId(fillUp) === getLastTripId(previous)) {
    await saveFuelCoverage(store, fillUp, previous.trips.length);
  }
}

/** Saves the editor of a new purchase as the fuel of the stored `trip`. */
export async function moveTripFuel(
  store: AppStore,
  trip: TripDraft,
  { values, initialValues }: FormEdit<RecordFields<'fuelPurchases'>>,
): Promise<void> {
  const purchaseId = getTripPurchaseId(trip.id);
  const previousFillUp = findTripFillUp(getFuelLog(store, values.boatId), trip.id);
  const derived = derivePurchaseValues(trip, values.fuelGal);
  const { cost = derived.cost, isPartialFill = derived.isPartialFill } = values;
  // Another phone can move the same fuel while the editor is open.
  const recordOrId = getRecord(store, 'fuelPurchases', purchaseId) ?? purchaseId;
  await saveBoatEntry(store, 'fuelPurchases', recordOrId, {
    values: { ...values, cost, isPartialFill },
    initialValues,
  });

  // The purchase already supersedes the trip's fuel, so the save holds even if these writes fail.
  try {
    // Release 2.0 does not follow the link, and would count both.
    await updateRecord(store, 'trips', trip.id, CLEARED_FUEL_FIELDS);
    const fillUp = findTripFillUp(getFuelLog(store, values.boatId), trip.id);
    if (previousFillUp?.isConfirmed) await keepCoverage(store, fillUp, previousFillUp);
  } catch (error) {
    store.services.logger.logError(`Complete the move of the fuel of trip ${trip.id}`, error);
  }
}

/**
 * Gives a stored `purchase` what only `trip` states, and clears the fuel of that trip if it is
 * stored. Must precede the save of the editor that made them adjacent.
 */
export async function mergeTripFuel(
  store: AppStore,
  trip: TripDraft,
  purchase: Pick<LogEntry, 'id' | 'fuelGal'>,
): Promise<void> {
  const derived = derivePurchaseValues(trip, purchase.fuelGal);
  await saveDerivedValues(store, 'fuelPurchases', purchase.id, derived);
  await updateRecord(store, 'trips', trip.id, CLEARED_FUEL_FIELDS);
}

/** After `draft` was saved without its fuel, gives its fill-up the trips that its editor showed. */
export function keepDraftCoverage(
  store: AppStore,
  boatId: string,
  draft: TripDraft,
): Promise<void> {
  const log = getFuelLog(store, boatId);
  const entries = listEntriesSinceLastFill(log, createTripEntry(draft, []));
  const trips = selectCoveredEntries(entries, draft.fuelTripCount).filter(isTrip);
  return keepCoverage(store, findTripFillUp(log, draft.id), { entries, trips });
}
