import type { Catch } from '@domain/records/collections';
import { formatQuantity } from '@domain/units';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecord, getRecords, updateRecord } from '@/store/records';
import { confirmAction } from '@/ui/dialogs';
import { formatExceededBest, findExceededBest, findLostBest } from './personalBests';

/** Offers to mark the saved catch `id` if it is a new maximum. `original` precedes the save. */
export async function suggestPersonalBest(
  store: AppStore,
  id: string,
  original?: Catch,
): Promise<void> {
  const savedCatch = getRecord(store, 'catches', id);
  const { units } = getProfile(store);
  const exceededBest =
    savedCatch && findExceededBest(getRecords(store, 'catches'), savedCatch, original, units);
  if (!exceededBest) return;

  const isAccepted = await confirmAction(store.services.dialogs, {
    title: 'New personal best?',
    message: formatExceededBest(exceededBest, savedCatch.species, units),
    confirmLabel: 'Mark as Best',
    cancelLabel: 'Not Now',
  });
  if (isAccepted) await updateRecord(store, 'catches', id, { isPersonalBest: true });
}

/** Offers to unmark a personal best if the saved edit of `original` put it behind another catch. */
export async function confirmPersonalBest(store: AppStore, original: Catch): Promise<void> {
  const savedCatch = getRecord(store, 'catches', original.id);
  const lostBest = savedCatch && findLostBest(getRecords(store, 'catches'), savedCatch, original);
  if (!lostBest) return;

  const bestText = formatQuantity(lostBest.quantity, lostBest.bestValue, getProfile(store).units);
  const shouldUnmark = await confirmAction(store.services.dialogs, {
    title: 'Still a personal best?',
    message: `Your ${lostBest.label.toLowerCase()} ${savedCatch.species} is now another one, ${bestText}.`,
    confirmLabel: 'Remove Badge',
    cancelLabel: 'Keep Badge',
  });
  if (shouldUnmark) await updateRecord(store, 'catches', original.id, { isPersonalBest: false });
}
