import type { Catch } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { getRecords } from '@/store/records';
import { isSnapshotComplete } from './calculateSnapshot';
import { getSnapshot, getSnapshotSubject } from './snapshotLookup';
import { enqueueSnapshots } from './snapshotQueue';

// Records are immutable, so each version of a catch is checked once per launch.
const checkedCatches = new WeakSet<Catch>();

/**
 * Queues the snapshots that another device left incomplete, or that were deleted with a catch that
 * an edit then restored. Requires a completed sync, because a catch is pulled before its snapshot.
 * Resolves to true if there were any.
 */
export async function enqueueIncompleteSnapshots(store: AppStore): Promise<boolean> {
  const catches = getRecords(store, 'catches').filter(
    (catchRecord) => !checkedCatches.has(catchRecord),
  );
  const subjects = catches
    .map(getSnapshotSubject)
    .filter((subject) => !isSnapshotComplete(getSnapshot(store, subject)))
    .map((subject) => ({ ...subject, isDerived: true }));
  if (subjects.length > 0) await enqueueSnapshots(store, subjects);
  for (const catchRecord of catches) checkedCatches.add(catchRecord);
  return subjects.length > 0;
}
