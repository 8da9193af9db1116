import { z } from 'zod';
import { getDescriptor, type CollectionName } from '@domain/records/collections';
import type { RecordContent } from '@domain/records/documents';
import { PHOTO_OWNERS } from '@domain/records/photos';
import type { ProgressOptions } from '@domain/steps';
import {
  getOwnerPhotoIds,
  isPhotoDeleted,
  recoverUnqueuedPhotos,
  saveWithPhotos,
} from '@/photos/photoActions';
import { getPhotoPath } from '@/photos/photoPaths';
import type { OwnedPhoto } from '@/photos/photoQueue';
import { revealSpots } from '@/spots/spotFilter';
import { restoreRecords, type RecordCopy } from '@/store/additions';
import type { AppStore } from '@/store/appStore';
import { loadLargeField } from '@/store/loadLargeField';
import { defineLocalState, setLocalState } from '@/store/localState';
import { getRecord, getRecords, saveRecord, updateRecord } from '@/store/records';
import { getDeviceId } from '@/store/session';
import { assertSessionOpen, getSessionScope, type SessionScope } from '@/store/sessionScope';
import { createItemStage, runStages } from '../stages';
import { restoreDeletedDefaults } from './deletedDefaults';
import { readPhotoFile, readRecordFile, type Backup, type RecordFile } from './readBackup';

const ESTIMATED_RECORD_FILE_MS = 60;
const ESTIMATED_PHOTO_MS = 20;
// Leaves room for a suffix within the length that `idField` allows.
const MAX_ID_PREFIX_LENGTH = 120;

/** True from the start of a restore on this device until one completes. */
export const isRestoreUnfinishedState = defineLocalState({
  name: 'isRestoreUnfinished',
  scope: 'user',
  schema: z.boolean(),
  defaultValue: false,
});

/** `photos` counts files, and every other key counts added or updated records. */
export type RestoredCounts = Partial<Record<CollectionName, number>>;

type RestoreJob = { store: AppStore; scope: SessionScope; backup: Backup; counts: RestoredCounts };

type Copy = RecordCopy<CollectionName>;

function addCount({ counts }: RestoreJob, collection: CollectionName, count: number): void {
  if (count > 0) counts[collection] = (counts[collection] ?? 0) + count;
}

/** Replaces the values that tie `copy` to the exporting account or to a recording. */
function adaptCopy({ store, scope }: RestoreJob, copy: Copy): Copy {
  if ('authId' in copy) return { ...copy, authId: scope.uid };
  const wouldStartRecording =
    'recordingDeviceId' in copy &&
    copy.state === 'active' &&
    copy.recordingDeviceId === getDeviceId(store) &&
    !getRecord(store, 'trips', copy.id);
  return wouldStartRecording ? { ...copy, recordingDeviceId: undefined } : copy;
}

/** Replaces a corrupt large field if `copy` is the same version of the record. */
async function repairLargeField(job: RestoreJob, collection: CollectionName, copy: Copy) {
  const { store, scope } = job;
  if (getRecord(store, collection, copy.id)?.updatedAt !== copy.updatedAt) return;
  try {
    await loadLargeField(store, collection, copy.id, String);
  } catch {
    assertSessionOpen(scope);
    await saveRecord(store, collection, copy.id, copy);
    addCount(job, collection, 1);
  }
}

async function restoreRecordFile(job: RestoreJob, file: RecordFile): Promise<void> {
  const { collection } = file;
  const copies = readRecordFile(job.backup.archive, file).copies.map((copy) =>
    adaptCopy(job, copy),
  );
  if (getDescriptor(collection).largeField) {
    for (const copy of copies) await repairLargeField(job, collection, copy);
  }
  assertSessionOpen(job.scope);
  const { addedCount, updatedCount } = await restoreRecords(job.store, collection, copies);
  addCount(job, collection, addedCount + updatedCount);
}

/** Returns `photoId` unless it was deleted, and otherwise an id that a repeated restore also gets. */
function findUsablePhotoId(store: AppStore, photoId: string): string {
  let id = photoId;
  for (let suffix = 1; isPhotoDeleted(store, id); suffix++) {
    id = `${photoId.slice(0, MAX_ID_PREFIX_LENGTH)}_${suffix}`;
  }
  return id;
}

function replaceListedPhotoId(store: AppStore, photo: OwnedPhoto, newId: string): Promise<void> {
  const { collection, photoField } = PHOTO_OWNERS[photo.ownerType];
  const owner: RecordContent | undefined = getRecord(store, collection, photo.ownerId);
  const value = owner?.[photoField];
  const newValue = Array.isArray(value)
    ? value.map((id) => (id === photo.photoId ? newId : id))
    : newId;
  return updateRecord(store, collection, photo.ownerId, { [photoField]: newValue });
}

/** Must run after the photo's owner has been restored, because its merged list of photos decides. */
async function restorePhoto(job: RestoreJob, photo: OwnedPhoto): Promise<void> {
  const { store, scope, backup } = job;
  const { documentFiles } = store.services;
  const { photoId, ownerType, ownerId } = photo;
  if (!getRecord(store, PHOTO_OWNERS[ownerType].collection, ownerId)) return;
  const isListed = getOwnerPhotoIds(store, photo).includes(photoId);
  // The user removed it after the backup, which is a newer edit.
  if (!isListed && isPhotoDeleted(store, photoId)) return;

  const id = findUsablePhotoId(store, photoId);
  const path = getPhotoPath(scope.uid, id);
  const isPresent = getRecord(store, 'photos', id) || (await documentFiles.hasFile(path));
  assertSessionOpen(scope);
  if (!isPresent) {
    const jpeg = readPhotoFile(backup.archive, photoId);
    // `recoverUnqueuedPhotos` queues the listed photos in one write, but does not find the others.
    if (isListed) await documentFiles.writeBytes(path, jpeg);
    else
      await saveWithPhotos(
        store,
        photo,
        { newPhotos: [{ id, jpeg }], removedIds: [] },
        async () => {},
      );
    assertSessionOpen(scope);
    addCount(job, 'photos', 1);
  }
  if (id !== photoId) await replaceListedPhotoId(store, photo, id);
}

/**
 * Adds what the account lacks and the fields that `backup` edited later. Every step is idempotent,
 * so an interrupted restore can be repeated. Resolves to null if the signal aborts.
 */
export async function restoreBackup(
  store: AppStore,
  backup: Backup,
  options: ProgressOptions = {},
): Promise<RestoredCounts | null> {
  const { manifest, recordFiles, photos } = backup;
  const scope = getSessionScope(store);
  const job: RestoreJob = { store, scope, backup, counts: {} };
  const stages = [
    createItemStage(recordFiles, ESTIMATED_RECORD_FILE_MS, (file) => restoreRecordFile(job, file)),
    createItemStage(photos, ESTIMATED_PHOTO_MS, (photo) => restorePhoto(job, photo)),
  ];

  await setLocalState(store, isRestoreUnfinishedState, true);
  assertSessionOpen(scope);
  await restoreDeletedDefaults(store, manifest);
  await runStages(stages, options);
  assertSessionOpen(scope);
  await recoverUnqueuedPhotos(store, scope.signal);
  if (options.signal?.aborted) return null;
  assertSessionOpen(scope);
  await setLocalState(store, isRestoreUnfinishedState, false);
  if (job.counts.spots) await revealSpots(store, getRecords(store, 'spots'));
  return job.counts;
}
