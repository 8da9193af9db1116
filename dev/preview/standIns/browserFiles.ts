import { createStore, delMany, entries, set } from 'idb-keyval';
import type { FileStore } from '@/services/files';
import type { Clock } from '@/services/system';
import { collectStream, createMemoryFiles, type MemoryFile } from '../../fakes/memoryFiles';

/** Persists to IndexedDB and keeps every file in memory, because `getUri` is synchronous. */
export async function loadBrowserFiles(clock: Clock, rootName: string): Promise<FileStore> {
  const database = createStore(rootName, 'files');
  const files = createMemoryFiles(clock, rootName);
  const objectUrls = new WeakMap<MemoryFile, string>();
  for (const [path, file] of await entries<string, MemoryFile>(database)) {
    files.contents.set(path, file);
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await files.writeBytes(path, bytes);
    await set(path, { bytes, modifiedAt: clock.getTimeMs() }, database);
  }

  return {
    ...files,
    writeBytes,
    writeStream: async (path, writeContent) => writeBytes(path, await collectStream(writeContent)),
    async removePath(path) {
      const previousPaths = [...files.contents.keys()];
      await files.removePath(path);
      await delMany(
        previousPaths.filter((filePath) => !files.contents.has(filePath)),
        database,
      );
    },
    getUri(path) {
      const file = files.contents.get(path);
      if (!file) return files.getUri(path);
      if (!objectUrls.has(file)) {
        objectUrls.set(file, URL.createObjectURL(new Blob([file.bytes.slice()])));
      }
      // As on a phone, the URI ends with the file name.
      return `${objectUrls.get(file)}#/${path}`;
    },
  };
}

export async function readBrowserUri(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}
