import { strFromU8, strToU8 } from 'fflate';
import { proxy } from 'valtio';
import { z } from 'zod';
import { splitIntoChunks } from '@domain/arrays';
import { idField } from '@domain/records/fields';
import { reportProgress } from '@domain/steps';
import type { Unsubscribe } from '@/services/system';
import { revealSpots } from '@/spots/spotFilter';
import { addMissingRecords, listAddedIds, undoAdditions } from '@/store/additions';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions, startTask } from '@/store/backgroundTask';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { addLocalDataCheck } from '@/store/session';
import {
  assertSessionOpen,
  defineSessionState,
  getSessionScope,
  type SessionScope,
} from '@/store/sessionScope';
import {
  countItems,
  IMPORTED_COLLECTIONS,
  type ImportedCollection,
  type ImportItem,
} from './importItems';
import type { ImportPlan } from './planImport';

const MIN_BATCH_SIZE = 250;
// After each batch the map and any open list process every record again.
const MAX_BATCH_COUNT = 20;
// A track can take 200 KB.
const TRIP_BATCH_SIZE = 10;

const lastImportSchema = z.object({
  /** Marks the records that this import created. */
  actionId: idField,
  fileName: z.string(),
  plannedCounts: z.object({ catches: z.int(), spots: z.int(), trips: z.int() }),
  duplicateCount: z.int(),
  problemCount: z.int(),
  /** `saving` and `undoing` continue at the next launch. `stopped` waits for the user. */
  status: z.enum(['saving', 'stopped', 'saved', 'undoing']),
});

export type LastImport = z.infer<typeof lastImportSchema>;

export const lastImportState = defineLocalState({
  name: 'lastImport',
  scope: 'user',
  schema: lastImportSchema.nullable(),
  defaultValue: null,
});

type JobState = { operation: 'save' | 'undo' | null; fraction: number; isStopRequested: boolean };

/** Returns a valtio proxy. Its `operation` is null while no import is being saved or undone. */
export const getImportJobState = defineSessionState(() =>
  proxy<JobState>({ operation: null, fraction: 0, isStopRequested: false }),
);

type Job = { store: AppStore; scope: SessionScope; state: JobState };

/** Holds the planned items until all of them are saved. */
function getItemsDirectory({ scope }: Job): string {
  return `${scope.directory}/import`;
}

function getItemsPath(job: Job, { actionId }: LastImport): string {
  return `${getItemsDirectory(job)}/${actionId}.json`;
}

function storeLastImport({ store, scope }: Job, lastImport: LastImport | null): Promise<void> {
  assertSessionOpen(scope);
  return setLocalState(store, lastImportState, lastImport);
}

/** Does nothing if another job is running. */
async function runJob(
  store: AppStore,
  operation: 'save' | 'undo',
  executeJob: (job: Job) => Promise<void>,
): Promise<void> {
  const state = getImportJobState(store);
  if (state.operation) return;
  Object.assign(state, { operation, fraction: 0, isStopRequested: false });
  try {
    await executeJob({ store, scope: getSessionScope(store), state });
  } finally {
    state.operation = null;
  }
}

/** Resolves to false if the user stopped the job before the last batch. */
async function writeInBatches<Value>(
  { scope, state }: Job,
  listValues: (collection: ImportedCollection) => readonly Value[],
  writeBatch: (batch: Value[], collection: ImportedCollection) => Promise<void>,
): Promise<boolean> {
  const batches = IMPORTED_COLLECTIONS.flatMap((collection) => {
    const values = listValues(collection);
    const batchSize =
      collection === 'trips'
        ? TRIP_BATCH_SIZE
        : Math.max(MIN_BATCH_SIZE, Math.ceil(values.length / MAX_BATCH_COUNT));
    return splitIntoChunks(values, batchSize).map((batch) => ({ batch, collection }));
  });
  for (const [index, { batch, collection }] of batches.entries()) {
    if (state.isStopRequested) return false;
    // The remaining records must not reach an account that signed in meanwhile.
    assertSessionOpen(scope);
    await writeBatch(batch, collection);
    await reportProgress((index + 1) / batches.length, (fraction) => (state.fraction = fraction));
  }
  return true;
}

