import { useSnapshot } from 'valtio';
import { useAppStore } from '@/store/StoreContext';
import { useAction } from '@/ui/hooks/useAction';
import { cancelAreaDownload, refreshArea } from '../areaActions';
import { getAreaStatus, type AreaStatus } from '../areaStatus';
import { getInterruptions } from '../download/interruptions';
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
  return { status, button: { label, icon, onPress: command.run } };
}
