import type { z } from 'zod';
import { MINUTE_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { catchFields } from '@domain/records/catches';
import type { Catch, RecordFields } from '@domain/records/collections';
import { formatQuantity } from '@domain/units';
import type { AppStore } from '@/store/appStore';
import { createPatch, saveChangedFields } from '@/store/editorSaves';
import { getProfile } from '@/store/profile';
import { getRecord, getRecords, saveRecord, updateRecord } from '@/store/records';
import { confirmAction } from '@/ui/dialogs';
import { findLocationSpot, type CatchLocation } from './catchSpots';
import { findExceededBest, findLostBest, formatExceededBest } from './personalBests';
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
  return { lat, lon, spotId: findLocationSpot(getRecords(store, 'spots'), { lat, lon })?.id };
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

/** Offers to mark the saved catch `id` if it is a new maximum. `original` precedes the save. */
export async function suggestPersonalBest(
  store: AppStore,
  id: string,
  original?: Catch,
): Promise<void> {
  const savedCatch = getRecord(store, 'catches', id);
  const { units } = getProfile(store);
  const exceededBest =
    savedCatch && findExceededBest(getRecords(store, 'catches'), savedCatch, original, units);
  if (!exceededBest) return;

  const isAccepted = await confirmAction(store.services.dialogs, {
    title: 'New personal best?',
    message: formatExceededBest(exceededBest, savedCatch.species, units),
    confirmLabel: 'Mark as Best',
    cancelLabel: 'Not Now',
  });
  if (isAccepted) await updateRecord(store, 'catches', id, { isPersonalBest: true });
}

/** Offers to unmark a personal best if the saved edit of `original` put it behind another catch. */
export async function confirmPersonalBest(store: AppStore, original: Catch): Promise<void> {
  const savedCatch = getRecord(store, 'catches', original.id);
  const lostBest = savedCatch && findLostBest(getRecords(store, 'catches'), savedCatch, original);
  if (!lostBest) return;

  const bestText = formatQuantity(lostBest.quantity, lostBest.bestValue, getProfile(store).units);
  const shouldUnmark = await confirmAction(store.services.dialogs, {
    title: 'Still a personal best?',
    message: `Your ${lostBest.label.toLowerCase()} ${savedCatch.species} is now another one, ${bestText}.`,
    confirmLabel: 'Remove Badge',
    cancelLabel: 'Keep Badge',
  });
  if (shouldUnmark) await updateRecord(store, 'catches', original.id, { isPersonalBest: false });
}
