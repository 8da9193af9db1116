import type { z } from 'zod';
import type { Position } from '@domain/geo';
import { boatFields } from '@domain/records/boats';
import type { Boat } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { updateOrRestoreRecord } from '@/store/editorSaves';
import { isRecordDeleted, saveRecord, updateRecord } from '@/store/records';

export const boatFormSchema = boatFields.omit({
  engineHoursReadAt: true,
  lastLat: true,
  lastLon: true,
  lastLocatedAt: true,
  lastLocationSource: true,
});

export type BoatValues = z.infer<typeof boatFormSchema>;

export function createBoat(store: AppStore, id: string, values: BoatValues): Promise<void> {
  const engineHoursReadAt = store.services.clock.getTimeMs();
  return saveRecord(store, 'boats', id, { ...values, engineHoursReadAt });
}

/**
 * Records a meter reading only if `engineHours` differs from the `initialHours` that the editor
 * showed. A reading supersedes the earlier trips, including any that have not synchronized yet.
 */
export function updateBoat(
  store: AppStore,
  boat: Boat,
  { engineHours, ...details }: BoatValues,
  initialHours: number,
): Promise<void> {
  const reading = { engineHours, engineHoursReadAt: store.services.clock.getTimeMs() };
  // A deleted boat is restored without its photo and the trips that `initialHours` included.
  const isDeleted = isRecordDeleted(store, 'boats', boat.id);
  const patch = isDeleted || engineHours !== initialHours ? { ...details, ...reading } : details;
  if (isDeleted && patch.photoId === boat.photoId) patch.photoId = undefined;
  return updateOrRestoreRecord(store, 'boats', boat, patch);
}

export function setBoatLocation(
  store: AppStore,
  id: string,
  position: Position,
  source: Boat['lastLocationSource'],
): Promise<void> {
  return updateRecord(store, 'boats', id, {
    lastLat: position.lat,
    lastLon: position.lon,
    lastLocatedAt: store.services.clock.getTimeMs(),
    lastLocationSource: source,
  });
}
