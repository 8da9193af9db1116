import { z } from 'zod';
import type { TimedPosition } from '@domain/geo';
import { alignTrackTimes } from '@domain/tracks/fixTimes';
import { decodeTrack, encodeTrack, findValidPrefix } from '@domain/tracks/trackCodec';
import { sortTrackPoints } from '@domain/tracks/trackOutliers';
import type { AppStore } from '@/store/appStore';
import { quarantineValue } from '@/store/corruptValues';
import { throwStorageError } from '@/store/errors';
import { getUserStorageKey, readPrefixedValues } from '@/store/storageValues';
import { getUserId } from '@/store/session';

// A full chunk exceeds 1,024 characters. iOS rewrites every shorter value at each write.
const CHUNK_POINT_COUNT = 180;

const ACTIVE_TRIP_KEY = 'device/activeTrip';

/**
 * Chunk keys include `boatId`, because the tombstone of a deleted trip does not. `uid` defaults to
 * that of the signed-in user.
 */
export type TripReference = { id: string; boatId: string; uid?: string };

/** `points` are in order of arrival, with the times that their fixes had. */
export type TrackChunk = { index: number; points: TimedPosition[]; encodedPoints: string };

const activeTripSchema = z.object({
  uid: z.string(),
  id: z.string(),
  boatId: z.string(),
  startAt: z.number(),
});

/** What the location task needs of the trip that it records. */
export type ActiveTrip = TripReference & { startAt: number };

/** Reads one key, and needs no session. */
export async function readActiveTrip({ services }: AppStore): Promise<ActiveTrip | undefined> {
  try {
    const text = await services.storage.getItem(ACTIVE_TRIP_KEY);
    return text === null ? undefined : activeTripSchema.parse(JSON.parse(text));
  } catch (error) {
    services.logger.logError(`Read ${ACTIVE_TRIP_KEY}`, error);
    return undefined;
  }
}

export async function writeActiveTrip(store: AppStore, trip: ActiveTrip | null): Promise<void> {
  const { storage } = store.services;
  const text = trip && JSON.stringify(activeTripSchema.parse({ ...trip, uid: getUserId(store) }));
  if (text === (await storage.getItem(ACTIVE_TRIP_KEY))) return;
  const write = text ? storage.setItem(ACTIVE_TRIP_KEY, text) : storage.removeItem(ACTIVE_TRIP_KEY);
  await write.catch(throwStorageError);
}

function getRootPrefix(uid: string): string {
  return getUserStorageKey(uid, 'trackChunks/');
}

function getTripPrefix(store: AppStore, { uid, boatId, id }: TripReference): string {
  return `${getRootPrefix(uid ?? getUserId(store))}${boatId}/${id}/`;
}

async function listKeys({ services }: AppStore, prefix: string): Promise<string[]> {
  return (await services.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function createEmptyChunk(index: number): TrackChunk {
  return { index, points: [], encodedPoints: '' };
}

/** Encodes only `newPoints`. */
export function extendChunk(chunk: TrackChunk, newPoints: TimedPosition[]): TrackChunk {
  const newText = encodeTrack(newPoints, chunk.points.at(-1));
  return {
    index: chunk.index,
    points: chunk.points.concat(newPoints),
    encodedPoints: `${chunk.encodedPoints} ${newText}`.trim(),
  };
}

/** Returns the chunk that receives the points after those of `storedChunk`. */
export function getOpenChunk(storedChunk: TrackChunk): TrackChunk {
  const isFull = storedChunk.points.length >= CHUNK_POINT_COUNT;
  return isFull ? createEmptyChunk(storedChunk.index + 1) : storedChunk;
}

export function writeChunk(store: AppStore, trip: TripReference, chunk: TrackChunk): Promise<void> {
  const key = getTripPrefix(store, trip) + chunk.index;
  return store.services.storage.setItem(key, chunk.encodedPoints).catch(throwStorageError);
}

/** Of a corrupt chunk, it keeps the points before the first malformed one. */
async function decodeChunk(
  store: AppStore,
  trip: TripReference,
  { name, text }: { name: string; text: string },
): Promise<TrackChunk> {
  const { services } = store;
  const encodedPoints = findValidPrefix(text);
  if (encodedPoints !== text) {
    await quarantineValue(services, trip.uid ?? getUserId(store), 'tracks', text).catch((error) =>
      services.logger.logError(`Quarantine track chunk ${name}`, error),
    );
  }
  return { index: Number(name), points: decodeTrack(encodedPoints), encodedPoints };
}

/** The times of the resolved `points` ascend. */
export async function readStoredTrack(
  store: AppStore,
  trip: TripReference,
): Promise<{ points: TimedPosition[]; openChunk: TrackChunk }> {
  const { storage } = store.services;
  const prefix = getTripPrefix(store, trip);
  const values = await readPrefixedValues(storage, await storage.getAllKeys(), prefix);
  const chunks = await Promise.all(values.map((value) => decodeChunk(store, trip, value)));

  // Format 1 named its chunks with random ids, and ordered their points by time.
  const format1Chunks = chunks.filter(({ index }) => Number.isNaN(index));
  const indexedChunks = chunks
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index);
  const points = alignTrackTimes([
    ...sortTrackPoints(format1Chunks.flatMap((chunk) => chunk.points)),
    ...indexedChunks.flatMap((chunk) => chunk.points),
  ]);
  return {
    points: sortTrackPoints(points),
    openChunk: getOpenChunk(indexedChunks.at(-1) ?? createEmptyChunk(0)),
  };
}

export async function readChunks(store: AppStore, trip: TripReference): Promise<TimedPosition[]> {
  return (await readStoredTrack(store, trip)).points;
}

export async function removeChunks(store: AppStore, trip: TripReference): Promise<void> {
  const keys = await listKeys(store, getTripPrefix(store, trip));
  if (keys.length > 0) await store.services.storage.multiRemove(keys);
}

export async function listTripsWithChunks(store: AppStore): Promise<TripReference[]> {
  const prefix = getRootPrefix(getUserId(store));
  const tripsById = new Map<string, TripReference>();
  for (const key of await listKeys(store, prefix)) {
    const [boatId, id] = key.slice(prefix.length).split('/');
    if (boatId && id) tripsById.set(id, { id, boatId });
  }
  return [...tripsById.values()];
}
