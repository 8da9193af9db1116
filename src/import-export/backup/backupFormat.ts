// docs/backup.md specifies this format. Every later release must restore every earlier version.
import { z } from 'zod';
import { COLLECTION_NAMES, getDescriptor, type CollectionName } from '@domain/records/collections';
import { idField, timeField } from '@domain/records/fields';

export const BACKUP_VERSION = 1;

export const MANIFEST_NAME = 'saltmark-backup.json';

/** In the order of a restore. */
export const BACKUP_COLLECTIONS = COLLECTION_NAMES.filter(
  (collection) => !getDescriptor(collection).isDeviceSpecific,
);

export const manifestSchema = z.object({
  version: z.int().min(1),
  createdAt: timeField,
  /** By collection. Reveals a file that was lost while the backup was unzipped. */
  recordFileCounts: z.record(z.string(), z.int().min(0)),
  /** By collection, the ids of the built-in records that the user had deleted. */
  deletedDefaultIds: z.record(z.string(), z.array(idField)),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** `fileNumber` starts at 1. */
export function getRecordFilePath(collection: CollectionName, fileNumber: number): string {
  return `records/${collection}/${fileNumber}.jsonl`;
}

export function getPhotoFilePath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}
