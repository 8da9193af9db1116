import { z } from 'zod';
import { catchConditionsFields } from '@domain/records/catches';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { getRecord } from '@/store/records';
import { getSnapshotId, isSubjectCurrent, type SnapshotSubject } from './snapshotLookup';

/** The snapshots that this device has yet to complete. */
const snapshotQueueState = defineLocalState({
  name: 'catchSnapshotQueue',
  scope: 'user',
  schema: z.array(
    catchConditionsFields.pick({ catchId: true, caughtAt: true, lat: true, lon: true }),
  ),
  defaultValue: [],
});

function omitSubjects(queue: SnapshotSubject[], subjects: SnapshotSubject[]): SnapshotSubject[] {
  const omittedIds = new Set(subjects.map(getSnapshotId));
  return queue.filter((subject) => !omittedIds.has(getSnapshotId(subject)));
}

function filterCurrentSubjects(store: AppStore, subjects: SnapshotSubject[]): SnapshotSubject[] {
  return subjects.filter((subject) =>
    isSubjectCurrent(subject, getRecord(store, 'catches', subject.catchId)),
  );
}

export function enqueueSnapshots(store: AppStore, subjects: SnapshotSubject[]): Promise<void> {
  return setLocalState(store, snapshotQueueState, (queue) => [
    ...omitSubjects(queue, subjects),
    ...subjects,
  ]);
}

export function dequeueSnapshots(store: AppStore, subjects: SnapshotSubject[]): Promise<void> {
  return setLocalState(store, snapshotQueueState, (queue) => omitSubjects(queue, subjects));
}

/** Omits the subjects of catches that are unsaved, deleted or changed. */
export function listQueuedSubjects(store: AppStore): SnapshotSubject[] {
  return filterCurrentSubjects(store, getLocalState(store, snapshotQueueState));
}

/** Removes what `listQueuedSubjects` omits. Must not run while a catch is being saved. */
export function pruneSnapshotQueue(store: AppStore): Promise<void> {
  return setLocalState(store, snapshotQueueState, (subjects) =>
    filterCurrentSubjects(store, subjects),
  );
}
