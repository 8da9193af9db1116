import { buf as calculateCrc32 } from 'crc-32';
import { strToU8, Zip, type ZipInputFile } from 'fflate';
import { splitIntoChunks } from '@domain/arrays';
import { SECOND_MS } from '@domain/durations';
import { getDescriptor, type CollectionName } from '@domain/records/collections';
import { DEFAULT_UPDATED_AT, type RecordContent } from '@domain/records/documents';
import { PHOTO_OWNERS } from '@domain/records/photos';
import { getParentReference } from '@domain/records/relations';
import type { ProgressOptions } from '@domain/steps';
import { withTimeout } from '@domain/withTimeout';
import { readPhotoJpeg } from '@/photos/loadPhoto';
import { listAccountPhotos } from '@/photos/photoActions';
import { findPhotoUri } from '@/photos/photoCache';
import type { OwnedPhoto } from '@/photos/photoQueue';
import type { AppendBytes } from '@/services/files';
import type { AppStore } from '@/store/appStore';
import { reportFailure } from '@/store/errors';
import { loadLargeField } from '@/store/loadLargeField';
import { getRecords } from '@/store/records';
import { getCorrectedTimeMs } from '@/store/serverClock';
import { EXPORT_FILES, writeText } from '../exporting/exportFiles';
import { addOmission, waitUnlessCancelled, type ExportJob } from '../exporting/exportJob';
import { createItemStage, runStages, visitItems, type Stage } from '../stages';
import {
  BACKUP_COLLECTIONS,
  BACKUP_VERSION,
  getPhotoFilePath,
  getRecordFilePath,
  MANIFEST_NAME,
  type Manifest,
} from './backupFormat';
import { listDeletedDefaultIds } from './deletedDefaults';

// A restore holds one record file in memory, and saves it as one batch.
const RECORD_FILE_TEXT_LENGTH = 100_000;
const RECORDS_PER_STEP = 500;
const LARGE_RECORDS_PER_STEP = 5;
const ESTIMATED_RECORD_STEP_MS = 10;
const ESTIMATED_PHOTO_MS = 20;
const ESTIMATED_GPX_TRACK_MS = 15;
const ESTIMATED_EXPORT_FILE_MS = 200;
const CONCURRENT_PHOTO_COUNT = 3;
const PHOTO_TIMEOUT_MS = 90 * SECOND_MS;
// After this many, the connection is treated as lost and only this device's photos are exported.
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

type BackupJob = ExportJob & { zip: Zip; manifest: Manifest };

type ExportedRecord = RecordContent & { id: string };

/**
 * Returns a function that appends to a new entry. It is not compressed: JPEGs do not shrink, and
 * deflating is six times slower. fflate's `ZipPassThrough` takes twice as long for the checksum.
 */
function addEntry({ zip }: BackupJob, path: string) {
  const entry: ZipInputFile = { filename: path, compression: 0, size: 0, crc: 0 };
  zip.add(entry);
  return (bytes: Uint8Array, isLast = false) => {
    entry.size += bytes.length;
    entry.crc = calculateCrc32(bytes, entry.crc);
    entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, isLast);
  };
}

function addFile(job: BackupJob, path: string, bytes: Uint8Array): void {
  const appendToEntry = addEntry(job, path);
  appendToEntry(bytes, true);
}

/** Omits the metadata that identifies the account and its writes. */
function listExportedRecords(store: AppStore, collection: CollectionName): ExportedRecord[] {
  if (collection === 'photos') {
    // A photo has no record of its own until it is uploaded.
    return listAccountPhotos(store).map(({ photoId, ...owner }) => ({
      id: photoId,
      ...owner,
      updatedAt: DEFAULT_UPDATED_AT,
    }));
  }
  return getRecords(store, collection).map(
    ({ userId, writeId, addedAt, actionId, deleted, ...record }: ExportedRecord) => record,
  );
}

/** Resolves to undefined if the large field is corrupt, or its record was deleted meanwhile. */
async function addLargeField(
  job: BackupJob,
  collection: CollectionName,
  record: ExportedRecord,
): Promise<ExportedRecord | undefined> {
  const { largeField } = getDescriptor(collection);
  if (!largeField) return record;
  const { id } = record;
  try {
    const value = await waitUnlessCancelled(job, loadLargeField(job.store, collection, id, String));
    return value === undefined ? undefined : { ...record, [largeField]: value };
  } catch {
    addOmission(
      job,
      'corruptTrack',
      id,
      getParentReference(collection, record) ?? { collection, id },
    );
    return undefined;
  }
}

