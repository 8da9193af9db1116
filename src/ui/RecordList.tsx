import type { ComponentProps } from 'react';
import type { CollectionName } from '@domain/records/collections';
import { useAppStore } from '@/store/StoreContext';
import { syncNow } from '@/store/sync/syncNow';
import { useIsCollectionPulled } from '@/store/sync/syncProgress';
import { useSyncStatus } from '@/store/sync/useSyncStatus';
import { FAILURE_MESSAGES } from './errorText';
import { useAction } from './hooks/useAction';
import { List, type ListProps } from './List';
import { EmptyState } from './States';
import { useToast } from './toast/ToastProvider';

/** A list of the user's records. On iOS, pulling it down synchronizes them. */
export function RecordList<Item>(props: Omit<ListProps<Item>, 'onRefresh' | 'refreshing'>) {
  const store = useAppStore();
  const showToast = useToast();

  const refreshRecords = useAction('Couldn’t sync', async () => {
    await syncNow(store);
    const { failure } = store.syncStatus;
    if (failure === 'offline') showToast({ message: 'Offline. Changes are saved on this phone.' });
    else if (failure) showToast({ message: 'Couldn’t sync. See Sync in Settings.' });
  });

  return (
    <List {...props} onRefresh={refreshRecords.runAction} refreshing={refreshRecords.isPending} />
  );
}

type NoRecordsProps = ComponentProps<typeof EmptyState> & { collection: CollectionName };

/** The empty state of a list of `collection`, unless this phone has yet to get those records. */
export function NoRecords({ collection, ...emptyState }: NoRecordsProps) {
  const isPulled = useIsCollectionPulled(collection);
  const { failure } = useSyncStatus();
  if (isPulled) return <EmptyState {...emptyState} />;
  return (
    <EmptyState
      {...emptyState}
      icon={failure ? 'cloud-off-outline' : 'cloud-download-outline'}
      title={failure ? 'Waiting to get your records' : 'Getting your records'}
      message={
        failure
          ? FAILURE_MESSAGES[failure]
          : 'Anything saved in your account appears as it arrives.'
      }
    />
  );
}
