import { DAY_MS } from '@domain/durations';
import type { FileStore } from '@/services/files';
import type { Clock } from '@/services/system';

type FileUsage = { sizeBytes: number; modifiedAt: number; usedAt: number };

type FileCacheOptions = {
  files: FileStore;
  clock: Clock;
  directory: string;
  /** Applies to the evictable files only. */
  maxSizeBytes: number;
  /** Returns the test of whether a file is evictable. Called at most once per write. */
  createEvictionFilter(): (name: string) => boolean;
};

/** A directory with a size limit, from which the least recently used files are evicted. */
type FileCache = {
  readFile(name: string): Promise<Uint8Array | null>;
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Records a use of the file whose content is `bytes`, and restores it if it was evicted. */
  touchFile(name: string, bytes: Uint8Array): Promise<void>;
  removeFile(name: string): Promise<void>;
  /** Resolves to 0 if no file has that name. */
  readFileSize(name: string): Promise<number>;
};

export function createFileCache(options: FileCacheOptions): FileCache {
  const { files, clock, directory, maxSizeBytes, createEvictionFilter } = options;
  let indexPromise: Promise<Map<string, FileUsage>> | undefined;

  function loadIndex(): Promise<Map<string, FileUsage>> {
    indexPromise ??= files.listFiles(directory).then(
      (entries) =>
        new Map(entries.map((file) => [file.name, { ...file, usedAt: file.modifiedAt }])),
      (error) => {
        indexPromise = undefined;
        throw error;
      },
    );
    return indexPromise;
  }

  async function recordUse(name: string): Promise<FileUsage | undefined> {
    const usage = (await loadIndex()).get(name);
    if (usage) usage.usedAt = clock.getTimeMs();
    return usage;
  }

  async function removeFile(name: string): Promise<void> {
    (await loadIndex()).delete(name);
    await files.removePath(`${directory}/${name}`);
  }

  function listExcessNames(index: Map<string, FileUsage>): string[] {
    // An offline area writes hundreds of files, and the filter and sort are costly.
    const directoryBytes = [...index.values()].reduce((sum, file) => sum + file.sizeBytes, 0);
    if (directoryBytes <= maxSizeBytes) return [];

    const isEvictable = createEvictionFilter();
    const newestFirst = [...index]
      .filter(([name]) => isEvictable(name))
      .sort(([, first], [, second]) => second.usedAt - first.usedAt);
    const excessNames: string[] = [];
    let totalBytes = 0;
    for (const [name, { sizeBytes }] of newestFirst) {
      totalBytes += sizeBytes;
      if (totalBytes > maxSizeBytes) excessNames.push(name);
    }
    return excessNames;
  }

  async function writeFile(name: string, bytes: Uint8Array): Promise<void> {
    const index = await loadIndex();
    await files.writeBytes(`${directory}/${name}`, bytes);
    const nowMs = clock.getTimeMs();
    index.set(name, { sizeBytes: bytes.length, modifiedAt: nowMs, usedAt: nowMs });
    await Promise.all(listExcessNames(index).map(removeFile));
  }

  return {
    writeFile,
    removeFile,
    async readFile(name) {
      return (await recordUse(name)) ? files.readBytes(`${directory}/${name}`) : null;
    },
    async touchFile(name, bytes) {
      const usage = await recordUse(name);
      // After a restart, the modification time is the only record of a file's last use.
      if (!usage || usage.usedAt - usage.modifiedAt > DAY_MS) await writeFile(name, bytes);
    },
    async readFileSize(name) {
      return (await loadIndex()).get(name)?.sizeBytes ?? 0;
    },
  };
}
