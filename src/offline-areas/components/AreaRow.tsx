import { router } from 'expo-router';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { IconButton } from '@/ui/IconButton';
import { Row, type RowProps } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { formatAreaSummary, formatMissingParts, getWarning } from '../areaText';
import { useAreaDownload } from '../hooks/useAreaDownload';
import type { OfflineArea } from '../offlineAreas';
import { AreaProgress } from './AreaProgress';

function getIconProps(isDownloading: boolean, warning?: string): Partial<RowProps> {
  if (isDownloading) return { icon: 'download', iconColor: 'action' };
  return warning
    ? { icon: 'alert', iconColor: 'warning' }
    : { icon: 'check', iconColor: 'success' };
}

export function AreaRow({ area, title = area.name }: { area: OfflineArea; title?: string }) {
  const nowMs = useCorrectedNow();
  const { status, button } = useAreaDownload(area);
  const isDownloading = status === 'downloading';
  const warning = getWarning(area, status, nowMs);
  const missingText = formatMissingParts(area, status);

  return (
    <Row
      {...getIconProps(isDownloading, warning)}
      title={title}
      subtitle={formatAreaSummary(area, status, nowMs)}
      trailing={<IconButton {...button} label={`${button.label}: ${area.name}`} />}
      onPress={() => router.push(`/offline-areas/detail?id=${area.id}`)}
    >
      {isDownloading && <AreaProgress area={area} />}
      {!!warning && (
        <Text variant="caption" color="warning">
          {warning}
        </Text>
      )}
      {!!missingText && (
        <Text variant="caption" numberOfLines={3}>
          {missingText}
        </Text>
      )}
    </Row>
  );
}
