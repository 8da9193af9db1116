import type { z } from 'zod';
import type { Position } from '@domain/geo';
import { boatFields } from '@domain/records/boats';
import type { Boat } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { saveChangedFields, type FormEdit } from '@/store/editorSaves';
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
 * Records a meter reading only if the user changed `engineHours`. A reading supersedes the earlier
 * trips, including any that have not synchronized yet.
 */
export function updateBoat(
  store: AppStore,
  boat: Boat,
  { values, initialValues }: FormEdit<BoatValues>,
): Promise<void> {
  const { engineHours } = values;
  const reading = { engineHours, engineHoursReadAt: store.services.clock.getTimeMs() };
  // A deleted boat is added again without its photo and the trips that its hours included.
  const isDeleted = isRecordDeleted(store, 'boats', boat.id);
  const record = isDeleted ? { ...boat, ...reading, photoId: undefined } : boat;
  return saveChangedFields(store, 'boats', record, {
    values: engineHours === initialValues.engineHours ? values : { ...values, ...reading },
    initialValues,
  });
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
