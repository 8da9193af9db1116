import { Bytes } from 'firebase/firestore/lite';
import type { FileStore } from '@/services/files';
import { getMediaHandle, type MediaStore } from '@/services/media';
import { RemoteError } from '@/services/RemoteError';

const MEDIA_DIRECTORY = 'fake-media';

/** Keeps uploads in a directory of `files`. `readUri` reads the uploading device's local file. */
export function createDirectoryMediaStore(
  files: FileStore,
  readUri: (uri: string) => Promise<Uint8Array>,
): MediaStore {
  return {
    async put(localUri) {
      const handle = getMediaHandle(localUri);
      await files.writeBytes(`${MEDIA_DIRECTORY}/${handle}`, await readUri(localUri));
      return handle;
    },
    async url(handle) {
      const bytes = await files.readBytes(`${MEDIA_DIRECTORY}/${handle}`);
      if (!bytes) throw new RemoteError('rejected', `No photo has the handle ${handle}`);
      return `data:image/jpeg;base64,${Bytes.fromUint8Array(bytes).toBase64()}`;
    },
    remove: (handle) => files.removePath(`${MEDIA_DIRECTORY}/${handle}`),
  };
}
