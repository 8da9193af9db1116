import type { Spot } from '@domain/records/collections';
import { formatCount } from '@domain/text/numberText';
import { getRecord, isRecordDeleted } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { confirmAction } from '@/ui/dialogs';
import { useAction } from '@/ui/hooks/useAction';
import { deleteSpots, restoreSpots, SPOT_DELETION_MESSAGE } from '../spotActions';
import { useUndoableSpotChange } from './useUndoableSpotChange';

function formatSpotNames(spots: readonly Spot[]): string {
  return spots.length === 1 ? `“${spots[0]?.name}”` : formatCount(spots.length, 'spot');
}

/**
 * Returns a function that deletes spots at once, then offers Undo. It resolves to false if it
 * deleted only some.
 */
export function useUndoableSpotDeletion(): (spots: readonly Spot[]) => Promise<boolean> {
  const store = useAppStore();
  const changeSpots = useUndoableSpotChange();

  return async (spots) => {
    const ids = spots.map(({ id }) => id);
    // A sync can change or delete a spot while the confirmation is open.
    const latestSpots = ids.flatMap((id) => getRecord(store, 'spots', id) ?? []);
    if (latestSpots.length === 0) return true;
    return changeSpots({
      spots: latestSpots,
      applyChange: () => deleteSpots(store, ids),
      undoChange: restoreSpots,
      isChanged: ({ id }) => isRecordDeleted(store, 'spots', id),
      formatSummary: (deletedSpots) => `Deleted ${formatSpotNames(deletedSpots)}`,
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
    if (await deleteWithUndo(spots)) onDeleted?.();
  });
}

export function useDeleteSpot(onDeleted?: () => void) {
  const { runAction, isPending } = useDeleteSpots(onDeleted);
  return { runAction: (spot: Spot) => runAction([spot]), isPending };
}
