import { separateSharedValue } from '@domain/boats/engines';
import { hasFuel } from '@domain/boats/fuelEfficiency';
import {
  calculateFuelChecksum,
  createTripEntry,
  listEntriesSinceLastFill,
} from '@domain/boats/fuelLog';
import type { Trip } from '@domain/records/collections';
import { getFuelLog } from '@/boats/boatRecords';
import type { AppStore } from '@/store/appStore';
import { assertParentNotDeleted, saveChangedFields, type FormEdit } from '@/store/editorSaves';
import {
  deleteRecord,
  getRecords,
  saveDerivedValues,
  saveRecord,
  updateRecord,
} from '@/store/records';
import type { TripIdentity, TripValues } from './tripForm';

/** Identifies the entries that the editor showed under the fuel of `trip`. */
function calculateTripChecksum(store: AppStore, trip: TripValues & TripIdentity) {
  if (!hasFuel(trip)) return undefined;
  const fuelLog = getFuelLog(store, trip.boatId);
  return calculateFuelChecksum(listEntriesSinceLastFill(fuelLog, createTripEntry(trip, [])));
}

/**
 * Gives the confirmed fills from release 1.0 a checksum, so that the next change of a trip puts
 * exactly those in question that it affects.
 */
async function addMissingChecksums(store: AppStore): Promise<void> {
  const fillUps = getRecords(store, 'boats').flatMap(({ id }) => getFuelLog(store, id).fillUps);
  for (const { fill, entries, isConfirmed } of fillUps) {
    if (!isConfirmed || entries.length === 1 || fill.fuelChecksum !== undefined) continue;
    const fuelChecksum = calculateFuelChecksum(entries);
    await saveDerivedValues(store, fill.collection, fill.id, { fuelChecksum });
  }
}

/** Saves a trip that was not recorded. */
export async function createManualTrip(
  store: AppStore,
  identity: TripIdentity,
  values: TripValues,
): Promise<void> {
  assertParentNotDeleted(store, 'boats', values.boatId);
  const trip = { ...values, ...identity };
  const fuelChecksum = calculateTripChecksum(store, trip);
  await saveRecord(store, 'trips', trip.id, { ...trip, fuelChecksum, state: 'ended' });
}

function hasNewFuelAnswer({ values, initialValues }: FormEdit<TripValues>): boolean {
  const names = ['fuelCoverage', 'fuelTripCount', 'isPartialFill'] as const;
  return (
    hasFuel(values) !== hasFuel(initialValues) ||
    names.some((name) => values[name] !== initialValues[name])
  );
}

export async function updateTrip(
  store: AppStore,
  trip: Trip,
  formEdit: FormEdit<TripValues>,
): Promise<void> {
  assertParentNotDeleted(store, 'boats', formEdit.values.boatId);
  await addMissingChecksums(store);
  const edit = separateSharedValue(
    'endHours',
    trip,
    separateSharedValue('startHours', trip, formEdit),
  );
  const fuelAnswer = hasNewFuelAnswer(edit) && {
    fuelChecksum: calculateTripChecksum(store, { ...trip, ...edit.values }),
  };
  await saveChangedFields(store, 'trips', trip, {
    values: { ...edit.values, ...fuelAnswer },
    initialValues: { ...edit.initialValues, fuelChecksum: trip.fuelChecksum },
  });
}

/** Restores the end of a trip that was `previous` before it was trimmed. */
export function undoTrim(store: AppStore, previous: Trip): Promise<void> {
  const { id, startAt, endAt, endLat, endLon, distanceNm, trackEndAt } = previous;
  const patch = { startAt, endAt, endLat, endLon, distanceNm, trackEndAt };
  return updateRecord(store, 'trips', id, patch);
}

export async function deleteTrip(store: AppStore, id: string): Promise<void> {
  // A phone with full storage must still be able to delete.
  await addMissingChecksums(store).catch((error) =>
    store.services.logger.logError('Add the checksums of fill-ups', error),
  );
  await deleteRecord(store, 'trips', id);
}
