import { strToU8 } from 'fflate';
import { calculateChecksum } from '@domain/checksum';
import { COLLECTION_NAMES, getDescriptor, type CollectionName } from '@domain/records/collections';
import { DEFAULT_UPDATED_AT, isValidDocument } from '@domain/records/documents';
import { applyEdit } from '@domain/records/editTimes';
import { idField } from '@domain/records/fields';
import { getFieldGroup } from '@domain/records/mergeDocuments';
import type { Services } from '@/services/services';
import { parseEntry } from './recordPages';
import type { RecordEntry } from './recordTables';
import { getUserStorageKey } from './storageValues';

// Quotes inside a JSON string are escaped, so a user's text cannot match.
const ENTRY_START_PATTERN = /(?=\{"state":"(?:pending|synced|unreadable)")/;

export function getQuarantinePrefix(uid: string): string {
  return getUserStorageKey(uid, 'quarantine/');
}

function getNoticeKey(uid: string, collection: CollectionName): string {
  return getUserStorageKey(uid, `corruptionNotices/${collection}`);
}

/**
 * Keeps the corrupt `text`, which held data of `collection`, and stores a notice for the user. An
 * empty `text` stands for a lost value. A second call with the same `text` does nothing.
 */
export async function quarantineValue(
  { storage }: Services,
  uid: string,
  collection: CollectionName,
  text: string,
): Promise<void> {
  const key = `${getQuarantinePrefix(uid)}${collection}/${calculateChecksum(strToU8(text))}`;
  if ((await storage.getItem(key)) !== null) return;
  await storage.setItem(getNoticeKey(uid, collection), 'true');
  if (text !== '') await storage.setItem(key, text);
}

/** Resolves to the collections that had a corrupt value of which the user has not been told. */
export async function readCorruptionNotices({ storage }: Services, uid: string) {
  const keys = new Set(await storage.getAllKeys());
  return COLLECTION_NAMES.filter((collection) => keys.has(getNoticeKey(uid, collection)));
}

export function removeCorruptionNotices(
  { storage }: Services,
  uid: string,
  collections: readonly CollectionName[],
): Promise<void> {
  return storage.multiRemove(collections.map((collection) => getNoticeKey(uid, collection)));
}

/**
 * Parses the longest start of the corrupt JSON `text` that `closingText` completes. It ends before a
 * comma, so its last value is whole.
 */
export function parseIntactPrefix<Value>(text: string, closingText: string): Value | undefined {
  for (let end = text.lastIndexOf(','); end > 0; end = text.lastIndexOf(',', end - 1)) {
    try {
      return JSON.parse(text.slice(0, end) + closingText);
    } catch {
      continue;
    }
  }
  return undefined;
}

/** Rebuilds a pending edit from the fields that precede the corrupt part of `text`. */
function recoverPendingEdit(
  uid: string,
  collection: CollectionName,
  text: string,
): RecordEntry | undefined {
  const { schema, isAutomatic } = getDescriptor(collection);
  const {
    state,
    base,
    document: fields,
  } = parseIntactPrefix<Partial<RecordEntry>>(text, '}}') ?? {};
  // The id of an automatic record has a meaning, and the app writes that record again.
  if (state !== 'pending' || !fields || isAutomatic) return undefined;

  // Only part of the last field's group, such as half of a position, may be intact.
  const lastGroup = getFieldGroup(collection, Object.keys(fields).at(-1) ?? '');
  const intactFields = Object.entries(fields).filter(
    ([name]) => lastGroup.length === 1 || !lastGroup.includes(name),
  );
  const content = schema.safeParse({ ...base, ...Object.fromEntries(intactFields) }).data;
  if (!content) return undefined;

  // Derived from `text`, so that a repeated recovery yields the same record.
  const writeId = `recovered_${calculateChecksum(strToU8(text))}`;
  const id = idField.catch(writeId).parse(base?.id ?? fields.id);
  const previous = base ?? {
    id,
    userId: uid,
    writeId,
    updatedAt: DEFAULT_UPDATED_AT,
    deleted: false,
  };
  // With no time of its own, the edit loses to every concurrent one.
  const timeMs = fields.updatedAt ?? previous.updatedAt + 1;
  const document = { ...applyEdit(collection, previous, { content, timeMs }), id, writeId };
  return isValidDocument(collection, document) ? { state, base, document } : undefined;
}

/** Returns what is left of a corrupt `line`. It has several entries if a line break was lost. */
export function recoverEntries(
  uid: string,
  collection: CollectionName,
  line: string,
): RecordEntry[] {
  return line.split(ENTRY_START_PATTERN).flatMap((text) => {
    try {
      return parseEntry(text);
    } catch {
      return recoverPendingEdit(uid, collection, text) ?? [];
    }
  });
}
