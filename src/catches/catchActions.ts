import type { z } from 'zod';
import { MINUTE_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { catchFields } from '@domain/records/catches';
import type { Catch, RecordFields } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { createPatch, saveChangedFields } from '@/store/editorSaves';
import { getRecord, getRecords, saveRecord } from '@/store/records';
import { createSpotFinder, type CatchLocation } from './catchSpots';
import { areSnapshotsNearby, pickWeather } from './snapshots/calculateSnapshot';
import { getSnapshot, getSnapshotKey, isSnapshotCurrent } from './snapshots/snapshotLookup';
import { enqueueSnapshots } from './snapshots/snapshotQueue';
import { saveSnapshotWithWeather } from './snapshots/writeSnapshots';

const MAX_CLOCK_ERROR_MS = 5 * MINUTE_MS;

export const catchFormSchema = catchFields.omit({ photoIds: true });

export type CatchValues = z.infer<typeof catchFormSchema>;

type CatchFields = RecordFields<'catches'>;

export function isFutureTime(store: AppStore, timeMs: number): boolean {
  return timeMs > store.services.clock.getTimeMs() + MAX_CLOCK_ERROR_MS;
}

/** For free text that no form has validated. Throws `InputError`. */
export function assertValidSpecies(species: string | undefined): void {
  const speciesField = catchFields.shape.species;
  if (speciesField.optional().safeParse(species).success) return;
  throw new InputError(`Species must be ${speciesField.maxLength} characters or fewer.`);
}

/** Adds the saved spot at that position, if there is one. */
export function createCatchLocation(store: AppStore, { lat, lon }: Position): CatchLocation {
  const findSpot = createSpotFinder(getRecords(store, 'spots'));
  return { lat, lon, spotId: findSpot({ lat, lon })?.id };
}

/** Must precede the save, so that an interruption cannot leave the catch with no snapshot. */
async function enqueueSnapshotIfMoved(store: AppStore, id: string, fields: CatchFields) {
  const key = getSnapshotKey({ ...fields, id });
  if (!isSnapshotCurrent(key, getRecord(store, 'catches', id))) {
    await enqueueSnapshots(store, [key]);
  }
}

/** Creates or replaces a catch. A new time or position queues a conditions snapshot. */
export async function saveCatch(store: AppStore, id: string, fields: CatchFields): Promise<void> {
  await enqueueSnapshotIfMoved(store, id, fields);
  await saveRecord(store, 'catches', id, fields);
}

/**
 * If `values` move the catch too far for its recorded weather to apply, asks whether to keep that
 * weather. Must precede the save. Resolves to false if the user cancels it.
 */
export async function confirmWeatherReplacement(
  store: AppStore,
  values: CatchValues,
  original: Catch,
): Promise<boolean> {
  const latest = getRecord(store, 'catches', original.id);
  const snapshot = latest && getSnapshot(store, getSnapshotKey(latest));
  if (!snapshot) return true;
  const weather = pickWeather(snapshot);
  const edited = {
    ...latest,
    ...createPatch('catches', latest, { values, initialValues: original }),
  };
  const hasWeather = Object.keys(weather).length > 0;
  if (!hasWeather || areSnapshotsNearby(snapshot, getSnapshotKey(edited))) return true;

  const choice = await store.services.dialogs.showDialog({
    title: 'Keep the recorded conditions?',
    message:
      'The water, waves and wind were recorded for another time or place. New ones can’t be looked up for an older catch, so replacing them can leave blanks.',
    buttons: [
      { label: 'Cancel', value: null, style: 'cancel' },
      { label: 'Replace', value: 'replace', style: 'destructive' },
      { label: 'Keep', value: 'keep' },
    ],
  });
  if (choice === 'keep') await saveSnapshotWithWeather(store, edited, weather);
  return choice !== null;
}

/** Saves an editor that was opened with `original`, or with no record for a new catch. */
export async function saveCatchEdits(
  store: AppStore,
  id: string,
  fields: CatchFields,
  original?: Catch,
): Promise<void> {
  if (isFutureTime(store, fields.caughtAt) && fields.caughtAt !== original?.caughtAt) {
    throw new InputError('The time of this catch is in the future. Check its date and time.');
  }
  if (!original) return saveCatch(store, id, fields);

  // The photos of a deleted catch were deleted with it.
  const latest = getRecord(store, 'catches', id) ?? { ...original, photoIds: [] };
  const edit = { values: fields, initialValues: original };
  await enqueueSnapshotIfMoved(store, id, { ...latest, ...createPatch('catches', latest, edit) });
  await saveChangedFields(store, 'catches', latest, edit);
}
