import { z } from 'zod';
import { catchConditionsFields } from '@domain/records/catches';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { getRecord } from '@/store/records';
import { getSnapshotId, isSubjectCurrent, type SnapshotSubject } from './snapshotLookup';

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

function omitSubjects(queue: QueuedSnapshot[], subjects: SnapshotSubject[]): QueuedSnapshot[] {
  const omittedIds = new Set(subjects.map(getSnapshotId));
  return queue.filter((subject) => !omittedIds.has(getSnapshotId(subject)));
}

function filterCurrentSubjects(store: AppStore, subjects: QueuedSnapshot[]): QueuedSnapshot[] {
  return subjects.filter((subject) =>
    isSubjectCurrent(subject, getRecord(store, 'catches', subject.catchId)),
  );
}

/** Ignores those of `subjects` that are already queued. */
export function enqueueSnapshots(store: AppStore, subjects: QueuedSnapshot[]): Promise<void> {
  return setLocalState(store, snapshotQueueState, (queue) => [
    ...queue,
    ...omitSubjects(subjects, queue),
  ]);
}

export function dequeueSnapshots(store: AppStore, subjects: SnapshotSubject[]): Promise<void> {
  return setLocalState(store, snapshotQueueState, (queue) => omitSubjects(queue, subjects));
}

/** Omits the subjects of catches that are unsaved, deleted or changed. */
export function listQueuedSubjects(store: AppStore): QueuedSnapshot[] {
  return filterCurrentSubjects(store, getLocalState(store, snapshotQueueState));
}

/** Removes what `listQueuedSubjects` omits. Must not run while a catch is being saved. */
export function pruneSnapshotQueue(store: AppStore): Promise<void> {
  return setLocalState(store, snapshotQueueState, (subjects) =>
    filterCurrentSubjects(store, subjects),
  );
}
