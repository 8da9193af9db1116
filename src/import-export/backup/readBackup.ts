import { strFromU8 } from 'fflate';
import { InputError } from '@domain/InputError';
import { getDescriptor, type CollectionName } from '@domain/records/collections';
import { getUnknownFields, metadataFields } from '@domain/records/documents';
import { getFieldName } from '@domain/records/editTimes';
import { idField } from '@domain/records/fields';
import { runStepsSync, type Steps } from '@domain/steps';
import type { OwnedPhoto } from '@/photos/photoQueue';
import type { DocumentCopy } from '@/services/files';
import type { RecordCopy } from '@/store/additions';
import { BYTES_PER_MB, hasSignature } from '../parsing/bytes';
import {
  extractArchiveEntry,
  listArchiveEntries,
  ZIP_SIGNATURE,
  type ArchiveBytes,
  type ArchiveEntry,
} from '../parsing/zipArchive';
import {
  BACKUP_COLLECTIONS,
  BACKUP_VERSION,
  getPhotoFilePath,
  getRecordFilePath,
  MANIFEST_NAME,
  manifestSchema,
  type Manifest,
} from './backupFormat';

// Photos can make a backup of any size, but they do not compress. Tracks compress about 10 times.
const MAX_EXPANDED_SIZE_MB = 200;
const MAX_EXPANSION_RATIO = 50;
const MAX_FILE_SIZE_BYTES = 2 * BYTES_PER_MB;
// Of the manifest, or of a record without its large field. Bounds the memory of a failed validation.
const MAX_JSON_LENGTH = 200_000;

const copyMetadataSchema = metadataFields
  .pick({ updatedAt: true, editedAt: true })
  .extend({ id: idField });

/** The keys of `entriesByPath` are relative to the directory of the manifest. */
type BackupArchive = { bytes: ArchiveBytes; entriesByPath: Map<string, ArchiveEntry> };

export type RecordFile<Name = CollectionName> = { collection: Name; path: string };

/** A backup whose records and photos have all been validated. Their content stays in `archive`. */
export type Backup = {
  archive: BackupArchive;
  manifest: Manifest;
  /** In the order of a restore. Excludes the records of photos. */
  recordFiles: (RecordFile & { ids: string[] })[];
  /** Those that have a file. */
  photos: OwnedPhoto[];
  missingPhotoCount: number;
  /** True if a newer release added collections or fields, which this one cannot restore. */
  hasUnknownData: boolean;
};

function createCorruptPartError(path: string, cause?: unknown): InputError {
  return new InputError(
    `This backup is damaged: ${path} is missing or can’t be read. Use another copy, or export it again.`,
    { cause },
  );
}

/**
 * Returns undefined unless `file` is a backup. Reads only the ZIP directory, and throws
 * `InputError` if that is corrupt or unsafe.
 */
export function openBackupArchive(
  file: Pick<DocumentCopy, 'sizeBytes' | 'readRange'>,
): BackupArchive | undefined {
  if (!hasSignature(file.readRange(0, ZIP_SIGNATURE.length), ZIP_SIGNATURE)) return undefined;
  const bytes = { length: file.sizeBytes, subarray: file.readRange };
  const entries = listArchiveEntries(bytes, Infinity);
  const [manifestEntry, ...otherManifestEntries] = entries.filter(({ path }) =>
    `/${path}`.endsWith(`/${MANIFEST_NAME}`),
  );
  if (!manifestEntry) return undefined;
  if (otherManifestEntries.length > 0) {
    throw new InputError('This file holds several backups. Zip only the one that you want.');
  }

  const expandedSizeBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  if (
    expandedSizeBytes > MAX_EXPANDED_SIZE_MB * BYTES_PER_MB &&
    expandedSizeBytes > MAX_EXPANSION_RATIO * file.sizeBytes
  ) {
    throw new InputError(
      `This file isn’t safe to open: it unpacks to more than ${MAX_EXPANDED_SIZE_MB} MB and ${MAX_EXPANSION_RATIO} times its own size.`,
    );
  }

  // Zipping an unzipped backup again puts its files in a directory.
  const prefix = manifestEntry.path.slice(0, -MANIFEST_NAME.length);
  const entriesByPath = new Map(
    entries
      .filter(({ path }) => path.startsWith(prefix))
      .map((entry) => [entry.path.slice(prefix.length), entry]),
  );
  return { bytes, entriesByPath };
}

