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
import { getSnapshotSubject, isSubjectCurrent } from './snapshots/snapshotLookup';
import { enqueueSnapshots } from './snapshots/snapshotQueue';

const MAX_CLOCK_ERROR_MS = 5 * MINUTE_MS;

export const catchFormSchema = catchFields.omit({ photoIds: true });

export type CatchValues = z.infer<typeof catchFormSchema>;

type CatchFields = RecordFields<'catches'>;

/** Adds the saved spot at that position, if there is one. */
export function createCatchLocation(store: AppStore, { lat, lon }: Position): CatchLocation {
  const findSpot = createSpotFinder(getRecords(store, 'spots'));
  return { lat, lon, spotId: findSpot({ lat, lon })?.id };
}

/** Must precede the save, so that an interruption cannot leave the catch with no snapshot. */
async function enqueueSnapshotIfMoved(store: AppStore, id: string, fields: CatchFields) {
  const subject = getSnapshotSubject({ ...fields, id });
  if (!isSubjectCurrent(subject, getRecord(store, 'catches', id))) {
    await enqueueSnapshots(store, [subject]);
  }
}

/** Creates or replaces a catch. A new time or position queues a conditions snapshot. */
export async function saveCatch(store: AppStore, id: string, fields: CatchFields): Promise<void> {
  await enqueueSnapshotIfMoved(store, id, fields);
  await saveRecord(store, 'catches', id, fields);
}

/** Saves an editor that was opened with `original`, or with no record for a new catch. */
export async function saveCatchEdits(
  store: AppStore,
  id: string,
  fields: CatchFields,
  original?: Catch,
): Promise<void> {
  const isFuture = fields.caughtAt > store.services.clock.getTimeMs() + MAX_CLOCK_ERROR_MS;
  if (isFuture && fields.caughtAt !== original?.caughtAt) {
    throw new InputError('The time of this catch is in the future. Check its date and time.');
  }
  if (!original) return saveCatch(store, id, fields);

  // The photos of a deleted catch were deleted with it.
  const latest = getRecord(store, 'catches', id) ?? { ...original, photoIds: [] };
  const edit = { values: fields, initialValues: original };
  await enqueueSnapshotIfMoved(store, id, { ...latest, ...createPatch('catches', latest, edit) });
  await saveChangedFields(store, 'catches', latest, edit);
}
