import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSnapshot } from 'valtio';
import type { ProgressOptions } from '@domain/steps';
import type { PickedDocument } from '@/services/files';
import { getLocalState, useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { confirmAction } from '@/ui/confirmations';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useToast } from '@/ui/toast/ToastProvider';
import {
  getImportJobState,
  lastImportState,
  resumeImport,
  saveImport,
  stopImportJob,
  undoImport,
} from '../importing/importActions';
import { planImport, type ImportChoices, type ImportPlan } from '../importing/planImport';
import { readImportFile, type ImportSource } from '../importing/readImportFile';
import { openedFile, takeOpenedFileUri } from '../openedFile';
import { useAbortSignal } from './useAbortSignal';

const JOB_LABELS = { save: 'Importing', undo: 'Undoing the import' };

/** A file that has been read but not saved. */
export type ImportDraft = {
  fileName: string;
  source: ImportSource;
  choices: ImportChoices;
  plan: ImportPlan;
};

export type ImportProgress = { label: string; fraction: number };

export function useImportFlow() {
  const store = useAppStore();
  const { dialogs, documentPicker } = store.services;
  const playHaptic = useHaptics();
  const showToast = useToast();
  const { createSignal, abortTask } = useAbortSignal();
  const lastImport = useLocalState(lastImportState);
  const job = useSnapshot(getImportJobState(store), { sync: true });
  const [readingProgress, setReadingProgress] = useState<ImportProgress | null>(null);
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [isResultShown, setIsResultShown] = useState(false);

  /** Shows the draft that `createDraft` resolves to, or keeps the present one if it is cancelled. */
  async function replaceDraft(
    createDraft: (startStage: (label: string) => ProgressOptions) => Promise<ImportDraft | null>,
  ) {
    const signal = createSignal();
    function startStage(label: string): ProgressOptions {
      const onProgress = (fraction: number) => setReadingProgress({ label, fraction });
      onProgress(0);
      return { onProgress, signal };
    }
    await createDraft(startStage)
      .then((newDraft) => newDraft && setDraft(newDraft))
      .finally(() => setReadingProgress(null));
  }

  function loadFile(file: PickedDocument) {
    return replaceDraft(async (startStage) => {
      const source = await readImportFile(file, startStage('Reading the file'));
      const plan =
        source && (await planImport(store, source, {}, startStage('Preparing the preview')));
      return source && plan && { fileName: file.name, source, choices: {}, plan };
    });
  }

  const chooseFile = useAction('Couldn’t import that file', async () => {
    const file = await documentPicker.pickDocument();
    if (file) await loadFile(file);
  });

  const loadOpenedFile = useAction('Couldn’t import that file', async () => {
    const uri = takeOpenedFileUri();
    if (uri) await loadFile(await documentPicker.openDocument(uri));
  });

  const changeChoices = useAction('Couldn’t update the preview', (choices: ImportChoices) =>
    replaceDraft(async (startStage) => {
      const plan =
        draft &&
        (await planImport(store, draft.source, choices, startStage('Preparing the preview')));
      return draft && plan && { ...draft, choices, plan };
    }),
  );

  const saveDraft = useAction(
    'Couldn’t finish the import',
    async ({ fileName, plan }: ImportDraft) => {
      await saveImport(store, fileName, plan).finally(() => {
        const newImport = getLocalState(store, lastImportState);
        // If the plan itself could not be stored, the preview stays for another try.
        if (newImport?.actionId === lastImport?.actionId) return;
        if (newImport?.status === 'saved') playHaptic('success');
        setDraft(null);
        setIsResultShown(true);
      });
    },
  );

  const resumeLastImport = useAction('Couldn’t finish the import', () => resumeImport(store));

  const undoLastImport = useAction('Couldn’t undo the import', async (countText: string) => {
    const isConfirmed = await confirmAction(dialogs, {
      title: `Remove ${countText}?`,
      message:
        'This removes what the import added, with any changes you made to it since. Everything else stays.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoImport(store);
    if (!getLocalState(store, lastImportState)) showToast({ message: 'Import undone' });
  });

  // The job ends just before the draft is cleared, and the preview must not reappear in between.
  const operation = saveDraft.isPending ? 'save' : job.operation;
  const progress = operation
    ? { label: JOB_LABELS[operation], fraction: job.fraction }
    : readingProgress;

  const hasOpenedFile = useSnapshot(openedFile).uri !== null;
  const isFocused = useIsFocused();
  const canLoadOpenedFile = hasOpenedFile && isFocused && !progress && !loadOpenedFile.isPending;
  const handleOpenedFile = useEffectEvent(() => void loadOpenedFile.run());
  useEffect(() => {
    if (canLoadOpenedFile) handleOpenedFile();
  }, [canLoadOpenedFile]);

  return {
    progress,
    draft,
    lastImport,
    isResultShown,
    setIsResultShown,
    chooseFile: chooseFile.run,
    changeChoices: changeChoices.run,
    saveDraft: saveDraft.run,
    discardDraft: () => setDraft(null),
    resumeLastImport: resumeLastImport.run,
    undoLastImport: undoLastImport.run,
    cancelTask: () => (job.operation ? stopImportJob(store) : abortTask()),
  };
}
