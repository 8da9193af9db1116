import type { DocumentPicker, Sharing } from '@/services/files';
import type { PhotoPicker, PhotoPickResult } from '@/services/photoPicker';

const THUMBNAIL_SIZE_BYTES = 15_000;

/**
 * Each pick takes the first of `queuedResults`, or is cancelled if there is none. A thumbnail is
 * the start of its file.
 */
export function createFakePhotoPicker(
  readUri: (uri: string) => Promise<Uint8Array>,
): PhotoPicker & { queuedResults: PhotoPickResult[] } {
  const queuedResults: PhotoPickResult[] = [];
  return {
    queuedResults,
    pickPhotos: async () => queuedResults.shift() ?? { status: 'cancelled' },
    createThumbnail: async (uri) => (await readUri(uri)).slice(0, THUMBNAIL_SIZE_BYTES),
  };
}

type NamedFile = { name: string; bytes: Uint8Array };

/** Each pick takes the first of `queuedFiles`, or is cancelled if there is none. */
export function createFakeDocumentPicker(): DocumentPicker & { queuedFiles: NamedFile[] } {
  const queuedFiles: NamedFile[] = [];
  return {
    queuedFiles,
    async pickDocument() {
      const file = queuedFiles.shift();
      if (!file) return null;
      return { name: file.name, sizeBytes: file.bytes.length, readBytes: async () => file.bytes };
    },
  };
}

type SharedFile = { uri: string; mimeType: string; bytes: Uint8Array };

export function createFakeSharing(
  readUri: (uri: string) => Promise<Uint8Array>,
): Sharing & { sharedFiles: SharedFile[] } {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(uri, mimeType) {
      sharedFiles.push({ uri, mimeType, bytes: await readUri(uri) });
    },
  };
}
