import { getMediaHandle } from '@/services/media';
import { getUserDirectory } from '@/store/sessionScope';

const FILE_NAMING = {
  original: { directoryName: 'photos', suffix: '.jpg' },
  thumbnail: { directoryName: 'thumbnails', suffix: '.thumbnail.jpg' },
};

export type PhotoVariant = keyof typeof FILE_NAMING;

export const PHOTO_VARIANTS = Object.keys(FILE_NAMING) as PhotoVariant[];

export function getPhotoDirectory(uid: string, variant: PhotoVariant): string {
  return `${getUserDirectory(uid)}/${FILE_NAMING[variant].directoryName}`;
}

/**
 * An original that this device added is in `documentFiles`; every other file is in `cacheFiles`.
 * Paths are derived and never stored, so no device can inherit another's.
 */
export function getPhotoPath(
  uid: string,
  photoId: string,
  variant: PhotoVariant = 'original',
): string {
  return `${getPhotoDirectory(uid, variant)}/${photoId}${FILE_NAMING[variant].suffix}`;
}

export function getPhotoHandle(uid: string, photoId: string, variant: PhotoVariant): string {
  return getMediaHandle(getPhotoPath(uid, photoId, variant));
}

export function parseOriginalFileName(fileName: string): string {
  return fileName.slice(0, -FILE_NAMING.original.suffix.length);
}

/** Returns the directory in `cacheFiles` from which an editor displays its unsaved photos. */
export function getDraftDirectory(uid: string): string {
  return `${getUserDirectory(uid)}/photo-drafts`;
}

export function getDraftPath(uid: string, photoId: string): string {
  return `${getDraftDirectory(uid)}/${photoId}.jpg`;
}
