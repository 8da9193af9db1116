import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSnapshot } from 'valtio';
import { runSteps } from '@domain/steps';
import type { DocumentCopy } from '@/services/files';
import type { AppStore } from '@/store/appStore';
import { getLocalState, useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { confirmAction } from '@/ui/dialogs';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useToast } from '@/ui/Toast';
import { openBackupArchive, validateBackup, type Backup } from '../backup/readBackup';
import { restoreBackup, type RestoredCounts } from '../backup/restoreBackup';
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
import { openedFile, consumeOpenedFileUri } from '../openedFile';
import { useProgressTask, type StartStage } from './useProgressTask';

const JOB_LABELS = { save: 'Importing', undo: 'Undoing the import' };

/** A file that has been read but not saved. */
export type ImportDraft = {
  fileName: string;
  source: ImportSource;
  choices: ImportChoices;
  plan: ImportPlan;
};

/** A validated backup. Its content stays in `file` until it is restored. */
type BackupDraft = { file: DocumentCopy; backup: Backup };

/** Resolves to null if it is cancelled. */
async function createDraft(
  store: AppStore,
  file: DocumentCopy,
  startStage: StartStage,
): Promise<ImportDraft | BackupDraft | null> {
  const archive = openBackupArchive(file);
  if (archive) {
    const backup = await runSteps(validateBackup(archive), startStage('Checking the backup'));
    return backup && { file, backup };
  }
  const source = await readImportFile(file, startStage('Reading the file'));
  const plan = source && (await planImport(store, source, {}, startStage('Preparing the preview')));
  return source && plan && { fileName: file.name, source, choices: {}, plan };
}

/** Like `createDraft`, but removes the copy of the file unless the draft still reads from it. */
async function loadDraft(store: AppStore, file: DocumentCopy, startStage: StartStage) {
  let draft: ImportDraft | BackupDraft | null = null;
  try {
    draft = await createDraft(store, file, startStage);
    return draft;
  } finally {
    if (!(draft && 'backup' in draft)) file.removeCopy();
  }
}

export function useImportFlow() {
  const store = useAppStore();
  const { dialogs, documentPicker } = store.services;
  const playHaptic = useHaptics();
  const showToast = useToast();
  const { progress: taskProgress, runTask, abortTask } = useProgressTask();
  const lastImport = useLocalState(lastImportState);
  const job = useSnapshot(getImportJobState(store), { sync: true });
  const [draft, setDraft] = useState<ImportDraft | BackupDraft | null>(null);
  const [isResultShown, setIsResultShown] = useState(false);
  const [restoredCounts, setRestoredCounts] = useState<RestoredCounts | null>(null);

  const backupFile = draft && 'backup' in draft ? draft.file : undefined;
  useEffect(() => () => backupFile?.removeCopy(), [backupFile]);

  /** Keeps the present draft if loading `file` is cancelled. */
  async function showDraft(file: DocumentCopy, startStage: StartStage) {
    const newDraft = await loadDraft(store, file, startStage);
    if (newDraft) setDraft(newDraft);
  }

  const chooseFile = useAction('Couldn’t import that file', async () => {
    const file = await documentPicker.pickDocument();
    if (file) await runTask((startStage) => showDraft(file, startStage));
  });

  const loadOpenedFile = useAction('Couldn’t import that file', async () => {
    const uri = consumeOpenedFileUri();
    if (!uri) return;
    await runTask(async (startStage) => {
      startStage('Opening the file');
      await showDraft(await documentPicker.openDocument(uri), startStage);
    });
  });

  const changeChoices = useAction(
    'Couldn’t update the preview',
    (previousDraft: ImportDraft, choices: ImportChoices) =>
      runTask(async (startStage) => {
        const options = startStage('Preparing the preview');
        const plan = await planImport(store, previousDraft.source, choices, options);
        if (plan) setDraft({ ...previousDraft, choices, plan });
      }),
  );

  // After a stop or a failure the preview stays, so that Restore continues.
  const restoreDraft = useAction('Couldn’t finish the restore', ({ backup }: BackupDraft) =>
    runTask(async (startStage) => {
      const counts = await restoreBackup(store, backup, startStage('Restoring'));
      if (!counts) return;
      playHaptic('success');
      setDraft(null);
      setRestoredCounts(counts);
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
    : taskProgress;

  const hasOpenedFile = useSnapshot(openedFile).uri !== null;
  const isFocused = useIsFocused();
  const canLoadOpenedFile = hasOpenedFile && isFocused && !progress && !loadOpenedFile.isPending;
  const handleOpenedFile = useEffectEvent(() => void loadOpenedFile.runAction());
  useEffect(() => {
    if (canLoadOpenedFile) handleOpenedFile();
  }, [canLoadOpenedFile]);

  return {
    progress,
    draft,
    restoredCounts,
    lastImport,
    isResultShown,
    setIsResultShown,
    chooseFile: chooseFile.runAction,
    changeChoices: changeChoices.runAction,
    saveDraft: saveDraft.runAction,
    restoreDraft: restoreDraft.runAction,
    dismissRestoredCounts: () => setRestoredCounts(null),
    discardDraft: () => setDraft(null),
    resumeLastImport: resumeLastImport.runAction,
    undoLastImport: undoLastImport.runAction,
    cancelTask: () => (job.operation ? stopImportJob(store) : abortTask()),
  };
}
