import { useSnapshot } from 'valtio';
import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { useLocalState } from '@/store/localState';
import { deleteRecord, getRecords } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useToast } from '@/ui/toast/ToastProvider';
import { openCatch } from '../catchRoutes';
import { countCatchesToday } from '../catchTimes';
import {
  findQuickCatchPrompt,
  getFixRequests,
  quickCatchDraftsState,
} from '../quickCatch/quickCatchDrafts';

export function useQuickCatchStatus() {
  const drafts = useLocalState(quickCatchDraftsState);
  // Synchronous, so that a new draft is never rendered without its fix request.
  const { draftIds } = useSnapshot(getFixRequests(useAppStore()), { sync: true });
  return { prompt: findQuickCatchPrompt(drafts, draftIds), locatingCount: draftIds.length };
}

/** Returns a function that confirms a saved quick catch, and offers Undo and Edit. */
export function useAnnounceCatch(): (savedCatch: Catch | undefined) => void {
  const store = useAppStore();
  const showToast = useToast();
  const playHaptic = useHaptics();
  const undo = useAction('Couldn’t undo', async ({ id, species }: Catch) => {
    await deleteRecord(store, 'catches', id);
    showToast({ message: `${species} removed` });
  });

  return (savedCatch) => {
    if (!savedCatch) return;
    const dayCount = countCatchesToday(getRecords(store, 'catches'), store.services.clock);
    playHaptic('success');
    showToast({
      message: joinText([`${savedCatch.species} logged`, dayCount > 1 && `${dayCount} today`]),
      actions: [
        { label: 'Undo', onPress: () => undo.run(savedCatch) },
        { label: 'Edit', onPress: () => openCatch(savedCatch) },
      ],
    });
  };
}
