import { Directory, File, FileMode } from 'expo-file-system';
import type { FileStore } from '@/services/files';

const TEMPORARY_SUFFIX = '.partial';

export function createFileStore(root: Directory): FileStore {
  return {
    async readBytes(path) {
      const file = new File(root, path);
      return file.exists ? file.bytes() : null;
    },

    // Every step is synchronous, so concurrent writes to one path cannot interleave.
    async writeBytes(path, bytes) {
      const file = new File(root, path);
      const temporaryFile = new File(root, path + TEMPORARY_SUFFIX);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      try {
        temporaryFile.write(bytes);
        temporaryFile.moveSync(file, { overwrite: true });
      } catch (error) {
        deleteIfExists(temporaryFile);
        throw error;
      }
    },

    async writeStream(path, writeContent) {
      const temporaryFile = new File(root, path + TEMPORARY_SUFFIX);
      try {
        temporaryFile.create({ intermediates: true, overwrite: true });
        const handle = temporaryFile.open(FileMode.WriteOnly);
        await writeContent((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
        temporaryFile.moveSync(new File(root, path), { overwrite: true });
      } catch (error) {
        deleteIfExists(temporaryFile);
        throw error;
      }
    },

    hasFile: async (path) => new File(root, path).exists,

    // `exists` is false when the entry at `path` has the other type.
    async removePath(path) {
      deleteIfExists(new Directory(root, path));
      deleteIfExists(new File(root, path));
    },

    async listFiles(directoryPath) {
      const directory = new Directory(root, directoryPath);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .filter((file) => !file.name.endsWith(TEMPORARY_SUFFIX))
        .map((file) => ({
          name: file.name,
          sizeBytes: file.size,
          modifiedAt: file.lastModified ?? 0,
        }));
    },

    getUri: (path) => new File(root, path).uri,
  };
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function readFileUri(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}
