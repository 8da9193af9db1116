import type { Spot } from '@domain/records/collections';
import { formatCount } from '@domain/text/numberText';
import { getRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { confirmAction } from '@/ui/dialogs';
import { useAction } from '@/ui/hooks/useAction';
import { useToast } from '@/ui/Toast';
import { deleteSpots, restoreSpots, SPOT_DELETION_MESSAGE } from '../spotActions';

function formatSpotNames(spots: readonly Spot[]): string {
  return spots.length === 1 ? `“${spots[0]?.name}”` : formatCount(spots.length, 'spot');
}

/** Returns a function that deletes spots at once, then offers Undo. */
export function useUndoableSpotDeletion(): (spots: readonly Spot[]) => Promise<void> {
  const store = useAppStore();
  const showToast = useToast();
  const undo = useAction('Couldn’t restore the spots', (spots: readonly Spot[]) =>
    restoreSpots(store, spots),
  );

  return async (spots) => {
    const ids = spots.map(({ id }) => id);
    // A sync can change a spot while the confirmation is open.
    const latestSpots = ids.flatMap((id) => getRecord(store, 'spots', id) ?? []);
    await deleteSpots(store, ids);
    showToast({
      message: `Deleted ${formatSpotNames(spots)}`,
      actions: [{ label: 'Undo', onPress: () => undo.runAction(latestSpots) }],
    });
  };
}

/** Returns an action that deletes spots if the user confirms, then offers Undo. */
export function useDeleteSpots(onDeleted?: () => void) {
  const { dialogs } = useAppStore().services;
  const deleteWithUndo = useUndoableSpotDeletion();
  return useAction('Couldn’t delete', async (spots: readonly Spot[]) => {
    const isConfirmed = await confirmAction(dialogs, {
      title: `Delete ${formatSpotNames(spots)}?`,
      message: SPOT_DELETION_MESSAGE,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteWithUndo(spots);
    onDeleted?.();
  });
}

export function useDeleteSpot(onDeleted?: () => void) {
  const { runAction, isPending } = useDeleteSpots(onDeleted);
  return { runAction: (spot: Spot) => runAction([spot]), isPending };
}
