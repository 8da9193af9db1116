import { z } from 'zod';
import { SECOND_MS } from '@domain/durations';
import { DEFAULT_SETTINGS, PROFILE_ID, profileFields } from '@domain/records/account';
import { COLLECTION_NAMES, getDescriptor, type CollectionName } from '@domain/records/collections';
import { areValuesEqual, DEFAULT_UPDATED_AT, type RecordDocument } from '@domain/records/documents';
import { applyEdit, getElementKey, getFieldVersions } from '@domain/records/editTimes';
import type { RecordReference } from '@domain/records/relations';
import type { Services } from '@/services/services';
import { quarantineValue } from './corruptValues';
import { encodeLargeField, writeLargeFieldFile } from './largeFieldFiles';
import { parseEntry, storeEntries } from './recordPages';
import { setEntry, type RecordEntry, type RecordTables } from './recordTables';
import { getUserStatePrefix, getUserStorageKey, readPrefixedValues } from './storageValues';
import { getProgressState, resetProgress } from './sync/syncProgress';

/** Format 1 had one key per record and per track, and one edit time per record. */
const FORMAT_1_SUFFIXES = [
  'state/profileDraft',
  'state/syncWatermarks',
  'records/',
  'trackPoints/',
];

// Settings changed before the first pull. `fieldNames` also lists the cleared fields.
const profileDraftSchema = z.object({
  values: profileFields.partial(),
  fieldNames: z.array(z.string()),
});

type Account = { uid: string; tables: RecordTables };
type MigratedRecord = RecordReference & { entry: RecordEntry; fileBytes?: Uint8Array };
type CorruptValue = { collection: CollectionName; text: string };

async function readState<Value>(
  { storage }: Services,
  uid: string,
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await storage.getItem(getUserStatePrefix(uid) + name);
  try {
    return schema.parse(JSON.parse(text ?? '').value);
  } catch {
    return undefined;
  }
}

async function readRecords({ storage, logger }: Services, uid: string, keys: readonly string[]) {
  const records: MigratedRecord[] = [];
  const corruptValues: CorruptValue[] = [];
  const prefix = getUserStorageKey(uid, 'records/');
  for (const { name, text } of await readPrefixedValues(storage, keys, prefix)) {
    const collection = name.slice(0, name.indexOf('/')) as CollectionName;
    try {
      const { state, document } = parseEntry(text);
      records.push({ collection, id: document.id, entry: { state, document } });
    } catch (error) {
      logger.logError(`Load ${name}`, error);
      corruptValues.push({ collection, text });
    }
  }
  return { records, corruptValues };
}

function isUndoneImport({ id, entry }: MigratedRecord): boolean {
  return id.startsWith('import_') && entry.document.deleted && entry.state === 'synced';
}

/**
 * A pending record does not say which of its fields were edited. The device had seen everything up
 * to `lastSyncedAt`, so a blank supersedes only earlier values, and the record only earlier deletes.
 */
function addEditTimes(
  collection: CollectionName,
  document: RecordDocument,
  lastSyncedAt: number,
  removedPhotoIds: readonly string[],
): RecordDocument {
  const { schema, setFields, largeField } = getDescriptor(collection);
  const knownUntilMs = Math.min(document.updatedAt, Math.floor(lastSyncedAt) + SECOND_MS);
  const editedAt: Record<string, number> = {};
  for (const name of Object.keys(schema.shape)) {
    if (name !== largeField && !setFields?.includes(name)) editedAt[name] = knownUntilMs;
  }
  for (const photoId of collection === 'catches' ? removedPhotoIds : []) {
    editedAt[getElementKey('photoIds', photoId)] = document.updatedAt;
  }
  for (const key of getFieldVersions(collection, document).keys()) {
    editedAt[key] = document.updatedAt;
  }
  return { ...document, editedAt, addedAt: knownUntilMs };
}

/** Returns the earliest edit time of a required field. An optional one can have a derived value. */
function getOriginalTimeMs(collection: CollectionName, { editedAt, updatedAt }: RecordDocument) {
  const timesMs = Object.entries(getDescriptor(collection).schema.shape)
    .filter(([, fieldSchema]) => !fieldSchema.safeParse(undefined).success)
    .map(([name]) => editedAt?.[name] ?? updatedAt);
  return Math.min(...timesMs);
}

/**
 * Corrects the times that `addEditTimes` assumed, once the server's version is known. A field counts
 * as unedited if `remote` has the same value, or an edit of that field, which release 1.0 cannot
 * have seen.
 */
export function correctAssumedEditTimes(
  collection: CollectionName,
  { document, format1UpdatedAt }: RecordEntry,
  remote: RecordDocument,
): RecordDocument {
  if (format1UpdatedAt === undefined || document.deleted || remote.deleted) return document;
  const remoteVersions = getFieldVersions(collection, remote);
  const originalTimeMs = getOriginalTimeMs(collection, remote);

  const editedAt: Record<string, number> = {};
  for (const [key, version] of getFieldVersions(collection, document)) {
    const remoteVersion = remoteVersions.get(key);
    const isAssumed = version.editedAt <= format1UpdatedAt;
    const isEqual = areValuesEqual(version.value, remoteVersion?.value);
    const isEditedRemotely = remoteVersion !== undefined && remoteVersion.editedAt > originalTimeMs;
    const correctVersion = isAssumed && (isEqual || isEditedRemotely) ? remoteVersion : version;
    if (correctVersion) editedAt[key] = correctVersion.editedAt;
  }
  return { ...document, editedAt };
}

