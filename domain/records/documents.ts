import { z } from 'zod';
import { getDescriptor, type CollectionName, type RecordMetadata } from './collections';
import { idField } from './fields';

const editTimeField = z.int().min(0);

/** The fields of every Firestore record, apart from `syncedAt` and `baseWriteId`. */
export const metadataFields = z.object({
  userId: z.string().min(1).max(128),
  updatedAt: editTimeField,
  writeId: idField,
  deleted: z.boolean(),
  editedAt: z.record(z.string(), editTimeField).optional(),
  addedAt: editTimeField.optional(),
  actionId: idField.optional(),
});

export type RecordContent = Record<string, unknown>;

/** A record as it is stored and synchronized. A tombstone has `deleted: true` and no content. */
export type RecordDocument = Readonly<RecordMetadata & { deleted: boolean } & RecordContent>;

/** The edit time of a default or derived value, which every other edit supersedes. */
export const DEFAULT_UPDATED_AT = 0;

/** The edit time of an imported value, which supersedes only a default. */
export const IMPORTED_UPDATED_AT = 1;

/** Ignores fields that are not in this release's schema. */
export function isValidDocument(collection: CollectionName, document: RecordDocument): boolean {
  if (!metadataFields.safeParse(document).success) return false;
  return document.deleted || getDescriptor(collection).schema.safeParse(document).success;
}

/** Returns the fields of `document` without its metadata. */
export function getContent(document: RecordDocument): RecordContent {
  const isMetadata = (name: string) => name === 'id' || name in metadataFields.shape;
  return Object.fromEntries(Object.entries(document).filter(([name]) => !isMetadata(name)));
}

/** Returns the fields of `document` that a newer release added. */
export function getUnknownFields(
  collection: CollectionName,
  document: RecordDocument,
): RecordContent {
  const { shape } = getDescriptor(collection).schema;
  return Object.fromEntries(
    Object.entries(getContent(document)).filter(([name]) => !(name in shape)),
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON values. Key order and undefined properties do not count, as in Firestore. */
export function areValuesEqual(first: unknown, second: unknown): boolean {
  if (!isObject(first) || !isObject(second)) return first === second;
  return Object.keys({ ...first, ...second }).every((key) =>
    areValuesEqual(first[key], second[key]),
  );
}
