import type { TimedPosition } from '@domain/geo';
import { decodeTrack, encodeTrack } from '@domain/tracks/trackCodec';
import { sortTrackPoints } from '@domain/tracks/trackOutliers';
import type { AppStore } from '@/store/appStore';
import { throwStorageError } from '@/store/errors';
import { readPrefixedValues } from '@/store/readPrefixedValues';
import { getUserId } from '@/store/session';
import { getUserStorageKey } from '@/store/storageKeys';

/** Chunk keys include `boatId`, because the tombstone of a deleted trip does not. */
export type TripReference = { id: string; boatId: string };

function getRootPrefix(store: AppStore): string {
  return getUserStorageKey(getUserId(store), 'trackChunks/');
}

function getTripPrefix(store: AppStore, { boatId, id }: TripReference): string {
  return `${getRootPrefix(store)}${boatId}/${id}/`;
}

async function listKeys({ services }: AppStore, prefix: string): Promise<string[]> {
  return (await services.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export type TrackChunk = { id: string; points: TimedPosition[] };

export function writeChunk(store: AppStore, trip: TripReference, chunk: TrackChunk): Promise<void> {
  const key = getTripPrefix(store, trip) + chunk.id;
  return store.services.storage.setItem(key, encodeTrack(chunk.points)).catch(throwStorageError);
}

/** Resolves to the points of all chunks of `trip` in time order. Skips a corrupt chunk. */
export async function readChunks(store: AppStore, trip: TripReference): Promise<TimedPosition[]> {
  const { storage, logger } = store.services;
  const prefix = getTripPrefix(store, trip);
  const chunks = await readPrefixedValues(storage, await storage.getAllKeys(), prefix);
  const points = chunks.flatMap(({ name, text }) => {
    try {
      return decodeTrack(text);
    } catch (error) {
      logger.logError(`Decode track chunk ${name}`, error);
      return [];
    }
  });
  return sortTrackPoints(points);
}

export async function removeChunks(store: AppStore, trip: TripReference): Promise<void> {
  const keys = await listKeys(store, getTripPrefix(store, trip));
  if (keys.length > 0) await store.services.storage.multiRemove(keys);
}

export async function listTripsWithChunks(store: AppStore): Promise<TripReference[]> {
  const prefix = getRootPrefix(store);
  const tripsById = new Map<string, TripReference>();
  for (const key of await listKeys(store, prefix)) {
    const [boatId, id] = key.slice(prefix.length).split('/');
    if (boatId && id) tripsById.set(id, { id, boatId });
  }
  return [...tripsById.values()];
}
