import { useSnapshot } from 'valtio';
import { useAppStore } from '../StoreContext';
import type { SyncStatus } from './syncStatus';

export function useSyncStatus(): Readonly<SyncStatus> {
  return useSnapshot(useAppStore().syncStatus);
}
