import type { View } from 'react-native';
import type { WreckFile } from '@domain/wrecks';

type FileEntry = { name: string; sizeBytes: number; modifiedAt: number };

export type AppendBytes = (bytes: Uint8Array) => void;

/**
 * Files under one root directory. Paths are relative and use `/`. Persist paths, never URIs:
 * iOS changes the absolute root when the app is updated.
 */
export type FileStore = {
  /** Resolves to null if no file exists at `path`. */
  readBytes(path: string): Promise<Uint8Array | null>;
  /** Creates parent directories. An interrupted write never leaves a partial file at `path`. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Like `writeBytes`, for a file too large for memory. It is complete when `writeContent` resolves. */
  writeStream(
    path: string,
    writeContent: (appendBytes: AppendBytes) => Promise<void>,
  ): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  /** Lists the files directly inside `directoryPath`. A missing directory is empty. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  /** Returns the URI at which native views can read the file. */
  getUri(path: string): string;
};

export type PickedDocument = { name: string; sizeBytes: number; readBytes(): Promise<Uint8Array> };

/** The app's temporary copy of a picked file. */
export type DocumentCopy = PickedDocument & {
  /** Returns the bytes from offset `start` to just before `end`, or to the end of the file. */
  readRange(start: number, end: number): Uint8Array;
  removeCopy(): void;
};

export type DocumentPicker = {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<DocumentCopy | null>;
  /** Takes the file at `uri`, which another app opened in this one. */
  openDocument(uri: string): Promise<DocumentCopy>;
};

export type Sharing = {
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Resolves to false if the user cancels. Android does not report that, and resolves to true. */
  shareText(subject: string, text: string): Promise<boolean>;
};

export type Printer = {
  /** Lays `html` out on US Letter pages. */
  createPdf(html: string): Promise<Uint8Array>;
};

/** Data that ships inside the app. Which files exist is known only to the bundler. */
export type BundledData = {
  /** Evaluates every file in `assets/wrecks/`. */
  loadWreckFiles(): WreckFile[];
};

export type ViewCapture = {
  /** Resolves to a picture of `view`, which needs a background and `collapsable={false}`. */
  captureJpeg(view: View): Promise<Uint8Array>;
};
