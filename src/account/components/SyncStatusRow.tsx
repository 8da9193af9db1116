import { router } from 'expo-router';
import { useUploadCounts } from '@/photos/hooks/useUploadState';
import { useSyncStatus } from '@/store/sync/useSyncStatus';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { Row, type RowProps } from '@/ui/Row';
import { formatLastSync, summarizeSyncStatus, type SyncSummary } from '../syncStatusText';

const STATE_ICONS: Record<SyncSummary['state'], Pick<RowProps, 'icon' | 'iconColor'>> = {
  synced: { icon: 'cloud-check', iconColor: 'success' },
  waiting: { icon: 'cloud-sync', iconColor: 'action' },
  offline: { icon: 'cloud-off-outline', iconColor: 'secondaryText' },
  failed: { icon: 'cloud-alert', iconColor: 'warning' },
};

/** Summarizes the sync status, and opens the Sync screen. */
export function SyncStatusRow() {
  const status = useSyncStatus();
  const nowMs = useCorrectedNow();
  const { state, title } = summarizeSyncStatus(status, useUploadCounts());

  return (
    <Row
      {...STATE_ICONS[state]}
      title={title}
      subtitle={formatLastSync(status.lastSyncedAt, nowMs)}
      hasChevron
      onPress={() => router.navigate('/settings/sync')}
    />
  );
}
