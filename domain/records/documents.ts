import { z } from 'zod';
import { FIELD_SCHEMAS, type CollectionName, type RecordMetadata } from './collections';
import { idField } from './fields';

/** The fields of every Firestore record, apart from the server timestamp `syncedAt`. */
export const metadataFields = z.object({
  userId: z.string().min(1).max(128),
  updatedAt: z.int().min(0),
  writeId: idField,
  deleted: z.boolean(),
});

/** A record as it is stored and synchronized. A tombstone has `deleted: true` and no content. */
export type RecordDocument = Readonly<
  RecordMetadata & { deleted: boolean; [field: string]: unknown }
>;

type RecordVersion = Pick<RecordMetadata, 'updatedAt' | 'writeId'>;

/** The `updatedAt` of a default record, which every edit supersedes. */
export const DEFAULT_UPDATED_AT = 0;

/** Orders versions by `(updatedAt, writeId)`, as firestore.rules does. */
export function compareVersions(first: RecordVersion, second: RecordVersion): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt - second.updatedAt;
  if (first.writeId === second.writeId) return 0;
  return first.writeId < second.writeId ? -1 : 1;
}

/** The result supersedes `previous` even when the device's clock is behind. */
export function calculateUpdatedAt(nowMs: number, previous: RecordVersion | undefined): number {
  return Math.max(Math.floor(nowMs), (previous?.updatedAt ?? DEFAULT_UPDATED_AT) + 1);
}

/** Ignores fields that are not in this release's schema. */
export function isValidDocument(collection: CollectionName, document: RecordDocument): boolean {
  if (!metadataFields.safeParse(document).success) return false;
  return document.deleted || FIELD_SCHEMAS[collection].safeParse(document).success;
}

/** Returns the fields of `document` that a newer release added. */
export function getUnknownFields(
  collection: CollectionName,
  document: RecordDocument,
): Record<string, unknown> {
  const isKnownField = (name: string) =>
    name === 'id' || name in metadataFields.shape || name in FIELD_SCHEMAS[collection].shape;
  return Object.fromEntries(Object.entries(document).filter(([name]) => !isKnownField(name)));
}
