import type { PhotoOwnerType } from '@domain/records/photos';

/** Remote backup of the signed-in user's photos. */
export type MediaStore = {
  /** Uploads the file and resolves to its handle. Repeating an upload returns the same handle. */
  put(localUri: string, ownerType: PhotoOwnerType, ownerId: string): Promise<string>;
  /** Resolves to a `data:` URL with the photo's content. */
  url(handle: string): Promise<string>;
  /** Removing a missing photo is not an error. */
  remove(handle: string): Promise<void>;
};
