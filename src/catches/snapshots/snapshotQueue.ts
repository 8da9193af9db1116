import { z } from 'zod';
import { catchConditionsFields } from '@domain/records/catches';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { getRecord } from '@/store/records';
import { getSnapshotId, isSnapshotCurrent, type SnapshotKey } from './snapshotLookup';

const queuedSnapshotSchema = catchConditionsFields
  .pick({ catchId: true, caughtAt: true, lat: true, lon: true })
  .extend({
    /** True if another device logged the catch. Its values supersede this device's. */
    isDerived: z.boolean().optional(),
  });

export type QueuedSnapshot = z.infer<typeof queuedSnapshotSchema>;

/** The snapshots that this device has yet to complete. */
const snapshotQueueState = defineLocalState({
  name: 'catchSnapshotQueue',
  scope: 'user',
  schema: z.array(queuedSnapshotSchema),
  defaultValue: [],
});

function omitKeys(queue: QueuedSnapshot[], keys: SnapshotKey[]): QueuedSnapshot[] {
  const omittedIds = new Set(keys.map(getSnapshotId));
  return queue.filter((key) => !omittedIds.has(getSnapshotId(key)));
}

function filterCurrentKeys(store: AppStore, keys: QueuedSnapshot[]): QueuedSnapshot[] {
  return keys.filter((key) => isSnapshotCurrent(key, getRecord(store, 'catches', key.catchId)));
}

/** Ignores those of `keys` that are already queued. */
export function enqueueSnapshots(store: AppStore, keys: QueuedSnapshot[]): Promise<void> {
  return setLocalState(store, snapshotQueueState, (queue) => [...queue, ...omitKeys(keys, queue)]);
}

export function dequeueSnapshots(store: AppStore, keys: SnapshotKey[]): Promise<void> {
  return setLocalState(store, snapshotQueueState, (queue) => omitKeys(queue, keys));
}

/** Omits the keys of catches that are unsaved, deleted or changed. */
export function listQueuedSnapshots(store: AppStore): QueuedSnapshot[] {
  return filterCurrentKeys(store, getLocalState(store, snapshotQueueState));
}

/** Removes what `listQueuedSnapshots` omits. Must not run while a catch is being saved. */
export function pruneSnapshotQueue(store: AppStore): Promise<void> {
  return setLocalState(store, snapshotQueueState, (keys) => filterCurrentKeys(store, keys));
}
