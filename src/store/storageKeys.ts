import type { CollectionName } from '@domain/records/collections';
import type { RecordDocument } from '@domain/records/documents';

export const SESSION_KEY = 'device/session';
export const DEVICE_STATE_PREFIX = 'device/state/';

/**
 * Returns a key that is removed with the user's data. Startup reads only the suffixes `records/`
 * and `state/`; `trackPoints/` and `quarantine/` are also reserved.
 */
export function getUserStorageKey(uid: string, suffix: string): string {
  return `users/${uid}/${suffix}`;
}

export function getUserStatePrefix(uid: string): string {
  return getUserStorageKey(uid, 'state/');
}

export function getAllRecordsPrefix(uid: string): string {
  return getUserStorageKey(uid, 'records/');
}

export function getRecordPrefix(uid: string, collection: CollectionName): string {
  return `${getAllRecordsPrefix(uid)}${collection}/`;
}

export function getTrackPointsPrefix(uid: string): string {
  return getUserStorageKey(uid, 'trackPoints/');
}

/** Includes `writeId`, so an interrupted save cannot pair a track with another version's points. */
export function getTrackPointsKey(
  uid: string,
  track: Pick<RecordDocument, 'id' | 'writeId'>,
): string {
  return `${getTrackPointsPrefix(uid)}${track.id}/${track.writeId}`;
}
