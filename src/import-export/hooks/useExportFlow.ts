import { useState } from 'react';
import { useAppStore } from '@/store/StoreContext';
import { useAction } from '@/ui/hooks/useAction';
import type { Omission } from '../exporting/exportJob';
import { shareExport, type ExportKind } from '../exporting/shareExport';
import { useProgressTask } from './useProgressTask';

type IncompleteExport = { kind: ExportKind; omissions: Omission[] };

export type ExportFlow = ReturnType<typeof useExportFlow>;

export function useExportFlow() {
  const store = useAppStore();
  const { progress, runTask, abortTask } = useProgressTask<ExportKind>();
  const [incompleteExport, setIncompleteExport] = useState<IncompleteExport | null>(null);

  const exportAction = useAction('Couldn’t export', async (kind: ExportKind) => {
    setIncompleteExport(null);
    const omissions = await runTask((startStage) => shareExport(store, kind, startStage(kind)));
    if (omissions?.length) setIncompleteExport({ kind, omissions });
  });

  return {
    progress,
    incompleteExport,
    startExport: exportAction.runAction,
    cancelExport: abortTask,
    dismissOmissions: () => setIncompleteExport(null),
  };
}
