import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { groupItems } from '@domain/arrays';
import { formatCount, formatNumber } from '@domain/text/numberText';
import { useAppStore } from '@/store/StoreContext';
import { useSyncStatus } from '@/store/sync/syncStatus';
import { useRecords } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import type { IconName } from '@/ui/Icon';
import { List } from '@/ui/List';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import { Text } from '@/ui/Text';
import type { ThemeColor } from '@/ui/theme';
import { hasInitialService } from '../exporting/boatCsv';
import type { ExportFileKind } from '../exporting/exportFiles';
import type { Omission } from '../exporting/exportJob';
import { shareExport, type ExportKind } from '../exporting/shareExport';
import { useIsAccountPulled } from '../hooks/useIsAccountPulled';
import { useProgressTask } from '../hooks/useProgressTask';

const EXPORT_ROWS: Record<
  ExportFileKind,
  { title: string; icon: IconName; iconColor: ThemeColor }
> = {
  spots: { title: 'Spots', icon: 'map-marker', iconColor: 'spots' },
  tracks: { title: 'Tracks', icon: 'map-marker-path', iconColor: 'trips' },
  catches: { title: 'Catches', icon: 'fish', iconColor: 'catches' },
  trips: { title: 'Trips and fuel', icon: 'gas-station', iconColor: 'trips' },
  service: { title: 'Service history', icon: 'wrench', iconColor: 'service' },
  ledger: { title: 'Boat ledger', icon: 'notebook', iconColor: 'boats' },
};

const OMISSION_ICONS = {
  photo: 'image-off',
  track: 'map-marker-path',
  record: 'file-alert',
} as const;

type IncompleteExport = { kind: ExportKind; omissions: Omission[] };

type ExportFlow = ReturnType<typeof useExportFlow>;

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

function useExportCounts(): Record<ExportFileKind, number> {
  const tripCount = useRecords('trips').length;
  const serviceRecordCount = useRecords('serviceRecords').length;
  return {
    spots: useRecords('spots').length,
    tracks: useRecords('tracks').filter(({ pointCount }) => pointCount > 0).length,
    catches: useRecords('catches').length,
    trips: tripCount,
    service: serviceRecordCount + useRecords('serviceItems').filter(hasInitialService).length,
    ledger:
      tripCount +
      serviceRecordCount +
      useRecords('fuelPurchases').length +
      useRecords('expenses').length +
      useRecords('meterReadings').filter(({ oldMeterHours }) => oldMeterHours !== undefined).length,
  };
}

function ExportProgressBar({ fraction, title }: { fraction: number; title: string }) {
  // A locked phone suspends the export.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <ProgressBar fraction={fraction} label={`Exporting ${title}`} />;
}

/** Warns if the account has records that this phone cannot export. */
function MissingRecordsBanner() {
  const { unreadableCount } = useSyncStatus();
  const isAccountPulled = useIsAccountPulled();
  if (isAccountPulled && unreadableCount === 0) return null;
  const message = isAccountPulled
    ? `This version of Saltmark can’t read or export ${formatCount(unreadableCount, 'record')}. Check for an app update.`
    : 'This phone is still getting your records. An export has only those that have arrived.';
  return <Banner severity="warning" message={message} />;
}

function BackupSection({ progress, startExport, cancelExport }: ExportFlow) {
  return (
    <Section
      title="Backup"
      variant="padded"
      footer="Keep the file private. It has your exact positions and no password."
    >
      <Text variant="caption">
        One ZIP file with every record, track and photo, and the GPX and CSV files below. Import it
        to restore it in any account.
      </Text>
      <MissingRecordsBanner />
      {progress?.label === 'backup' ? (
        <>
          <Text variant="rowTitle">Exporting… {Math.round(progress.fraction * 100)}%</Text>
          <ExportProgressBar fraction={progress.fraction} title="everything" />
          <Button label="Cancel" variant="secondary" onPress={cancelExport} />
        </>
      ) : (
        <Button
          label="Export Everything"
          icon="folder-zip"
          variant="secondary"
          isDisabled={progress !== null}
          onPress={() => startExport('backup')}
        />
      )}
    </Section>
  );
}

export function ExportSections(flow: ExportFlow) {
  const { progress, startExport, cancelExport } = flow;
  const counts = useExportCounts();

  function renderRow(kind: ExportFileKind) {
    const { title } = EXPORT_ROWS[kind];
    if (progress?.label === kind) {
      return (
        <Row
          {...EXPORT_ROWS[kind]}
          trailing={<Button label="Cancel" variant="plain" onPress={cancelExport} />}
        >
          <ExportProgressBar fraction={progress.fraction} title={title} />
        </Row>
      );
    }
    const hasRecords = counts[kind] > 0;
    const countText = hasRecords ? formatNumber(counts[kind]) : 'None yet';
    return (
      <Row
        {...EXPORT_ROWS[kind]}
        value={countText}
        hasChevron={hasRecords}
        isDisabled={progress !== null}
        accessibilityLabel={`Export ${title}, ${countText}`}
        onPress={hasRecords ? () => startExport(kind) : undefined}
      />
    );
  }

  return (
    <>
      <BackupSection {...flow} />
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
        {renderRow('ledger')}
      </Section>
    </>
  );
}

type OmissionsProps = { omissions: Omission[]; onRetry(): void; onDone(): void };

/** Lists what a finished export lacks. */
export function ExportOmissions({ omissions, onRetry, onDone }: OmissionsProps) {
  const countTexts = Array.from(
    groupItems(omissions, ({ itemType }) => itemType),
    ([itemType, { length }]) => formatCount(length, itemType),
  );
  const title = `Exported without ${countTexts.join(' and ')}`;
  useAnnouncement(title);

  return (
    <Sheet title="Export" right={<HeaderButton label="Done" onPress={onDone} />} onClose={onDone}>
      <List
        data={omissions}
        ListHeaderComponent={
          <EmptyState
            icon="alert"
            color="warning"
            title={title}
            message="Everything else is in the file. Keep any older export that has these."
            action={{ label: 'Export Again', onPress: onRetry }}
          />
        }
        renderItem={({ item }) => (
          <Row
            icon={OMISSION_ICONS[item.itemType]}
            iconColor="warning"
            title={item.title}
            subtitle={item.text}
          />
        )}
      />
    </Sheet>
  );
}
