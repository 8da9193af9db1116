import { doc, getDoc, type Bytes } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { decompressJson } from '@domain/compressedJson';
import {
  calculateVersion,
  CONDITIONS_COLLECTION,
  getVersionIndexId,
  type CacheDocument,
  type RefreshRequest,
  type RefreshResult,
  type VersionIndex,
} from '@domain/conditions/cacheDocument';
import { getCacheId } from '@domain/conditions/keys';
import type { RemoteConditions } from '@/services/remoteConditions';
import type { FirebaseClient } from './firebaseClient';
import { sendRequest } from './sendRequest';

/** A document that release 1.0 stored has no `version`. */
type StoredDocument = Omit<CacheDocument, 'payload' | 'version'> & {
  payload: Bytes;
  version?: number;
};

export function createRemoteConditions(client: FirebaseClient): RemoteConditions {
  const refreshConditions = httpsCallable<RefreshRequest, RefreshResult[]>(
    client.functions,
    'refreshConditions',
  );

  async function readFields<Fields>(documentId: string): Promise<Fields | undefined> {
    const snapshot = await sendRequest(client, 'readConditionsDocument', () =>
      getDoc(doc(client.firestore, CONDITIONS_COLLECTION, documentId)),
    );
    return snapshot.data() as Fields | undefined;
  }

  return {
    refreshKeys: (request) =>
      sendRequest(client, 'refreshConditions', async () => (await refreshConditions(request)).data),

    async readVersionIndex(productId) {
      const fields = await readFields<{ payload: Bytes }>(getVersionIndexId(productId));
      return fields ? decompressJson<VersionIndex>(fields.payload.toUint8Array()) : {};
    },

    async readDocument(key) {
      const fields = await readFields<StoredDocument>(getCacheId(key));
      if (!fields) return null;
      const { source, issuedAt, version, fetchedAt, payload } = fields;
      const content = { source, issuedAt, payload: payload.toUint8Array() };
      return { ...content, version: version ?? calculateVersion(content), fetchedAt };
    },
  };
}
