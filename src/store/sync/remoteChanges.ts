import { z } from 'zod';
import { getDescriptor, type CollectionName } from '@domain/records/collections';
import { isValidDocument, metadataFields, type RecordDocument } from '@domain/records/documents';
import { correctFutureTimes } from '@domain/records/editTimes';
import { mergeDocuments } from '@domain/records/mergeDocuments';
import type { RemoteDocument } from '@/services/remoteRecords';
import type { AppStore } from '../appStore';
import { commitChanges, type RecordChange } from '../commitChanges';
import { correctAssumedEditTimes } from '../migrateFormat1';
import { assertSessionOpen, type SessionScope } from '../sessionScope';
import { enqueueUserTask } from '../storageQueue';

// A document with malformed metadata is kept as unreadable, so its entry must still load.
const versionSchema = z.object({
  updatedAt: z.number().catch(-1),
  writeId: z.string().catch(''),
  deleted: z.boolean().catch(false),
  editedAt: metadataFields.shape.editedAt.catch(undefined),
});

export function parseRemoteDocument(
  uid: string,
  { id, syncedAtMicros, data }: RemoteDocument,
): RecordDocument {
  const document = { ...data, ...versionSchema.parse(data), id, userId: uid };
  // No edit is later than its upload.
  return correctFutureTimes(document, syncedAtMicros / 1000);
}

function omitLargeField(collection: CollectionName, document: RecordDocument): RecordDocument {
  const { largeField } = getDescriptor(collection);
  return largeField ? { ...document, [largeField]: undefined } : document;
}

/** Returns the change that the server's version `remote` causes on this device, if any. */
function buildRemoteChange(
  store: AppStore,
  { tables }: SessionScope,
  collection: CollectionName,
  remote: RecordDocument,
): RecordChange | undefined {
  const entry = tables[collection].entries.get(remote.id);
  if (entry?.state !== 'pending') {
    if (entry?.state === 'synced' && entry.document.writeId === remote.writeId) return undefined;
    const state = isValidDocument(collection, remote) ? 'synced' : 'unreadable';
    return { collection, state, document: remote };
  }

  const { document: pending, base } = entry;
  // The server has the pending version: its acknowledgement was lost.
  if (remote.writeId === pending.writeId) return { collection, state: 'synced', document: pending };
  if (remote.writeId === base?.writeId) return undefined;
  // The pending edit is the only copy. It waits for a release that can read `remote`.
  if (!isValidDocument(collection, remote)) return undefined;

  const local = correctAssumedEditTimes(collection, entry, remote);
  const merged = mergeDocuments(collection, { local, remote, base });
  if (merged === remote) return { collection, state: 'synced', document: remote };
  const document = { ...merged, writeId: store.services.ids.createId() };
  return { collection, state: 'pending', document, base: omitLargeField(collection, remote) };
}

/** Merges the server's versions of records into the device. */
export async function applyRemoteDocuments(
  store: AppStore,
  scope: SessionScope,
  collection: CollectionName,
  remoteDocuments: readonly RemoteDocument[],
): Promise<void> {
  assertSessionOpen(scope);
  await enqueueUserTask(store, () => {
    const changes = remoteDocuments
      .map((remoteDocument) => parseRemoteDocument(scope.uid, remoteDocument))
      .flatMap((remote) => buildRemoteChange(store, scope, collection, remote) ?? []);
    return commitChanges(store, scope, changes);
  });
}
