import { doc, getDoc, type Bytes } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import {
  CONDITIONS_COLLECTION,
  type CacheDocument,
  type RefreshResult,
} from '@domain/conditions/cacheDocument';
import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import type { RemoteConditions } from '@/services/remoteConditions';
import type { FirebaseClient } from './firebaseClient';
import { sendRequest } from './sendRequest';

type StoredDocument = Omit<CacheDocument, 'payload'> & { payload: Bytes };

export function createRemoteConditions(client: FirebaseClient): RemoteConditions {
  const refreshConditions = httpsCallable<{ keys: ConditionsKey[] }, RefreshResult[]>(
    client.functions,
    'refreshConditions',
  );

  return {
    refreshKeys: (keys) =>
      sendRequest(client, 'refreshConditions', async () => {
        const response = await refreshConditions({ keys });
        return response.data;
      }),

    readDocument: (key) =>
      sendRequest(client, 'readConditionsDocument', async () => {
        const snapshot = await getDoc(
          doc(client.firestore, CONDITIONS_COLLECTION, getCacheId(key)),
        );
        if (!snapshot.exists()) return null;
        const { source, issuedAt, fetchedAt, payload } = snapshot.data() as StoredDocument;
        return { source, issuedAt, fetchedAt, payload: payload.toUint8Array() };
      }),
  };
}