/** Throws `InputError` if the file is missing, oversize or corrupt, or if `parseBytes` throws. */
function readFile<Value>(
  { bytes, entriesByPath }: BackupArchive,
  path: string,
  parseBytes: (content: Uint8Array) => Value,
): Value {
  const entry = entriesByPath.get(path);
  if (!entry || Math.max(entry.sizeBytes, entry.compressedSizeBytes) > MAX_FILE_SIZE_BYTES) {
    throw createCorruptPartError(path);
  }
  try {
    return parseBytes(runStepsSync(extractArchiveEntry(bytes, entry)));
  } catch (error) {
    throw createCorruptPartError(path, error);
  }
}

function assertJsonLength(length: number): void {
  if (length > MAX_JSON_LENGTH) throw new Error(`JSON length ${length} exceeds ${MAX_JSON_LENGTH}`);
}

/** Returns null if the version is newer, in which case the other fields can have any form. */
function parseManifest(content: Uint8Array): Manifest | null {
  assertJsonLength(content.length);
  const json = JSON.parse(strFromU8(content));
  return json.version > BACKUP_VERSION ? null : manifestSchema.parse(json);
}

function parseRecord<Name extends CollectionName>(collection: Name, line: string) {
  const { schema, largeField } = getDescriptor(collection);
  const json = JSON.parse(line);
  const largeValue = largeField && json[largeField];
  assertJsonLength(line.length - (typeof largeValue === 'string' ? largeValue.length : 0));
  const { editedAt, ...metadata } = copyMetadataSchema.parse(json);
  // With an edit time but no value, an unknown field would count as cleared after an app update.
  const knownEditedAt =
    editedAt &&
    Object.fromEntries(
      Object.entries(editedAt).filter(([key]) => Object.hasOwn(schema.shape, getFieldName(key))),
    );
  return {
    copy: { ...schema.parse(json), ...metadata, editedAt: knownEditedAt } as RecordCopy<Name>,
    hasUnknownFields: Object.keys(getUnknownFields(collection, json)).length > 0,
  };
}

export function readRecordFile<Name extends CollectionName>(
  archive: BackupArchive,
  { collection, path }: RecordFile<Name>,
): { copies: RecordCopy<Name>[]; hasUnknownFields: boolean } {
  const records = readFile(archive, path, (content) =>
    strFromU8(content)
      .trimEnd()
      .split('\n')
      .map((line) => parseRecord(collection, line)),
  );
  return {
    copies: records.map(({ copy }) => copy),
    hasUnknownFields: records.some(({ hasUnknownFields }) => hasUnknownFields),
  };
}

export function readPhotoFile(archive: BackupArchive, photoId: string): Uint8Array {
  return readFile(archive, getPhotoFilePath(photoId), (jpeg) => jpeg);
}

function listRecordFiles({ entriesByPath }: BackupArchive, manifest: Manifest): RecordFile[] {
  const files: RecordFile[] = [];
  for (const collection of BACKUP_COLLECTIONS) {
    const fileCount = manifest.recordFileCounts[collection] ?? 0;
    for (let fileNumber = 1; fileNumber <= fileCount; fileNumber++) {
      const path = getRecordFilePath(collection, fileNumber);
      if (!entriesByPath.has(path)) throw createCorruptPartError(path);
      files.push({ collection, path });
    }
  }
  return files;
}

/** Reads every record and photo, one file at a time. Throws `InputError` at the first fault. */
export function* validateBackup(archive: BackupArchive): Steps<Backup> {
  const manifest = readFile(archive, MANIFEST_NAME, parseManifest);
  if (!manifest) {
    throw new InputError('This backup is from a newer Saltmark. Update the app, then try again.');
  }
  const backup: Backup = {
    archive,
    manifest,
    recordFiles: [],
    photos: [],
    missingPhotoCount: 0,
    hasUnknownData: Object.keys(manifest.recordFileCounts).some(
      (name) => !BACKUP_COLLECTIONS.includes(name as CollectionName),
    ),
  };
  let readFileCount = 0;

  for (const { collection, path } of listRecordFiles(archive, manifest)) {
    if (collection === 'photos') {
      for (const { id, ownerType, ownerId } of readRecordFile(archive, { collection, path })
        .copies) {
        const hasFile = archive.entriesByPath.has(getPhotoFilePath(id));
        if (hasFile) backup.photos.push({ photoId: id, ownerType, ownerId });
        else backup.missingPhotoCount += 1;
      }
    } else {
      const { copies, hasUnknownFields } = readRecordFile(archive, { collection, path });
      backup.recordFiles.push({ collection, path, ids: copies.map(({ id }) => id) });
      backup.hasUnknownData ||= hasUnknownFields;
    }
    yield ++readFileCount / archive.entriesByPath.size;
  }
  for (const photoId of new Set(backup.photos.map((photo) => photo.photoId))) {
    readPhotoFile(archive, photoId);
    yield ++readFileCount / archive.entriesByPath.size;
  }
  return backup;
}
