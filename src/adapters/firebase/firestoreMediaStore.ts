import { Bytes, deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { MINUTE_MS } from '@domain/durations';
import { getMediaHandle, type MediaStore } from '@/services/media';
import { RemoteError } from '@/services/RemoteError';
import type { FirebaseClient } from './firebaseClient';
import { sendRequest } from './sendRequest';

// Enough for 900 KB on a weak cellular connection.
const TRANSFER_TIMEOUT_MS = 3 * MINUTE_MS;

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

  return {
    async put(localUri, ownerType, ownerId) {
      const handle = getMediaHandle(localUri);
      const jpeg = Bytes.fromUint8Array(await readUri(localUri));
      const writePhoto = (userId: string) => {
        assertUserOwnsFile(userId, localUri);
        return setDoc(getReference(userId, handle), { userId, ownerType, ownerId, jpeg });
      };
      await sendRequest(client, 'uploadPhoto', writePhoto, TRANSFER_TIMEOUT_MS);
      return handle;
    },
    async url(handle) {
      const readPhoto = (uid: string) => getDoc(getReference(uid, handle));
      const snapshot = await sendRequest(client, 'downloadPhoto', readPhoto, TRANSFER_TIMEOUT_MS);
      const jpeg: Bytes | undefined = snapshot.get('jpeg');
      if (!jpeg) throw new RemoteError('rejected', `No photo has the handle ${handle}`);
      // eslint-disable-next-line no-restricted-properties -- a method of Bytes, not of Uint8Array
      return `data:image/jpeg;base64,${jpeg.toBase64()}`;
    },
    remove: (handle) =>
      sendRequest(client, 'removePhoto', (uid) => deleteDoc(getReference(uid, handle))),
  };
}
