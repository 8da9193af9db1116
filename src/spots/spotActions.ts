import type { z } from 'zod';
import { calculateDistanceNm } from '@domain/geo';
import type { Spot } from '@domain/records/collections';
import { spotFields } from '@domain/records/spots';
import type { AppStore } from '@/store/appStore';
import { saveChangedFields, type FormEdit } from '@/store/editorSaves';
import { deleteRecord, saveRecord, updateRecord } from '@/store/records';

const MAX_ADJUSTMENT_NM = 1;

export const spotFormSchema = spotFields.pick({ name: true, note: true, lat: true, lon: true });

export type SpotValues = z.infer<typeof spotFormSchema>;

export const SPOT_DELETION_MESSAGE = 'Catches logged here keep their coordinates.';

/** Resolves to the id of the new spot. */
export async function createSpot(store: AppStore, values: SpotValues): Promise<string> {
  const { ids, clock } = store.services;
  const id = ids.createId();
  await saveRecord(store, 'spots', id, { ...values, createdAt: clock.getTimeMs() });
  return id;
}

/** A move beyond `MAX_ADJUSTMENT_NM` clears `tideStationId`, which applied to the old position. */
export function updateSpot(
  store: AppStore,
  spot: Spot,
  { values, initialValues }: FormEdit<SpotValues>,
): Promise<void> {
  const original = { ...spot, ...initialValues };
  const hasMovedFar = calculateDistanceNm(original, values) > MAX_ADJUSTMENT_NM;
  return saveChangedFields(store, 'spots', spot, {
    values: hasMovedFar ? { ...values, tideStationId: undefined } : values,
    initialValues: original,
  });
}

/** An undefined `tideStationId` restores the nearest station. */
export function setSpotTideStation(
  store: AppStore,
  id: string,
  tideStationId: string | undefined,
): Promise<void> {
  return updateRecord(store, 'spots', id, { tideStationId });
}

export function deleteSpot(store: AppStore, id: string): Promise<void> {
  return deleteRecord(store, 'spots', id);
}
