import type { Catch } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecord, getRecords, updateRecord } from '@/store/records';
import { confirmAction } from '@/ui/confirmations';
import { formatExceededBest, findExceededBest } from './personalBests';

/** Offers to mark the saved catch `id` if it is a new maximum. `original` precedes the save. */
export async function suggestPersonalBest(
  store: AppStore,
  id: string,
  original?: Catch,
): Promise<void> {
  const savedCatch = getRecord(store, 'catches', id);
  const exceededBest =
    savedCatch && findExceededBest(getRecords(store, 'catches'), savedCatch, original);
  if (!exceededBest) return;

  const isAccepted = await confirmAction(store.services.dialogs, {
    title: 'New personal best?',
    message: formatExceededBest(exceededBest, savedCatch.species, getProfile(store).units),
    confirmLabel: 'Mark as Best',
    cancelLabel: 'Not Now',
  });
  if (isAccepted) await updateRecord(store, 'catches', id, { isPersonalBest: true });
}
