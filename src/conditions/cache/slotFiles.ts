import { decodeCacheFile } from './cacheFileCodec';
import type { CacheSlot, ConditionsCache } from './conditionsCache';
import { setSlotState } from './slots';

async function readSlotFile({ files }: ConditionsCache, slot: CacheSlot): Promise<void> {
  const bytes = await files.readFile(slot.cacheId);
  // A download can complete during the read.
  if (!bytes || slot.file) return;
  try {
    setSlotState(slot, { entry: decodeCacheFile(slot.key, bytes) });
    slot.file = { bytes, isWritten: true };
  } catch (error) {
    await files.removeFile(slot.cacheId);
    throw error;
  }
}

/** Reads the slot's file once. Never rejects: a corrupt or unreadable file counts as absent. */
export function loadSlot(cache: ConditionsCache, slot: CacheSlot): Promise<void> {
  if (slot.file) return Promise.resolve();
  slot.fileRead ??= readSlotFile(cache, slot).catch((error) => {
    slot.fileRead = undefined;
    cache.services.logger.logError('Read a conditions file', error);
  });
  return slot.fileRead;
}

/** Never rejects: with a full disk the entry stays in memory, and the next call tries again. */
export async function saveSlot(
  cache: ConditionsCache,
  { cacheId, file }: CacheSlot,
): Promise<void> {
  if (!file || cache.signal.aborted) return;
  try {
    if (file.isWritten) await cache.files.touchFile(cacheId, file.bytes);
    else await cache.files.writeFile(cacheId, file.bytes);
    file.isWritten = true;
  } catch (error) {
    cache.services.logger.logError('Write a conditions file', error);
  }
}
