import { z } from 'zod';
import type { CollectionName } from '@domain/records/collections';
import type { Services } from '@/services/services';
import type { AppStore } from '../appStore';
import { defineLocalState, getLocalState, setLocalState } from '../localState';
import { getUserStatePrefix } from '../storageValues';
import { useStoreValue } from '../useStoreValue';

const progressSchema = z.object({
  /** This device has every change up to here. */
  cursor: z.object({ syncedAtMicros: z.number(), id: z.string().optional() }).optional(),
  /** The marker's write count at the last complete pull. */
  writeCount: z.number().optional(),
  /** The writes that this device has made since then. */
  ownWriteCount: z.number().optional(),
});

const NO_PROGRESS: z.infer<typeof progressSchema> = {};

export function getProgressState(collection: CollectionName) {
  return defineLocalState({
    name: `syncProgress/${collection}`,
    scope: 'user',
    schema: progressSchema,
    defaultValue: NO_PROGRESS,
  });
}

export const lastSyncedAtState = defineLocalState({
  name: 'lastSyncedAt',
  scope: 'user',
  schema: z.number().nullable(),
  defaultValue: null,
});

/** True on the device that created the account. */
export const isAccountNewState = defineLocalState({
  name: 'isAccountNew',
  scope: 'user',
  schema: z.boolean(),
  defaultValue: false,
});

/** An account that this device created has no records to wait for. */
export function markAccountAsNew(store: AppStore): Promise<void> {
  return setLocalState(store, isAccountNewState, true);
}

/** False on a new device, until it has all of the account's records in `collection`. */
export function isCollectionPulled(store: AppStore, collection: CollectionName): boolean {
  return (
    getLocalState(store, isAccountNewState) ||
    getLocalState(store, lastSyncedAtState) !== null ||
    getLocalState(store, getProgressState(collection)).writeCount !== undefined
  );
}

export function useIsCollectionPulled(collection: CollectionName): boolean {
  return useStoreValue('localState', (store) => isCollectionPulled(store, collection));
}

/** Makes the next sync pull `collection` again. Must run before the user's local state is loaded. */
export function resetProgress({ storage }: Services, uid: string, collection: CollectionName) {
  return storage.removeItem(getUserStatePrefix(uid) + getProgressState(collection).name);
}
