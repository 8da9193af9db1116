import type { AppStore } from '@/store/appStore';
import { addMissingRecords, deleteRecords, getRecord } from '@/store/records';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import { reportProgress, type ProgressOptions } from '../steps';
import type { ImportedSpot } from './importedSpots';

const MIN_BATCH_SIZE = 250;
// After each batch the map and any open list process every spot again.
const MAX_BATCH_COUNT = 20;

async function writeInBatches(
  store: AppStore,
  spots: readonly ImportedSpot[],
  { onProgress, signal }: ProgressOptions,
  writeBatch: (batch: ImportedSpot[]) => Promise<void>,
): Promise<void> {
  const scope = getSessionScope(store);
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(spots.length / MAX_BATCH_COUNT));
  for (let start = 0; start < spots.length && !signal?.aborted; start += batchSize) {
    // The remaining spots must not reach an account that signed in meanwhile.
    assertSessionOpen(scope);
    const batch = spots.slice(start, start + batchSize);
    await writeBatch(batch);
    await reportProgress((start + batch.length) / spots.length, onProgress);
  }
}

/** After an abort or a failure the completed batches stay, and another call adds the rest. */
export function saveImportedSpots(
  store: AppStore,
  spots: readonly ImportedSpot[],
  options: ProgressOptions = {},
): Promise<void> {
  return writeInBatches(store, spots, options, (batch) =>
    addMissingRecords(
      store,
      'spots',
      batch.map((spot) => ({ id: spot.id, fields: spot })),
    ),
  );
}

export function deleteImportedSpots(
  store: AppStore,
  spots: readonly ImportedSpot[],
  options: ProgressOptions = {},
): Promise<void> {
  return writeInBatches(store, spots, options, (batch) =>
    deleteRecords(
      store,
      'spots',
      batch.map(({ id }) => id),
    ),
  );
}

export function countSavedSpots(store: AppStore, spots: readonly ImportedSpot[]): number {
  return spots.filter(({ id }) => getRecord(store, 'spots', id)).length;
}
