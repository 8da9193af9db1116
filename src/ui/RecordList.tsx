import type { FlashListProps } from '@shopify/flash-list';
import { useAppStore } from '@/store/StoreContext';
import { syncNow } from '@/store/sync/syncNow';
import { useAction } from './hooks/useAction';
import { List } from './List';
import { useToast } from './toast/ToastProvider';

/** A list of the user's records. On iOS, pulling it down synchronizes them. */
export function RecordList<Item>(props: Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'>) {
  const store = useAppStore();
  const showToast = useToast();

  const refreshRecords = useAction('Couldn’t sync', async () => {
    await syncNow(store);
    const { failure } = store.syncStatus;
    if (failure === 'offline') showToast({ message: 'Offline. Changes are saved on this phone.' });
    else if (failure) showToast({ message: 'Couldn’t sync. See Sync in Settings.' });
  });

  return <List {...props} onRefresh={refreshRecords.run} refreshing={refreshRecords.isPending} />;
}
