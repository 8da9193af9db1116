import type { AppendBytes, FileStore } from '@/services/files';
import type { Clock } from '@/services/system';

export type MemoryFile = { bytes: Uint8Array; modifiedAt: number };

type MemoryFiles = FileStore & {
  /** Files by relative path. */
  contents: Map<string, MemoryFile>;
  /** Assign a new value to simulate the change of the absolute path on an iOS update. */
  rootUri: string;
  /** While true, every write rejects. */
  isFull: boolean;
  readUri(uri: string): Promise<Uint8Array>;
};

/** Resolves to all the bytes that `writeContent` appends. */
export async function collectStream(
  writeContent: (appendBytes: AppendBytes) => Promise<void>,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await writeContent((chunk) => chunks.push(chunk));
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createMemoryFiles(clock: Clock, rootUri: string): MemoryFiles {
  const contents = new Map<string, MemoryFile>();
  const files: MemoryFiles = {
    contents,
    rootUri,
    isFull: false,
    readBytes: async (path) => contents.get(path)?.bytes.slice() ?? null,
    async writeBytes(path, bytes) {
      if (files.isFull) throw new Error(`No space left on device: ${path}`);
      contents.set(path, { bytes: bytes.slice(), modifiedAt: clock.getTimeMs() });
    },
    writeStream: async (path, writeContent) =>
      files.writeBytes(path, await collectStream(writeContent)),
    hasFile: async (path) => contents.has(path),
    async removePath(path) {
      for (const filePath of contents.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) contents.delete(filePath);
      }
    },
    async listFiles(directoryPath) {
      const prefix = `${directoryPath}/`;
      return [...contents]
        .filter(([path]) => path.startsWith(prefix) && !path.includes('/', prefix.length))
        .map(([path, { bytes, modifiedAt }]) => ({
          name: path.slice(prefix.length),
          sizeBytes: bytes.length,
          modifiedAt,
        }));
    },
    getUri: (path) => `${files.rootUri}/${path}`,
    async readUri(uri) {
      const bytes = await files.readBytes(uri.replace(`${files.rootUri}/`, ''));
      if (!bytes) throw new Error(`No file exists at ${uri}`);
      return bytes;
    },
  };
  return files;
}
