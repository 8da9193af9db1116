import type { z } from 'zod';
import { calculateDistanceNm } from '@domain/geo';
import type { Spot } from '@domain/records/collections';
import { spotFields } from '@domain/records/spots';
import type { AppStore } from '@/store/appStore';
import { updateOrRestoreRecord } from '@/store/editorSaves';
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
export async function updateSpot(store: AppStore, spot: Spot, values: SpotValues): Promise<void> {
  const hasMovedFar = calculateDistanceNm(spot, values) > MAX_ADJUSTMENT_NM;
  const patch = hasMovedFar ? { ...values, tideStationId: undefined } : values;
  await updateOrRestoreRecord(store, 'spots', spot, patch);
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