async function saveItems(
  job: Job,
  lastImport: LastImport,
  items: readonly ImportItem[],
): Promise<void> {
  const { store } = job;
  const { actionId } = lastImport;
  await storeLastImport(job, { ...lastImport, status: 'saving' });
  await revealSpots(
    store,
    items.flatMap((item) => (item.collection === 'spots' ? item.fields : [])),
  );
  const isComplete = await writeInBatches(
    job,
    (collection) => items.filter((item) => item.collection === collection),
    async (batch, collection) => {
      await addMissingRecords(store, collection, batch, actionId);
      const tracks = batch.flatMap((item) =>
        item.collection === 'trips' ? { id: item.id, fields: item.track } : [],
      );
      assertSessionOpen(job.scope);
      if (tracks.length > 0) await addMissingRecords(store, 'tracks', tracks, actionId);
    },
  );
  await storeLastImport(job, { ...lastImport, status: isComplete ? 'saved' : 'stopped' });
  if (isComplete) await store.services.documentFiles.removePath(getItemsDirectory(job));
}

/** Stores the whole plan before the first record, so that `resumeImport` needs only the phone. */
export function saveImport(
  store: AppStore,
  fileName: string,
  { items, duplicates, invalidEntries }: ImportPlan,
): Promise<void> {
  const { documentFiles, ids } = store.services;
  const lastImport: LastImport = {
    actionId: ids.createId(),
    fileName,
    plannedCounts: countItems(items),
    duplicateCount: duplicates.length,
    problemCount: invalidEntries.length,
    status: 'saving',
  };
  return runJob(store, 'save', async (job) => {
    await documentFiles.writeBytes(getItemsPath(job, lastImport), strToU8(JSON.stringify(items)));
    await saveItems(job, lastImport, items);
  });
}

/** Adds the records that the last import has not saved. */
export async function resumeImport(store: AppStore): Promise<void> {
  const lastImport = getLocalState(store, lastImportState);
  if (lastImport?.status !== 'saving' && lastImport?.status !== 'stopped') return;
  await runJob(store, 'save', async (job) => {
    const path = getItemsPath(job, lastImport);
    const bytes = await store.services.documentFiles.readBytes(path);
    if (!bytes) throw new Error(`The items of the last import are missing at ${path}`);
    await saveItems(job, lastImport, JSON.parse(strFromU8(bytes)));
  });
}

/** Deletes the records that the last import created. If it is stopped, the remaining ones stay. */
export async function undoImport(store: AppStore): Promise<void> {
  const lastImport = getLocalState(store, lastImportState);
  if (!lastImport) return;
  const { actionId } = lastImport;
  await runJob(store, 'undo', async (job) => {
    await storeLastImport(job, { ...lastImport, status: 'undoing' });
    await store.services.documentFiles.removePath(getItemsDirectory(job));
    const isComplete = await writeInBatches(
      job,
      (collection) => listAddedIds(store, collection, actionId),
      (ids, collection) => undoAdditions(store, collection, ids, actionId),
    );
    await storeLastImport(job, isComplete ? null : { ...lastImport, status: 'saved' });
  });
}

/** Ends the running job after its current batch. */
export function stopImportJob(store: AppStore): void {
  getImportJobState(store).isStopRequested = true;
}

/**
 * Finishes an import or an undo that was interrupted when the app last closed, and keeps a sign-out
 * from erasing one that is unfinished.
 */
export function startImportRecovery(store: AppStore): Unsubscribe {
  const getStatus = () => getLocalState(store, lastImportState)?.status;
  const { stopTask } = startTask(store, {
    operation: 'Finish an interrupted import',
    triggers: [],
    async runTask() {
      const status = getStatus();
      if (status === 'saving') await resumeImport(store);
      if (status === 'undoing') await undoImport(store);
    },
  });
  const isUnfinished = () => getStatus() === 'saving' || getStatus() === 'undoing';
  return combineSubscriptions([stopTask, addLocalDataCheck(store, isUnfinished)]);
}
