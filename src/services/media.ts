import type { PhotoOwnerType } from '@domain/records/photos';

/** Remote backup of the signed-in user's photos. */
export type MediaStore = {
  /**
   * Uploads the file and resolves to `getMediaHandle(localUri)`. A repeated upload overwrites.
   * `localUri` must be under a directory whose name is the signed-in user's uid. Rejects with a
   * `RemoteError` of kind `quotaExceeded` if the account cannot store another file.
   */
  put(localUri: string, ownerType: PhotoOwnerType, ownerId: string): Promise<string>;
  /**
   * Resolves to a base64 `data:` URL. A missing photo is a `RemoteError` of kind `rejected`.
   * `maxSizeBytes` shortens the timeout for a file that is known to be small.
   */
  url(handle: string, maxSizeBytes?: number): Promise<string>;
  /** Removing a missing photo is not an error. */
  remove(handle: string): Promise<void>;
};

/**
 * Returns the file name of `pathOrUri`. A handle does not depend on the server's response, so an
 * upload whose response was lost can still be removed.
 */
export function getMediaHandle(pathOrUri: string): string {
  return pathOrUri.slice(pathOrUri.lastIndexOf('/') + 1);
}
