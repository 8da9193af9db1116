import { getDescriptor, type CollectionName } from '@domain/records/collections';
import { isValidDocument } from '@domain/records/documents';
import type { RecordReference } from '@domain/records/relations';
import type { AppStore } from './appStore';
import { commitChanges } from './commitChanges';
import { readLargeFieldFile } from './largeFieldFiles';
import { getLiveDocument } from './recordTables';
import {
  assertSessionOpen,
  enqueueUserTask,
  getSessionScope,
  type SessionScope,
} from './sessionScope';
import { parseRemoteDocument } from './sync/remoteChanges';

/** Replaces a synchronized record and its file with the server's copy. */
async function refetchRecord(
  store: AppStore,
  scope: SessionScope,
  { collection, id }: RecordReference,
): Promise<void> {
  const { entries } = scope.tables[collection];
  const entry = entries.get(id);
  if (entry?.state !== 'synced') return;
  const [remote] = await store.services.remoteRecords.readRecords(scope.uid, collection, [id]);
  const document = remote && parseRemoteDocument(scope.uid, remote);
  if (!document || !isValidDocument(collection, document)) return;
  assertSessionOpen(scope);
  await enqueueUserTask(store, async () => {
    // An edit or a pull may have replaced the record meanwhile.
    if (entries.get(id) !== entry) return;
    await commitChanges(store, scope, [{ collection, state: 'synced', document }]);
  });
}

/**
 * Resolves to the decoded large field of a record, or undefined if the record is not live. A value
 * that is missing, corrupt or refused by `decodeValue` is fetched again; if that fails, it rejects.
 */
export async function loadLargeField<Value>(
  store: AppStore,
  collection: CollectionName,
  id: string,
  decodeValue: (text: string) => Value,
): Promise<Value | undefined> {
  const scope = getSessionScope(store);
  function readValue(): Promise<Value | undefined> {
    assertSessionOpen(scope);
    return enqueueUserTask(store, async ({ uid, tables }) => {
      if (!getLiveDocument(tables, { collection, id })) return undefined;
      const file = { uid, collection, id, checksum: tables[collection].entries.get(id)?.checksum };
      return decodeValue(await readLargeFieldFile(store.services, file));
    });
  }

  try {
    return await readValue();
  } catch (error) {
    assertSessionOpen(scope);
    const operation = `Read ${getDescriptor(collection).largeField} of ${collection}/${id}`;
    store.services.logger.logError(operation, error);
    await refetchRecord(store, scope, { collection, id });
    return readValue();
  }
}