function createCollectionStage(job: BackupJob, collection: CollectionName): Stage {
  const { recordFileCounts } = job.manifest;
  const { schema, largeField } = getDescriptor(collection);
  const batches = splitIntoChunks(
    listExportedRecords(job.store, collection),
    largeField ? LARGE_RECORDS_PER_STEP : RECORDS_PER_STEP,
  );
  let text = '';

  function flushText(): void {
    const fileNumber = (recordFileCounts[collection] ?? 0) + 1;
    addFile(job, getRecordFilePath(collection, fileNumber), strToU8(text));
    recordFileCounts[collection] = fileNumber;
    text = '';
  }

  async function writeBatch(records: ExportedRecord[]): Promise<void> {
    for (const record of records) {
      const fullRecord = await addLargeField(job, collection, record);
      if (!fullRecord) continue;
      // The store loads records without validation, and one invalid record would fail the restore.
      if (schema.safeParse(fullRecord).success) text += `${JSON.stringify(fullRecord)}\n`;
      else addOmission(job, 'invalidRecord', record.id, { collection, id: record.id });
      if (text.length >= RECORD_FILE_TEXT_LENGTH) flushText();
    }
  }

  return {
    estimatedMs: batches.length * ESTIMATED_RECORD_STEP_MS,
    async runStage(options) {
      await visitItems(batches, writeBatch, options);
      if (text) flushText();
    },
  };
}

function createPhotoStage(job: BackupJob): Stage {
  const { store } = job;
  const photos = listAccountPhotos(store);
  let loadedJpegs: (Uint8Array | null | undefined)[] = [];
  let consecutiveFailureCount = 0;

  /** Resolves to null if the server lacks the photo, and to undefined if it was not downloaded. */
  async function loadJpeg(photoId: string): Promise<Uint8Array | null | undefined> {
    if (await findPhotoUri(store, photoId, 'original')) return readPhotoJpeg(store, photoId);
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) return undefined;
    const operation = `Download photo ${photoId} for a backup`;
    try {
      const download = waitUnlessCancelled(job, readPhotoJpeg(store, photoId));
      const jpeg = await withTimeout(operation, PHOTO_TIMEOUT_MS, download);
      if (jpeg) consecutiveFailureCount = 0;
      return jpeg;
    } catch (error) {
      const failure = reportFailure(store.services.logger, operation, error);
      if (failure !== 'rejected') consecutiveFailureCount += 1;
      return undefined;
    }
  }

  async function writePhoto({ photoId, ownerType, ownerId }: OwnedPhoto, index: number) {
    if (loadedJpegs.length === 0) {
      const batch = photos.slice(index, index + CONCURRENT_PHOTO_COUNT);
      loadedJpegs = await Promise.all(batch.map((photo) => loadJpeg(photo.photoId)));
    }
    const jpeg = loadedJpegs.shift();
    const owner = { collection: PHOTO_OWNERS[ownerType].collection, id: ownerId };
    if (jpeg) addFile(job, getPhotoFilePath(photoId), jpeg);
    else
      addOmission(job, jpeg === null ? 'photoNotUploaded' : 'photoNotDownloaded', photoId, owner);
  }

  return createItemStage(photos, ESTIMATED_PHOTO_MS, writePhoto);
}

function createExportFileStages(job: BackupJob): Stage[] {
  const tracksMs = getRecords(job.store, 'tracks').length * ESTIMATED_GPX_TRACK_MS;
  return Object.entries(EXPORT_FILES).map(([kind, { extension, buildText }]) => ({
    estimatedMs: kind === 'tracks' ? tracksMs : ESTIMATED_EXPORT_FILE_MS,
    async runStage(options) {
      const appendToEntry = addEntry(job, `${kind}.${extension}`);
      await writeText(buildText(job), appendToEntry, options);
      appendToEntry(new Uint8Array(), true);
    },
  }));
}

/** The points of a recording become a track record only when its trip ends. */
function addActiveTrackOmissions(job: BackupJob): void {
  for (const { id, state, recordingDeviceId } of getRecords(job.store, 'trips')) {
    if (state === 'active' && recordingDeviceId) {
      addOmission(job, 'activeTrack', id, { collection: 'trips', id });
    }
  }
}

/** Streams a ZIP archive of the account to `appendBytes`. It is incomplete if the signal aborts. */
export async function writeBackup(
  exportJob: ExportJob,
  appendBytes: AppendBytes,
  options: ProgressOptions,
): Promise<void> {
  const { store, omissions } = exportJob;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) appendBytes(chunk);
  });
  const manifest: Manifest = {
    version: BACKUP_VERSION,
    createdAt: Math.floor(getCorrectedTimeMs(store)),
    recordFileCounts: {},
    deletedDefaultIds: listDeletedDefaultIds(store),
  };
  const job = { ...exportJob, zip, manifest };

  addActiveTrackOmissions(job);
  // The records and photos are listed here, at one moment, so a sync cannot make them disagree.
  const stages = [
    ...BACKUP_COLLECTIONS.map((collection) => createCollectionStage(job, collection)),
    ...createExportFileStages(job),
    createPhotoStage(job),
  ];
  await runStages(stages, options);

  const omissionLines = Array.from(
    omissions.values(),
    ({ title, text }) => `${title}: ${text}\r\n`,
  );
  if (omissions.size > 0) addFile(job, 'not-included.txt', strToU8(omissionLines.join('')));
  addFile(job, MANIFEST_NAME, strToU8(JSON.stringify(manifest, null, 2)));
  zip.end();
}
