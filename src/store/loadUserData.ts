import type { CollectionName } from '@domain/records/collections';
import { isValidDocument } from '@domain/records/documents';
import type { RecordReference } from '@domain/records/relations';
import type { Services } from '@/services/services';
import { loadLocalValues } from './localState';
import { readPrefixedValues } from './readPrefixedValues';
import { parseEntry, type RecordEntry } from './recordEntry';
import { createRecordTables, setEntry, type RecordTables } from './recordTables';
import type { UserData } from './sessionScope';
import {
  getAllRecordsPrefix,
  getRecordPrefix,
  getTrackPointsKey,
  getTrackPointsPrefix,
  getUserStatePrefix,
  getUserStorageKey,
} from './storageKeys';
import { watermarksState } from './sync/syncProgress';

/** Moves `text` to a quarantine key and resets the watermarks, to pull the server's copy again. */
async function quarantineValue(
  { storage, ids, logger }: Services,
  uid: string,
  { collection, id }: RecordReference,
  text: string,
): Promise<void> {
  try {
    const key = getUserStorageKey(uid, `quarantine/${collection}/${id}/${ids.createId()}`);
    await storage.setItem(key, text);
    await storage.removeItem(getUserStatePrefix(uid) + watermarksState.name);
    await storage.removeItem(getRecordPrefix(uid, collection) + id);
  } catch (error) {
    logger.logError(`Quarantine ${collection}/${id}`, error);
  }
}

/** An app update can make a record valid that the previous release could not read. */
function revalidateEntry(collection: CollectionName, entry: RecordEntry): RecordEntry {
  const isValid = isValidDocument(collection, { ...entry.document, encodedPoints: '' });
  return isValid ? { ...entry, state: 'synced' } : entry;
}

async function loadTables(
  services: Services,
  uid: string,
  allKeys: readonly string[],
): Promise<RecordTables> {
  const tables = createRecordTables();
  const values = await readPrefixedValues(services.storage, allKeys, getAllRecordsPrefix(uid));
  for (const { name, text } of values) {
    const separatorIndex = name.indexOf('/');
    const collection = name.slice(0, separatorIndex) as CollectionName;
    const id = name.slice(separatorIndex + 1);
    try {
      const entry = parseEntry(text, id);
      const isUnreadable = entry.state === 'unreadable';
      setEntry(tables[collection], isUnreadable ? revalidateEntry(collection, entry) : entry);
    } catch (error) {
      services.logger.logError(`Load ${name}`, error);
      await quarantineValue(services, uid, { collection, id }, text);
    }
  }
  return tables;
}

/** Removes the points that an interrupted save or delete left beside a track's current version. */
async function removeObsoletePoints(
  { storage, logger }: Services,
  uid: string,
  allKeys: readonly string[],
  tables: RecordTables,
): Promise<void> {
  const prefix = getTrackPointsPrefix(uid);
  const obsoleteKeys = allKeys.filter((key) => {
    if (!key.startsWith(prefix)) return false;
    const track = tables.tracks.entries.get(key.slice(prefix.length, key.lastIndexOf('/')));
    return track !== undefined && key !== getTrackPointsKey(uid, track.document);
  });
  if (obsoleteKeys.length === 0) return;
  await storage
    .multiRemove(obsoleteKeys)
    .catch((error) => logger.logError('Remove obsolete track points', error));
}

export async function loadUserData(services: Services, uid: string): Promise<UserData> {
  const allKeys = await services.storage.getAllKeys();
  const tables = await loadTables(services, uid, allKeys);
  await removeObsoletePoints(services, uid, allKeys, tables);
  const localValues = await loadLocalValues(services.storage, allKeys, getUserStatePrefix(uid));
  return { uid, tables, localValues };
}
