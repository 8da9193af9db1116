import { z } from 'zod';
import { catchConditionsFields } from '@domain/records/catches';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { getRecord } from '@/store/records';
import { getSnapshotId, isSubjectCurrent, type SnapshotSubject } from './snapshotLookup';

/**
 * The snapshots that this device has yet to complete. Only the device that sets the time or
 * position of a catch queues it, so each snapshot has one writer and nothing scans the log.
 */
const snapshotQueueState = defineLocalState({
  name: 'catchSnapshotQueue',
  scope: 'user',
  schema: z.array(
    catchConditionsFields.pick({ catchId: true, caughtAt: true, lat: true, lon: true }),
  ),
  defaultValue: [],
});

function omitSubject(subjects: SnapshotSubject[], subject: SnapshotSubject): SnapshotSubject[] {
  const omittedId = getSnapshotId(subject);
  return subjects.filter((other) => getSnapshotId(other) !== omittedId);
}

function filterCurrentSubjects(store: AppStore, subjects: SnapshotSubject[]): SnapshotSubject[] {
  return subjects.filter((subject) =>
    isSubjectCurrent(subject, getRecord(store, 'catches', subject.catchId)),
  );
}

/** Call this before saving the catch, so that an interruption cannot leave it with no snapshot. */
export function enqueueSnapshot(store: AppStore, subject: SnapshotSubject): Promise<void> {
  return setLocalState(store, snapshotQueueState, (subjects) => [
    ...omitSubject(subjects, subject),
    subject,
  ]);
}

export function dequeueSnapshot(store: AppStore, subject: SnapshotSubject): Promise<void> {
  return setLocalState(store, snapshotQueueState, (subjects) => omitSubject(subjects, subject));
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
