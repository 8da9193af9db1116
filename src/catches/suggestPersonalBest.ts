import type { Catch } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecord, getRecords, updateRecord } from '@/store/records';
import { confirmAction } from '@/ui/confirmations';
import { describeBeatenBest, findBeatenBest } from './personalBests';

/** Offers to mark the saved catch `id` if it beats its species. `original` precedes the save. */
export async function suggestPersonalBest(
  store: AppStore,
  id: string,
  original?: Catch,
): Promise<void> {
  const savedCatch = getRecord(store, 'catches', id);
  const beatenBest =
    savedCatch && findBeatenBest(getRecords(store, 'catches'), savedCatch, original);
  if (!beatenBest) return;

  const isAccepted = await confirmAction(store.services.dialogs, {
    title: 'New personal best?',
    message: describeBeatenBest(beatenBest, savedCatch.species, getProfile(store).units),
    confirmLabel: 'Mark as Best',
    cancelLabel: 'Not Now',
  });
  if (isAccepted) await updateRecord(store, 'catches', id, { isPersonalBest: true });
}
