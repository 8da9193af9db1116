import { InputError } from '@domain/InputError';
import { getPhotoTimeMs, type PhotoTime } from '@domain/photoMetadata';
import type { RecordFields } from '@domain/records/collections';
import { getLocationTimeZone } from '@domain/time/timeZones';
import type { DraftPhoto } from '@/photos/draftPhotos';
import { saveWithPhotos } from '@/photos/photoActions';
import type { AppStore } from '@/store/appStore';
import { getRecord } from '@/store/records';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import { assertValidSpecies, createCatchLocation, isFutureTime, saveCatch } from '../catchActions';
import type { CatchLocation } from '../catchSpots';

/** A catch that was drafted from a photo and is not saved yet. */
export type PhotoCatch = {
  id: string;
  photo: DraftPhoto;
  time?: PhotoTime;
  location?: CatchLocation;
  species?: string;
};

/** Returns one draft for each photo, oldest first. */
export function createPhotoCatches(store: AppStore, photos: DraftPhoto[]): PhotoCatch[] {
  const getSortTimeMs = ({ time }: PhotoCatch) => (time ? getPhotoTimeMs(time, 'UTC') : 0);
  return photos
    .map((photo) => {
      const { time, position } = photo.metadata;
      const location = position && createCatchLocation(store, position);
      return { id: store.services.ids.createId(), photo, time, location };
    })
    .sort((first, second) => getSortTimeMs(first) - getSortTimeMs(second));
}

/** Sets `field` in the draft `id`, and in every draft that has no value for it yet. */
export function applyChoice<Field extends 'species' | 'location'>(
  drafts: readonly PhotoCatch[],
  id: string,
  field: Field,
  value: PhotoCatch[Field],
): PhotoCatch[] {
  return drafts.map((draft) =>
    draft.id === id || !draft[field] ? { ...draft, [field]: value } : draft,
  );
}

export function getDraftTime({ time, location }: PhotoCatch, phoneTimeZone: string) {
  const timeZone = location ? getLocationTimeZone(location) : phoneTimeZone;
  return { timeZone, caughtAt: time && getPhotoTimeMs(time, timeZone) };
}

function buildCatchFields(store: AppStore, draft: PhotoCatch): RecordFields<'catches'> {
  const { species, location, photo } = draft;
  const { caughtAt } = getDraftTime(draft, store.services.clock.getTimeZone());
  if (!species) throw new InputError('Choose the species of each catch.');
  assertValidSpecies(species);
  if (!location) throw new InputError('Pick a location for the photos that have no position.');
  if (caughtAt === undefined) throw new InputError('Set the time of the photos that have no date.');
  if (isFutureTime(store, caughtAt)) {
    throw new InputError(`The time of a ${species} is in the future. Check its date and time.`);
  }
  return { ...location, species, caughtAt, isPersonalBest: false, photoIds: [photo.id] };
}

/**
 * Saves none of `drafts` unless all are complete. After a failed write, repeating the call saves
 * the remaining ones.
 */
export async function savePhotoCatches(
  store: AppStore,
  drafts: readonly PhotoCatch[],
): Promise<void> {
  const scope = getSessionScope(store);
  const catches = drafts.map((draft) => ({ ...draft, fields: buildCatchFields(store, draft) }));
  for (const { id, photo, fields } of catches) {
    assertSessionOpen(scope);
    const newPhotos = getRecord(store, 'catches', id) ? [] : [photo];
    await saveWithPhotos(
      store,
      { ownerType: 'catch', ownerId: id },
      { newPhotos, removedIds: [] },
      () => saveCatch(store, id, fields),
    );
  }
}
