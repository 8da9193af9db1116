import { getCacheId } from '@domain/conditions/keys';
import { readCachedConditions } from '@/conditions/cache/readCachedConditions';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
import { selectTideStation } from '@/conditions/calculations/nearbyStations';
import { addMissingRecords } from '@/store/additions';
import type { AppStore } from '@/store/appStore';
import { getRecord, saveDerivedValues, saveRecord, updateRecord } from '@/store/records';
import {
  calculateMoonValues,
  calculateReadings,
  isSnapshotComplete,
  listBackfillKeys,
  listReadingKeys,
  pickNewReadings,
  type SnapshotReadings,
  type SnapshotQuery,
} from './calculateSnapshot';
import { getSnapshot, getSnapshotId, type SnapshotSubject } from './snapshotLookup';
import { dequeueSnapshots, listQueuedSubjects, type QueuedSnapshot } from './snapshotQueue';

type QueuedQuery = SnapshotQuery & QueuedSnapshot;

function createQuery(store: AppStore, subject: QueuedSnapshot): QueuedQuery {
  const spotId = getRecord(store, 'catches', subject.catchId)?.spotId;
  const spot = spotId ? getRecord(store, 'spots', spotId) : undefined;
  return { ...subject, tideStation: selectTideStation(subject, spot?.tideStationId) };
}

async function readCachedReadings(
  store: AppStore,
  query: SnapshotQuery,
): Promise<SnapshotReadings> {
  return calculateReadings(query, await readCachedConditions(store, listReadingKeys(query)));
}

/** Writes each queued snapshot that does not exist yet, without using the network. */
export async function createSnapshots(store: AppStore, signal: AbortSignal): Promise<void> {
  for (const subject of listQueuedSubjects(store)) {
    if (getSnapshot(store, subject)) continue;
    const readings = await readCachedReadings(store, createQuery(store, subject));
    if (signal.aborted) return;
    if (!getRecord(store, 'catches', subject.catchId)) continue;
    const fields = { ...subject, ...readings, ...calculateMoonValues(subject) };
    const id = getSnapshotId(subject);
    if (subject.isDerived) await addMissingRecords(store, 'catchConditions', [{ id, fields }]);
    else await saveRecord(store, 'catchConditions', id, fields);
  }
}

async function addCachedReadings(store: AppStore, queries: QueuedQuery[], signal: AbortSignal) {
  for (const query of queries) {
    const readings = await readCachedReadings(store, query);
    if (signal.aborted) return;
    const newReadings = pickNewReadings(getSnapshot(store, query) ?? {}, readings);
    if (Object.keys(newReadings).length === 0) continue;
    const saveReadings = query.isDerived ? saveDerivedValues : updateRecord;
    await saveReadings(store, 'catchConditions', getSnapshotId(query), newReadings);
  }
}

/** `isFinal` prevents other devices, and later launches, from repeating the backfill. */
async function finalizeSnapshots(store: AppStore, subjects: SnapshotSubject[]): Promise<void> {
  for (const subject of subjects) {
    if (isSnapshotComplete(getSnapshot(store, subject))) continue;
    await updateRecord(store, 'catchConditions', getSnapshotId(subject), { isFinal: true });
  }
  await dequeueSnapshots(store, subjects);
}

/**
 * Fills the blanks of the queued snapshots. A snapshot leaves the queue once its keys have been
 * downloaded; a value that is blank then has no data and stays blank.
 */
export async function backfillSnapshots(
  store: AppStore,
  signal: AbortSignal,
): Promise<'incomplete' | void> {
  const { clock } = store.services;
  const queries = listQueuedSubjects(store)
    .filter((subject) => getSnapshot(store, subject))
    .map((subject) => createQuery(store, subject));
  if (queries.length === 0) return;
  const listKeys = (query: SnapshotQuery) =>
    listBackfillKeys(query, getSnapshot(store, query) ?? {}, clock.getTimeMs());

  // A cached forecast can cover a past time that its replacement does not.
  await addCachedReadings(store, queries, signal);
  const keysById = new Map(queries.flatMap(listKeys).map((key) => [getCacheId(key), key]));
  const outcomes = await refreshConditions(store, [...keysById.values()], { signal });
  await addCachedReadings(store, queries, signal);
  if (signal.aborted) return;

  const readyIds = outcomes
    .filter(({ status }) => status === 'ready')
    .map(({ key }) => getCacheId(key));
  const completeQueries = queries.filter((query) =>
    listKeys(query).every((key) => readyIds.includes(getCacheId(key))),
  );
  await finalizeSnapshots(store, completeQueries);
  if (completeQueries.length < queries.length) return 'incomplete';
}
