import { groupItems } from '@domain/arrays';
import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import type { Catch } from '@domain/records/collections';
import { reportProgress } from '@domain/steps';
import { readCachedConditions } from '@/conditions/cache/readCachedConditions';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
import { listPositionDepthKeys } from '@/conditions/calculations/depth';
import { selectTideStation } from '@/conditions/calculations/nearbyStations';
import { addMissingRecords } from '@/store/additions';
import type { AppStore } from '@/store/appStore';
import {
  getRecord,
  getRecords,
  saveDerivedValues,
  saveRecord,
  updateRecord,
  updateRecords,
  type RecordInput,
} from '@/store/records';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import {
  calculateMoonValues,
  calculateReadings,
  isSnapshotComplete,
  listBackfillKeys,
  listReadingKeys,
  pickNearbyWeather,
  pickNewReadings,
  type SnapshotQuery,
  type SnapshotReadings,
} from './calculateSnapshot';
import { getSnapshot, getSnapshotId, getSnapshotKey, type SnapshotKey } from './snapshotLookup';
import { dequeueSnapshots, listQueuedSnapshots, type QueuedSnapshot } from './snapshotQueue';

type QueuedQuery = SnapshotQuery & QueuedSnapshot;

function createQuery(
  store: AppStore,
  snapshot: QueuedSnapshot,
  { spotId }: Pick<Catch, 'spotId'> = getRecord(store, 'catches', snapshot.catchId) ?? {},
): QueuedQuery {
  const spot = spotId ? getRecord(store, 'spots', spotId) : undefined;
  return { ...snapshot, tideStation: selectTideStation(snapshot, spot?.tideStationId) };
}

/** The calculations of one snapshot take about a frame, so the event loop runs between two. */
async function yieldToEventLoop(index: number, count: number): Promise<void> {
  if (index > 0) await reportProgress(index / count);
}

/** Only the device that logs a catch gets its depth, so an import downloads no depth tiles. */
function listQueryDepthKeys(query: QueuedQuery): ConditionsKey[] {
  return query.isDerived ? [] : listPositionDepthKeys(query);
}

function listMissingKeys(
  store: AppStore,
  query: QueuedQuery,
  known: SnapshotReadings = getSnapshot(store, query) ?? {},
): ConditionsKey[] {
  return [
    ...listBackfillKeys(query, known, store.services.clock.getTimeMs()),
    ...(known.depthFt === undefined ? listQueryDepthKeys(query) : []),
  ];
}

async function readCachedReadings(store: AppStore, query: QueuedQuery): Promise<SnapshotReadings> {
  const keys = [...listReadingKeys(query), ...listQueryDepthKeys(query)];
  return calculateReadings(query, await readCachedConditions(store, keys));
}

async function buildSnapshot(
  store: AppStore,
  query: QueuedQuery,
  weather: SnapshotReadings,
): Promise<RecordInput<'catchConditions'>> {
  const readings = { ...(await readCachedReadings(store, query)), ...weather };
  const isFinal = listMissingKeys(store, query, readings).length === 0 || undefined;
  return {
    id: getSnapshotId(query),
    fields: { ...query, ...readings, ...calculateMoonValues(query), isFinal },
  };
}

/** Writes the snapshot of `catchRecord` with the `weather` of another time or position. */
export async function saveSnapshotWithWeather(
  store: AppStore,
  catchRecord: Catch,
  weather: SnapshotReadings,
): Promise<void> {
  const scope = getSessionScope(store);
  const query = createQuery(store, getSnapshotKey(catchRecord), catchRecord);
  const { id, fields } = await buildSnapshot(store, query, weather);
  assertSessionOpen(scope);
  await saveRecord(store, 'catchConditions', id, fields);
}

/** Writes each queued snapshot that does not exist yet, without using the network. */
export async function createSnapshots(store: AppStore, signal: AbortSignal): Promise<void> {
  const missing = listQueuedSnapshots(store).filter((key) => !getSnapshot(store, key));
  if (missing.length === 0) return;
  // Lets the save that started this task finish before every snapshot is listed.
  await reportProgress(0);
  if (signal.aborted) return;
  const catchIds = new Set(missing.map(({ catchId }) => catchId));
  const earlierSnapshots = groupItems(getRecords(store, 'catchConditions'), ({ catchId }) =>
    catchIds.has(catchId) ? catchId : undefined,
  );

  const derivedRecords: RecordInput<'catchConditions'>[] = [];
  for (const [index, key] of missing.entries()) {
    await yieldToEventLoop(index, missing.length);
    const weather = pickNearbyWeather(key, earlierSnapshots.get(key.catchId) ?? []);
    const record = await buildSnapshot(store, createQuery(store, key), weather);
    if (signal.aborted) return;
    if (!getRecord(store, 'catches', key.catchId)) continue;
    if (key.isDerived) derivedRecords.push(record);
    else await saveRecord(store, 'catchConditions', record.id, record.fields);
  }
  if (signal.aborted) return;
  await addMissingRecords(store, 'catchConditions', derivedRecords);
  const finalKeys = missing.filter((key) => getSnapshot(store, key)?.isFinal);
  if (finalKeys.length > 0) await dequeueSnapshots(store, finalKeys);
}

async function addCachedReadings(store: AppStore, queries: QueuedQuery[], signal: AbortSignal) {
  for (const [index, query] of queries.entries()) {
    if (listMissingKeys(store, query).length === 0) continue;
    await yieldToEventLoop(index, queries.length);
    const readings = await readCachedReadings(store, query);
    if (signal.aborted) return;
    const newReadings = pickNewReadings(getSnapshot(store, query) ?? {}, readings);
    if (Object.keys(newReadings).length === 0) continue;
    const saveReadings = query.isDerived ? saveDerivedValues : updateRecord;
    await saveReadings(store, 'catchConditions', getSnapshotId(query), newReadings);
  }
}

/** `isFinal` prevents other devices, and later launches, from repeating the backfill. */
async function finalizeSnapshots(store: AppStore, keys: SnapshotKey[]): Promise<void> {
  const ids = keys.filter((key) => !isSnapshotComplete(getSnapshot(store, key))).map(getSnapshotId);
  await updateRecords(store, 'catchConditions', ids, { isFinal: true });
  await dequeueSnapshots(store, keys);
}

/**
 * Fills the blanks of the queued snapshots. A snapshot leaves the queue once its keys have been
 * downloaded; a value that is blank then has no data and stays blank.
 */
export async function backfillSnapshots(
  store: AppStore,
  signal: AbortSignal,
): Promise<'incomplete' | void> {
  const storedKeys = listQueuedSnapshots(store).filter((key) => getSnapshot(store, key));
  if (storedKeys.length === 0) return;
  const queries: QueuedQuery[] = [];
  for (const [index, key] of storedKeys.entries()) {
    await yieldToEventLoop(index, storedKeys.length);
    if (signal.aborted) return;
    queries.push(createQuery(store, key));
  }
  const listKeys = (query: QueuedQuery) => listMissingKeys(store, query);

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