async function convertRecords(
  services: Services,
  uid: string,
  records: MigratedRecord[],
): Promise<void> {
  const lastSyncedAt = (await readState(services, uid, 'lastSyncedAt', z.number())) ?? 0;
  const pendingRecords = records.filter(({ entry }) => entry.state === 'pending');
  const removedPhotoIds = pendingRecords
    .filter(({ collection, entry }) => collection === 'photos' && entry.document.deleted)
    .map(({ id }) => id);

  for (const record of pendingRecords) {
    const { collection, entry } = record;
    if (entry.document.deleted || entry.document.updatedAt === DEFAULT_UPDATED_AT) continue;
    const document = addEditTimes(collection, entry.document, lastSyncedAt, removedPhotoIds);
    record.entry = { ...entry, document, format1UpdatedAt: document.updatedAt };
  }

  for (const track of records.filter(({ collection }) => collection === 'tracks')) {
    const suffix = `trackPoints/${track.id}/${track.entry.document.writeId}`;
    const encodedPoints = await services.storage.getItem(getUserStorageKey(uid, suffix));
    if (encodedPoints === null) continue;
    const { bytes, checksum } = encodeLargeField(encodedPoints);
    track.entry = { ...track.entry, checksum };
    track.fileBytes = bytes;
  }
}

/** Returns the profile with the settings draft applied as an edit, if there is a draft. */
async function convertProfileDraft(
  services: Services,
  { uid, tables }: Account,
): Promise<MigratedRecord[]> {
  const draft = await readState(services, uid, 'profileDraft', profileDraftSchema);
  if (!draft) return [];
  const timeMs = Math.floor(services.clock.getTimeMs());
  const writeId = services.ids.createId();
  const stored = tables.profiles.entries.get(PROFILE_ID);
  const previous = stored?.document ?? {
    ...DEFAULT_SETTINGS,
    authId: uid,
    createdAt: timeMs,
    id: PROFILE_ID,
    userId: uid,
    updatedAt: DEFAULT_UPDATED_AT,
    writeId,
    deleted: false,
  };
  const clearedFields = Object.fromEntries(draft.fieldNames.map((name) => [name, undefined]));
  const content = profileFields.safeParse({ ...previous, ...clearedFields, ...draft.values }).data;
  if (!content) return [];

  const edit = { content, timeMs, assignedNames: draft.fieldNames };
  const document = { ...applyEdit('profiles', previous, edit), writeId };
  const base = stored?.state === 'pending' ? stored.base : stored?.document;
  return [{ collection: 'profiles', id: PROFILE_ID, entry: { state: 'pending', document, base } }];
}

async function convertWatermarks(services: Services, uid: string): Promise<void> {
  const schema = z.record(z.string(), z.number());
  const watermarks = (await readState(services, uid, 'syncWatermarks', schema)) ?? {};
  const items = COLLECTION_NAMES.flatMap((collection): [string, string][] => {
    const watermarkMs = watermarks[collection];
    if (!watermarkMs) return [];
    const value = { cursor: { syncedAtMicros: Math.floor(watermarkMs) * 1000 - 1 } };
    const key = getUserStatePrefix(uid) + getProgressState(collection).name;
    return [[key, JSON.stringify({ value })]];
  });
  if (items.length > 0) await services.storage.multiSet(items);
}

/**
 * Adds the records that release 1.0 stored to `account.tables`, and stores them as pages. The old
 * keys are removed last, so the next launch completes a migration that failed or was killed.
 */
export async function migrateFormat1(
  services: Services,
  account: Account,
  allKeys: readonly string[],
): Promise<void> {
  const { uid, tables } = account;
  const keys = FORMAT_1_SUFFIXES.map((suffix) => getUserStorageKey(uid, suffix)).flatMap((prefix) =>
    allKeys.filter((key) => key.startsWith(prefix)),
  );
  if (keys.length === 0) return;

  const { records: allRecords, corruptValues } = await readRecords(services, uid, keys);
  await convertRecords(services, uid, allRecords);
  const records = allRecords.filter(
    (record) => !tables[record.collection].entries.has(record.id) && !isUndoneImport(record),
  );
  for (const { collection, entry } of records) setEntry(tables[collection], entry);
  for (const profile of await convertProfileDraft(services, account)) {
    setEntry(tables.profiles, profile.entry);
    records.push(profile);
  }

  try {
    for (const { collection, id, entry, fileBytes } of records) {
      const file = { uid, collection, id, checksum: entry.checksum };
      if (fileBytes) await writeLargeFieldFile(services, file, fileBytes);
    }
    await storeEntries(services, account, records);
    await convertWatermarks(services, uid);
    for (const { collection, text } of corruptValues) {
      await resetProgress(services, uid, collection);
      await quarantineValue(services, uid, collection, text);
    }
    await services.storage.multiRemove(keys);
  } catch (error) {
    services.logger.logError('Migrate the records of format 1', error);
  }
}
