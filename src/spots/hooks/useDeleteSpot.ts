import type { Spot } from '@domain/records/collections';
import { useAppStore } from '@/store/StoreContext';
import { confirmDeletion } from '@/ui/confirmations';
import { useAction } from '@/ui/hooks/useAction';
import { deleteSpot, SPOT_DELETION_MESSAGE } from '../spotActions';

/** Returns an action that deletes a spot if the user confirms. */
export function useDeleteSpot(onDeleted?: () => void) {
  const store = useAppStore();
  return useAction('Couldn’t delete the spot', async (spot: Spot) => {
    if (!(await confirmDeletion(store.services.dialogs, spot.name, SPOT_DELETION_MESSAGE))) return;
    await deleteSpot(store, spot.id);
    onDeleted?.();
  });
}
