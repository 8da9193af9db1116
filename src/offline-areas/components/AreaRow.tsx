import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useAppStore } from '@/store/StoreContext';
import { IconButton } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row, type RowProps } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { cancelAreaDownload, refreshArea } from '../areaActions';
import { calculateProgress, getAreaStatus, getInterruptions, type AreaStatus } from '../areaStatus';
import { formatAreaSummary, formatMissingParts, formatWarning } from '../areaText';
import type { OfflineArea } from '../offlineAreas';

const COMMANDS = {
  cancel: { label: 'Cancel Download', icon: 'stop-circle-outline', action: cancelAreaDownload },
  resume: { label: 'Resume Download', icon: 'download', action: refreshArea },
  refresh: { label: 'Refresh', icon: 'refresh', action: refreshArea },
} as const;

const COMMAND_NAMES: Record<AreaStatus, keyof typeof COMMANDS> = {
  downloading: 'cancel',
  offline: 'cancel',
  signInExpired: 'cancel',
  retrying: 'cancel',
  storageFull: 'resume',
  cancelled: 'resume',
  incomplete: 'refresh',
  complete: 'refresh',
};

/** Returns the status of `area`, and the props of the one download button that applies to it. */
export function useAreaDownload(area: OfflineArea) {
  const store = useAppStore();
  const interruptions = useSnapshot(getInterruptions(store));
  const status = getAreaStatus(area, area.download && interruptions[area.download.id]);
  const { label, icon, action } = COMMANDS[COMMAND_NAMES[status]];
  const command = useAction('Couldn’t update the area', () => action(store, area.id));
  return { status, button: { label, icon, onPress: command.runAction } };
}

export function AreaProgress({ area }: { area: OfflineArea }) {
  return (
    <View style={styles.bar}>
      <ProgressBar fraction={calculateProgress(area.parts)} label={`Downloading ${area.name}`} />
    </View>
  );
}

function getIconProps(isDownloading: boolean, warning?: string): Partial<RowProps> {
  if (isDownloading) return { icon: 'download', iconColor: 'action' };
  return warning
    ? { icon: 'alert', iconColor: 'warning' }
    : { icon: 'check', iconColor: 'success' };
}

export function AreaRow({ area, title }: { area: OfflineArea; title?: string }) {
  const nowMs = useCorrectedNow();
  const { status, button } = useAreaDownload(area);
  const isDownloading = status === 'downloading';
  const warning = formatWarning(area, status, nowMs);
  const missingText = formatMissingParts(area, status);

  return (
    <Row
      {...getIconProps(isDownloading, warning)}
      title={title ?? area.name}
      subtitle={formatAreaSummary(area, status, nowMs)}
      trailing={<IconButton {...button} label={`${button.label}: ${area.name}`} />}
      onPress={() => router.navigate(`/offline-areas/detail?id=${area.id}`)}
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

const styles = StyleSheet.create({
  bar: { paddingVertical: 4 },
});
