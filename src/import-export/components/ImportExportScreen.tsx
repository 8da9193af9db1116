import { Button } from '@/ui/Button';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useImportFlow } from '../hooks/useImportFlow';
import { MAX_FILE_SIZE_MB } from '../importing/readWaypointFile';
import { ExportSections } from './ExportSections';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';

export function ImportExportScreen() {
  const { state, chooseFile, saveSpots, undoImport, abortTask, resetFlow } = useImportFlow();

  switch (state.stage) {
    case 'running':
      return <ImportProgress {...state} onStop={abortTask} />;
    case 'preview':
      return (
        <ImportPreview
          {...state}
          onImport={() => saveSpots(state.plan)}
          onCancel={resetFlow}
          onChooseFile={chooseFile}
        />
      );
    case 'result':
      return (
        <ImportResult
          {...state}
          onResume={() => saveSpots(state.plan)}
          onUndo={() => undoImport(state.plan)}
          onDone={resetFlow}
        />
      );
    case 'idle':
      return (
        <Sheet title="Import and Export">
          <ScrollBody>
            <Section title="Import waypoints" variant="padded">
              <Text variant="caption">
                Choose a GPX file from your plotter or another app, or a CSV list, up to{' '}
                {MAX_FILE_SIZE_MB} MB. You’ll see a preview before anything is saved.
              </Text>
              <Button label="Choose File" icon="file-import" onPress={chooseFile} />
            </Section>
            <ExportSections />
          </ScrollBody>
        </Sheet>
      );
  }
}
