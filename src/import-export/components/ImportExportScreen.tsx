import { usePreventRemove } from 'expo-router/react-navigation';
import { Button } from '@/ui/Button';
import { HeaderButton } from '@/ui/HeaderBar';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useImportFlow, type ImportProgress } from '../hooks/useImportFlow';
import type { LastImport } from '../importing/importActions';
import { MAX_FILE_SIZE_MB } from '../importing/readImportFile';
import { ExportSections } from './ExportSections';
import { ImportPreview } from './ImportPreview';
import { hasOpenQuestion, ImportQuestion } from './ImportQuestion';
import { ImportResult, useImportSummary } from './ImportResult';

function ProgressSheet({ label, fraction, onCancel }: ImportProgress & { onCancel(): void }) {
  // A swipe or Back cancels the task but keeps the sheet, so that a partial import is reported.
  usePreventRemove(true, onCancel);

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
  const { progress, draft, lastImport } = flow;

  if (progress) return <ProgressSheet {...progress} onCancel={flow.cancelTask} />;
  if (draft) {
    const draftProps = { draft, onChange: flow.changeChoices, onCancel: flow.discardDraft };
    return hasOpenQuestion(draft) ? (
      <ImportQuestion {...draftProps} />
    ) : (
      <ImportPreview
        {...draftProps}
        onImport={() => flow.saveDraft(draft)}
        onChooseFile={flow.chooseFile}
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
        <Section
          title="Import"
          variant="padded"
          footer={`GPX, CSV, Excel, KML, KMZ, Lowrance .usr or Humminbird .hwr, up to ${MAX_FILE_SIZE_MB} MB.`}
        >
          <Text variant="caption">
            Bring in spots and tracks from your plotter, or catches from a spreadsheet or another
            app. You’ll see a preview before anything is saved.
          </Text>
          <Button label="Choose File" icon="file-import" onPress={flow.chooseFile} />
        </Section>
        {lastImport && (
          <LastImportSection lastImport={lastImport} onPress={() => flow.setIsResultShown(true)} />
        )}
        <ExportSections />
      </ScrollBody>
    </Sheet>
  );
}
