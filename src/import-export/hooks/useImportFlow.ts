import { useState } from 'react';
import { formatCount } from '@domain/text/numberText';
import type { PickedDocument } from '@/services/files';
import { useAppStore } from '@/store/StoreContext';
import { confirmAction } from '@/ui/confirmations';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useToast } from '@/ui/toast/ToastProvider';
import {
  countSavedSpots,
  deleteImportedSpots,
  saveImportedSpots,
} from '../importing/importActions';
import { planImport, type ImportPlan } from '../importing/planImport';
import { readWaypointFile } from '../importing/readWaypointFile';
import { resolveUnsignedLongitudes } from '../importing/unsignedLongitudes';
import type { ProgressOptions } from '../steps';
import { useAbortSignal } from './useAbortSignal';

type ImportFlowState =
  | { stage: 'idle' }
  | { stage: 'running'; label: string; fraction: number }
  | { stage: 'preview'; fileName: string; plan: ImportPlan }
  | { stage: 'result'; plan: ImportPlan; savedCount: number };

const IDLE_STATE: ImportFlowState = { stage: 'idle' };

export function useImportFlow() {
  const store = useAppStore();
  const { dialogs, documentPicker } = store.services;
  const playHaptic = useHaptics();
  const showToast = useToast();
  const { createSignal, abortTask } = useAbortSignal();
  const [state, setState] = useState(IDLE_STATE);

  function startTask(label: string): ProgressOptions {
    const onProgress = (fraction: number) => setState({ stage: 'running', label, fraction });
    onProgress(0);
    return { onProgress, signal: createSignal() };
  }

  async function loadPlan(file: PickedDocument): Promise<ImportPlan | null> {
    const parsed = await readWaypointFile(file, startTask('Reading the file'));
    const resolved = parsed && (await resolveUnsignedLongitudes(dialogs, parsed));
    return resolved && planImport(store, resolved, startTask('Checking for duplicates'));
  }

  /** Reports what the store holds, which is only part of `plan` after a stop or a failure. */
  function showResult(plan: ImportPlan, stateIfNoneSaved: ImportFlowState) {
    const savedCount = countSavedSpots(store, plan.newSpots);
    setState(savedCount > 0 ? { stage: 'result', plan, savedCount } : stateIfNoneSaved);
  }

  const chooseFile = useAction('Couldn’t import that file', async () => {
    const file = await documentPicker.pickDocument();
    if (!file) return;
    let plan: ImportPlan | null = null;
    try {
      plan = await loadPlan(file);
    } finally {
      setState(plan ? { stage: 'preview', fileName: file.name, plan } : IDLE_STATE);
    }
  });

  const saveSpots = useAction('Couldn’t finish the import', async (plan: ImportPlan) => {
    const task = startTask('Saving spots');
    await saveImportedSpots(store, plan.newSpots, task).finally(() => showResult(plan, state));
    if (!task.signal?.aborted) playHaptic('success');
  });

  const undoImport = useAction('Couldn’t undo the import', async (plan: ImportPlan) => {
    const isConfirmed = await confirmAction(dialogs, {
      title: `Remove ${formatCount(countSavedSpots(store, plan.newSpots), 'imported spot')}?`,
      message: 'Your other spots stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const task = startTask('Removing spots');
    await deleteImportedSpots(store, plan.newSpots, task).finally(() =>
      showResult(plan, IDLE_STATE),
    );
    if (!task.signal?.aborted) showToast({ message: 'Import undone' });
  });

  return {
    state,
    chooseFile: chooseFile.run,
    saveSpots: saveSpots.run,
    undoImport: undoImport.run,
    abortTask,
    resetFlow: () => setState(IDLE_STATE),
  };
}
