import { Bytes, deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { getMediaHandle, type MediaStore } from '@/services/media';
import { MAX_PHOTO_SIZE_BYTES } from '@/services/photoPicker';
import { RemoteError } from '@/services/RemoteError';
import type { FirebaseClient } from './firebaseClient';
import { calculateTransferTimeoutMs, sendRequest } from './sendRequest';

/** Another user can sign in while the file is read or the token is refreshed. */
function assertUserOwnsFile(userId: string, localUri: string): void {
  if (localUri.includes(`/${userId}/`)) return;
  throw new RemoteError('unauthenticated', `localUri is not in the directory of user ${userId}`);
}

/** Stores each photo as one owner-only document, outside the synchronized collections. */
export function createFirestoreMediaStore(
  client: FirebaseClient,
  readUri: (uri: string) => Promise<Uint8Array>,
): MediaStore {
  const getReference = (uid: string, handle: string) =>
    doc(client.firestore, 'users', uid, 'photoFiles', handle);

  const reservePhotoUpload = httpsCallable<{ handle: string }, { isReserved: boolean }>(
    client.functions,
    'reservePhotoUpload',
  );

  async function reserveUpload(userId: string, localUri: string): Promise<void> {
    assertUserOwnsFile(userId, localUri);
    const { data } = await reservePhotoUpload({ handle: getMediaHandle(localUri) });
    if (data.isReserved) return;
    throw new RemoteError('quotaExceeded', `User ${userId} has reached the photo quota`);
  }

  return {
    async put(localUri, ownerType, ownerId) {
      const handle = getMediaHandle(localUri);
      await sendRequest(client, 'reservePhotoUpload', (userId) => reserveUpload(userId, localUri));
      const bytes = await readUri(localUri);
      const writePhoto = (userId: string) => {
        assertUserOwnsFile(userId, localUri);
        const jpeg = Bytes.fromUint8Array(bytes);
        return setDoc(getReference(userId, handle), { userId, ownerType, ownerId, jpeg });
      };
      await sendRequest(
        client,
        'uploadPhoto',
        writePhoto,
        calculateTransferTimeoutMs(bytes.length),
      );
      return handle;
    },
    async url(handle, maxSizeBytes = MAX_PHOTO_SIZE_BYTES) {
      const readPhoto = (uid: string) => getDoc(getReference(uid, handle));
      const timeoutMs = calculateTransferTimeoutMs(maxSizeBytes);
      const snapshot = await sendRequest(client, 'downloadPhoto', readPhoto, timeoutMs);
      const jpeg: Bytes | undefined = snapshot.get('jpeg');
      if (!jpeg) throw new RemoteError('rejected', `No photo has the handle ${handle}`);
      // eslint-disable-next-line no-restricted-properties -- a method of Bytes, not of Uint8Array
      return `data:image/jpeg;base64,${jpeg.toBase64()}`;
    },
    remove: (handle) =>
      sendRequest(client, 'removePhoto', (uid) => deleteDoc(getReference(uid, handle))),
  };
}
