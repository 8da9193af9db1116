import { z } from 'zod';
import { MINUTE_MS } from '@domain/durations';
import { COLLECTION_NAMES, type CollectionName } from '@domain/records/collections';
import { compareVersions, DEFAULT_UPDATED_AT, isValidDocument } from '@domain/records/documents';
import type { PageCursor, RemoteDocument } from '@/services/remoteRecords';
import type { AppStore } from '../appStore';
import { commitChanges, type RecordChange } from '../commitChanges';
import { getLocalState, setLocalState } from '../localState';
import { assertSessionOpen, type SessionScope } from '../sessionScope';
import { enqueueUserTask } from '../storageQueue';
import { watermarksState } from './syncProgress';
import { waitForAll } from './waitForAll';

/** A write can become visible after writes with a later `syncedAt`, so pulls overlap. */
export const PULL_OVERLAP_MS = 5 * MINUTE_MS;

const PAGE_SIZE = 500;
// A track has up to 900 KB.
const TRACK_PAGE_SIZE = 20;

// A document with malformed metadata is kept as unreadable, with the lowest version.
const versionSchema = z.object({
  updatedAt: z.number().catch(-1),
  writeId: z.string().catch(''),
  deleted: z.boolean().catch(false),
});

/** Returns the change that `remote` causes on this device, if any. */
function mergeDocument(
  { uid, tables }: SessionScope,
  collection: CollectionName,
  { id, data }: RemoteDocument,
): RecordChange | undefined {
  const document = { ...data, ...versionSchema.parse(data), id, userId: uid };
  const local = tables[collection].entries.get(id);
  if (local) {
    const order = compareVersions(document, local.document);
    const isPending = local.state === 'pending';
    // The server has this pending version: its acknowledgement was lost.
    if (order === 0 && isPending) return { collection, state: 'synced', document: local.document };
    const isUnsentDefault = isPending && local.document.updatedAt === DEFAULT_UPDATED_AT;
    if (order <= 0 && !isUnsentDefault) return undefined;
  }
  const state = isValidDocument(collection, document) ? 'synced' : 'unreadable';
  return { collection, state, document };
}

async function pullCollection(
  store: AppStore,
  scope: SessionScope,
  collection: CollectionName,
  watermarks: Record<string, number>,
  nextWatermarkMs: number,
): Promise<void> {
  const sinceMs = watermarks[collection] ?? 0;
  const maxCount = collection === 'tracks' ? TRACK_PAGE_SIZE : PAGE_SIZE;
  let after: PageCursor | undefined;
  do {
    const query = { collection, sinceMs, after, maxCount };
    const page = await store.services.remoteRecords.readPage(scope.uid, query);
    assertSessionOpen(scope);
    await enqueueUserTask(store, () => {
      const changes = page.flatMap((remote) => mergeDocument(scope, collection, remote) ?? []);
      return commitChanges(store, scope, changes);
    });
    after = page[maxCount - 1];
    const pulledUntilMs = after ? Math.floor(after.syncedAtMicros / 1000) : Infinity;
    watermarks[collection] = Math.min(pulledUntilMs, nextWatermarkMs);
  } while (after);
}

/**
 * Merges the server's changes into the device. A failed pull resumes at its last stored page.
 * `serverTimeMs` must have been read before the call.
 */
export async function pullRecords(
  store: AppStore,
  scope: SessionScope,
  serverTimeMs: number,
): Promise<void> {
  assertSessionOpen(scope);
  const watermarks = { ...getLocalState(store, watermarksState) };
  const pulls = COLLECTION_NAMES.map((collection) =>
    pullCollection(store, scope, collection, watermarks, serverTimeMs - PULL_OVERLAP_MS),
  );
  try {
    await waitForAll(pulls);
  } finally {
    assertSessionOpen(scope);
    await setLocalState(store, watermarksState, watermarks);
  }
}
