import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

// 20,000 photos, each with its thumbnail.
const MAX_FILE_COUNT = 40_000;
// A phone uploads one file at a time, so this exceeds the uploads that an account has in progress.
const MAX_RESERVATION_COUNT = 20;

const requestSchema = z.object({ handle: z.string().regex(/^[\w-][\w.-]{0,511}$/) });

/** The rules let a client create a photo file only after this function has reserved its handle. */
export function createPhotoReservationFunction(
  firestore: Firestore,
  maxFileCount = MAX_FILE_COUNT,
) {
  async function isWithinQuota(uid: string, handle: string): Promise<boolean> {
    const files = firestore.collection(`users/${uid}/photoFiles`);
    if ((await files.count().get()).data().count < maxFileCount) return true;
    // Repeating an upload whose response was lost adds no file.
    const [file] = await firestore.getAll(files.doc(handle), { fieldMask: ['userId'] });
    return file?.exists === true;
  }

  return onCall(async (request): Promise<{ isReserved: boolean }> => {
    if (!request.auth) throw new HttpsError('unauthenticated', 'request.auth is missing');
    const { uid } = request.auth;
    const { data, error } = requestSchema.safeParse(request.data);
    if (error) throw new HttpsError('invalid-argument', z.prettifyError(error));
    if (!(await isWithinQuota(uid, data.handle))) return { isReserved: false };

    const reference = firestore.doc(`users/${uid}/quotas/photos`);
    await firestore.runTransaction(async (transaction) => {
      const deletion = await transaction.get(firestore.doc(`deletedUsers/${uid}`));
      if (deletion.exists) throw new HttpsError('unauthenticated', `User ${uid} is deleted`);
      const handles: string[] = (await transaction.get(reference)).get('reservedHandles') ?? [];
      const otherHandles = handles.filter((handle) => handle !== data.handle);
      const reservedHandles = [...otherHandles, data.handle].slice(-MAX_RESERVATION_COUNT);
      transaction.set(reference, { reservedHandles });
    });
    return { isReserved: true };
  });
}
