import { getDescriptor, type CollectionName } from '@domain/records/collections';
import { isValidDocument } from '@domain/records/documents';
import type { Services } from '@/services/services';
import { quarantineValue, recoverEntries } from './corruptValues';
import { loadLocalValues } from './localState';
import { migrateFormat1 } from './migrateFormat1';
import {
  ENTRY_SEPARATOR,
  getPageKey,
  getPagesPrefix,
  parseEntry,
  serializePage,
} from './recordPages';
import {
  createRecordTables,
  findUnsyncedEntries,
  setEntry,
  type RecordEntry,
  type RecordTable,
  type RecordTables,
} from './recordTables';
import type { UserData } from './sessionScope';
import { getUserStatePrefix, readPrefixedValues } from './storageValues';
import { resetProgress } from './sync/syncProgress';

function parsePage(uid: string, collection: CollectionName, text: string) {
  const entries: RecordEntry[] = [];
  const errors: unknown[] = [];
  for (const line of text.split(ENTRY_SEPARATOR)) {
    try {
      entries.push(parseEntry(line));
    } catch (error) {
      errors.push(error);
      entries.push(...recoverEntries(uid, collection, line));
    }
  }
  return { entries, errors };
}

/** Adds those of `entries` that `table` lacks, and returns their ids. */
function addMissingEntries(table: RecordTable, entries: RecordEntry[]): string[] {
  const ids = [];
  for (const entry of entries) {
    if (table.entries.has(entry.document.id)) continue;
    setEntry(table, entry);
    ids.push(entry.document.id);
  }
  return ids;
}

async function loadTables(
  services: Services,
  uid: string,
  allKeys: readonly string[],
): Promise<RecordTables> {
  const { storage, logger } = services;
  const tables = createRecordTables();

  async function repairPage(collection: CollectionName, index: number, text: string) {
    await resetProgress(services, uid, collection);
    await quarantineValue(services, uid, collection, text);
    const key = getPageKey(uid, collection, index);
    const repairedText = serializePage(tables[collection], index);
    await (repairedText ? storage.setItem(key, repairedText) : storage.removeItem(key));
  }

  const values = await readPrefixedValues(storage, allKeys, getPagesPrefix(uid));
  const pages = values.map(({ name, text }) => {
    const [collection, indexText] = name.split('/') as [CollectionName, string];
    return { name, collection, index: Number(indexText), text };
  });
  // A kill can leave an outdated copy of a moved record on an earlier page.
  pages.sort((first, second) => second.index - first.index);

  for (const { name, collection, index, text } of pages) {
    if (!(collection in tables)) continue;
    const table = tables[collection];
    const { entries, errors } = parsePage(uid, collection, text);
    table.pages[index] = { ids: addMissingEntries(table, entries), textLength: text.length };
    if (errors.length === 0) continue;
    logger.logError(`Load page ${name}`, errors[0]);
    await repairPage(collection, index, text).catch((error) =>
      logger.logError(`Repair page ${name}`, error),
    );
  }
  return tables;
}

/** An app update can make a record valid that the previous release could not read. */
function revalidateEntries(tables: RecordTables): void {
  for (const { collection, entry } of findUnsyncedEntries(tables)) {
    if (entry.state !== 'unreadable') continue;
    const { largeField } = getDescriptor(collection);
    const document = largeField ? { ...entry.document, [largeField]: '' } : entry.document;
    if (isValidDocument(collection, document)) {
      setEntry(tables[collection], { ...entry, state: 'synced' });
    }
  }
}

export async function loadUserData(services: Services, uid: string): Promise<UserData> {
  const { storage } = services;
  const allKeys = await storage.getAllKeys();
  const tables = await loadTables(services, uid, allKeys);
  await migrateFormat1(services, { uid, tables }, allKeys);
  revalidateEntries(tables);
  // The migration can add state keys.
  const keys = await storage.getAllKeys();
  return {
    uid,
    tables,
    localValues: await loadLocalValues(storage, keys, getUserStatePrefix(uid)),
  };
}
