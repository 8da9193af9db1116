import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { calculateChecksum } from '@domain/checksum';
import {
  calculateVersion,
  type CacheDocument,
  type DocumentMetadata,
} from '@domain/conditions/cacheDocument';
import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import { DAY_MS } from '@domain/durations';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { defineSessionState, getSessionScope } from '@/store/sessionScope';

export const MAX_UNPINNED_SIZE_BYTES = 30_000_000;

const NEWLINE_BYTE = 0x0a;

const headerSchema = z.strictObject({
  source: z.string(),
  issuedAt: z.number(),
  fetchedAt: z.number(),
  /** Absent in the files of release 1.0. */
  checksum: z.number().optional(),
});

/** Cache ids by owner id. The file of a pinned id is never evicted. */
const pinnedIdsState = defineLocalState({
  name: 'pinnedConditions',
  scope: 'user',
  schema: z.record(z.string(), z.array(z.string())),
  defaultValue: {},
});

/** Keyed by cache id, which is the file's name. */
type FileIndex = Map<string, { sizeBytes: number; modifiedAt: number; usedAt: number }>;

/** Covers the whole document, because `version` is the checksum of its other fields. */
function calculateFileChecksum({ version, fetchedAt }: DocumentMetadata): number {
  return calculateChecksum(strToU8(`${version} ${fetchedAt}`));
}

/** Returns one line of JSON metadata followed by the payload, which stays compressed. */
function encodeFile(document: CacheDocument): Uint8Array {
  const { source, issuedAt, fetchedAt, payload } = document;
  const checksum = calculateFileChecksum(document);
  const header = strToU8(`${JSON.stringify({ source, issuedAt, fetchedAt, checksum })}\n`);
  const bytes = new Uint8Array(header.length + payload.length);
  bytes.set(header);
  bytes.set(payload, header.length);
  return bytes;
}

/** Throws if `bytes` is corrupt. */
function decodeFile(bytes: Uint8Array): CacheDocument {
  const payloadOffset = bytes.indexOf(NEWLINE_BYTE) + 1;
  const header = headerSchema.parse(JSON.parse(strFromU8(bytes.subarray(0, payloadOffset))));
  const { source, issuedAt, fetchedAt, checksum } = header;
  const content = { source, issuedAt, payload: bytes.subarray(payloadOffset) };
  const document = { ...content, version: calculateVersion(content), fetchedAt };
  if (checksum !== undefined && checksum !== calculateFileChecksum(document)) {
    throw new Error(`The cache file does not match its checksum ${checksum}`);
  }
  return document;
}

/** Lists the least recently used files by which the unpinned ones exceed their size limit. */
function listExcessIds(store: AppStore, index: FileIndex): string[] {
  // An offline area writes hundreds of files, and the filter and sort are costly.
  const directoryBytes = [...index.values()].reduce((sum, file) => sum + file.sizeBytes, 0);
  if (directoryBytes <= MAX_UNPINNED_SIZE_BYTES) return [];

  const pinnedIds = new Set(Object.values(getLocalState(store, pinnedIdsState)).flat());
  const newestFirst = [...index]
    .filter(([cacheId]) => !pinnedIds.has(cacheId))
    .sort(([, first], [, second]) => second.usedAt - first.usedAt);
  const excessIds: string[] = [];
  let totalBytes = 0;
  for (const [cacheId, { sizeBytes }] of newestFirst) {
    totalBytes += sizeBytes;
    if (totalBytes > MAX_UNPINNED_SIZE_BYTES) excessIds.push(cacheId);
  }
  return excessIds;
}

