import type { z } from 'zod';
import { MINUTE_MS } from '@domain/durations';
import { calculateDistanceNm, NM_PER_DEGREE_LAT, type Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { catchFields } from '@domain/records/catches';
import type { Catch, RecordFields } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { getRecord, getRecords, saveRecord } from '@/store/records';
import { getSnapshotSubject, isSubjectCurrent } from './snapshots/snapshotLookup';
import { enqueueSnapshots } from './snapshots/snapshotQueue';

const SPOT_RADIUS_NM = 0.1;
const MAX_CLOCK_ERROR_MS = 5 * MINUTE_MS;

export const catchFormSchema = catchFields.omit({ photoIds: true });

export type CatchValues = z.infer<typeof catchFormSchema>;
export type CatchLocation = Pick<CatchValues, 'lat' | 'lon' | 'spotId'>;

type CatchFields = RecordFields<'catches'>;

/** Adds the nearest saved spot within `SPOT_RADIUS_NM`, if there is one. */
export function createCatchLocation(store: AppStore, { lat, lon }: Position): CatchLocation {
  const [nearestSpot] = getRecords(store, 'spots')
    .filter((spot) => Math.abs(spot.lat - lat) <= SPOT_RADIUS_NM / NM_PER_DEGREE_LAT)
    .map((spot) => ({ id: spot.id, distanceNm: calculateDistanceNm(spot, { lat, lon }) }))
    .filter(({ distanceNm }) => distanceNm <= SPOT_RADIUS_NM)
    .sort((first, second) => first.distanceNm - second.distanceNm);
  return { lat, lon, spotId: nearestSpot?.id };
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
