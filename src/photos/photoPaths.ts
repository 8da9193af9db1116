import { getUserDirectory } from '@/store/sessionScope';

/**
 * Returns the path of a photo's original in `documentFiles`, and of its download in `cacheFiles`.
 * Paths are derived and never stored, so no device can inherit another's.
 */
export function getPhotoPath(uid: string, photoId: string): string {
  return `${getUserDirectory(uid)}/photos/${photoId}.jpg`;
}

/** Returns the directory in `cacheFiles` from which an editor displays its unsaved photos. */
export function getDraftDirectory(uid: string): string {
  return `${getUserDirectory(uid)}/photo-drafts`;
}

export function getDraftPath(uid: string, photoId: string): string {
  return `${getDraftDirectory(uid)}/${photoId}.jpg`;
}
