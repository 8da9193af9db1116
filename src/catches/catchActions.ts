import type { z } from 'zod';
import { MINUTE_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { catchFields } from '@domain/records/catches';
import type { Catch, RecordFields } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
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

/** Creates or replaces a catch. A new time or position queues a conditions snapshot. */
export async function saveCatch(store: AppStore, id: string, fields: CatchFields): Promise<void> {
  const subject = getSnapshotSubject({ ...fields, id });
  // Queued first, so that an interruption cannot leave the catch with no snapshot.
  if (!isSubjectCurrent(subject, getRecord(store, 'catches', id))) {
    await enqueueSnapshots(store, [subject]);
  }
  await saveRecord(store, 'catches', id, fields);
}

function pickChangedFields(
  original: Partial<CatchFields>,
  fields: CatchFields,
): Partial<CatchFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(original[name as keyof CatchFields]),
    ),
  );
}

/**
 * Saves an editor that was opened with `original`, if any. Only the fields that the user changed
 * are written, which preserves the changes that sync delivered in the meantime.
 */
export async function saveCatchEdits(
  store: AppStore,
  id: string,
  fields: CatchFields,
  original?: Catch,
): Promise<void> {
  const changes = pickChangedFields(original ?? {}, fields);
  if (Object.keys(changes).length === 0) return;
  if ((changes.caughtAt ?? 0) > store.services.clock.getTimeMs() + MAX_CLOCK_ERROR_MS) {
    throw new InputError('The time of this catch is in the future. Check its date and time.');
  }
  await saveCatch(store, id, { ...(getRecord(store, 'catches', id) ?? fields), ...changes });
}
