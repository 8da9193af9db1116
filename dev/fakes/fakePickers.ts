import type { DocumentCopy, DocumentPicker, Printer, Sharing } from '@/services/files';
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

export function convertToDocument({ name, bytes }: NamedFile): DocumentCopy {
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    readRange: (start, end) => bytes.subarray(start, end),
    removeCopy() {},
  };
}

type FakeDocumentPicker = DocumentPicker & {
  queuedFiles: NamedFile[];
  filesByUri: Map<string, NamedFile>;
};

/** Each pick takes the first of `queuedFiles`, or is cancelled if there is none. */
export function createFakeDocumentPicker(): FakeDocumentPicker {
  const queuedFiles: NamedFile[] = [];
  const filesByUri = new Map<string, NamedFile>();
  return {
    queuedFiles,
    filesByUri,
    async pickDocument() {
      const file = queuedFiles.shift();
      return file ? convertToDocument(file) : null;
    },
    async openDocument(uri) {
      const file = filesByUri.get(uri);
      if (!file) throw new Error(`filesByUri has no file for uri ${uri}`);
      return convertToDocument(file);
    },
  };
}

type SharedFile = { uri: string; mimeType: string; bytes: Uint8Array };

export function createFakeSharing(
  readUri: (uri: string) => Promise<Uint8Array>,
): Sharing & { sharedFiles: SharedFile[]; sharedTexts: string[] } {
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareText(_subject, text) {
      sharedTexts.push(text);
      return true;
    },
    async shareFile(uri, mimeType) {
      sharedFiles.push({ uri, mimeType, bytes: await readUri(uri) });
    },
  };
}

/** The result is the HTML itself, which a test can read. */
export function createFakePrinter(): Printer {
  return { createPdf: async (html) => new TextEncoder().encode(html) };
}