function createCacheFiles(store: AppStore) {
  // The system can clear `services.cacheFiles`, which would lose pinned files.
  const { documentFiles, clock } = store.services;
  const scope = getSessionScope(store);
  // File names reveal where the user fishes, so they are removed with the account.
  const directory = `${scope.directory}/conditions`;
  let indexPromise: Promise<FileIndex> | undefined;

  function loadIndex(): Promise<FileIndex> {
    indexPromise ??= documentFiles.listFiles(directory).then(
      (files) => new Map(files.map((file) => [file.name, { ...file, usedAt: file.modifiedAt }])),
      (error) => {
        indexPromise = undefined;
        throw error;
      },
    );
    return indexPromise;
  }

  async function recordUse(cacheId: string) {
    const file = (await loadIndex()).get(cacheId);
    if (file) file.usedAt = clock.getTimeMs();
    return file;
  }

  async function removeFile(cacheId: string): Promise<void> {
    (await loadIndex()).delete(cacheId);
    await documentFiles.removePath(`${directory}/${cacheId}`);
  }

  /** Rejects if the file is unreadable or corrupt, and removes a corrupt one. */
  async function readDocument(cacheId: string): Promise<CacheDocument | undefined> {
    const file = await recordUse(cacheId);
    const bytes = file && (await documentFiles.readBytes(`${directory}/${cacheId}`));
    try {
      return bytes ? decodeFile(bytes) : undefined;
    } catch (error) {
      await removeFile(cacheId);
      throw error;
    }
  }

  /** Resolves to the file's size. */
  async function writeDocument(cacheId: string, document: CacheDocument): Promise<number> {
    const index = await loadIndex();
    const bytes = encodeFile(document);
    await documentFiles.writeBytes(`${directory}/${cacheId}`, bytes);
    const nowMs = clock.getTimeMs();
    index.set(cacheId, { sizeBytes: bytes.length, modifiedAt: nowMs, usedAt: nowMs });
    // After sign-out the store no longer has this user's pinned ids.
    if (!scope.signal.aborted) await Promise.all(listExcessIds(store, index).map(removeFile));
    return bytes.length;
  }

  /** Like `writeDocument`, for a `document` that was written before. Restores an evicted file. */
  async function touchDocument(cacheId: string, document: CacheDocument): Promise<number> {
    const file = await recordUse(cacheId);
    // After a restart, the modification time is the only record of a file's last use.
    const isRecent = file && file.usedAt - file.modifiedAt <= DAY_MS;
    return isRecent ? file.sizeBytes : writeDocument(cacheId, document);
  }

  /** Resolves to 0 if `cacheId` has no file. */
  async function readFileSize(cacheId: string): Promise<number> {
    return (await loadIndex()).get(cacheId)?.sizeBytes ?? 0;
  }

  return { readDocument, writeDocument, touchDocument, removeFile, readFileSize };
}

/** Returns the signed-in user's cache directory, which has one file for each key. */
export const getCacheFiles = defineSessionState(createCacheFiles);

function updatePinnedIds(
  store: AppStore,
  ownerId: string,
  update: (cacheIds: string[]) => string[],
): Promise<void> {
  return setLocalState(store, pinnedIdsState, ({ [ownerId]: ownIds = [], ...otherOwners }) => {
    const cacheIds = [...new Set(update(ownIds))];
    return cacheIds.length > 0 ? { ...otherOwners, [ownerId]: cacheIds } : otherOwners;
  });
}

/** Replaces the keys that `ownerId` protects from eviction. An empty `keys` releases them. */
export function setPinnedKeys(store: AppStore, ownerId: string, keys: readonly ConditionsKey[]) {
  return updatePinnedIds(store, ownerId, () => keys.map(getCacheId));
}

export function addPinnedKeys(store: AppStore, ownerId: string, keys: readonly ConditionsKey[]) {
  return updatePinnedIds(store, ownerId, (cacheIds) => [...cacheIds, ...keys.map(getCacheId)]);
}

/** Releases the keys of `ownerId`, and removes the files that no other owner pins. */
export async function removePinnedFiles(store: AppStore, ownerId: string): Promise<void> {
  const { [ownerId]: ownIds = [], ...otherOwners } = getLocalState(store, pinnedIdsState);
  const otherIds = new Set(Object.values(otherOwners).flat());
  const exclusiveIds = ownIds.filter((cacheId) => !otherIds.has(cacheId));
  await Promise.all(exclusiveIds.map(getCacheFiles(store).removeFile));
  await setPinnedKeys(store, ownerId, []);
}
