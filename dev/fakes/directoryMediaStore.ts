import { Bytes } from 'firebase/firestore/lite';
import type { FileStore } from '@/services/files';
import type { MediaStore } from '@/services/media';

const MEDIA_DIRECTORY = 'fake-media';

/** Keeps uploads in a directory of `files`. `readUri` reads the uploading device's local file. */
export function createDirectoryMediaStore(
  files: FileStore,
  readUri: (uri: string) => Promise<Uint8Array>,
): MediaStore {
  return {
    async put(localUri, ownerType, ownerId) {
      const handle = [ownerType, ownerId, localUri.split('/').at(-1)].join('_');
      await files.writeBytes(`${MEDIA_DIRECTORY}/${handle}`, await readUri(localUri));
      return handle;
    },
    async url(handle) {
      const bytes = await files.readBytes(`${MEDIA_DIRECTORY}/${handle}`);
      if (!bytes) throw new Error(`No photo has the handle ${handle}`);
      return `data:image/jpeg;base64,${Bytes.fromUint8Array(bytes).toBase64()}`;
    },
    remove: (handle) => files.removePath(`${MEDIA_DIRECTORY}/${handle}`),
  };
}
