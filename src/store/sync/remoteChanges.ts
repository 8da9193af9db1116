import { z } from 'zod';
import { groupItems, splitIntoChunks } from '@domain/arrays';
import { getDescriptor, type CollectionName } from '@domain/records/collections';
import { isValidDocument, metadataFields, type RecordDocument } from '@domain/records/documents';
import { correctFutureTimes } from '@domain/records/editTimes';
import { mergeDocuments } from '@domain/records/mergeDocuments';
import { getParentReference, type RecordReference } from '@domain/records/relations';
import type { RemoteDocument } from '@/services/remoteRecords';
import type { AppStore } from '../appStore';
import { commitChanges, type RecordChange } from '../commitChanges';
import { correctAssumedEditTimes } from '../migrateFormat1';
import { isDeleted } from '../recordTables';
import { assertSessionOpen, enqueueUserTask, type SessionScope } from '../sessionScope';

// The limit of Firestore's `in` operator.
const MAX_READ_ID_COUNT = 30;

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

/** Returns those parents of `remoteDocuments` that are deleted on this device. */
function findDeletedParents(
  { tables }: SessionScope,
  collection: CollectionName,
  remoteDocuments: readonly RemoteDocument[],
): RecordReference[] {
  return remoteDocuments
    .flatMap(({ data }) => getParentReference(collection, data) ?? [])
    .filter((parent) => isDeleted(tables, parent));
}

/** Merges the server's versions of records into the device. */
export async function applyRemoteDocuments(
  store: AppStore,
  scope: SessionScope,
  collection: CollectionName,
  remoteDocuments: readonly RemoteDocument[],
): Promise<void> {
  // A parent can have been restored since its pull. Its photos would then be removed as orphans.
  // The parent of a large record belongs to the other phase of the sync, which may be pushing it.
  if (!getDescriptor(collection).largeField) {
    await mergeServerVersions(store, scope, findDeletedParents(scope, collection, remoteDocuments));
  }
  assertSessionOpen(scope);
  await enqueueUserTask(store, () => {
    const changes = remoteDocuments
      .map((remoteDocument) => parseRemoteDocument(scope.uid, remoteDocument))
      .flatMap((remote) => buildRemoteChange(store, scope, collection, remote) ?? []);
    return commitChanges(store, scope, changes);
  });
}

/** Reads the server's versions of `records`, and merges them into the device. */
export async function mergeServerVersions(
  store: AppStore,
  scope: SessionScope,
  records: readonly RecordReference[],
): Promise<void> {
  const { remoteRecords } = store.services;
  for (const [collection, references] of groupItems(records, (record) => record.collection)) {
    const allIds = [...new Set(references.map(({ id }) => id))];
    for (const ids of splitIntoChunks(allIds, MAX_READ_ID_COUNT)) {
      assertSessionOpen(scope);
      const documents = await remoteRecords.readRecords(scope.uid, collection, ids);
      await applyRemoteDocuments(store, scope, collection, documents);
    }
  }
}
