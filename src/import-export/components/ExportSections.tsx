import { useState } from 'react';
import { formatNumber } from '@domain/text/numberText';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { useAction } from '@/ui/hooks/useAction';
import type { IconName } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import type { ThemeColor } from '@/ui/theme/themes';
import { hasInitialService } from '../exporting/serviceCsv';
import { shareExport, type ExportKind } from '../exporting/shareExport';
import { useAbortSignal } from '../hooks/useAbortSignal';

const EXPORT_ROWS: Record<ExportKind, { title: string; icon: IconName; iconColor: ThemeColor }> = {
  spots: { title: 'Spots', icon: 'map-marker', iconColor: 'spots' },
  tracks: { title: 'Tracks', icon: 'map-marker-path', iconColor: 'trips' },
  catches: { title: 'Catches', icon: 'fish', iconColor: 'catches' },
  trips: { title: 'Trips and fuel', icon: 'gas-station', iconColor: 'trips' },
  service: { title: 'Service history', icon: 'wrench', iconColor: 'service' },
};

function useExportCounts(): Record<ExportKind, number> {
  return {
    spots: useRecords('spots').length,
    tracks: useRecords('tracks').filter(({ pointCount }) => pointCount > 0).length,
    catches: useRecords('catches').length,
    trips: useRecords('trips').length,
    service:
      useRecords('serviceRecords').length +
      useRecords('serviceItems').filter(hasInitialService).length,
  };
}

export function ExportSections() {
  const store = useAppStore();
  const counts = useExportCounts();
  const { createSignal } = useAbortSignal();
  const [progress, setProgress] = useState<{ kind: ExportKind; fraction: number } | null>(null);

  const share = useAction('Couldn’t export', (kind: ExportKind) =>
    shareExport(store, kind, {
      onProgress: (fraction) => setProgress({ kind, fraction }),
      signal: createSignal(),
    }).finally(() => setProgress(null)),
  );

  function renderRow(kind: ExportKind) {
    const { title } = EXPORT_ROWS[kind];
    const hasRecords = counts[kind] > 0;
    const countText = hasRecords ? formatNumber(counts[kind]) : 'None yet';
    return (
      <Row
        {...EXPORT_ROWS[kind]}
        value={countText}
        hasChevron={hasRecords}
        accessibilityLabel={`Export ${title}, ${countText}`}
        onPress={hasRecords ? () => share.run(kind) : undefined}
      >
        {progress?.kind === kind && (
          <ProgressBar fraction={progress.fraction} label={`Exporting ${title}`} />
        )}
      </Row>
    );
  }

  return (
    <>
      <Section title="Export as GPX" footer="For plotters and navigation apps.">
        {renderRow('spots')}
        {renderRow('tracks')}
      </Section>
      <Section
        title="Export as CSV"
        footer="For spreadsheets. Catches include their conditions and exact positions."
      >
        {renderRow('catches')}
        {renderRow('trips')}
        {renderRow('service')}
      </Section>
    </>
  );
}
