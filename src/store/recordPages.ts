import { groupItems } from '@domain/arrays';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import type { CollectionName } from '@domain/records/collections';
import type { RecordReference } from '@domain/records/relations';
import type { Services } from '@/services/services';
import { StorageError } from './errors';
import type { RecordEntry, RecordPage, RecordTable, RecordTables } from './recordTables';
import { createStorageValue, getUserStorageKey } from './storageValues';

/*
 * On iOS, AsyncStorage rewrites one file with all keys and all small values whenever one of them
 * changes. Records are therefore packed into pages, with one entry per line.
 */
const FULL_PAGE_TEXT_LENGTH = 35_000;
const FULL_PAGE_ENTRY_COUNT = 100;
// Edits lengthen a full page. Android reads at most 2 MB, and a character takes up to 3 bytes.
const MAX_PAGE_TEXT_LENGTH = 600_000;

const EMPTY_PAGE: RecordPage = { ids: [], textLength: 0 };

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

function joinLines(lines: string[]): string {
  return lines.length === 0 ? '' : createStorageValue(lines.join(ENTRY_SEPARATOR));
}

export function serializePage({ pages, entries }: RecordTable, index: number): string {
  const { ids } = pages[index] ?? EMPTY_PAGE;
  return joinLines(ids.map((id) => JSON.stringify(entries.get(id))));
}

/** By record id. It is built at a table's first write, which keeps it out of the launch. */
const getPageIndexes = memoizeByIdentity(({ pages }: RecordTable) => {
  const pageIndexes = new Map<string, number>();
  pages.forEach(({ ids }, index) => ids.forEach((id) => pageIndexes.set(id, index)));
  return pageIndexes;
});

function setPage(table: RecordTable, index: number, page: RecordPage): void {
  const pageIndexes = getPageIndexes(table);
  for (const id of table.pages[index]?.ids ?? []) pageIndexes.delete(id);
  for (const id of page.ids) pageIndexes.set(id, index);
  table.pages[index] = page;
}

function isFull({ ids, textLength }: RecordPage): boolean {
  return ids.length >= FULL_PAGE_ENTRY_COUNT || textLength >= FULL_PAGE_TEXT_LENGTH;
}

/**
 * Returns the pages that `linesById` changes, by index, with an upper bound of each `textLength`.
 * A new record goes to the last page, and so does one that no longer fits on its own.
 */
function assignPages(table: RecordTable, linesById: Map<string, string>): Map<number, RecordPage> {
  const pagesByIndex = new Map<number, RecordPage>();
  const getPage = (index: number) => pagesByIndex.get(index) ?? table.pages[index] ?? EMPTY_PAGE;
  let lastIndex = Math.max(table.pages.length - 1, 0);

  function appendLine(id: string, line: string): void {
    if (isFull(getPage(lastIndex))) lastIndex += 1;
    const { ids, textLength } = getPage(lastIndex);
    pagesByIndex.set(lastIndex, { ids: [...ids, id], textLength: textLength + line.length });
  }

  function replaceLine(index: number, id: string, line: string): void {
    const { ids, textLength } = getPage(index);
    if (textLength + line.length <= MAX_PAGE_TEXT_LENGTH) {
      pagesByIndex.set(index, { ids, textLength: textLength + line.length });
    } else {
      pagesByIndex.set(index, { ids: ids.filter((otherId) => otherId !== id), textLength });
      appendLine(id, line);
    }
  }

  for (const [id, line] of linesById) {
    const index = getPageIndexes(table).get(id);
    if (index === undefined) appendLine(id, line);
    else replaceLine(index, id, line);
  }
  return pagesByIndex;
}

/** Ordered by index, so the page that a record leaves precedes the one that it moves to. */
function buildPageWrites(
  tables: RecordTables,
  collection: CollectionName,
  writes: readonly EntryWrite[],
): PageWrite[] {
  const table = tables[collection];
  const linesById = new Map(
    writes.map(({ id, entry }) => [id, entry ? JSON.stringify(entry) : '']),
  );
  return Array.from(assignPages(table, linesById), ([index, page]) => {
    const ids = page.ids.filter((id) => linesById.get(id) !== '');
    const lines = ids.map((id) => linesById.get(id) ?? JSON.stringify(table.entries.get(id)));
    return { collection, index, ids, text: joinLines(lines) };
  }).sort((first, second) => first.index - second.index);
}

async function writePages(
  { storage }: Services,
  uid: string,
  pageWrites: PageWrite[],
): Promise<void> {
  const items = pageWrites.map(({ collection, index, text }): [string, string] => [
    getPageKey(uid, collection, index),
    text,
  ]);
  const filledItems = items.filter(([, text]) => text !== '');
  const emptyKeys = items.filter(([, text]) => text === '').map(([key]) => key);
  if (filledItems.length > 0) await storage.multiSet(filledItems);
  if (emptyKeys.length > 0) await storage.multiRemove(emptyKeys);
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
  const pageWrites = [...groupItems(writes, ({ collection }) => collection)].flatMap(
    ([collection, collectionWrites]) => buildPageWrites(tables, collection, collectionWrites),
  );
  const hasRemovedRecords = ({ collection, index, ids }: PageWrite) =>
    ids.length < (tables[collection].pages[index] ?? EMPTY_PAGE).ids.length;
  // In this order, a kill leaves a moved record on both of its pages and never on neither.
  const firstWrites = pageWrites.filter((write) => !hasRemovedRecords(write));
  const lastWrites = pageWrites.filter(hasRemovedRecords);

  try {
    await writePages(services, uid, firstWrites);
    await writePages(services, uid, lastWrites);
  } catch (error) {
    await rollBackPages(services, uid, tables, pageWrites);
    throw new StorageError(error);
  }
  for (const { collection, index, ids, text } of pageWrites) {
    setPage(tables[collection], index, { ids, textLength: text.length });
  }
}
