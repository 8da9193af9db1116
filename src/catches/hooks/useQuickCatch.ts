import { useSnapshot } from 'valtio';
import type { Catch } from '@domain/records/collections';
import { useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { useHaptics } from '@/ui/hooks/useHaptics';
import {
  findQuickCatchPrompt,
  getFixRequests,
  quickCatchDraftsState,
  setTrayCatchId,
} from '../quickCatch/quickCatchDrafts';

export function useQuickCatchStatus() {
  const drafts = useLocalState(quickCatchDraftsState);
  // Synchronous, so that a new draft is never rendered without its fix request.
  const { draftIds } = useSnapshot(getFixRequests(useAppStore()), { sync: true });
  return { prompt: findQuickCatchPrompt(drafts, draftIds), locatingCount: draftIds.length };
}

/** Returns a function that confirms a saved quick catch by opening the tray. */
export function useAnnounceCatch(): (savedCatch: Catch | undefined) => void {
  const store = useAppStore();
  const playHaptic = useHaptics();
  return (savedCatch) => {
    if (!savedCatch) return;
    playHaptic('success');
    setTrayCatchId(store, savedCatch.id);
  };
}
