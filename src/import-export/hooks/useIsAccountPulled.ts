import { COLLECTION_NAMES } from '@domain/records/collections';
import { isCollectionPulled } from '@/store/sync/syncProgress';
import { useStoreValue } from '@/store/useStoreValue';

/** False on a new device, until it has all of the account's records. */
export function useIsAccountPulled(): boolean {
  return useStoreValue('localState', (store) =>
    COLLECTION_NAMES.every((collection) => isCollectionPulled(store, collection)),
  );
}
