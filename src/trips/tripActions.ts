import type { AppStore } from '@/store/appStore';
import { saveRecord } from '@/store/records';
import type { TripValues } from './tripForm';

/** Saves a trip that was not recorded. */
export function createManualTrip(
  store: AppStore,
  boatId: string,
  values: TripValues,
): Promise<void> {
  const { ids, clock } = store.services;
  return saveRecord(store, 'trips', ids.createId(), {
    ...values,
    boatId,
    state: 'ended',
    createdAt: clock.getTimeMs(),
  });
}
