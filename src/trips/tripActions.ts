import type { AppStore } from '@/store/appStore';
import { assertParentNotDeleted } from '@/store/editorSaves';
import { saveRecord } from '@/store/records';
import type { TripValues } from './tripForm';

/** Saves a trip that was not recorded. */
export async function createManualTrip(
  store: AppStore,
  boatId: string,
  values: TripValues,
): Promise<void> {
  assertParentNotDeleted(store, 'boats', boatId);
  const { ids, clock } = store.services;
  await saveRecord(store, 'trips', ids.createId(), {
    ...values,
    boatId,
    state: 'ended',
    createdAt: clock.getTimeMs(),
  });
}
