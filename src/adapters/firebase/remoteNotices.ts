import { doc, getDoc, type Bytes } from 'firebase/firestore/lite';
import { getNoticesDocumentPath } from '@domain/notices/districtNotices';
import type { RemoteNotices } from '@/services/remoteNotices';
import type { FirebaseClient } from './firebaseClient';
import { sendRequest } from './sendRequest';

export function createRemoteNotices(client: FirebaseClient): RemoteNotices {
  return {
    readPayload: (districtId) =>
      sendRequest(client, 'readNoticesPayload', async () => {
        const snapshot = await getDoc(doc(client.firestore, getNoticesDocumentPath(districtId)));
        const payload: Bytes | undefined = snapshot.get('payload');
        return payload?.toUint8Array() ?? null;
      }),
  };
}
