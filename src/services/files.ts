export type FileEntry = { name: string; sizeBytes: number; modifiedAt: number };

/**
 * Files under one root directory. Paths are relative and use `/`. Persist paths, never URIs:
 * iOS changes the absolute root when the app is updated.
 */
export type FileStore = {
  /** Resolves to null if no file exists at `path`. */
  readBytes(path: string): Promise<Uint8Array | null>;
  /** Creates parent directories. An interrupted write never leaves a partial file at `path`. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  /** Lists the files directly inside `directoryPath`. A missing directory is empty. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  /** Returns the URI at which native views can read the file. */
  getUri(path: string): string;
};

export type PickedDocument = { name: string; sizeBytes: number; readBytes(): Promise<Uint8Array> };

export type DocumentPicker = {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Resolves to the file at `uri`, which another app opened in this one. It can be read once. */
  openDocument(uri: string): Promise<PickedDocument>;
};

export type Sharing = {
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Resolves to false if the user cancels. Android does not report that, and resolves to true. */
  shareText(subject: string, text: string): Promise<boolean>;
};
