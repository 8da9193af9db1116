import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router/react-navigation';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useImportFlow } from '../hooks/useImportFlow';
import type { TaskProgress } from '../hooks/useProgressTask';
import type { LastImport } from '../importing/importActions';
import type { ImportChoices } from '../importing/planImport';
import { MAX_FILE_SIZE_MB } from '../importing/readImportFile';
import { ExportOmissions, ExportSections, useExportFlow } from './ExportScreens';
import { ImportPreview } from './ImportPreview';
import { hasUnansweredQuestion, ImportQuestion } from './ImportQuestion';
import { ImportResult, useImportSummary } from './ImportResult';
import { RestorePreview, RestoreResult, UnfinishedRestoreBanner } from './RestoreScreens';

function ProgressSheet({ label, fraction, onCancel }: TaskProgress & { onCancel(): void }) {
  // A swipe or Back cancels the task but keeps the sheet, so that a partial import is reported.
  usePreventRemove(true, onCancel);
  // A locked phone suspends the task.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Sheet
      title="Import"
      left={<HeaderButton label="Cancel" onPress={onCancel} />}
      right={null}
      onClose={onCancel}
    >
      <ScrollBody>
        <Section variant="padded">
          <Text variant="headline">{label}…</Text>
          <ProgressBar fraction={fraction} label={label} />
          <Text variant="caption">{Math.round(fraction * 100)}%</Text>
        </Section>
      </ScrollBody>
    </Sheet>
  );
}

function LastImportSection({ lastImport, onPress }: { lastImport: LastImport; onPress(): void }) {
  const { title, isUnfinished } = useImportSummary(lastImport);
  return (
    <Section title="Last import">
      <Row
        icon={isUnfinished ? 'pause' : 'check'}
        iconColor={isUnfinished ? 'warning' : 'success'}
        title={title}
        subtitle={lastImport.fileName}
        hasChevron
        onPress={onPress}
      />
    </Section>
  );
}

export function ImportExportScreen() {
  const flow = useImportFlow();
  const exportFlow = useExportFlow();
  const { progress, draft, restoredCounts, lastImport } = flow;
  const { incompleteExport } = exportFlow;

  if (progress) return <ProgressSheet {...progress} onCancel={flow.cancelTask} />;
  if (draft && 'backup' in draft) {
    return (
      <RestorePreview
        fileName={draft.file.name}
        backup={draft.backup}
        onRestore={() => flow.restoreDraft(draft)}
        onCancel={flow.discardDraft}
      />
    );
  }
  if (draft) {
    const draftProps = {
      draft,
      onChange: (choices: ImportChoices) => flow.changeChoices(draft, choices),
      onCancel: flow.discardDraft,
    };
    return hasUnansweredQuestion(draft) ? (
      <ImportQuestion {...draftProps} />
    ) : (
      <ImportPreview
        {...draftProps}
        onImport={() => flow.saveDraft(draft)}
        onChooseFile={flow.chooseFile}
      />
    );
  }
  if (restoredCounts) {
    return <RestoreResult counts={restoredCounts} onDone={flow.dismissRestoredCounts} />;
  }
  if (incompleteExport) {
    return (
      <ExportOmissions
        omissions={incompleteExport.omissions}
        onRetry={() => exportFlow.startExport(incompleteExport.kind)}
        onDone={exportFlow.dismissOmissions}
      />
    );
  }
  if (lastImport && flow.isResultShown) {
    return (
      <ImportResult
        lastImport={lastImport}
        onResume={flow.resumeLastImport}
        onUndo={flow.undoLastImport}
        onDone={() => flow.setIsResultShown(false)}
      />
    );
  }
  return (
    <Sheet title="Import and Export">
      <ScrollBody>
        <UnfinishedRestoreBanner message="Choose the same backup again to add the rest." />
        <Section
          title="Import"
          variant="padded"
          footer={`GPX, CSV, Excel, KML, KMZ, Lowrance .usr or Humminbird .hwr, up to ${MAX_FILE_SIZE_MB} MB. A backup can be larger.`}
        >
          <Text variant="caption">
            Bring in spots and tracks from your plotter, catches from a spreadsheet or another app,
            or a Saltmark backup. You’ll see a preview before anything is saved.
          </Text>
          <Button label="Choose File" icon="file-import" onPress={flow.chooseFile} />
        </Section>
        {lastImport && (
          <LastImportSection lastImport={lastImport} onPress={() => flow.setIsResultShown(true)} />
        )}
        <ExportSections {...exportFlow} />
      </ScrollBody>
    </Sheet>
  );
}
