import { groupItems } from '@domain/arrays';
import type { CollectionName } from '@domain/records/collections';
import type { RecordReference } from '@domain/records/relations';
import type { Services } from '@/services/services';
import { StorageError } from './errors';
import type { RecordEntry, RecordPage, RecordTable, RecordTables } from './recordTables';
import { getUserStorageKey } from './storageKeys';

/*
 * On iOS, AsyncStorage rewrites one file with all keys and all small values whenever one of them
 * changes. Records are therefore packed into pages, with one entry per line.
 */
const MAX_PAGE_TEXT_LENGTH = 35_000;
const MAX_PAGE_ENTRY_COUNT = 100;

export const ENTRY_SEPARATOR = '\n';

/** Without `entry`, the record is removed from the device. */
type EntryWrite = RecordReference & { entry?: RecordEntry };

type PageWrite = { collection: CollectionName; index: number; ids: string[]; text: string };

export function getPagesPrefix(uid: string): string {
  return getUserStorageKey(uid, 'pages/');
}

export function getPageKey(uid: string, collection: CollectionName, index: number): string {
  return `${getPagesPrefix(uid)}${collection}/${index}`;
}

/**
 * Throws unless `text` is an entry. The content was validated before it was stored; running its
 * schema again would dominate the startup time.
 */
export function parseEntry(text: string): RecordEntry {
  const entry: RecordEntry = JSON.parse(text);
  const { state, document } = entry;
  const isValid =
    (state === 'synced' || state === 'pending' || state === 'unreadable') &&
    typeof document.id === 'string' &&
    typeof document.updatedAt === 'number' &&
    typeof document.writeId === 'string' &&
    typeof document.deleted === 'boolean';
  if (!isValid) throw new Error(`The entry of record ${document.id} has invalid metadata`);
  return entry;
}

export function serializePage({ pages, entries }: RecordTable, index: number): string {
  const ids = pages[index]?.ids ?? [];
  return ids.map((id) => JSON.stringify(entries.get(id))).join(ENTRY_SEPARATOR);
}

export function setPage(table: RecordTable, index: number, page: RecordPage): void {
  for (const id of table.pages[index]?.ids ?? []) table.pageIndexesById.delete(id);
  for (const id of page.ids) table.pageIndexesById.set(id, index);
  table.pages[index] = page;
}

/** Returns the ids on each page that `linesById` changes. New records fill the last page. */
function assignPages(table: RecordTable, linesById: Map<string, string>): Map<number, string[]> {
  const idsByIndex = new Map<number, string[]>();
  function getPageIds(index: number): string[] {
    const ids = idsByIndex.get(index) ?? [...(table.pages[index]?.ids ?? [])];
    idsByIndex.set(index, ids);
    return ids;
  }

  const lastPage = table.pages.at(-1);
  let tail = {
    index: Math.max(table.pages.length - 1, 0),
    entryCount: lastPage?.ids.length ?? 0,
    textLength: lastPage?.textLength ?? 0,
  };
  for (const [id, line] of linesById) {
    const index = table.pageIndexesById.get(id);
    if (index !== undefined) {
      getPageIds(index);
      continue;
    }
    if (tail.entryCount >= MAX_PAGE_ENTRY_COUNT || tail.textLength >= MAX_PAGE_TEXT_LENGTH) {
      tail = { index: tail.index + 1, entryCount: 0, textLength: 0 };
    }
    getPageIds(tail.index).push(id);
    tail.entryCount += 1;
    tail.textLength += line.length;
  }
  return idsByIndex;
}

function buildPageWrites(
  tables: RecordTables,
  collection: CollectionName,
  writes: readonly EntryWrite[],
): PageWrite[] {
  const table = tables[collection];
  const linesById = new Map(
    writes.map(({ id, entry }) => [id, entry ? JSON.stringify(entry) : '']),
  );
  return Array.from(assignPages(table, linesById), ([index, assignedIds]) => {
    const ids = assignedIds.filter((id) => linesById.get(id) !== '');
    const lines = ids.map((id) => linesById.get(id) ?? JSON.stringify(table.entries.get(id)));
    return { collection, index, ids, text: lines.join(ENTRY_SEPARATOR) };
  });
}

/** `multiSet` is not atomic on iOS: part of a failed save would appear after the next launch. */
async function rollBackPages(
  { storage, logger }: Services,
  uid: string,
  tables: RecordTables,
  pageWrites: PageWrite[],
): Promise<void> {
  try {
    for (const { collection, index, text } of pageWrites) {
      const key = getPageKey(uid, collection, index);
      if ((await storage.getItem(key)) !== text) continue;
      const previousText = serializePage(tables[collection], index);
      await (previousText ? storage.setItem(key, previousText) : storage.removeItem(key));
    }
  } catch (error) {
    logger.logError('Roll back a failed save', error);
  }
}

/**
 * Stores all of `writes`, or rejects with `StorageError`. Updates the pages of `tables`; the caller
 * then updates their entries.
 */
export async function storeEntries(
  services: Services,
  { uid, tables }: { uid: string; tables: RecordTables },
  writes: readonly EntryWrite[],
): Promise<void> {
  const { storage } = services;
  const pageWrites = [...groupItems(writes, ({ collection }) => collection)].flatMap(
    ([collection, collectionWrites]) => buildPageWrites(tables, collection, collectionWrites),
  );
  const items = pageWrites.map(({ collection, index, text }): [string, string] => [
    getPageKey(uid, collection, index),
    text,
  ]);
  const filledItems = items.filter(([, text]) => text !== '');
  const emptyKeys = items.filter(([, text]) => text === '').map(([key]) => key);

  try {
    if (filledItems.length > 0) await storage.multiSet(filledItems);
    if (emptyKeys.length > 0) await storage.multiRemove(emptyKeys);
  } catch (error) {
    await rollBackPages(services, uid, tables, pageWrites);
    throw new StorageError(error);
  }
  for (const { collection, index, ids, text } of pageWrites) {
    setPage(tables[collection], index, { ids, textLength: text.length });
  }
}
