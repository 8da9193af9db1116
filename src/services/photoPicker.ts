import type { PhotoMetadata } from '@domain/photoMetadata';

export type PhotoSource = 'camera' | 'library';

export const MAX_PHOTO_SIZE_BYTES = 900_000;
export const MAX_THUMBNAIL_SIZE_BYTES = 60_000;

export type PhotoPickResult =
  /** `metadata` has the order of `jpegs`. Only photos from the library have it. */
  | { status: 'picked'; jpegs: Uint8Array[]; metadata?: PhotoMetadata[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export type PhotoPicker = {
  /** Each JPEG is smaller than `MAX_PHOTO_SIZE_BYTES` and has no location metadata. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Resolves to a JPEG of the image at `uri` that is smaller than `MAX_THUMBNAIL_SIZE_BYTES`. */
  createThumbnail(uri: string): Promise<Uint8Array>;
};
