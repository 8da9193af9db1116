import type { CollectionName, LiveRecord } from '@domain/records/collections';
import { getRecord, getRecords } from './records';
import { useStoreValue } from './useStoreValue';

export function useRecords<Name extends CollectionName>(
  collection: Name,
): readonly LiveRecord<Name>[] {
  return useStoreValue(collection, (store) => getRecords(store, collection));
}

/** Re-renders only when this record changes. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | undefined,
): LiveRecord<Name> | undefined {
  return useStoreValue(collection, (store) =>
    id === undefined ? undefined : getRecord(store, collection, id),
  );
}
