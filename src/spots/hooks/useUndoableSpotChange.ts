import type { Spot } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { reportFailure } from '@/store/errors';
import { assertSessionOpen, getSessionScope, type SessionScope } from '@/store/sessionScope';
import { useAppStore } from '@/store/StoreContext';
import { confirmAction } from '@/ui/dialogs';
import { formatError } from '@/ui/errorText';
import { useAction } from '@/ui/hooks/useAction';
import { useToast } from '@/ui/Toast';

const UNDO_FAILURE_TITLE = 'Couldn’t undo';

/** A change that is written in batches, so that a failure can leave part of it stored. */
type SpotChange = {
  /** The records as they were before the change. */
  spots: readonly Spot[];
  applyChange(): Promise<void>;
  undoChange(store: AppStore, spots: readonly Spot[]): Promise<void>;
  isChanged(spot: Spot): boolean;
  formatSummary(changedSpots: readonly Spot[]): string;
};

/** `change.spots` is the only copy of the earlier values, so a failure offers another attempt. */
async function undoWithRetry(
  store: AppStore,
  scope: SessionScope,
  change: SpotChange,
): Promise<void> {
  const { dialogs, logger } = store.services;
  try {
    assertSessionOpen(scope);
    await change.undoChange(store, change.spots.filter(change.isChanged));
  } catch (error) {
    assertSessionOpen(scope);
    reportFailure(logger, 'Undo a change of spots', error);
    const shouldRetry = await confirmAction(dialogs, {
      title: UNDO_FAILURE_TITLE,
      message: formatError(error),
      confirmLabel: 'Try Again',
    });
    if (shouldRetry) await undoWithRetry(store, scope, change);
  }
}

/**
 * Rejects if none of `change` was stored. If only a part was, it resolves to false after offering
 * Undo in a dialog, which unlike a toast stays open while the user frees up storage.
 */
async function applyOrOfferUndo(
  store: AppStore,
  scope: SessionScope,
  change: SpotChange,
): Promise<boolean> {
  const { dialogs, logger } = store.services;
  try {
    await change.applyChange();
    return true;
  } catch (error) {
    assertSessionOpen(scope);
    const changedSpots = change.spots.filter(change.isChanged);
    if (changedSpots.length === 0) throw error;
    reportFailure(logger, 'Change spots', error);
    const shouldUndo = await confirmAction(dialogs, {
      title: change.formatSummary(changedSpots),
      message: `Saltmark couldn’t finish. ${formatError(error)}`,
      confirmLabel: 'Undo',
      cancelLabel: 'OK',
    });
    if (shouldUndo) await undoWithRetry(store, scope, change);
    return false;
  }
}

/**
 * Returns a function that applies a change and offers Undo for what was stored. It resolves to true
 * if that is all of it.
 */
export function useUndoableSpotChange(): (change: SpotChange) => Promise<boolean> {
  const store = useAppStore();
  const showToast = useToast();
  const undo = useAction(UNDO_FAILURE_TITLE, undoWithRetry);

  return async (change) => {
    const scope = getSessionScope(store);
    if (!(await applyOrOfferUndo(store, scope, change))) return false;
    showToast({
      message: change.formatSummary(change.spots),
      actions: [{ label: 'Undo', onPress: () => undo.runAction(store, scope, change) }],
    });
    return true;
  };
}
