import type { Firestore } from 'firebase-admin/firestore';
import type { ScheduleRecords } from '@domain/maintenance/serviceSchedule';
import { PROFILE_ID } from '@domain/records/account';
import type { CollectionName, LiveRecord, Profile } from '@domain/records/collections';
import { isValidDocument, type RecordDocument } from '@domain/records/documents';
import { correctFutureTimes } from '@domain/records/editTimes';

export type UserRecords = ScheduleRecords & {
  profile: Profile;
  pushTokens: LiveRecord<'pushTokens'>[];
};

/** Resolves to null for a deleted account, and for one with no service items or no profile. */
export async function readUserRecords(
  firestore: Firestore,
  userId: string,
): Promise<UserRecords | null> {
  async function readLiveRecords<Name extends CollectionName>(collection: Name) {
    const query = firestore
      .collection(`users/${userId}/${collection}`)
      .where('deleted', '==', false);
    const documents: unknown[] = (await query.get()).docs
      .map((snapshot) => {
        const document = { ...snapshot.data(), id: snapshot.id } as RecordDocument;
        // Edit times order the meter readings, so they are corrected as a phone's pull does.
        return correctFutureTimes(document, snapshot.get('syncedAt').toMillis());
      })
      .filter((document) => isValidDocument(collection, document));
    return documents as LiveRecord<Name>[];
  }

  const serviceItems = await readLiveRecords('serviceItems');
  if (serviceItems.length === 0) return null;

  const needsEngineHours = serviceItems.some((item) => item.intervalHours !== undefined);
  const [deletion, profiles, pushTokens, boats, meterReadings, trips, serviceRecords] =
    await Promise.all([
      firestore.doc(`deletedUsers/${userId}`).get(),
      readLiveRecords('profiles'),
      readLiveRecords('pushTokens'),
      readLiveRecords('boats'),
      readLiveRecords('meterReadings'),
      needsEngineHours ? readLiveRecords('trips') : [],
      readLiveRecords('serviceRecords'),
    ]);
  const profile = profiles.find(({ id }) => id === PROFILE_ID);
  if (deletion.exists || !profile) return null;
  return { profile, pushTokens, boats, meterReadings, trips, serviceItems, serviceRecords };
}
